import { after, before, beforeEach, describe, it } from 'node:test';
import { expect } from 'expect';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import {
  createTask,
  PUMP,
  requestCompletion,
} from '../../support/modules/checks.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import { postEvent, postOrder } from '../../support/modules/orders.js';
import { createTestRun } from '../../support/modules/patrols.js';
import { getOutcome } from '../../support/responses.js';
import { startTestServer } from '../../support/server.js';
import {
  createCsv,
  createUnitRows,
  parseCsv,
  postImport,
} from '../../support/modules/spreadsheets.js';

const FORMULAS = ['=1+1', '+86 138', '-2', '@SUM(A1)', "'=1", '=A1\n=A2'];

describe('exports', () => {
  let server;
  let community;
  let manager;
  before(async () => {
    server = await startTestServer();
    // 00:30 on 16 January in Shanghai.
    server.clock.setNow('2027-01-15T16:30:00.000Z', { isFrozen: true });
  });
  beforeEach(async () => {
    community = await server.createCommunity({ timeZone: 'Asia/Shanghai' });
    ({ manager } = community);
  });
  after(() => server.close());

  const exportRows = async (path, query = '') =>
    parseCsv(await manager.get(`/exports/${path}?format=csv&${query}`));

  it("follows the list's filter, with names and local times, and logs the export", async () => {
    const device = await manager.post('/devices', PUMP);
    const order = await postOrder(manager, {
      title: '水泵漏水',
      priority: 'urgent',
      deviceId: device.id,
    });
    await postEvent(manager, order, 'assign', {
      assigneeId: community.technician.id,
    });
    await postOrder(manager, { type: 'complaint' });

    const { headers, body } = await manager.request(
      'GET',
      '/exports/orders?format=csv&type=repair',
    );
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(headers.get('content-disposition')).toMatch(
      /^attachment; filename="?orders-2027-01-16\.csv/,
    );
    expect(body.toString('hex', 0, 3)).toBe('efbbbf');
    expect(parseCsv(body)).toMatchObject([
      {
        Number: order.number,
        Title: '水泵漏水',
        Status: 'Assigned',
        Device: 'PUMP-002 · Booster pump 2',
        Assignee: 'Marco Silva',
        Due: '2027-01-16 02:30',
        Completed: '',
      },
    ]);
    expect(await manager.get('/audit-log')).toMatchObject([
      {
        action: 'recordsExported',
        actorId: manager.id,
        details: { entity: 'orders', format: 'CSV', isFiltered: true },
      },
    ]);
    expect(await exportRows('orders', 'language=zh&type=repair')).toMatchObject(
      [{ 状态: '已派单', 优先级: '紧急' }],
    );
  });

  it('writes amounts and times as numbers and dates', async () => {
    const unit = await createTestUnit(manager, { room: '0101' });
    const bill = await createTestBill(manager, {
      unitId: unit.id,
      amountCents: 120050,
    });
    const payment = (await sendPayment(community.clerk, bill, 1999)).body.data;
    expect(await exportRows('bills')).toMatchObject([
      {
        Room: '0101',
        Amount: '1200.50',
        Received: '19.99',
        Balance: '1180.51',
        Status: 'Partial',
      },
    ]);

    const [titles, cells] = await readSheet(
      await manager.get('/exports/payments?format=xlsx&language=zh'),
    );
    expect(
      Object.fromEntries(titles.map((title, index) => [title, cells[index]])),
    ).toMatchObject({
      收据号: payment.receiptNo,
      到账日期: new Date('2027-01-16T00:00Z'),
      房号: '0101',
      金额: 19.99,
      收款方式: '现金',
      收费员: 'Amina Yusuf',
    });
    expect(cells[1].getTime()).toBeCloseTo(Date.parse('2027-01-16T00:30Z'), -1);

    await manager.post(`/payments/${payment.id}/reverse`, {
      reason: 'Wrong unit',
    });
    expect(
      (await exportRows('payments')).map(({ Amount }) => Amount).sort(),
    ).toEqual(['-19.99', '19.99']);
  });

  it('lists what failed in a check, and how a patrol went', async () => {
    const task = await createTask(manager, { dueDate: '2027-01-16' });
    await requestCompletion(community.technician, task, {
      0: { value: 'fail', note: 'Wet' },
    });
    expect(await exportRows('check-tasks')).toMatchObject([
      {
        Checklist: 'Short check',
        Status: 'Done',
        'Checked by': 'Marco Silva',
        'Items failed': '1',
        'What failed': task.items[0].label,
      },
    ]);

    const { run } = await createTestRun(community);
    await community.guard.post(`/patrol-runs/${run.id}/start`);
    await community.guard.post(`/patrol-runs/${run.id}/finish`, {
      steps: null,
    });
    expect(await exportRows('patrol-runs', 'status=done')).toMatchObject([
      {
        Route: 'Night round',
        Guard: 'Daniel Okafor',
        Status: 'Incomplete',
        Started: '2027-01-16 00:30',
        'Coverage (%)': '0',
        Steps: '',
      },
    ]);
  });

  it("never turns users' text into a formula", async () => {
    for (const [index, ownerName] of FORMULAS.entries()) {
      await createTestUnit(manager, { room: String(index), ownerName });
    }
    expect((await exportRows('units')).map(row => row['Owner name'])).toEqual(
      FORMULAS.map(text => `'${text}`),
    );
    const workbook = await manager.get('/exports/units?format=xlsx');
    expect((await readSheet(workbook)).slice(1).map(cells => cells[3])).toEqual(
      FORMULAS,
    );
    expect(
      strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml']),
    ).not.toMatch(/<f[ >]/);
  });

  it('imports its units and devices back unchanged', async () => {
    const texts = [
      ...FORMULAS,
      '0101',
      '张伟、李娜',
      'a  "b"; c,',
      'N/A',
      '-',
      '6.37702E+15',
      '2-Jan',
      '="7"',
      '<b>&amp;_x0041_',
      'a\r\nc',
      'Total',
      '1.0',
      "'12",
    ];
    for (const text of texts) {
      await createTestUnit(manager, {
        building: text,
        entrance: text,
        room: text,
        ownerName: text,
        ownerPhone: text,
        floorAreaM2: 1200.5,
      });
      await manager.post('/devices', {
        // A code is typed on one line.
        code: text.replace('\r\n', ''),
        name: text,
        category: text,
        maintIntervalDays: 1000,
        lastMaintAt: '2027-01-01T16:30:00Z',
      });
    }
    for (const entity of ['units', 'devices']) {
      for (const query of ['format=csv&language=zh', 'format=xlsx']) {
        expect(
          await postImport(
            manager,
            entity,
            await manager.get(`/exports/${entity}?${query}`),
          ),
        ).toEqual({
          createdCount: 0,
          updatedCount: 0,
          unchangedCount: texts.length,
          errors: [],
        });
      }
    }
  });

  it('carries units to another project, across pages', async () => {
    await postImport(manager, 'units', createCsv(createUnitRows(1000)));
    await createTestUnit(manager, { ownerName: '=1+1', ownerPhone: '+86 138' });
    const file = await manager.get('/exports/units?format=csv');
    expect(parseCsv(file)).toHaveLength(1001);

    const { manager: otherManager } = await server.createCommunity({
      country: 'DE',
    });
    expect(
      parseCsv(await otherManager.get('/exports/units?format=csv')),
    ).toEqual([]);
    await postImport(otherManager, 'units', file);
    expect(String(await otherManager.get('/exports/units?format=csv'))).toBe(
      String(file),
    );
  });

  it('rejects other roles, formats and entities', async () => {
    const requestExport = async (client, path) =>
      getOutcome(await client.request('GET', `/exports/${path}`));
    expect(await requestExport(community.clerk, 'bills?format=csv')).toBe(
      '403 forbidden',
    );
    expect(await requestExport(manager, 'bills?format=pdf')).toBe(
      '422 validation_failed',
    );
    expect(await requestExport(manager, 'members?format=csv')).toBe(
      '404 not_found',
    );
    expect(await manager.get('/audit-log')).toEqual([]);
  });
});
