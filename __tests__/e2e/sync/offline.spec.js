import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { createOrderInStatus } from '../../support/modules/orders.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  setOffline,
  setServerReachable,
  test,
} from '../support/fixtures.js';
import { addPhotos, getTimelineEvents } from '../support/orders.js';

test('acceptance check 11: an order created in airplane mode gets its number', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.clerk);
  await openTab(page, 'Orders');
  await expect(
    getText(page, 'No orders yet — tap + to report one'),
  ).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'New order').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Leak in the lobby');
  await addPhotos(page, 3);
  await getButton(page, 'Save').click();
  await expect(getText(page, '1 unsynced item')).toBeVisible();
  await expect(getText(page, 'Draft-1')).toBeVisible();

  await setOffline(page, false);
  await expect(getText(page, /^RG\d{8}0001$/)).toBeVisible();
  await expect(getText(page, 'unsynced')).toBeHidden();
});

test('work done with no server survives a reload, and the manager sees each event once at its time', async ({
  community,
  openApp,
  server,
}) => {
  server.clock.setNow(`${server.clock.getNow().slice(0, 10)}T09:00:00.000Z`);
  const order = await createOrderInStatus(community, 'Assigned');
  const path = `orders/${order.id}`;
  const page = await openApp(community.technician, { path });
  await expect(getButton(page, 'Accept')).toBeVisible();
  await setServerReachable(page, false);
  for (const label of ['Accept', 'Start', 'Complete']) {
    await getButton(page, label).click();
  }
  await page.getByLabel('Result note').fill('Replaced the valve');
  await addPhotos(page, 3);
  await getButton(page, 'Complete order').click();
  await expect(getText(page, '3 unsynced items')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Not synced yet')).toHaveCount(3);
  server.clock.advance(2 * HOUR_MS);
  await setServerReachable(page, true);
  await expect(getText(page, 'unsynced')).toBeHidden();

  const managerPage = await openApp(community.manager, { path });
  const events = getTimelineEvents(managerPage);
  await expect(events).toHaveText([
    /^Completed · Marco Silva09:0\dReplaced the valve.*Received 11:0\d$/,
    /^Started · Marco Silva09:0\d.*Received 11:0\d$/,
    /^Accepted · Marco Silva09:0\d.*Received 11:0\d$/,
    /^Assigned to Marco Silva · Grace Lin09:0\d$/,
    /^Created · Amina Yusuf09:0\d$/,
  ]);
  await expect(events.locator('img')).toHaveCount(3);
  await getButton(managerPage, 'Photo 2 of 3').click();
  await getButton(managerPage, 'Next photo').click();
  await expect(getText(managerPage, 'Photo 3 of 3')).toBeVisible();
  await getButton(managerPage, 'Close').click();
  await getButton(managerPage, 'Verify').click();
  await expect(getTimelineEvents(page).first()).toContainText(
    'Verified · Grace Lin',
  );
});

test('a new order arrives without its removed assignee, and a rejected assignment is corrected and resent', async ({
  community: { manager, clerk, guard, technician, secondTechnician },
  openApp,
}) => {
  const page = await openApp(clerk);
  await getButton(page, 'New order').click();
  await setOffline(page, true);
  await page.getByRole('textbox', { name: 'Title' }).fill('Noise at night');
  await addPhotos(page, 1);
  await getButton(page, /^Assign to/).click();
  await page.getByRole('radio', { name: 'Marco Silva' }).click();
  await getButton(page, 'Save').click();
  await openTab(page, 'Orders');
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), /^Reassign/).click();
  await page.getByRole('radio', { name: guard.user.name }).click();
  for (const { id } of [technician, guard]) {
    await manager.patch(`/members/${id}`, { version: 1, status: 'removed' });
  }
  await setOffline(page, false);

  await getButton(page, /1 not sent/).click();
  await getButton(page, 'Edit and resend').click();
  await getButton(page, /^Assign to/).click();
  await page.getByRole('radio', { name: 'Wei Zhang' }).click();
  await getButton(page, 'Resend').click();
  await expect
    .poll(() => manager.get('/orders'))
    .toMatchObject([
      {
        title: 'Noise at night',
        assigneeId: secondTechnician.id,
        photoKeys: [expect.any(String)],
      },
    ]);
});
