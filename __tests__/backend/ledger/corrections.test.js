import { it } from 'node:test';
import { expect } from 'expect';
import {
  createTestBill,
  createTestReceipt,
  postVersioned,
  sendPayment,
} from '../../support/modules/fees.js';
import { describeReceipts } from '../../support/modules/receiptSuite.js';

const REASON = { reason: 'Mistake' };
const QUEUED = { temporaryReceiptNo: 'T-1' };

describeReceipts('corrections of bills and receipts', (fixture, helpers) => {
  const { createAccount, listEntries, readCashCents, runAsSystem, setDate } =
    helpers;

  it('refunds only unused credit, against whoever pays, and bills a refund whose receipt is reversed', async () => {
    const { manager, clerk } = fixture;
    const { unitId, residentId, addBill } = await createAccount();
    const receipt = await createTestReceipt(clerk, unitId, 80000, {
      advanceCents: 80000,
    });
    const bill = await addBill({});
    const requestRefund = amountCents =>
      manager.post(`/residents/${residentId}/refunds`, {
        amountCents,
        method: 'cash',
        ...REASON,
      });
    await expect(requestRefund(30001)).rejects.toThrow('refund_exceeds_credit');
    await manager.post(
      `/receipts/${(await requestRefund(30000)).id}/reverse`,
      REASON,
    );
    await requestRefund(10000);
    expect([await readCashCents(manager), await readCashCents(clerk)]).toEqual([
      -10000, 80000,
    ]);

    await manager.post(`/receipts/${receipt.id}/reverse`, REASON);
    expect(await manager.get('/bills?status=unpaid')).toMatchObject([
      { amountCents: 10000, sourceReceiptId: receipt.id },
      { id: bill.id },
    ]);
    expect(await manager.get('/credits')).toEqual([]);
    expect(
      await manager.get(`/residents/${residentId}/statement`),
    ).toMatchObject({ closingCents: 60000 });
  });

  it('voids a bill that credit paid, and adjusts a part-paid one down to what is paid', async () => {
    const { accountant, clerk } = fixture;
    const { unitId, bills, addBill } = await createAccount({});
    await createTestReceipt(clerk, unitId, 20000);
    const path = `/bills/${bills[0].id}`;
    const requestAdjustment = amountCents =>
      postVersioned(accountant, path, 'adjustments', {
        amountCents,
        ...REASON,
      });
    await expect(
      postVersioned(accountant, path, 'void', REASON),
    ).rejects.toThrow('bill_has_payments');
    await expect(requestAdjustment(-30001)).rejects.toThrow(
      'adjustment_too_large',
    );
    await expect(requestAdjustment(0)).rejects.toThrow('validation_failed');
    expect(await requestAdjustment(500)).toMatchObject({
      amountCents: 50500,
      status: 'partial',
    });
    expect(await requestAdjustment(-30500)).toMatchObject({
      amountCents: 20000,
      status: 'paid',
      adjustments: [{ amountCents: 500 }, { amountCents: -30500, ...REASON }],
    });

    await createTestReceipt(clerk, unitId, 700, { advanceCents: 700 });
    const { id } = await addBill({ period: '2027-04' });
    expect(
      await postVersioned(accountant, `/bills/${id}`, 'void', REASON),
    ).toMatchObject({ status: 'void', paidCents: 0 });
    expect(await clerk.get('/credits')).toMatchObject([
      { remainingCents: 700 },
    ]);
  });

  it('dates each entry no earlier than what it corrects, and outside closed months', async () => {
    const { manager, clerk } = fixture;
    const { unitId, residentId, bills } = await createAccount(
      {},
      { period: '2027-06', amountCents: 700 },
    );
    const transfer = { method: 'bank-transfer', paidOn: '2027-02-20' };
    await createTestReceipt(clerk, unitId, 100, transfer);
    await runAsSystem(function* closeFebruary({ records, project }) {
      records.revise('projects', project, { closedThroughPeriod: '2027-02' });
    });
    const { id } = await createTestReceipt(clerk, unitId, 200, transfer);
    setDate('2027-03-12');
    await manager.post(`/receipts/${id}/reverse`, REASON);
    await manager.patch(`/bills/${bills[1].id}`, {
      version: 1,
      amountCents: 900,
    });
    await postVersioned(manager, `/bills/${bills[1].id}`, 'void', REASON);
    expect(await listEntries(residentId)).toEqual([
      '2027-02-20 receipt -100',
      '2027-03-01 receipt -200',
      '2027-03-10 bill 50000',
      '2027-03-12 reversal 200',
      '2027-06-01 bill 700',
      '2027-06-01 edit 200',
      '2027-06-01 void -900',
    ]);
    expect(
      await clerk.get(
        `/residents/${residentId}/statement?from=2027-03-10&to=2027-03-12`,
      ),
    ).toMatchObject({
      openingCents: -300,
      lines: [{ balanceCents: 49700 }, { balanceCents: 49900 }],
      closingCents: 49900,
    });
    await expect(
      listEntries(residentId, 'from=2027-03-02&to=2027-03-01'),
    ).rejects.toThrow('period_reversed');
  });

  it("moves a bill's debt and default due date with its period", async () => {
    const { residentId, bills } = await createAccount({ period: '2027-03' });
    expect(
      await fixture.manager.patch(`/bills/${bills[0].id}`, {
        version: 1,
        period: '2027-06',
      }),
    ).toMatchObject({ dueDate: '2027-06-30' });
    expect(await listEntries(residentId)).toEqual([
      '2027-03-10 bill 50000',
      '2027-03-10 edit -50000',
      '2027-06-01 edit 50000',
    ]);
  });

  it('returns money to its exception when its application is reversed, and can keep it as credit', async () => {
    const { manager, clerk } = fixture;
    const { residentId, bills } = await createAccount({ amountCents: 100 });
    const wrongBill = await createTestBill(manager);
    setDate('2027-03-11');
    const { body } = await sendPayment(clerk, bills[0], 7000, QUEUED);
    const path = `/payment-exceptions/${body.data.id}`;
    await postVersioned(manager, path, 'apply', { billId: wrongBill.id });
    const [payment] = await manager.get('/payments');
    await manager.post(`/payments/${payment.id}/reverse`, REASON);
    expect(await manager.get(path)).toMatchObject({
      status: 'open',
      appliedCents: 0,
    });
    expect(await readCashCents(clerk)).toBe(7000);
    expect(await listEntries(residentId)).toEqual(['2027-03-10 bill 100']);

    expect(await postVersioned(manager, path, 'credit')).toMatchObject({
      status: 'resolved',
    });
    expect(await manager.get('/credits')).toMatchObject([
      { residentId, remainingCents: 7000 },
    ]);
    expect(await readCashCents(clerk)).toBe(7000);
  });
});
