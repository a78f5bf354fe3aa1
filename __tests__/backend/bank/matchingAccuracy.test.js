import { describe, it } from 'node:test';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { expect } from 'expect';
import { createRandom } from '../../simulation/random.js';
import {
  drawTowerRows,
  drawTransfer,
  importBankRows,
  listBankLines,
} from '../../support/modules/bank.js';
import { setUpImportSuite } from '../../support/modules/importSuite.js';
import {
  listLedgerViolations,
  readLedgerTables,
} from '../../support/modules/ledgerInvariants.js';
import { createCsv, postImport } from '../../support/modules/spreadsheets.js';

describe('the accuracy of bank matching', () => {
  let server, manager;
  setUpImportSuite(fixture => {
    ({ server, manager } = fixture);
  });

  const findRows = table =>
    server.models.find(table, { filter: { projectId: manager.projectId } });

  it('matches 90% of 300 typed transfers that identify a flat, and none wrongly', async () => {
    const random = createRandom('bank');
    await postImport(manager, 'units', createCsv(drawTowerRows(random, 1200)));
    const units = (await findRows('units')).sort((one, other) =>
      one.sortKey < other.sortKey ? -1 : 1,
    );
    const references = new Map(
      (await findRows('residents')).map(each => [
        each.unitId,
        each.paymentReference,
      ]),
    );
    const transfers = Array.from({ length: 300 }, () => {
      const unit = random.pickItem(units);
      return {
        unitId: unit.id,
        ...drawTransfer(random, unit, references.get(unit.id)),
      };
    });
    const lines = await importBankRows(
      manager,
      transfers.map(({ payer, note }) => ['2027-01-10', payer, note, 100]),
    );
    const results = transfers.map((transfer, index) => ({
      ...transfer,
      matchedId: lines[index].unitId,
    }));
    const identified = results.filter(({ isIdentified }) => isIdentified);

    expect(
      results.filter(
        ({ unitId, matchedId }) => (matchedId ?? unitId) !== unitId,
      ),
    ).toEqual([]);
    expect(
      identified.filter(({ matchedId }) => matchedId).length /
        identified.length,
    ).toBeGreaterThanOrEqual(0.9);

    const matched = lines.filter(({ status }) => status === 'matched');
    await manager.post('/bank-lines/post', {
      lines: matched.map(({ id }) => ({ id })),
    });
    expect(sumCents(await findRows('receipts'))).toBe(
      sumCents(
        (await listBankLines(manager)).filter(
          ({ status }) => status === 'posted',
        ),
      ),
    );
    expect(
      listLedgerViolations(await readLedgerTables(server, manager.projectId)),
    ).toEqual([]);
  });
});
