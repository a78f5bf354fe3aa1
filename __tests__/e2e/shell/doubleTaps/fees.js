import { recordRestore } from '@estatecrew/domain/restores/staffCheck.js';
import { importBankRows } from '../../../support/modules/bank.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../../support/modules/fees.js';
import { buildReceiptCopy } from '../../../support/modules/restores.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSubmitButton, openMenuAction } from './controls.js';

export const FEE_CASES = {
  async 'units, bills and receipts'({ manager }, openApp) {
    const unit = await createTestUnit(manager, { ownerName: 'Mr Wu' });
    const bill = await createTestBill(manager, { unitId: unit.id });
    const { page, doubleTap } = await openApp(manager, `bills/${bill.id}`);
    await openMenuAction(page, /^Edit bill/);
    await fillField(page, 'Item', 'Service fee');
    await doubleTap(getButton(page, 'Save'), 'editBill');
    await getButton(page, 'Record payment').click();
    await doubleTap(getSubmitButton(page), 'recordReceipt');
    await getButton(page, 'Reverse payment').click();
    await fillField(page, 'Reason', 'Wrong unit');
    await doubleTap(getSubmitButton(page), 'reverseReceipt');
    await getButton(page, 'Done').click();
    await openMenuAction(page, /^Adjust bill/);
    await fillField(page, 'Amount', '10');
    await fillField(page, 'Reason', 'Goodwill');
    await doubleTap(getSubmitButton(page), 'adjustBill');
    await openMenuAction(page, /^Assign collector/);
    await page.getByRole('radio', { name: 'Amina Yusuf' }).click();
    await doubleTap(getSubmitButton(page), 'assignCollector');
    await openMenuAction(page, /^Void bill/);
    await fillField(page, 'Reason', 'Waived');
    await doubleTap(getSubmitButton(page), 'voidBill');

    await page.goto(`units/${unit.id}`);
    await openMenuAction(page, /^New bill/);
    await fillField(page, 'Item', 'Parking');
    await fillField(page, 'Amount', '20');
    await doubleTap(getButton(page, 'Save'), 'createBill');
    await getButton(page, 'Visit').click();
    await doubleTap(getSubmitButton(page), 'recordVisit');
    await getButton(page, 'Add resident').click();
    await fillField(page, 'Name', 'Ms Li');
    await doubleTap(getButton(page, 'Save'), 'createResident');
    await openMenuAction(page, /^Edit unit/);
    await fillField(page, 'Room', '1204');
    await doubleTap(getButton(page, 'Save'), 'editUnit');
    await openMenuAction(page, /^Change owner/);
    await fillField(page, 'New owner', 'Mrs Chen');
    await doubleTap(getSubmitButton(page), 'changeOwner');
    await page.goto('units/edit');
    await fillField(page, 'Building', 'Tower 4');
    await fillField(page, 'Room', '101');
    await doubleTap(getButton(page, 'Save'), 'createUnit');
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
    await getButton(page, 'Apply to a bill').click();
    await doubleTap(getSubmitButton(page), 'applyException');
    await getButton(page, 'Record refund').click();
    await doubleTap(getSubmitButton(page), 'refundException');
    await page.goto(secondPath);
    await getButton(page, /^Keep as credit/).click();
    await doubleTap(getSubmitButton(page), 'creditException');

    await page.goto(`accounts/${bill.residentId}`);
    await openMenuAction(page, /^Refund credit/);
    await fillField(page, 'Reason', 'Paid twice');
    await doubleTap(getSubmitButton(page), 'refundCredit');
    await page.goto('handover');
    await getButton(
      page.getByRole('group', { name: 'Amina Yusuf' }),
      'Count cash',
    ).click();
    await fillField(page, 'Cash counted', '500');
    await doubleTap(getSubmitButton(page), 'recordHandover');
  },

  async 'bill generation, disputes and bank lines'({ manager }, openApp) {
    const unit = await createTestUnit(manager, {
      room: '101',
      ownerName: 'Mr Wu',
    });
    const { page, doubleTap } = await openApp(manager, 'bills/generate');
    await fillField(page, 'Item', 'Service fee');
    await fillField(page, 'Amount', '20');
    await getButton(page, 'Preview').click();
    await doubleTap(getSubmitButton(page), 'generateBills');
    await page.goto('collection');
    await openMenuAction(page, /^Payment instructions/);
    await fillField(page, /^How to pay/, 'At the office');
    await doubleTap(getSubmitButton(page), 'setPaymentInstructions');

    await manager.post('/visits', { unitId: unit.id, outcome: 'disputed' });
    await page.goto(`accounts/${unit.ownerId}`);
    await openMenuAction(page, /^End dispute/);
    await fillField(page, 'Reason', 'Agreed');
    await doubleTap(getSubmitButton(page), 'endDispute');
    await openMenuAction(page, /^Edit resident/);
    await fillField(page, /^Phone/, '202 555 0101');
    await doubleTap(getButton(page, 'Save'), 'editResident');

    const [line] = await importBankRows(manager, [
      ['2026-04-03', 'MR WU', '3-101', '20.00'],
    ]);
    await page.goto(`bank-lines/${line.id}`);
    await doubleTap(getButton(page, 'Not a fee'), 'ignoreBankLines');
    await manager.post('/bank-lines/ignore', {
      lineIds: [line.id],
      isIgnored: false,
    });
    await doubleTap(getButton(page, 'Post'), 'postBankLines');
  },

  async 'the steps after a restore'(
    { server, project, manager, clerk },
    openApp,
  ) {
    const bill = await createTestBill(manager);
    const { ids } = await clerk.post('/recovered-receipts', {
      copies: [1, 2].map(number =>
        buildReceiptCopy(bill, {
          receiptNo: `R00000${number}`,
          amountCents: 1000,
        }),
      ),
    });
    await server.services.transactions.runOperation(
      { projectId: project.id },
      context => recordRestore(context, bill.createdAt),
    );
    const { page, doubleTap } = await openApp(manager, '');
    await doubleTap(getButton(page, 'Staff list is right'), 'confirmStaffList');
    await page.goto(`recovered-receipts/${ids[0]}`);
    await getButton(page, 'Dismiss').click();
    await fillField(page, 'Reason', 'Entered by hand');
    await doubleTap(getSubmitButton(page), 'dismissRecoveredReceipts');
    await page.goto('recovered-receipts');
    await getButton(page, 'Accept all').click();
    await doubleTap(getSubmitButton(page), 'acceptRecoveredReceipts');
  },
};
