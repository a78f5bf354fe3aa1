import { it } from 'node:test';
import {
  getPosition,
  runOrderedQuery,
} from '@estatecrew/domain/core/sortKeys.js';
import { expect } from 'expect';
import fc from 'fast-check';
import pino from 'pino';
import { createPool } from '../../../backend/config/database.js';
import { createModels } from '../../../backend/models/index.js';
import { createMigratedDatabase } from '../../support/database.js';

const TEXTS = [
  '',
  'a',
  'A',
  'ab',
  'B b',
  'é',
  'É',
  '10',
  '9',
  '%',
  '_',
  "'",
  '\\',
  '漏水',
  '水',
  '😀',
];
const TAGS = ['manager', 'repair', 'a,b', '"'];
const VALUES = {
  name: fc.constantFrom(...TEXTS),
  count: fc.integer({ min: -2, max: 2 }),
  dueAt: fc.constantFrom(
    '2026-12-31T23:59:59.999Z',
    '2027-01-01T00:00:00.000Z',
    '2027-01-01T00:00:00.120Z',
  ),
  dueDate: fc.constantFrom('2026-12-31', '2027-01-01', '2027-10-01'),
  isOpen: fc.boolean(),
};
const tags = fc.subarray(TAGS);
const allowNull = arbitrary => fc.option(arbitrary, { freq: 4 });
const pickSome = shape =>
  fc
    .subarray(Object.keys(shape), { maxLength: 2 })
    .chain(keys =>
      fc.record(Object.fromEntries(keys.map(key => [key, shape[key]]))),
    );
const mapValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );

const createCondition = (value, field) =>
  fc.oneof(
    allowNull(value),
    pickSome({
      ne: allowNull(value),
      in: fc.option(fc.array(allowNull(value), { maxLength: 4 }), {
        nil: undefined,
      }),
      lt: value,
      lte: value,
      gt: value,
      gte: value,
      ...(field === 'name' && { contains: value }),
    }),
  );

const createFilter = depth =>
  pickSome({
    ...mapValues(VALUES, createCondition),
    tags: fc.record({ overlaps: tags }),
    ...(depth > 0 && {
      and: fc.array(createFilter(depth - 1), { maxLength: 2 }),
      or: fc.array(createFilter(depth - 1), { maxLength: 3 }),
    }),
  });

const rows = fc
  .sample(
    fc.record(
      {
        ...mapValues(VALUES, allowNull),
        tags: allowNull(tags),
        totals: allowNull(
          fc.record({ cash: VALUES.count }, { noNullPrototype: true }),
        ),
        code: VALUES.name.map(text => `${text.length} ${text}`),
        label: VALUES.name,
        createdAt: VALUES.dueAt,
      },
      { noNullPrototype: true },
    ),
    { seed: 1, numRuns: 80 },
  )
  .map((row, id) => ({ id, ...row }));

const numberKeys = fc.constantFrom('count', 2, {
  property: ['totals', 'cash'],
});
const textKeys = fc.constantFrom(
  'name',
  'label',
  { firstItem: 'tags' },
  { suffix: ['code', 2] },
);
const numberPairs = fc.tuple(numberKeys, numberKeys);
const keys = fc.oneof(
  fc.constantFrom('count', 'name', 'dueAt', 'dueDate'),
  fc.record({ text: textKeys }),
  fc.record({
    lookup: fc.tuple(
      textKeys,
      fc.constant({ a: 'é', A: 'Z', 水: 'b', repair: 'Z' }),
    ),
  }),
  fc.record({
    when: fc.tuple(createFilter(1), fc.oneof(numberKeys, textKeys)),
  }),
  fc.record({
    firstMatch: fc.array(createFilter(0), { minLength: 1, maxLength: 3 }),
  }),
  fc.record({ coalesce: fc.tuple(textKeys, textKeys) }),
  ...['firstPositive', 'coalesce', 'sum', 'difference', 'ratio'].map(operator =>
    fc.record({ [operator]: numberPairs }),
  ),
);

const queries = fc
  .record({
    filter: createFilter(2),
    orderBy: fc.option(fc.record({ key: keys, isDescending: fc.boolean() }), {
      nil: undefined,
      freq: 2,
    }),
    sort: fc
      .shuffledSubarray(['label', 'createdAt'])
      .map(fields => [...fields, 'id']),
    isDescending: fc.boolean(),
    lastRow: fc.option(fc.constantFrom(...rows), { nil: undefined, freq: 2 }),
    limit: fc.option(fc.integer({ min: 1, max: 30 }), { nil: undefined }),
  })
  .map(({ lastRow, ...query }) => ({
    ...query,
    after: lastRow && getPosition(query, lastRow),
  }));

it('a query returns the same records in memory and in PostgreSQL', async t => {
  const { databaseUrl, drop } = await createMigratedDatabase();
  const pool = createPool(databaseUrl, pino({ level: 'error' }));
  t.after(() => pool.end().then(drop));
  await pool.query(`CREATE TABLE samples (id integer, name text, count bigint, due_at timestamptz,
    due_date date, is_open boolean, tags text[], totals jsonb, code text, label text, created_at timestamptz)`);
  const models = await createModels(pool);
  await Promise.all(rows.map(row => models.insert('samples', row)));
  let partialResultCount = 0;
  await fc.assert(
    fc.asyncProperty(queries, async query => {
      const expected = runOrderedQuery(rows, query);
      expect(await models.find('samples', query)).toEqual(expected);
      partialResultCount += expected.length % rows.length > 0 ? 1 : 0;
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(partialResultCount).toBeGreaterThan(500);
});
