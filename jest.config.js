const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModulePackages = 'immer|react-redux|react-error-boundary|uuid';

const sharedConfig = {
  testEnvironment: '<rootDir>/testing/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/server/(node_modules|dist|test)/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro resolves this package to its source too.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${esModulePackages}|`),
  ),
  clearMocks: true,
};

function createPlatformProject(platform, extraTestPatterns = []) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts', ...extraTestPatterns],
    setupFilesAfterEnv: ['<rootDir>/testing/mockNativeModules.ts', '<rootDir>/testing/restoreGlobals.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(services/device|store|server)/'],
      setupFilesAfterEnv: ['<rootDir>/testing/restoreGlobals.ts'],
    },
    // Store tests use fakes that import React Native.
    createPlatformProject('ios', ['<rootDir>/store/**/*.test.ts']),
    createPlatformProject('android'),
  ],
};
