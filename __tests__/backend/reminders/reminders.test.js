import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { isReminderUnread } from '@estatecrew/domain/reminders/unread.js';
import { expect } from 'expect';
import { createTask, requestCompletion } from '../../support/modules/checks.js';
import { describeContract } from '../../support/contractSuite.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import {
  createOrderInStatus,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import { createTestRun } from '../../support/modules/patrols.js';

async function listUnreadKinds(client) {
  const kinds = [];
  for (const reminder of await client.get('/reminders')) {
    const records = await client.get(entities[reminder.entity].path);
    const record = records.find(({ id }) => id === reminder.recordId);
    if (isReminderUnread(reminder, record)) {
      kinds.push(reminder.kind);
    }
  }
  return kinds.sort();
}

describeContract('reminders', { now: '2030-03-12T17:00:00.000Z' }, fixture => {
  test('an urgent order without an assignee reminds the clerks and managers until it is assigned', async () => {
    const { manager, clerk, technician, guard } = fixture;
    const assignment = { assigneeId: technician.id };
    await postOrder(guard);
    await postOrder(clerk, { priority: 'urgent', ...assignment });
    const order = await postOrder(guard, { priority: 'urgent' });
    for (const client of [manager, clerk]) {
      expect(await client.get('/reminders')).toMatchObject([
        { kind: 'urgent', orderId: order.id, text: order.title },
      ]);
    }
    expect(await listUnreadKinds(manager)).toEqual(['urgent']);
    await postEvent(clerk, order, 'assign', assignment);
    expect(await listUnreadKinds(manager)).toEqual([]);
    expect(await listUnreadKinds(technician)).toEqual(['assign', 'assign']);
  });

  test('finished steps of an order leave only its supervision note unread', async () => {
    const { server, manager, clerk, technician } = fixture;
    let order = await createOrderInStatus(fixture, 'Completed');
    async function addEvent(client, kind, fields) {
      server.clock.advance(MINUTE_MS);
      order = await postEvent(client, order, kind, { text: kind, ...fields });
    }
    await addEvent(clerk, 'reject');
    await addEvent(manager, 'supervise');
    server.clock.advance(DAY_MS);
    expect(await listUnreadKinds(technician)).toEqual([
      'overdue',
      'reject',
      'supervise',
    ]);
    await addEvent(technician, 'complete', {
      photoKeys: [await technician.uploadPhoto()],
    });
    expect(await listUnreadKinds(technician)).toEqual(['supervise']);
    expect(await listUnreadKinds(manager)).toEqual(['complete']);
    await addEvent(clerk, 'verify');
    expect(await listUnreadKinds(manager)).toEqual([]);
  });

  test('starting a patrol settles its reminder', async () => {
    const { guard } = fixture;
    const { path } = await createTestRun(fixture);
    expect(await listUnreadKinds(guard)).toEqual(['patrol-due']);
    await guard.post(`${path}/start`);
    expect(await listUnreadKinds(guard)).toEqual([]);
  });

  test('submitting a check settles its reminder', async () => {
    const { manager, technician } = fixture;
    const task = await createTask(manager, { assigneeId: technician.id });
    expect(await listUnreadKinds(technician)).toEqual(['check-assign']);
    await requestCompletion(technician, task);
    expect(await listUnreadKinds(technician)).toEqual([]);
  });

  test('a refund settles the reminder of a payment exception', async () => {
    const { manager, clerk } = fixture;
    const bill = await createTestBill(manager);
    await sendPayment(clerk, bill, bill.amountCents + 1, {
      temporaryReceiptNo: 'T-0000-0000-0001',
    });
    expect(await listUnreadKinds(manager)).toEqual(['payment-exception']);
    const [{ id, version }] = await manager.get('/payment-exceptions');
    await manager.post(`/payment-exceptions/${id}/refund`, { version });
    expect(await listUnreadKinds(manager)).toEqual([]);
  });
});
