import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  HOUR_MS,
} from '@estatecrew/domain/core/time.js';
import {
  createOrderInStatus,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import { expect, getButton, getText, test } from '../support/fixtures.js';
import {
  addPhotos,
  getOrderCard,
  getTimelineEvents,
} from '../support/orders.js';
import { startTapCounter } from '../support/tapCounter.js';

test("acceptance check 2: an urgent order reaches the technician's open Pending tab, due in 2 h", async ({
  community: { manager, technician },
  openApp,
}) => {
  const technicianPage = await openApp(technician, { path: 'orders' });
  await expect(getText(technicianPage, 'No orders yet')).toBeVisible();
  const page = await openApp(manager);
  await getButton(page, 'New order').click();
  const title = '漏水 💧 <script>alert(1)</script>';
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /Unassigned orders/).click();
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: /Marco Silva.*0 open orders/ }).click();

  await expect(getOrderCard(technicianPage, title)).toContainText(
    'Assigned to you',
  );
  await expect(getText(technicianPage, title)).toBeVisible();
  await expect(technicianPage.getByRole('tab', { selected: true })).toHaveText(
    'Pending 1',
  );
  const [{ type, createdAt, dueAt }] = await technician.get('/orders');
  expect([type, getElapsedMs(createdAt, dueAt)]).toEqual([
    'repair',
    2 * HOUR_MS,
  ]);
});

test('acceptance check 3: completing needs a photo, and takes at most 5 taps', async ({
  community,
  openApp,
}) => {
  const { technician } = community;
  const { id } = await createOrderInStatus(community, 'InProgress');
  const page = await openApp(technician);
  const getTapCount = await startTapCounter(page);
  await getButton(page, /My open orders/).click();
  await getButton(page, 'Complete').click();
  await page.getByLabel('Result note').fill('Replaced the valve');
  await getButton(page, 'Complete order').click();
  await expect(getText(page, 'Add at least one photo')).toBeVisible();
  expect((await technician.get(`/orders/${id}`)).status).toBe('InProgress');

  await addPhotos(page, 1);
  await getButton(page, 'Complete order').click();
  await expect
    .poll(() => technician.get(`/orders/${id}`))
    .toMatchObject({ status: 'Completed', resultNote: 'Replaced the valve' });
  // The count includes the rejected attempt.
  expect(await getTapCount()).toBe(5);
});

test('acceptance check 4: a supervision note on an overdue order takes 3 taps and reminds the assignee', async ({
  community,
  openApp,
  server,
}) => {
  await createOrderInStatus(community, 'InProgress', {
    title: 'Late',
  });
  server.clock.advance(31 * HOUR_MS);
  await createOrderInStatus(community, 'InProgress', { title: 'On time' });
  const page = await openApp(community.manager);
  const getTapCount = await startTapCounter(page);
  await getButton(page, 'Supervision').click();
  await expect(getOrderCard(page, 'Late')).toContainText('Overdue 7 h');
  await expect(getOrderCard(page, 'On time')).toBeHidden();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox').fill('Update me by noon');
  await getButton(page, 'Send note').click();
  expect(await getTapCount()).toBe(3);

  const technicianPage = await openApp(community.technician);
  await getButton(technicianPage, 'Reminders (2)').click();
  await getButton(technicianPage, /Update me by noon/).click();
  await expect(getTimelineEvents(technicianPage).first()).toHaveText(
    /Supervision note · Grace Lin.*Update me by noon/,
  );
  await getButton(technicianPage, 'Back').click();
  await expect(getText(technicianPage, '1 unread')).toBeVisible();
  await getButton(technicianPage, 'Mark all as read').click();
  await expect(getButton(technicianPage, 'Reminders')).toBeVisible();
});

test('the Overdue counter follows a deadline at once, and four cards fit a phone, each with one Add note or its date', async ({
  community,
  openApp,
  server,
}) => {
  const { manager } = community;
  for (const status of ['Verified', 'InProgress', 'Assigned']) {
    await createOrderInStatus(community, status, {
      title: status,
      locationText: 'Tower 3, room 1204',
      residentPhone: '555-0137',
    });
  }
  const page = await openApp(manager);
  await expect(getButton(page, /^Overdue/)).toContainText('0');
  await postOrder(manager, {
    occurredAt: addMilliseconds(server.clock.getNow(), 1000 - DAY_MS),
  });
  await expect(getButton(page, /^Overdue/)).toContainText('1');

  await page.goto('orders?tab=all');
  await expect(getOrderCard(page, 'Leak')).toBeInViewport({ ratio: 1 });
  await expect(
    getButton(getOrderCard(page, 'InProgress'), 'Add note'),
  ).toHaveCount(1);
  await expect(getOrderCard(page, 'Verified')).toContainText(
    /\d{4},? \d\d:\d\d/,
  );
  await expect(getText(page, 'Normal')).toHaveCount(0);
});

test("Call resident dials the first number in the resident's phone field", async ({
  community: { clerk, technician },
  openApp,
}) => {
  await postOrder(clerk, {
    assigneeId: technician.id,
    residentPhone: '(202) 555-0137, evenings 555-0199',
  });
  const page = await openApp(technician, { path: 'orders' });
  const dialledUrls = await page.evaluateHandle(() => {
    const urls = [];
    window.navigation.addEventListener('navigate', event => {
      if (event.destination.url.startsWith('tel:')) {
        urls.push(event.destination.url);
        event.preventDefault();
      }
    });
    return urls;
  });
  await getButton(page, 'Call resident').click();
  await expect.poll(() => dialledUrls.jsonValue()).toEqual(['tel:2025550137']);
});

test("a colleague's change while a form is open loses neither side's work", async ({
  community,
  openApp,
}) => {
  const { manager, technician, secondTechnician } = community;
  const { id } = await createOrderInStatus(
    { ...community, clerk: technician },
    'InProgress',
  );
  const getOrder = () => manager.get(`/orders/${id}`);
  const page = await openApp(technician, { path: `orders/${id}` });
  await getButton(page, 'More actions').click();
  await getButton(page, /^Edit/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Burst pipe');
  const liveUpdate = page.waitForResponse(
    async response =>
      response.url().includes('/sync') &&
      (await response.text()).includes('"priority":"urgent"'),
  );
  await manager.patch(`/orders/${id}`, {
    version: (await getOrder()).version,
    priority: 'urgent',
  });
  await liveUpdate;
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Priority: Normal → Urgent')).toBeVisible();
  await getButton(page, 'Reapply').click();
  await expect
    .poll(getOrder)
    .toMatchObject({ title: 'Burst pipe', priority: 'urgent' });

  await getButton(page, 'Complete').click();
  await page.getByLabel('Result note').fill('Replaced the valve');
  await postEvent(manager, await getOrder(), 'assign', {
    assigneeId: secondTechnician.id,
  });
  await expect(getText(page, 'no longer possible')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Add note').click();
  await getButton(page, 'Use it in this note').click();
  await getButton(page, 'Post note').click();
  await expect
    .poll(async () => (await getOrder()).events)
    .toContainEqual(
      expect.objectContaining({ kind: 'note', text: 'Replaced the valve' }),
    );
});

test('search and filters reach history beyond the cache', async ({
  community,
  openApp,
  server,
}) => {
  const occurredAt = addMilliseconds(server.clock.getNow(), -60 * DAY_MS);
  await createOrderInStatus(community, 'Verified', {
    title: 'Valve 50% open',
    occurredAt,
  });
  await postOrder(community.clerk, { type: 'complaint', title: 'Noise' });
  const page = await openApp(community.manager, { path: 'orders' });
  await page.getByRole('searchbox').fill('%');
  await expect(getOrderCard(page, 'Valve 50% open')).toBeVisible();
  await expect(getOrderCard(page, 'Noise')).toBeHidden();

  await getButton(page, 'Clear search').click();
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Complaint' }).click();
  await getButton(page, 'Done').click();
  await expect(getOrderCard(page, 'Noise')).toBeVisible();
  await expect(getOrderCard(page, 'Valve 50% open')).toBeHidden();
});

test('the work sheet holds the text as typed, and the photos', async ({
  community,
  openApp,
}) => {
  const title = '<b>Leak</b> & 漏水';
  const { id, number } = await createOrderInStatus(community, 'Verified', {
    title,
  });
  const page = await openApp(community.manager, { path: `orders/${id}` });
  await getButton(page, 'More actions').click();
  await getButton(page, /^Print work sheet/).click();
  const sheet = page.frameLocator('iframe');
  await expect(sheet.locator('header')).toContainText(`${number} ${title}`);
  await expect(sheet.locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('an order loads thumbnails, and a full photo only in the viewer', async ({
  community,
  openApp,
}) => {
  const { id } = await createOrderInStatus(community, 'Verified');
  const page = await openApp(community.manager, { path: 'icon.svg' });
  const sizes = new Set();
  await page.route('**/media/*', route => {
    sizes.add(new URL(route.request().url()).searchParams.get('size'));
    return route.continue();
  });
  await page.goto(`orders/${id}`);
  const thumbnail = getButton(page, /^Photo 1/);
  await expect(thumbnail.locator('img')).toBeAttached();
  expect([...sizes]).toEqual(['thumbnail']);
  await thumbnail.click();
  await expect(page.getByRole('dialog').locator('img')).toBeAttached();
  expect([...sizes]).toEqual(['thumbnail', 'full']);
});
