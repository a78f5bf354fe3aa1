import { listConditions } from '@estatecrew/domain/core/query.js';
import { getColumn } from './schema.js';

const OPERATORS = {
  eq: (column, operand) => `${column} = ${operand}`,
  ne: (column, operand) => `${column} IS DISTINCT FROM ${operand}`,
  in: (column, operand) => `${column} = ANY(${operand})`,
  lt: (column, operand) => `${column} < ${operand}`,
  lte: (column, operand) => `${column} <= ${operand}`,
  gt: (column, operand) => `${column} > ${operand}`,
  gte: (column, operand) => `${column} >= ${operand}`,
  overlaps: (column, operand) => `${column} && ${operand}`,
  contains: (column, operand) =>
    `strpos(lower(${column}), lower(${operand})) > 0`,
  // The column is in lower case. Where the plan does not use the index, `strpos` rejects a row cheaply.
  mayContain: (column, operand) =>
    `strpos(${column}, lower(${operand})) <> 0 AND list_grams(${column}) @> list_grams(lower(${operand}))`,
};

/** Calls `build(bind)`, where `bind(value, type)` returns a placeholder, and returns the statement. */
export function buildStatement(build) {
  const values = [];
  const parameterTypes = [];
  const text = build((value, type) => {
    parameterTypes.push(type);
    return `$${values.push(value)}`;
  });
  return { text, values, parameterTypes };
}

export function compileFilter(table, filter, bind) {
  const clauses = listConditions(filter).map(([field, operator, operand]) => {
    if (field === null) {
      const branches = operand.map(branch =>
        compileFilter(table, branch, bind),
      );
      return `(${branches.join(` ${operator.toUpperCase()} `) || operator === 'and'})`;
    }
    const { sql: column, type } = getColumn(table, field);
    if (operand === null) {
      return `${column} IS ${operator === 'ne' ? 'NOT ' : ''}NULL`;
    }
    return OPERATORS[operator](
      column,
      bind(operand, operator === 'eq' && type),
    );
  });
  return `(${clauses.join(' AND ') || true})`;
}

/** Compiles a query of domain/core/query.js. */
export const compileSelect = (
  table,
  { filter, sort = [], isDescending, after, limit },
  selectList = table.selectList,
) =>
  buildStatement(bind => {
    const sortColumns = sort.map(
      field => `${table.name}.${getColumn(table, field).sql}`,
    );
    return [
      `SELECT ${selectList} FROM ${table.name} WHERE ${compileFilter(table, filter, bind)}`,
      after &&
        `AND (${sortColumns}) ${isDescending ? '<' : '>'} (${after.map(bind)})`,
      sort.length > 0 &&
        `ORDER BY ${sortColumns.map(column => (isDescending ? `${column} DESC` : column))}`,
      limit && `LIMIT ${bind(limit)}`,
    ]
      .filter(Boolean)
      .join(' ');
  });

/** Compiles a select list of one value: the record in encoded JSON (services/encodedJson.js). */
export function compileJsonSelection({ recordColumns }) {
  const columns = recordColumns.map(({ sql, field, type }) =>
    type === 'timestamp with time zone'
      ? `to_char(${sql}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
      : `${sql} AS "${field}"`,
  );
  return `(SELECT convert_from(convert_to(row_to_json(fields)::text, 'UTF8'), 'LATIN1')
    FROM (SELECT ${columns}) AS fields)`;
}

/** Compiles an INSERT of `rows` from one JSON parameter. A field without a column throws. */
export function compileInsert(table, rows, bind) {
  rows.forEach(row =>
    Object.keys(row).forEach(field => getColumn(table, field)),
  );
  return `INSERT INTO ${table.name} (${table.insertList})
    SELECT * FROM json_to_recordset(${bind(JSON.stringify(rows))}) AS input (${table.inputList})`;
}
