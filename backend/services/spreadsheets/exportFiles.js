import { DomainError } from '@estatecrew/domain/core/errors.js';
import { escapeFormula } from '@estatecrew/domain/imports/rules.js';
import Papa from 'papaparse';
import { runSpreadsheetTask } from './spreadsheetWorker.js';

// A workbook is built in memory.
const MAX_WORKBOOK_CELL_COUNT = 400_000;
const MAX_WORKBOOK_TEXT_LENGTH = 12_000_000;
const WRITER_URL = new URL('./writeWorkbook.js', import.meta.url);

const formatLines = rows =>
  rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';

async function* generateCsv({ columns, pages }) {
  // Excel reads UTF-8 only after a byte-order mark.
  yield Papa.BYTE_ORDER_MARK + formatLines([columns.map(({ title }) => title)]);
  for await (const rows of pages) {
    yield formatLines(
      rows.map(cells =>
        cells.map((cell, index) =>
          cell && columns[index].type === 'text' ? escapeFormula(cell) : cell,
        ),
      ),
    );
  }
}

async function buildWorkbook({ pages, ...table }) {
  const pageTexts = [];
  let [cellCount, textLength] = [0, 0];
  for await (const rows of pages) {
    pageTexts.push(JSON.stringify(rows));
    cellCount += rows.length * table.columns.length;
    textLength += pageTexts.at(-1).length;
    if (
      cellCount > MAX_WORKBOOK_CELL_COUNT ||
      textLength > MAX_WORKBOOK_TEXT_LENGTH
    ) {
      throw new DomainError(
        'too_large',
        `format xlsx holds at most ${MAX_WORKBOOK_CELL_COUNT} cells and ${MAX_WORKBOOK_TEXT_LENGTH} characters; use format csv or a filter`,
      );
    }
  }
  return [await runSpreadsheetTask(WRITER_URL, { ...table, pageTexts })];
}

/** By format, the function that resolves to the chunks of a table's file. */
export const FILE_WRITERS = { csv: generateCsv, xlsx: buildWorkbook };
