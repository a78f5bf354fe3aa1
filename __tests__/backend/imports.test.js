import { after, before, beforeEach, describe, it } from 'node:test';
import { IMPORT_ENTITIES } from '@estatecrew/domain/imports/rules.js';
import { expect } from 'expect';
import { editTestMember } from '../support/accounts.js';
import { requestCompletion } from '../support/checks.js';
import { sendPayment } from '../support/fees.js';
import { getOutcome } from '../support/replies.js';
import { startTestServer } from '../support/server.js';
import {
  createCsv,
  createUnitRows,
  createWorkbook,
  postImport,
  requestImport,
} from '../support/spreadsheets.js';

const UNITS =
  'Building,Room,Owner,Phone\n1,0101,Li Na,555-0101\n1,0102,Wu Lei,555-0102';
const NATIONAL_ID = '11010519491231002X';

const createResult = (
  createdCount,
  updatedCount,
  unchangedCount,
  ...errors
) => ({
  createdCount,
  updatedCount,
  unchangedCount,
  errors: errors.map(([rowNumber, columnName, code]) => ({
    rowNumber,
    columnName,
    code,
  })),
});

describe('imports', () => {
  let server;
  let manager;
  let community;
  before(async () => {
    server = await startTestServer();
    server.clock.setNow('2027-01-15T12:00:00.000Z');
  });
  beforeEach(async () => {
    community = await server.createCommunity();
    ({ manager } = community);
  });
  after(() => server.close());

  const importText = (...rest) => postImport(manager, ...rest);
  const importBills = (lines, fields) =>
    importText('bills', `Building,Room,Period,Item,Amount\n${lines}`, fields);

  it('creates units once, and logs the import', async () => {
    expect(
      await importText('units', UNITS, { fileName: '业主名册.csv' }),
    ).toEqual(createResult(2, 0, 0));
    const units = await manager.get('/units');
    expect(units).toMatchObject([
      {
        building: '1',
        room: '0101',
        ownerName: 'Li Na',
        ownerPhone: '555-0101',
      },
      { room: '0102' },
    ]);
    expect((await community.clerk.get('/sync')).changes.units).toHaveLength(2);

    expect(await importText('units', UNITS)).toEqual(createResult(0, 0, 2));
    expect(await manager.get('/units')).toEqual(units);
    expect(await manager.get('/audit-log?topic=files')).toMatchObject([
      {
        actorId: manager.id,
        action: 'recordsImported',
        details: { entity: 'units', fileName: '业主名册.csv', created: 2 },
      },
    ]);
    expect(await manager.get('/audit-log?topic=staff')).toEqual([]);
  });

  it('keeps the fields of absent columns, and clears those of empty cells', async () => {
    await importText('units', UNITS);
    expect(
      await importText(
        'units',
        'building,room,ownerName\n1,0101,Zhao Min\n1,0102,',
      ),
    ).toEqual(createResult(0, 2, 0));
    expect(await manager.get('/units')).toMatchObject([
      { ownerName: 'Zhao Min', ownerPhone: '555-0101', version: 2 },
      { ownerName: null, ownerPhone: '555-0102' },
    ]);
  });

  it('writes nothing in a dry run', async () => {
    expect(await importText('units', UNITS, { dryRun: true })).toEqual(
      createResult(2, 0, 0),
    );
    expect(await manager.get('/units')).toEqual([]);
    expect(await manager.get('/audit-log')).toEqual([]);
  });

  it('rolls back every batch for a refused row, unless told to skip it', async () => {
    const rows = createUnitRows(1500);
    const text = createCsv([...rows, rows[1], [9, 1, '']]);
    const errors = [
      [1502, '房间', 'duplicate_row'],
      [1503, '房间', 'required'],
    ];
    expect(await importText('units', text)).toEqual(
      createResult(0, 0, 0, ...errors),
    );
    expect(await manager.get('/units')).toEqual([]);
    expect(await importText('units', text, { skipRefusedRows: true })).toEqual(
      createResult(1500, 0, 0, ...errors),
    );
  });

  it('answers a repeated Idempotency-Key with the first result', async () => {
    const sendRequest = entity =>
      requestImport(
        manager,
        entity,
        UNITS,
        {},
        { 'Idempotency-Key': 'import-1' },
      );
    const replies = await Promise.all([
      sendRequest('units'),
      sendRequest('units'),
    ]);
    expect(replies.map(({ body }) => body.data)).toEqual(
      Array(2).fill(createResult(2, 0, 0)),
    );
    expect(getOutcome(await sendRequest('bills'))).toBe(
      '422 idempotency_key_reused',
    );
  });

  it('gives each change its own sequence number while others write', async () => {
    let isImporting = true;
    const importing = importText(
      'units',
      createCsv(createUnitRows(2500)),
    ).finally(() => {
      isImporting = false;
    });
    let writeCount = 0;
    while (isImporting) {
      await manager.post('/units', {
        building: 'Annex',
        room: String(++writeCount),
      });
    }
    expect(await importing).toEqual(createResult(2500, 0, 0));
    const units = await server.models.find('units', {
      filter: { projectId: manager.projectId },
    });
    expect(new Set(units.map(({ changeSeq }) => changeSeq)).size).toBe(
      2500 + writeCount,
    );
  });

  it('splits a full address, and tells rooms under different entrances apart', async () => {
    const text = '房屋编号\n1-1-1001\n1-2-1001\nB-7\n3栋2单元301室\n1001';
    expect(await importText('units', text, { skipRefusedRows: 1 })).toEqual(
      createResult(4, 0, 0, [6, '房屋编号', 'building_missing']),
    );
    expect(
      (await manager.get('/units')).map(({ building, entrance, room }) => [
        building,
        entrance,
        room,
      ]),
    ).toEqual([
      ['1', '1', '1001'],
      ['1', '2', '1001'],
      ['3栋', '2单元', '301室'],
      ['B', null, '7'],
    ]);
  });

  it('follows columnMapping, and reports a column that it lacks', async () => {
    const text = 'Liste\nHaus;Wohnung;Name\nA;1;Not an owner';
    expect(await importText('units', text)).toEqual(
      createResult(0, 0, 0, [2, 'room', 'column_missing']),
    );
    const columnMapping = {
      building: 'haus',
      room: 'Wohnung',
      ownerName: null,
    };
    expect(
      await importText('units', text, {
        columnMapping: { ...columnMapping, ownerPhone: 'Tel' },
      }),
    ).toEqual(createResult(0, 0, 0, [2, 'Tel', 'column_missing']));
    await importText('units', text, { columnMapping });
    expect(await manager.get('/units')).toMatchObject([
      { building: 'A', room: '1', ownerName: null },
    ]);
    await importText('bills', 'Unit;Month;Item;Betrag\nA-1;2027-01;Fee;12,50', {
      columnMapping: { amount: 'Betrag' },
    });
    expect(await manager.get('/bills')).toMatchObject([{ amountCents: 1250 }]);
    for (const malformed of [
      '{',
      '[]',
      'null',
      '{"room":1}',
      '{"colour":"Haus"}',
      '{"constructor":"Haus"}',
    ]) {
      expect(
        getOutcome(
          await requestImport(manager, 'units', text, {
            columnMapping: malformed,
          }),
        ),
      ).toBe('400 malformed_request');
    }
  });

  it('previews the chosen sheet, with what each row would change', async () => {
    await importText('units', UNITS);
    const header = ['Building', 'Room', 'Owner'];
    const workbook = await createWorkbook({
      East: [header, [9, 1, 'Ma']],
      West: [header, [1, '0101', 'Zhao'], [1, '0102', 'Wu Lei'], [2, 1, 'He']],
    });
    expect(
      await importText('units/preview', workbook, { sheetName: 'West' }),
    ).toMatchObject({
      layout: {
        sheetNames: ['East', 'West'],
        sheetName: 'West',
        headerRowNumber: 1,
      },
      counts: { created: 1, updated: 1, unchanged: 1, refused: 0 },
      samples: {
        updated: [
          {
            rowNumber: 2,
            label: '1 · 0101',
            values: { ownerName: 'Zhao' },
            previous: { ownerName: 'Li Na' },
          },
        ],
      },
    });
    expect(await manager.get('/units')).toHaveLength(2);
    expect(
      getOutcome(
        await requestImport(manager, 'units', workbook, { sheetName: 'North' }),
      ),
    ).toBe('422 sheet_not_found');
  });

  it('neither stores nor echoes a national id number', async () => {
    const text = `楼号,房间,业主,身份证号,备注\n1,101,张伟,E12345678,${NATIONAL_ID}\n1,102,李娜 ${NATIONAL_ID},,`;
    expect(JSON.stringify(await importText('units/preview', text))).not.toMatch(
      /E12345678|19491231/,
    );
    expect(
      (
        await importText('units', text, {
          columnMapping: { ownerPhone: '身份证号' },
        })
      ).errors,
    ).toMatchObject([{ code: 'national_id', rowNumber: 1 }]);
    expect(await importText('units', text, { skipRefusedRows: true })).toEqual(
      createResult(1, 0, 0, [3, '业主', 'national_id']),
    );
    expect(JSON.stringify(await manager.get('/units'))).not.toMatch(
      /E12345678|19491231/,
    );
  });

  it('creates and corrects bills, and finds a unit however it is spelled', async () => {
    await importText('units', UNITS);
    expect(
      await importBills(
        '1,0101,2027-01,Fee,500\n1栋,102室,2027-01,Fee,"$1,200.50"',
      ),
    ).toEqual(createResult(2, 0, 0));
    expect(
      await importBills('1,0101,2027/1,FEE,450\n1,0102,2027-01,Fee,1200.5'),
    ).toEqual(createResult(0, 1, 1));
    expect(await manager.get('/bills')).toMatchObject([
      { item: 'Fee', amountCents: 45000, status: 'unpaid' },
      { amountCents: 120050 },
    ]);
    expect(
      await importBills(
        '1,0101,2027-02,Fee,1\n1,101,2027-02,Fee,1\n7,1,2027-02,Fee,1',
      ),
    ).toEqual(
      createResult(
        0,
        0,
        0,
        [3, 'Item', 'duplicate_row'],
        [4, 'Room', 'unit_not_found'],
      ),
    );
  });

  it('alters no bill that has payments, and bills no void or paid one again', async () => {
    await importText('units', UNITS);
    const lines = '1,0101,2027-01,Fee,500\n1,0102,2027-01,Fee,500';
    await importBills(lines);
    const [paidBill, voidBill] = await manager.get('/bills');
    await sendPayment(manager, paidBill, 100);
    await manager.post(`/bills/${voidBill.id}/void`, {
      version: 1,
      reason: 'Wrong amount',
    });

    expect(await importBills(lines)).toEqual(createResult(0, 0, 2));
    expect(
      await importBills(lines.replaceAll('500', '600'), {
        skipRefusedRows: true,
      }),
    ).toEqual(createResult(1, 0, 0, [2, 'Amount', 'bill_has_payments']));
    expect(await manager.get(`/bills/${paidBill.id}`)).toMatchObject({
      amountCents: 50000,
      paidCents: 100,
    });
    expect(
      await importText('bills', await manager.get('/exports/bills?format=csv')),
    ).toEqual(createResult(0, 0, 3));
    expect(
      await importText(
        'bills',
        '房屋,账期,收费项目,金额,状态\n1-0101,2026年12月,物业费,500,已缴',
      ),
    ).toEqual(createResult(0, 0, 0, [2, '状态', 'bill_not_unpaid']));
  });

  it("keeps devices' maintenance tasks in line with the list", async () => {
    const header = 'Asset Tag,Name,Interval,Last service\n';
    const text = `${header}P-1,Pump,30,1/2/2026`;
    expect(await importText('devices', text)).toEqual(
      createResult(0, 0, 0, [2, 'Last service', 'date_order_ambiguous']),
    );
    await importText('devices', text, { dateOrder: 'day-first' });
    expect(await manager.get('/check-tasks')).toMatchObject([
      { kind: 'maintenance', dueDate: '2026-03-03' },
    ]);

    expect(await importText('devices', `${header}p-1,Pump,30,N/A`)).toEqual(
      createResult(0, 0, 1),
    );
    expect(
      await importText('devices', `${header}P-1,Pump,30,2027-02-01`),
    ).toEqual(createResult(0, 0, 0, [2, 'Last service', 'date_in_future']));
    expect(
      await importText('devices', 'Code,Status\nP-1,报废\nP-2,', {
        skipRefusedRows: true,
      }),
    ).toEqual(createResult(0, 1, 0, [3, 'name', 'column_missing']));
    expect(await manager.get('/check-tasks')).toEqual([]);
  });

  it("only moves a device's lastMaintAt forward", async () => {
    const importPump = date =>
      importText(
        'devices',
        `Code,Name,Interval,Last service\nP-1,Pump,30,${date}`,
      );
    await importPump('2026-10-01');
    expect(await importPump('2026-11-01')).toEqual(createResult(0, 1, 0));
    const [task] = await manager.get('/check-tasks');
    await requestCompletion(manager, task);

    expect(await importPump('2026-11-01')).toEqual(createResult(0, 0, 1));
    expect(await manager.get('/devices')).toMatchObject([
      { nextMaintDate: '2027-02-14' },
    ]);
    expect(await manager.get('/check-tasks?status=pending')).toEqual([]);
  });

  it('adds phone-only staff, and changes their roles', async () => {
    const header = 'Name,Mobile,Role\n';
    expect(
      await importText('members', `${header}Sam Reed,(202) 555-0150,Guard`),
    ).toEqual(createResult(1, 0, 0));
    expect(
      await importText('members', `${header}Sam Reed,+1 202 555 0150,保安`),
    ).toEqual(createResult(0, 0, 1));
    expect(
      await importText(
        'members',
        `${header}Samuel Reed,2025550150,Guard/Technician`,
      ),
    ).toEqual(createResult(0, 1, 0));
    expect((await manager.get('/members')).at(-1)).toMatchObject({
      name: 'Samuel Reed',
      phone: '+12025550150',
      roles: ['repair', 'security'],
      status: 'active',
      isManaged: true,
    });
    expect(
      (await manager.get('/audit-log?topic=staff')).map(({ action }) => action),
    ).toEqual(['rolesChanged', 'memberAdded']);
  });

  it('grants no access that the Staff screen would have to', async () => {
    const { guard, clerk } = community;
    await editTestMember(manager, guard, { status: 'removed' });
    const text = `Name,Phone,Roles\nA,2025550150,Manager\nB,${guard.user.phone},Guard\nC,${clerk.user.phone},Manager\nD,12,Guard`;
    expect(await importText('members', text)).toEqual(
      createResult(
        0,
        0,
        0,
        [2, 'Roles', 'managed_manager'],
        [3, 'Phone', 'member_was_removed'],
        [4, 'Roles', 'member_has_account'],
        [5, 'Phone', 'invalid_phone'],
      ),
    );
  });

  it('matches every column of its own templates', async () => {
    for (const [index, entity] of IMPORT_ENTITIES.entries()) {
      for (const language of ['en', 'zh']) {
        const format = index % 2 ? 'csv' : 'xlsx';
        const template = await manager.get(
          `/imports/${entity}/template?format=${format}&language=${language}`,
        );
        const { layout, errors } = await importText(
          `${entity}/preview`,
          template,
        );
        expect(errors).toEqual([]);
        expect(layout.fields.flatMap(({ header }) => header ?? [])).toEqual(
          layout.headers.map(({ name }) => name),
        );
      }
    }
  });

  it('is for managers only', async () => {
    for (const path of ['units', 'units/preview']) {
      expect(
        getOutcome(await requestImport(community.clerk, path, UNITS)),
      ).toBe('403 forbidden');
    }
    expect(getOutcome(await requestImport(manager, 'orders', UNITS))).toBe(
      '404 not_found',
    );
  });
});
