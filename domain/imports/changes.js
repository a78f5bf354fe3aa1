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

/** Rejects the row, for the cause `code` in the column of `field`. */
export function rejectRow(code, field, details) {
  throw createFieldError(code, field, `${field} is rejected: ${code}`, details);
}

/** The `{ field, code, details }` of a row's rejection. Any other `error` is rethrown. */
export function listFieldErrors(error) {
  if (!error.fields) {
    throw error;
  }
  return Object.entries(error.fields).map(([field, { code, ...details }]) => ({
    field,
    code,
    details,
  }));
}

/** Reads the records of `entity` whose `field` is among `keys`, into a Map by that field. */
export function* loadByField({ records }, entity, field, keys) {
  const found = yield* records.find(entity, {
    filter: { [field]: { in: keys } },
  });
  return new Map(found.map(record => [record[field], record]));
}

/**
 * Returns an importer's `loadMatcher` for records whose `field` is `getKey(values)`. A record
 * that is stored as the cells spell it, such as under the entrance `-`, matches first.
 */
export const createKeyMatcher = (entity, field, getKey) =>
  function* loadMatcher(context, rows) {
    const listKeys = ({ values, spellings }) =>
      (spellings ? [{ ...values, ...spellings }, values] : [values]).map(
        getKey,
      );
    const keysByRow = new Map(rows.map(row => [row, listKeys(row)]));
    const recordsByKey = yield* loadByField(context, entity, field, [
      ...new Set([...keysByRow.values()].flat()),
    ]);
    return row => {
      const keys = keysByRow.get(row);
      const key = keys.find(each => recordsByKey.has(each)) ?? keys.at(-1);
      return { key, record: recordsByKey.get(key) };
    };
  };

export function groupByKey(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(record);
  }
  return groups;
}
