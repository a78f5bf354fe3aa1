import { formatCell } from './cells.js';
import { rejectRow } from './changes.js';

const MAX_SAMPLE_COUNT = 50;
const MAX_ERROR_COUNT = 10_000;

/** What the batches of one import have found so far. */
export const createImportSummary = () => ({
  counts: { created: 0, updated: 0, unchanged: 0, refused: 0 },
  samples: { created: [], updated: [], unchanged: [] },
  errors: [],
  rowNumbersByKey: new Map(),
});

function listFieldErrors(error) {
  if (!error.fields) {
    throw error;
  }
  return Object.entries(error.fields).map(([field, { code, ...details }]) => ({
    field,
    code,
    details,
  }));
}

/** Completes `row.values`, or sets it to null. A rejected text takes part in the match, in case it is a stored record's own. */
function prepareRow({ columns, completeValues = values => values }, row) {
  const { values } = row;
  const isMatchable = row.errors.every(({ field }) => {
    values[field] = row.spellings?.[field];
    return (
      values[field] &&
      columns
        .find(column => column.field === field)
        .schema?.isValidSync(values[field])
    );
  });
  try {
    row.values = isMatchable ? completeValues(values) : null;
  } catch (error) {
    row.values = null;
    row.errors.push(...listFieldErrors(error));
  }
}

/** A cell that spells what `record` has is neither cleaned nor rejected, so an export imports unchanged. */
function keepStoredSpellings(row, record) {
  for (const [field, text] of Object.entries(row.spellings)) {
    if (
      typeof record[field] === 'string' &&
      formatCell(record[field]) === formatCell(text)
    ) {
      row.values[field] = record[field];
      row.errors = row.errors.filter(error => error.field !== field);
    }
  }
}

/** Returns `{ outcome, values, previous? }`, or `{ errors }`. */
function* applyRow(context, importer, matchRow, row, rowNumbersByKey) {
  const match = matchRow(row);
  const { key, record } = match;
  if (record && row.spellings) {
    keepStoredSpellings(row, record);
  }
  const { values, errors } = row;
  if (errors.length > 0) {
    return { errors };
  }
  if (rowNumbersByKey.has(key)) {
    rejectRow('duplicate_row', importer.keyField, {
      firstRowNumber: rowNumbersByKey.get(key),
    });
  }
  rowNumbersByKey.set(key, row.rowNumber);

  if (!record) {
    importer.columns
      .filter(
        ({ field, isRequired }) => isRequired && values[field] === undefined,
      )
      .forEach(({ field }) => rejectRow('column_missing', field));
    importer.createRecord(context, values, match);
    return { outcome: 'created', values };
  }
  const changes = importer.listChanges(context, values, match);
  const fields = Object.keys(changes);
  if (fields.length === 0) {
    return { outcome: 'unchanged', values };
  }
  yield* importer.updateRecord(context, changes, match);
  return {
    outcome: 'updated',
    values: { ...values, ...changes },
    previous: Object.fromEntries(fields.map(field => [field, record[field]])),
  };
}

/** Applies a batch of the rows of `parseSheets`, and adds what became of each to `importSummary`. */
export function* importBatch(context, importer, rows, importSummary) {
  rows.forEach(row => prepareRow(importer, row));
  const matchRow = yield* importer.loadMatcher(
    context,
    rows.filter(({ values }) => values),
  );
  for (const row of rows) {
    const { rowNumber } = row;
    let result = { errors: row.errors };
    try {
      if (row.values) {
        result = yield* applyRow(
          context,
          importer,
          matchRow,
          row,
          importSummary.rowNumbersByKey,
        );
      }
    } catch (error) {
      const errors = listFieldErrors(error);
      result = { errors: row.errors.length > 0 ? row.errors : errors };
    }
    const { outcome = 'refused', errors = [], ...sample } = result;
    importSummary.counts[outcome]++;
    if (importSummary.samples[outcome]?.length < MAX_SAMPLE_COUNT) {
      importSummary.samples[outcome].push({
        rowNumber,
        label: importer.formatLabel(row.values),
        ...sample,
      });
    }
    for (const error of errors.slice(
      0,
      MAX_ERROR_COUNT - importSummary.errors.length,
    )) {
      importSummary.errors.push({ rowNumber, ...error });
    }
  }
  if (importer.finishBatch) {
    yield* importer.finishBatch(context);
  }
}
