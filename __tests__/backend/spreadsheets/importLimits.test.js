import { after, before, describe, it } from 'node:test';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_MEGABYTES,
  MEGABYTE,
} from '@estatecrew/domain/imports/rules.js';
import { expect } from 'expect';
import { unzipSync, zipSync } from 'fflate';
import { startProductionServer } from '../../support/productionServer.js';
import { getOutcome } from '../../support/responses.js';
import {
  createCsv,
  createUnitRows,
  createWorkbook,
  editSheetXml,
  postImport,
  requestImport,
} from '../../support/modules/spreadsheets.js';

/** A workbook of one unit, with `xml` after its last row. */
const appendSheetXml = async xml =>
  editSheetXml(await createWorkbook({ Units: createUnitRows(1) }), sheetXml =>
    sheetXml.replace('</sheetData>', `${xml}$&`),
  );

const createRowXml = (rowNumber, columnLetters = 'A') =>
  `<row r="${rowNumber}"><c r="${columnLetters}${rowNumber}"><v>1</v></c></row>`;

describe(
  'imports on a server with a 256 MiB heap',
  { timeout: 600_000 },
  () => {
    let server;
    let manager;
    before(async () => {
      server = await startProductionServer({
        NODE_OPTIONS: '--max-old-space-size=256',
      });
      ({ manager } = await server.createCommunity());
    });
    after(() => server.close());

    const FILES = [
      [
        '413 too_large',
        'a file over the size limit',
        () => Buffer.alloc(MAX_FILE_MEGABYTES * MEGABYTE + 1, 'a'),
      ],
      [
        '413 too_many_rows',
        'one row too many',
        () => createCsv(createUnitRows(MAX_ROW_COUNT + 1)),
      ],
      [
        '413 too_many_rows',
        'millions of lines',
        () => `Building,Room\n${'1,1\n'.repeat(2_000_000)}`,
      ],
      [
        '413 too_many_rows',
        'a sheet of too many rows',
        () =>
          appendSheetXml(
            Array.from({ length: 60_000 }, (_row, index) =>
              createRowXml(index + 3),
            ).join(''),
          ),
      ],
      [
        '413 sheet_too_large',
        'a line of millions of cells',
        () => `Building,Room\n${'1,'.repeat(5_000_000)}`,
      ],
      [
        '413 sheet_too_large',
        'a workbook that unpacks past the limit',
        () => appendSheetXml(' '.repeat(MAX_UNPACKED_MEGABYTES * MEGABYTE)),
      ],
      [
        '413 sheet_too_large',
        'a cell in the last column of a far row',
        () => appendSheetXml(createRowXml(40_000, 'XFD')),
      ],
      [
        '413 sheet_too_large',
        'an empty row numbered in the billions',
        () => appendSheetXml('<row r="2000000000"/>'),
      ],
    ];
    for (const [outcome, description, createContent] of FILES) {
      it(`responds ${outcome} to ${description}`, async () => {
        expect(
          getOutcome(
            await requestImport(manager, 'units', await createContent()),
          ),
        ).toBe(outcome);
        expect(await manager.get('/units')).toEqual([]);
      });
    }

    it('rejects or reads a workbook with any part missing or cut short', async () => {
      const parts = unzipSync(
        await createWorkbook({ Units: createUnitRows(1) }),
      );
      for (const path of Object.keys(parts).filter(name =>
        /workbook|sheet1\.xml$|Strings/.test(name),
      )) {
        const { [path]: bytes, ...otherParts } = parts;
        for (const damaged of [
          otherParts,
          { ...parts, [path]: bytes.subarray(0, bytes.length / 2) },
        ]) {
          const { status } = await requestImport(
            manager,
            'units',
            zipSync(damaged),
            { dryRun: true },
          );
          expect([200, 415, 422]).toContain(status);
        }
      }
    });

    it('imports the largest number of rows', async () => {
      const { createdCount } = await postImport(
        manager,
        'units',
        createCsv(createUnitRows(MAX_ROW_COUNT)),
      );
      expect(createdCount).toBe(MAX_ROW_COUNT);
    });
  },
);
