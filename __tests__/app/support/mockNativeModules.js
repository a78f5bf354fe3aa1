// A library's own Jest mock replaces it where there is one. The others run their JavaScript on a
// mocked native module, as do notifee and async-storage, whose own mocks omit their limits.
import { NativeModules } from 'react-native';
import { ReactNativeFs } from './nativeFileSystem.js';
import { RNCGeolocation } from './nativeGeolocation.js';
import { HealthConnect } from './nativeHealthConnect.js';
import { Networking } from './nativeNetworking.js';
import { keychain, RNAsyncStorage, triggers } from './nativeStorage.js';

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

const DISPLAYED_NOTIFICATIONS = 1;

Object.assign(NativeModules, {
  Networking,
  ReactNativeFs,
  RNAsyncStorage,
  Compressor: mockModule({ image_compress: async uri => uri }),
  CoreModule: mockModule({
    isHealthDataAvailable: () => true,
    isProtectedDataAvailableAsync: async () => true,
    getRequestStatusForAuthorization: async () => 2,
  }),
  HealthConnect: mockModule(HealthConnect),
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
    cancelNotification: async id => triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids, type) =>
      type !== DISPLAYED_NOTIFICATIONS &&
      ids.forEach(id => triggers.delete(id)),
    cancelAllNotifications: async () => triggers.clear(),
  }),
  QuantityTypeModule: mockModule({ queryQuantitySamples: async () => [] }),
  RNBackgroundFetch: mockModule({ configure: async () => 2 }),
  RNCameraKitModule: mockModule(),
  RNCDatePicker: mockModule(),
  RNCGeolocation: mockModule(RNCGeolocation),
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
