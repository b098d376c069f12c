const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const babelJest = require('babel-jest');

function readOrCompile(cacheDirectory, cacheKey, compile) {
  const directory = join(cacheDirectory, 'babel-output');
  const path = join(directory, `${cacheKey}.json`);
  if (existsSync(path)) return JSON.parse(readFileSync(path, 'utf8'));

  const { code, map } = compile();
  mkdirSync(directory, { recursive: true });
  // The rename keeps another worker from reading a partial file.
  writeFileSync(`${path}.${process.pid}`, JSON.stringify({ code, map }));
  renameSync(`${path}.${process.pid}`, path);
  return { code, map };
}

/**
 * babel-jest with one cache for all projects, so React Native is compiled once instead of four
 * times. Projects with the same `id` would share Jest's own cache, but also one resolver.
 */
exports.createTransformer = ({ caller }) => {
  const platformTransformer = babelJest.createTransformer({ caller });
  const sharedTransformer =
    caller.platform === 'web'
      ? platformTransformer
      : babelJest.createTransformer({ caller: { ...caller, platform: 'native' } });

  // Outside production, Babel uses the phone's platform only to inline process.env.EXPO_OS.
  const selectTransformer = (source) =>
    source.includes('EXPO_OS') ? platformTransformer : sharedTransformer;

  const getCacheKey = (source, path, options) =>
    selectTransformer(source).getCacheKey(source, path, { ...options, configString: '' });

  return {
    canInstrument: true,
    getCacheKey,
    process(source, path, options) {
      const compile = () => selectTransformer(source).process(source, path, options);
      if (!options.config.cache) return compile();
      return readOrCompile(
        options.config.cacheDirectory,
        getCacheKey(source, path, options),
        compile,
      );
    },
  };
};
