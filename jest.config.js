const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const { availableParallelism } = require('node:os');

// Set here, because a worker inherits its time zone and cannot change it from a test.
process.env.TZ = 'Europe/Amsterdam';

const SUPPORT = '<rootDir>/tests/support/jest';

/** Packages that are published only as ES modules or as uncompiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native(?!/babel-preset)',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'apns2',
  'lucide-react-native',
  'p-timeout',
  'react-freeze',
  'sonner-native',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist|screenshots)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

function createTransform(platform) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform,
    isServer: platform === 'web',
  };
  return { '\\.m?[jt]sx?$': [`${SUPPORT}/transformer.js`, { caller }] };
}

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: createTransform('web'),
};

function createPhoneOptions(preset) {
  const platform = preset.haste.defaultPlatform;
  const { '\\.[jt]sx?$': sourceTransform, ...assetTransforms } = preset.transform;
  return {
    ...commonOptions,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...commonOptions.moduleNameMapper },
    resolver: `${SUPPORT}/phoneResolver.js`,
    testEnvironment: `${SUPPORT}/phoneEnvironment.js`,
    transform: { ...assetTransforms, ...createTransform(platform) },
    setupFiles: [...preset.setupFiles, `${SUPPORT}/mockNativeLibraries.js`],
    setupFilesAfterEnv: [`${SUPPORT}/setUpPhone.js`],
  };
}

function createComponentProject(displayName, preset) {
  const testMatch = ['<rootDir>/{src,dev,tests/support}/**/*.test.tsx'];
  return { ...createPhoneOptions(preset), displayName, testMatch };
}

function createEmulatorProject(displayName, options, testPattern) {
  return {
    ...options,
    displayName,
    testMatch: [`<rootDir>/tests/${testPattern}`],
    resolver: `${SUPPORT}/emulatorResolver.js`,
    setupFilesAfterEnv: [...(options.setupFilesAfterEnv ?? []), `${SUPPORT}/setUpEmulators.js`],
  };
}

function createAcceptanceProject(displayName, preset, testPattern) {
  return {
    ...createEmulatorProject(displayName, createPhoneOptions(preset), testPattern),
    resolver: `${SUPPORT}/acceptanceResolver.js`,
  };
}

/** The numbered checks, and the one other file whose screens differ by platform. */
const ANDROID_ACCEPTANCE_PATTERN = 'acceptance/{[0-9]*,planning}.test.tsx';

module.exports = {
  // Jest's default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testSequencer: `${SUPPORT}/sequencer.js`,
  testTimeout: 60_000,
  // A worker with a larger heap cannot exit within the 500 ms that Jest allows.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,functions/src,admin,dev,tests/support}/**/*.test.ts'],
    },
    createComponentProject('ios', iosPreset),
    createComponentProject('android', androidPreset),
    createEmulatorProject('emulator', nodeOptions, '{rules,functions,sync,admin}/**/*.test.ts'),
    createAcceptanceProject('acceptance-ios', iosPreset, 'acceptance/*.test.tsx'),
    createAcceptanceProject('acceptance-android', androidPreset, ANDROID_ACCEPTANCE_PATTERN),
    createEmulatorProject('browser', nodeOptions, 'browser/**/*.test.ts'),
  ],
};
