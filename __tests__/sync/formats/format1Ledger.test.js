import { after, before, describe, it } from 'node:test';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { listCollectionTasks } from '@estatecrew/domain/payments/collectionTasks.js';
import {
  planReceipt,
  recordReceipt,
} from '@estatecrew/domain/payments/recordReceipt.js';
import { formatPaymentReference } from '@estatecrew/domain/units/paymentReferences.js';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import {
  openFixturePhone,
  readFixture,
  startFixtureServer,
} from '../../support/storedFormats.js';
import {
  listLedgerViolations,
  readLedgerTables,
} from '../../support/modules/ledgerInvariants.js';

const { projectId, savedAt, staff, records } = readFixture(
  'format1',
  'responses',
);
const payments = records['/payments'];
const exceptions = records['/payment-exceptions'];

/** The cash that release 1.0.0 counted for `collectorId`. */
const sumFormat1Cash = collectorId =>
  sumCents(
    [
      ...payments.filter(({ exceptionId }) => !exceptionId),
      ...exceptions,
      ...exceptions.map(exception => ({
        ...exception,
        amountCents: -exception.refundedCents,
        handoverId: exception.refundHandoverId,
      })),
    ].filter(
      each =>
        each.collectorId === collectorId &&
        each.method === 'cash' &&
        !each.handoverId,
    ),
  );

describe('the money of format 1', () => {
  let server, manager, tables;
  before(async () => {
    server = await startFixtureServer('format1', savedAt);
    manager = createTestClient({
      url: server.url,
      projectId,
      ...staff.manager,
    });
    tables = await readLedgerTables(server, projectId);
  });
  after(() => server.close());

  it("keeps each receipt number, each unit's balance and each collector's cash", async () => {
    expect(listLedgerViolations(tables)).toEqual([]);
    for (const {
      id,
      receiptNo,
      amountCents,
      handoverId,
      groupId,
    } of payments) {
      expect(tables.receipts.find(receipt => receipt.id === id)).toMatchObject({
        receiptNo,
        amountCents,
        handoverId,
        groupId,
      });
    }
    for (const { id, ownerId } of tables.units) {
      const bills = records['/bills'].filter(
        bill => bill.unitId === id && bill.status !== 'void',
      );
      expect(
        await manager.get(`/residents/${ownerId}/statement`),
      ).toMatchObject({
        closingCents: sumCents(
          bills,
          bill => bill.amountCents - bill.paidCents,
        ),
      });
    }
    for (const { id } of records['/members']) {
      const balance = tables.cashBalances.find(each => each.id === id);
      expect(balance?.cashCents ?? 0).toBe(sumFormat1Cash(id));
    }
    for (const { id, entryCount } of records['/handovers']) {
      expect(
        await manager.get(`/receipts?handoverId=${id}&limit=200`),
      ).toHaveLength(entryCount);
    }
  });

  it('keeps the open promise and dispute, and continues the payment references', async () => {
    expect(
      tables.residents.flatMap(({ promise }) => promise ?? []),
    ).toMatchObject([{ promisedOn: '2027-01-10' }]);
    expect(tables.residents.filter(({ dispute }) => dispute)).toHaveLength(1);
    const tenant = await manager.post('/residents', {
      unitId: tables.units[0].id,
      role: 'tenant',
      name: 'Mei',
    });
    const residents = [...tables.residents, tenant];
    expect(residents.map(each => each.paymentReference).sort()).toEqual(
      residents
        .map((_resident, index) => formatPaymentReference('RG', index + 1))
        .sort(),
    );
  });

  it("collects on the clerk's old cache offline, and delivers that and the old queue once", async () => {
    const phone = await openFixturePhone(server, 'format1', 'clerk');
    const getCashCents = () =>
      phone.getState().records.cashBalances.get(staff.clerk.user.id).cashCents;
    const { units, residents, bills } = phone.getState().records;
    const [task] = listCollectionTasks(
      { units, residents, bills },
      savedAt.slice(0, 10),
    );
    await phone.dispatch(
      recordReceipt,
      planReceipt(crypto.randomUUID(), task, {
        amountCents: task.balanceCents + 100,
        advanceCents: 100,
        method: 'cash',
      }),
    );
    await phone.restart();
    const offlineCents = getCashCents();

    phone.isOnline = true;
    await phone.synchronize();
    expect(phone.getState().queueItems).toEqual([]);
    expect(getCashCents()).toBe(offlineCents);
    expect(await manager.get(`/residents/${task.id}/statement`)).toMatchObject({
      closingCents: -100,
    });
    expect(
      listLedgerViolations(await readLedgerTables(server, projectId)),
    ).toEqual([]);
  });
});
