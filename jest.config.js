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
  // `npm run test:safety` fails on any untested branch of the code that controls a vehicle.
  collectCoverageFrom: ['src/services/procedures/**/*.js', '!**/{commandFile,procedureCatalog}.js'],
  coverageReporters: ['text'],
  coverageThreshold: { global: { branches: 100 } },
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
