import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import { getOutcome } from '../../support/responses.js';
import {
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';
import {
  getDialogButton,
  getField,
  getPrintedPage,
} from '../support/locators.js';
import { startTapCounter } from '../support/tapCounter.js';

const UNIT = {
  room: '1204',
  ownerName: 'Elena <b>Chen</b>',
  ownerPhone: '202 555 0155',
};

async function submitPayment(page, amount) {
  await getField(page, 'Amount').fill(amount);
  await getDialogButton(page, /^Record/).click();
}

test('acceptance check 10: a bill goes partial and then paid, with two receipts, and takes no more', async ({
  community: { manager, clerk },
  openApp,
}) => {
  const bill = await createTestBill(manager);
  const page = await openApp(clerk, { path: `bills/${bill.id}` });
  const officePage = await openApp(manager, { path: `bills/${bill.id}` });
  await getButton(officePage, 'Record payment').click();

  await getButton(page, 'Record payment').click();
  await submitPayment(page, '200.00');
  await expect(getText(page, /^R000001$/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, /^Partial/)).toBeVisible();

  await getButton(page, 'Record payment').click();
  await expect(getField(page, 'Amount')).toHaveValue('300.00');
  await submitPayment(page, '300.01');
  await expect(
    getText(page, 'This is more than the balance of $300.00.'),
  ).toBeVisible();
  await submitPayment(page, '300,00');
  await expect(getText(page, /^R000002$/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, /^Paid$/)).toBeVisible();
  await expect(getButton(page, /R00000[12]/)).toHaveCount(2);
  await expect(getButton(page, 'Record payment')).toBeHidden();

  await expect(
    getText(officePage.getByRole('dialog'), '$0.00').first(),
  ).toBeVisible();
  await submitPayment(officePage, '1');
  await expect(
    getText(officePage, 'This bill is already paid in full.'),
  ).toBeVisible();
  expect(getOutcome(await sendPayment(clerk, bill, 100))).toBe('422 bill_paid');
});

test('two clerks take the same bill offline, and the manager settles the exception and the cash', async ({
  community: { manager, clerk, secondClerk },
  openApp,
}) => {
  const bill = await createTestBill(manager);
  const pages = [];
  for (const client of [clerk, secondClerk]) {
    const page = await openApp(client, { path: 'collection' });
    await getButton(page, 'Collect').click();
    await setOffline(page, true);
    await getButton(page, 'Record $500.00').click();
    await expect(getText(page, /^T(-[0-9A-F]{4}){3}$/)).toBeVisible();
    pages.push(page);
  }
  await setOffline(pages[0], false);
  await expect(getText(pages[0], 'R000001')).toBeVisible();
  await setOffline(pages[1], false);
  await expect(getButton(pages[1], /^Passed to the manager/)).toBeVisible();

  const page = await openApp(manager, { path: 'supervision' });
  await getButton(page, 'Settle').click();
  await expect(getText(page, /The bill was already paid/)).toBeVisible();
  expect(await manager.get(`/bills/${bill.id}`)).toMatchObject({
    status: 'paid',
    payments: [{ collectorId: clerk.id }],
  });
  expect(await manager.get('/payment-exceptions')).toMatchObject([
    { collectorId: secondClerk.id, amountCents: 50000 },
  ]);
  await createTestBill(manager, {
    unitId: bill.unitId,
    period: '2027-02',
    amountCents: 30000,
  });
  await getButton(page, 'Apply to a bill').click();
  await page.getByRole('radio', { name: /Feb 2027/ }).click();
  await getButton(page, 'Apply').click();
  await getButton(page, 'Record refund').click();
  await getDialogButton(page, 'Record refund').click();
  await expect
    .poll(() => manager.get('/payment-exceptions'))
    .toMatchObject([{ appliedCents: 30000, refundedCents: 20000 }]);

  await page.goto('handover');
  await getButton(
    page.getByRole('group', { name: 'Hannah Berg' }),
    'Count cash',
  ).click();
  await getField(page, 'Cash counted').fill('295');
  await getButton(page, 'Record handover').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getText(page, '$5.00 short')).toBeVisible();
  await getButton(page, /\$5.00 short/).click();
  await expect(getButton(page, /^T-.*\$(500|200).00/)).toHaveCount(2);
  await pages[0].goto('handover');
  await expect(
    pages[0].getByRole('group', { name: 'Amina Yusuf' }),
  ).toContainText('Cash$500.00');
});

test("a clerk collects a unit's balance in at most 4 taps, and a double tap pays once", async ({
  community: { manager, clerk },
  openApp,
}) => {
  const { id: unitId } = await createTestUnit(manager, UNIT);
  for (const period of ['2026-12', '2027-01']) {
    await createTestBill(manager, { unitId, period, collectorId: clerk.id });
  }
  const otherBill = await createTestBill(manager, { collectorId: clerk.id });
  const page = await openApp(clerk);
  const getTapCount = await startTapCounter(page);
  await getButton(page, /^Collection tasks 2/).click();
  await page.getByRole('searchbox').click();
  await page.getByRole('searchbox').fill('3-1204');
  await expect(getButton(page, 'Collect')).toHaveCount(1);
  await getButton(page, 'Collect').click();
  await getButton(page, 'Record $1,000.00').click();
  await expect(getText(page, /^R000001$/)).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);

  await getButton(page, 'Share or print').click();
  for (const text of [
    'Riverside Gardens',
    'Tower 3 · 1204',
    UNIT.ownerName,
    'Dec 2026 Property fee',
    '$1,000.00',
    'Cash',
    'Amina Yusuf',
    '$0.00',
  ]) {
    await expect(getPrintedPage(page)).toContainText(text);
  }

  await page.goto(`bills/${otherBill.id}`);
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('100');
  await getButton(page, 'Record $100.00').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(getText(page, /^R000002$/)).toBeVisible();
  await expect(getText(page, /unsynced/)).toBeHidden();
  expect(await manager.get(`/bills/${otherBill.id}`)).toMatchObject({
    paidCents: 10000,
  });
});

test('a manager adds a unit, bills it by area, reverses its payment and voids the bill', async ({
  community: { manager, clerk },
  openApp,
}) => {
  const page = await openApp(manager, { path: 'units' });
  await getButton(page, 'New unit').click();
  await getField(page, 'Building').fill('Tower 3');
  await getField(page, 'Room').fill('1204');
  await getField(page, 'Floor area in m²').fill('89,3');
  await getButton(page, 'Save').click();
  await expect.poll(() => manager.get('/units')).toHaveLength(1);

  await page.goto('bills');
  await getButton(page, 'Add bills').click();
  await getButton(page, /^Generate bills/).click();
  await getField(page, 'Period').fill('2027-13');
  await page.getByRole('radio', { name: 'By floor area' }).click();
  await getField(page, 'Rate per m²').fill('2.355');
  await getButton(page, 'Preview').click();
  await expect(getText(page, /a month from 1 to 12/)).toBeVisible();
  await getField(page, 'Period').fill('2027-1');
  await getButton(page, 'Preview').click();
  await expect(getText(page, '$210.30')).toBeVisible();
  await getButton(page, 'Create 1 bill').click();

  await getButton(page, 'Assign collectors').click();
  await getButton(page, /^Select bills/).click();
  await page.getByRole('checkbox', { name: /Tower 3 · 1204/ }).click();
  await getButton(page, 'Assign 1 bill').click();
  await page.getByRole('radio', { name: 'Amina Yusuf' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => manager.get('/bills'))
    .toMatchObject([{ collectorId: clerk.id }]);

  await sendPayment(clerk, (await manager.get('/bills'))[0], 1000);
  await getButton(page, /Tower 3 · 1204/).click();
  await getButton(page, /R000001/).click();
  await getButton(page, 'Reverse payment').click();
  await getField(page, 'Reason').fill('Wrong unit');
  await getDialogButton(page, 'Reverse payment').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /R000002.*-\$10.00/)).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit bill').click();
  await getField(page, 'Amount').fill('200');
  await getButton(page, 'Save').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Void bill').click();
  await getField(page, 'Reason').fill('Waived');
  await getDialogButton(page, 'Void bill').click();
  await expect
    .poll(() => manager.get('/bills'))
    .toMatchObject([{ status: 'void', amountCents: 20000 }]);
});

test('a clerk records a promise, prints a demand notice and raises an order for a unit', async ({
  community: { manager, clerk, guard },
  openApp,
}) => {
  const { id: unitId } = await createTestUnit(manager, UNIT);
  await createTestBill(manager, { unitId });
  const page = await openApp(clerk, { path: `units/${unitId}` });
  await getButton(page, 'Visit').click();
  await page.getByRole('radio', { name: 'Promised to pay' }).click();
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Promised for/).first()).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, /^Print demand notice/).click();
  await expect(getPrintedPage(page)).toContainText(/Total\s*\$500.00/);
  await getButton(page, 'More actions').click();
  await getButton(page, /^New order/i).click();
  await expect(getField(page, /^Location/)).toHaveValue('Tower 3 · 1204');
  await expect(getField(page, /^Resident.*name/)).toHaveValue(UNIT.ownerName);

  const guardPage = await openApp(guard, { path: 'orders/new' });
  await getField(guardPage, /^Title/).fill('Door left open');
  await getField(guardPage, /^Unit/).fill('3-1204');
  await getButton(guardPage, 'Tower 3 · 1204').click();
  await getButton(guardPage, 'Save').click();
  await expect
    .poll(() => manager.get('/orders'))
    .toMatchObject([
      { unitId, locationText: 'Tower 3 · 1204', residentName: null },
    ]);
});

test('a clerk without units is shown those with no collector, and money that is with the manager', async ({
  community: { manager, clerk, secondClerk },
  openApp,
}) => {
  const bill = await createTestBill(manager);
  await createTestBill(manager, { collectorId: secondClerk.id });
  await sendPayment(secondClerk, bill, 60000, {
    temporaryReceiptNo: 'T-0000-0000-0001',
  });
  const page = await openApp(clerk);
  await getButton(page, /^Collection tasks 1/).click();
  await expect(getText(page, '1 account · $500.00 outstanding')).toBeVisible();
  await expect(getText(page, /already paid \$600.00/)).toBeVisible();
  await getButton(page, 'Collect').click();
  await expect(page.getByRole('dialog')).toContainText(
    'already paid $600.00 that is still with the manager',
  );
});
