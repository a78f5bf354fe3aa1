import { describe, it } from 'node:test';
import { expect } from 'expect';
import { parseContent, readRows } from '../../support/modules/parsedImports.js';

describe('totals, signatures and notes', () => {
  // By entity and header: a first row, then lines with their expected `skipReason`.
  const SHEETS = [
    [
      'units',
      'Block,Flat,Owner,Area\nC,1,Ana Silva,50',
      {
        'Total,60,,4800': 'total',
        'TOTAL:,60 units,all owners,4800': 'total',
        'Grand total,2,,110': 'total',
        'C sub-total,2,,110': 'total',
        'Total Block C,2,2,110': 'total',
        'C,Subtotal,,110': 'total',
        'C,,Block C total,110': 'total',
        ',,Total,110': 'total',
        '合 计,2户,,110': 'total',
        '5栋小计,2,,110': 'total',
        '共2户,,,110': 'total',
        ',,,110': 'total',
        'Approved by,J. Smith,Date,2027': 'note',
        'Signature: ______,Date: 5 Jan,,': 'note',
        '制表：王,复核：李,,': 'note',
        '注：面积为实测,,,': 'note',
        'C,2,Total Cleaning Ltd,60': undefined,
        'C,2,Total (UK) Ltd,60': undefined,
        '3,2,Total,60': undefined,
        'C,2,Sum,60': undefined,
        'Total House,2,Ben Ode,60': undefined,
        'C,,Total Cleaning Ltd,60': undefined,
      },
    ],
    [
      'units',
      'No.,Block,Flat,Area\n1,C,1,50',
      { 'Total,2,60,4800': 'total', 'Total,,,': 'total' },
    ],
    [
      'devices',
      'Name,Code,Status\nPump,P-1,OK',
      {
        'Total,2,': 'total',
        'Total,2 devices,': 'total',
        'Total station,TS-1,OK': undefined,
        'Meter,TOTAL-1,OK': undefined,
        '累计流量计,F-1,OK': undefined,
        'Pump,P-2,Average': undefined,
      },
    ],
    [
      'bills',
      'Owner,Block,Flat,Month,Item,Amount\nAna,C,1,2027-01,Fee,300',
      {
        'Ana,C,1,2027-01,Total,300': 'total',
        'Total,,,,,300': 'total',
        'Ana,C,1,2027-01,Water,0': 'noAmount',
        'Ana,C,1,2027-01,Water,': 'noAmount',
        'Total Cleaning Ltd,C,2,2027-01,Total service charge,300': undefined,
        'Sum,C,2,2027-01,Fee,300': undefined,
      },
    ],
  ];
  for (const [entity, start, expected] of SHEETS) {
    it(`tells them from ${entity} under ${start.split('\n')[0]}`, async () => {
      const reasons = {};
      for (const line of Object.keys(expected)) {
        const { rows } = await parseContent(entity, `${start}\n${line}`);
        reasons[line] = rows[1].skipReason;
      }
      expect(reasons).toEqual(expected);
    });
  }

  it("makes no unit of a signatory's name in the column of a single block's flats", async () => {
    const expected = {
      '\nMaria Lopez,': 'note',
      '\n张伟,\n(J. O’Neill),': 'note note',
      'Prepared by,\nMaria Lopez,': 'note note',
      'Total,2\nMaria Lopez,': 'total note',
      'Maria Lopez,\nTreasurer,': 'note note',
      'Maria Lopez,': 'row_unclear',
      'Bellevue,\n2A,Cy': 'unit unit',
      'Bellevue,Cy': 'unit',
      'Penthouse,\nTotal,3': 'unit total',
      '\n2A,\nGF,\n商铺,': 'unit unit unit',
    };
    const outcomes = {};
    for (const footer of Object.keys(expected)) {
      const { rows } = await parseContent(
        'units',
        `Flat,Owner\n1A,Ana\n1B,Ben\n${footer}`,
        { fixedValues: { building: 'A' } },
      );
      outcomes[footer] = rows
        .slice(2)
        .map(
          ({ skipReason, errors }) => skipReason ?? errors[0]?.code ?? 'unit',
        )
        .join(' ');
    }
    expect(outcomes).toEqual(expected);
  });
});

describe('headers', () => {
  const findHeaderRowNumber = async (...parseArguments) =>
    (await parseContent(...parseArguments)).layout.headerRowNumber;

  it('does not take a title of several cells for the header', async () => {
    expect([
      await findHeaderRowNumber(
        'units',
        'Building,North\nFlat,Occupier\n1,Ana',
      ),
      await findHeaderRowNumber(
        'units',
        'Liste;Mai 2027;\nHaus;Wohnung;Inhaber\nA;1;Ana',
      ),
      await findHeaderRowNumber(
        'bills',
        'Building,A,Period,2027-01,Item,Fee\nFlat,Amount\n1,300',
      ),
    ]).toEqual([2, 2, 2]);
  });

  it('follows headerRowNumber, where 0 is no header', async () => {
    const text = 'Block,Flat,Owner\nFlat,Block\n7,B';
    expect(await readRows('units', text, { headerRowNumber: 2 })).toEqual([
      { building: 'B', room: '7' },
    ]);
    expect(
      await readRows('units', 'B;7', {
        headerRowNumber: 0,
        columnMapping: { building: '[A]', room: '[B]' },
      }),
    ).toEqual([{ building: 'B', room: '7' }]);
    await expect(
      parseContent('units', text, { headerRowNumber: 9 }),
    ).rejects.toMatchObject({ code: 'header_row_empty' });
  });

  it('matches either half of a header, but not the unit of a rate', async () => {
    for (const header of [
      '门牌号/编号(必填)',
      'Lot / Unit no.',
      'Shop or flat',
    ]) {
      expect(
        await readRows('units', `Block,${header},Price/Unit\nA,7,3`),
      ).toEqual([{ building: 'A', room: '7' }]);
    }
  });
});
