// A library's own Jest mock replaces it where there is one. The others, and notifee,
// whose mock skips its validation of options, run their JavaScript on a mocked native module.
import { NativeModules } from 'react-native';
import { ReactNativeFs } from './nativeFileSystem.js';
import { Networking } from './nativeNetworking.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: name => {
      const { NativeModules: modules } = require('react-native');
      return (modules[name] ??= mockModule());
    },
  },
}));

/** A native module whose methods are Jest mocks: of `implementations`, or else resolving to nothing. */
function mockModule(implementations = {}) {
  return new Proxy(
    {},
    {
      get(methods, name) {
        if (!['then', '__esModule'].includes(name)) {
          methods[name] ??= jest.fn(implementations[name] ?? (async () => {}));
        }
        return methods[name];
      },
    },
  );
}

const keychain = new Map();
const triggers = new Map();

Object.assign(NativeModules, {
  Networking,
  ReactNativeFs,
  Compressor: mockModule({ image_compress: async uri => uri }),
  CoreModule: mockModule({
    isHealthDataAvailable: () => true,
    isProtectedDataAvailableAsync: async () => true,
    getRequestStatusForAuthorization: async () => 2,
  }),
  HealthConnect: mockModule({
    getSdkStatus: async () => 3,
    getGrantedPermissions: async () => [
      { accessType: 'read', recordType: 'Steps' },
    ],
    readRecords: async () => ({ records: [] }),
  }),
  HtmlToPdf: mockModule(),
  ImagePicker: mockModule(),
  NotifeeApiModule: mockModule({
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    getTriggerNotifications: async () => [...triggers.values()],
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    cancelTriggerNotification: async id => triggers.delete(id),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => triggers.delete(id)),
    cancelAllNotifications: async () => triggers.clear(),
  }),
  QuantityTypeModule: mockModule({ queryQuantitySamples: async () => [] }),
  RNBackgroundFetch: mockModule({ configure: async () => 2 }),
  RNCameraKitModule: mockModule(),
  RNCDatePicker: mockModule(),
  RNCGeolocation: mockModule(),
  RNCMaterialDatePicker: mockModule(),
  RNCMaterialTimePicker: mockModule(),
  RNCTimePicker: mockModule(),
  RNKeychainManager: mockModule({
    getConstants: () => ({}),
    setGenericPasswordForOptions: async ({ service }, username, password) => {
      keychain.set(service, { service, username, password });
      return { service };
    },
    getGenericPasswordForOptions: async ({ service }) =>
      keychain.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      keychain.delete(service),
  }),
  RNMapsAirModule: mockModule(),
  RNShare: mockModule({
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async () => ({ success: true, message: '' }),
  }),
});
