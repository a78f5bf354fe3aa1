import { OUTCOMES, PREVIEW_ROW_COUNT } from './rules.js';

const MAX_ERROR_COUNT = 10_000;

const mapOutcomes = createValue =>
  Object.fromEntries(OUTCOMES.map(outcome => [outcome, createValue()]));

/**
 * The results of an import so far. By outcome, it has `counts`, the sum `totalCents`, and as
 * `samples` the rows from `offset` on. `previousCents` sums the updated rows before their change,
 * `clearableCount` counts the rows that have an empty cell for a stored value, and `noteCounts` those with each note.
 */
export const createImportReport = offset => ({
  offset: offset ?? 0,
  counts: mapOutcomes(() => 0),
  totalCents: mapOutcomes(() => 0),
  previousCents: 0,
  clearableCount: 0,
  noteCounts: {},
  samples: mapOutcomes(() => []),
  errors: [],
});

/** Adds a row's result: `{ rowNumber, outcome, label, values?, previous?, note?, errors? }`. */
export function addRowResult(report, result) {
  const { rowNumber, outcome, values, previous, note, errors = [] } = result;
  const position = report.counts[outcome]++ - report.offset;
  if (position >= 0 && position < PREVIEW_ROW_COUNT) {
    report.samples[outcome].push(result);
  }
  if (note) {
    report.noteCounts[note] = (report.noteCounts[note] ?? 0) + 1;
  }
  const amountCents = values?.amountCents ?? 0;
  report.totalCents[outcome] += amountCents;
  if (previous) {
    report.previousCents += previous.amountCents ?? amountCents;
  }
  for (const error of errors.slice(0, MAX_ERROR_COUNT - report.errors.length)) {
    report.errors.push({ rowNumber, ...error });
  }
}
