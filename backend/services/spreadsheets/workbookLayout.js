// What read-excel-file does not report: a sheet's extent, which bounds the memory that
// reading it takes, and the merged cells, formula errors and number formats that change what a person sees.
import {
  assertRowCount,
  createSheetSizeError,
  MAX_CELL_COUNT,
} from '@estatecrew/domain/imports/rules.js';
import { Parser } from 'saxen';

/** Calls `handlers[localName](getAttributes)` for each element of an XML part. */
function visitElements(bytes = Buffer.alloc(0), handlers) {
  const handlersByName = new Map(Object.entries(handlers));
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) =>
    handlersByName.get(name.slice(name.indexOf(':') + 1))?.(getAttributes),
  );
  parser.parse(bytes.toString());
}

/** Converts `B3` to `{ rowIndex: 2, columnIndex: 1 }`. */
function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address);
  const columnNumber = [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { rowIndex: digits - 1, columnIndex: columnNumber - 1 };
}

/** The sheets' parts, in the workbook's order. */
function listSheetParts(parts) {
  const paths = new Map();
  const sheetParts = [];
  visitElements(parts.get('xl/_rels/workbook.xml.rels'), {
    Relationship(getAttributes) {
      const { Id, Target } = getAttributes();
      paths.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
    },
  });
  visitElements(parts.get('xl/workbook.xml'), {
    sheet(getAttributes) {
      const [, id] = Object.entries(getAttributes()).find(([name]) =>
        name.endsWith(':id'),
      );
      sheetParts.push(parts.get(paths.get(id)));
    },
  });
  const worksheetParts = sheetParts.filter(Boolean);
  if (new Set(worksheetParts).size < worksheetParts.length) {
    throw new Error('several sheets refer to one part');
  }
  return sheetParts;
}

/** By style index, the digit count of a format such as `0000`, which shows 101 as 0101. */
function listPaddedLengths(parts) {
  const lengthsByFormatId = new Map();
  let lengths = [];
  visitElements(parts.get('xl/styles.xml'), {
    numFmt(getAttributes) {
      const { numFmtId, formatCode } = getAttributes();
      lengthsByFormatId.set(
        numFmtId,
        /^00{1,19}$/.exec(formatCode)?.[0].length,
      );
    },
    // Cells' styles follow the named styles, which have `xf` elements too.
    cellXfs() {
      lengths = [];
    },
    xf: getAttributes =>
      lengths.push(lengthsByFormatId.get(getAttributes().numFmtId)),
  });
  return lengths;
}

function scanSheet(bytes, paddedLengths) {
  const layout = { paddedCells: [], errorCells: [], mergedRanges: [] };
  const filledRowIndexes = new Set();
  let [height, filledHeight, filledWidth] = [0, 0, 0];
  let mergedCellCount = 0;
  let cell;
  function countValue() {
    const { rowIndex, columnIndex } = parseAddress(cell.r);
    filledHeight = Math.max(filledHeight, height, rowIndex + 1);
    filledWidth = Math.max(filledWidth, columnIndex + 1);
    assertRowCount(filledRowIndexes.add(rowIndex).size);
    if (cell.t === 'e') {
      layout.errorCells.push({ rowIndex, columnIndex });
    } else if (paddedLengths[cell.s]) {
      layout.paddedCells.push({
        rowIndex,
        columnIndex,
        length: paddedLengths[cell.s],
      });
    }
  }
  visitElements(bytes, {
    row(getAttributes) {
      height = Math.max(height + 1, Number(getAttributes().r) || 0);
    },
    c(getAttributes) {
      cell = getAttributes();
    },
    v: countValue,
    is: countValue,
    mergeCell(getAttributes) {
      const [start, end = start] = getAttributes()
        .ref.split(':')
        .map(parseAddress);
      mergedCellCount += Math.max(
        0,
        Math.min(end.rowIndex, filledHeight) - start.rowIndex,
      );
      layout.mergedRanges.push([start, end]);
    },
  });
  // The reader fills the whole rectangle, and an empty row takes about the memory of two cells.
  return {
    ...layout,
    cellCount: filledHeight * filledWidth + height * 2 + mergedCellCount,
  };
}

/** Returns `{ paddedCells, errorCells, mergedRanges }` for each sheet in `parts`, or throws if they exceed a limit. */
export function scanWorkbook(parts) {
  const paddedLengths = listPaddedLengths(parts);
  let cellCount = 0;
  return listSheetParts(parts).map(bytes => {
    const layout = scanSheet(bytes, paddedLengths);
    cellCount += layout.cellCount;
    if (cellCount > MAX_CELL_COUNT) {
      throw createSheetSizeError();
    }
    return layout;
  });
}

/** Changes `data` to what the sheet shows: leading zeros, errors, and a merged cell's value in each of its rows. */
export function applyLayout(data, { paddedCells, errorCells, mergedRanges }) {
  for (const { rowIndex, columnIndex, length } of paddedCells) {
    const value = data[rowIndex]?.[columnIndex];
    if (
      Number.isSafeInteger(value) &&
      value >= 0 &&
      String(value).length < length
    ) {
      data[rowIndex][columnIndex] = String(value).padStart(length, '0');
    }
  }
  for (const { rowIndex, columnIndex } of errorCells) {
    if (columnIndex < data[rowIndex]?.length) {
      data[rowIndex][columnIndex] = '#VALUE!';
    }
  }
  for (const [{ rowIndex, columnIndex }, end] of mergedRanges) {
    for (const cells of data.slice(rowIndex + 1, end.rowIndex + 1)) {
      cells[columnIndex] = data[rowIndex][columnIndex];
    }
  }
}
