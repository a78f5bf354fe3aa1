import AxeBuilder from '@axe-core/playwright';
import { editTestMember } from '../../support/modules/accounts.js';
import {
  createOrderInStatus,
  postEvent,
} from '../../support/modules/orders.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  setServerReachable,
  test,
  waitForScreens,
} from '../support/fixtures.js';
import { addPhotos } from '../support/orders.js';

async function completeOffline(page, text) {
  await expect(getButton(page, 'Start')).toBeVisible();
  await setServerReachable(page, false);
  await getButton(page, 'Start').click();
  await getButton(page, 'Complete').click();
  await page.getByLabel('Result note').fill(text);
  await addPhotos(page, 2);
  await getButton(page, 'Complete order').click();
  await getButton(page, /2 unsynced items/).click();
  await expect(getText(page, /^Waiting$/)).toHaveCount(2);
}

async function createOrder(page, title) {
  await getButton(page, 'New order').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').click();
}

const listAxeViolations = async page =>
  (await new AxeBuilder({ page }).analyze()).violations;

test('a conflict shows what changed, and one Reapply sends the whole chain', async ({
  community,
  openApp,
}) => {
  const { id, version } = await createOrderInStatus(community, 'Accepted');
  const page = await openApp(community.technician, { path: `orders/${id}` });
  await completeOffline(page, 'Replaced the valve');
  await community.manager.patch(`/orders/${id}`, {
    version,
    priority: 'urgent',
    locationText: 'Tower 3',
  });
  await setServerReachable(page, true);

  await expect(getText(page, 'Priority: Normal → Urgent')).toBeVisible();
  await expect(getText(page, 'Replaced the valve')).toBeVisible();
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
  await getButton(page, 'Reapply').click();
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect(await community.manager.get(`/orders/${id}`)).toMatchObject({
    status: 'Completed',
    priority: 'urgent',
  });
});

test('work on a reassigned order is posted as a note', async ({
  community,
  openApp,
}) => {
  const { manager, technician, secondTechnician } = community;
  const order = await createOrderInStatus(community, 'Accepted');
  const page = await openApp(technician, { path: `orders/${order.id}` });
  await completeOffline(page, 'Replaced the valve');
  await postEvent(manager, order, 'assign', {
    assigneeId: secondTechnician.id,
  });
  await setServerReachable(page, true);

  await expect(getText(page, 'Marco Silva → Wei Zhang')).toBeVisible();
  await expect(getButton(page, 'Reapply')).toBeHidden();
  await getButton(page, 'Post as a note').click();
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  const { events } = await manager.get(`/orders/${order.id}`);
  expect(events.filter(({ kind }) => kind === 'note')).toMatchObject([
    {
      text: 'Replaced the valve',
      photoKeys: [expect.any(String), expect.any(String)],
    },
  ]);
});

test('a removed member sees the work that was not sent, and discards it', async ({
  community,
  openApp,
}) => {
  const { manager, technician } = community;
  const { id } = await createOrderInStatus(community, 'Accepted');
  const page = await openApp(technician, { path: `orders/${id}` });
  await completeOffline(page, 'Replaced the valve');
  await editTestMember(manager, technician, { status: 'removed' });
  await setServerReachable(page, true);

  await expect(getButton(page, 'Continue')).toBeVisible();
  await expect(getText(page, 'Replaced the valve')).toBeVisible();
  await expect(getButton(page, 'Photo 2 of 2').locator('img')).toBeAttached();
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(getText(page, 'Replaced the valve')).toBeHidden();
});

test('a rejected note is edited and resent', async ({ community, openApp }) => {
  const { id } = await createOrderInStatus(community, 'Accepted');
  const page = await openApp(community.technician, { path: `orders/${id}` });
  await page.route('**/media', route =>
    route.fulfill({ status: 413, json: { error: { code: 'too_large' } } }),
  );
  const sheet = page.getByRole('dialog');
  await getButton(page, 'Add note').click();
  await sheet.getByRole('textbox').fill('Valve ordered');
  await addPhotos(sheet, 1);
  await getButton(sheet, /note/i).click();

  await getButton(page, /1 not sent/).click();
  await expect(getText(page, 'This file is too large.')).toBeVisible();
  await getButton(page, 'Edit and resend').click();
  await expect(sheet.getByRole('textbox')).toHaveValue('Valve ordered');
  expect(await listAxeViolations(page)).toEqual([]);
  await sheet.getByRole('textbox').fill('Valve ordered today');
  await getButton(sheet, 'Remove photo 1').click();
  await getButton(sheet, 'Resend').click();
  await expect(getText(page, 'Everything is sent')).toBeVisible();
  const { events } = await community.manager.get(`/orders/${id}`);
  expect(events.at(-1)).toMatchObject({
    text: 'Valve ordered today',
    photoKeys: [],
  });
});

test('two tabs share one queue and one session', async ({
  community,
  openApp,
  server,
}) => {
  const firstTab = await openApp(community.clerk, { path: 'orders' });
  const secondTab = await firstTab.context().newPage();
  const tabs = [firstTab, secondTab];
  await secondTab.goto('orders');
  for (const tab of tabs) {
    await expect(getButton(tab, 'New order')).toBeVisible();
  }
  await setServerReachable(firstTab, false);
  await Promise.all([
    createOrder(firstTab, 'Leak'),
    createOrder(secondTab, 'Lamp'),
  ]);
  for (const tab of tabs) {
    await expect(getText(tab, '2 unsynced items')).toBeVisible();
    await expect(getText(tab, 'Draft-2')).toBeVisible();
  }

  let creationCount = 0;
  function countCreation({ method, url, headers }) {
    creationCount +=
      `${method} ${url}` === 'POST /orders' &&
      headers['x-project-id'] === community.project.id;
  }
  server.httpServer.prependListener('request', countCreation);
  await Promise.all(tabs.map(tab => setServerReachable(tab, true)));
  for (const tab of tabs) {
    await expect(getText(tab, /^RG\d{8}000[12] ·/)).toHaveCount(2);
    await expect(getText(tab, 'unsynced')).toBeHidden();
  }
  server.httpServer.off('request', countCreation);
  expect(creationCount).toBe(2);

  // With the server out of reach, only the first tab's signal can sign the second out.
  await setServerReachable(firstTab, false);
  await openTab(firstTab, 'Profile');
  await getButton(firstTab, /^Sign out/).click();
  await getButton(firstTab.getByRole('dialog'), 'Sign out').click();
  await expect(
    secondTab.getByRole('heading', { name: 'Sign in' }),
  ).toBeVisible();
});

test('a queued claim is listed under the name of its button', async ({
  community,
  openApp,
}) => {
  const { id } = await createOrderInStatus(community, 'New');
  const page = await openApp(community.technician, { path: `orders/${id}` });
  await expect(getButton(page, 'Claim')).toBeVisible();
  await setServerReachable(page, false);
  await getButton(page, 'Claim').click();
  await getButton(page, /1 unsynced item/).click();
  await expect(getText(page, /^Waiting$/)).toBeVisible();
  await expect(getText(page, /^Claim$/)).toBeVisible();
});

test('a screen that opens during a slow send has its banner at once', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.clerk);
  await waitForScreens(page);
  await page.route(
    ({ pathname }) => pathname === '/orders',
    () => {},
  );
  const titleField = page.getByRole('textbox', { name: 'Title' });
  const banner = getButton(page, /1 unsynced item/);
  await getButton(page, 'New order').click();
  await titleField.fill('Broken lamp');
  await getButton(page, 'Save').click();
  await expect(banner).toBeVisible();
  await getButton(page, 'New order').click();
  await expect(titleField).toBeVisible();
  expect(await banner.isVisible()).toBe(true);
});
