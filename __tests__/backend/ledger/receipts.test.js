import { it } from 'node:test';
import { insertBill } from '@estatecrew/domain/billing/bills.js';
import { createIdSequence } from '@estatecrew/domain/core/ids.js';
import { expect } from 'expect';
import { editTestMember } from '../../support/modules/accounts.js';
import {
  createTestReceipt,
  sendPayment,
  sendReceipt,
} from '../../support/modules/fees.js';
import { describeReceipts } from '../../support/modules/receiptSuite.js';
import { getOutcome } from '../../support/responses.js';

const REASON = { reason: 'Mistake' };
const QUEUED = { temporaryReceiptNo: 'T-1' };

describeReceipts('receipts and credit', (fixture, helpers) => {
  const { createAccount, listPaidCents, readCashCents, runAsSystem, setDate } =
    helpers;

  it('gives one sum one number, settles by due date, and reverses it only whole', async () => {
    const { manager, clerk } = fixture;
    const { unitId, bills } = await createAccount(
      { amountCents: 30000, dueDate: '2027-04-15' },
      { amountCents: 30000, period: '2027-02' },
      { amountCents: 30000, period: '2027-03' },
    );
    expect(bills[1]).toMatchObject({
      dueDate: '2027-02-28',
      debtorName: 'Ana',
    });
    const receipt = await createTestReceipt(clerk, unitId, 79363);
    expect(receipt).toMatchObject({
      receiptNo: 'R000001',
      payerName: 'Ana',
      balanceCents: 10637,
    });
    expect(await listPaidCents(bills)).toEqual([19363, 30000, 30000]);
    const { payments } = await clerk.get(`/receipts/${receipt.id}`);
    expect(payments).toMatchObject(Array(3).fill({ receiptNo: 'R000001' }));
    for (const { id } of payments) {
      await expect(
        manager.post(`/payments/${id}/reverse`, REASON),
      ).rejects.toThrow('payment_is_share');
    }

    const path = `/receipts/${receipt.id}/reverse`;
    expect(await manager.post(path, REASON)).toMatchObject({
      receiptNo: 'R000002',
      amountCents: -79363,
    });
    expect(await listPaidCents(bills)).toEqual([0, 0, 0]);
    expect(await readCashCents(clerk)).toBe(0);
    await expect(manager.post(path, REASON)).rejects.toThrow(
      'payment_not_reversible',
    );
  });

  it("keeps a tenant's money off the owner's bills", async () => {
    const { manager, clerk } = fixture;
    const { unitId, bills, addBill } = await createAccount({});
    const { id: residentId } = await manager.post('/residents', {
      unitId,
      role: 'tenant',
      name: 'Mei',
    });
    bills.push(
      await addBill({
        residentId,
        item: 'Water',
        amountCents: 900,
        period: '2027-03',
      }),
    );
    const billIds = bills.map(({ id }) => id);
    for (const fields of [{ billIds }, { billIds: [billIds[0]], residentId }]) {
      expect(getOutcome(await sendReceipt(clerk, unitId, 900, fields))).toBe(
        '422 bill_of_other_account',
      );
    }
    expect(
      await createTestReceipt(clerk, unitId, 1000, {
        billIds: [billIds[1]],
        advanceCents: 100,
      }),
    ).toMatchObject({ payerName: 'Mei', residentId });
    bills.push(await addBill({ period: '2027-04' }));
    expect(await listPaidCents(bills)).toEqual([0, 900, 0]);
  });

  it('takes a surplus only as an advance, which pays later bills oldest credit first', async () => {
    const { clerk } = fixture;
    const { unitId, bills, addBill } = await createAccount({});
    expect(getOutcome(await sendReceipt(clerk, unitId, 500000))).toBe(
      '422 amount_exceeds_balance',
    );
    expect(
      getOutcome(await sendReceipt(clerk, unitId, 100, { advanceCents: 101 })),
    ).toBe('422 validation_failed');
    setDate('2027-03-15');
    for (const paidOn of ['2027-03-15', '2027-03-12']) {
      await createTestReceipt(clerk, unitId, 40000, {
        advanceCents: 40000,
        billIds: [],
        method: 'bank-transfer',
        paidOn,
      });
    }
    bills.push(await addBill({ period: '2027-04' }));
    expect(bills[1]).toMatchObject({
      status: 'paid',
      creditCents: 50000,
      version: 1,
    });
    expect(await listPaidCents(bills)).toEqual([0, 50000]);
    expect(await clerk.get('/credits')).toMatchObject([
      { receiptNo: 'R000001', remainingCents: 30000 },
    ]);
  });

  it('applies credit to the bills that the system issues in batches', async () => {
    const { unit, unitId } = await createAccount();
    await createTestReceipt(fixture.clerk, unitId, 250, {
      advanceCents: 250,
    });
    await runAsSystem(function* issueBills(context) {
      const createBillId = createIdSequence(context.createId());
      for (const period of ['2027-03', '2027-04', '2027-05']) {
        insertBill(context, createBillId(), unit, {
          period,
          item: 'Fee',
          amountCents: 100,
        });
        yield* context.records.flush();
      }
    });
    expect(await fixture.clerk.get('/bills')).toMatchObject(
      [50, 100, 100].map(paidCents => ({ paidCents })),
    );
  });

  it("applies a queued receipt's advance and the shares that fit, holds the rest, and reverses all of it", async () => {
    const { manager, clerk, secondClerk } = fixture;
    const { unitId, residentId, bills } = await createAccount(
      {},
      { period: '2027-02' },
    );
    await sendPayment(secondClerk, bills[0], 50000);
    const fields = {
      ...QUEUED,
      billIds: bills.map(({ id }) => id),
      advanceCents: 700,
    };
    const response = await sendReceipt(clerk, unitId, 100700, fields);
    expect(response).toMatchObject({
      status: 202,
      body: { data: { amountCents: 50000 } },
    });
    expect(await sendReceipt(clerk, unitId, 100700, fields)).toMatchObject({
      status: 202,
      body: response.body,
    });
    expect(await clerk.get(`/residents/${residentId}/statement`)).toMatchObject(
      { closingCents: -700 },
    );
    expect(await readCashCents(clerk)).toBe(100700);

    await manager.post(`/receipts/${response.body.data.id}/reverse`, REASON);
    expect(await manager.get('/payment-exceptions')).toMatchObject([
      { status: 'resolved', reversedCents: 50000 },
    ]);
    expect(await readCashCents(clerk)).toBe(0);
  });

  it("holds all of a removed clerk's receipt, and rejects an unknown unit or bill", async () => {
    const { manager, clerk, project } = fixture;
    const { unitId, bills } = await createAccount({});
    for (const [id, billIds] of [
      [project.id, []],
      [unitId, [project.id]],
    ]) {
      expect(
        getOutcome(await sendReceipt(clerk, id, 100, { ...QUEUED, billIds })),
      ).toBe('422 reference_not_found');
    }
    await editTestMember(manager, clerk, { status: 'removed' });
    const { status, body } = await sendReceipt(clerk, unitId, 600, {
      ...QUEUED,
      advanceCents: 100,
    });
    expect([status, Object.keys(body.data)]).toEqual([202, ['id', 'version']]);
    expect(await listPaidCents(bills)).toEqual([0]);
    expect(await manager.get('/receipts?search=t-1')).toMatchObject([
      { heldCents: 600, receiptNo: null },
    ]);
  });

  it('hands over cash only, whatever else arrives during the count, and lists its entries', async () => {
    const { manager, clerk } = fixture;
    const { unitId } = await createAccount({});
    const { id } = await createTestReceipt(clerk, unitId, 100);
    await createTestReceipt(clerk, unitId, 200, { method: 'bank-transfer' });
    const body = {
      collectorId: clerk.id,
      countedCents: 100,
      expectedCents: 100,
      expectedEntryCount: 1,
    };
    const handover = await manager.post('/handovers', body);
    for (const path of ['/receipts', '/payments']) {
      expect(
        await manager.get(`${path}?handoverId=${handover.id}`),
      ).toMatchObject([{ id }]);
    }
    await expect(manager.post('/handovers', body)).rejects.toThrow(
      'handover_empty',
    );
  });

  it('warns of a repeated bank reference, and rejects a transfer of the year 1027', async () => {
    const { clerk } = fixture;
    const { unitId, bills } = await createAccount({});
    const method = 'bank-transfer';
    for (const [reference, repeatedReceiptNo] of [
      ['TRX-77', null],
      ['trx 77', 'R000001'],
      ['TRX-78', null],
    ]) {
      expect(
        await createTestReceipt(clerk, unitId, 100, { method, reference }),
      ).toMatchObject({ repeatedReceiptNo });
    }
    const fields = { method, paidOn: '1027-03-10' };
    expect(getOutcome(await sendReceipt(clerk, unitId, 100, fields))).toBe(
      '422 paid_too_early',
    );
    expect(getOutcome(await sendPayment(clerk, bills[0], 100, fields))).toBe(
      '422 paid_too_early',
    );
  });

  it('keeps the latest promise and an open dispute until they are settled', async () => {
    const { manager, clerk } = fixture;
    const { unitId, residentId, bills, addBill } = await createAccount({});
    const recordVisit = (outcome, fields) =>
      clerk.post('/visits', { unitId, outcome, ...fields });
    const readResident = () => clerk.get(`/residents/${residentId}`);
    await recordVisit('disputed', { note: 'Leak' });
    await recordVisit('promised', { promisedOn: '2027-03-12' });
    setDate('2027-03-11');
    await recordVisit('promised', {
      promisedOn: '2027-03-15',
      note: 'Latest',
    });
    await recordVisit('promised', {
      promisedOn: '2027-03-13',
      occurredAt: '2027-03-10T09:00:00Z',
    });
    await recordVisit('not-home');
    setDate('2027-03-16');
    expect(await clerk.get('/reminders')).toMatchObject([
      { kind: 'payment-promise', text: 'Latest' },
    ]);
    expect(await readResident()).toMatchObject({
      promise: { promisedOn: '2027-03-15' },
      dispute: { note: 'Leak' },
    });

    expect(
      await manager.post(`/residents/${residentId}/end-dispute`, REASON),
    ).toMatchObject({ dispute: null });
    await addBill({ period: '2027-04' });
    await sendPayment(clerk, bills[0], 50000);
    expect(await readResident()).toMatchObject({ promise: null });
  });
});
