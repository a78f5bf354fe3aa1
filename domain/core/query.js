/**
 * A query is `{ filter, sort, isDescending, after, limit }`. This module runs it
 * on records in memory, and backend/models/querySql.js compiles it to SQL.
 *
 * - `filter` maps a field to a value or to `{ operator: operand }`, and `or` and
 *   `and` to lists of filters. An `undefined` condition or operand is ignored.
 * - `sort` lists non-null fields; `after` holds their values in the last row read.
 */
const OPERATORS = {
  ne: (value, operand) => value !== operand,
  in: (value, operand) => operand.includes(value),
  lt: (value, operand) => value !== null && value < operand,
  lte: (value, operand) => value !== null && value <= operand,
  gt: (value, operand) => value !== null && value > operand,
  gte: (value, operand) => value !== null && value >= operand,
  overlaps: (values, operand) => operand.some(item => values.includes(item)),
  contains: (value, operand) =>
    value !== null && value.toLowerCase().includes(operand.toLowerCase()),
  // Lets PostgreSQL narrow a `contains` by a search index. It never excludes a match.
  mayContain: () => true,
};

/** Flattens `filter` to `[field, operator, operand]` triples. */
export function listConditions(filter = {}) {
  return Object.entries(filter)
    .flatMap(([field, condition]) => {
      if (field === 'or' || field === 'and') {
        return [[null, field, condition]];
      }
      return condition !== null && typeof condition === 'object'
        ? Object.entries(condition).map(entry => [field, ...entry])
        : [[field, 'eq', condition]];
    })
    .filter(([, , operand]) => operand !== undefined);
}

export function createPredicate(filter) {
  const predicates = listConditions(filter).map(
    ([field, operator, operand]) => {
      if (field === null) {
        const branches = operand.map(createPredicate);
        const method = operator === 'or' ? 'some' : 'every';
        return record => branches[method](matches => matches(record));
      }
      return operator === 'eq'
        ? record => (record[field] ?? null) === operand
        : record => OPERATORS[operator](record[field] ?? null, operand);
    },
  );
  return record => predicates.every(matches => matches(record));
}

export function createComparator({ sort = [], isDescending }) {
  const sign = isDescending ? -1 : 1;
  return (first, second) => {
    for (const field of sort) {
      if (first[field] !== second[field]) {
        return first[field] < second[field] ? -sign : sign;
      }
    }
    return 0;
  };
}

/** Runs `query` on an iterable of records. */
export function runQuery(records, query = {}) {
  const { filter, sort, after, limit } = query;
  const compare = createComparator(query);
  let matches = Array.from(records).filter(createPredicate(filter));
  if (after) {
    const lastRow = Object.fromEntries(
      sort.map((field, index) => [field, after[index]]),
    );
    matches = matches.filter(record => compare(record, lastRow) > 0);
  }
  return (sort ? matches.sort(compare) : matches).slice(0, limit);
}
