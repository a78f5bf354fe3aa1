import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeBackends } from '../../support/contractSuite.js';
import { createTestSchedule, listRuns } from '../../support/modules/patrols.js';
import {
  buildFourOnTwoOff,
  createTestRota,
  createTestShifts,
} from '../../support/modules/shifts.js';
import { getOutcome } from '../../support/responses.js';

const TODAY = '2027-01-07';

describeBackends('the rota', server => {
  let community, manager, guard, secondGuard, day, night;

  async function createCommunity(now = `${TODAY}T18:00:00Z`, timeZone) {
    community = await createTestSchedule(
      server,
      ['03:00', '12:00'],
      now,
      timeZone,
    );
    ({ manager, guard, secondGuard } = community);
    ({ day, night } = await createTestShifts(community));
  }
  beforeEach(() => createCommunity());

  const setRota = (member, cycle, startDate = TODAY) =>
    createTestRota(community, member, startDate, cycle);
  const overrideDay = (member, fields) =>
    manager.post('/rota-overrides', {
      memberId: member.id,
      date: TODAY,
      shiftId: null,
      ...fields,
    });
  const listRosters = async query =>
    (await listRuns(manager, query)).map(run => run.rosteredGuardIds);
  const countReminders = async (client, kind) =>
    (await client.get('/reminders')).filter(reminder => reminder.kind === kind)
      .length;
  const requestOutcome = async (...request) =>
    getOutcome(await manager.request(...request));

  test("undoing a cover's own absence restores their cover", async () => {
    const listNightDuties = () => manager.get('/duty?at=2027-01-08T03:00:00Z');
    await setRota(guard, buildFourOnTwoOff(night));
    await overrideDay(guard, { coverMemberId: secondGuard.id });
    server.clock.advance(MINUTE_MS);
    const absence = await overrideDay(secondGuard);
    expect(await listNightDuties()).toEqual([]);
    server.clock.advance(MINUTE_MS);
    await manager.post(`/rota-overrides/${absence.id}/remove`);
    expect(await listNightDuties()).toEqual([
      { memberId: secondGuard.id, shiftId: night.id },
    ]);
  });

  test('/duty follows cycles and overrides, and a new cycle leaves earlier dates', async () => {
    const listShiftIds = async time =>
      (await community.groundskeeper.get(`/duty?at=2027-01-${time}:00Z`)).map(
        ({ shiftId }) => shiftId,
      );
    expect(await guard.get('/duty')).toEqual([]);
    await setRota(guard, buildFourOnTwoOff(night), '2027-01-04');
    expect(await listShiftIds('08T03:00')).toEqual([night.id]);
    expect(await listShiftIds('09T03:00')).toEqual([]);
    await overrideDay(guard, { shiftId: day.id, isAdditional: true });
    expect(await guard.get('/duty')).toEqual([
      { memberId: guard.id, shiftId: day.id },
    ]);
    expect(await listShiftIds('08T03:00')).toEqual([night.id]);
    await overrideDay(guard);
    expect([
      await listShiftIds('07T18:00'),
      await listShiftIds('08T03:00'),
    ]).toEqual([[], []]);

    const { id, version } = await setRota(guard, [day], '2027-01-10');
    expect(await listShiftIds('06T20:00')).toEqual([night.id]);
    expect(await listShiftIds('10T20:00')).toEqual([]);
    await manager.post(`/rotas/${id}/end`, { version, endDate: '2027-01-11' });
    expect([
      await listShiftIds('10T12:00'),
      await listShiftIds('11T12:00'),
    ]).toEqual([[day.id], []]);
  });

  test('bad input is rejected with its cause', async () => {
    await setRota(guard, [night]);
    await manager.patch(`/shifts/${day.id}`, { version: 1, isArchived: true });
    const rota = { memberId: guard.id, startDate: TODAY };
    const override = { memberId: guard.id, date: TODAY };
    for (const [outcome, ...request] of [
      [
        '422 validation_failed',
        'POST',
        '/shifts',
        { ...night, id: null, endTime: '25:00' },
      ],
      [
        '422 duplicate',
        'POST',
        '/shifts',
        { ...night, id: null, name: 'NIGHT' },
      ],
      [
        '422 shift_in_use',
        'PATCH',
        `/shifts/${night.id}`,
        { version: 1, isArchived: true },
      ],
      ['422 validation_failed', 'POST', '/rotas', { ...rota, shiftIds: [] }],
      [
        '422 validation_failed',
        'POST',
        '/rotas',
        { ...rota, shiftIds: Array(57).fill(null) },
      ],
      ['422 shift_archived', 'POST', '/rotas', { ...rota, shiftIds: [day.id] }],
      [
        '422 required',
        'POST',
        '/rota-overrides',
        { ...override, isAdditional: true },
      ],
      [
        '422 invalid',
        'POST',
        '/rota-overrides',
        { ...override, coverMemberId: guard.id },
      ],
    ]) {
      expect([request, await requestOutcome(...request)]).toEqual([
        request,
        outcome,
      ]);
    }
    expect(
      await manager.post('/shifts', {
        name: 'Late',
        startTime: '4.00',
        endTime: '24:00',
      }),
    ).toMatchObject({
      startTime: '04:00',
      endTime: '00:00',
    });
  });

  test('only the guard on duty is reminded of a run and misses it, and any guard of the route may walk it', async () => {
    await setRota(guard, [night]);
    expect((await listRosters()).slice(0, 2)).toEqual([
      [guard.id, secondGuard.id],
      [secondGuard.id],
    ]);
    await setRota(secondGuard, [day]);
    server.clock.advance(9 * HOUR_MS - 5 * MINUTE_MS);
    expect([
      await countReminders(guard, 'patrol-due'),
      await countReminders(secondGuard, 'patrol-due'),
    ]).toEqual([1, 0]);
    server.clock.advance(9 * HOUR_MS);
    expect(await listRosters('status=missed')).toEqual([[guard.id]]);
    expect(await listRuns(secondGuard, 'view=history')).toEqual([]);
    const [noonRun] = await listRuns(guard, 'status=scheduled');
    expect(await guard.post(`/patrol-runs/${noonRun.id}/start`)).toMatchObject({
      guardId: guard.id,
      rosteredGuardIds: [secondGuard.id],
    });
  });

  test('runs are rostered by local time over both daylight-saving changes', async () => {
    for (const date of ['2027-03-13', '2027-11-06']) {
      await createCommunity(`${date}T20:00:00Z`, 'America/New_York');
      await community.editRoute({
        times: ['01:30', '02:30', '06:59', '07:00'],
      });
      await setRota(guard, [night], date);
      await setRota(secondGuard, [day], date);
      expect((await listRosters()).slice(0, 4).flat()).toEqual([
        guard.id,
        guard.id,
        guard.id,
        secondGuard.id,
      ]);
    }
  });

  test('no change of the rota reaches a past or overdue run', async () => {
    await setRota(guard, [night]);
    await setRota(secondGuard, [day]);
    server.clock.advance(18 * HOUR_MS);
    const pastRuns = await listRuns(manager, 'to=2027-01-08');
    expect(pastRuns.map(({ status }) => status)).toEqual([
      'missed',
      'scheduled',
    ]);
    await overrideDay(guard, { coverMemberId: secondGuard.id });
    await setRota(guard, [day], '2027-01-01');
    await setRota(secondGuard, [night], '2027-01-01');
    await manager.patch(`/shifts/${day.id}`, {
      version: 1,
      startTime: '02:00',
    });
    expect(await listRuns(manager, 'to=2027-01-08')).toEqual(pastRuns);
    expect(await listRosters('from=2027-01-09&to=2027-01-09')).toEqual([
      [guard.id, secondGuard.id],
      [guard.id],
    ]);
  });

  test('runs that fell due during downtime follow the rota of their time', async () => {
    for (const changeRota of [
      () => setRota(guard, [day]),
      () => overrideDay(guard, { date: '2027-01-10' }),
      ({ id, version }) =>
        manager.post(`/rotas/${id}/end`, { version, endDate: TODAY }),
    ]) {
      await createCommunity();
      const rota = await setRota(guard, [night]);
      await setRota(secondGuard, [day]);
      server.clock.advance(5 * DAY_MS);
      await changeRota(rota);
      expect(await listRosters('from=2027-01-11&to=2027-01-11')).toEqual([
        [guard.id],
        [secondGuard.id],
      ]);
    }
  });

  test("a cover gets the absent guard's runs and their route, until the absence is undone", async () => {
    await community.editRoute({ guardIds: [guard.id], times: ['03:00'] });
    await setRota(guard, [night]);
    await overrideDay(guard, { isSick: true });
    expect(await listRosters()).toEqual([[], [guard.id]]);
    const absence = await overrideDay(guard, {
      isSick: true,
      coverMemberId: secondGuard.id,
    });
    expect(await listRosters()).toEqual([[secondGuard.id], [guard.id]]);
    expect(await listRuns(secondGuard)).toHaveLength(1);
    expect(await secondGuard.get('/routes')).toHaveLength(1);
    expect(await countReminders(secondGuard, 'shift-cover')).toBe(1);
    const path = `/rota-overrides/${absence.id}`;
    expect([
      (await guard.get(path)).isSick,
      (await secondGuard.get(path)).isSick,
    ]).toEqual([true, false]);

    await manager.post(`${path}/remove`);
    expect(await listRosters()).toEqual([[guard.id], [guard.id]]);
    expect(await secondGuard.get('/routes')).toEqual([]);
    expect(await manager.get('/rota-overrides')).toEqual([]);
    expect(await countReminders(secondGuard, 'shift-reassign')).toBe(1);
  });

  test('a run that was given by hand or is due follows the cover, and returns when the absence is undone', async () => {
    await community.editRoute({
      guardIds: [guard.id],
      times: ['03:00', '05:00'],
    });
    await setRota(guard, [night]);
    const [dueRun, givenRun] = await listRuns(manager);
    await manager.post(`/patrol-runs/${givenRun.id}/assign`, {
      version: givenRun.version,
      guardId: guard.id,
    });
    server.clock.setNow('2027-01-08T03:10:00Z');
    const listGuardIds = async () => (await listRosters()).slice(0, 2).flat();
    const coverGuard = ({ id }) =>
      overrideDay(guard, {
        coverMemberId: id,
        movedRunIds: [dueRun.id, givenRun.id],
      });
    await coverGuard(manager);
    const absence = await coverGuard(secondGuard);
    expect(await listGuardIds()).toEqual([secondGuard.id, secondGuard.id]);
    expect(await secondGuard.get('/routes')).toHaveLength(1);

    await manager.post(`/rota-overrides/${absence.id}/remove`);
    expect(await listGuardIds()).toEqual([guard.id, guard.id]);
    expect(await secondGuard.get('/routes')).toEqual([]);

    const secondAbsence = await coverGuard(secondGuard);
    server.clock.advance(HOUR_MS);
    await manager.post(`/rota-overrides/${secondAbsence.id}/remove`);
    // The cover missed the first run while it was theirs.
    expect(await listGuardIds()).toEqual([secondGuard.id, guard.id]);
  });

  test('cover reaches runs that are created later, and passes to a second cover', async () => {
    await community.editRoute({ guardIds: [guard.id], times: ['03:00'] });
    await setRota(guard, [night]);
    await overrideDay(guard, {
      date: '2027-01-10',
      coverMemberId: secondGuard.id,
    });
    await overrideDay(secondGuard, {
      date: '2027-01-10',
      coverMemberId: manager.id,
    });
    server.clock.advance(2 * DAY_MS);
    expect(await listRosters('status=scheduled')).toEqual([
      [guard.id],
      [manager.id],
    ]);
  });

  test('a run given by hand stays with its guard, whatever the rota and the route say later', async () => {
    await community.editRoute({ guardIds: [guard.id] });
    const [{ id, version }] = await listRuns(manager);
    const assignment = ['POST', `/patrol-runs/${id}/assign`];
    expect(
      await requestOutcome(...assignment, {
        version,
        guardId: community.clerk.id,
      }),
    ).toBe('422 not_a_guard');
    await manager.post(assignment[1], { version, guardId: secondGuard.id });
    expect(
      await requestOutcome(...assignment, { version, guardId: guard.id }),
    ).toBe('409 version_conflict');
    await setRota(secondGuard, [null]);
    await community.editRoute({ name: 'North round' });
    expect(await secondGuard.get('/routes')).toMatchObject([
      { name: 'North round' },
    ]);
    expect(await countReminders(secondGuard, 'patrol-assign')).toBe(1);
    server.clock.advance(10 * HOUR_MS);
    expect(await listRuns(secondGuard)).toMatchObject([
      { id, status: 'missed', rosteredGuardIds: [secondGuard.id] },
    ]);
    expect(
      await requestOutcome(...assignment, {
        version: version + 1,
        guardId: guard.id,
      }),
    ).toBe('422 run_not_assignable');
  });

  test('a route has runs only on its weekdays', async () => {
    await community.editRoute({ weekdays: [6, 7], times: ['03:00'] });
    expect(await listRuns(manager)).toMatchObject([
      { scheduledAt: '2027-01-09T03:00:00.000Z' },
    ]);
  });

  test('an urgent unassigned order reminds the technicians on duty who can read it', async () => {
    const { clerk, technician, secondTechnician } = community;
    const createOrder = fields =>
      clerk.post('/orders', {
        type: 'repair',
        title: 'Leak',
        priority: 'urgent',
        ...fields,
      });
    await createOrder();
    await setRota(technician, [day]);
    await setRota(secondTechnician, [night]);
    await createOrder();
    await createOrder({ type: 'complaint' });
    await createOrder({ assigneeId: secondTechnician.id });
    const { id, version } = await createOrder({ priority: 'low' });
    await clerk.patch(`/orders/${id}`, { version, priority: 'urgent' });
    expect([
      await countReminders(technician, 'urgent'),
      await countReminders(secondTechnician, 'urgent'),
    ]).toEqual([2, 0]);
    expect(await countReminders(technician, 'redacted')).toBe(0);
  });
});
