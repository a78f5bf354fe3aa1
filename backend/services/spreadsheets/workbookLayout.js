// What read-excel-file does not report: a sheet's extent, which bounds the memory that
// reading it takes, and the merged cells, formula errors and number formats that change what a person sees.
import {
  assertRowCount,
  createSheetSizeError,
  MAX_CELL_COUNT,
} from '@estatecrew/domain/imports/rules.js';
import { Parser } from 'saxen';

// The number and currency formats that ECMA-376 predefines, by the digits that they show.
const BUILT_IN_FORMAT_IDS = {
  '#,##0': [1, 3, 5, 6, 37, 38, 41, 42],
  '#,##0.00': [2, 4, 7, 8, 39, 40, 43, 44],
};
const MAX_FORMAT_LENGTH = 100;

/** Calls `handlers[localName](getAttributes)` for each element of an XML part, which may be absent. */
function visitElements(bytes, handlers) {
  const handlersByName = new Map(Object.entries(handlers));
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes) =>
    handlersByName.get(name.slice(name.indexOf(':') + 1))?.(getAttributes),
  );
  if (bytes) {
    parser.parse(bytes.toString());
  }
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

/** The `decimalCount` that a number format shows, and the `paddedLength` of one such as `0000`, which shows 101 as 0101. */
function parseNumberFormat(formatCode) {
  const [positiveFormat] = formatCode
    .replace(/&quot;.*?&quot;|"[^"]*"|\[[^\]]*\]|[\\_*]./g, '')
    .split(';');
  const digits = /^[^%eE/]*?[#,0]*0(?:\.([0#]+))?[^%eE/,0#.]*$/.exec(
    positiveFormat,
  );
  return (
    digits && {
      decimalCount: digits[1]?.length ?? 0,
      paddedLength: /^00{1,19}$/.exec(formatCode)?.[0].length,
    }
  );
}

/** By style index, the result of `parseNumberFormat`. */
function listNumberFormats(parts) {
  const formatsById = new Map(
    Object.entries(BUILT_IN_FORMAT_IDS).flatMap(([formatCode, ids]) =>
      ids.map(id => [String(id), parseNumberFormat(formatCode)]),
    ),
  );
  let formats = [];
  visitElements(parts.get('xl/styles.xml'), {
    numFmt(getAttributes) {
      const { numFmtId, formatCode = '' } = getAttributes();
      formatsById.set(
        numFmtId,
        parseNumberFormat(formatCode.slice(0, MAX_FORMAT_LENGTH)),
      );
    },
    // Cells' styles follow the named styles, which have `xf` elements too.
    cellXfs() {
      formats = [];
    },
    xf: getAttributes =>
      formats.push(formatsById.get(getAttributes().numFmtId)),
  });
  return formats;
}

function scanSheet(bytes, numberFormats) {
  const layout = { formattedCells: [], errorCells: [], mergedRanges: [] };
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
    } else if (numberFormats[cell.s]) {
      layout.formattedCells.push({
        rowIndex,
        columnIndex,
        format: numberFormats[cell.s],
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

/** Returns `{ formattedCells, errorCells, mergedRanges }` for each sheet in `parts`, or throws if they exceed a limit. */
export function scanWorkbook(parts) {
  const numberFormats = listNumberFormats(parts);
  let cellCount = 0;
  return listSheetParts(parts).map(bytes => {
    const layout = scanSheet(bytes, numberFormats);
    cellCount += layout.cellCount;
    if (cellCount > MAX_CELL_COUNT) {
      throw createSheetSizeError();
    }
    return layout;
  });
}

/** Changes `data` to what the sheet shows: leading zeros, errors, and a merged cell's value in each of its rows. */
export function applyLayout(
  data,
  { formattedCells, errorCells, mergedRanges },
) {
  for (const { rowIndex, columnIndex, format } of formattedCells) {
    const value = data[rowIndex]?.[columnIndex];
    if (
      Number.isSafeInteger(value) &&
      value >= 0 &&
      String(value).length < format.paddedLength
    ) {
      data[rowIndex][columnIndex] = String(value).padStart(
        format.paddedLength,
        '0',
      );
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

/** By row index, the columns in which a row of `data` shares a merged cell with another row. */
export function listMergedIndexes(data, { mergedRanges }) {
  const mergedIndexes = [];
  for (const [{ rowIndex, columnIndex }, end] of mergedRanges) {
    const lastIndex = Math.min(end.rowIndex, data.length - 1);
    for (
      let index = rowIndex;
      lastIndex > rowIndex && index <= lastIndex;
      index++
    ) {
      (mergedIndexes[index] ??= []).push(columnIndex);
    }
  }
  return mergedIndexes;
}

/** By row index and column index, the numbers of `data` as their formats round them, where that differs. */
export function listShownCells(data, { formattedCells }) {
  const shownCells = [];
  for (const { rowIndex, columnIndex, format } of formattedCells) {
    const value = data[rowIndex]?.[columnIndex];
    if (typeof value === 'number') {
      const scale = 10 ** format.decimalCount;
      // A spreadsheet rounds its 15 significant digits half away from zero.
      const scaled = Number((Math.abs(value) * scale).toPrecision(15));
      const shown = (Math.sign(value) * Math.round(scaled)) / scale;
      if (shown !== value) {
        (shownCells[rowIndex] ??= {})[columnIndex] = shown;
      }
    }
  }
  return shownCells;
}
