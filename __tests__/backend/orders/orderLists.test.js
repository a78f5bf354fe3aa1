import { test } from 'node:test';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createOrderInStatus,
  listReminderKinds,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';

const NOW = '2030-03-10T17:00:00.000Z';
const getHoursAgo = hourCount => addMilliseconds(NOW, -hourCount * HOUR_MS);

describeContract('order lists and reminders', { now: NOW }, fixture => {
  test('filters select their orders, with open work by due time', async () => {
    const { manager, technician } = fixture;
    const area = await manager.post('/areas', { name: 'Garden' });
    for (const [status, ageHours, fields] of [
      ['New', 19, { type: 'complaint' }],
      ['Assigned', 1, { priority: 'urgent' }],
      ['Accepted', 20, { areaId: area.id }],
      ['InProgress', 25],
      ['Completed', 30],
      ['Verified', 31],
      ['Cancelled', 32],
    ]) {
      await createOrderInStatus(fixture, status, {
        title: status,
        occurredAt: getHoursAgo(ageHours),
        ...fields,
      });
    }
    for (const [query, titles] of Object.entries({
      'statusGroup=pending': ['Assigned', 'New'],
      'statusGroup=in-progress': ['InProgress', 'Accepted'],
      'statusGroup=done': ['Completed', 'Verified', 'Cancelled'],
      'statusGroup=supervision': ['InProgress', 'Accepted'],
      'statusGroup=overdue': ['InProgress'],
      'type=complaint': ['New'],
      'search=rg203003100001': ['Assigned'],
      [`areaId=${area.id}`]: ['Accepted'],
      [`statusGroup=pending&assigneeId=${technician.id}`]: ['Assigned'],
      [`createdBefore=${getHoursAgo(31)}`]: ['Cancelled'],
    })) {
      const orders = await manager.get(`/orders?${query}`);
      expect([query, orders.map(({ title }) => title)]).toEqual([
        query,
        titles,
      ]);
    }
  });

  test('pages hold each order once, also with equal times', async () => {
    const { clerk } = fixture;
    const orders = await Promise.all(
      Array.from({ length: 5 }, () => postOrder(clerk)),
    );
    const ids = [];
    let cursor = '';
    while (cursor !== null) {
      const { body } = await clerk.request(
        'GET',
        `/orders?limit=2&cursor=${cursor}`,
      );
      ids.push(...body.data.map(({ id }) => id));
      cursor = body.nextCursor;
    }
    expect(ids.sort()).toEqual(orders.map(({ id }) => id).sort());
  });

  test('each step reminds the members who must act on it', async () => {
    const { manager, clerk, technician, secondTechnician, secondClerk } =
      fixture;
    let order = await createOrderInStatus(fixture, 'Completed');
    for (const kind of ['reject', 'supervise', 'assign', 'cancel']) {
      order = await postEvent(manager, order, kind, {
        text: `Why ${kind}`,
        assigneeId: secondTechnician.id,
      });
    }
    expect(
      await Promise.all(
        [technician, secondTechnician, clerk, manager, secondClerk].map(
          listReminderKinds,
        ),
      ),
    ).toEqual([
      ['assign', 'reassign', 'reject', 'supervise'],
      ['assign', 'cancel'],
      ['complete'],
      ['complete'],
      [],
    ]);
    expect(await technician.get('/reminders')).toContainEqual(
      expect.objectContaining({
        kind: 'supervise',
        orderId: order.id,
        text: 'Why supervise',
        readAt: null,
      }),
    );
  });

  test('a supervision note on an unassigned order reminds the clerks', async () => {
    const { manager, clerk, technician } = fixture;
    await postEvent(manager, await postOrder(manager), 'supervise', {
      text: 'Dispatch this',
    });
    expect(
      await Promise.all([clerk, technician].map(listReminderKinds)),
    ).toEqual([['supervise'], []]);
  });

  test('near-due and overdue each remind once, and leave the version', async () => {
    const { server, manager, technician } = fixture;
    const order = await postOrder(manager, {
      priority: 'urgent',
      assigneeId: technician.id,
    });
    for (const [minuteCount, kinds] of [
      [96, ['assign']],
      [97, ['assign', 'near-due']],
      [120, ['assign', 'near-due']],
      [121, ['assign', 'near-due', 'overdue']],
      [500, ['assign', 'near-due', 'overdue']],
    ]) {
      server.clock.setNow(addMilliseconds(NOW, minuteCount * MINUTE_MS), {
        isFrozen: true,
      });
      await technician.get('/sync');
      expect([minuteCount, await listReminderKinds(technician)]).toEqual([
        minuteCount,
        kinds,
      ]);
    }
    expect(await listReminderKinds(manager)).toEqual(['overdue']);
    expect((await manager.get(`/orders/${order.id}`)).version).toBe(
      order.version,
    );
  });

  test('only its recipient marks a reminder as read', async () => {
    const { manager, technician } = fixture;
    await postOrder(manager, { assigneeId: technician.id });
    const ids = (await technician.get('/reminders')).map(({ id }) => id);
    expect(await manager.post('/reminders/read', { ids })).toEqual({
      readCount: 0,
    });
    expect(await technician.post('/reminders/read', { ids })).toEqual({
      readCount: 1,
    });
    expect(await technician.get('/reminders')).toMatchObject([{ readAt: NOW }]);
  });
});
