import { test } from 'node:test';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { expect } from 'expect';
import fc from 'fast-check';
import { RecordMap } from '../../../src/services/storage/recordMap.js';
import { createQuerySelector } from '../../../src/store/selectors.js';

const QUERY = { filter: { rank: { gte: 3 } }, sort: ['rank', 'id'], limit: 4 };

const createState = orders => ({
  records: { orders: RecordMap.from(orders) },
});

const listOrders = length =>
  Array.from({ length }, (_, id) => ({ id, rank: 0 }));

test('each version of a RecordMap equals a Map with the same edits, whichever version is edited', () => {
  const edit = fc.tuple(
    fc.nat(),
    fc.integer({ min: 250, max: 262 }),
    fc.option(fc.nat(6)),
  );
  const listEntries = map =>
    [...map].sort(([first], [second]) => first - second);
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 20, size: 'max' }), edits => {
      const first = RecordMap.from(listOrders(254));
      const versions = [[first, new Map(first)]];
      for (const [index, id, rank] of edits) {
        const [actual, previous] = versions[index % versions.length];
        const record = rank === null ? null : { id, rank };
        const expected = new Map(previous).set(id, record);
        if (!record) {
          expected.delete(id);
        }
        versions.push([actual.withEdits([[id, record]]), expected]);
      }
      const describeMap = map =>
        JSON.stringify([
          map.size,
          listEntries(map),
          edits.map(([, id]) => [map.get(id), map.has(id)]),
        ]);
      versions.forEach(([actual, expected]) =>
        expect(describeMap(actual)).toBe(describeMap(expected)),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('an edit of a RecordMap copies one page', () => {
  const orders = RecordMap.from(listOrders(2000));
  const { pages } = orders.withRecords([{ id: 700, rank: 1 }]);
  expect(pages.filter(page => !orders.pages.includes(page))).toHaveLength(1);
});

test('a query selector equals runQuery after additions, changes and removals', () => {
  const edit = fc.record({
    id: fc.nat(8).map(index => index * 100),
    rank: fc.option(fc.nat(6)),
  });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), edits => {
      const selectOrders = createQuerySelector('orders', QUERY);
      let orders = RecordMap.from(listOrders(600));
      for (const order of edits) {
        orders = orders.withEdits([
          [order.id, order.rank === null ? null : order],
        ]);
        expect(selectOrders({ records: { orders } })).toEqual(
          runQuery(orders.values(), QUERY),
        );
      }
    }),
  );
});

test('a query selector keeps its array when a record outside the filter changes', () => {
  const selectOrders = createQuerySelector('orders', QUERY);
  const match = { id: 1, rank: 5 };
  const result = selectOrders(createState([{ id: 2, rank: 0 }, match]));
  expect(result).toEqual([match]);
  expect(selectOrders(createState([match, { id: 3, rank: 1 }]))).toBe(result);
});
