import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import * as permissions from 'react-native-permissions';
import { SANDBOX_DIRECTORY } from './nativeFileSystem.js';
import { healthStore } from './nativeHealthConnect.js';

const { ImagePicker, NotifeeApiModule, QuantityTypeModule, RNShare } =
  NativeModules;
const PRESS_EVENT = 1;

export const { NativeDocumentPicker } = jest.requireMock(
  '../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker',
);
export const IMAGE_PATH =
  'ios/EstateCrew/Images.xcassets/AppIcon.appiconset/AppIcon.png';
export const isAndroid = Platform.OS === 'android';

/** Lets every promise that waits for no timer or I/O settle. */
export const flushPromises = () =>
  new Promise(resolve => setImmediate(resolve));

export function createPickedAsset() {
  const path = `${SANDBOX_DIRECTORY}/caches/${randomUUID()}.png`;
  cpSync(IMAGE_PATH, path);
  return {
    uri: `file://${path}`,
    type: 'image/png',
    width: 1024,
    height: 1024,
  };
}

export function setPickerResponse(response) {
  for (const launch of [
    ImagePicker.launchCamera,
    ImagePicker.launchImageLibrary,
  ]) {
    launch.mockImplementation((_options, respond) => respond(response));
  }
}

export function getSharedUrl() {
  const [{ url, urls }] = RNShare.open.mock.lastCall;
  return url ?? urls[0];
}

/** Fills both health stores with `samples` of `{ from, to, count, origin?, isManual? }`, which sum to `total` in a query. */
export function setStepSamples(samples, total) {
  healthStore.records = samples.map(
    ({ from, to, count, origin = 'android', isManual }) => ({
      startTime: new Date(from).toISOString(),
      endTime: new Date(to).toISOString(),
      count,
      metadata: { dataOrigin: origin, recordingMethod: isManual ? 3 : 2 },
    }),
  );
  healthStore.total = total;
  QuantityTypeModule.queryQuantitySamples.mockResolvedValue(
    samples.slice(-1).map(({ from, to, count }) => ({
      startDate: new Date(from),
      endDate: new Date(to),
      quantity: count,
    })),
  );
  QuantityTypeModule.queryStatisticsForQuantity.mockResolvedValue({
    sources: [],
    sumQuantity: total ? { unit: 'count', quantity: total } : undefined,
  });
}

export const listShownNotifications = () =>
  NotifeeApiModule.displayNotification.mock.calls.map(
    ([notification]) => notification,
  );

export const listScheduledIds = async () =>
  (await NotifeeApiModule.getTriggerNotifications()).map(
    ({ notification }) => notification.id,
  );

export const createPressEvent = notification => ({
  type: PRESS_EVENT,
  detail: { notification },
});

export const tapNotification = notification =>
  DeviceEventEmitter.emit(
    'app.notifee.notification-event',
    createPressEvent(notification),
  );

/** Sets the results of react-native-permissions by a permission's last name. Others are granted. */
export function setPermissionResults({
  accuracy = 'full',
  notifications = 'granted',
  ...results
} = {}) {
  const getResult = name => results[name.split('.').at(-1)] ?? 'granted';
  for (const verb of ['check', 'request']) {
    permissions[verb].mockImplementation(async name => getResult(name));
    permissions[`${verb}Multiple`].mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, getResult(name)])),
    );
    permissions[`${verb}LocationAccuracy`].mockResolvedValue(accuracy);
    permissions[`${verb}Notifications`].mockResolvedValue({
      status: notifications,
      settings: {},
    });
  }
}
