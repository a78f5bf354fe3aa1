import { test } from 'node:test';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { followPath, recordTrack } from '../../../dev/sensors/tracks.js';
import { describeBackends } from '../../support/contractSuite.js';
import {
  CHECKPOINTS,
  createTestSchedule,
  getLocation,
  listRuns,
} from '../../support/modules/patrols.js';
import { getOutcome } from '../../support/responses.js';

describeBackends('patrol history', server => {
  const createSchedule = (times = ['22:00']) =>
    createTestSchedule(server, times);

  test('a reviewed missed run stays with the guards of its time', async () => {
    const { manager, guard, secondGuard, editRoute } = await createSchedule();
    await editRoute({ guardIds: [guard.id] });
    server.clock.advance(HOUR_MS);
    const [{ id, version }] = await listRuns(manager, 'status=missed');
    await manager.post(`/patrol-runs/${id}/review`, {
      version,
      note: 'Asleep',
    });
    await editRoute({ guardIds: [secondGuard.id] });
    expect(await listRuns(secondGuard, 'view=history')).toEqual([]);
    expect(await listRuns(guard)).toMatchObject([
      { id, review: { note: 'Asleep' } },
    ]);
  });

  test('no edit reaches an overdue run', async () => {
    const { manager, guard, secondGuard, editRoute } = await createSchedule();
    await editRoute({ guardIds: [guard.id] });
    server.clock.advance(25 * MINUTE_MS);
    const [overdue] = await listRuns(manager);
    await editRoute({ guardIds: [secondGuard.id], times: ['23:00'] });
    await editRoute({ checkpoints: [CHECKPOINTS[0]], isArchived: true });
    expect(await listRuns(manager)).toEqual([overdue]);
    server.clock.advance(HOUR_MS);
    expect(await listRuns(manager)).toMatchObject([
      { status: 'missed', rosteredGuardIds: [guard.id] },
    ]);
  });

  test("a guard's extra run is theirs alone, and nobody misses it", async () => {
    const { manager, guard, secondGuard, route, editRoute } =
      await createSchedule([]);
    await editRoute({ guardIds: [guard.id] });
    const { id, scheduledAt } = await guard.post('/patrol-runs', {
      routeId: route.id,
    });
    await editRoute({ guardIds: [guard.id, secondGuard.id] });
    expect(await listRuns(secondGuard)).toEqual([]);
    server.clock.advance(HOUR_MS);
    expect(await listRuns(manager)).toEqual([]);
    const startRun = async client =>
      getOutcome(
        await client.request('POST', `/patrol-runs/${id}/start`, {
          occurredAt: scheduledAt,
        }),
      );
    expect(await startRun(secondGuard)).toBe('404 not_found');
    await startRun(guard);
    expect(await listRuns(manager)).toMatchObject([{ id, status: 'active' }]);
  });

  test('only a queued start, by a guard who had the run, survives their replacement', async () => {
    const { manager, guard, secondGuard } = await createSchedule([]);
    const route = await manager.post('/routes', {
      name: 'East round',
      checkpoints: CHECKPOINTS,
      times: ['22:00'],
      guardIds: [guard.id],
    });
    const [run] = await listRuns(guard);
    const occurredAt = server.clock.getNow();
    server.clock.advance(MINUTE_MS);
    await manager.patch(`/routes/${route.id}`, {
      version: 1,
      guardIds: [],
      checkpoints: [CHECKPOINTS[0]],
    });
    for (const path of ['/patrol-runs', `/patrol-runs/${run.id}/start`]) {
      const sendRequest = (client, body) =>
        client.request('POST', path, { routeId: route.id, ...body });
      expect(
        (await sendRequest(secondGuard, { occurredAt, routeVersion: 1 }))
          .status,
      ).toBe(404);
      expect((await sendRequest(guard)).status).toBe(404);
      expect(
        (await sendRequest(guard, { occurredAt })).body.data.checkpoints,
      ).toHaveLength(4);
    }
  });

  test('a missed or incomplete run stays in the working set until it is reviewed', async () => {
    const { manager, guard, editRoute } = await createSchedule([
      '22:00',
      '23:00',
    ]);
    const [{ id }] = await listRuns(guard);
    await guard.post(`/patrol-runs/${id}/start`);
    await guard.post(`/patrol-runs/${id}/finish`);
    server.clock.advance(2 * HOUR_MS);
    await editRoute({ times: [] });
    const readSyncedRuns = async () =>
      (await manager.get('/sync')).changes.patrolRuns;
    for (let count = 0; count < 2; count++) {
      server.clock.advance(20 * DAY_MS);
      expect(await readSyncedRuns()).toHaveLength(2);
    }
    expect(await listRuns(manager, 'status=incomplete')).toMatchObject([
      { id },
    ]);
    for (const run of await readSyncedRuns()) {
      await manager.post(`/patrol-runs/${run.id}/review`, {
        version: run.version,
      });
    }
    expect(await readSyncedRuns()).toBeUndefined();
  });

  test("today's runs reach 12 hours ahead, and back to those that can still be started", async () => {
    const { guard } = await createSchedule([
      '00:30',
      '03:00',
      '12:00',
      '23:50',
    ]);
    const listTimes = async now => {
      server.clock.setNow(now, { isFrozen: true });
      return (await listRuns(guard, 'view=today')).map(run =>
        run.scheduledAt.slice(8, 16),
      );
    };
    expect(await listTimes('2027-01-07T23:46:00Z')).toEqual([
      '07T23:50',
      '08T00:30',
      '08T03:00',
    ]);
    expect(await listTimes('2027-01-08T00:10:00Z')).toContain('07T23:50');
    expect(await listTimes('2027-01-08T00:21:00Z')).toEqual([
      '08T00:30',
      '08T03:00',
      '08T12:00',
      '08T23:50',
    ]);
  });

  test("a removed guard's active run is closed", async () => {
    const { manager, guard } = await createSchedule();
    const [{ id }] = await listRuns(guard);
    await guard.post(`/patrol-runs/${id}/start`);
    await manager.patch(`/members/${guard.id}`, {
      version: 1,
      status: 'removed',
    });
    expect(await manager.get(`/patrol-runs/${id}`)).toMatchObject({
      status: 'done',
      guardId: guard.id,
      isClosedByServer: true,
    });
  });

  test('after three days of downtime every past run is done or missed, by the route of its time', async () => {
    for (const isEditedFirst of [false, true]) {
      const { manager, guard, editRoute } = await createSchedule([
        '02:00',
        '06:00',
        '10:00',
        '14:00',
        '18:00',
        '22:00',
      ]);
      await guard.post(`/patrol-runs/${(await listRuns(guard))[0].id}/start`);
      server.clock.advance(3 * DAY_MS);
      if (isEditedFirst) {
        const [{ id }] = await server.models.find('routes', {
          filter: { projectId: manager.projectId },
        });
        await manager.patch(`/routes/${id}`, { version: 1, times: ['12:00'] });
      }
      const listStatuses = async () =>
        (await listRuns(manager, 'view=history')).map(({ status }) => status);
      expect(await listStatuses()).toEqual([
        'done',
        ...Array(17).fill('missed'),
      ]);
      await editRoute({ times: ['13:00'] });
      expect(await listStatuses()).toHaveLength(18);
    }
  });

  test('runs that a wrong clock marked missed are due again once it is corrected', async () => {
    const { manager } = await createSchedule(['23:00']);
    const listStates = async () =>
      (await listRuns(manager)).map(({ id, status }) => [id, status]);
    const expectedStates = await listStates();
    server.clock.advance(20 * DAY_MS);
    expect(await listRuns(manager, 'status=missed')).toHaveLength(20);
    server.clock.advance(-20 * DAY_MS);
    expect(await listStates()).toEqual(expectedStates);
  });

  test('a backlog of batches for a closed run is measured once, not for each batch', async () => {
    const { manager, guard } = await createSchedule();
    const path = `/patrol-runs/${(await listRuns(guard))[0].id}`;
    const { id, startedAt } = await guard.post(`${path}/start`);
    const points = recordTrack(
      followPath([getLocation(0), getLocation(1000)], 1.39),
      { startedAt, intervalSeconds: 20 },
    );
    server.clock.advance(13 * HOUR_MS);
    await manager.get(path);
    const changeSeqs = new Set();
    for (const point of points) {
      await guard.post(`${path}/track-points`, { points: [point] });
      changeSeqs.add((await manager.get(path)).changeSeq);
    }
    expect([points.length, changeSeqs.size]).toEqual([37, 21]);
    const measured = {
      id,
      distanceM: 1000,
      finishedAt: addMilliseconds(startedAt, 12 * MINUTE_MS),
    };
    expect(await manager.get(path)).toMatchObject(measured);
    server.clock.advance(MINUTE_MS);
    expect(await listRuns(manager, 'status=done')).toMatchObject([measured]);
  });

  test("the history's export names the guards of a missed run, and has no scheduled run", async () => {
    const { manager } = await createSchedule();
    server.clock.advance(HOUR_MS);
    const csv = await manager.get(
      '/exports/patrol-runs?format=csv&view=history',
    );
    expect(String(csv).trim().split('\n').slice(1)).toEqual([
      expect.stringContaining('Missed,"Daniel Okafor, Tomas Novak"'),
    ]);
  });
});
