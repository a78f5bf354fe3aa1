import { DeviceEventEmitter, NativeModules } from 'react-native';
import '../../src/utils/i18n.js';
import { createLocationProvider } from '../../src/platform/locationProvider.js';
import {
  emitPosition,
  flushPromises,
  isAndroid,
  listShownNotifications,
  setPermissionResults,
} from './support/device.js';
import { setAppState } from './support/prepareRuntime.js';

const { NotifeeApiModule, RNCGeolocation } = NativeModules;
const GATE = { lat: 31.2304, lng: 121.4737 };
const LOCATION_SERVICE_TYPE = 8;
const provider = createLocationProvider();
const watchers = [];

const isObserving = () =>
  RNCGeolocation.startObserving.mock.calls.length >
  RNCGeolocation.stopObserving.mock.calls.length;

async function startWatcher(runsInBackground) {
  const watcher = { onFix: jest.fn(), onError: jest.fn(), runsInBackground };
  const stopWatch = provider.watchPosition(watcher);
  watcher.stop = () => {
    stopWatch();
    return flushPromises();
  };
  watchers.push(watcher);
  await flushPromises();
  return watcher;
}

function changeAppState(state) {
  setAppState(state);
  return flushPromises();
}

afterEach(async () => {
  await Promise.all(watchers.splice(0).map(({ stop }) => stop()));
  await changeAppState('active');
  setPermissionResults();
});

test('watchers share one precise watch, which ends with the last of them', async () => {
  const [first, second] = [await startWatcher(), await startWatcher()];
  expect(RNCGeolocation.startObserving.mock.calls).toMatchObject([
    [{ enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 }],
  ]);
  await first.stop();
  emitPosition({ ...GATE, accuracyM: 8, mocked: true });
  expect(first.onFix).not.toHaveBeenCalled();
  expect(second.onFix.mock.calls).toMatchObject([
    [{ ...GATE, accuracyM: 8, isMocked: true }],
  ]);
  await second.stop();
  expect(isObserving()).toBe(false);
});

test("a fix is on the device's clock, and an invalid one is dropped", async () => {
  const { onFix } = await startWatcher();
  const startedAt = Date.now();
  emitPosition({ ...GATE, accuracyM: -1 });
  emitPosition({ ...GATE, timestamp: 1000.4 });
  expect(onFix).toHaveBeenCalledTimes(1);
  expect(Math.min(onFix.mock.lastCall[0].timestamp, startedAt)).toBe(
    isAndroid ? startedAt : 1000,
  );
});

test.each([
  [1, 'location_denied'],
  [2, 'location_unavailable'],
  [3, 'location_unavailable'],
])('error code %d is %s', async (code, expectedCode) => {
  const { onError } = await startWatcher();
  DeviceEventEmitter.emit('geolocationError', {
    code,
    message: 'No location provider available.',
  });
  expect(onError.mock.lastCall[0].code).toBe(expectedCode);
});

test('with "always" a patrol is tracked in the background, on Android under a foreground service', async () => {
  const watcher = await startWatcher(true);
  await changeAppState('background');
  expect(isObserving()).toBe(true);
  await changeAppState('active');
  expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(2);
  expect(listShownNotifications()).toMatchObject(
    isAndroid
      ? [
          {
            android: {
              asForegroundService: true,
              foregroundServiceTypes: [LOCATION_SERVICE_TYPE],
            },
          },
        ]
      : [],
  );
  await watcher.stop();
  expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(
    isAndroid ? 1 : 0,
  );
});

test('with "while using" tracking pauses in the background and resumes', async () => {
  setPermissionResults({
    ACCESS_BACKGROUND_LOCATION: 'denied',
    LOCATION_ALWAYS: 'blocked',
  });
  await startWatcher(true);
  await changeAppState('background');
  expect(isObserving()).toBe(false);
  await changeAppState('active');
  expect(isObserving()).toBe(true);
  expect(listShownNotifications()).toEqual([]);
});
