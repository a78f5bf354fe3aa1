import { describe, it } from 'node:test';
import { expect } from 'expect';
import {
  createResult,
  setUpImportSuite,
  UNITS,
} from '../../support/modules/importSuite.js';
import { parseCsv, postImport } from '../../support/modules/spreadsheets.js';

const RENAMED =
  'Building,Room,Owner,Phone\n1,0101,Li Nah,555-0101\n1,0102,Ben Ito,555-0199';

describe('residents in spreadsheets', () => {
  let manager;
  setUpImportSuite(fixture => {
    ({ manager } = fixture);
  });
  const importText = (...request) => postImport(manager, ...request);
  const listPeople = async () =>
    (await manager.get('/residents'))
      .map(({ name, role, phone, fromDate, toDate }) =>
        [name, role, phone, fromDate, toDate].join(),
      )
      .sort();

  it('counts the replaced names, and treats them as corrections by default', async () => {
    await importText('units', UNITS);
    expect(await importText('units/preview', RENAMED)).toMatchObject({
      noteCounts: { nameCorrected: 2 },
    });
    await importText('units', RENAMED);
    expect(await listPeople()).toEqual([
      'Ben Ito,owner,555-0199,,',
      'Li Nah,owner,555-0101,,',
    ]);
  });

  it('changes the owner of the chosen rows, audits both kinds, and bills each period to its owner', async () => {
    await importText('units', UNITS);
    const options = { replacementRows: '[3]', replacementDate: '2027-01-01' };
    await importText('units', RENAMED, options);
    expect(await importText('units', RENAMED, options)).toEqual(
      createResult(0, 0, 2),
    );
    expect(await listPeople()).toEqual([
      'Ben Ito,owner,555-0199,2027-01-01,',
      'Li Nah,owner,555-0101,,',
      'Wu Lei,owner,555-0102,,2026-12-31',
    ]);
    expect(
      (await manager.get('/audit-log?topic=fees'))
        .map(({ action }) => action)
        .sort(),
    ).toEqual(['ownerChanged', 'residentRenamed']);
    await importText(
      'bills',
      'Building,Room,Period,Item,Amount,Due date\n1,102,2026-12,Fee,10,\n1,102,2027-01,Fee,10,2027-01-20',
    );
    expect(await manager.get('/bills')).toMatchObject([
      { debtorName: 'Ben Ito', dueDate: '2027-01-20' },
      { debtorName: 'Wu Lei', dueDate: '2026-12-31' },
    ]);
  });

  it('imports tenants with the units and anyone from a list of residents, and exports both unchanged', async () => {
    await manager.post('/areas', { name: 'East' });
    const header =
      'Building,Room,Owner,E-mail,Tenant,Tenant phone,Community area,Unit note';
    await importText(
      'units',
      `${header}\n1,0101,Li Na,li@example.com,Mei,555-0171,east,Dog\n1,0102,,,,,,\n1,0103,,,,,,`,
    );
    await importText('units', `${header}\n1,0101,,,Omar,555-0172,,`);
    expect(
      await importText(
        'residents',
        '楼栋,房号,身份,姓名,入住日期\n1,101,家属,Li Bo,2026-05-01\n1,102,业主,Wu Lei,\n1,102,业主,Wu Yan,',
      ),
    ).toEqual(createResult(2, 1, 0));
    expect(await listPeople()).toEqual([
      ',owner,,,',
      'Li Bo,occupant,,2026-05-01,',
      'Li Na,owner,,,',
      'Mei,tenant,555-0171,,2027-01-14',
      'Omar,tenant,555-0172,2027-01-15,',
      'Wu Lei,owner,,,',
      'Wu Yan,owner,,,',
    ]);
    const unitFile = await manager.get('/exports/units?format=csv');
    expect(parseCsv(unitFile)).toMatchObject([
      {
        'Owner e-mail': 'li@example.com',
        'Tenant name': 'Omar',
        'Community area': 'East',
        'Unit note': 'Dog',
      },
      { 'Owner name': 'Wu Lei' },
      {},
    ]);
    const options = { clearsEmptyCells: true };
    expect(await importText('units', unitFile, options)).toEqual(
      createResult(0, 0, 3),
    );
    expect(
      await importText(
        'residents',
        await manager.get('/exports/residents?format=csv'),
        options,
      ),
    ).toEqual({
      ...createResult(0, 0, 6),
      skippedCount: 1,
    });
  });
});
