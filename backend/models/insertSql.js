import { getColumn } from './schema.js';

const isSameValue = (first, second) =>
  first === second ||
  (Array.isArray(first) &&
    Array.isArray(second) &&
    first.length === second.length &&
    first.every((item, index) => item === second[index]));

/**
 * Compiles an INSERT of `writes`, each `{ row }` with its `audience` if it is a record. A field without
 * a column throws. Values that all rows share are sent once, since PostgreSQL spends as long on
 * parsing a row's JSON as on storing it.
 */
export function compileInsert(table, writes, bind) {
  for (const { row } of writes) {
    for (const field in row) {
      getColumn(table, field);
    }
  }
  const sharedValues = {};
  const ownValues = writes.map(() => ({}));
  for (const { name, field, isAudience } of table.columns.values()) {
    const values = writes.map(
      ({ row, audience }) => (isAudience && audience) || (row[field] ?? null),
    );
    if (!values.every(value => isSameValue(value, values[0]))) {
      values.forEach((value, index) => (ownValues[index][name] = value));
    } else if (values[0] !== null) {
      sharedValues[name] = values[0];
    }
  }
  return `INSERT INTO ${table.name} (${table.insertList})
    SELECT ${table.insertList} FROM json_populate_recordset(
      json_populate_record(NULL::${table.name}, ${bind(JSON.stringify(sharedValues))}),
      ${bind(JSON.stringify(ownValues))})`;
}
