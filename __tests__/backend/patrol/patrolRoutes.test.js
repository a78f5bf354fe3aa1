import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeBackends } from '../../support/contractSuite.js';
import {
  CHECKPOINTS,
  createTestSchedule,
  getLocation,
  listRuns,
} from '../../support/modules/patrols.js';

const listTimes = async (client, query) =>
  (await listRuns(client, query)).map(({ scheduledAt }) =>
    scheduledAt.slice(5, 16),
  );

describeBackends('patrol routes', server => {
  const createSchedule = (...parameters) =>
    createTestSchedule(server, ...parameters);

  test('bad input gets a field error, and only managers change routes', async () => {
    const { manager, guard, clerk, route } = await createSchedule([
      '22:00',
      '8:00',
      '08:00',
      '９：30',
    ]);
    expect(route.times).toEqual(['08:00', '09:30', '22:00']);
    const cases = {
      'times[0]': { times: ['25:00'] },
      checkpoints: { checkpoints: [] },
      'checkpoints[0].lat': {
        checkpoints: [{ ...CHECKPOINTS[0], lat: 90.1 }],
      },
      'checkpoints[0].lng': {
        checkpoints: [{ ...CHECKPOINTS[0], lng: -181 }],
      },
      'checkpoints[1].id': {
        checkpoints: Array(2).fill(route.checkpoints[0]),
      },
      guardIds: { guardIds: [clerk.id] },
    };
    for (const [field, fields] of Object.entries(cases)) {
      const { status, body } = await manager.request(
        'PATCH',
        `/routes/${route.id}`,
        { version: 1, ...fields },
      );
      expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
    }
    expect((await guard.request('POST', '/routes', route)).status).toBe(403);
  });

  test('runs exist two days ahead, once, and guards are reminded once', async () => {
    const { guard } = await createSchedule(['08:00', '22:00']);
    expect(await listTimes(guard)).toEqual([
      '01-07T22:00',
      '01-08T08:00',
      '01-08T22:00',
      '01-09T08:00',
    ]);
    expect(await guard.get('/reminders')).toEqual([]);
    for (const minutes of [10, 5]) {
      server.clock.advance(minutes * MINUTE_MS);
      expect(await guard.get('/reminders')).toMatchObject([
        { kind: 'patrol-due', text: 'Night round' },
      ]);
    }
    server.clock.advance(DAY_MS);
    expect(await listTimes(guard, 'status=missed')).toEqual([
      '01-07T22:00',
      '01-08T08:00',
    ]);
    expect(await listTimes(guard, 'from=2027-01-09')).toEqual([
      '01-09T08:00',
      '01-09T22:00',
      '01-10T08:00',
    ]);
  });

  test('a time that daylight saving skips runs an hour later', async () => {
    const { manager } = await createSchedule(
      ['02:30', '22:00'],
      '2027-03-13T17:00:00Z',
      'America/New_York',
    );
    expect(await listTimes(manager)).toEqual([
      '03-14T03:00',
      '03-14T07:30',
      '03-15T02:00',
      '03-15T06:30',
    ]);
  });

  test('a time that daylight saving repeats runs once', async () => {
    const { manager } = await createSchedule(
      ['01:30', '23:30'],
      '2027-11-06T17:00:00Z',
      'America/New_York',
    );
    expect(await listTimes(manager, 'from=2027-11-07&to=2027-11-07')).toEqual([
      '11-07T05:30',
      '11-08T04:30',
    ]);
  });

  test('an edit changes future runs only', async () => {
    const { manager, guard, editRoute } = await createSchedule([
      '21:30',
      '22:00',
      '23:00',
    ]);
    await guard.post(`/patrol-runs/${(await listRuns(guard))[1].id}/start`);
    await editRoute({ checkpoints: [CHECKPOINTS[0]] });
    const runs = await listRuns(manager, 'to=2027-01-07');
    expect(runs.map(({ checkpoints }) => checkpoints.length)).toEqual([
      4, 4, 1,
    ]);
  });

  test('removing a time or archiving takes unstarted runs off phones, and restoring brings them back', async () => {
    const { manager, guard, editRoute } = await createSchedule([
      '22:00',
      '23:00',
    ]);
    const { cursor } = await guard.get('/sync');
    await editRoute({ times: ['23:00'] });
    expect(
      (await guard.get(`/sync?cursor=${cursor}`)).removedIds.patrolRuns,
    ).toHaveLength(2);
    await editRoute({ isArchived: true });
    server.clock.advance(HOUR_MS);
    expect(await listTimes(manager)).toEqual([]);
    await editRoute({ isArchived: false });
    expect(await listTimes(guard)).toEqual(['01-07T23:00', '01-08T23:00']);
  });

  test('a run started offline keeps the checkpoints that the guard saw', async () => {
    const { guard, editRoute } = await createSchedule(['22:00']);
    const [{ id, routeVersion, checkpoints }] = await listRuns(guard);
    await editRoute({ checkpoints: [CHECKPOINTS[0]] });
    await editRoute({ times: [] });
    expect(
      await guard.post(`/patrol-runs/${id}/start`, { routeVersion }),
    ).toMatchObject({ status: 'active', checkpoints });
  });

  test("a route's future runs follow its guards", async () => {
    const { manager, guard, secondGuard, editRoute } = await createSchedule([
      '22:00',
    ]);
    expect(await listRuns(secondGuard)).toHaveLength(2);
    await editRoute({ guardIds: [guard.id] });
    expect(await listRuns(secondGuard)).toEqual([]);
    expect(await secondGuard.get('/routes')).toEqual([]);
    await manager.patch(`/members/${guard.id}`, {
      version: 1,
      status: 'removed',
      reassignToId: secondGuard.id,
    });
    expect(await secondGuard.get('/routes')).toMatchObject([
      { guardIds: [secondGuard.id] },
    ]);
    expect(await listRuns(secondGuard)).toHaveLength(2);
  });

  test('an edit adds no run in the past', async () => {
    const { manager, editRoute } = await createSchedule(['22:00']);
    await editRoute({ times: ['21:15'] });
    expect(await listTimes(manager)).toEqual(['01-08T21:15', '01-09T21:15']);
  });

  test('a new site plan replaces the old one', async () => {
    const { manager, guard } = await createSchedule([]);
    const anchors = [
      { x: 0, y: 0, ...getLocation(0) },
      { x: 1, y: 1, ...getLocation(300, 200) },
    ];
    const createPlan = async fields =>
      manager.post('/site-plans', {
        photoKey: await manager.uploadPhoto(),
        aspectRatio: 1.5,
        anchors,
        ...fields,
      });
    await createPlan();
    const { id, photoKey } = await createPlan();
    await expect(
      createPlan({ anchors: [anchors[0], anchors[0]] }),
    ).rejects.toThrow('anchors_too_close');
    expect(await guard.get('/site-plans')).toMatchObject([{ id }]);
    expect((await guard.request('GET', `/media/${photoKey}`)).status).toBe(200);
    await manager.post(`/site-plans/${id}/remove`, { version: 1 });
    expect(await guard.get('/site-plans')).toEqual([]);
  });
});
