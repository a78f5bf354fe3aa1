import { DomainError } from '@estatecrew/domain/core/errors.js';
import { isBlankCell } from '@estatecrew/domain/imports/cells.js';
import {
  createSheetSizeError,
  MAX_UNPACKED_MEGABYTES,
  MEGABYTE,
} from '@estatecrew/domain/imports/rules.js';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {
  applyLayout,
  listMergedIndexes,
  listShownCells,
  scanWorkbook,
} from './workbookLayout.js';

// Deflate expands about a thousand times at most, so one chunk unpacks to 4 MB.
const CHUNK_BYTES = 4096;
const XML_PART_PATTERN = /^xl\/.*\.(?:xml|rels)$/;

/** Returns the XML parts by path. It counts the bytes itself, since an archive can misstate its sizes. */
function unpackParts(bytes) {
  const parts = new Map();
  let byteCount = 0;
  const archive = new Unzip(entry => {
    const chunks = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isLast) {
        parts.set(entry.name, Buffer.concat(chunks.splice(0)));
      }
    };
    if (XML_PART_PATTERN.test(entry.name)) {
      entry.start();
    }
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    archive.push(
      bytes.subarray(offset, offset + CHUNK_BYTES),
      offset + CHUNK_BYTES >= bytes.length,
    );
    if (byteCount > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
      throw createSheetSizeError();
    }
  }
  return parts;
}

/** Returns the sheets' `layouts`, and an `archive` of exactly the parts that were measured. */
function inspectWorkbook(bytes) {
  const parts = unpackParts(bytes);
  return {
    layouts: scanWorkbook(parts),
    archive: zipSync(Object.fromEntries(parts), { level: 0 }),
  };
}

export default async function readWorkbook(bytes) {
  try {
    const { layouts, archive } = inspectWorkbook(bytes);
    return (await readExcelFile(archive)).map(
      ({ sheet, data = [] }, sheetIndex) => {
        applyLayout(data, layouts[sheetIndex]);
        const shownCells = listShownCells(data, layouts[sheetIndex]);
        const mergedIndexes = listMergedIndexes(data, layouts[sheetIndex]);
        return {
          name: sheet,
          rows: data.flatMap((cells, index) =>
            cells.every(isBlankCell)
              ? []
              : {
                  rowNumber: index + 1,
                  cells,
                  shownCells: shownCells[index],
                  mergedIndexes: mergedIndexes[index],
                },
          ),
        };
      },
    );
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new DomainError(
          'file_unreadable',
          `file is not a valid XLSX workbook: ${error.message}`,
          { status: 415 },
        );
  }
}
