import { createFieldError } from '../core/errors.js';

/** The `values` of `fields` that are present and differ from the record's. */
export const pickChanges = (record, values, fields) =>
  Object.fromEntries(
    fields
      .filter(
        field => values[field] !== undefined && values[field] !== record[field],
      )
      .map(field => [field, values[field]]),
  );

/** Refuses the row, for the cause `code` in the column of `field`. */
export function refuseRow(code, field, details) {
  throw createFieldError(code, field, `${field} is refused: ${code}`, details);
}

/** Reads the records of `entity` whose `field` is among `keys`, into a Map by that field. */
export function* loadByField({ records }, entity, field, keys) {
  const found = yield* records.find(entity, {
    filter: { [field]: { in: keys } },
  });
  return new Map(found.map(record => [record[field], record]));
}

export function groupByKey(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    groups.set(getKey(record), [...(groups.get(getKey(record)) ?? []), record]);
  }
  return groups;
}
