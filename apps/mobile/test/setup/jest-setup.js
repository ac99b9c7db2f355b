jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('react-native-reanimated').setUpTests();

// React's development build records a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset's version is a mock that stores each of React's calls.
performance.now = Date.now;

// jest-expo replaces `fetch` with expo/fetch over a native stub that sends no request.
global.fetch = global.testHost.fetch;
