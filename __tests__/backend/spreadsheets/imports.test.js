import { describe, it } from 'node:test';
import { entities } from '@estatecrew/domain/registry.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { expect } from 'expect';
import {
  createResult,
  setUpImportSuite,
  UNITS,
} from '../../support/modules/importSuite.js';
import { getOutcome } from '../../support/responses.js';
import {
  createCsv,
  createUnitRows,
  createWorkbook,
  postImport,
  requestImport,
} from '../../support/modules/spreadsheets.js';

const NATIONAL_ID = '11010519491231002X';

describe('imports', () => {
  let server, manager, clerk;
  setUpImportSuite(fixture => {
    ({ server, manager, clerk } = fixture);
  });

  const importText = (...rest) => postImport(manager, ...rest);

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
    expect((await clerk.get('/sync')).changes.units).toHaveLength(2);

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

  it('keeps the fields of absent columns, and of empty cells without clearsEmptyCells', async () => {
    await importText('units', UNITS);
    const text = 'building,room,ownerName,area\n1,0101,N/A,95\n1,0102,,';
    expect(await importText('units/preview', text)).toMatchObject({
      clearableCount: 2,
    });
    expect(await importText('units', text)).toEqual(createResult(0, 1, 1));
    expect(await manager.get('/units')).toMatchObject([
      { ownerName: 'Li Na', floorAreaM2: 95 },
      { ownerName: 'Wu Lei' },
    ]);
    expect(await importText('units', text, { clearsEmptyCells: true })).toEqual(
      createResult(0, 2, 0),
    );
    expect(await manager.get('/units')).toMatchObject([
      { ownerName: null, ownerPhone: '555-0101' },
      { ownerName: null, ownerPhone: '555-0102' },
    ]);

    await importText('devices', 'Code,Name\nP-1,Pump');
    expect(
      await importText('devices', 'Code,Name,Location\nP-1,,Roof\nP-2,,Roof', {
        skipRefusedRows: true,
      }),
    ).toEqual(createResult(0, 1, 0, [3, 'Name', 'required']));
  });

  it('writes nothing in a dry run', async () => {
    expect(await importText('units', UNITS, { dryRun: true })).toEqual(
      createResult(2, 0, 0),
    );
    expect(await manager.get('/units')).toEqual([]);
    expect(await manager.get('/audit-log')).toEqual([]);
  });

  it('rolls back every batch for a rejected row, unless skipRefusedRows is set', async () => {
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

  it('responds to a repeated Idempotency-Key with the first result', async () => {
    const sendRequest = entity =>
      requestImport(
        manager,
        entity,
        UNITS,
        {},
        { 'Idempotency-Key': 'import-1' },
      );
    const responses = await Promise.all([
      sendRequest('units'),
      sendRequest('units'),
    ]);
    expect(responses.map(({ body }) => body.data)).toEqual(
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

  it('matches every column of its own templates', async () => {
    for (const [index, entity] of Object.keys(entitySheets)
      .filter(name => entitySheets[name].importer)
      .entries()) {
      const path = entities[entity].path.slice(1);
      for (const language of ['en', 'zh']) {
        const format = index % 2 ? 'csv' : 'xlsx';
        const template = await manager.get(
          `/imports/${path}/template?format=${format}&language=${language}`,
        );
        const { layout, errors } = await importText(
          `${path}/preview`,
          template,
        );
        expect(errors).toEqual([]);
        expect(layout.fields.flatMap(({ header }) => header ?? [])).toEqual(
          layout.headers.map(({ name }) => name),
        );
      }
    }
  });

  it('rejects a clerk, and an entity without an importer', async () => {
    for (const path of ['units', 'units/preview']) {
      expect(getOutcome(await requestImport(clerk, path, UNITS))).toBe(
        '403 forbidden',
      );
    }
    expect(getOutcome(await requestImport(manager, 'orders', UNITS))).toBe(
      '404 not_found',
    );
  });
});
