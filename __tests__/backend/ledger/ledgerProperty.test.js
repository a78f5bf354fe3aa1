import { it } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';
import { describeBackends } from '../../support/contractSuite.js';
import { createTestUnit } from '../../support/modules/fees.js';
import {
  listLedgerViolations,
  readLedgerTables,
  sumRecovered,
} from '../../support/modules/ledgerInvariants.js';
import {
  ACTIONS,
  createModel,
  getHeld,
  sumValues,
  toDate,
} from '../../support/modules/ledgerModel.js';

const STEP_COUNT = 45;

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(ACTIONS),
    ...[
      'bill',
      'bill',
      'bill',
      'receipt',
      'receipt',
      'queuedReceipt',
      'reversal',
    ],
  ),
  index: fc.nat(1000),
  cents: fc.integer({ min: 1, max: 60 }),
  dayCount: fc.nat(5),
});

async function expectStatements(manager, { residents }, model, dayIndexes) {
  const [from, to] = dayIndexes.map(toDate).sort();
  for (const { id } of residents) {
    const entries = model.entries.filter(entry => entry.residentId === id);
    const sumUntil = isIncluded =>
      sumValues(entries, ({ date, cents }) => (isIncluded(date) ? cents : 0));
    const statement = await manager.get(
      `/residents/${id}/statement?from=${from}&to=${to}`,
    );
    expect(statement).toMatchObject({
      openingCents: sumUntil(date => date < from),
      closingCents: sumUntil(date => date <= to),
    });
    expect(sumValues(statement.lines, line => line.amountCents)).toBe(
      statement.closingCents - statement.openingCents,
    );
    // Equal sums on every day make the statement right for any dates.
    const { lines } = await manager.get(`/residents/${id}/statement`);
    for (const { date } of [...lines, ...entries]) {
      expect([
        date,
        lines.findLast(line => line.date <= date)?.balanceCents ?? 0,
      ]).toEqual([date, sumUntil(other => other <= date)]);
    }
  }
}

describeBackends('the ledger', server => {
  it('agrees with a ledger of its own under any mix of actions', async () => {
    const seenCases = new Set();
    async function runSteps(steps, dayIndexes) {
      let dayIndex = 0;
      const setClock = secondCount =>
        server.clock.setNow(
          new Date(
            Date.parse(toDate(dayIndex)) + secondCount * 1000,
          ).toISOString(),
          { isFrozen: true },
        );
      setClock(0);
      const { project, manager } = await server.createCommunity();
      const model = createModel();
      const { id: unitId } = await createTestUnit(manager);
      setClock(1);
      await manager.post('/residents', { unitId, role: 'tenant', name: 'Mei' });
      let tables = await readLedgerTables(server, project.id);
      for (const [
        stepIndex,
        { name, index, cents, dayCount },
      ] of steps.entries()) {
        dayIndex += dayCount;
        setClock(stepIndex + 2);
        Object.values(tables).forEach(rows =>
          rows.sort((first, second) => first.changeSeq - second.changeSeq),
        );
        const pickRow = rows => rows[index % rows.length];
        const today = toDate(dayIndex);
        if (
          await ACTIONS[name]({ manager, tables, model, today, pickRow, cents })
        ) {
          seenCases.add(name);
        }
        tables = await readLedgerTables(server, project.id);
        expect(listLedgerViolations(tables)).toEqual([]);
        expect(model.totals.received + sumRecovered(tables.bills)).toBe(
          sumValues(tables.bills, bill => bill.paidCents) +
            sumValues(tables.credits, credit => credit.remainingCents) +
            sumValues(tables.paymentExceptions, getHeld) +
            model.totals.refunded,
        );
      }
      ['sourceBillId', 'sourceReceiptId', 'creditCents']
        .filter(field => tables.bills.some(bill => bill[field]))
        .forEach(field => seenCases.add(field));
      await expectStatements(manager, tables, model, dayIndexes);
    }
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {
          minLength: STEP_COUNT,
          maxLength: STEP_COUNT,
        }),
        fc.tuple(fc.nat(160), fc.nat(160)),
        runSteps,
      ),
      {
        ...(server.databaseUrl
          ? { seed: 17, numRuns: 10 }
          : { seed: 18, numRuns: 15 }),
        unbiased: true,
        endOnFailure: true,
      },
    );
    expect(seenCases.size).toBe(Object.keys(ACTIONS).length + 3);
  });
});
