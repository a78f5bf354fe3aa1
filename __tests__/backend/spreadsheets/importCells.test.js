import { describe, it } from 'node:test';
import { expect } from 'expect';
import { PROJECT, readRows } from '../../support/modules/parsedImports.js';
import {
  createWorkbook,
  editSheetXml,
} from '../../support/modules/spreadsheets.js';

const OTHER_CELLS = {
  units: { building: 'A', room: '1' },
  bills: {
    building: 'A',
    room: '1',
    period: '2027-01',
    item: 'Fee',
    Amount: '1',
  },
  devices: { code: 'P', name: 'Pump' },
  members: { name: 'Li', phone: '2025550199', roles: 'repair' },
};

/** Parses a workbook's column of `cells` under `header`, to the values of `field` or to error codes. */
async function readColumn(
  entity,
  header,
  cells,
  { field = header, ...options } = {},
) {
  const records = cells.map(cell => ({
    ...OTHER_CELLS[entity],
    [header]: cell,
  }));
  const workbook = createWorkbook({
    Sheet: [Object.keys(records[0]), ...records.map(Object.values)],
  });
  return (await readRows(entity, workbook, options)).map(row =>
    typeof row === 'string' ? row : row[field],
  );
}

describe('amounts', () => {
  const readAmounts = (cells, options) =>
    readColumn('bills', 'Amount', cells, { field: 'amountCents', ...options });

  it('reads signs, separators and numeric cells', async () => {
    const cells = [
      '1234.5',
      '$1,234.50',
      '1.234,50 €',
      '1 234,5',
      "1'234.50",
      '￥１２３４．５',
      '1234.5元',
      'USD 1234.50',
      'US$1234.5',
      1234.5,
    ];
    expect(await readAmounts(cells)).toEqual(cells.map(() => 123450));
    expect(await readAmounts([19.99, 0.1 + 0.2])).toEqual([1999, 30]);
  });

  it("decides 1.200 by the column, or else by the project's country", async () => {
    expect(await readAmounts(['1.200', '80,50'])).toEqual([120000, 8050]);
    expect(await readAmounts(['1,200', '1.200'])).toEqual([
      120000,
      'amount_ambiguous',
    ]);
    expect(
      await readAmounts(['1.200'], {
        project: { ...PROJECT, locale: 'de-DE' },
      }),
    ).toEqual([120000]);
    expect(await readAmounts(['1,200', '1.5', '1,5'])).toEqual([
      'amount_ambiguous',
      150,
      150,
    ]);
  });

  it('takes a computed amount as its number format shows it', async () => {
    const formatNumber = (value, format) => ({ type: Number, value, format });
    expect(
      await readAmounts([
        formatNumber(210.3955, '0.00'),
        formatNumber(1.005, '#,##0.00'),
        formatNumber(210.3955, '[$¥-804]#,##0.00_);[Red]-#,##0.00'),
        formatNumber(210.5, '#,##0'),
        formatNumber(210.3955, '0.000'),
      ]),
    ).toEqual([21040, 101, 21040, 21050, 'amount_too_precise']);
  });

  it('names the cause of a rejection', async () => {
    expect(await readAmounts([1.005, '-5', 'free', '6.37702E+15'])).toEqual([
      'amount_too_precise',
      'amount_not_positive',
      'amount_invalid',
      'number_damaged',
    ]);
  });

  it('reads minor units under a header that says so', async () => {
    expect(
      await readRows(
        'bills',
        'building,room,period,item,amountCents\nA,1,2027-01,Fee,1999',
      ),
    ).toMatchObject([{ amountCents: 1999 }]);
  });

  it('rejects an amount that an unquoted comma splits', async () => {
    expect(
      await readRows(
        'bills',
        'Building,Room,Period,Item,Amount\nA,1,2027-01,Fee,1,200.00',
      ),
    ).toEqual(['row_too_wide']);
  });
});

describe('dates', () => {
  const readDates = (cells, options) =>
    readColumn('devices', 'lastMaintAt', cells, options);

  it('reads the usual spellings and Excel dates', async () => {
    const cells = [
      '2020-6-10',
      '2020/06/10 08:30',
      '2020.6.10',
      '2020年6月10日',
      20200610,
      43992,
      '43992.5',
      new Date('2020-06-10T00:00Z'),
      '10 Jun 2020',
      '10-Jun-20',
      'Wednesday, June 10th, 2020',
      '2020-06-09T20:00:00Z',
    ];
    expect(await readDates(cells)).toEqual(cells.map(() => '2020-06-10'));
    expect(await readDates(['N/A', '2020-02-30', 'soon', 2020])).toEqual([
      null,
      'date_invalid',
      'date_invalid',
      'date_invalid',
    ]);
  });

  it('takes the order of day and month from the column', async () => {
    expect(await readDates(['1/23/23', '1/2/23'])).toEqual([
      '2023-01-23',
      '2023-01-02',
    ]);
    expect(await readDates(['23.01.2023', '01.02.2023'])).toEqual([
      '2023-01-23',
      '2023-02-01',
    ]);
  });

  it('does not guess an order that the column leaves open', async () => {
    expect(await readDates(['1/2/23', '3/3/23'])).toEqual([
      'date_order_ambiguous',
      '2023-03-03',
    ]);
    expect((await readDates(['1/2/23', '1/23/23', '23/1/23']))[0]).toBe(
      'date_order_ambiguous',
    );
    expect(
      await readDates(['1/2/23', '1/23/23'], { dateOrder: 'day-first' }),
    ).toEqual(['2023-02-01', 'date_invalid']);
  });

  it('reads a period as a month or as a date in it', async () => {
    const cells = [
      '2027-01',
      '2027/1',
      '2027年1月',
      202701,
      '1/2027',
      'Jan-27',
      'January 2027',
      new Date('2027-01-01T00:00Z'),
      46388,
      '1/23/27',
    ];
    expect(await readColumn('bills', 'period', cells)).toEqual(
      cells.map(() => '2027-01'),
    );
    expect(
      await readColumn('bills', 'period', [2027.1, '2027-13', '1/2/2027']),
    ).toEqual(['period_ambiguous', 'period_invalid', 'date_order_ambiguous']);
  });
});

describe('other cells', () => {
  it('converts square feet, and reads a zero area as unknown', async () => {
    expect(
      await readColumn('units', 'Area (sq ft)', [1000, 0], {
        field: 'floorAreaM2',
      }),
    ).toEqual([92.9, null]);
  });

  it('rejects codes that a spreadsheet has damaged', async () => {
    const cells = [
      '6.37702E+15',
      '6,37702E+15',
      6377020000000000,
      new Date('2027-01-02T00:00Z'),
      '2-Jan',
      '#REF!',
      '12E3',
    ];
    expect(await readColumn('devices', 'code', cells)).toEqual([
      'number_damaged',
      'number_damaged',
      'number_damaged',
      'text_became_date',
      'text_became_date',
      'formula_error',
      '12E3',
    ]);
  });

  it("rejects a formula's error instead of erasing the value", async () => {
    const workbook = editSheetXml(
      await createWorkbook({
        Units: [
          ['Building', 'Room', 'Owner'],
          ['A', '1', 7],
        ],
      }),
      xml =>
        xml.replace(/<c r="C2".*?<\/c>/, '<c r="C2" t="e"><v>#REF!</v></c>'),
    );
    expect(await readRows('units', workbook)).toEqual(['formula_error']);
  });

  it('reads an asset list without an interval', async () => {
    expect(
      await readRows(
        'devices',
        'Item Name,Category,Asset Tag,Location,Purchase Date\nPump,Water,00042,Roof,N/A',
      ),
    ).toEqual([
      { code: '00042', name: 'Pump', category: 'Water', locationText: 'Roof' },
    ]);
  });

  it('reads intervals in days only', async () => {
    expect(
      await readColumn('devices', 'maintIntervalDays', [
        30,
        '30 days',
        '30天',
        0,
        '3 months',
      ]),
    ).toEqual([30, 30, 30, null, 'interval_invalid']);
    expect(
      await readRows('devices', 'Code,Name,Interval (months)\nP,Pump,3'),
    ).toEqual([{ code: 'P', name: 'Pump' }]);
  });

  it('reads roles in either language', async () => {
    expect(
      await readColumn('members', 'roles', [
        'Guard; Repair technician',
        '保安、维修',
        'security repair',
        'Chef',
      ]),
    ).toEqual([...Array(3).fill(['repair', 'security']), 'role_unknown']);
  });
});
