/* eslint-disable @typescript-eslint/no-require-imports -- a mock factory can only require */
// The libraries' own JavaScript runs wherever it can. Only their native halves are stood in for.
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { removeWhatHermesLacks } from './hermes';
import { nativeTrackPlayer } from './native/trackPlayer';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./native/networking'));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./native/appState'));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => require('./native/backButton'));
// Only the bottom sheet animates, and it can't run on Reanimated's mock.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () =>
  require('./native/netInfo'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('./native/listLayout'),
);
jest.mock('../../node_modules/expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
}));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
}));
jest.mock('expo-notifications/build/NotificationScheduler', () =>
  require('./native/notifications'),
);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  require('./native/notifications'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  require('./native/notifications'),
);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => require('./native/photos').picker);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./native/photos').editor,
);
jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () =>
  require('./native/apple'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { serverUrl: globalThis.server?.url } } },
}));
jest.mock('expo-audio', () => require('./native/audio'));
jest.mock('expo-video', () => require('./native/video'));
jest.mock('expo-crypto/build/ExpoCrypto', () => require('./native/crypto'));
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  require('./native/fileSystem'),
);
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./native/keychain'));
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./native/sqlite'));

NativeModules.TrackPlayer = nativeTrackPlayer;
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
removeWhatHermesLacks();
