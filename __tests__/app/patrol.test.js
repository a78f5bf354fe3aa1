import { HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { act, screen, waitFor } from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { NativeModules } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { getPatrolStore } from '../../src/store/patrolStore.js';
import { openRecord } from '../../src/utils/navigate.js';
import { CHECKPOINTS, createTestRun } from '../support/modules/patrols.js';
import { pressButton, setUpApp, signOut } from './support/app.js';
import {
  createPickedAsset,
  isAndroid,
  listScheduledIds,
  setPermissionResults,
  setPickerResponse,
  setStepSamples,
} from './support/device.js';
import {
  emitPosition,
  receiver,
  waitForRegistration,
} from './support/nativeGeolocation.js';
import { healthStore } from './support/nativeHealthConnect.js';
import { triggers } from './support/nativeStorage.js';
import { advanceDeviceClock, setAppState } from './support/prepareRuntime.js';

const {
  CoreModule,
  HealthConnect,
  Networking,
  NotifeeApiModule,
  QuantityTypeModule,
} = NativeModules;
const app = setUpApp(() => import('../../index.js'));
let community;

const buildLocationResults = result => ({
  ACCESS_FINE_LOCATION: result,
  ACCESS_COARSE_LOCATION: result,
  LOCATION_WHEN_IN_USE: result,
});

/** Stores `count` steps in a sample that ends in the future, so that the source is complete. */
const setStepCount = count =>
  setStepSamples(
    [{ from: Date.now() - 10 * MINUTE_MS, to: Date.now() + MINUTE_MS, count }],
    count,
  );

async function openTodaysRun() {
  const testRun = await createTestRun(community, {
    checkpoints: CHECKPOINTS.slice(0, 1),
  });
  await app.signIn(community.guard.user.email);
  await pressButton(/Today's patrols/);
  return testRun;
}

async function startRun() {
  const testRun = await openTodaysRun();
  await pressButton('Start patrol');
  await screen.findByText('Coverage');
  await waitForRegistration();
  return testRun;
}

async function checkInAndFinish() {
  await waitForRegistration();
  emitPosition(CHECKPOINTS[0]);
  await pressButton(/^Check in/);
  await screen.findByText('100%');
  await pressButton(/^Finish/);
}

const waitForRun = (path, expected) =>
  waitFor(async () =>
    expect(await community.manager.get(path)).toMatchObject(expected),
  );

beforeAll(() => app.launch());

beforeEach(async () => {
  Networking.isOnline = true;
  healthStore.isGranted = true;
  setPermissionResults();
  setStepSamples([], 0);
  await signOut(app);
  community = await app.server.createCommunity();
});

test('a guard allows location and the camera, and walks a patrol', async () => {
  const { path } = await openTodaysRun();
  setPermissionResults(buildLocationResults('denied'));
  await pressButton('Start patrol');
  await screen.findByText(/^EstateCrew needs your location/);
  setPermissionResults();
  await pressButton('Continue');
  await screen.findByText('Coverage');
  await waitForRegistration();

  emitPosition(CHECKPOINTS[0]);
  await pressButton(/^Check in/);
  await screen.findByText('100%');

  setPermissionResults({ CAMERA: 'denied' });
  setPickerResponse({ assets: [createPickedAsset()] });
  await pressButton('Add photo');
  await screen.findByText('Allow the camera');
  setPermissionResults();
  await pressButton('Continue');
  await screen.findByLabelText('Photo 1 of 1');

  setStepCount(420);
  await pressButton(/^Finish/);
  await waitForRun(path, {
    status: 'done',
    coveragePct: 100,
    steps: 420,
    checkIns: [{ photoKey: expect.any(String) }],
  });
  expect(receiver.registrations.size).toBe(0);
  expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(
    isAndroid ? 1 : 0,
  );
});

test('each unusable location result names its next step, and "while using" starts the run', async () => {
  const { path } = await openTodaysRun();
  for (const [status, results] of [
    ['blocked', buildLocationResults('blocked')],
    ['unavailable', buildLocationResults('unavailable')],
    ['approximate', { ACCESS_FINE_LOCATION: 'denied', accuracy: 'reduced' }],
    ['switched-off', {}],
  ]) {
    setPermissionResults(buildLocationResults('denied'));
    await pressButton('Start patrol');
    await screen.findByText('Allow location');
    setPermissionResults(results);
    isLocationEnabled.mockResolvedValueOnce(status !== 'switched-off');
    await pressButton('Continue');
    await screen.findByText(t(`permissions.problems.${status}`));
    await pressButton('Not now');
    await waitForRun(path, { status: 'scheduled' });
  }

  setPermissionResults({
    ACCESS_BACKGROUND_LOCATION: 'denied',
    LOCATION_ALWAYS: 'blocked',
  });
  await pressButton('Start patrol');
  await screen.findByText(t('patrol.tracking.whileUsing'));
  await waitForRun(path, { status: 'active' });
});

test('a run without the steps permission is finished unflagged', async () => {
  const { path } = await openTodaysRun();
  healthStore.isGranted = false;
  CoreModule.getRequestStatusForAuthorization.mockResolvedValueOnce(1);
  await pressButton('Start patrol');
  await screen.findByText('Count your steps');
  await pressButton('Continue');
  // HealthKit does not report a denial.
  if (isAndroid) {
    await screen.findByText(t('permissions.problems.blocked'));
    await pressButton('Not now');
  }
  await screen.findByText('Coverage');
  await checkInAndFinish();
  await waitForRun(path, { status: 'done', steps: null, flagged: false });
});

test('steps that the health store records after Finish reach the server', async () => {
  const { path } = await startRun();
  await checkInAndFinish();
  await waitForRun(path, { status: 'done', steps: null });
  setAppState('background');
  advanceDeviceClock(2 * MINUTE_MS);
  setStepCount(380);
  setAppState('active');
  await waitForRun(path, { steps: 380 });
});

test('steps are read once a minute while the app is visible, never in the background, and at Finish', async () => {
  const { mock } = isAndroid
    ? HealthConnect.readRecords
    : QuantityTypeModule.queryQuantitySamples;
  const { run } = await startRun();
  const { tracker } = getPatrolStore(app.store).getState();
  async function countReadsInOneHour() {
    const initialCount = mock.calls.length;
    for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += 10_000) {
      advanceDeviceClock(10_000);
      await tracker.refresh();
    }
    return mock.calls.length - initialCount;
  }
  Networking.isOnline = false;
  setStepCount(900);
  await tracker.refresh();
  expect(await countReadsInOneHour()).toBe(60);
  setAppState('background');
  expect(await countReadsInOneHour()).toBe(0);
  await screen.findByText('900');

  setAppState('active');
  await tracker.refresh();
  setStepCount(950);
  await checkInAndFinish();
  await waitFor(() =>
    expect(app.store.getState().records.patrolRuns.get(run.id).steps).toBe(950),
  );
});

test('a guard is notified when the app is killed during a run, which resumes at the next launch', async () => {
  const { run, path } = await startRun();
  emitPosition(CHECKPOINTS[0]);
  setAppState('background');
  await waitForRun(path, { status: 'active' });
  await app.kill();
  await app.runBackgroundFetch();
  const { notification, trigger } = triggers.get('tracking-stopped');
  expect(notification.title).toBe('Patrol recording has stopped');
  advanceDeviceClock(3 * MINUTE_MS);
  expect(trigger.timestamp).toBeLessThanOrEqual(Date.now());

  // Offline, because the server's clock has not advanced.
  Networking.isOnline = false;
  await app.kill();
  setAppState('active');
  app.launch();
  await screen.findByText('Work areas');
  await act(async () => openRecord('patrolRuns', run.id));
  await screen.findByText(/^Recording stopped, so your route from/);
  await checkInAndFinish();
  await waitFor(async () =>
    expect(await listScheduledIds()).not.toContain(notification.id),
  );
});
