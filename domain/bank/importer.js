import { loadByIds } from '../ledger/lookups.js';
import { sumCents } from '../money/money.js';
import { describeParts, toPart } from './entities.js';
import { loadMatchDecider } from './matching/decision.js';
import { findEnteredTransfers } from './matching/enteredTransfers.js';
import { loadEvidenceFinder } from './matching/evidence.js';
import { BANK_COLUMNS } from './reading/columns.js';
import { adaptTable, selectSheets } from './reading/table.js';

const SAVED_LAYOUT_COUNT = 200;
const PAGE_SIZE = 1000;

/** Maps the `id` of each of `transfers` that an earlier file had to its stored line's, which has that `id` or its `rowKey`. */
function* findStoredIds(context, transfers) {
  const storedIds = new Set();
  const idsByRowKey = new Map();
  for (let index = 0; index < transfers.length; index += PAGE_SIZE) {
    const page = transfers.slice(index, index + PAGE_SIZE);
    const or = ['id', 'rowKey'].map(field => ({
      [field]: { in: page.map(each => each[field]) },
    }));
    for (const line of yield* context.records.find('bankLines', {
      filter: { or },
    })) {
      storedIds.add(line.id);
      idsByRowKey.set(line.rowKey, line.id);
    }
  }
  const fileIds = new Set(transfers.map(({ id }) => id));
  const findStoredId = ({ id, rowKey }) =>
    storedIds.has(id)
      ? id
      : !fileIds.has(idsByRowKey.get(rowKey)) && idsByRowKey.get(rowKey);
  return new Map(
    transfers.map(each => [each.id, findStoredId(each)]).filter(([, id]) => id),
  );
}

/** Returns the fields of a new line for each of `rows`: matched, unmatched, or linked to its receipt. */
function* planLines(context, rows, { statement, findEvidence }) {
  const lines = rows.map(({ rowNumber, values }) => ({
    rowNumber,
    statementIds: [statement.id],
    evidence: findEvidence(values),
    wasReversed: false,
    parts: [],
    receiptIds: [],
    ...values,
  }));
  const decideMatch = yield* loadMatchDecider(context, lines);
  lines.forEach(line => Object.assign(line, decideMatch(line)));
  const links = yield* findEnteredTransfers(
    context,
    lines.filter(({ residentId }) => residentId),
  );
  links.forEach((receipts, line) =>
    Object.assign(line, describeParts(receipts.map(toPart)), {
      status: 'posted',
      reason: 'entered',
    }),
  );
  return lines;
}

export const bankImporter = {
  columns: BANK_COLUMNS,
  keyField: 'date',
  previewFields: ['date', 'amountCents', 'text'],
  selectSheets,
  adaptTable,
  formatLabel: ({ payerName, text, date }) => payerName ?? text ?? date,

  *loadOptions({ records }) {
    const statements = yield* records.find('bankStatements', {
      sort: ['changeSeq'],
      isDescending: true,
      limit: SAVED_LAYOUT_COUNT,
    });
    return {
      savedLayouts: statements.map(({ layoutId, layoutOptions }) => ({
        layoutId,
        layoutOptions,
      })),
    };
  },

  /** A file that has no new line leaves no statement. */
  *loadState(context, { layout, rows }, { fileName }) {
    const transfers = rows.map(({ values }) => values).filter(({ id }) => id);
    const storedIds = yield* findStoredIds(context, transfers);
    if (storedIds.size === transfers.length) {
      return { storedIds };
    }
    const dates = transfers.map(({ date }) => date).sort();
    const statement = context.records.insert('bankStatements', {
      id: context.createId(),
      fileName,
      fromDate: dates[0],
      toDate: dates.at(-1),
      lineCount: transfers.length,
      totalCents: sumCents(transfers),
      layoutId: layout.layoutId,
      layoutOptions: layout.layoutOptions,
    });
    // A write starts again at its first flush, so this one precedes the long read.
    yield* context.records.flush();
    return {
      statement,
      storedIds,
      findEvidence: yield* loadEvidenceFinder(context),
    };
  },

  *loadMatcher(context, parsedRows, state) {
    const rows = parsedRows.filter(({ isSummary }) => !isSummary);
    const stored = yield* loadByIds(
      context,
      'bankLines',
      rows.flatMap(({ values }) => state.storedIds.get(values.id) ?? []),
    );
    const newRows = rows.filter(
      ({ values }) => !state.storedIds.has(values.id),
    );
    const lines = yield* planLines(context, newRows, state);
    const linesById = new Map(lines.map(line => [line.id, line]));
    // A line that an earlier file had counts towards this file's total too.
    for (const line of state.statement ? stored.values() : []) {
      context.records.update('bankLines', line, {
        statementIds: [...line.statementIds, state.statement.id],
      });
    }
    return ({ values: { id } }) => ({
      key: id,
      record: stored.get(state.storedIds.get(id)),
      line: linesById.get(id),
    });
  },
  createRecord: ({ records }, _values, { line }) =>
    records.insert('bankLines', line),
  listChanges: () => ({}),
};
