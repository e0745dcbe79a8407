const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [ignorePattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const appProject = {
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/support/mockUiLibraries.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpTests.js'],
  // These packages resolve to ES modules under the react-native export condition.
  transformIgnorePatterns: [
    ignorePattern.replace('(?!(', '(?!(react-redux|@reduxjs|immer|jsep|react-error-boundary|'),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.js'],
      setupFilesAfterEnv: appProject.setupFilesAfterEnv,
      transform,
    },
    {
      ...appProject,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/**/*.test.js'],
    },
    {
      ...appProject,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/tests/releaseEntry.test.js'],
    },
  ],
};
