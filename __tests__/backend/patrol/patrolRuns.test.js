import { beforeEach, test } from 'node:test';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { getSecondRunId } from '@estatecrew/domain/patrol/runs.js';
import { expect } from 'expect';
import { followPath, recordTrack } from '../../../dev/sensors/tracks.js';
import { describeBackends } from '../../support/contractSuite.js';
import { createTestRun, getLocation } from '../../support/modules/patrols.js';
import { getOutcome } from '../../support/responses.js';

const NOW = '2027-01-07T22:00:00.000Z';
const getInstant = minutes => addMilliseconds(NOW, minutes * MINUTE_MS);
// 1,000 m in 12 minutes.
const POINTS = recordTrack(
  followPath([getLocation(0), getLocation(1000)], 1.39),
  { startedAt: NOW, intervalSeconds: 10 },
);
const ORDER = { type: 'public-area', title: 'Broken lamp', priority: 'normal' };

const requestOutcome = async (client, path, body = {}) =>
  getOutcome(await client.request('POST', path, body));

const buildCheckIn = (run, index, fields) => {
  const { id, lat, lng } = run.checkpoints[index];
  return { checkpointId: id, lat, lng, accuracyM: 5, ...fields };
};

describeBackends('patrol runs', server => {
  let community, manager, guard, secondGuard, run, path;
  beforeEach(async () => {
    server.clock.setNow(NOW, { isFrozen: true });
    community = await server.createCommunity();
    ({ manager, guard, secondGuard } = community);
    ({ run, path } = await createTestRun(community));
  });

  async function walkRun(finishBody) {
    await guard.post(`${path}/start`);
    server.clock.advance(15 * MINUTE_MS);
    await guard.post(`${path}/track-points`, { points: POINTS });
    return guard.post(`${path}/finish`, finishBody);
  }

  test('a check-in names the order from its checkpoint, whichever arrives first', async () => {
    const postOrder = index =>
      guard.post('/orders', {
        ...ORDER,
        sourceRunId: run.id,
        sourceCheckpointId: run.checkpoints[index].id,
      });
    const earlyOrder = await postOrder(0);
    await guard.post(`${path}/start`);
    await guard.post(`${path}/check-ins`, buildCheckIn(run, 0));
    server.clock.advance(MINUTE_MS);
    await guard.post(`${path}/check-ins`, buildCheckIn(run, 1));
    const lateOrder = await postOrder(1);
    expect((await guard.get(path)).checkIns).toMatchObject([
      { issueOrderId: earlyOrder.id },
      { issueOrderId: lateOrder.id },
    ]);
  });

  test('the server computes distance, coverage and the flag', async () => {
    expect(
      await walkRun({
        steps: 200,
        distanceM: 1,
        coveragePct: 100,
        flagged: false,
      }),
    ).toMatchObject({
      status: 'done',
      distanceM: 1000,
      coveragePct: 0,
      flagged: true,
    });
    expect(await manager.get('/patrol-runs?flagged=true')).toHaveLength(1);
    expect(await manager.get('/patrol-runs?flagged=false')).toEqual([]);
    expect(await requestOutcome(guard, `${path}/finish`)).toBe(
      '422 run_finished',
    );
  });

  test('unknown steps never flag, and a late zero does until a manager dismisses it', async () => {
    expect(await walkRun({ steps: null })).toMatchObject({
      steps: null,
      flagged: false,
    });
    const { flagged, version } = await guard.post(`${path}/steps`, {
      steps: 0,
    });
    expect(flagged).toBe(true);
    const review = { version, note: 'Pushed a trolley' };
    expect(await requestOutcome(guard, `${path}/review`, review)).toBe(
      '403 forbidden',
    );
    expect(await requestOutcome(manager, `${path}/review`, { version })).toBe(
      '422 required',
    );
    await manager.post(`${path}/review`, review);
    expect(await guard.post(`${path}/steps`, { steps: 1 })).toMatchObject({
      flagged: false,
      review: { note: review.note },
    });
  });

  test("late and repeated points count once, and points outside the run's time are not stored", async () => {
    await guard.post(`${path}/start`);
    const postPoints = points => guard.post(`${path}/track-points`, { points });
    const outside = [-1, 20].map(minutes => ({
      ...POINTS[0],
      at: getInstant(minutes),
    }));
    expect(await postPoints(outside)).toEqual({ storedCount: 0 });
    server.clock.advance(HOUR_MS);
    await postPoints(POINTS.slice(30));
    await guard.post(`${path}/finish`, {
      steps: 300,
      occurredAt: getInstant(15),
    });
    expect(
      await postPoints([...outside, ...POINTS.slice(0, 40).reverse()]),
    ).toEqual({ storedCount: 40 });
    expect(await manager.get(path)).toMatchObject({
      distanceM: 1000,
      flagged: true,
    });
  });

  test('a start within 30 minutes overturns missed when it arrives late', async () => {
    expect(
      await requestOutcome(guard, `${path}/start`, {
        occurredAt: getInstant(-31),
      }),
    ).toBe('422 run_too_early');
    server.clock.advance(30 * MINUTE_MS);
    expect((await guard.get(path)).status).toBe('scheduled');
    server.clock.advance(MINUTE_MS);
    expect(await guard.get(path)).toMatchObject({
      status: 'missed',
      version: 1,
    });
    expect(await requestOutcome(guard, `${path}/start`)).toBe('422 run_missed');
    expect(
      await guard.post(`${path}/start`, { occurredAt: getInstant(30) }),
    ).toMatchObject({
      status: 'active',
      guardId: guard.id,
      startedAt: getInstant(30),
    });
  });

  test('a run is closed after 12 hours, and late commands complete it', async () => {
    await guard.post(`${path}/start`);
    server.clock.advance(12 * HOUR_MS - MINUTE_MS);
    await guard.post(`${path}/track-points`, { points: POINTS.slice(0, 37) });
    expect((await manager.get(path)).status).toBe('active');
    server.clock.advance(MINUTE_MS);
    expect(await manager.get(path)).toMatchObject({
      status: 'done',
      isClosedByServer: true,
      distanceM: 500,
      finishedAt: getInstant(6),
    });
    await guard.post(`${path}/track-points`, { points: POINTS.slice(37) });
    await guard.post(
      `${path}/check-ins`,
      buildCheckIn(run, 1, { occurredAt: getInstant(13) }),
    );
    expect(
      await guard.post(`${path}/finish`, {
        steps: 1400,
        occurredAt: getInstant(14),
      }),
    ).toMatchObject({
      isClosedByServer: false,
      distanceM: 1000,
      coveragePct: 25,
      finishedAt: getInstant(14),
    });
  });

  test("nobody writes to another guard's run, and only managers read it", async () => {
    await guard.post(`${path}/start`);
    await guard.post(`${path}/track-points`, { points: POINTS });
    const body = { ...buildCheckIn(run, 0), points: POINTS, steps: 0 };
    for (const action of ['check-ins', 'track-points', 'finish', 'steps']) {
      expect(await requestOutcome(secondGuard, `${path}/${action}`, body)).toBe(
        '404 not_found',
      );
      expect(await requestOutcome(manager, `${path}/${action}`, body)).toBe(
        '403 forbidden',
      );
    }
    for (const listPath of ['/patrol-runs', `/track-batches?runId=${run.id}`]) {
      expect(await manager.get(listPath)).toHaveLength(1);
      expect(await secondGuard.get(listPath)).toEqual([]);
      expect(await community.clerk.get(listPath)).toEqual([]);
    }
    const order = { ...ORDER, sourceRunId: run.id };
    expect(await secondGuard.post('/orders', order)).toMatchObject({
      sourceRunId: null,
      unlinked: [{ field: 'sourceRunId', label: 'Night round' }],
    });
    expect(await requestOutcome(community.clerk, '/orders', order)).toBe(
      '422 reference_not_found',
    );
  });

  test('an extra run cannot take an id that the server will derive', async () => {
    const body = {
      id: getSecondRunId(run.id, secondGuard.id),
      routeId: run.routeId,
    };
    expect(await requestOutcome(guard, '/patrol-runs', body)).toBe(
      '422 validation_failed',
    );
    expect((await secondGuard.post(`${path}/start`)).id).toBe(run.id);
  });

  test('a second guard who started the same run gets their own', async () => {
    await guard.post(`${path}/start`);
    const { id } = await secondGuard.post(`${path}/start`);
    expect(id).not.toBe(run.id);
    await secondGuard.post(`${path}/check-ins`, buildCheckIn(run, 0));
    expect(
      await secondGuard.post('/orders', { ...ORDER, sourceRunId: run.id }),
    ).toMatchObject({
      sourceRunId: id,
      source: { routeName: 'Night round' },
    });
    expect(await secondGuard.post(`${path}/finish`)).toMatchObject({
      id,
      guardId: secondGuard.id,
      coveragePct: 25,
    });
    expect(await manager.get(path)).toMatchObject({
      status: 'active',
      guardId: guard.id,
      checkIns: [],
    });
  });

  test("retention removes a run's points and keeps its summary", async () => {
    await walkRun({ steps: 1400 });
    const { id, version } = community.project;
    await manager.patch(`/projects/${id}`, {
      version,
      trackRetentionDays: 30,
    });
    const readPoints = async () =>
      (await manager.get(`/track-batches?runId=${run.id}`)).flatMap(
        ({ points }) => points,
      );
    server.clock.advance(29 * DAY_MS);
    expect(await readPoints()).toEqual(POINTS);
    server.clock.advance(2 * DAY_MS);
    expect(await readPoints()).toEqual([]);
    expect(await manager.get(path)).toMatchObject({
      isTrackExpired: true,
      distanceM: 1000,
      steps: 1400,
    });
  });
});
