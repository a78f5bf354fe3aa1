import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';
import { chooseSpreadsheet } from '../support/imports.js';
import {
  getDialogButton,
  getField,
  getPrintedPage,
} from '../support/locators.js';
import { expectFinishedScreen } from '../support/screenAudit.js';
import { expectRows, getRow } from '../support/tables.js';

const UNIT = { room: '1204', ownerName: 'Ana Costa', ownerPhone: '555 0101' };

async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test("a flat is sold with arrears, which stay the seller's", async ({
  community: { manager },
  openApp,
}) => {
  const { id: unitId } = await createTestUnit(manager, UNIT);
  await createTestBill(manager, { unitId, period: '2026-11' });
  const page = await openApp(manager, { path: `units/${unitId}` });
  await chooseMenuAction(page, 'Edit unit');
  await getField(page, /^Owner/).fill('Ben Ito');
  await getButton(page, 'Save').click();
  await expect(
    getText(page, /^Choose whether this corrects/).first(),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Change the owner' }).click();
  await getDialogButton(page, 'Change owner').click();
  await expect(
    getButton(page, /^Ana Costa Former owner.*Owes \$500.00/),
  ).toBeVisible();
  await expect
    .poll(() => manager.get(`/units/${unitId}`))
    .toMatchObject({ ownerName: 'Ben Ito', ownerPhone: null });

  await createTestBill(manager, { unitId, item: 'Water', amountCents: 4000 });
  await getButton(page, /^Ben Ito Owner.*Owes \$40.00/).click();
  await chooseMenuAction(page, /^Print demand notice/);
  await expect(getPrintedPage(page)).toContainText(
    /Ben Ito[^]*Total\s*\$40.00/,
  );
  await expect(getPrintedPage(page)).not.toContainText(/Ana|500/);
  await getButton(page, 'Statement').click();
  await getButton(page, 'Share or print').click();
  await expect(getPrintedPage(page)).toContainText(/Closing balance\s*\$40.00/);
  await expect(getPrintedPage(page)).not.toContainText(/Ana|500/);

  await page.goto('collection?search=costa');
  await expect(getText(page, 'Ana Costa · Former owner')).toBeVisible();
  await getButton(page, 'Collect').click();
  await getButton(page, 'Record $500.00').click();
  await expect
    .poll(() => manager.get('/bills'))
    .toMatchObject([
      { debtorName: 'Ben Ito', status: 'unpaid' },
      { debtorName: 'Ana Costa', status: 'paid' },
    ]);
});

test("a year is paid ahead offline, and next month's bill arrives paid", async ({
  community: { manager, clerk },
  openApp,
}) => {
  const { id: unitId } = await createTestUnit(manager, UNIT);
  await createTestBill(manager, { unitId });
  const { id: residentId } = await manager.post('/residents', {
    unitId,
    role: 'tenant',
    name: 'Mei Wong',
  });
  for (const item of ['Parking', 'Water']) {
    await createTestBill(manager, {
      unitId,
      residentId,
      item,
      amountCents: 4000,
    });
  }
  const page = await openApp(clerk, { path: `units/${unitId}` });
  await getButton(page, 'Record payment').click();
  await page.getByRole('radio', { name: /^Mei Wong/ }).click();
  await page.getByRole('checkbox', { name: /Parking/ }).click();
  await getButton(page, 'Record $40.00').click();
  await getButton(page, 'Done').click();

  await setOffline(page, true);
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('6500');
  await getDialogButton(page, /^Record/).click();
  await expect(
    getText(page, 'This is more than the balance of $500.00.'),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: /^Advance payment/ }).click();
  await getButton(page, 'Record $6,500.00').click();
  await expect(getButton(page, 'Advance payment $6,000.00')).toBeVisible();
  await getButton(page, 'Done').click();

  await manager.post('/bills/generate', {
    period: '2027-02',
    item: 'Property fee',
    amountCents: 50000,
  });
  await setOffline(page, false);
  await expect(
    getButton(page, /^Feb 2027 Property fee.* Paid$/i),
  ).toBeVisible();
  await expect(getButton(page, /^Ana Costa.*Credit \$5,500.00/)).toBeVisible();
  expect(await manager.get('/bills?status=open')).toMatchObject([
    { item: 'Parking', paidCents: 0 },
  ]);
});

test('at a desk, Collection sorts by debt and age and warns of a repeated reference, and an import asks about names', async ({
  community: { manager, accountant },
  openApp,
}) => {
  for (const [room, period, amountCents] of [
    ['101', '2026-12', 30100],
    ['102', '2026-06', 10100],
    ['103', '2026-09', 90100],
  ]) {
    const { id: unitId } = await createTestUnit(manager, {
      room,
      ownerName: `Owner ${room}`,
    });
    const bill = await createTestBill(manager, { unitId, period, amountCents });
    await sendPayment(manager, bill, 100, {
      method: 'bank-transfer',
      reference: `TRX-${room}`,
    });
  }
  const page = await openApp(accountant, {
    path: 'collection',
    viewport: { width: 1280, height: 800 },
  });
  await expect(
    getText(page, 'Overdue $1,300.00 · Total $1,300.00'),
  ).toBeVisible();
  const firstRow = page.locator('[aria-rowindex="2"]');
  for (const [sort, room] of [
    ['-oldest', '102'],
    ['-balance', '103'],
  ]) {
    await page.goto(`collection?sort=${sort}`);
    await expect(firstRow).toContainText(`Owner ${room}`);
  }
  await firstRow.click();
  await getButton(page, 'Collect $900.00').click();
  await page
    .getByRole('combobox', { name: 'Method' })
    .selectOption('Bank transfer');
  await getField(page, /^Reference/).fill('trx 101');
  await expect(
    getText(page, /R000001 · Tower 3 · 101 already has/),
  ).toBeVisible();

  await page.goto('import');
  await chooseSpreadsheet(
    page,
    'units.csv',
    'Building,Room,Owner\nTower 3,101,Ana Costa\nTower 3,102,Ben Ito',
  );
  await expect(getButton(page, /^Import 2/)).toBeDisabled();
  await page.getByRole('radio', { name: 'Some of each' }).click();
  await page.getByRole('checkbox', { name: /Ben Ito/ }).click();
  await expect(getText(page, /^Another person/)).toBeVisible();
  await getButton(page, /^Import 2/).click();
  await expect
    .poll(async () =>
      (await manager.get('/residents')).map(({ name }) => name).sort(),
    )
    .toEqual(['Ana Costa', 'Ben Ito', 'Owner 102', 'Owner 103']);
});

test('at a desk, the manager counts cash from a table, and opens the handover beside it', async ({
  community: { manager, clerk },
  openApp,
}) => {
  await sendPayment(clerk, await createTestBill(manager), 50000);
  const page = await openApp(manager, {
    path: 'handover',
    viewport: DESK_VIEWPORT,
  });
  const getEntry = name =>
    getButton(page.getByRole('region', { name }), /^R000001/);
  await getText(getRow(page, '$500.00'), clerk.user.name).click();
  await expect(getEntry('Cash held')).toBeVisible();
  await expectFinishedScreen(page, 'Cash held');
  await getButton(getRow(page, '$500.00'), 'Count cash').click();
  await getField(page, 'Cash counted').fill('495');
  await getDialogButton(page, 'Record handover').click();
  await expect(getText(page, 'Nothing to hand over')).toBeVisible();
  await page.getByRole('tab', { name: 'Past handovers' }).click();
  await expectRows(page, ['495.00']);
  await getText(getRow(page, '$495.00'), clerk.user.name).click();
  await expect(getEntry('Handover')).toBeVisible();
});
