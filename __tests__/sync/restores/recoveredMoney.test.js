import { describe, it } from 'node:test';
import { recordPayment } from '@estatecrew/domain/payments/recordPayment.js';
import { expect } from 'expect';
import { editTestMember } from '../../support/modules/accounts.js';
import {
  createTestBill,
  createTestUnit,
  postVersioned,
  sendPayment,
} from '../../support/modules/fees.js';
import { setUpRecoverySuite } from '../../support/modules/recoverySuite.js';
import { collectCash } from '../../support/modules/restores.js';

describe('money after a restore', () => {
  const {
    suite,
    acceptAll,
    causeException,
    getCashCents,
    getPaidCents,
    handOverCash,
    listWaiting,
    openPhone,
    recoverFrom,
    reverseReceipt,
    signInAgain,
  } = setUpRecoverySuite();

  it('pays only the right flat after a reversal, also over a sign-out and a second restore', async () => {
    const wrongBill = await createTestBill(suite.manager);
    const rightBill = await createTestBill(suite.manager);
    const phone = await openPhone(suite.clerk);
    await collectCash(phone, rightBill, 100);
    const restore = await suite.takeBackup();
    await reverseReceipt(await collectCash(phone, wrongBill, 500));
    await collectCash(phone, rightBill, 500);
    await phone.getState().signOut();

    for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
      await recoverFrom(restore, phone);
      const waiting = await listWaiting();
      expect(waiting).toMatchObject([
        {
          receiptNo: 'R000002',
          corrections: [
            {
              kind: 'reversal',
              receiptNo: expect.stringMatching(/^R000003/),
              reason: 'Wrong flat',
            },
          ],
        },
        { receiptNo: 'R000004', corrections: [] },
      ]);
      expect(
        await Promise.all([wrongBill, rightBill].map(getPaidCents)),
      ).toEqual([0, 100]);
      const body = { ids: waiting.map(({ id }) => id) };
      const results = await Promise.all(
        [1, 2].map(() =>
          suite.manager.post('/recovered-receipts/accept', body),
        ),
      );
      expect(results.map(({ decidedCount }) => decidedCount).sort()).toEqual([
        0, 2,
      ]);
      expect(
        await Promise.all([wrongBill, rightBill].map(getPaidCents)),
      ).toEqual([0, 600]);
      expect(await getCashCents(suite.clerk)).toBe(600);
    }
    expect(await suite.manager.get('/receipts?search=R000004')).toContainEqual(
      expect.objectContaining({ unitId: rightBill.unitId, amountCents: 500 }),
    );
  });

  for (const isInBackup of [false, true]) {
    it(`repeats the handover, refunds and reversal of money that the backup ${isInBackup ? 'has' : 'lacks'}`, async () => {
      const { manager, clerk } = suite;
      const bill = await createTestBill(manager, { amountCents: 1000 });
      const paidBill = await createTestBill(manager, { amountCents: 400 });
      const phone = await openPhone(clerk);
      let restore = !isInBackup && (await suite.takeBackup());
      const mistake = await collectCash(phone, bill, 300);
      await collectCash(phone, bill, 750, { advanceCents: 50 });
      const { id } = await causeException(phone, paidBill, 400);
      restore ||= await suite.takeBackup();
      await manager.post(`/residents/${bill.residentId}/refunds`, {
        amountCents: 50,
        method: 'cash',
        reason: 'Moved out',
        paidById: clerk.id,
      });
      await reverseReceipt(mistake);
      await postVersioned(manager, `/payment-exceptions/${id}`, 'refund');
      await handOverCash(690);

      await recoverFrom(restore, phone);
      const handover = { managerName: manager.user.name };
      expect(await listWaiting()).toMatchObject(
        ['reversal', 'credit-refund', 'refund'].map(kind => ({
          isInBackup,
          handover,
          corrections: [{ kind, handover }],
        })),
      );
      await acceptAll();
      expect([await getPaidCents(bill), await getCashCents(clerk)]).toEqual([
        700, 0,
      ]);
      expect(await suite.manager.get('/credits')).toEqual([]);
      expect(await suite.manager.get('/payment-exceptions')).toMatchObject([
        { status: 'resolved', refundedCents: 400 },
      ]);
      expect(await suite.manager.get('/handovers')).toMatchObject([
        {
          totals: { cash: 700 },
          entryCount: 6,
          countedCents: 690,
          differenceCents: -10,
        },
      ]);
    });
  }

  it('names the unit, payer and item of a lost bill, and pays the bill that replaces it', async () => {
    const units = [];
    const addUnit = room =>
      createTestUnit(suite.manager, {
        building: 'B',
        room,
        ownerName: `Owner ${room}`,
      });
    const addBill = unit =>
      createTestBill(suite.manager, {
        unitId: unit.id,
        period: '2027-01',
        item: 'Water',
        amountCents: 800,
      });
    units.push(await addUnit('1'), await addUnit('2'));
    const phone = await openPhone(suite.clerk);
    const restore = await suite.takeBackup();
    units.push(await addUnit('3'), await addUnit('4'));
    for (const unit of units) {
      await collectCash(phone, await addBill(unit), 800);
    }

    await recoverFrom(restore, phone);
    expect(await listWaiting()).toMatchObject(
      units.map(({ room }) => ({
        unitLabel: expect.stringMatching(`^B .* ${room}$`),
        payerName: `Owner ${room}`,
        shares: [{ period: '2027-01', item: 'Water', amountCents: 800 }],
      })),
    );
    const bills = [await addBill(units[0]), await addBill(await addUnit('3'))];
    await acceptAll();
    bills.push(await addBill(units[1]));
    expect(await Promise.all(bills.map(getPaidCents))).toEqual([800, 800, 800]);
    expect(await suite.manager.get('/payment-exceptions')).toMatchObject([
      {
        description: expect.stringMatching(
          /4\nOwner 4\n2027-01 Water\nR000004/,
        ),
      },
    ]);
    expect(await getCashCents(suite.clerk)).toBe(3200);
  });

  it('holds what was paid again meanwhile, and posts nothing that is dismissed', async () => {
    const bill = await createTestBill(suite.manager, { amountCents: 900 });
    const phone = await openPhone(suite.clerk);
    const restore = await suite.takeBackup();
    await phone.dispatch(recordPayment, {
      recordId: bill.id,
      payload: { amountCents: 600, method: 'cash', temporaryReceiptNo: 'T-1' },
    });
    await collectCash(phone, bill, 300);

    await recoverFrom(restore, phone);
    await sendPayment(suite.manager, bill, 500);
    await suite.manager.post('/recovered-receipts/dismiss', {
      ids: [(await listWaiting())[1].id],
      reason: 'Entered by hand',
    });
    await acceptAll();
    expect(await suite.manager.get('/recovered-receipts')).toMatchObject([
      { status: 'accepted', needsFollowUp: true },
      { status: 'dismissed' },
    ]);
    expect([await getPaidCents(bill), await getCashCents(suite.clerk)]).toEqual(
      [900, 600],
    );
    expect(await suite.manager.get('/payment-exceptions')).toMatchObject([
      { amountCents: 200 },
    ]);
  });

  it('takes the report of a clerk who was removed before signing in again', async () => {
    const bill = await createTestBill(suite.manager);
    const phone = await openPhone(suite.clerk);
    const restore = await suite.takeBackup();
    await collectCash(phone, bill, 500);
    await recoverFrom(restore);
    await editTestMember(suite.manager, suite.clerk, { status: 'removed' });
    await phone.signIn(await signInAgain(suite.clerk));
    expect(phone.getState().isRemoved).toBe(true);
    expect(await listWaiting()).toMatchObject([{ amountCents: 500 }]);
  });

  it('resets and reports when the cursor is ahead of the server', async t => {
    const { mock } = t.mock.method(suite.server.logger, 'error', () => {});
    const bill = await createTestBill(suite.manager);
    const phone = await openPhone(suite.clerk);
    await collectCash(phone, bill, 100);
    const restore = await suite.takeBackup();
    await collectCash(phone, bill, 500);
    await restore({ isFinished: false });
    await phone.synchronize();
    expect(phone.listRecords('bills')).toMatchObject([{ paidCents: 100 }]);
    expect(await listWaiting()).toMatchObject([{ amountCents: 500 }]);
    expect(mock.calls[0].arguments[1]).toBe('cursor is ahead of the database');
  });
});
