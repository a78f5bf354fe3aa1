import { Linking, NativeModules, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as permissions from 'react-native-permissions';
import { devicePermissions } from '../../src/platform/devicePermissions.js';
import { isAndroid, setPermissionResults } from './support/device.js';

const { CoreModule, HealthConnect } = NativeModules;

afterEach(() => isLocationEnabled.mockResolvedValue(true));

test.each(
  Platform.select({
    android: [
      ['granted', {}],
      ['granted', { ACCESS_BACKGROUND_LOCATION: 'unavailable' }],
      ['while-using', { ACCESS_BACKGROUND_LOCATION: 'denied' }],
      ['approximate', { ACCESS_FINE_LOCATION: 'denied' }],
      [
        'undetermined',
        { ACCESS_FINE_LOCATION: 'denied', ACCESS_COARSE_LOCATION: 'denied' },
      ],
      [
        'blocked',
        { ACCESS_FINE_LOCATION: 'blocked', ACCESS_COARSE_LOCATION: 'blocked' },
      ],
    ],
    ios: [
      ['granted', {}],
      ['while-using', { LOCATION_ALWAYS: 'blocked' }],
      ['approximate', { accuracy: 'reduced' }],
      ['undetermined', { LOCATION_WHEN_IN_USE: 'denied' }],
      ['blocked', { LOCATION_WHEN_IN_USE: 'blocked' }],
    ],
  }),
)('location is %s for %j', async (status, results) => {
  setPermissionResults(results);
  expect(await devicePermissions.check('location')).toBe(status);
  expect(permissions.request).not.toHaveBeenCalled();
  expect(await devicePermissions.request('location')).toBe(status);
});

test('location that is switched off leads to the setting for it', async () => {
  isLocationEnabled.mockResolvedValue(false);
  expect(await devicePermissions.check('location')).toBe('switched-off');
  await devicePermissions.openSettings('location');
  expect(
    isAndroid ? Linking.sendIntent : permissions.openSettings,
  ).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
])(
  'the result %s for the camera and notifications is %s',
  async (result, status) => {
    setPermissionResults({ CAMERA: result, notifications: result });
    for (const name of ['camera', 'notifications']) {
      expect(await devicePermissions.check(name)).toBe(status);
      expect(await devicePermissions.request(name)).toBe(status);
    }
  },
);

test('a failing health store is unavailable, and a failed request is an error', async () => {
  const getStatus = isAndroid
    ? HealthConnect.getSdkStatus
    : CoreModule.getRequestStatusForAuthorization;
  getStatus.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
  expect(await devicePermissions.check('steps')).toBe('unavailable');
  await expect(devicePermissions.request('steps')).rejects.toMatchObject({
    code: 'permission_failed',
  });
});
