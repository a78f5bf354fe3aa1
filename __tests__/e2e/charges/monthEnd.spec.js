import { BANK_HEADER } from '../../support/modules/bank.js';
import { createTestMeter, postReading } from '../../support/modules/charges.js';
import { createTestUnit, postVersioned } from '../../support/modules/fees.js';
import { createCsv } from '../../support/modules/spreadsheets.js';
import { fillField, getSheetButton } from '../shell/doubleTaps/controls.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  openDeskPage,
  setOffline,
  test,
} from '../support/fixtures.js';
import { chooseSpreadsheet } from '../support/imports.js';
import { chooseOption } from '../support/locators.js';

// Flat n of 60 is Tower 1 · 100 + n. It has 50 + n m², and uses n / 2 m³ of water.
const createFile = (header, listCells) =>
  createCsv([
    ['Building', 'Room', ...header],
    ...Array.from({ length: 60 }, (_row, index) => [
      'Tower 1',
      101 + index,
      ...listCells(index + 1),
    ]),
  ]);

/*
 * Management fee: 4,830 m² × 2.80 = 13,524.00, less 30% of vacant flat 2's 145.60 = 13,480.32.
 * Parking: flats 1 and 3 at 120.00 = 240.00. Lift, for the quarter: 60 × 45.00 = 2,700.00.
 * Water: 915 m³, and 4 m³ on flat 4's new meter, × 3.50 = 3,216.50.
 * Flat 5 is sold on 16 January. The buyer owes 16/31 of 154.00 and 75/90 of 45.00: 79.48 + 37.50.
 */
const EXPECTED_PREVIEW = [
  'Lift61$2,700.00$0.00',
  'Management fee61$13,480.32$0.00',
  'Parking2$240.00$0.00',
  'Water60$3,216.50$0.00',
  'Total184$19,636.82$0.00',
];
// Flat 1 owes 309.55, flat 6 owes 212.30 and flat 10 owes 230.50.
const TRANSFERS = [
  ['2027-01-20', 'OAK LETTINGS', 'tower 1 flat 101', '309.55'],
  ['2027-01-22', 'ELM LTD', 't1 106 fee+water', '500.00'],
  ['2027-01-29', 'ASH LTD', '1-110', '100.00'],
];

const openStep = (page, name) => page.getByRole('tab', { name }).click();

async function importFile(page, content, rowCount) {
  await chooseSpreadsheet(page, 'list.csv', content);
  await getButton(page, new RegExp(`^Import ${rowCount} rows?$`)).click();
  await getButton(page, /^See /).click();
}

async function addCharge(page, name, [rateLabel, rate], choices, completeForm) {
  await getButton(page, 'New charge').click();
  await fillField(page, 'Name', name);
  for (const choice of choices) {
    await chooseOption(page, choice);
  }
  await fillField(page, rateLabel, rate);
  await completeForm?.();
  await getButton(page, 'Save').click();
}

const dropNextResponse = (page, path) =>
  page.route(`**/${path}`, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

test('a new community bills, collects and closes its first month', async ({
  server,
  openApp,
}) => {
  test.slow();
  server.clock.setNow('2027-01-04T09:00:00Z');
  const { manager, accountant } = await server.createCommunity();
  const page = await openApp(accountant, {
    path: 'import?entity=units',
    viewport: DESK_VIEWPORT,
  });
  await importFile(
    page,
    createFile(['Owner', 'Floor area'], flat => [`Owner ${flat}`, 50 + flat]),
    60,
  );

  await openDeskPage(page, 'Fees', 'Charges');
  await addCharge(
    page,
    'Management fee',
    ['Rate per m²', '2,80'],
    ['By floor area'],
  );
  await addCharge(
    page,
    'Water',
    ['Rate per m³', '3.5'],
    ['By meter', 'Tenant'],
  );
  await addCharge(page, 'Lift', ['Amount', '$45'], ['Quarterly']);
  await addCharge(
    page,
    'Parking',
    ['Amount', '120'],
    ['Some buildings'],
    async () => {
      await getButton(page, /^Single units/).click();
      for (const name of ['Tower 1 · 101', 'Tower 1 · 103']) {
        await page.getByRole('checkbox', { name }).click();
      }
      await getButton(page, 'Done').click();
    },
  );
  await getText(page, 'Management fee').click();
  await getButton(page, 'Add quantity or discount').click();
  await getButton(page, /^Unit:/).click();
  await chooseOption(page, 'Tower 1 · 102');
  await fillField(page, 'Discount in %', '30');
  await fillField(page, 'Last month', '2027/3');
  await fillField(page, 'Reason', 'Vacant');
  await getButton(page, 'Save').click();
  await expect(
    getText(page, 'Vacant · 30% off · until Mar 2027'),
  ).toBeVisible();

  await openDeskPage(page, 'Fees', 'Month-end');
  await openStep(page, 'Read the meters');
  await getButton(page, 'Import meters').click();
  await importFile(
    page,
    createFile(['Meter no', 'Last reading'], flat => [`W-${flat}`, 100]),
    60,
  );
  // Import takes readings once the list has its meters.
  await expect(getText(page, 'Tower 1 · 104')).toBeVisible();
  await getButton(page, 'Import').click();
  await importFile(
    page,
    createFile(['Reading'], flat => [100 + flat / 2]),
    60,
  );
  await getText(page, 'Tower 1 · 104').click();
  await getButton(page, 'Replace meter').click();
  await fillField(page, "Old meter's last value", '102');
  await fillField(page, "New meter's serial no.", 'N-4');
  await getSheetButton(page, 'Save').click();
  await getButton(page, 'Record reading').click();
  await fillField(page, 'Reading', '4');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => manager.get('/meters?search=N-4'))
    .toMatchObject([{ lastValue: 4 }]);

  const [sold] = await manager.get('/units?search=1-105');
  await postVersioned(manager, `/units/${sold.id}`, 'owner-changes', {
    name: 'Buyer',
    fromDate: '2027-01-16',
  });
  await openDeskPage(page, 'Fees', 'Month-end');
  await openStep(page, 'Bill January');
  await expect(
    page
      .getByRole('table', { name: 'Preview' })
      .getByRole('row')
      .filter({ hasText: '$' }),
  ).toHaveText(EXPECTED_PREVIEW);
  await dropNextResponse(page, 'billing-runs');
  await getButton(page, 'Create 184 bills · $19,636.82').click();
  await expect(getText(page, /^184 bills · \$19,636.82$/)).toBeVisible();
  await expect(getButton(page, /^Create/)).toBeHidden();

  server.clock.setNow('2027-02-01T09:00:00Z');
  await page.goto('month-end?step=bank');
  for (const [rows, newCount] of [
    [TRANSFERS.slice(0, 2), 2],
    [TRANSFERS.slice(1), 1],
  ]) {
    await getButton(page, 'Import bank file').click();
    await importFile(page, createCsv([BANK_HEADER, ...rows]), newCount);
    await getButton(page, new RegExp(`^Post ${newCount} matched`)).click();
    await expect(
      getText(page, new RegExp(`^${newCount} lines? posted`)),
    ).toBeVisible();
  }
  expect(await manager.get('/credits')).toMatchObject([
    { remainingCents: 28770 },
  ]);

  await openStep(page, 'Close January');
  await getButton(page, 'Close the books').click();
  await getSheetButton(page, 'Close the books').click();
  await expect(
    page.getByRole('tab', { name: 'Close January · Closed' }),
  ).toBeVisible();
  await expect(getButton(page, 'Reopen')).toBeHidden();
  await manager.post('/receipts', {
    unitId: sold.id,
    amountCents: 100,
    method: 'bank-transfer',
    paidOn: '2027-01-30',
  });
  await page.reload();
  await expect(page.getByRole('group', { name: 'Total' })).toHaveText(
    'Opening$0.00Billed$19,636.82Adjusted$0.00Received$909.55Refunded$0.00Closing$18,727.27',
  );
  await expect(page.getByRole('row').filter({ hasText: 'Buyer' })).toHaveText(
    /\$116\.98$/,
  );
  await chooseOption(page, 'Fees by charge');
  await expect(page.getByRole('row').filter({ hasText: 'Water' })).toHaveText(
    /\$3,216\.50$/,
  );
});

test('a technician reads meters offline, in order, with a second look at a jump', async ({
  community: { manager, technician },
  openApp,
}) => {
  const meters = [];
  for (const room of ['1201', '1001', '901', '902']) {
    const { id: unitId } = await createTestUnit(manager, { room });
    meters.push(
      await createTestMeter(manager, {
        unitId,
        ...(meters[0] && { chargeId: meters[0].chargeId }),
      }),
    );
  }
  await postReading(manager, meters[0], 110);
  const page = await openApp(technician, { path: 'meters' });
  await setOffline(page, true);
  await getButton(page, 'Read meters').click();
  async function enterReading(room, text) {
    await expect(
      page.getByRole('heading', { name: `Tower 3 · ${room}` }),
    ).toBeVisible();
    await fillField(page, 'Reading', text);
    await getButton(page, 'Next').click();
  }
  await enterReading('901', '99');
  await expect(
    getText(page, /lower than the reading before, 100/).first(),
  ).toBeVisible();
  await enterReading('901', '121,5');
  await getButton(page, 'Previous meter').click();
  await enterReading('901', '112,5');
  await enterReading('902', '190');
  await expect(getText(page, /That is 90 m³/)).toBeVisible();
  await getButton(page, 'It is right').click();
  await postReading(manager, meters[1], 120);
  await enterReading('1001', '108');
  await expect(getText(page, 'Every meter is read')).toBeVisible();

  await setOffline(page, false);
  await expect
    .poll(async () =>
      (await manager.get('/meter-readings'))
        .map(({ value, status }) => `${value} ${status}`)
        .sort(),
    )
    .toEqual([
      '108 review',
      '110 unbilled',
      '112.5 unbilled',
      '120 unbilled',
      '190 unbilled',
    ]);
});

test('generating bills reports the true count after a lost response', async ({
  community: { manager },
  openApp,
}) => {
  await createTestMeter(manager);
  const page = await openApp(manager, { path: 'bills/generate' });
  await chooseOption(page, 'Water');
  await fillField(page, 'Amount', '20');
  await getButton(page, 'Preview').click();
  const button = getButton(page, 'Create 1 bill');
  await button.waitFor();
  await dropNextResponse(page, 'bills/generate');
  await button.click();
  await expect(
    getText(page.getByRole('dialog'), /needs a connection/),
  ).toBeVisible();
  await button.click();
  await expect(getText(page, '1 bill created')).toBeVisible();
  expect(await manager.get('/bills')).toMatchObject([{ item: 'Water' }]);
});
