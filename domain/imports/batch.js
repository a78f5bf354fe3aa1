import { formatCell } from './cells.js';
import { listFieldErrors, rejectRow } from './changes.js';
import { addRowResult, createImportReport } from './report.js';

const BATCH_ROW_COUNT = 500;

/**
 * Returns a copy of `row` whose `values` are complete, or null. A rejected text takes part
 * in the match, in case it is a stored record's own.
 */
function prepareRow({ columns, completeValues = values => values }, row) {
  const values = { ...row.values };
  const isMatchable =
    (!row.skipReason || row.isSummary) &&
    row.errors.every(({ field }) => {
      values[field] = row.spellings?.[field];
      return (
        values[field] &&
        columns
          .find(column => column.field === field)
          ?.schema?.isValidSync(values[field])
      );
    });
  try {
    return { ...row, values: isMatchable ? completeValues(values) : null };
  } catch (error) {
    const errors = [...row.errors, ...listFieldErrors(error)];
    return { ...row, values: null, errors };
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

/** Rejects the row if a required field is empty or, for a new record, has no column. */
function assertRequiredValues({ columns }, values, isNew) {
  for (const { field, isRequired } of columns) {
    if (isRequired && values[field] === null) {
      rejectRow('required', field);
    }
    if (isRequired && isNew && values[field] === undefined) {
      rejectRow('column_missing', field);
    }
  }
}

const omitEmptyValues = values =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );

const pickFields = (record, fields) =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

/** Returns `{ outcome, record?, previous?, label?, note? }`, or nothing if the row is not applied. */
function* applyRow(context, run, row, match) {
  const { importer, options, rowNumbersByKey, report } = run;
  const { key, record, label, skipReason } = match;
  if (record && row.spellings) {
    keepStoredSpellings(row, record);
  }
  if (row.errors.length > 0) {
    return undefined;
  }
  const values =
    record && !options.clearsEmptyCells
      ? omitEmptyValues(row.values)
      : row.values;
  const changes = record && importer.listChanges(context, values, match);
  const isUnchanged = record && Object.keys(changes).length === 0;
  // A stored record may be named like a total, and its export still imports unchanged.
  if (row.isSummary && !isUnchanged) {
    return undefined;
  }
  if (rowNumbersByKey.has(key)) {
    rejectRow('duplicate_row', importer.keyField, {
      firstRowNumber: rowNumbersByKey.get(key),
    });
  }
  rowNumbersByKey.set(key, row.rowNumber);

  if (skipReason) {
    return { outcome: 'skipped', label, note: skipReason };
  }
  assertRequiredValues(importer, values, !record);
  if (!record) {
    const created = importer.createRecord(context, values, match);
    return { outcome: 'created', label, record: created };
  }
  if (
    Object.values(row.values).includes(null) &&
    Object.values(importer.listChanges(context, row.values, match)).includes(
      null,
    )
  ) {
    report.clearableCount++;
  }
  if (isUnchanged) {
    return { outcome: 'unchanged', label, record };
  }
  yield* importer.updateRecord(context, changes, match);
  return {
    outcome: 'updated',
    label,
    record: { ...record, ...changes },
    previous: pickFields(record, Object.keys(changes)),
  };
}

/** Describes an applied row by its record as the import leaves it, so that the preview equals the result. */
function describeAppliedRow(
  { records },
  { importer, entity, options, state },
  row,
  result,
) {
  const { outcome, record = row.values, previous } = result;
  const saved = records.getChange(entity, record.id)?.record ?? record;
  const values = {};
  for (const field of importer.previewFields ?? Object.keys(row.values)) {
    values[field] = field in saved ? saved[field] : row.values[field];
  }
  return {
    rowNumber: row.rowNumber,
    outcome,
    label: result.label ?? importer.formatLabel(saved),
    note:
      result.note ??
      importer.getNote?.(row.values, saved, {
        previous,
        options,
        state,
        rowNumber: row.rowNumber,
      }),
    values,
    previous,
  };
}

function describeUnappliedRow({ headersByField }, row) {
  const { rowNumber, label, skipReason } = row;
  if (skipReason) {
    return { rowNumber, outcome: 'skipped', label, note: skipReason };
  }
  const getColumnName = field =>
    row.headers?.[field] ?? headersByField.get(field) ?? field;
  return {
    rowNumber,
    outcome: 'refused',
    label,
    errors: row.errors.map(error => ({
      columnName: getColumnName(error.field),
      ...error,
    })),
  };
}

/** Applies a batch of rows, and returns the result of each. */
function* applyBatch(context, run, parsedRows) {
  const { importer } = run;
  const rows = parsedRows.map(row => prepareRow(importer, row));
  const matchRow = yield* importer.loadMatcher(
    context,
    rows.filter(({ values }) => values),
    run.state,
  );
  const results = new Map();
  for (const row of rows.filter(({ values }) => values)) {
    try {
      results.set(row, yield* applyRow(context, run, row, matchRow(row)));
    } catch (error) {
      const errors = listFieldErrors(error);
      row.errors = row.errors.length > 0 ? row.errors : errors;
    }
  }
  if (importer.finishBatch) {
    yield* importer.finishBatch(context, run.state);
  }
  return rows.map(row =>
    results.get(row)
      ? describeAppliedRow(context, run, row, results.get(row))
      : describeUnappliedRow(run, row),
  );
}

/**
 * Applies the result of `parseSheets` in batches, and returns the report of report.js.
 * `options` are `{ clearsEmptyCells, offset }`. It leaves `parsed` as it is, so it can run again.
 */
export function* applyRows(context, { entity, importer }, parsed, options) {
  const { layout, columnErrors, rows } = parsed;
  const report = createImportReport(options.offset);
  report.errors.push(...columnErrors);
  const run = {
    entity,
    importer,
    options,
    report,
    rowNumbersByKey: new Map(),
    headersByField: new Map(
      layout.fields.map(({ field, header }) => [field, header]),
    ),
    state:
      rows.length > 0 && importer.loadState
        ? yield* importer.loadState(context, parsed, options)
        : null,
  };
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    if (index > 0) {
      yield* context.records.flush();
    }
    const batch = rows.slice(index, index + BATCH_ROW_COUNT);
    for (const result of yield* applyBatch(context, run, batch)) {
      addRowResult(report, result);
    }
  }
  return report;
}
