import { readFile } from 'node:fs/promises';
import { createTask, PUMP } from '../../support/modules/checks.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import { postOrder } from '../../support/modules/orders.js';
import {
  CHECKPOINTS,
  createTestRoute,
  createTestRun,
} from '../../support/modules/patrols.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  test,
} from '../support/fixtures.js';
import { getDialogButton, getPrintedPage } from '../support/locators.js';
import {
  expectRows,
  getRow,
  getRowCheckbox,
  sortByColumn,
} from '../support/tables.js';
import { navigateInPage } from '../support/tour.js';

/** Rooms 901 and 1001 owe 90.00 and 1,000.00. Room 1002 has paid. */
async function createBilledUnits(manager) {
  const bills = [];
  for (const [room, amountCents] of [
    ['901', 9000],
    ['1001', 100000],
    ['1002', 5000],
  ]) {
    const unit = await createTestUnit(manager, { room });
    bills.push(await createTestBill(manager, { unitId: unit.id, amountCents }));
  }
  await sendPayment(manager, bills[2], 5000);
  return bills;
}

const listValues = async (client, path, field) =>
  (await client.get(path)).map(record => record[field]);

async function assignCollector(page, { user }) {
  await getButton(page, 'Assign collector').click();
  await page.getByRole('radio', { name: user.name }).click();
  await getDialogButton(page, 'Save').click();
}

test('selected units get notices and a collector, and selected bills are assigned and voided', async ({
  community: { manager, clerk },
  openApp,
}) => {
  await createBilledUnits(manager);
  const page = await openApp(manager, {
    path: 'units',
    viewport: DESK_VIEWPORT,
  });
  await sortByColumn(page, 'Balance');
  await expectRows(page, ['1002', '901', '1001']);
  await getRowCheckbox(page, 'all').press('Space');
  await getButton(page, 'Print demand notices').click();
  await expect(getPrintedPage(page).locator('h1')).toHaveCount(2);
  await expect(getPrintedPage(page)).toContainText(
    /901.*Total\s*\$90.00.*1001.*Total\s*\$1,000.00/s,
  );
  await expect(getText(page, '1 of 3 was left out')).toBeVisible();

  await getRowCheckbox(page, 'Tower 3 · 901').click();
  await assignCollector(page, clerk);
  await expect
    .poll(() => listValues(manager, '/units', 'collectorId'))
    .toEqual([clerk.id, null, clerk.id]);

  await page.goto('bills');
  await getRowCheckbox(page, 'Tower 3 · 1001').click();
  await assignCollector(page, manager);
  await getRowCheckbox(page, 'all').click();
  await getButton(page, 'Void').click();
  await expect(page.getByRole('dialog')).toContainText('$1,090.00');
  await getDialogButton(page, 'Void').click();
  await expect(getText(page, 'This is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Billed twice');
  await getDialogButton(page, 'Void').click();
  await expect(
    getText(page, 'Only a bill with nothing paid on it'),
  ).toBeVisible();
  await expect
    .poll(() => listValues(manager, '/bills', 'status'))
    .toEqual(['void', 'void', 'paid']);
  expect(await listValues(manager, '/bills', 'collectorId')).toEqual([
    clerk.id,
    manager.id,
    null,
  ]);
});

test('selected devices get labels or are retired, and a search drops the selection', async ({
  community: { manager },
  openApp,
}) => {
  for (const code of ['GATE-1', 'LIFT-1', 'LIFT-2']) {
    await manager.post('/devices', { ...PUMP, code });
  }
  const page = await openApp(manager, {
    path: 'devices',
    viewport: DESK_VIEWPORT,
  });
  await getRowCheckbox(page, 'GATE-1').click();
  await page.getByRole('searchbox').fill('lift');
  await expect(getText(page, '2 rows')).toBeVisible();
  await getRowCheckbox(page, 'all').click();
  await getButton(page, 'Retire').click();
  await getDialogButton(page, 'Retire').click();
  await expect
    .poll(() => listValues(manager, '/devices', 'status'))
    .toEqual(['normal', 'retired', 'retired']);

  await getButton(page, 'Clear search').click();
  await getRowCheckbox(page, 'all').click();
  await getButton(page, 'Print their labels').click();
  await expect(getPrintedPage(page)).toContainText('GATE-1');
  await expect(getPrintedPage(page)).not.toContainText('LIFT');
});

test('routes, areas, reminders and the records of a figure are tables', async ({
  community,
  openApp,
}) => {
  const { manager, clerk } = community;
  await createTestRoute(community, { name: 'Day round' });
  await createTestRoute(community, {
    checkpoints: [{ ...CHECKPOINTS[0], name: 'Pump room', isIndoor: true }],
  });
  const area = await manager.post('/areas', { name: 'Lobby' });
  await createTestUnit(manager, { areaId: area.id });
  await postOrder(clerk, { title: 'Burst pipe', priority: 'urgent' });
  const page = await openApp(manager, {
    path: 'routes',
    viewport: DESK_VIEWPORT,
  });
  const getPane = name => page.getByRole('region', { name, exact: true });

  await getRowCheckbox(page, 'all').click();
  await getButton(page, 'Print labels').click();
  await expect(getPrintedPage(page)).toContainText('Pump room');
  await expect(getText(page, '1 of 2 was left out')).toBeVisible();
  await getRow(page, 'Night round').click();
  await expect(getPane('Route')).toContainText('1. Pump room');

  await navigateInPage(page, 'areas');
  await expectRows(page, ['Lobby10$']);
  await getRowCheckbox(page, 'Lobby').click();
  await getButton(page, 'Archive').click();
  await expectRows(page, ['LobbyArchived']);

  await navigateInPage(page, 'reminders');
  await expect(getRow(page, 'Burst pipe')).toContainText('Unread');
  await getRow(page, 'Burst pipe').click();
  await expect(getPane('Order')).toContainText('Burst pipe');
  await expect(getRow(page, 'Burst pipe')).not.toContainText('Unread');

  await navigateInPage(page, 'reports/orders/created');
  await expect(page.getByRole('grid', { name: 'Orders' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await getRow(page, 'Burst pipe').click();
  await expect(getPane('Order')).toContainText('Burst pipe');
});

test('a manager exports each list as its URL filters it', async ({
  community,
  openApp,
}) => {
  const { manager, clerk, guard } = community;
  const [bill] = await createBilledUnits(manager);
  await sendPayment(manager, bill, 100, { method: 'bank-transfer' });
  await postOrder(manager, { title: 'Loud music', type: 'complaint' });
  await postOrder(manager);
  for (const [code, kind] of [
    ['LIFT-1', 'maintenance'],
    ['GATE-1', 'equipment-inspection'],
  ]) {
    const device = await manager.post('/devices', { ...PUMP, code });
    await createTask(manager, { kind, deviceId: device.id });
  }
  const routeIds = [];
  for (const [name, runner] of [
    ['East round', guard],
    ['West round', community.secondGuard],
  ]) {
    const { route, path } = await createTestRun(community, { name });
    await runner.post(`${path}/start`, {});
    routeIds.push(route.id);
  }

  const page = await openApp(manager);
  for (const [path, expectedText] of Object.entries({
    'orders?type=complaint': 'Loud music',
    'devices?search=gate': 'GATE-1',
    maintenance: 'LIFT-1',
    [`patrols?tab=history&routeId=${routeIds[0]}`]: 'East round',
    'units?search=1001': '1001',
    'bills?status=paid': '1002',
    'receipts?method=bank-transfer': '901',
  })) {
    await page.goto(path);
    await getButton(page, 'Export').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getDialogButton(page, /^CSV/).click(),
    ]);
    const lines = (await readFile(await download.path(), 'utf8'))
      .trim()
      .split('\n');
    expect(lines.slice(1), path).toEqual([
      expect.stringContaining(expectedText),
    ]);
  }

  const clerkPage = await openApp(clerk, { path: 'orders' });
  await expect(getButton(clerkPage, 'Filters')).toBeVisible();
  await expect(getButton(clerkPage, 'Export')).toBeHidden();
});
