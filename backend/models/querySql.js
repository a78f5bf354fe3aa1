import { listConditions } from '@estatecrew/domain/core/query.js';
import { TEXT_KEY_LENGTH } from '@estatecrew/domain/core/sortKeys.js';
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

const listSortTerms = (table, { sort, isDescending }) =>
  listSortColumns(table, sort).map(column =>
    isDescending ? `${column} DESC` : column,
  );

export const compileOrder = (table, query) =>
  `ORDER BY ${listSortTerms(table, query)}`;

const compileIndex = conditions =>
  `CASE ${conditions.map((condition, index) => `WHEN ${condition} THEN ${index}`).join(' ')} END`;

/** Compiles a key of domain/core/sortKeys.js. */
function compileKey(table, key, bind) {
  const compile = operand => compileKey(table, operand, bind);
  if (typeof key !== 'object') {
    return typeof key === 'number'
      ? `${bind(key)}::bigint`
      : compileOrdered(getColumn(table, key));
  }
  const operators = {
    text: operand =>
      `nullif(lower(left(${compile(operand)}::text, ${TEXT_KEY_LENGTH}) COLLATE "C"), '')`,
    lookup: ([operand, texts]) =>
      `(${bind(JSON.stringify(texts))}::jsonb ->> (${compile(operand)})::text) COLLATE "C"`,
    when: ([filter, operand]) =>
      `CASE WHEN ${compileFilter(table, filter, bind)} THEN ${compile(operand)} END`,
    firstMatch: filters =>
      compileIndex(filters.map(filter => compileFilter(table, filter, bind))),
    firstPositive: operands =>
      compileIndex(operands.map(operand => `${compile(operand)} > 0`)),
    suffix: ([field, offset]) =>
      `substr(${compile(field)}, ${bind(offset + 1)}::integer)`,
    firstItem: field => `${getColumn(table, field).sql}[1] COLLATE "C"`,
    property: ([field, name]) =>
      `(${getColumn(table, field).sql} ->> ${bind(name)}::text)::bigint`,
    coalesce: operands => `coalesce(${operands.map(compile)})`,
    sum: operands => operands.map(compile).join(' + '),
    difference: operands => operands.map(compile).join(' - '),
    ratio: ([first, second]) =>
      `${compile(first)}::float8 / nullif(${compile(second)}, 0)`,
  };
  const [[operator, operand]] = Object.entries(key);
  return `(${operators[operator](operand)})`;
}

const compileAfter = (table, { sort, isDescending }, values, bind) =>
  `(${listSortColumns(table, sort)}) ${isDescending ? '<' : '>'} (${values.map(value => bind(value))})`;

/** The condition of `after` and the ORDER BY clause of a query with `orderBy`. */
function compileKeyOrder(table, query, bind) {
  const { orderBy, after } = query;
  const key = compileKey(table, orderBy.key, bind);
  const order = `ORDER BY ${key} ${orderBy.isDescending ? 'DESC' : 'ASC'} NULLS LAST, ${listSortTerms(table, query)}`;
  if (!after) {
    return order;
  }
  const [value, ...sortValues] = after;
  const isLaterTie = compileAfter(table, query, sortValues, bind);
  if (value === null) {
    return `AND ${key} IS NULL AND ${isLaterTie} ${order}`;
  }
  const placeholder = bind(value);
  return `AND CASE WHEN ${key} = ${placeholder} THEN ${isLaterTie}
    ELSE coalesce(${key} ${orderBy.isDescending ? '<' : '>'} ${placeholder}, true) END ${order}`;
}

/** Compiles a query of domain/core/query.js on the rows of `source`. */
export function compileQuery(
  table,
  query,
  selectList,
  bind,
  source = table.name,
) {
  const { filter, orderBy, sort, after, limit } = query;
  return [
    `SELECT ${selectList} FROM ${source} WHERE ${compileFilter(table, filter, bind)}`,
    ...(orderBy
      ? [compileKeyOrder(table, query, bind)]
      : [
          after && `AND ${compileAfter(table, query, after, bind)}`,
          sort?.length > 0 && compileOrder(table, query),
        ]),
    limit && `LIMIT ${bind(limit)}`,
  ]
    .filter(Boolean)
    .join(' ');
}
