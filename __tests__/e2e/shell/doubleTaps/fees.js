import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../../support/modules/fees.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSubmitButton, openMenuAction } from './controls.js';

export const FEE_CASES = {
  async 'units, bills and receipts'({ manager }, openApp) {
    const unit = await createTestUnit(manager, { ownerName: 'Mr Wu' });
    const bill = await createTestBill(manager, { unitId: unit.id });
    const { page, doubleTap } = await openApp(manager, `bills/${bill.id}`);
    await getButton(page, 'Record payment').click();
    await doubleTap(getSubmitButton(page));
    await getButton(page, 'Reverse payment').click();
    await fillField(page, 'Reason', 'Wrong unit');
    await doubleTap(getSubmitButton(page));
    await getButton(page, 'Done').click();
    await openMenuAction(page, /^Adjust bill/);
    await fillField(page, 'Amount', '10');
    await fillField(page, 'Reason', 'Goodwill');
    await doubleTap(getSubmitButton(page));
    await openMenuAction(page, /^Assign collector/);
    await page.getByRole('radio', { name: 'Amina Yusuf' }).click();
    await doubleTap(getSubmitButton(page));
    await openMenuAction(page, /^Void bill/);
    await fillField(page, 'Reason', 'Waived');
    await doubleTap(getSubmitButton(page));

    await page.goto(`units/${unit.id}`);
    await openMenuAction(page, /^New bill/);
    await fillField(page, 'Item', 'Parking');
    await fillField(page, 'Amount', '20');
    await doubleTap(getButton(page, 'Save'));
    await getButton(page, 'Visit').click();
    await doubleTap(getSubmitButton(page));
    await getButton(page, 'Add resident').click();
    await fillField(page, 'Name', 'Ms Li');
    await doubleTap(getButton(page, 'Save'));
    await openMenuAction(page, /^Edit unit/);
    await fillField(page, 'Room', '1204');
    await doubleTap(getButton(page, 'Save'));
    await openMenuAction(page, /^Change owner/);
    await fillField(page, 'New owner', 'Mrs Chen');
    await doubleTap(getSubmitButton(page));
  },

  async 'exceptions, credit and cash'({ manager, clerk }, openApp) {
    const bill = await createTestBill(manager);
    for (const temporaryReceiptNo of ['T-1', 'T-2', 'T-3']) {
      await sendPayment(clerk, bill, bill.amountCents, { temporaryReceiptNo });
    }
    await createTestBill(manager, {
      unitId: bill.unitId,
      item: 'Parking',
      amountCents: 2000,
    });
    const [firstPath, secondPath] = (
      await manager.get('/payment-exceptions')
    ).map(({ id }) => `payment-exceptions/${id}`);
    const { page, doubleTap } = await openApp(manager, firstPath);
    for (const action of ['Apply to a bill', 'Record refund']) {
      await getButton(page, action).click();
      await doubleTap(getSubmitButton(page));
    }
    await page.goto(secondPath);
    await getButton(page, /^Keep as credit/).click();
    await doubleTap(getSubmitButton(page));

    await page.goto(`accounts/${bill.residentId}`);
    await openMenuAction(page, /^Refund credit/);
    await fillField(page, 'Reason', 'Paid twice');
    await doubleTap(getSubmitButton(page));
    await page.goto('handover');
    await getButton(page, 'Count cash').first().click();
    await fillField(page, 'Cash counted', '500');
    await doubleTap(getSubmitButton(page));
  },
};
