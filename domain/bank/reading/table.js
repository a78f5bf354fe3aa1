import { deriveId } from '../../core/ids.js';
import { isBlankCell, toWordKey } from '../../imports/cells.js';
import { findTable } from '../../imports/table.js';
import { resemblesDate } from './cells.js';
import { inferColumns } from './inference.js';
import { classifyRows, isTransactionRow } from './rows.js';
import { createTransferReader } from './transfers.js';

const SAMPLED_ROW_COUNT = 60;
const MIN_HEADER_CELL_COUNT = 3;
// Each file's own cells decide these, unless the manager chose a column.
const PER_FILE_FIELDS = ['direction', 'balanceCents', 'currency'];

/** Those of `sheets`, or of a CSV file's possible splits, that start with transactions. Without any, all. */
export function selectSheets(sheets) {
  const matches = sheets.filter(({ rows }) =>
    rows.slice(0, SAMPLED_ROW_COUNT).some(isTransactionRow),
  );
  return matches.length > 0 ? matches : sheets;
}

/** Unless headers were recognized, the header is the row above the first transaction, or there is none. */
function relocateHeader(table, options) {
  const { sheet, indexes, headerRow } = table;
  const firstIndex = sheet.rows.findIndex(isTransactionRow);
  const isRecognized =
    indexes.has('date') && indexes.size > 1 && !isTransactionRow(headerRow);
  if (options.headerRowNumber !== undefined || isRecognized || firstIndex < 0) {
    return table;
  }
  const { cells = [], rowNumber } = sheet.rows[firstIndex - 1] ?? {};
  const isHeader =
    cells.filter(cell => !isBlankCell(cell)).length >= MIN_HEADER_CELL_COUNT;
  return findTable(table, [sheet], {
    ...options,
    headerRowNumber: isHeader ? rowNumber : 0,
  });
}

/** Identifies a layout by its headers or, without any, by its width and the positions of its dates. */
function getLayoutId({ headerRow, headers, rows }) {
  const { cells = [] } = rows.find(isTransactionRow) ?? {};
  return deriveId(
    'bankLayout',
    headers.map((header, index) =>
      headerRow.rowNumber === 0
        ? resemblesDate(cells[index])
        : toWordKey(header),
    ),
  );
}

/** Returns `options` completed by those `saved` from the last file of the same layout. */
function applySavedOptions(options, saved) {
  const { columnMapping = {}, valueMapping } = options;
  const chosenHeaders = Object.values(columnMapping).filter(Boolean);
  const savedEntries = Object.entries(saved.columnMapping).filter(
    ([, header]) => !chosenHeaders.includes(header),
  );
  return {
    ...options,
    columnMapping: { ...Object.fromEntries(savedEntries), ...columnMapping },
    valueMapping: {
      direction: {
        ...saved.valueMapping?.direction,
        ...valueMapping?.direction,
      },
    },
    defaultDateOrder: saved.dateOrder,
  };
}

/** What the next file of this layout starts from. */
function listSavedOptions({ headers, indexes }, options) {
  const { columnMapping = {} } = options;
  const entries = [
    ...Object.entries(columnMapping).filter(([, header]) => !header),
    ...Array.from(indexes, ([field, index]) => [field, headers[index]]),
  ];
  return {
    columnMapping: Object.fromEntries(
      entries.filter(
        ([field]) => columnMapping[field] || !PER_FILE_FIELDS.includes(field),
      ),
    ),
    valueMapping: options.valueMapping,
    dateOrder: options.dateOrder ?? options.defaultDateOrder,
  };
}

/** The importer's `adaptTable`. `requestOptions.savedLayouts` are `{ layoutId, layoutOptions }`, latest first. */
export function adaptTable(matchedTable, requestOptions) {
  const located = relocateHeader(matchedTable, requestOptions);
  const layoutId = getLayoutId(located);
  const saved = requestOptions.savedLayouts?.find(
    each => each.layoutId === layoutId,
  );
  const options = {
    ...(saved
      ? applySavedOptions(requestOptions, saved.layoutOptions)
      : requestOptions),
    headerRowNumber: located.headerRow.rowNumber,
  };
  const table = findTable(located, [located.sheet], options);
  const sampledRows = table.rows.filter(isTransactionRow);
  table.indexes = inferColumns(
    { ...table, rows: sampledRows.length > 0 ? sampledRows : table.rows },
    options,
  );
  const rows = classifyRows(table);
  const hasPair = table.indexes.has('creditCents');
  const unusedFields = hasPair
    ? ['amountCents']
    : ['creditCents', 'debitCents'];
  return {
    ...table,
    rows,
    options,
    // The running balance only proves signs, so a cell that is no amount is no error.
    columns: table.columns.filter(
      ({ field }) => field !== 'balanceCents' && !unusedFields.includes(field),
    ),
    layout: {
      layoutId,
      layoutOptions: listSavedOptions(table, options),
      isRemembered: Boolean(saved),
      dateOrder: options.defaultDateOrder,
    },
    finishRow: createTransferReader(
      { ...table, rows: rows.filter(({ summaryKind }) => !summaryKind) },
      options,
    ),
  };
}
