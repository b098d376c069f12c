const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A directory of src/ may import its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['store'],
  ['repositories'],
  ['services'],
  ['widgets'],
  ['theme', 'i18n', 'config'],
  ['types'],
  ['domain'],
];

const APP_PATHS = ['./src', './App.tsx', './index.ts'];
const TEST_FILES = ['tests/**', '**/__tests__/**'];

function getLayerPaths(layers) {
  return layers.flat().map((directory) => `./src/${directory}`);
}

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getLayerPaths([layer]),
    from: [...getLayerPaths(LAYERS.slice(0, index + 1)), './App.tsx'],
    message: 'Imports point down the LAYERS list in eslint.config.js.',
  })),
  {
    target: [...APP_PATHS, './app.config.ts', './functions', './admin'],
    from: ['./dev', './tests'],
    message: 'Production code must not import dev/ or tests/.',
  },
  {
    target: APP_PATHS,
    from: ['./functions', './admin'],
    message: 'The app must not import server code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'screenshots', '**/dist', '**/.expo', '**/functions/lib']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    // Rules that follow imports would otherwise parse every dependency.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation takes the app's route types through an empty interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|(zod|date-fns|@date-fns|es-toolkit)(/|$))',
              message: 'src/domain imports only relative paths, zod, date-fns and es-toolkit.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: [...TEST_FILES, 'benchmarks/phone/*.js'], languageOptions: { globals: globals.jest } },
]);
