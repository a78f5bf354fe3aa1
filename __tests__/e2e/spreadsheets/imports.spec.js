import { readFile } from 'node:fs/promises';
import { editTestMember } from '../../support/modules/accounts.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import {
  createWorkbook,
  parseCsv,
} from '../../support/modules/spreadsheets.js';
import {
  expect,
  getButton,
  getText,
  setServerReachable,
  test,
} from '../support/fixtures.js';
import { chooseSpreadsheet, getOutcomeTab } from '../support/imports.js';

async function clickDownload(button) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.click(),
  ]);
  return download;
}

test('a manager corrects the sheet, a column and the date order, and skips a damaged row', async ({
  community: { manager },
  openApp,
}) => {
  await manager.post('/devices', {
    code: 'P-1',
    name: 'Pump',
    locationText: 'Roof',
  });
  const workbook = await createWorkbook({
    Lifts: [
      ['Asset Tag', 'Name', 'Location', 'Category'],
      ['L-1', 'Lift', 'Tower 1', 'Lift'],
    ],
    Pumps: [
      ['Pump register'],
      ['Asset Tag', 'What', 'Location', 'Last service', 'Supplier'],
      ['P-1', 'Pump', 'Basement', 'N/A', 'Acme'],
      ['P-2', 'Booster pump', 'Tower 2', '1/2/23'],
      ['6.37702E+15', 'Sump pump'],
    ],
  });
  const page = await openApp(manager);
  await getButton(page, 'All pages').click();
  await getButton(page, 'Import').click();
  await page.getByRole('tab', { name: 'Devices' }).click();
  const template = await clickDownload(getButton(page, /^Download a template/));
  expect(template.suggestedFilename()).toBe('Devices template.xlsx');

  await chooseSpreadsheet(
    page,
    'old.xls',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  );
  await expect(getText(page, /save it as XLSX/)).toBeVisible();

  await chooseSpreadsheet(page, 'assets.xlsx', workbook);
  await expect(getOutcomeTab(page, 'New', 1)).toBeVisible();
  await page.getByRole('radio', { name: 'Pumps' }).click();
  await expect(getOutcomeTab(page, 'Refused', 2)).toBeVisible();
  await getButton(page, 'Name: Choose').click();
  await page.getByRole('radio', { name: /^What/ }).click();
  await expect(
    getText(page, 'Left out, and not stored: Supplier'),
  ).toBeVisible();
  await page.getByRole('radio', { name: /day first/ }).click();

  await expect(getOutcomeTab(page, 'Refused', 1)).toBeVisible();
  await expect(getText(page, 'Row 5')).toBeVisible();
  await expect(getText(page, /shortened this long number/)).toBeVisible();
  await getOutcomeTab(page, 'To update', 1).click();
  await expect(getText(page, 'Location: Roof → Basement')).toBeVisible();
  await getOutcomeTab(page, 'New', 1).click();
  await expect(
    getText(page, 'Booster pump · Tower 2 · 1 Feb 2023'),
  ).toBeVisible();
  expect(await manager.get('/devices')).toHaveLength(1);

  const confirmButton = getButton(page, 'Skip 1 refused, import 2 rows');
  await setServerReachable(page, false);
  await confirmButton.click();
  await expect(getText(page, /needs a connection/)).toBeVisible();
  await setServerReachable(page, true);
  await confirmButton.click();
  await expect(getText(page, 'Import finished')).toBeVisible();
  await getButton(page, 'See devices').click();
  await expect(getText(page, 'Booster pump')).toBeVisible();
});

test('a manager names the building, finds the last row, explains a status and archives a unit', async ({
  community: { manager },
  openApp,
}) => {
  const lines = Array.from(
    { length: 1001 },
    (_line, index) => `${index + 1},Owner ${index + 1}`,
  );
  const page = await openApp(manager, { path: 'import' });
  await chooseSpreadsheet(
    page,
    'flats.csv',
    ['Flat,Owner', ...lines, 'Total,1001'].join('\n'),
  );
  await getButton(page, 'Building: Choose').click();
  await page.getByRole('radio', { name: /^Same for every row/ }).click();
  await page.getByRole('textbox', { name: 'Building' }).fill('Elm Court');
  await getButton(page, 'Done').click();
  await expect(getOutcomeTab(page, 'New', '1,001')).toBeVisible();
  await getButton(page, 'Last page').click();
  await expect(getText(page, 'Elm Court · 1001')).toBeVisible();
  await getOutcomeTab(page, 'Skipped', 1).click();
  await expect(getText(page, 'A total, not a record.')).toBeVisible();

  await getButton(page, 'Remove this file').click();
  await page.getByRole('tab', { name: 'Devices' }).click();
  await chooseSpreadsheet(
    page,
    'plant.csv',
    'Code,Name,Status\nP-1,Pump,Sold\nP-2,Fan,Sold',
  );
  await getButton(page, 'Sold (2 rows): Choose').click();
  await page.getByRole('radio', { name: 'Retired' }).click();
  await expect(getText(page, 'Fan · Retired')).toBeVisible();

  const unit = await createTestUnit(manager);
  await page.goto(`units/${unit.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Archive unit').click();
  await page
    .getByRole('dialog', { name: /^Archive Tower 3/ })
    .getByRole('button', { name: 'Archive unit' })
    .click();
  await expect(getText(page, /^This unit is archived/)).toBeVisible();
  await expect.poll(() => manager.get('/units')).toEqual([]);
});

test('the audit log words staff changes, voids, reversals and exports', async ({
  community: { manager, guard, clerk },
  openApp,
}) => {
  await editTestMember(manager, guard, { roles: ['repair', 'security'] });
  await editTestMember(manager, clerk, { status: 'removed' });
  const member = await manager.post('/members', {
    name: 'Sam Reed',
    phone: '2025550150',
    roles: ['security'],
  });
  await manager.post(`/members/${member.id}/passcode`);
  const unit = await createTestUnit(manager, {
    room: '1204',
  });
  const bill = await createTestBill(manager, { unitId: unit.id });
  const payment = (await sendPayment(manager, bill, 20000)).body.data;
  await manager.post(`/payments/${payment.id}/reverse`, {
    reason: 'Wrong unit',
  });
  await manager.post(`/bills/${bill.id}/void`, {
    version: bill.version,
    reason: 'Billed twice',
  });
  await manager.post('/devices', { code: 'P-1', name: '水泵' });

  const page = await openApp(manager, { path: 'devices' });
  await getButton(page, 'Export').click();
  const download = await clickDownload(getButton(page, /^CSV file/));
  expect(parseCsv(await readFile(await download.path()))).toMatchObject([
    { Code: 'P-1', Name: '水泵' },
  ]);

  await page.goto('audit-log');
  await expect(getText(page, 'Exported devices as CSV')).toBeVisible();
  await expect(
    getText(page, /^Voided .*Tower 3 · 1204.*Billed twice$/),
  ).toBeVisible();
  await expect(
    getText(page, `Reversed receipt ${payment.receiptNo}`),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Staff' }).click();
  await expect(getText(page, 'Exported devices as CSV')).toBeHidden();
  for (const text of [
    'Issued a passcode for Sam Reed',
    'Removed Amina Yusuf',
    'Security guard → Repair technician, Security guard',
  ]) {
    await expect(getText(page, text)).toBeVisible();
  }
});
