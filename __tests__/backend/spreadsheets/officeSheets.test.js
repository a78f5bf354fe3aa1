import { describe, it } from 'node:test';
import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { expect } from 'expect';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import {
  createResult,
  setUpImportSuite,
  UNITS,
} from '../../support/modules/importSuite.js';
import {
  createCsv,
  createUnitRows,
  postImport,
} from '../../support/modules/spreadsheets.js';
import { getOutcome } from '../../support/responses.js';

describe('the sheets that offices keep', () => {
  let server, manager;
  setUpImportSuite(fixture => {
    ({ server, manager } = fixture);
  });

  const importText = (...rest) => postImport(manager, ...rest);
  const listLabels = async (query = '') =>
    (await manager.get(`/units${query}`)).map(formatUnitLabel);

  /** Previews one row for 1 · 0101, and lists its new bills' amounts, skip reasons and error codes. */
  async function previewBills(text, fields) {
    const [header, line] = text.split('\n');
    const { samples, errors } = await importText(
      'bills/preview',
      `Building,Room,Period,${header}\n1,0101,2027-01,${line}`,
      fields,
    );
    return [
      ...samples.created.map(
        ({ values }) => `${values.item} ${values.amountCents}`,
      ),
      ...samples.unchanged.map(() => 'unchanged'),
      ...samples.skipped.map(({ note }) => note),
      ...errors.map(({ code }) => code),
    ].join();
  }

  async function expectPreviews(expected, fields) {
    const previews = {};
    for (const text of Object.keys(expected)) {
      previews[text] = await previewBills(text, fields);
    }
    expect(previews).toEqual(expected);
  }

  const FEE = { fixedValues: { item: 'Fee' } };

  it('bills only what a ledger says is outstanding', async () => {
    await importText('units', UNITS);
    await expectPreviews(
      {
        'Amount,Paid,Balance\n80,30,50': 'Fee 5000',
        'Amount,Paid,Balance\n80,,80': 'Fee 8000',
        'Amount,Paid,Balance\n80,80,-': 'settled',
        'Amount,Paid,Balance\n80,30,80': 'ledger_contradiction',
        'Amount,Balance\n80,160': 'ledger_contradiction',
        'Amount,Paid\n80,90': 'bill_overpaid',
        'Amount,Amt. recd\n80,30': 'Fee 5000',
        'Amount,Paid to date\n80,30': 'Fee 5000',
        'Charge,Payments,Amount due\n80,30,50': 'Fee 5000',
        'Amount,Previous balance\n80,20': 'Fee 8000',
        'Amount due\n80': 'Fee 8000',
        'Management fee\n80': 'Fee 8000',
        'Arrears\n50': 'Fee 5000',
        '应收(元),已交(元),尚欠\n80,30,50': 'Fee 5000',
        '应缴金额,缴费日期\n80,2027年1月3日': 'settled',
        'Amount,Date paid\n80,1/2/27': 'settled',
        'Amount,Date paid\n80,not paid': 'Fee 8000',
        'Amount,Paid,Date paid\n80,30,3 Jan': 'Fee 5000',
        'Amount,Paid,Date paid\n80,0,3 Jan': 'ledger_contradiction',
        'Amount,Paid\n80,2027-01-03': 'settled',
        'Amount,Paid?\n80,Yes': 'settled',
        'Amount,Paid\n80,✓': 'settled',
        'Amount,Paid\n80,No': 'Fee 8000',
        'Amount,Status\n80,Cancelled': 'void',
        'Amount,Status\n80,Partly paid': 'bill_not_unpaid',
        'Amount,Paid,Status\n80,30,Paid': 'ledger_contradiction',
      },
      FEE,
    );
  });

  it('rejects a balance that differs from that of a stored bill, and audits a new price', async () => {
    await importText('units', UNITS);
    const importFee = amount =>
      importText('bills', `Flat,Amount\n101,${amount}`, {
        fixedValues: { building: '1', period: 'January 2027', item: 'Fee' },
      });
    await importFee(70);
    expect(await importFee(80)).toEqual(createResult(0, 1, 0));
    expect(await manager.get('/audit-log?topic=fees')).toMatchObject([
      {
        action: 'billAmountChanged',
        details: {
          unit: '1 · 0101',
          previousAmount: 'USD 70.00',
          amount: 'USD 80.00',
        },
      },
    ]);
    await sendPayment(manager, (await manager.get('/bills'))[0], 3000);
    await expectPreviews(
      {
        'Amount,Paid\n80,30': 'unchanged',
        'Amount,Paid\n80,': 'bill_balance_differs',
        'Amount,Paid\n80,80': 'bill_balance_differs',
        'Amount,Status\n80,Paid': 'bill_balance_differs',
        'Amount,Date paid\n80,2027-01-03': 'bill_balance_differs',
      },
      FEE,
    );
  });

  it('makes a bill of each filled charge column', async () => {
    await importText('units', UNITS);
    await expectPreviews({
      'Fee,Water,Gym,Total\n80,0,5.50,85.50': 'Fee 8000,Gym 550',
      '面积,单价,物业费(元),水表读数,水费,合计\n90,2,180,412,20,200':
        '物业费 18000,水费 2000',
      'Service charge,Parking bay,Code\n80,12,7': 'Service charge 8000',
      'Fee,Water,Total\n80,5,90': 'charges_total_differs',
      'Fee,Water,Total\n0,,0': 'noAmount',
      'Fee,Water,Total,Paid\n80,5,85,85': 'settled,settled',
      'Fee,Water,Total,Paid\n80,5,85,50': 'charges_partly_paid',
      'Amount\n80': 'column_missing',
    });
    await expectPreviews(
      { 'Fee,Gym\n80,5': 'Gym 500' },
      { chargeColumns: ['gym'] },
    );
  });

  it("reads a separator as the project's country does", async () => {
    for (const [country, currency, amount, amountCents] of [
      ['TN', 'TND', '45,500', 45500],
      ['MX', 'MXN', '1,200', 120000],
    ]) {
      ({ manager } = await server.createCommunity({ country, currency }));
      await importText('units', UNITS);
      expect(await previewBills(`Amount\n"${amount}"`, FEE)).toBe(
        `Fee ${amountCents}`,
      );
    }
  });

  it('finds a unit and its building however they are spelled', async () => {
    await importText('units', 'Block,Entrance,Flat\nTower A,,0102\n1,1,0101');
    expect(
      await importText(
        'units',
        'Block,Entrance,Flat\ntower a,,102\n1栋,1单元,101室\nTOWER A,,-102\nAnnex,,01\nannex,,1\nANNEX,,2\n1,,101',
        { skipRefusedRows: true },
      ),
    ).toEqual(
      createResult(
        3,
        0,
        2,
        [6, 'Flat', 'duplicate_row'],
        [8, 'Flat', 'entrance_missing'],
      ),
    );
    expect(
      await importText('units', '房屋\n1栋 1单元 101室\nTower A 102'),
    ).toEqual(createResult(0, 0, 2));
    await manager.post('/units', { building: 'towera', room: '7' });
    await manager.post('/units', { building: '01栋', room: '7' });
    expect(await listLabels()).toEqual([
      '1 · 7',
      '1 · 1 · 0101',
      'Annex · 01',
      'Annex · 2',
      'Tower A · -102',
      'Tower A · 7',
      'Tower A · 0102',
    ]);
  });

  it('archives a unit that owes nothing, and no longer bills it', async () => {
    await importText('units', UNITS);
    const { id } = await manager.post('/units', { building: '1', room: '102' });
    const setArchived = async isArchived =>
      manager.request('PATCH', `/units/${id}`, {
        version: (await manager.get(`/units/${id}`)).version,
        isArchived,
      });
    const bill = await createTestBill(manager, { unitId: id });
    expect(getOutcome(await setArchived(true))).toBe('422 unit_has_open_bills');
    await manager.post(`/bills/${bill.id}/void`, {
      version: 1,
      reason: 'No such flat',
    });
    await setArchived(true);

    expect(await listLabels()).toEqual(['1 · 0101', '1 · 0102']);
    expect(await listLabels('?status=archived')).toEqual(['1 · 102']);
    const charge = { period: '2027-02', item: 'Fee', amountCents: 100 };
    expect(await manager.post('/bills/generate', charge)).toMatchObject({
      billCount: 2,
    });
    expect(
      getOutcome(
        await manager.request('POST', '/bills', { ...charge, unitId: id }),
      ),
    ).toBe('422 unit_archived');
    expect(
      (await importText('units/preview', 'Block,Flat\n1,102')).samples
        .unchanged,
    ).toMatchObject([{ label: '1 · 0102' }]);

    await setArchived(false);
    expect(await listLabels()).toHaveLength(3);
  });

  it('takes fixedValues, and joins first and last names', async () => {
    const text =
      'House no.,First name,Surname\n1,Ana,Silva\n2,伟,张\n3,,Okafor';
    expect((await importText('units', text)).errors[0].code).toBe(
      'building_missing',
    );
    await importText('units', text, {
      fixedValues: { building: 'Elm Street' },
    });
    expect(await manager.get('/units')).toMatchObject(
      ['Ana Silva', '张伟', 'Okafor'].map(ownerName => ({
        building: 'Elm Street',
        ownerName,
      })),
    );
    expect(
      await importText('bills', 'Unit,Item,Amount\nElm Street/1,Fee,5', {
        fixedValues: { period: 'soon' },
      }),
    ).toEqual(createResult(0, 0, 0, [1, 'period', 'period_invalid']));
  });

  it('asks once for each unknown value, and previews the status that it saves', async () => {
    const text =
      'Code,Name,Status\nA,Pump,On loan\nB,Pump,ON LOAN\nC,Pump,Lost\nD,Pump,Sold\nE,Pump,Under repair';
    expect(
      (await importText('devices/preview', text)).layout.unknownValues,
    ).toEqual([
      { field: 'status', text: 'On loan', rowCount: 2 },
      { field: 'status', text: 'Lost', rowCount: 1 },
      { field: 'status', text: 'Sold', rowCount: 1 },
    ]);
    const fields = {
      valueMapping: {
        status: { 'on loan': null, Lost: 'retired', Sold: 'skip' },
      },
    };
    const { samples } = await importText('devices/preview', text, fields);
    await importText('devices', text, fields);
    const previewed = samples.created.map(({ values }) => values);
    expect(previewed.map(({ code, status }) => code + status)).toEqual([
      'Anormal',
      'Bnormal',
      'Cretired',
      'Enormal',
    ]);
    expect(
      await server.models.find('devices', {
        filter: { projectId: manager.projectId },
        sort: ['code'],
      }),
    ).toMatchObject(previewed);

    expect(
      await importText(
        'members',
        'First name,Last name,Phone,Job title\nSam,Reed,2025550150,Night porter\nJo,Bell,2025550151,Chef',
        {
          valueMapping: { roles: { 'Night porter': 'security', Chef: 'skip' } },
        },
      ),
    ).toEqual({ ...createResult(1, 0, 0), skippedCount: 1 });
    expect((await manager.get('/members')).at(-1)).toMatchObject({
      name: 'Sam Reed',
      roles: ['security'],
    });
  });

  it('pages the preview, and sums its money', async () => {
    const { samples } = await importText(
      'units/preview',
      createCsv(createUnitRows(1002)),
      {
        offset: 1000,
      },
    );
    expect(samples.created.map(({ rowNumber }) => rowNumber)).toEqual([
      1002, 1003,
    ]);

    await importText('units', UNITS);
    const header = 'Building,Room,Period,Item,Amount\n';
    await importText('bills', `${header}1,0101,2027-01,Fee,10`);
    expect(
      await importText(
        'bills/preview',
        `${header}1,0101,2027-01,Fee,12\n1,0102,2027-01,Fee,20\n1,0102,2027-02,Fee,0.5\nTotal,,,,32.5`,
      ),
    ).toMatchObject({
      counts: { created: 2, updated: 1, skipped: 1 },
      totalCents: { created: 2050, updated: 1200 },
      previousCents: 1000,
      samples: {
        skipped: [{ rowNumber: 5, label: 'Total · 32.5', note: 'total' }],
      },
    });
  });
});
