import { describe, it } from 'node:test';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { IMPORT_ENTITIES } from '@estatecrew/domain/imports/rules.js';
import { importers } from '@estatecrew/domain/imports/importers.js';
import { expect } from 'expect';
import fastCheck from 'fast-check';
import parseFile from '../../backend/services/imports/parseFile.js';
import {
  createCsv,
  createWorkbook,
  editSheetXml,
  encodeText,
} from '../support/spreadsheets.js';

const PROJECT = {
  country: 'US',
  currency: 'USD',
  locale: 'en-US',
  timeZone: 'Asia/Shanghai',
};

const parseContent = async (entity, content, options) =>
  parseFile({
    entity,
    bytes: Buffer.from(await content),
    project: PROJECT,
    ...options,
  });

/** Each row's values, or the code of its first error. */
async function readRows(...parseArguments) {
  const { rows, columnErrors } = await parseContent(...parseArguments);
  expect(columnErrors).toEqual([]);
  return rows.map(({ values, errors }) => errors[0]?.code ?? values);
}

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

describe('forms of a unit list', () => {
  const HEADER = [
    'Building',
    'Entrance',
    'Room',
    'Owner name',
    'Owner phone',
    'Floor area',
  ];
  const CHINESE_HEADER = [
    '楼号',
    '单元',
    '房间',
    '业主',
    '联系电话',
    '建筑面积（㎡）',
  ];
  const ROWS = [
    ['1', '1', '0101', '张伟、李娜', '13800138000', '89.5'],
    ['1', '2', '0101', 'Smith, "Jo"', '13900139000', '1200.25'],
    ['2', '1', '1001', '', '', ''],
  ];
  const toValues = ([
    building,
    entrance,
    room,
    ownerName,
    ownerPhone,
    area,
  ]) => ({
    building,
    entrance,
    room,
    ownerName: ownerName || null,
    ownerPhone: ownerPhone || null,
    floorAreaM2: Number(area) || null,
  });
  const TABLE = [HEADER, ...ROWS];
  const TEXT = createCsv(TABLE);
  const replaceColumn = (index, cells) => [
    HEADER,
    ...ROWS.map((row, rowIndex) => row.with(index, cells[rowIndex])),
  ];

  const FORMS = {
    'commas in UTF-8': () => TEXT,
    'a byte-order mark': () => `\ufeff${TEXT}`,
    'semicolons and decimal commas': () =>
      createCsv(replaceColumn(5, ['89,5', '1.200,25', '']), { delimiter: ';' }),
    'a sep line': () => `sep=;\n${createCsv(TABLE, { delimiter: ';' })}`,
    'tabs in UTF-16': () =>
      Buffer.from(`\ufeff${createCsv(TABLE, { delimiter: '\t' })}`, 'utf16le'),
    'Chinese headers in GBK': () =>
      encodeText(createCsv([CHINESE_HEADER, ...ROWS]), 'gbk'),
    'CR line ends and every cell quoted': () =>
      createCsv(TABLE, { newline: '\r', quotes: true }),
    'a title with commas above semicolons': () =>
      `Owners, Riverside, 2027\n\n${createCsv(TABLE, { delimiter: ';' })}`,
    'empty rows, a repeated header and a total': () =>
      createCsv([
        [],
        HEADER,
        ROWS[0],
        ['', '', ' '],
        HEADER,
        ROWS[1],
        [],
        ROWS[2],
        ['合计', '', '', '', '', '1289.75'],
      ]),
    'extra, reordered and repeated columns': () =>
      createCsv(
        TABLE.map((row, index) => [
          index || '序号',
          ...row.toReversed(),
          index ? 'x' : 'Room',
        ]),
      ),
    'help text to the right': () =>
      createCsv(
        [...TABLE, Array(6).fill('')].map(row => [...row, '', '请勿修改表头']),
      ),
    'letter case and stray spaces': () =>
      createCsv([
        HEADER.map(text => ` ${text.toUpperCase()}* `),
        ...ROWS.map(row => row.map(text => `\u00a0${text}\u200b\u3000`)),
      ]),
    'headers in two languages': () =>
      createCsv([
        HEADER.map((text, index) => `${text}\n${CHINESE_HEADER[index]}`),
        ...ROWS,
      ]),
    'rooms protected as text': () =>
      createCsv(replaceColumn(2, ['="0101"', "'0101", '1001'])),
    'whole numbers with a point': () =>
      createCsv(replaceColumn(4, ['13800138000.0', '13900139000.0', ''])),
    'units of area and placeholders': () =>
      createCsv(replaceColumn(5, ['89.5㎡', '1,200.25 m²', 'N/A'])),
    'a workbook with numeric cells': () =>
      createWorkbook({
        Units: TABLE.map(row =>
          row.map(text => (/^[1-9][\d.]*$/.test(text) ? Number(text) : text)),
        ),
      }),
    'a workbook with rooms formatted as 0000': () =>
      createWorkbook({
        Units: replaceColumn(
          2,
          [101, 101, 1001].map(value => ({
            value,
            type: Number,
            format: '0000',
          })),
        ),
      }),
    'a workbook with a merged building': () =>
      createWorkbook({
        Units: replaceColumn(0, [{ value: '1', rowSpan: 2 }, null, '2']),
      }),
    'a workbook with other sheets and a title': () =>
      createWorkbook({
        说明: [['填写说明']],
        Empty: [],
        Units: [['业主名册'], [], ...TABLE],
      }),
  };
  for (const [form, createContent] of Object.entries(FORMS)) {
    it(`reads ${form}`, async () => {
      expect(await readRows('units', createContent())).toEqual(
        ROWS.map(toValues),
      );
    });
  }

  it('reads Windows-1252', async () => {
    const table = replaceColumn(3, ['José Müller', 'Zoë O’Neill', '']);
    expect(
      await readRows('units', encodeText(createCsv(table), 'cp1252')),
    ).toEqual(table.slice(1).map(toValues));
  });

  it('reads "Unit" as the room, or as the entrance beside a room', async () => {
    expect(await readRows('units', 'Block,Unit\nA,12')).toEqual([
      { building: 'A', room: '12' },
    ]);
    expect(await readRows('units', 'Block,Unit,Room\nA,2,12')).toEqual([
      { building: 'A', entrance: '2', room: '12' },
    ]);
  });

  it('numbers rows as a spreadsheet shows them', async () => {
    const table = [
      [],
      ['Title'],
      HEADER,
      ROWS[0].with(3, 'Two\nlines'),
      [],
      ROWS[1],
    ];
    for (const content of [
      createCsv(table),
      createWorkbook({ Units: table }),
    ]) {
      const { rows } = await parseContent('units', content);
      expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
      expect(rows[0].values.ownerName).toBe('Two, lines');
    }
  });

  it('converts square feet, and reads a zero area as unknown', async () => {
    expect(
      await readColumn('units', 'Area (sq ft)', [1000, 0], {
        field: 'floorAreaM2',
      }),
    ).toEqual([92.9, null]);
  });
});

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

  it('names the cause of a refusal', async () => {
    expect(
      await readAmounts([1.005, '-5', 0, 'free', '6.37702E+15', null]),
    ).toEqual([
      'amount_too_precise',
      'amount_not_positive',
      'amount_not_positive',
      'amount_invalid',
      'number_damaged',
      'required',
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

  it('refuses an amount that an unquoted comma splits', async () => {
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
  it('refuses codes that a spreadsheet has damaged', async () => {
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

  it("refuses a formula's error instead of erasing the value", async () => {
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

describe('unreadable files', () => {
  const FILES = [
    [
      'xls_not_supported',
      'an .xls file',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ],
    ['xls_not_supported', 'an HTML table', '<html><table></table></html>'],
    [
      'file_unreadable',
      'a truncated archive',
      Buffer.from('504b0304140000', 'hex'),
    ],
    [
      'file_unreadable',
      'binary data',
      Buffer.from('89504e470d0a1a0a0000000d00000000', 'hex'),
    ],
    [
      'file_unreadable',
      'big-endian UTF-16',
      Buffer.from('\ufeffRoom\n1-1', 'utf16le').swap16(),
    ],
    ['file_empty', 'no bytes', ''],
    ['file_empty', 'only empty lines', '\n \n'],
    [
      'quote_unbalanced',
      'an unclosed quote',
      'Building,Room,Owner\nA,1,"Li\nA,2,Wu',
    ],
  ];
  for (const [code, description, content] of FILES) {
    it(`refuses ${description} with ${code}`, () =>
      expect(parseContent('units', content)).rejects.toMatchObject({ code }));
  }

  it('gives rows or a refusal for any cells and any bytes', () => {
    const cell = fastCheck.oneof(
      fastCheck.string({ unit: 'binary' }),
      fastCheck.stringMatching(/^[\d.,/ :TZE+$-]{1,22}$/),
    );
    const body = fastCheck.oneof(
      fastCheck.array(fastCheck.array(cell, { maxLength: 8 })).map(createCsv),
      fastCheck.uint8Array(),
    );
    return fastCheck.assert(
      fastCheck.asyncProperty(
        fastCheck.constantFrom(...IMPORT_ENTITIES),
        body,
        async (entity, content) => {
          const header = `${importers[entity].columns.map(({ field }) => field)}\n`;
          return parseContent(
            entity,
            Buffer.concat([Buffer.from(header), Buffer.from(content)]),
          ).then(
            ({ rows }) =>
              rows.every(({ errors }) =>
                errors.every(({ code }) => /^[a-z_]+$/.test(code)),
              ),
            error => error instanceof DomainError && error.status < 500,
          );
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  });
});
