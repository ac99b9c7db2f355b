jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
require('react-native-reanimated').setUpTests();

// jest-expo replaces `fetch` with expo/fetch over a native stub that sends no request.
global.fetch = global.testHost.fetch;
