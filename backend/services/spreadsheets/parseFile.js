// Runs in the spreadsheet worker.
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { parseSheets } from '@estatecrew/domain/imports/rows.js';
import { findHeaderRow } from '@estatecrew/domain/imports/table.js';

const ZIP_SIGNATURE = '504b0304';
// An .xls file, or a workbook with a password.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
// Many systems save an HTML table or Excel 2003 XML as .xls.
const MARKUP_PATTERN = /^\s*<(?:\?xml|!doctype|html|table|meta)/i;

async function readSheets(bytes, chooseSheet) {
  const signature = bytes.toString('hex', 0, 4);
  if (bytes.length === 0) {
    return [];
  }
  if (
    signature === COMPOUND_FILE_SIGNATURE ||
    MARKUP_PATTERN.test(bytes.toString('utf8', 0, 100))
  ) {
    throw new DomainError(
      'xls_not_supported',
      'file is an .xls or password-protected workbook; save it as XLSX without a password',
      { status: 415 },
    );
  }
  // Each reader loads on demand, since loading is much of a small file's time.
  const { default: readFile } = await (signature === ZIP_SIGNATURE
    ? import('./readWorkbook.js')
    : import('./readCsv.js'));
  return readFile(bytes, chooseSheet);
}

/** Returns the result of `parseSheets`, whose layout also has `sheetNames`. */
export default async function parseFile({
  entity,
  bytes,
  sheetName,
  ...options
}) {
  const importer = entitySheets[entity].importer;
  const { selectSheets = candidates => candidates } = importer;
  const allSheets = await readSheets(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    candidates =>
      findHeaderRow(importer, selectSheets(candidates), options).sheet,
  );
  const sheets = allSheets.filter(
    ({ name }) => !sheetName || name === null || name.trim() === sheetName,
  );
  if (sheetName && sheets.length === 0) {
    throw new DomainError(
      'sheet_not_found',
      `workbook has no sheet named ${sheetName}`,
    );
  }
  const parsed = parseSheets(importer, selectSheets(sheets), options);
  parsed.layout.sheetNames = allSheets.flatMap(({ name, rows }) =>
    name && rows.length > 0 ? name : [],
  );
  return parsed;
}
