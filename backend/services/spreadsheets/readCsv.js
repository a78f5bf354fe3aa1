import { DomainError } from '@estatecrew/domain/core/errors.js';
import { isBlankCell } from '@estatecrew/domain/imports/cells.js';
import {
  assertRowCount,
  createSheetSizeError,
  MAX_CELL_COUNT,
  unescapeFormula,
} from '@estatecrew/domain/imports/rules.js';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

const ENCODINGS = ['utf-8', 'utf-16', 'gb18030', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_LENGTH = 64 * 1024;
// A sheet's height in Excel. It bounds the time spent on empty lines.
const MAX_LINE_COUNT = 2 ** 20;

function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  const text = encoding && iconv.decode(bytes, encoding);
  // U+FFFE is not a character, so text that starts with it was not decoded.
  if (!encoding || text.startsWith('\ufffe')) {
    throw new DomainError(
      'file_unreadable',
      'file is neither XLSX nor text in UTF-8, UTF-16LE, GBK or Windows-1252',
      { status: 415 },
    );
  }
  return text;
}

/** Returns the sheet, with the number of the first row that has an unbalanced quote. */
function parseText(text, delimiter) {
  const sheet = { name: null, delimiter, rows: [] };
  let rowNumber = 0;
  let cellCount = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      rowNumber++;
      cellCount += data.length;
      if (cellCount > MAX_CELL_COUNT || rowNumber > MAX_LINE_COUNT + 1) {
        throw createSheetSizeError();
      }
      if (errors.length > 0) {
        sheet.unbalancedRowNumber ??= rowNumber;
      }
      if (!data.every(isBlankCell)) {
        sheet.rows.push({ rowNumber, cells: data.map(unescapeFormula) });
      }
      assertRowCount(sheet.rows.length);
    },
  });
  return sheet;
}

/** Returns the file's one sheet. `chooseSheet(sheets)` picks among its start as each delimiter splits it. */
export default function readCsv(bytes, chooseSheet) {
  // Excel does not show a leading `sep=;` line as a row.
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
  const { delimiter } = chooseSheet(
    DELIMITERS.map(each => parseText(text.slice(0, PREVIEW_LENGTH), each)),
  );
  const sheet = parseText(text, delimiter);
  const { unbalancedRowNumber: rowNumber } = sheet;
  if (rowNumber) {
    throw new DomainError(
      'quote_unbalanced',
      `row ${rowNumber} has an unbalanced quote`,
      { details: { rowNumber } },
    );
  }
  return [sheet];
}
