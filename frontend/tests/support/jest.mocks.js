import 'react-native-gesture-handler/jestSetup';

// The packaged mocks of the native libraries that the app imports directly. The other native modules reach the app
// as services, which fakeServices.js replaces.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// React Native provides this global, and Node 20 does not.
global.WebSocket = require('ws');

// The auto-hide timer starts when the entrance animation ends. After an unmount, it would fire in the next test file.
jest.mock('react-native-flash-message', () => {
  const library = jest.requireActual('react-native-flash-message');
  const FlashMessage = library.default;
  return { ...library, __esModule: true, default: (props) => <FlashMessage {...props} autoHide={false} /> };
});
