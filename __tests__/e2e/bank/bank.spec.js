import { BANK_HEADER } from '../../support/modules/bank.js';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import { createCsv } from '../../support/modules/spreadsheets.js';
import { expect, getButton, getText, test } from '../support/fixtures.js';
import { chooseSpreadsheet } from '../support/imports.js';

const FILE = createCsv([
  BANK_HEADER,
  ['03/04/2026', 'L ROSSI', 't3 101', '600.00'],
  ['03/04/2026', 'OAK LETTINGS', '3-101 and 102', '90.00'],
  ['04/04/2026', 'BANK', 'INTEREST', '3.12'],
  ['04/04/2026', 'CITY LIFTS', 'Invoice 7', '-80.00'],
]);

test('an accountant imports a bank file, posts it despite a lost response, splits a line and marks another', async ({
  community: { manager, accountant },
  openApp,
}) => {
  const unit = await createTestUnit(manager, { room: '101' });
  const neighbour = await createTestUnit(manager, { room: '102' });
  await createTestBill(manager, { unitId: neighbour.id, amountCents: 2000 });
  await createTestBill(manager, { unitId: unit.id });
  const page = await openApp(accountant, { path: 'month-end?step=bank' });
  await page.setViewportSize({ width: 1280, height: 800 });
  const getGroup = name => page.getByRole('radio', { name, exact: true });

  await getButton(page, 'Import bank file').click();
  await chooseSpreadsheet(page, 'april.csv', FILE);
  await page.getByRole('radio', { name: /day first/ }).click();
  await getButton(page, 'Import 3 rows').click();
  await getButton(page, 'See bank lines').click();
  await expect(getGroup('All 3 · $693.12')).toBeVisible();
  await expect(
    getText(page, '$100.00 to credit · Settles 1 bill'),
  ).toBeVisible();

  // Without a sync, the screen does not learn that the first request took effect.
  await page.route('**/sync*', route => route.abort());
  await page.route(
    '**/bank-lines/post',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const postButton = getButton(page, 'Post 1 matched · $600.00');
  await postButton.click();
  await expect(
    page.getByRole('alert').filter({ hasText: /needs a connection/ }),
  ).toBeVisible();
  await postButton.click();
  await expect(getText(page, '1 line posted: $600.00')).toBeVisible();
  await page.unroute('**/sync*');

  await getButton(page, 'Choose unit').first().click();
  const pane = page.getByRole('region', { name: 'Bank line' });
  await pane.getByRole('radio', { name: 'Tower 3 · 102' }).click();
  await getButton(pane, 'Split with another unit').click();
  const amounts = pane.getByRole('textbox', { name: 'Amount' });
  await expect(amounts.first()).toHaveValue('20.00');
  await amounts.first().fill('30');
  await pane.getByRole('radio', { name: 'Tower 3 · 101' }).click();
  await expect(amounts.last()).toHaveValue('60.00');
  await getButton(pane, 'Post').click();
  await expect(getGroup('Posted 2 · $690.00')).toBeVisible();

  await getButton(page, 'Choose unit').click();
  await getButton(pane, 'Not a fee').click();
  await expect(getGroup('Not a fee 1 · $3.12')).toBeVisible();
  expect(
    (await manager.get('/receipts'))
      .map(each => `${each.paidOn} ${each.amountCents}`)
      .sort(),
  ).toEqual(['2026-04-03 3000', '2026-04-03 6000', '2026-04-03 60000']);
});
