import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { isReminderUnread } from '@estatecrew/domain/reminders/unread.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createOrderInStatus,
  listReminderKinds,
  ORDER_FIELDS,
  patchOrder,
  postEvent,
  postOrder,
  requestEvent,
} from '../../support/modules/orders.js';

const NOW = '2030-03-10T17:00:00.000Z';

describeContract("orders under a colleague's change", { now: NOW }, fixture => {
  const updateMember = ({ id }, fields) =>
    fixture.manager.patch(`/members/${id}`, { version: 1, ...fields });

  test('a new order arrives unassigned if its assignee has left, or its creator may no longer assign', async () => {
    const { manager, clerk, secondClerk, technician, secondTechnician } =
      fixture;
    await updateMember(technician, { status: 'removed' });
    await updateMember(secondClerk, { roles: ['security'] });
    for (const [creator, assignee] of [
      [clerk, technician],
      [secondClerk, secondTechnician],
    ]) {
      expect(
        await postOrder(creator, {
          priority: 'urgent',
          assigneeId: assignee.id,
        }),
      ).toMatchObject({
        status: 'New',
        assigneeId: null,
        unlinked: [{ field: 'assigneeId', label: assignee.user.name }],
      });
    }
    expect(await listReminderKinds(manager)).toEqual(['urgent', 'urgent']);
  });

  test('an order whose links were dropped names their records', async () => {
    const run = { id: randomUUID(), routeName: 'Night round' };
    const device = { id: randomUUID(), code: 'P1', name: 'Pump' };
    const payload = [run, device].reduce(createOrder.dropLink, {
      ...ORDER_FIELDS,
      sourceRunId: run.id,
      sourceCheckpointId: randomUUID(),
      deviceId: device.id,
    });
    expect(await postOrder(fixture.guard, payload)).toMatchObject({
      sourceRunId: null,
      sourceCheckpointId: null,
      deviceId: null,
      unlinked: [
        { field: 'sourceRunId', label: 'Night round' },
        { field: 'deviceId', label: 'P1 · Pump' },
      ],
    });
  });

  test('assigning an order to its assignee changes nothing', async () => {
    const { clerk, technician } = fixture;
    const order = await createOrderInStatus(fixture, 'InProgress');
    expect(
      await postEvent(clerk, order, 'assign', { assigneeId: technician.id }),
    ).toEqual(order);
    expect(await listReminderKinds(technician)).toEqual(['assign']);
  });

  test('finished work becomes a note that reminds the manager and the assignee, also on an order that is now a complaint', async () => {
    const { manager, clerk, secondClerk, technician, guard } = fixture;
    const order = await patchOrder(
      clerk,
      await postOrder(clerk, { assigneeId: secondClerk.id }),
      { type: 'complaint' },
    );
    const note = addOrderEvent.toNote({
      kind: 'complete',
      text: 'Fixed',
      photoKeys: [await technician.uploadPhoto()],
    });
    expect(await postEvent(technician, order, 'note', note)).toEqual({
      id: order.id,
      version: order.version,
    });
    expect(await manager.get('/reminders')).toMatchObject([
      { kind: 'finished-work', text: 'Fixed', actorId: technician.id },
    ]);
    expect(await listReminderKinds(secondClerk)).toEqual([
      'assign',
      'finished-work',
    ]);
    expect((await requestEvent(guard, order, 'note', note)).status).toBe(404);
    expect(
      (await requestEvent(technician, order, 'accept', { version: 1 })).status,
    ).toBe(404);
  });

  test("the assignee is reminded of urgency, a new location and a colleague's note", async () => {
    const { clerk, technician } = fixture;
    let order = await createOrderInStatus(fixture, 'InProgress');
    order = await patchOrder(clerk, order, { title: 'Flood' });
    await postEvent(technician, order, 'note', { text: 'On my way' });
    expect(await listReminderKinds(technician)).toEqual(['assign']);
    order = await patchOrder(clerk, order, {
      priority: 'urgent',
      locationText: 'Roof',
    });
    expect(order.events.at(-1)).toMatchObject({
      kind: 'move',
      locationText: 'Roof',
    });
    await postEvent(clerk, order, 'note', { text: 'Bring a ladder' });
    expect(await listReminderKinds(technician)).toEqual([
      'assign',
      'escalate',
      'move',
      'note',
    ]);
  });

  test('raising an unassigned order to urgent reminds the other clerks and the managers', async () => {
    const { manager, clerk, secondClerk } = fixture;
    await patchOrder(clerk, await postOrder(clerk), { priority: 'urgent' });
    expect(
      await Promise.all([manager, secondClerk, clerk].map(listReminderKinds)),
    ).toEqual([['urgent'], ['urgent'], []]);
  });

  test('the overdue reminder of a former assignee counts as read', async () => {
    const { server, manager, technician, secondTechnician } = fixture;
    const order = await createOrderInStatus(fixture, 'InProgress');
    server.clock.advance(DAY_MS + MINUTE_MS);
    await technician.get('/sync');
    const reassigned = await postEvent(manager, order, 'assign', {
      assigneeId: secondTechnician.id,
    });
    for (const [client, expected] of [
      [technician, false],
      [manager, true],
    ]) {
      const reminders = await client.get('/reminders');
      const reminder = reminders.find(({ kind }) => kind === 'overdue');
      expect(isReminderUnread(reminder, reassigned)).toBe(expected);
    }
  });

  test('after downtime each member gets one summary of their due orders', async () => {
    const { server, manager, technician, secondTechnician } = fixture;
    for (const { id } of [...Array(5).fill(technician), secondTechnician]) {
      await postOrder(manager, { assigneeId: id });
    }
    server.clock.advance(3 * DAY_MS);
    await manager.get('/sync');
    server.clock.advance(DAY_MS);
    for (const [client, expected] of [
      [manager, { kind: 'orders-due', details: { orderCount: 6 } }],
      [technician, { kind: 'orders-due', details: { orderCount: 5 } }],
      [secondTechnician, { kind: 'overdue' }],
    ]) {
      const reminders = await client.get('/reminders');
      expect(reminders.filter(({ kind }) => kind !== 'assign')).toMatchObject([
        expected,
      ]);
    }
  });

  test("from and to select orders by their creation in the project's time zone", async () => {
    const { clerk } = await fixture.server.createCommunity({
      timeZone: 'Asia/Shanghai',
    });
    for (const title of [
      '01-31T15:59',
      '01-31T16:00',
      '02-28T15:59',
      '02-28T16:00',
    ]) {
      await postOrder(clerk, { title, occurredAt: `2030-${title}:00Z` });
    }
    expect(
      await clerk.get('/orders?from=2030-02-01&to=2030-02-28'),
    ).toMatchObject([{ title: '02-28T15:59' }, { title: '01-31T16:00' }]);
  });
});
