import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { createBill } from '@estatecrew/domain/billing/bills.js';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  planReceipt,
  recordReceipt,
} from '@estatecrew/domain/payments/recordReceipt.js';
import { recordPayment } from '@estatecrew/domain/payments/recordPayment.js';
import { reverseReceipt } from '@estatecrew/domain/payments/reversals.js';
import { changeOwner } from '@estatecrew/domain/units/ownerChanges.js';
import { createUnit } from '@estatecrew/domain/units/units.js';
import { expect } from 'expect';
import { selectUnsyncedCount } from '../../../src/store/selectors.js';
import { editTestMember } from '../../support/modules/accounts.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import { createTestPhone } from '../../support/phone.js';
import { startTestServer } from '../../support/server.js';

const SERVER_ERROR = {
  status: 500,
  data: { error: { code: 'internal_error' } },
};

/** Takes cash from the only resident, for all their bills. */
const takeCash = (phone, amountCents, advanceCents) =>
  phone.dispatch(
    recordReceipt,
    planReceipt(
      randomUUID(),
      {
        resident: phone.listRecords('residents')[0],
        bills: phone.listRecords('bills'),
      },
      { amountCents, advanceCents, method: 'cash' },
    ),
  );

const getCashCents = phone =>
  sumCents(phone.listRecords('cashBalances'), ({ cashCents }) => cashCents);

describe('offline payments', () => {
  let server;
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());

  it('applies the shares that fit, and holds the rest in one exception', async () => {
    const { manager, clerk } = await server.createCommunity();
    const { unitId } = await createTestBill(manager, { period: '2027-03' });
    await createTestBill(manager, { unitId, period: '2027-01' });
    const voidedBill = await createTestBill(manager, {
      unitId,
      period: '2027-02',
    });
    const phone = await createTestPhone(server).signIn(clerk);
    await takeCash(phone, 120000);
    await phone.restart();
    expect(selectUnsyncedCount(phone.getState())).toBe(1);
    expect(getCashCents(phone)).toBe(120000);

    await manager.post(`/bills/${voidedBill.id}/void`, {
      version: 1,
      reason: 'Waived',
    });
    await phone.synchronize();
    expect(await manager.get('/bills')).toMatchObject([
      { paidCents: 50000 },
      { paidCents: 0 },
      { paidCents: 50000 },
    ]);
    expect(await manager.get('/payment-exceptions')).toMatchObject([
      { amountCents: 20000, reason: 'bill-void' },
    ]);
    expect(getCashCents(phone)).toBe(120000);
  });

  it('counts a payment once while its response is lost', async () => {
    const { manager, clerk } = await server.createCommunity();
    await createTestBill(manager);
    const phone = await createTestPhone(server).signIn(clerk);
    await takeCash(phone, 100);
    for (const losesResponse of [true, false]) {
      phone.intercept = async ({ method }, send) => {
        const response = await send();
        return losesResponse && method === 'post' ? SERVER_ERROR : response;
      };
      await phone.synchronize();
      expect(phone.listRecords('bills')).toMatchObject([{ paidCents: 100 }]);
      expect(getCashCents(phone)).toBe(100);
    }
    expect(await manager.get('/payments')).toMatchObject([
      { receiptNo: 'R000001' },
    ]);
  });

  it('keeps counting unsent cash after a pull shows its bill as paid', async () => {
    const { manager, clerk } = await server.createCommunity();
    const bill = await createTestBill(manager);
    const phone = await createTestPhone(server).signIn(clerk);
    await takeCash(phone, 30000);
    await sendPayment(manager, bill, 50000, { method: 'other' });
    phone.intercept = async ({ method }, send) =>
      method === 'post' ? SERVER_ERROR : send();
    await phone.synchronize();
    expect(phone.listRecords('bills')).toMatchObject([{ status: 'paid' }]);
    expect(getCashCents(phone)).toBe(30000);
  });

  it("passes a removed clerk's queued cash to the manager", async () => {
    const { manager, clerk } = await server.createCommunity();
    await createTestBill(manager);
    const phone = await createTestPhone(server).signIn(clerk);
    await takeCash(phone, 20000);
    await takeCash(phone, 30000);
    await editTestMember(manager, clerk, { status: 'removed' });
    await phone.synchronize();

    expect(phone.listRecords('bills')).toEqual([]);
    expect(await manager.get('/bills')).toMatchObject([{ paidCents: 0 }]);
    expect(
      await manager.post('/handovers', {
        collectorId: clerk.id,
        countedCents: 50000,
      }),
    ).toMatchObject({ entryCount: 2, differenceCents: 0 });
  });

  it('counts and reverses an old payment whose bill has left the cache', async () => {
    const { manager } = await server.createCommunity();
    const occurredAt = addMilliseconds(server.clock.getNow(), -90 * DAY_MS);
    const bill = await createTestBill(manager, {
      occurredAt,
      period: '2020-01',
    });
    const { body } = await sendPayment(manager, bill, 50000, { occurredAt });
    const phone = await createTestPhone(server).signIn(manager);
    expect(phone.listRecords('bills')).toEqual([]);
    expect(getCashCents(phone)).toBe(50000);

    await phone.dispatch(reverseReceipt, {
      recordId: body.data.id,
      payload: { reason: 'Mistake' },
    });
    expect(getCashCents(phone)).toBe(0);
    await phone.synchronize();
    expect(phone.listRecords('bills')).toMatchObject([{ status: 'unpaid' }]);
    expect(getCashCents(phone)).toBe(0);
  });

  for (const command of [recordReceipt, recordPayment]) {
    it(`passes the cash of ${command.name} on a rejected unit to the manager`, async () => {
      const { manager, accountant } = await server.createCommunity();
      const phone = await createTestPhone(server).signIn(accountant);
      const address = { building: 'Tower 3', room: '101' };
      const { id: unitId } = await phone.dispatch(createUnit, {
        payload: address,
      });
      const bill = await phone.dispatch(createBill, {
        payload: { unitId, period: '2027-01', item: 'Fee', amountCents: 700 },
      });
      await (command === recordReceipt
        ? takeCash(phone, 700)
        : phone.dispatch(command, {
            recordId: bill.id,
            payload: {
              amountCents: 700,
              method: 'cash',
              temporaryReceiptNo: 'T-1',
            },
          }));
      await manager.post('/units', address);
      await phone.synchronize();
      expect(await manager.get('/payment-exceptions')).toMatchObject([
        {
          amountCents: 700,
          reason: 'record-refused',
          description: '2027-01 Fee',
        },
      ]);
      expect(getCashCents(phone)).toBe(700);
    });
  }

  it('pays the bill that was issued while an advance waited in the queue', async () => {
    const { manager, clerk } = await server.createCommunity();
    const { unitId } = await createTestBill(manager);
    const phone = await createTestPhone(server).signIn(clerk);
    await takeCash(phone, 120000, 70000);
    await createTestBill(manager, { unitId, period: '2027-02' });
    await phone.synchronize();
    expect(phone.listRecords('bills')).toMatchObject([
      { status: 'paid' },
      { status: 'paid' },
    ]);
    expect(phone.listRecords('credits')).toMatchObject([
      { remainingCents: 20000 },
    ]);
  });

  it('caches a receipt for several bills without its payments, which still load for a bill', async () => {
    const { manager, clerk } = await server.createCommunity();
    const { id: billId, unitId } = await createTestBill(manager);
    await createTestBill(manager, { unitId, item: 'Water' });
    const phones = [];
    for (const client of [clerk, manager]) {
      phones.push(await createTestPhone(server).signIn(client));
    }
    await phones[1].getState().workspace.fetchPage('payments', { billId });
    await clerk.post('/receipts', {
      unitId,
      amountCents: 100000,
      method: 'cash',
    });
    await Promise.all(phones.map(phone => phone.synchronize()));
    expect(phones.map(phone => phone.listRecords('payments').length)).toEqual([
      0, 2,
    ]);
    expect(phones[0].listRecords('receipts')[0].shares).toHaveLength(2);
  });

  it('holds cash that was taken for a bill which only the phone split off', async () => {
    const { manager, clerk, accountant } = await server.createCommunity();
    const bill = await createTestBill(manager);
    await sendPayment(clerk, bill, 20000);
    const phone = await createTestPhone(server).signIn(accountant);
    await phone.dispatch(changeOwner, {
      recordId: bill.unitId,
      payload: {
        name: 'Ms Lin',
        fromDate: server.clock.getNow().slice(0, 10),
        transfersBalance: true,
      },
    });
    const account = {
      resident: phone.listRecords('residents').find(({ fromDate }) => fromDate),
      bills: phone.listRecords('bills').filter(({ id }) => id !== bill.id),
    };
    await phone.dispatch(
      recordReceipt,
      planReceipt(randomUUID(), account, {
        amountCents: 30000,
        method: 'cash',
      }),
    );
    await sendPayment(clerk, bill, 30000);
    await phone.synchronize();
    expect(await manager.get('/payment-exceptions')).toMatchObject([
      { amountCents: 30000, residentId: account.resident.id, status: 'open' },
    ]);
    expect(phone.getState().queueItems).toMatchObject([
      { status: 'escalated' },
    ]);
  });

  it('drops settled records from the cache without a handover, and keeps counting the cash', async () => {
    const { manager, clerk } = await server.createCommunity();
    const earlierPhone = await createTestPhone(server).signIn(manager);
    for (const [dayCount, method] of [
      [90, 'bank-transfer'],
      [90, 'cash'],
      [20, 'bank-transfer'],
      [10, 'cash'],
    ]) {
      const occurredAt = addMilliseconds(
        server.clock.getNow(),
        -dayCount * DAY_MS,
      );
      server.clock.setNow(occurredAt);
      const bill = await createTestBill(manager, {
        period: occurredAt.slice(0, 7),
      });
      await sendPayment(clerk, bill, 50000, { method });
      server.clock.reset();
    }
    const phone = await createTestPhone(server).signIn(clerk);
    expect(
      ['bills', 'receipts', 'payments'].map(
        entity => phone.listRecords(entity).length,
      ),
    ).toEqual([1, 2, 0]);
    await earlierPhone.synchronize();
    expect(earlierPhone.listRecords('bills')).toHaveLength(1);
    expect(getCashCents(phone)).toBe(100000);
  });
});
