import { afterEach } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../contractSuite.js';
import { createTestBill, createTestUnit } from './fees.js';
import { listLedgerViolations, readLedgerTables } from './ledgerInvariants.js';

/** As `describeContract`, with helpers as the second argument of `defineTests`. Each test must leave the ledger balanced. */
export function describeReceipts(title, defineTests) {
  describeContract(title, { now: '2027-03-10T08:00:00.000Z' }, fixture => {
    const setDate = date =>
      fixture.server.clock.setNow(`${date}T08:00:00.000Z`, { isFrozen: true });
    const readBills = bills =>
      Promise.all(bills.map(({ id }) => fixture.manager.get(`/bills/${id}`)));
    const listPaidCents = async bills =>
      (await readBills(bills)).map(({ paidCents }) => paidCents);
    const listEntries = async (residentId, query = '') =>
      (
        await fixture.clerk.get(`/residents/${residentId}/statement?${query}`)
      ).lines.map(
        ({ date, kind, amountCents }) => `${date} ${kind} ${amountCents}`,
      );
    const readCashCents = async ({ id }) =>
      (await fixture.manager.get(`/cash-balances/${id}`)).cashCents;
    const runAsSystem = run =>
      fixture.server.services.transactions.runOperation(
        { projectId: fixture.project.id },
        run,
      );

    async function createAccount(...billFields) {
      const unit = await createTestUnit(fixture.manager, { ownerName: 'Ana' });
      const addBill = fields =>
        createTestBill(fixture.manager, { unitId: unit.id, ...fields });
      const bills = [];
      for (const fields of billFields) {
        bills.push(await addBill(fields));
      }
      return {
        unit,
        unitId: unit.id,
        residentId: unit.ownerId,
        bills,
        addBill,
      };
    }

    afterEach(async () => {
      const tables = await readLedgerTables(fixture.server, fixture.project.id);
      expect(listLedgerViolations(tables)).toEqual([]);
    });

    defineTests(fixture, {
      createAccount,
      listEntries,
      listPaidCents,
      readBills,
      readCashCents,
      runAsSystem,
      setDate,
    });
  });
}
