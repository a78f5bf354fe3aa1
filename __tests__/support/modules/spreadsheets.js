import { createRequire } from 'node:module';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export const createCsv = (rows, options) => Papa.unparse(rows, options);

export const parseCsv = bytes =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

/** Resolves to a workbook with a sheet for each entry of `rowsBySheetName`. */
export const createWorkbook = rowsBySheetName =>
  writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'mm/dd/yy',
    })),
  ).toBuffer();

/** Returns `workbook` with its first sheet's XML passed through `editXml`. */
export function editSheetXml(workbook, editXml) {
  const path = 'xl/worksheets/sheet1.xml';
  const parts = unzipSync(workbook);
  return zipSync(
    { ...parts, [path]: strToU8(editXml(strFromU8(parts[path]))) },
    { level: 1 },
  );
}

/** Posts `content` to `/imports/<path>`, and resolves to `{ status, body }`. */
export function requestImport(
  client,
  path,
  content,
  { fileName = 'list.csv', ...fields } = {},
  headers = {},
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(
      name,
      typeof value === 'object' ? JSON.stringify(value) : value,
    );
  }
  form.append('file', new Blob([content]), fileName);
  return client.request('POST', `/imports/${path}`, form, headers);
}

/** Resolves to the `data` of `requestImport`, and rejects unless the status is 200. */
export async function postImport(...requestArguments) {
  const { status, body } = await requestImport(...requestArguments);
  if (status !== 200) {
    throw new Error(
      `import failed with status ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body.data;
}

/** A header and `rowCount` distinct units, 100 to a building, with Chinese owners. */
export const createUnitRows = rowCount => [
  ['楼号', '单元', '房间', '业主', '联系电话', '建筑面积'],
  ...Array.from({ length: rowCount }, (_row, index) => [
    Math.floor(index / 100) + 1,
    (index % 2) + 1,
    String(101 + Math.floor((index % 100) / 2)).padStart(4, '0'),
    `${'王李张刘陈'[index % 5]}业主${index}`,
    13_800_000_000 + index,
    60 + (index % 50) / 2,
  ]),
];

/** Encodes `text` with the server's own dependency. */
export const { encode: encodeText } = createRequire(
  new URL('../../../backend/', import.meta.url),
)('iconv-lite');
