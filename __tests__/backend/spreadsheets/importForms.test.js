import { describe, it } from 'node:test';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { expect } from 'expect';
import fastCheck from 'fast-check';
import { parseContent, readRows } from '../../support/modules/parsedImports.js';
import {
  createCsv,
  createWorkbook,
  encodeText,
} from '../../support/modules/spreadsheets.js';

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
    it(`rejects ${description} with ${code}`, () =>
      expect(parseContent('units', content)).rejects.toMatchObject({ code }));
  }

  it('gives rows or a rejection for any cells and any bytes', () => {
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
        fastCheck.constantFrom(
          ...Object.keys(entitySheets).filter(
            name => entitySheets[name].importer,
          ),
        ),
        body,
        async (entity, content) => {
          const header = `${entitySheets[entity].importer.columns.map(({ field }) => field)}\n`;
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
