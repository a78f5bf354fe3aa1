import { test } from 'node:test';
import {
  addMilliseconds,
  getElapsedMs,
  HOUR_MS,
} from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createOrderInStatus,
  listReminderKinds,
  patchOrder,
  postEvent,
  postOrder,
  requestEvent,
} from '../../support/modules/orders.js';
import { summarizeRejection } from '../../support/responses.js';

const NOW = '2030-03-04T10:00:00.000Z';
const toInstant = hour => addMilliseconds(NOW, hour * HOUR_MS);
const toHour = instant => getElapsedMs(NOW, instant) / HOUR_MS;
const buildVisit = endHour => ({
  kind: 'schedule',
  visitFrom: toInstant(endHour - 2),
  visitTo: toInstant(endHour),
});
const buildHold = endHour => ({
  kind: 'hold',
  holdReason: 'part',
  holdUntil: toInstant(endHour),
});
const RESUME = { kind: 'resume' };

// By title: the hour at which an order that was due at hour 24 is due after `[hour, event, staffKey]` steps.
const DEADLINE_CASES = {
  'a later visit moves the deadline to its end': [122, [1, buildVisit(122)]],
  'an earlier visit leaves it': [24, [1, buildVisit(5)]],
  'a rebooking replaces the visit': [
    50,
    [1, buildVisit(122)],
    [30, buildVisit(50)],
  ],
  'a rebooking after the window leaves it': [
    50,
    [1, buildVisit(50)],
    [51, buildVisit(99)],
  ],
  'a hold adds its length': [72, [2, buildHold(50)]],
  'resuming takes the unused part back': [32, [2, buildHold(50)], [10, RESUME]],
  'starting ends the hold': [32, [2, buildHold(50)], [10, { kind: 'start' }]],
  'a second hold replaces the rest of the first': [
    82,
    [2, buildHold(50)],
    [10, buildHold(60)],
  ],
  'a hold before a booked visit counts once': [
    122,
    [1, buildVisit(122)],
    [2, buildHold(74)],
  ],
  'a visit during a hold counts once': [
    96,
    [2, buildHold(74)],
    [3, buildVisit(50)],
  ],
  'a hold from within a visit adds what follows it': [
    200,
    [1, buildVisit(122)],
    [121, buildHold(200)],
  ],
  'a passed deadline stays': [
    24,
    [25, buildHold(50), 'manager'],
    [26, buildVisit(99), 'manager'],
  ],
  'a clerk moves it by at most 30 days': [744, [1, buildVisit(2000), 'clerk']],
  'a manager moves it further': [2000, [1, buildVisit(2000), 'manager']],
  "a manager's short hold does not approve a clerk's distant visit": [
    745,
    [1, buildVisit(2000), 'clerk'],
    [2, buildHold(3), 'manager'],
  ],
  'a late arrival is replayed at its own time': [
    99,
    [30, buildVisit(99)],
    [2, buildHold(20)],
  ],
};

describeContract('visits and holds', { now: NOW }, fixture => {
  const setHour = hour =>
    fixture.server.clock.setNow(toInstant(hour), { isFrozen: true });
  const addEvent = (client, order, { kind, ...fields }) =>
    postEvent(client, order, kind, fields);

  async function listKindsAt(client, hour) {
    setHour(hour);
    await client.get('/sync');
    return (await listReminderKinds(client)).filter(kind => kind !== 'assign');
  }

  test('each rule gives its deadline, and leaves the original one', async () => {
    for (const [title, [dueHour, ...steps]] of Object.entries(DEADLINE_CASES)) {
      setHour(0);
      let order = await createOrderInStatus(fixture, 'Accepted');
      setHour(130);
      for (const [hour, event, staffKey = 'technician'] of steps) {
        order = await addEvent(fixture[staffKey], order, {
          ...event,
          occurredAt: toInstant(hour),
        });
      }
      expect([title, toHour(order.dueAt), toHour(order.originalDueAt)]).toEqual(
        [title, dueHour, 24],
      );
    }
  });

  test("only a manager's event moves an urgent order, also after a change of priority", async () => {
    const { manager, clerk } = fixture;
    let order = await addEvent(clerk, await postOrder(clerk), buildVisit(122));
    expect(order.version).toBe(1);
    order = await patchOrder(clerk, order, { priority: 'urgent' });
    expect(toHour(order.dueAt)).toBe(2);
    order = await addEvent(manager, order, buildHold(10));
    expect(toHour(order.dueAt)).toBe(12);
    order = await patchOrder(clerk, order, { priority: 'low' });
    expect([order.dueAt, order.originalDueAt].map(toHour)).toEqual([122, 72]);
  });

  test('a bad window or hold, or one by a colleague or on a closed order, is rejected', async () => {
    const { clerk, secondTechnician } = fixture;
    const order = await createOrderInStatus(fixture, 'Assigned');
    const closed = await createOrderInStatus(fixture, 'Verified');
    for (const [event, expected, client = clerk, target = order] of [
      [{ kind: 'schedule' }, [422, 'required', 'visitFrom']],
      [
        { ...buildVisit(5), visitFrom: toInstant(6) },
        [422, 'window_reversed', 'visitTo'],
      ],
      [buildVisit(-1), [422, 'time_in_past', 'visitTo']],
      [buildHold(9000), [422, 'time_too_distant', 'holdUntil']],
      [{ ...buildHold(5), holdReason: null }, [422, 'required', 'holdReason']],
      [buildHold(5), [403, 'forbidden'], secondTechnician],
      [buildHold(5), [422, 'invalid_transition'], clerk, closed],
    ]) {
      expect(
        summarizeRejection(
          await requestEvent(client, target, event.kind, event),
        ),
      ).toEqual(expected);
    }
  });

  test('a visit counts if its booker held the order at the time, although it arrives after a reassignment', async () => {
    const { manager, technician, secondTechnician } = fixture;
    const order = await createOrderInStatus(fixture, 'Assigned');
    setHour(2);
    await postEvent(manager, order, 'assign', {
      assigneeId: secondTechnician.id,
    });
    expect(
      await addEvent(technician, order, {
        ...buildVisit(50),
        occurredAt: toInstant(1),
      }),
    ).toMatchObject({ dueAt: toInstant(50) });
    expect(
      (await requestEvent(technician, order, 'schedule', buildVisit(60)))
        .status,
    ).toBe(403);
  });

  test('the assignee is reminded once, 30 minutes before each visit', async () => {
    const { clerk, technician } = fixture;
    const order = await createOrderInStatus(fixture, 'Assigned');
    await addEvent(clerk, order, buildVisit(5));
    expect(await listKindsAt(technician, 2.4)).toEqual(['schedule']);
    expect(await listKindsAt(technician, 2.5)).toEqual(['schedule', 'visit']);
    expect(await listKindsAt(technician, 3)).toEqual(['schedule', 'visit']);
    expect(await postEvent(technician, order, 'nobody-home')).toMatchObject({
      visitFrom: null,
    });
    await addEvent(technician, order, buildVisit(9));
    expect(await listKindsAt(technician, 7)).toEqual([
      'schedule',
      'visit',
      'visit',
    ]);
  });

  test('a hold that moved the deadline silences it, waits apart and ends by itself', async () => {
    const { manager, technician } = fixture;
    const listIds = async group =>
      (await manager.get(`/orders?statusGroup=${group}`)).map(({ id }) => id);
    const order = await createOrderInStatus(fixture, 'InProgress');
    setHour(19);
    await addEvent(technician, order, buildHold(100));
    expect(await listKindsAt(technician, 99)).toEqual([]);
    expect([await listIds('supervision'), await listIds('waiting')]).toEqual([
      [],
      [order.id],
    ]);
    expect(await listKindsAt(technician, 101)).toEqual([
      'hold-end',
      'near-due',
    ]);
    expect([await listIds('supervision'), await listIds('waiting')]).toEqual([
      [order.id],
      [],
    ]);
    expect(await manager.get(`/orders/${order.id}`)).toMatchObject({
      holdUntil: null,
      dueAt: toInstant(105),
      version: order.version,
    });
    expect(
      await addEvent(technician, order, {
        ...buildHold(150),
        occurredAt: toInstant(90),
      }),
    ).toMatchObject({ holdUntil: toInstant(150), dueAt: toInstant(155) });
  });

  test('a hold that lasts beyond the 30 days does not silence the overdue reminder', async () => {
    const { manager, technician } = fixture;
    const order = await createOrderInStatus(fixture, 'InProgress');
    await addEvent(technician, order, buildHold(2000));
    expect(await listKindsAt(manager, 700)).toEqual([]);
    expect(await listKindsAt(technician, 700)).toEqual([]);
    expect(await listKindsAt(manager, 745)).toEqual(['overdue']);
  });

  test('each of several holds that end together has its own reminder', async () => {
    const { technician } = fixture;
    for (let index = 0; index < 4; index++) {
      const order = await createOrderInStatus(fixture, 'Assigned');
      await addEvent(technician, order, buildHold(7));
    }
    expect(await listKindsAt(technician, 7)).toEqual(Array(4).fill('hold-end'));
  });

  test('a hold that did not move the deadline hides nothing', async () => {
    const { manager, technician } = fixture;
    const order = await createOrderInStatus(fixture, 'InProgress', {
      priority: 'urgent',
    });
    await addEvent(technician, order, buildHold(100));
    expect(await listKindsAt(technician, 3)).toEqual(['overdue']);
    expect(
      await manager.get('/orders?statusGroup=supervision&search=leak'),
    ).toHaveLength(1);
    expect(
      await manager.get('/orders?statusGroup=supervision&search=door'),
    ).toEqual([]);
  });

  test("the project's due times reach new orders only", async () => {
    const { manager, project } = fixture;
    const path = `/projects/${project.id}`;
    const earlier = await postOrder(manager);
    const dueHours = { urgent: 1, normal: 48, low: 100 };
    const response = await manager.request('PATCH', path, {
      version: 1,
      dueHours: { ...dueHours, low: 0 },
    });
    expect(summarizeRejection(response)).toEqual([
      422,
      'validation_failed',
      'dueHours.low',
    ]);
    expect(await manager.patch(path, { version: 1, dueHours })).toMatchObject({
      dueHours,
    });
    expect(await manager.patch(path, { version: 2, dueHours })).toMatchObject({
      version: 2,
    });
    expect(toHour((await postOrder(manager)).dueAt)).toBe(48);
    expect(
      toHour((await patchOrder(manager, earlier, { priority: 'low' })).dueAt),
    ).toBe(72);
  });
});
