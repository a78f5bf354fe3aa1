import { after, before, test } from 'node:test';
import { addMilliseconds, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { listDeadlines } from '../../src/screens/Orders/deadlines.js';
import { createProcessCoordinator } from '../../src/services/processCoordinator.js';
import { updateNotifications } from '../../src/store/notifications.js';
import { postEvent, postOrder } from '../support/orders.js';
import { createTestPhone } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function signInTechnician() {
  const { manager, technician } = await server.createCommunity();
  const phone = await createTestPhone(server).signIn(technician);
  const device = { status: 'granted', shownIds: [], scheduledIds: [] };
  const platform = {
    coordinator: createProcessCoordinator(),
    devicePermissions: { check: async () => device.status },
    notifier: {
      show: async ({ id }) => device.shownIds.push(id),
      async replaceScheduled(notifications) {
        device.scheduledIds = notifications.map(({ id }) => id);
      },
    },
  };
  async function synchronize() {
    await phone.synchronize();
    await updateNotifications(platform, phone.store, [
      { deadlines: [{ listDeadlines }] },
    ]);
  }
  await synchronize();
  return {
    manager,
    phone,
    device,
    synchronize,
    assignOrder: () => postOrder(manager, { assigneeId: technician.id }),
  };
}

test('each reminder is shown once, across a restart and with the same creation time', async () => {
  const { phone, device, synchronize, assignOrder } = await signInTechnician();
  const at = server.clock.getNow();
  const orders = [];
  for (let index = 0; index < 2; index++) {
    server.clock.setNow(at);
    orders.push(await assignOrder());
    await synchronize();
    await phone.restart();
    await synchronize();
  }
  expect(device.shownIds).toEqual(orders.map(({ id }) => `assign:${id}`));
});

test("the server's reminder of a deadline that the phone announced is not shown again", async () => {
  const { phone, device, synchronize, assignOrder } = await signInTechnician();
  const { id, nearDueAt } = await assignOrder();
  await synchronize();
  expect(device.scheduledIds).toEqual([`near-due:${id}`, `overdue:${id}`]);

  server.clock.setNow(addMilliseconds(nearDueAt, MINUTE_MS));
  await synchronize();
  expect(phone.listRecords('reminders').map(({ kind }) => kind)).toContain(
    'near-due',
  );
  expect(device).toMatchObject({
    shownIds: [`assign:${id}`],
    scheduledIds: [`overdue:${id}`],
  });
});

test("the server's reminder is shown for a deadline that was never scheduled", async () => {
  const { device, synchronize, assignOrder } = await signInTechnician();
  device.status = 'blocked';
  const { id, nearDueAt } = await assignOrder();
  await synchronize();
  expect(device).toMatchObject({ shownIds: [], scheduledIds: [] });

  device.status = 'granted';
  server.clock.setNow(addMilliseconds(nearDueAt, MINUTE_MS));
  await synchronize();
  expect(device.shownIds).toEqual([`near-due:${id}`]);
});

test('the deadlines of a cancelled order are withdrawn', async () => {
  const { manager, device, synchronize, assignOrder } =
    await signInTechnician();
  const order = await assignOrder();
  await synchronize();
  await postEvent(manager, order, 'cancel', { text: 'Duplicate' });
  await synchronize();
  expect(device.scheduledIds).toEqual([]);
});
