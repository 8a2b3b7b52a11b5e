const { transform: presetTransform } = require('@react-native/jest-preset');

// Workers inherit the time zone, so formatted dates are the same on every computer.
process.env.TZ = 'UTC';

// Name prefixes of the packages that ship ES modules, JSX, Flow or TypeScript.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedProjectOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios)/'],
  transform: { ...presetTransform, '\\.mjs$': 'babel-jest' },
};

module.exports = {
  // React Native loads components lazily, so with a cold cache the first test also compiles them.
  testTimeout: 60_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/setup/WarmUpSequencer.js',
  projects: [
    {
      ...sharedProjectOptions,
      displayName: 'app',
      fakeTimers: { enableGlobally: true, now: Date.parse('2026-03-10T12:00:00Z') },
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/transfer-server/'],
      testEnvironment: '<rootDir>/test/setup/SqliteEnvironment.js',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setup/mockUiLibraries.ts'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/failOnConsoleOutput.ts',
        '<rootDir>/test/setup/configureTestingLibrary.ts',
      ],
      transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
    },
    {
      ...sharedProjectOptions,
      displayName: 'transfer-server',
      testMatch: ['<rootDir>/__tests__/transfer-server/**/*.test.ts'],
      testEnvironment: 'node',
      globalSetup: '<rootDir>/test/transfer-server/globalSetup.ts',
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    },
  ],
};
