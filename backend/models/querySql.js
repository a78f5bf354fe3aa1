import { listConditions } from '@estatecrew/domain/core/query.js';
import { getColumn } from './schema.js';

const OPERATORS = {
  eq: (column, operand) => `${column} = ${operand}`,
  ne: (column, operand) => `${column} IS DISTINCT FROM ${operand}`,
  in: (column, operand, values) =>
    values.includes(null)
      ? `(${column} = ANY(${operand}) OR ${column} IS NULL)`
      : `${column} = ANY(${operand})`,
  lt: (column, operand) => `${column} < ${operand}`,
  lte: (column, operand) => `${column} <= ${operand}`,
  gt: (column, operand) => `${column} > ${operand}`,
  gte: (column, operand) => `${column} >= ${operand}`,
  overlaps: (column, operand) => `${column} && ${operand}`,
  // `lower` takes most of a scan's time, and digits and Chinese have no case.
  contains: (column, operand, term) =>
    term.toLowerCase() === term.toUpperCase()
      ? `strpos(${column}, ${operand}) > 0`
      : `strpos(lower(${column}), lower(${operand})) > 0`,
  // Doubled spaces give each word its own on both sides.
  hasWords: (column, operand) =>
    `replace(${column}, ' ', '  ') LIKE ${operand}`,
};

const toWordPattern = words =>
  `% ${words.map(word => word.replace(/[\\%_]/g, '\\$&')).join(' % ')}%`;

const RANGE_OPERATORS = ['lt', 'lte', 'gt', 'gte'];

/** Text is ordered by code point, as in memory, whatever the database's locale. */
const compileOrdered = ({ sql, type }) =>
  type === 'text' ? `${sql} COLLATE "C"` : sql;

/** Calls `build(bind)`, where `bind(value)` returns a placeholder, and returns the statement. */
export function buildStatement(build) {
  const values = [];
  return { text: build(value => `$${values.push(value)}`), values };
}

export function compileFilter(table, filter, bind) {
  const clauses = listConditions(filter).map(([field, operator, operand]) => {
    if (field === null) {
      const branches = operand.map(branch =>
        compileFilter(table, branch, bind),
      );
      return `(${branches.join(` ${operator.toUpperCase()} `) || operator === 'and'})`;
    }
    const column = RANGE_OPERATORS.includes(operator)
      ? compileOrdered(getColumn(table, field))
      : getColumn(table, field).sql;
    if (operand === null) {
      return `${column} IS ${operator === 'ne' ? 'NOT ' : ''}NULL`;
    }
    const value = operator === 'hasWords' ? toWordPattern(operand) : operand;
    return OPERATORS[operator](column, bind(value), operand);
  });
  return `(${clauses.join(' AND ') || true})`;
}

const listSortColumns = (table, sort = []) =>
  sort.map(field => `${table.name}.${compileOrdered(getColumn(table, field))}`);

export const compileOrder = (table, { sort, isDescending }) =>
  `ORDER BY ${listSortColumns(table, sort).map(column => (isDescending ? `${column} DESC` : column))}`;

/** Compiles a query of domain/core/query.js on the rows of `source`. */
export function compileQuery(
  table,
  query,
  selectList,
  bind,
  source = table.name,
) {
  const { filter, sort, isDescending, after, limit } = query;
  return [
    `SELECT ${selectList} FROM ${source} WHERE ${compileFilter(table, filter, bind)}`,
    after &&
      `AND (${listSortColumns(table, sort)}) ${isDescending ? '<' : '>'} (${after.map(value => bind(value))})`,
    sort?.length > 0 && compileOrder(table, query),
    limit && `LIMIT ${bind(limit)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Compiles an INSERT of `rows` from one JSON parameter. A field without a column throws. */
export function compileInsert(table, rows, bind) {
  rows.forEach(row =>
    Object.keys(row).forEach(field => getColumn(table, field)),
  );
  return `INSERT INTO ${table.name} (${table.insertList})
    SELECT * FROM json_to_recordset(${bind(JSON.stringify(rows))}) AS input (${table.inputList})`;
}
