import { after, afterEach, before, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { addCheckIn } from '@estatecrew/domain/patrol/checkIns.js';
import { expect } from 'expect';
import { createProcessCoordinator } from '../../../src/services/storage/processCoordinator.js';
import { getPatrolStore } from '../../../src/store/patrolStore.js';
import { selectActiveRun } from '../../../src/store/patrolSelectors.js';
import { selectUnsyncedCount } from '../../../src/store/selectors.js';
import { createTestRun, getLocation } from '../../support/modules/patrols.js';
import { createTestPhone } from '../../support/phone.js';
import { startTestServer } from '../../support/server.js';

let server, community, run, path, phone, phones;

/** A test phone with a position source and a step counter that returns `stepReading`. */
async function createGuardPhone(client, clockErrorMs = 0) {
  const device = Object.assign(createTestPhone(server), {
    clockErrorMs,
    watches: new Set(),
    walkedM: 0,
    stepReading: { steps: 1000, isComplete: true },
    getTracker: () =>
      getPatrolStore(device.store, device.platform).getState().tracker,
    finishRun: () =>
      device.getTracker().finishRun(selectActiveRun(device.getState())),
    /** Walks east at 1 m/s, with a fix every `intervalSeconds` from where it stands. */
    async walk(meters, intervalSeconds = 5) {
      const endM = device.walkedM + meters;
      for (let step = 0; device.walkedM < endM; step = intervalSeconds) {
        server.clock.advance(step * 1000);
        device.walkedM += step;
        const fix = {
          ...getLocation(device.walkedM),
          accuracyM: 5,
          timestamp: device.platform.getDeviceTime(),
        };
        device.watches.forEach(({ onFix }) => onFix(fix));
        await device.getTracker().refresh();
      }
    },
  });
  Object.assign(device.platform, {
    coordinator: createProcessCoordinator(),
    stepCounter: { readSteps: async () => device.stepReading },
    locationProvider: {
      watchPosition(watch) {
        device.watches.add(watch);
        return () => device.watches.delete(watch);
      },
    },
  });
  phones.push(device);
  return device.signIn(client);
}

const listTrackKeys = () =>
  [...phone.storedValues.keys()].filter(key => key.includes('|tracks|'));

async function readSyncedRun() {
  await phone.getTracker().refresh();
  await phone.synchronize();
  return community.manager.get(path);
}

before(async () => {
  server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
  server.clock.setNow('2027-01-07T22:00:00Z', { isFrozen: true });
  community = await server.createCommunity();
  ({ run, path } = await createTestRun(community));
  phones = [];
  phone = await createGuardPhone(community.guard, -DAY_MS);
  phone.isOnline = false;
  await phone.getTracker().startRun(run);
});
afterEach(() => phones.forEach(device => device.getTracker()?.close()));

test('an offline run survives a kill on a phone whose clock is a day behind', async () => {
  await phone.walk(230);
  phone.getTracker().close();
  await phone.restart();
  await phone.getTracker().refresh();
  await phone.walk(270);
  await phone.finishRun();
  expect(phone.watches.size).toBe(0);
  expect(selectUnsyncedCount(phone.getState())).toBe(3);

  server.clock.advance(2 * HOUR_MS);
  phone.isOnline = true;
  expect(await readSyncedRun()).toMatchObject({
    status: 'done',
    startedAt: run.scheduledAt,
    distanceM: 500,
    steps: 1000,
    gaps: [],
  });
  await phone.getTracker().refresh();
  expect(listTrackKeys()).toEqual([]);
});

test('the first write of a finish queues it with the last points', async () => {
  await phone.walk(20);
  const writes = [];
  phone.onWrite = entries => writes.push(Object.values(entries));
  await phone.finishRun();
  expect(writes[0].flatMap(text => JSON.parse(text).op ?? [])).toEqual([
    'addTrackPoints',
    'finishPatrolRun',
  ]);
});

test('the bytes written for a point do not grow with the track', async () => {
  const { storage } = phone.platform;
  const { setMany } = storage;
  let byteCount = 0;
  storage.setMany = entries => {
    byteCount += JSON.stringify(entries).length;
    return setMany(entries);
  };
  const byteCounts = [];
  while (byteCounts.length < 4) {
    byteCount = 0;
    await phone.walk(610, 1);
    byteCounts.push(byteCount);
  }
  expect(byteCounts[3] / byteCounts[0]).toBeCloseTo(1, 1);
});

for (const [name, laterReading, delayMs, flagged] of [
  [
    'the source has a later sample',
    { steps: 430, isComplete: true },
    MINUTE_MS,
    false,
  ],
  [
    '30 minutes have passed',
    { steps: 0, isComplete: false },
    30 * MINUTE_MS,
    true,
  ],
]) {
  test(`a count that would flag the run is sent once ${name}`, async () => {
    await phone.walk(300);
    phone.stepReading = { steps: 0, isComplete: false };
    await phone.finishRun();
    phone.isOnline = true;
    server.clock.advance(delayMs - 1);
    expect(await readSyncedRun()).toMatchObject({
      steps: null,
      flagged: false,
    });
    server.clock.advance(1);
    phone.stepReading = laterReading;
    expect(await readSyncedRun()).toMatchObject({
      steps: laterReading.steps,
      flagged,
    });
  });
}

test('tracking continues on a second run when a colleague started first', async () => {
  await community.secondGuard.post(`${path}/start`);
  const [checkpoint] = run.checkpoints;
  await phone.dispatch(addCheckIn, {
    recordId: run.id,
    payload: { ...checkpoint, checkpointId: checkpoint.id, accuracyM: 5 },
  });
  await phone.walk(150);
  phone.isOnline = true;
  await phone.synchronize();
  await phone.walk(150);
  await phone.finishRun();
  await phone.synchronize();
  expect(phone.getState().queueItems).toEqual([]);
  expect(phone.listRecords('patrolRuns')).toMatchObject([
    { originalRunId: run.id, status: 'done', coveragePct: 25, distanceM: 300 },
  ]);
});

test("the guard's other device does not record the run", async () => {
  phone.isOnline = true;
  await phone.synchronize();
  const other = await createGuardPhone(community.guard);
  await other.getTracker().refresh();
  expect([phone.watches.size, other.watches.size]).toEqual([1, 0]);
  await other.finishRun();
  await other.synchronize();
  expect(await readSyncedRun()).toMatchObject({ status: 'done', steps: null });
  await phone.getTracker().refresh();
  expect(phone.watches.size).toBe(0);
});

const STOP_CAUSES = {
  'at sign-out': () => phone.getState().signOut(),
  async 'on removal'() {
    await community.manager.patch(`/members/${community.guard.id}`, {
      version: 1,
      status: 'removed',
    });
    phone.isOnline = true;
    await phone.synchronize();
    expect(listTrackKeys()).toEqual([]);
  },
  'after 12 hours'() {
    server.clock.advance(12 * HOUR_MS);
    return phone.getTracker().refresh();
  },
};

for (const [name, endTracking] of Object.entries(STOP_CAUSES)) {
  test(`tracking stops ${name}`, async () => {
    expect(phone.watches.size).toBe(1);
    await endTracking();
    expect(phone.watches.size).toBe(0);
  });
}
