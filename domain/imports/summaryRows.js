// Recognizes the rows of a list that are no records: totals, signatures, headings and notes.
import { createPattern } from '../core/text.js';
import { parseScaledNumber } from '../money/parseMoney.js';
import { formatCell, isBlankCell, isFigure } from './cells.js';

const MAX_LABEL_LENGTH = 80;
const COUNT =
  '\\d[\\d,.]* ?(?:units|flats|apartments|homes|houses|rooms|owners|devices|assets|items|bills|staff|people|rows|records)';
const TOTAL = '(?:(?:grand|sub|page|overall)[ -]?)?totals?';
const HAN_TOTAL = '合计|总计|小计|共计|累计|汇总|总数|合計|總計|小計';

// The whole cell is a total's label, perhaps with its figure: `Total`, `合计(元)`, `Total: 60`.
const EXACT_TOTAL_PATTERN = createPattern(
  `^(?:${TOTAL}|sum|average|count|${HAN_TOTAL}|平均值?)(?: ?[:(=].*| ${COUNT}|\\.)?$`,
  '^共 ?\\d+ ?[户套间台件人条项笔]',
  `^${COUNT}$`,
);
// `Block B total`, `Subtotal B`, `3栋小计`: no record is named so.
const GROUP_TOTAL_PATTERN = createPattern(
  `[ -]${TOTAL}(?: ?[:(].*)?$`,
  `^(?:(?:grand|sub)[ -]?totals?|totals? (?:for|of)) `,
  '(?:carried|brought) forward',
  HAN_TOTAL,
);
// `Total Block B`, but also `Total Care Ltd`.
const LEADING_TOTAL_PATTERN = /^totals? |^总(?:面积|户数|金额)/i;
const AMBIGUOUS_NAME_PATTERN = /^(?:total|sum|count)(?: ?\(.*)?$/i;
const SIGNATURE_PATTERN = createPattern(
  '^(?:prepared|checked|approved|reviewed|verified|signed|authori[sz]ed|compiled|audited|printed|issued|certified|submitted|generated|exported|updated)(?: (?:by|on|at)\\b| ?:|$)',
  '^signatures?(?: of\\b| ?[:_]|$)',
  '^(?:制表|填表|编制|审核|复核|审批|批准|核对|经办|负责|打印)(?:人|日期|时间| ?:|$)',
  '(?:签字|签名|签章|盖章)\\)? ?(?::|$)',
  '^page \\d|^第 ?\\d+ ?页|^end of (?:list|report|statement)',
);
const NOTE_PATTERN =
  /^(?:date|notes?|n\.?b\.?|remarks?|source|(?:\w+ )?manager|treasurer|accountant|cashier|secretary|chair\w*|日期|备注|注|说明|会计|出纳|财务|.{0,2}经理|主管) ?:/i;
// These may be an owner's name or a remark, but never identify a record.
const STATISTIC_PATTERN = createPattern(
  '^(?:overall|ttl|[σ∑]|occupied|vacant|总共|全部|已入住|未入住|空置)(?: units| flats)?:?$',
  '^(?:all|no\\.? of|number of) [a-z]+s:?$',
  '^(?:[_.]{3,}|manager|treasurer|accountant|secretary|chair(?:man|person)?)$',
);
const MAX_FOOTER_ROW_COUNT = 5;
const MIN_SUMMED_ROW_COUNT = 3;
const HEADING_PATTERN =
  /^(?:\S+ floor|(?:floor|level|block|building|tower|phase|entrance|wing) \w+|第?[\d一二三四五六七八九十a-z]+(?:[层栋幢座期]|号楼|单元)):?$/i;
const PREMISES_PATTERN =
  /\b(?:flat|unit|apartment|studio|penthouse|basement|attic|loft|shop|store|kiosk|garage|cottage|lodge|annexe?|\w*house|office)\b|[室房铺库店楼]$/i;
const NAME_PATTERN = /^\(?(?:\p{sc=Han}{2,}|\p{L}[\p{L}\p{M} .,'’-]{2,})\)?$/u;
const MIN_SENTENCE_WORD_COUNT = 4;
const SAMPLED_ROW_COUNT = 200;
const ANY_LABEL_PATTERN = createPattern(
  ...[
    EXACT_TOTAL_PATTERN,
    GROUP_TOTAL_PATTERN,
    LEADING_TOTAL_PATTERN,
    SIGNATURE_PATTERN,
    NOTE_PATTERN,
    STATISTIC_PATTERN,
  ].map(({ source }) => source),
);

/** The start of a cell's text, without decoration or the spaces of `合 计`. */
const toLabel = cell =>
  typeof cell === 'string' && /[^\d\s.,]/.test(cell)
    ? formatCell(cell.trim().slice(0, MAX_LABEL_LENGTH))
        .normalize('NFKC')
        .replace(/^[\s*=[【—-]+|[\s*=\]】—-]+$/g, '')
        .replace(/(\p{Script=Han}) (?=\p{Script=Han})/gu, '$1')
    : '';

const countWords = cell =>
  toLabel(cell).match(/\p{sc=Han}{1,2}|[^\s\p{sc=Han}]+/gu)?.length ?? 1;

const isAloneAt = (cells, index) =>
  cells.every((cell, each) => each === index || isBlankCell(cell));

/** Returns whether a row's only cell, in the key column `index`, is a heading or a sentence unlike the other keys. */
function createCaptionTest(rows, index) {
  const isAlone = cells => isAloneAt(cells, index);
  const wordCounts = rows
    .slice(0, SAMPLED_ROW_COUNT)
    .filter(({ cells }) => !isAlone(cells))
    .map(({ cells }) => countWords(cells[index]));
  const minWordCount =
    wordCounts.length > 0
      ? Math.max(MIN_SENTENCE_WORD_COUNT, Math.max(...wordCounts) + 2)
      : Infinity;
  return cells =>
    isAlone(cells) &&
    (HEADING_PATTERN.test(toLabel(cells[index])) ||
      /^\s*\* /.test(cells[index]) ||
      countWords(cells[index]) >= minWordCount);
}

/** Whether the column `index` of the row `rowIndex` holds the sum of the figures above it. */
function isColumnSum(rows, rowIndex, index) {
  const values = rows
    .slice(0, rowIndex + 1)
    .map(
      ({ cells }) =>
        parseScaledNumber(formatCell(cells[index]), { decimalCount: 3 }).value,
    );
  const total = values.pop();
  const terms = values.filter(Boolean);
  return (
    terms.length >= MIN_SUMMED_ROW_COUNT &&
    terms.reduce((sum, value) => sum + value) === total
  );
}

/** Whether one of the last `rows` is a total in any language: a unique word as an identifier, and a column's sum. */
function isSumRow(rows, rowIndex, identifierIndexes) {
  if (rows.length - rowIndex > MAX_FOOTER_ROW_COUNT) {
    return false;
  }
  const { cells } = rows[rowIndex];
  const indexes = [...cells.keys()].filter(index => !isBlankCell(cells[index]));
  const [labelIndex, otherTextIndex] = indexes.filter(
    index => !isFigure(cells[index]),
  );
  const label = cells[labelIndex];
  return (
    otherTextIndex === undefined &&
    identifierIndexes.includes(labelIndex) &&
    /^\D{2,}$/.test(label) &&
    rows.findIndex(row => row.cells[labelIndex] === label) === rowIndex &&
    indexes.some(
      index =>
        !identifierIndexes.includes(index) &&
        isColumnSum(rows, rowIndex, index),
    )
  );
}

function isTotalLabel(label, column, row) {
  const isExact = EXACT_TOTAL_PATTERN.test(label);
  const isGroup = GROUP_TOTAL_PATTERN.test(label);
  const isLeading = LEADING_TOTAL_PATTERN.test(label);
  if (!isExact && !isGroup && !isLeading) {
    return false;
  }
  if (column?.isIdentifier) {
    return (
      isExact || isGroup || (isLeading && !row.hasName && !row.isLabelRepeated)
    );
  }
  if (column?.isName) {
    const isPlainTotal =
      !AMBIGUOUS_NAME_PATTERN.test(label) ||
      (row.isFirstCell && row.hasOnlyFigures);
    return (
      (isExact && isPlainTotal) ||
      ((isExact || isGroup) && row.isIncomplete) ||
      (isLeading && !row.hasIdentifier)
    );
  }
  return (
    (isExact && Boolean(column) && !row.hasName) ||
    (!column && row.isFirstCell && row.isInSerialColumn) ||
    row.isIncomplete
  );
}

/**
 * Maps the index of each row that may hold only a signatory's name to its kind. Such rows end a table
 * whose keys have digits. One is a `note` after a blank row or beside a footer, and otherwise `unclear`.
 */
function findSignatoryRows(rows, keyIndex, getLabelledKind) {
  const isName = ({ cells }) =>
    isAloneAt(cells, keyIndex) && NAME_PATTERN.test(toLabel(cells[keyIndex]));
  let start = rows.length;
  while (start > 0 && (isName(rows[start - 1]) || getLabelledKind(start - 1))) {
    start--;
  }
  const recordRows = rows.slice(0, start).slice(-SAMPLED_ROW_COUNT);
  const numberedRows = recordRows.filter(({ cells }) =>
    /\d/.test(formatCell(cells[keyIndex])),
  );
  const kinds = new Map();
  if (2 * numberedRows.length > recordRows.length) {
    const footerIndexes = [...rows.keys()].slice(start);
    for (const rowIndex of footerIndexes) {
      const { cells, rowNumber } = rows[rowIndex];
      const isDetached =
        rowNumber - rows[start - 1].rowNumber > rowIndex - start + 1 ||
        (start < rowIndex && getLabelledKind(start)) ||
        (rowIndex + 1 < rows.length &&
          getLabelledKind(rowIndex + 1) === 'note');
      if (!PREMISES_PATTERN.test(toLabel(cells[keyIndex]))) {
        kinds.set(rowIndex, isDetached ? 'note' : 'unclear');
      }
    }
  }
  return kinds;
}

/**
 * Returns `getSummaryKind(rowIndex)`, which gives `total` or `note` for such a row of the table,
 * `unclear` for a lone name, and otherwise undefined. A label counts by the column that it stands in.
 */
export function createSummaryDetector({ columns, indexes, rows }) {
  const columnsByIndex = new Map(
    columns
      .filter(({ field }) => indexes.has(field))
      .map(column => [indexes.get(column.field), column]),
  );
  const listIndexes = isSelected =>
    [...columnsByIndex.keys()].filter(index =>
      isSelected(columnsByIndex.get(index)),
    );
  const nameIndexes = listIndexes(({ isName }) => isName);
  const identifierIndexes = listIndexes(
    ({ isIdentifier, isRequired }) => isIdentifier && isRequired,
  );

  const [keyIndex] = listIndexes(
    ({ isIdentifier, isKey }) => isIdentifier && isKey,
  );
  const isCaption = createCaptionTest(rows, keyIndex);

  function getLabelledKind(rowIndex) {
    const { cells } = rows[rowIndex];
    const isFilled = index => !isBlankCell(cells[index]);
    const isText = index => isFilled(index) && !isFigure(cells[index]);
    const hasIdentifier = identifierIndexes.some(isFilled);
    const isIncomplete = !identifierIndexes.every(isFilled);
    for (const [index, cell] of cells.entries()) {
      const label = toLabel(cell);
      if (!label || !ANY_LABEL_PATTERN.test(label)) {
        continue;
      }
      const column = columnsByIndex.get(index);
      const isFirstCell = cells.slice(0, index).every(isBlankCell);
      const isOtherText = each => each !== index && isText(each);
      if (
        isTotalLabel(label, column, {
          hasIdentifier,
          isIncomplete,
          isFirstCell,
          isInSerialColumn:
            isFigure(rows[0].cells[index]) || isBlankCell(rows[0].cells[index]),
          hasName: nameIndexes.some(isOtherText),
          hasOnlyFigures: ![...cells.keys()].some(isOtherText),
          isLabelRepeated: [rowIndex - 1, rowIndex + 1].some(
            each => rows[each]?.cells[index] === cell,
          ),
        })
      ) {
        return 'total';
      }
      if (column?.isIdentifier && STATISTIC_PATTERN.test(label)) {
        return 'note';
      }
      const isOutsideRecord = isIncomplete || column?.isIdentifier;
      if (
        SIGNATURE_PATTERN.test(label)
          ? isOutsideRecord || (isFirstCell && /[: ]/.test(label))
          : isOutsideRecord && NOTE_PATTERN.test(label)
      ) {
        return 'note';
      }
    }
    if (isCaption(cells)) {
      return 'note';
    }
    if (isSumRow(rows, rowIndex, identifierIndexes)) {
      return 'total';
    }
    const isUnlabelledTotal =
      rowIndex > 0 &&
      rowIndex === rows.length - 1 &&
      isIncomplete &&
      !hasIdentifier &&
      ![...cells.keys()].some(isText);
    return isUnlabelledTotal ? 'total' : undefined;
  }

  const signatoryKinds = findSignatoryRows(rows, keyIndex, getLabelledKind);
  return rowIndex => getLabelledKind(rowIndex) ?? signatoryKinds.get(rowIndex);
}
