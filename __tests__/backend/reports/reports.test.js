import { describe, test } from 'node:test';
import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { expect } from 'expect';
import { encodeCursor } from '../../../backend/services/sync/cursors.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import { postOrder } from '../../support/modules/orders.js';
import { getOutcome } from '../../support/responses.js';
import {
  createReportFixture,
  MARCH,
  tabulateGroups,
} from '../../support/modules/reports.js';
import { startTestServer } from '../../support/server.js';

const requestOutcome = async (client, path, query) =>
  getOutcome(
    await client.request(
      'GET',
      `/reports/${path}?${new URLSearchParams({ ...MARCH, ...query })}`,
    ),
  );

describe('reports', () => {
  const fixture = createReportFixture();
  const { setTime, readReport } = fixture;

  test('bills count by their month, and payments by their local date', async () => {
    const { manager, clerk, secondClerk } = fixture;
    async function createBill(building, period, amountCents, collector) {
      const { id: unitId } = await createTestUnit(manager, { building });
      return createTestBill(manager, {
        unitId,
        period,
        amountCents,
        collectorId: collector?.id,
      });
    }
    async function payBill(time, client, bill, amountCents) {
      setTime(time);
      return (await sendPayment(client, bill, amountCents)).body.data;
    }

    setTime('02-01 09:00');
    const february = await createBill('A', '2026-02', 7000, clerk);
    const paid = await createBill('A', '2026-03', 1999, clerk);
    const partial = await createBill('A', '2026-03', 50001, secondClerk);
    const unpaid = await createBill('B', '2026-03', 28000);
    const { id, version } = await createBill('B', '2026-03', 99900, clerk);
    await manager.post(`/bills/${id}/void`, { version, reason: 'Mistake' });
    await createBill('B', '2026-04', 40000, clerk);
    await payBill('02-28 23:59:59.999', clerk, paid, 1000);
    await payBill('03-01 00:00', clerk, paid, 999);
    await payBill('03-01 10:00', clerk, february, 3000);
    const wrongPayment = await payBill('03-10 10:00', clerk, unpaid, 28000);
    setTime('03-11 10:00');
    await manager.post(`/payments/${wrongPayment.id}/reverse`, {
      reason: 'Mistake',
    });
    await payBill('03-31 23:59:59.999', secondClerk, partial, 18000);
    await payBill('04-01 00:00', secondClerk, partial, 1);

    const bills = await readReport('bills');
    const figures = ['billedCents', 'collectedCents', 'collectionRate'];
    expect(bills.total).toEqual({
      billedCents: 80000,
      collectedCents: 20000,
      outstandingCents: 60000,
      collectionRate: 1 / 4,
    });
    expect(tabulateGroups(bills.groups.building, ...figures)).toEqual({
      A: [52000, 20000, 20000 / 52000],
      B: [28000, 0, 0],
    });
    expect(tabulateGroups(bills.groups.collector, ...figures)).toEqual({
      [clerk.id]: [1999, 1999, 1],
      [secondClerk.id]: [50001, 18001, 18001 / 50001],
      null: [28000, 0, 0],
    });

    const payments = await readReport('payments');
    expect(payments.total).toEqual({ receivedCents: 999 + 3000 + 18000 });
    expect(tabulateGroups(payments.groups.interval, 'receivedCents')).toEqual({
      '2026-03-01': [3999],
      '2026-03-10': [28000],
      '2026-03-11': [-28000],
      '2026-03-31': [18000],
    });
    expect(tabulateGroups(payments.groups.collector, 'receivedCents')).toEqual({
      [clerk.id]: [3999],
      [secondClerk.id]: [18000],
    });
    expect((await readReport('arrears')).total).toEqual({
      unpaid: 3,
      arrearsCents: 4000 + 60000,
    });
  });

  test('arrears age from the month of the bill, and leave out future months', async () => {
    // In April 2026 these are -1, 0, 1, 3, 4, 6, 7, 12 and 13 months old.
    const periods =
      '2026-05 2026-04 2026-03 2026-01 2025-12 2025-10 2025-09 2025-04 2025-03';
    for (const [index, period] of periods.split(' ').entries()) {
      await createTestBill(fixture.manager, {
        period,
        amountCents: 2 ** index,
      });
    }
    const { groups } = await readReport('arrears', {
      from: '2026-01-01',
      to: '2026-12-31',
    });
    expect(tabulateGroups(groups.age, 'unpaid', 'arrearsCents')).toEqual({
      current: [1, 2],
      upTo3Months: [2, 4 + 8],
      upTo6Months: [2, 16 + 32],
      upTo12Months: [2, 64 + 128],
      over12Months: [1, 256],
    });
  });

  test('a total is exact up to 2^53 - 1, and rejected above it', async () => {
    const { server, manager } = fixture;
    const { id } = await createTestBill(manager, { period: '2026-03' });
    await server.models.update(
      'bills',
      { id },
      { amountCents: Number.MAX_SAFE_INTEGER - 1 },
    );
    await createTestBill(manager, { period: '2026-03', amountCents: 1 });
    expect((await readReport('bills')).total.billedCents).toBe(
      Number.MAX_SAFE_INTEGER,
    );
    await createTestBill(manager, { period: '2026-03', amountCents: 2 });
    expect(await requestOutcome(manager, 'bills')).toBe('422 total_too_large');
  });

  test('a longer period is split into weeks, months or years', async () => {
    for (const time of ['03-01 23:59', '03-02 00:00', '04-01 00:00']) {
      setTime(time);
      await postOrder(fixture.manager);
    }
    const countByInterval = async (from, to) =>
      tabulateGroups(
        (await readReport('orders', { from, to })).groups.interval,
        'created',
      );
    expect(await countByInterval('2026-02-25', '2026-04-01')).toEqual({
      '2026-02-25': [1],
      '2026-03-02': [1],
      '2026-03-30': [1],
    });
    expect(await countByInterval('2026-01-01', '2026-12-31')).toEqual({
      '2026-03-01': [2],
      '2026-04-01': [1],
    });
    expect(await countByInterval('2017-01-01', '2026-12-31')).toEqual({
      '2026-01-01': [3],
    });
  });

  test("another project's records are in no report", async () => {
    const { manager } = await fixture.server.createCommunity();
    setTime('03-10 09:00');
    await postOrder(manager);
    await sendPayment(
      manager,
      await createTestBill(manager, { period: '2026-03' }),
      100,
    );
    for (const report of Object.keys(REPORTS)) {
      const { total, groups } = await readReport(report);
      expect(Object.values(total).filter(Boolean)).toEqual([]);
      expect(Object.values(groups).flat()).toEqual([]);
    }
  });

  test('only managers read reports', async () => {
    for (const name of ['clerk', 'technician', 'inspector', 'guard']) {
      for (const path of ['orders', 'orders/records']) {
        expect(
          await requestOutcome(fixture[name], path, { figure: 'created' }),
        ).toBe('403 forbidden');
      }
    }
  });

  test('invalid parameters are rejected', async () => {
    const { manager } = fixture;
    expect(await requestOutcome(manager, 'constructor')).toBe('404 not_found');
    for (const [query, expected] of [
      [{ from: '' }, '422 validation_failed'],
      [{ to: '2026-02-30' }, '422 validation_failed'],
      [{ to: '2026-02-28' }, '422 period_reversed'],
      [{ to: '2036-03-01' }, '422 period_too_long'],
      [{ figure: 'billedCents' }, '422 validation_failed'],
      [{ dimension: 'building' }, '422 validation_failed'],
      [{ key: 'repair' }, '422 validation_failed'],
      [{ dimension: 'type', key: '\0' }, '422 validation_failed'],
      [{ dimension: 'type', key: "$now'" }, '200'],
      [{ dimension: 'area', key: 'Garden' }, '400 malformed_request'],
      [{ cursor: encodeCursor(['today', 1]) }, '400 malformed_request'],
      [{ limit: 201 }, '400 malformed_request'],
    ]) {
      expect([
        query,
        await requestOutcome(manager, 'orders/records', {
          figure: 'created',
          ...query,
        }),
      ]).toEqual([query, expected]);
    }
  });

  test('the in-memory models reject reports', async context => {
    const server = await startTestServer({ backend: 'memory' });
    context.after(() => server.close());
    const { manager } = await server.createCommunity();
    expect(await requestOutcome(manager, 'orders')).toBe(
      '422 reports_need_database',
    );
  });
});
