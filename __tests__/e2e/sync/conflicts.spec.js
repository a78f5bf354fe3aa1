import AxeBuilder from '@axe-core/playwright';
import { editTestMember } from '../../support/modules/accounts.js';
import { editRecord } from '../../support/modules/checks.js';
import { createTestUnit } from '../../support/modules/fees.js';
import {
  createOrderInStatus,
  postEvent,
} from '../../support/modules/orders.js';
import {
  expect,
  getButton,
  getText,
  setServerReachable,
  test,
  waitForScreens,
} from '../support/fixtures.js';
import { getTextbox } from '../support/locators.js';
import { addPhotos } from '../support/orders.js';

const getChanges = page => getText(page, / → /);

/** Runs `change`, and waits until `page` has received a sync response that contains `text`. */
const applySyncedChange = (page, text, change) =>
  Promise.all([
    page.waitForResponse(
      async response =>
        response.url().includes('/sync') &&
        (await response.text()).includes(text),
    ),
    change(),
  ]);

async function openMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

const createOrderClient = ({ manager }, { id }) => {
  const getOrder = () => manager.get(`/orders/${id}`);
  return {
    getOrder,
    patchOrder: async fields =>
      editRecord(manager, '/orders', await getOrder(), fields),
    addEvent: async (client, kind, fields) =>
      postEvent(client, await getOrder(), kind, fields),
  };
};

test("Complete and Reassign stay open on a colleague's change, and Reapply saves them", async ({
  community,
  openApp,
}) => {
  const { manager, technician, secondTechnician } = community;
  const order = await createOrderInStatus(community, 'InProgress');
  const { getOrder, patchOrder, addEvent } = createOrderClient(
    community,
    order,
  );
  const path = `orders/${order.id}`;
  const page = await openApp(technician, { path });
  await getButton(page, 'Complete').click();
  await page.getByLabel('Result note').fill('Replaced the valve');
  await addPhotos(page, 1);
  await patchOrder({ title: 'Flood' });
  await expect(page.getByRole('dialog')).toContainText('Flood');
  await getButton(page, 'Complete order').click();
  await expect(getChanges(page)).toHaveText([`Title: ${order.title} → Flood`]);
  await expect(getText(page, 'Order completed')).toBeHidden();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await getButton(page, 'Reapply').click();
  await expect
    .poll(getOrder)
    .toMatchObject({ status: 'Completed', resultNote: 'Replaced the valve' });

  await addEvent(manager, 'reject', { text: 'Still drips' });
  const managerPage = await openApp(manager, { path });
  await getButton(managerPage, 'Reassign').click();
  await patchOrder({ title: 'Burst pipe' });
  await expect(managerPage.getByRole('dialog')).toContainText('Burst pipe');
  await managerPage.getByRole('radio', { name: 'Wei Zhang' }).click();
  await expect(getText(managerPage, 'Flood → Burst pipe')).toBeVisible();
  await getButton(managerPage, 'Reapply').click();
  await expect
    .poll(getOrder)
    .toMatchObject({ assigneeId: secondTechnician.id });
});

test("an order's screen shows unsent work with Reapply as its main action", async ({
  community,
  openApp,
}) => {
  const { manager, technician } = community;
  const order = await createOrderInStatus(community, 'Completed');
  const { getOrder, addEvent } = createOrderClient(community, order);
  const page = await openApp(manager, { path: `orders/${order.id}` });
  await expect(getButton(page, 'Verify')).toBeVisible();
  await setServerReachable(page, false);
  await getButton(page, 'Verify').click();
  await addEvent(manager, 'reject', { text: 'Still drips' });
  await addEvent(technician, 'complete', {
    text: 'New gasket',
    photoKeys: order.events.at(-1).photoKeys,
  });
  await setServerReachable(page, true);

  await expect(getText(page, /^Result: .* → New gasket$/)).toBeVisible();
  await expect(getText(page, 'Times sent back: None → 1')).toBeVisible();
  await expect(getButton(page, 'Verify')).toBeHidden();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await getButton(page, 'Reapply').click();
  await expect.poll(getOrder).toMatchObject({ status: 'Verified' });
});

test('a reassignment lists status, assignee and unit, and not the redacted resident', async ({
  community,
  openApp,
}) => {
  const { manager, technician, secondTechnician } = community;
  const unit = await createTestUnit(manager, { room: '101' });
  const order = await createOrderInStatus(community, 'Accepted', {
    residentName: 'Mrs Chen',
  });
  const { patchOrder, addEvent } = createOrderClient(community, order);
  const page = await openApp(technician, { path: `orders/${order.id}` });
  await expect(getText(page, 'Mrs Chen')).toBeVisible();
  await setServerReachable(page, false);
  await getButton(page, 'Start').click();
  await patchOrder({ unitId: unit.id });
  await addEvent(manager, 'assign', { assigneeId: secondTechnician.id });
  await setServerReachable(page, true);
  await expect(getChanges(page)).toHaveText([
    'Status: Accepted → Assigned',
    'Assignee: Marco Silva → Wei Zhang',
    'Unit: None → Tower 3 · 101',
  ]);
});

test('an unchanged Edit leaves no draft, and the edit of a closed order becomes a note', async ({
  community,
  openApp,
}) => {
  const order = await createOrderInStatus(community, 'New');
  const { getOrder, patchOrder, addEvent } = createOrderClient(
    community,
    order,
  );
  const page = await openApp(community.clerk, { path: `orders/${order.id}` });
  await openMenuAction(page, /^Edit/);
  await getTextbox(page, 'Description').fill('x');
  await getTextbox(page, 'Description').fill(order.description ?? '');
  await getButton(page, 'Back').click();
  await applySyncedChange(page, 'Flood', () => patchOrder({ title: 'Flood' }));
  await openMenuAction(page, /^Edit/);
  await expect(getTextbox(page, 'Title')).toHaveValue('Flood');
  await expect(getButton(page, 'Discard draft')).toBeHidden();

  await setServerReachable(page, false);
  await getTextbox(page, 'Location').fill('Roof');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Changes saved')).toBeVisible();
  await addEvent(community.manager, 'cancel', { text: 'Duplicate' });
  await setServerReachable(page, true);
  await getButton(page, 'Post as a note').click();
  await expect
    .poll(async () => (await getOrder()).events)
    .toContainEqual(
      expect.objectContaining({ kind: 'note', text: 'Location: Roof' }),
    );
});

test('a draft belongs to one action', async ({ community, openApp }) => {
  const { id } = await createOrderInStatus(community, 'Completed');
  const page = await openApp(community.manager, { path: `orders/${id}` });
  await getButton(page, 'Reject').click();
  await page.getByRole('textbox').fill('Still drips');
  await getButton(page, 'Close').click();
  await getButton(page, 'Verify').click();
  await getButton(page, 'Add note').click();
  await expect(getButton(page, 'Use it in this note')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('');

  const openFinding = reading =>
    page.goto(`orders/new?title=Pump ${reading}&description=${reading} MPa`);
  await openFinding('0.21');
  await getTextbox(page, 'Description').fill('0.21 MPa, and it rattles');
  await getTextbox(page, 'Location').fill('Roof');
  await openFinding('0.12');
  await expect(getTextbox(page, 'Title')).toHaveValue('Pump 0.12');
  await expect(getTextbox(page, 'Description')).toHaveValue(
    '0.12 MPa, and it rattles',
  );
});

test('Edit and resend shows a removed assignee, and offers None', async ({
  community: { manager, clerk, technician },
  openApp,
}) => {
  const page = await openApp(clerk);
  await page.route('**/media', route =>
    route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>413' }),
  );
  await getButton(page, 'New order').click();
  await getTextbox(page, 'Title').fill('Leak');
  await getButton(page, /^Assign to/).click();
  await page.getByRole('radio', { name: 'Marco Silva' }).click();
  await addPhotos(page, 1);
  await getButton(page, 'Save').click();
  await getButton(page, /1 not sent/).click();
  await expect(getText(page, 'This file is too large.')).toBeVisible();
  await editTestMember(manager, technician, { status: 'removed' });
  await getButton(page, 'Edit and resend').click();
  await getButton(page, /Marco Silva \(no longer available\)/).click();
  await page.getByRole('radio', { name: 'None' }).click();
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => clerk.get('/orders'))
    .toMatchObject([{ status: 'New', unlinked: [] }]);
});

test('the viewer and a printout report a photo that cannot be loaded', async ({
  community,
  openApp,
}) => {
  const { id } = await createOrderInStatus(community, 'Verified');
  const page = await openApp(community.manager, { path: `orders/${id}` });
  await waitForScreens(page);
  await setServerReachable(page, false);
  await openMenuAction(page, /^Print work sheet/);
  await expect(getText(page, '1 photo could not be loaded')).toBeVisible();
  await expect(page.frameLocator('iframe').locator('figure')).toContainText(
    'Photo not loaded',
  );
  await getButton(page, /^Photo 1/).click();
  await expect(getText(page, 'This photo is not on this device')).toBeVisible();
  await setServerReachable(page, true);
  await expect(getButton(page, 'Try again')).toBeHidden();
  await expect(page.getByRole('dialog').locator('img')).toBeAttached();
});
