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

const appProjectOptions = {
  ...sharedProjectOptions,
  fakeTimers: { enableGlobally: true, now: Date.parse('2026-03-10T12:00:00Z') },
  testEnvironment: '<rootDir>/test/setup/SqliteEnvironment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
    // Plain JavaScript, and the slowest file to compile.
    '/react-native/Libraries/Renderer/implementations/',
  ],
};

module.exports = {
  // React Native loads components lazily, so with a cold cache the first test also compiles them.
  testTimeout: 60_000,
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/setup/WarmUpSequencer.js',
  projects: [
    {
      ...appProjectOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(device|transfer-server)/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleOutput.ts'],
    },
    {
      ...appProjectOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx', '<rootDir>/__tests__/device/*.test.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setup/mockUiLibraries.ts'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/failOnConsoleOutput.ts',
        '<rootDir>/test/setup/configureTestingLibrary.ts',
      ],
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
