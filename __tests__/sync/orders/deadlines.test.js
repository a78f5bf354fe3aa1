import { describe, it } from 'node:test';
import { runQuery } from '@estatecrew/domain/core/query.js';
import {
  addMilliseconds,
  getElapsedMs,
  HOUR_MS,
} from '@estatecrew/domain/core/time.js';
import { editOrder } from '@estatecrew/domain/orders/commands.js';
import { orders } from '@estatecrew/domain/orders/entity.js';
import { getDeadlineState } from '@estatecrew/domain/orders/rules.js';
import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { expect } from 'expect';
import { createRandom } from '../../simulation/random.js';
import { createOrderInStatus } from '../../support/modules/orders.js';
import { queueEvent, setUpOfflineSuite } from '../../support/offline.js';

const SEED_COUNT = 5;
const STEP_COUNT = 40;
const DUE_HOURS = { urgent: 2, normal: 24, low: 72 };

/**
 * An independent model in whole hours since the order's creation, for extensions under 30 days:
 * the order has its priority's hours outside holds, and at least the time up to its visit's end.
 */
function modelDueHour({ createdAt, priority }, actions) {
  const toHour = instant => getElapsedMs(createdAt, instant) / HOUR_MS;
  const heldHours = new Set();
  let visitEnd = 0;
  const getDueHour = () =>
    Math.max(
      DUE_HOURS[priority] + heldHours.size,
      visitEnd + [...heldHours].filter(hour => hour >= visitEnd).length,
    );
  for (const { kind, at, staffKey, visitTo, holdUntil } of actions) {
    const mayMove =
      toHour(at) <= getDueHour() &&
      (priority !== 'urgent' || staffKey === 'manager');
    if (kind === 'schedule') {
      visitEnd = mayMove ? toHour(visitTo) : visitEnd;
    } else {
      heldHours.forEach(hour => hour >= toHour(at) && heldHours.delete(hour));
    }
    for (
      let hour = toHour(at);
      kind === 'hold' && mayMove && hour < toHour(holdUntil);
      hour++
    ) {
      heldHours.add(hour);
    }
  }
  return getDueHour();
}

describe('deadlines under random visits, holds, priorities and late arrivals', () => {
  const suite = setUpOfflineSuite();

  async function expectOneOutcome(phones, actions) {
    const { server, manager } = suite;
    for (const phone of [...phones, ...phones]) {
      await phone.synchronize();
    }
    const now = server.clock.getNow();
    const stored = await manager.get('/orders');
    for (const order of stored) {
      const dueHour = modelDueHour(
        order,
        actions.filter(({ id }) => id === order.id),
      );
      const copies = [
        order,
        ...phones.map(phone => phone.getState().records.orders.get(order.id)),
      ];
      expect(copies.map(({ dueAt }) => dueAt)).toEqual(
        copies.map(() => addMilliseconds(order.createdAt, dueHour * HOUR_MS)),
      );
    }
    const cached = phones[0].listRecords('orders');
    const board = runQuery(
      cached,
      orders.buildListQuery({ statusGroup: 'supervision' }, { now }),
    );
    const report = await manager.get(
      '/reports/orders?from=2027-03-01&to=2027-03-31',
    );
    const overdueCount = stored.filter(({ dueAt }) => dueAt < now).length;
    expect({
      home: runQuery(cached, buildViewQuery('overdue', { now })).length,
      board: board.filter(order => getDeadlineState(order, now) === 'overdue')
        .length,
      list: (await manager.get('/orders?statusGroup=overdue')).length,
      report: report.total.late,
    }).toEqual({
      home: overdueCount,
      board: overdueCount,
      list: overdueCount,
      report: overdueCount,
    });
  }

  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    it(`agree on every phone, the server and the report for seed ${seed}`, async () => {
      const { clock } = suite.server;
      const random = createRandom(`deadlines:${seed}`);
      const staffKeys = ['manager', 'clerk', 'technician'];
      const ids = [];
      for (const priority of ['normal', 'normal', 'low', 'urgent']) {
        ids.push(
          (await createOrderInStatus(suite, 'Accepted', { priority })).id,
        );
      }
      const phones = await Promise.all(
        staffKeys.map(key => suite.openPhone(suite[key])),
      );
      const actions = [];
      for (let step = 1; step <= STEP_COUNT; step++) {
        clock.advance(random.drawInteger(1, 5) * HOUR_MS);
        const at = clock.getNow();
        const id = random.pickItem(ids);
        const kind = random.pickKey({
          schedule: 3,
          hold: 3,
          resume: 2,
          priority: 1,
        });
        const staffKey =
          kind === 'priority' ? 'clerk' : random.pickItem(staffKeys);
        const phone = phones[staffKeys.indexOf(staffKey)];
        if (kind === 'priority') {
          const priority = random.pickItem(Object.keys(DUE_HOURS));
          await phone.dispatch(editOrder, {
            recordId: id,
            payload: { priority },
          });
        } else {
          const endAt = addMilliseconds(
            at,
            random.drawInteger(1, 60) * HOUR_MS,
          );
          const fields = {
            visitFrom: at,
            visitTo: endAt,
            holdUntil: endAt,
            holdReason: 'part',
          };
          await queueEvent(phone, { id }, kind, fields);
          actions.push({ id, kind, at, staffKey, ...fields });
        }
        if (random.drawBoolean(0.3)) {
          await random.pickItem(phones).synchronize();
        }
        if (step % 10 === 0) {
          await expectOneOutcome(phones, actions);
        }
      }
    });
  }
});
