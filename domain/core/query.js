/**
 * A query is `{ filter, sort, isDescending, after, limit, searchTerms }`. This module
 * runs it on records in memory, and backend/models/querySql.js compiles it to SQL.
 *
 * - `filter` maps a field to a value or to `{ operator: operand }`, and `or` and
 *   `and` to lists of filters. An `undefined` condition or operand is ignored.
 * - `sort` lists non-null fields; `after` holds their values in the last row read.
 * - `searchTerms` lists texts of which each match contains one, for PostgreSQL's search index.
 */
const OPERATORS = {
  eq: operand => value => value === operand,
  ne: operand => value => value !== operand,
  in(operand) {
    const values = new Set(operand);
    return value => values.has(value);
  },
  lt: operand => value => value !== null && value < operand,
  lte: operand => value => value !== null && value <= operand,
  gt: operand => value => value !== null && value > operand,
  gte: operand => value => value !== null && value >= operand,
  overlaps: operand => values =>
    values !== null && operand.some(item => values.includes(item)),
  contains(operand) {
    const text = operand.toLowerCase();
    return value => value !== null && value.toLowerCase().includes(text);
  },
  // The value's words are each between spaces. The last of `words` may be incomplete.
  hasWords(words) {
    const parts = words.map((word, index) =>
      index < words.length - 1 ? ` ${word} ` : ` ${word}`,
    );
    return value => {
      let offset = 0;
      for (const part of parts) {
        const index = value?.indexOf(part, offset) ?? -1;
        if (index < 0) {
          return false;
        }
        offset = index + part.length - 1;
      }
      return true;
    };
  },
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

/** Joins `predicates` with `operator`, which is `and` or `or`. The result allocates nothing for a record. */
function joinPredicates(operator, predicates) {
  if (predicates.length === 0) {
    return () => operator === 'and';
  }
  if (predicates.length === 1) {
    return predicates[0];
  }
  const middleIndex = Math.floor(predicates.length / 2);
  const first = joinPredicates(operator, predicates.slice(0, middleIndex));
  const second = joinPredicates(operator, predicates.slice(middleIndex));
  return operator === 'and'
    ? record => first(record) && second(record)
    : record => first(record) || second(record);
}

export function createPredicate(filter) {
  const predicates = listConditions(filter).map(
    ([field, operator, operand]) => {
      if (field === null) {
        return joinPredicates(operator, operand.map(createPredicate));
      }
      const matchesValue = OPERATORS[operator](operand);
      return record => matchesValue(record[field] ?? null);
    },
  );
  return joinPredicates('and', predicates);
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
