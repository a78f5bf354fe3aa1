import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { NativeModules } from 'react-native';
import '../../src/utils/i18n.js';
import { createLocationProvider } from '../../src/platform/location/locationProvider.js';
import { createNotifier } from '../../src/platform/notifier.js';
import { readAccurateFix } from '../../src/screens/Patrol/utils/accurateFix.js';
import { createPositionWatch } from '../../src/services/patrol/positionWatch.js';
import {
  flushPromises,
  isAndroid,
  listScheduledIds,
  listShownNotifications,
  setPermissionResults,
} from './support/device.js';
import {
  emitLocationError,
  emitPosition,
  receiver,
  waitForRegistration,
} from './support/nativeGeolocation.js';
import { triggers } from './support/nativeStorage.js';
import { setAppState } from './support/prepareRuntime.js';

const { NotifeeApiModule, RNCGeolocation } = NativeModules;
const GATE = { lat: 31.2304, lng: 121.4737 };
const LOCATION_SERVICE_TYPE = 8;
const provider = createLocationProvider();
const watchers = [];

const isObserving = () => receiver.registrations.size > 0;

async function startWatcher(runsInBackground) {
  const watcher = { onFix: jest.fn(), onError: jest.fn(), runsInBackground };
  const stopWatch = provider.watchPosition(watcher);
  watcher.stop = () => {
    stopWatch();
    return waitForRegistration();
  };
  watchers.push(watcher);
  await waitForRegistration();
  return watcher;
}

function changeAppState(state) {
  setAppState(state);
  return waitForRegistration();
}

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }),
);

afterEach(async () => {
  receiver.isSilent = false;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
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
  emitLocationError(code);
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
  expect(await listScheduledIds()).toEqual([]);
});

test.each([false, true])(
  'a stop right after a start turns the receiver off (isSilent: %s)',
  async isSilent => {
    receiver.isSilent = isSilent;
    const stopWatch = provider.watchPosition({ onFix() {} });
    await flushPromises();
    setAppState('active');
    await flushPromises();
    stopWatch();
    await waitForRegistration();
    await jest.advanceTimersByTimeAsync(5000);
    expect(RNCGeolocation.startObserving).toHaveBeenCalled();
    expect(isObserving()).toBe(false);
  },
);

test('waitForFreshFix restarts a native watch that emits nothing', async () => {
  receiver.isSilent = true;
  const watch = createPositionWatch({ locationProvider: provider }, () => {});
  watchers.push(watch);
  watch.start();
  await waitForRegistration();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  const pendingFix = watch.waitForFreshFix();
  await waitForRegistration();
  expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(2);
  expect(receiver.registrations.size).toBe(1);
  expect(NotifeeApiModule.stopForegroundService).not.toHaveBeenCalled();
  emitPosition(GATE);
  expect(await pendingFix).toMatchObject(GATE);
});

test.each([
  [
    { accuracyM: 5 },
    () => [900, 5].forEach(accuracyM => emitPosition({ ...GATE, accuracyM })),
  ],
  [
    { code: 'location_inaccurate' },
    () => emitPosition({ ...GATE, accuracyM: 900 }),
  ],
  [{ code: 'location_unavailable' }, () => emitLocationError(3)],
  [{ code: 'location_denied' }, () => emitLocationError(1)],
])(
  'readAccurateFix settles with %j after a transient error',
  async (expected, emitEvents) => {
    const result = readAccurateFix(provider).catch(error => error);
    await waitForRegistration();
    emitEvents();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await result).toMatchObject(expected);
    expect(isObserving()).toBe(false);
  },
);

test('a run reports location_unavailable only if no fix follows in 10 s', async () => {
  const state = {};
  const watch = createPositionWatch({ locationProvider: provider }, changes =>
    Object.assign(state, changes),
  );
  watchers.push(watch);
  watch.start();
  await waitForRegistration();
  expect(state.locationError).toBeNull();
  emitPosition(GATE);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(state.locationError).toBeNull();
  emitLocationError(2);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(state.locationError.code).toBe('location_unavailable');
});

test('the watchdog notification stays in the future while the process tracks, and ends with tracking', async () => {
  const getDelayMs = () =>
    triggers.get('tracking-stopped').trigger.timestamp - Date.now();
  const watcher = await startWatcher(true);
  await changeAppState('background');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(getDelayMs()).toBe(3 * MINUTE_MS);

  // Timers are suspended, and only fixes arrive.
  jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
  emitPosition(GATE);
  await flushPromises();
  await createNotifier().replaceScheduled([]);
  expect(getDelayMs()).toBe(3 * MINUTE_MS);

  await watcher.stop();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(await listScheduledIds()).toEqual([]);
});
