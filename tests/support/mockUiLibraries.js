jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The Jest preset's views lack the DOM methods that React Native's elements have.
require('react-native').View.prototype.getBoundingClientRect = jest.fn(() => ({
  top: 0,
  bottom: 0,
}));
