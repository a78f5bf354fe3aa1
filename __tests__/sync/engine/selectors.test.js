import { test } from 'node:test';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { expect } from 'expect';
import fc from 'fast-check';
import { createQuerySelector } from '../../../src/store/selectors.js';

const QUERY = { filter: { rank: { gte: 3 } }, sort: ['rank', 'id'], limit: 4 };

const createState = orders => ({
  records: { orders: new Map(orders.map(order => [order.id, order])) },
});

test('a query selector equals runQuery after additions, changes and removals', () => {
  const edit = fc.record({ id: fc.nat(8), rank: fc.option(fc.nat(6)) });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), edits => {
      const selectOrders = createQuerySelector('orders', QUERY);
      let orders = new Map();
      for (const order of edits) {
        orders = new Map(orders).set(order.id, order);
        if (order.rank === null) {
          orders.delete(order.id);
        }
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
