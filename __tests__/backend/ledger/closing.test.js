import { after, before, describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createTestCharge,
  postRun,
  undoRun,
} from '../../support/modules/charges.js';
import {
  createTestBill,
  createTestReceipt,
  createTestUnit,
  postVersioned,
} from '../../support/modules/fees.js';
import { parseCsv } from '../../support/modules/spreadsheets.js';
import { getOutcome } from '../../support/responses.js';
import { startTestServer } from '../../support/server.js';

const JANUARY = 'from=2027-01-01&to=2027-01-31';

describe('balances and closing', () => {
  let server, manager, accountant, project, ana, ben, run;
  const setTime = time => server.clock.setNow(time, { isFrozen: true });

  async function sendClosing(client, closedThroughPeriod, fields) {
    const [{ version }] = await client.get('/projects');
    return getOutcome(
      await client.request('PATCH', `/projects/${project.id}`, {
        version,
        closedThroughPeriod,
        ...fields,
      }),
    );
  }

  async function readJanuary() {
    const { total, groups } = await accountant.get(
      `/reports/balances?${JANUARY}`,
    );
    return {
      total,
      groups,
      statement: await accountant.get(
        `/residents/${ana.ownerId}/statement?${JANUARY}`,
      ),
      entries: parseCsv(
        await accountant.get(`/exports/ledger-entries?${JANUARY}`),
      ),
    };
  }

  before(async () => {
    server = await startTestServer();
    setTime('2026-12-20T09:00:00Z');
    ({ manager, accountant, project } = await server.createCommunity({
      timeZone: 'Asia/Shanghai',
    }));
    ana = await createTestUnit(manager, { ownerName: 'Ana' });
    ben = await createTestUnit(manager);
    const bill = await createTestBill(manager, {
      unitId: ana.id,
      period: '2026-12',
    });
    setTime('2027-01-10T09:00:00Z');
    await createTestCharge(accountant);
    run = await postRun(accountant, '2027-01');
    await postVersioned(accountant, `/bills/${bill.id}`, 'adjustments', {
      amountCents: -1000,
      reason: 'Agreed',
    });
    await createTestReceipt(accountant, ben.id, 40000, { advanceCents: 9000 });
    await manager.post(`/residents/${ben.ownerId}/refunds`, {
      amountCents: 2000,
      method: 'cash',
      reason: 'Asked',
    });
  });
  after(() => server.close());

  it('adds up by account, by charge and in its entries', async () => {
    const { total, groups, entries } = await readJanuary();
    expect(total).toEqual({
      openingCents: 50000,
      billedCents: 62000,
      adjustedCents: -1000,
      receivedCents: 40000,
      refundedCents: 2000,
      closingCents: 73000,
    });
    const indexRows = (rows, figure) =>
      Object.fromEntries(rows.map(row => [row.key, row[figure]]));
    expect(indexRows(groups.account, 'closingCents')).toEqual({
      [ana.ownerId]: 80000,
      [ben.ownerId]: -7000,
    });
    expect(indexRows(groups.charge, 'billedCents')['Management fee']).toBe(
      62000,
    );
    expect(entries.map(row => `${row.Entry} ${row.Amount}`).sort()).toEqual([
      'Adjustment -10.00',
      'Bill 310.00',
      'Bill 310.00',
      'Receipt -400.00',
      'Refund 20.00',
    ]);
  });

  it("closes a month only after the project's midnight, and then never changes it", async () => {
    setTime('2027-01-31T15:59:59Z');
    expect(await sendClosing(accountant, '2027-01')).toBe(
      '422 month_not_ended',
    );
    setTime('2027-01-31T16:00:00Z');
    expect(await sendClosing(accountant, '2027-01')).toBe('200');
    const closed = await readJanuary();

    await createTestReceipt(manager, ana.id, 500, {
      method: 'bank-transfer',
      paidOn: '2027-01-20',
    });
    await createTestBill(manager, { unitId: ana.id });
    await postVersioned(manager, `/units/${ben.id}`, 'owner-changes', {
      name: 'Buyer',
      fromDate: '2027-01-16',
    });
    await undoRun(manager, run);
    expect(await readJanuary()).toEqual(closed);

    expect(await sendClosing(accountant, null)).toBe('403 forbidden');
    await sendClosing(manager, null, { reopeningReason: 'Late invoice' });
    expect(await readJanuary()).toEqual(closed);
    expect(await manager.get('/audit-log')).toContainEqual(
      expect.objectContaining({
        action: 'monthReopened',
        details: {
          period: '2027-01',
          closedPeriod: '—',
          reason: 'Late invoice',
        },
      }),
    );
  });
});
