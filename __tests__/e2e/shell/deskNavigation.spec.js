import AxeBuilder from '@axe-core/playwright';
import {
  createTask,
  createTemplate,
  PUMP,
} from '../../support/modules/checks.js';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import { createTestRoute } from '../../support/modules/patrols.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getPageTabs,
  getText,
  openTab,
  test,
} from '../support/fixtures.js';
import { getRow } from '../support/tables.js';

const expectActiveItem = (page, name) =>
  expect(
    page.getByRole('navigation').locator('[aria-current]'),
  ).toHaveAccessibleName(name);

test('the sidebar reaches every destination, Back retraces the steps, and no other host is requested', async ({
  server,
  community: { manager, project },
  openApp,
}) => {
  const page = await openApp(manager, {
    viewport: { width: 1366, height: 768 },
  });
  const hosts = new Set();
  for (const eventName of ['request', 'websocket']) {
    page.on(eventName, target => hosts.add(new URL(target.url()).host));
  }
  await page.reload();
  await expectActiveItem(page, 'Home');
  const [projectLabel, ...names] = await page
    .getByRole('navigation')
    .locator('button[aria-label]')
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
  expect(projectLabel).toContain(project.name);
  expect(names).toEqual(
    expect.arrayContaining(['Orders', 'Fees', 'Reports', 'Settings']),
  );
  // The footer adds Profile and Settings to the entries.
  expect(names.length - 2).toBeLessThanOrEqual(10);
  for (const name of names) {
    await expect(getButton(page.getByRole('navigation'), name)).toBeInViewport({
      ratio: 1,
    });
  }

  const visitedNames = [...names, 'Orders'];
  for (const name of visitedNames) {
    await getButton(page.getByRole('navigation'), name).click();
    await expectActiveItem(page, name);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
  for (const name of visitedNames.reverse().slice(1)) {
    await page.goBack();
    await expectActiveItem(page, name);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  }
  expect([...hosts].filter(Boolean)).toEqual([new URL(server.url).host]);
});

test('a URL opens its record under the right sidebar item, or says that it cannot', async ({
  community: { manager, guard },
  openApp,
}) => {
  const bill = await createTestBill(manager);
  const device = await manager.post('/devices', PUMP);
  const task = await createTask(manager, {
    kind: 'quality',
    areaId: (await manager.post('/areas', { name: 'Lobby' })).id,
  });
  const page = await openApp(manager, { viewport: DESK_VIEWPORT });
  for (const [name, path] of Object.entries({
    Fees: `bills/${bill.id}`,
    Units: `units/${bill.unitId}`,
    Quality: `checks/${task.id}`,
    Orders: 'orders/new',
    Equipment: 'devices?search=pump',
  })) {
    await page.goto(path);
    await expectActiveItem(page, name);
    await expect(
      getButton(page.getByRole('navigation'), name),
    ).toBeInViewport();
  }
  await getRow(page, PUMP.code).press('Enter');
  await expect(page).toHaveURL(new RegExp(`devices/${device.id}`));
  await page.goBack();
  await expect(getRow(page, PUMP.code)).toBeFocused();

  // The screens underneath have no Tab stops.
  await openTab(page, 'Home');
  await openTab(page, 'Orders');
  await getButton(page, 'Skip to content').press('Enter');
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Export')).toBeFocused();

  for (const path of ['no/such/screen', 'bills']) {
    const guardPage = await openApp(guard, { path });
    await getButton(guardPage, 'Go to Home').click();
    await expectActiveItem(guardPage, 'Home');
  }
});

test("a sidebar entry shows the member's own pages as tabs", async ({
  community: { clerk },
  openApp,
}) => {
  const page = await openApp(clerk, { viewport: DESK_VIEWPORT });
  await openTab(page, 'Units');
  await expect(page).toHaveURL('units');
  await openTab(page, 'Fees');
  const getTab = name => getPageTabs(page).getByRole('tab', { name });
  await expect(getTab('Collection')).toHaveAttribute('aria-selected', 'true');
  await expect(getTab('Bills')).toBeHidden();
  await getTab('Receipts').click();
  await expect(page).toHaveURL('receipts');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Fees');
  await expectActiveItem(page, 'Fees');
});

test('managers see the set-up list until it is done or hidden', async ({
  community,
  openApp,
}) => {
  const { manager, clerk } = community;
  const getSetupList = page =>
    page.getByRole('region', { name: 'Set up your community' });
  const expectHomeWithoutList = async page => {
    await expect(getButton(page, 'All pages')).toBeVisible();
    await expect(getSetupList(page)).toBeHidden();
  };
  await expectHomeWithoutList(await openApp(clerk));

  const hidingPage = await openApp(manager);
  await getButton(hidingPage, 'Hide the set-up list').click();
  await expectHomeWithoutList(hidingPage);
  await hidingPage.reload();
  await expectHomeWithoutList(hidingPage);

  const page = await openApp(manager);
  await expect(getText(page, '1 of 5 done')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await getButton(page, /^Add units/).click();
  await expect(page).toHaveURL('units/edit');
  await page.goBack();
  await getButton(page, 'Import devices').click();
  await expect(page).toHaveURL(/import.*devices/);
  await page.goBack();

  await createTestUnit(manager);
  await manager.post('/devices', PUMP);
  await createTemplate(manager);
  await expect(getText(page, '4 of 5 done')).toBeVisible();
  await createTestRoute(community);
  await expectHomeWithoutList(page);
});
