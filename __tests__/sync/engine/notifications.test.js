import { after, before, test } from 'node:test';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import * as checkDeadlines from '../../../src/screens/Checks/utils/deadlines.js';
import * as orderDeadlines from '../../../src/screens/Orders/utils/deadlines.js';
import * as patrolDeadlines from '../../../src/screens/Patrol/utils/deadlines.js';
import { createProcessCoordinator } from '../../../src/services/storage/processCoordinator.js';
import { updateNotifications } from '../../../src/store/notifications.js';
import { createTask, getDaysAgo } from '../../support/modules/checks.js';
import { postEvent, postOrder } from '../../support/modules/orders.js';
import { createTestRoute } from '../../support/modules/patrols.js';
import { createTestPhone } from '../../support/phone.js';
import { startTestServer } from '../../support/server.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function signInMember(staffKey = 'technician') {
  const community = await server.createCommunity();
  const { manager, technician } = community;
  const phone = await createTestPhone(server).signIn(community[staffKey]);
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
  async function synchronizePhone() {
    await phone.synchronize();
    await updateNotifications(platform, phone.store, [
      { deadlines: [orderDeadlines, checkDeadlines, patrolDeadlines] },
    ]);
  }
  await synchronizePhone();
  return {
    community,
    manager,
    phone,
    device,
    synchronizePhone,
    assignOrder: () => postOrder(manager, { assigneeId: technician.id }),
  };
}

test('each reminder is shown once, across a restart and with the same creation time', async () => {
  const { phone, device, synchronizePhone, assignOrder } = await signInMember();
  const at = server.clock.getNow();
  const orders = [];
  for (let index = 0; index < 2; index++) {
    server.clock.setNow(at);
    orders.push(await assignOrder());
    await synchronizePhone();
    await phone.restart();
    await synchronizePhone();
  }
  expect(device.shownIds).toEqual(orders.map(({ id }) => `assign:${id}`));
});

test("the server's reminder of a deadline that the phone announced is not shown again", async () => {
  const { phone, device, synchronizePhone, assignOrder } = await signInMember();
  const { id, nearDueAt } = await assignOrder();
  await synchronizePhone();
  expect(device.scheduledIds).toEqual([`near-due:${id}`, `overdue:${id}`]);

  server.clock.setNow(addMilliseconds(nearDueAt, MINUTE_MS));
  await synchronizePhone();
  expect(phone.listRecords('reminders').map(({ kind }) => kind)).toContain(
    'near-due',
  );
  expect(device).toMatchObject({
    shownIds: [`assign:${id}`],
    scheduledIds: [`overdue:${id}`],
  });
});

test("the server's reminder is shown for a deadline that was never scheduled", async () => {
  const { device, synchronizePhone, assignOrder } = await signInMember();
  device.status = 'blocked';
  const { id, nearDueAt } = await assignOrder();
  await synchronizePhone();
  expect(device).toMatchObject({ shownIds: [], scheduledIds: [] });

  device.status = 'granted';
  server.clock.setNow(addMilliseconds(nearDueAt, MINUTE_MS));
  await synchronizePhone();
  expect(device.shownIds).toEqual([`near-due:${id}`]);
});

test('the deadlines of a cancelled order are withdrawn', async () => {
  const { manager, device, synchronizePhone, assignOrder } =
    await signInMember();
  const order = await assignOrder();
  await synchronizePhone();
  await postEvent(manager, order, 'cancel', { text: 'Duplicate' });
  await synchronizePhone();
  expect(device.scheduledIds).toEqual([]);
});

test("a member's coming patrols and checks are scheduled", async () => {
  const { community, manager, device, synchronizePhone } =
    await signInMember('guard');
  const firstRunAt = addMilliseconds(server.clock.getNow(), 2 * HOUR_MS);
  await createTestRoute(community, { times: [firstRunAt.slice(11, 16)] });
  const task = await createTask(manager, {
    assigneeId: community.guard.id,
    dueDate: getDaysAgo(server, -1).slice(0, 10),
  });
  await synchronizePhone();
  const runs = await manager.get('/patrol-runs');
  expect(runs).toHaveLength(2);
  expect(new Set(device.scheduledIds)).toEqual(
    new Set([
      `check-due:${task.id}`,
      ...runs.map(({ id }) => `patrol-due:${id}`),
    ]),
  );
});
