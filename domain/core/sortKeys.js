/**
 * A query of query.js may have `orderBy: { key, isDescending }`, which takes precedence over its
 * `sort`. Null keys come last in both directions, and `after` starts with the key's value.
 * This module runs such a query in memory, and backend/models/querySql.js compiles it to SQL.
 *
 * A key is a field's name, a number, or `{ operator: operand }` with an operator of OPERATORS.
 */
import { createComparator, createPredicate, runQuery } from './query.js';

/** Bounds the length of a cursor, which holds the value of a `text` key. */
export const TEXT_KEY_LENGTH = 60;

const toPosition = index => (index < 0 ? null : index);

// PostgreSQL's case mapping of other letters depends on the database's locale.
const foldAsciiPrefix = text =>
  Array.from(text)
    .slice(0, TEXT_KEY_LENGTH)
    .join('')
    .replace(/[A-Z]+/g, letters => letters.toLowerCase());

/** Creates an operator on a list of keys. `combine` receives their values. */
const combineKeys = combine => keys => {
  const readers = keys.map(createKeyReader);
  return record => combine(readers.map(readKey => readKey(record)));
};

const combineNumbers = combine =>
  combineKeys(values => (values.includes(null) ? null : combine(values)));

const OPERATORS = {
  /** The start of a text, without the case of its ASCII letters. An empty text is null. */
  text(key) {
    const readKey = createKeyReader(key);
    return record => foldAsciiPrefix(readKey(record) ?? '') || null;
  },
  /** The entry of the object `texts` for the key's value. */
  lookup([key, texts]) {
    const readKey = createKeyReader(key);
    return record => texts[readKey(record)] ?? null;
  },
  /** The key's value in a record that matches `filter`, and otherwise null. */
  when([filter, key]) {
    const isMatch = createPredicate(filter);
    const readKey = createKeyReader(key);
    return record => (isMatch(record) ? readKey(record) : null);
  },
  /** The index of the first filter that the record matches. */
  firstMatch(filters) {
    const predicates = filters.map(createPredicate);
    return record =>
      toPosition(predicates.findIndex(isMatch => isMatch(record)));
  },
  /** The index of the first key whose value is positive. */
  firstPositive: combineKeys(values =>
    toPosition(values.findIndex(value => value > 0)),
  ),
  /** The text in `field` after its first `offset` characters, which are ASCII. */
  suffix:
    ([field, offset]) =>
    record =>
      record[field]?.slice(offset) ?? null,
  firstItem: field => record => record[field]?.[0] ?? null,
  /** The integer `name` of the object in `field`. */
  property:
    ([field, name]) =>
    record =>
      record[field]?.[name] ?? null,
  coalesce: combineKeys(values => values.find(value => value !== null) ?? null),
  sum: combineNumbers(values => values.reduce((sum, value) => sum + value)),
  difference: combineNumbers(([first, second]) => first - second),
  ratio: combineNumbers(([first, second]) => (second ? first / second : null)),
};

/** Creates the function that returns the value of `key` for a record. */
function createKeyReader(key) {
  if (typeof key === 'object') {
    const [[operator, operand]] = Object.entries(key);
    return OPERATORS[operator](operand);
  }
  return typeof key === 'number' ? () => key : record => record[key] ?? null;
}

/** The `after` of the page of `query` that follows `record`. */
export const getPosition = ({ orderBy, sort }, record) => [
  ...(orderBy ? [createKeyReader(orderBy.key)(record)] : []),
  ...sort.map(field => record[field]),
];

/** `runQuery` for a query that may have `orderBy`. */
export function runOrderedQuery(records, query = {}) {
  const { filter, orderBy, sort, after, limit } = query;
  if (!orderBy) {
    return runQuery(records, query);
  }
  const readKey = createKeyReader(orderBy.key);
  const compareTies = createComparator(query);
  const sign = orderBy.isDescending ? -1 : 1;
  function compareEntries(first, second) {
    if (first.value === second.value) {
      return compareTies(first.record, second.record);
    }
    if (first.value === null || second.value === null) {
      return first.value === null ? 1 : -1;
    }
    return first.value < second.value ? -sign : sign;
  }
  const lastEntry = after && {
    value: after[0],
    record: Object.fromEntries(
      sort.map((field, index) => [field, after[index + 1]]),
    ),
  };
  return runQuery(records, { filter })
    .map(record => ({ record, value: readKey(record) }))
    .filter(entry => !lastEntry || compareEntries(entry, lastEntry) > 0)
    .sort(compareEntries)
    .slice(0, limit)
    .map(({ record }) => record);
}
