import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { rethrowAs } from './adapterError.js';
import { locationPermission, toStatus } from './location/locationPermission.js';
import { healthStore } from './steps/stepCounter.js';

const CAMERA = Platform.select({
  android: PERMISSIONS.ANDROID.CAMERA,
  ios: PERMISSIONS.IOS.CAMERA,
});

const HANDLERS = {
  location: locationPermission,
  steps: healthStore,
  camera: {
    check: async () => toStatus(await check(CAMERA)),
    request: async () => toStatus(await request(CAMERA)),
    openSettings: () => openSettings(),
  },
  notifications: {
    check: async () => toStatus((await checkNotifications()).status),
    request: async () =>
      toStatus((await requestNotifications(['alert', 'sound'])).status),
    openSettings: () => openSettings('notifications'),
  },
};

export const devicePermissions = {
  check: name => HANDLERS[name].check().catch(() => 'unavailable'),
  request: name =>
    HANDLERS[name]
      .request()
      .catch(rethrowAs('permission_failed', `requesting ${name}`)),
  openSettings: name =>
    HANDLERS[name]
      .openSettings()
      .catch(rethrowAs('permission_failed', `opening settings for ${name}`)),
};
