import { formatCell, toWordKey } from './cells.js';

export const MAX_COLUMN_COUNT = 256;
const MAX_HEADER_LENGTH = 100;
const NOTE_PATTERN = /[([（【].*/;
const HAN_PATTERN = /\p{Script=Han}/gu;
const ALTERNATIVE_SEPARATOR_PATTERN = /[/／\\|、或]| or /i;
// In `Price/Unit` the slash means "per".
const RATE_PATTERN = /price|rate|cost|rent|fee|charge|amount|[元价费]\s*$/i;
// Added to the rank of an alias, so that every whole header ranks higher.
const ALTERNATIVE_RANK = 1000;
const PATTERN_RANK = 2000;

/** A column's letters, as a spreadsheet shows them. */
export const formatColumnLetters = index =>
  (index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Names each column by its header. An empty or repeated one also gets its letters. */
export function nameColumns(cells) {
  const headers = Array.from(cells.slice(0, MAX_COLUMN_COUNT), cell =>
    formatCell(cell).slice(0, MAX_HEADER_LENGTH),
  );
  return headers.map((header, index) =>
    header && headers.indexOf(header) === index
      ? header
      : `${header} [${formatColumnLetters(index)}]`.trim(),
  );
}

/** The keys of a header: whole, without a note in brackets, and in each of its two languages. */
function listHeaderKeys(header) {
  const key = toWordKey(header.replace(NOTE_PATTERN, ''));
  return [
    toWordKey(header),
    key,
    key.replace(HAN_PATTERN, ''),
    key.match(HAN_PATTERN)?.join(''),
  ];
}

/** The keys of each alternative in a header such as `Flat / Unit no.` */
function listAlternativeKeys(header) {
  const parts = header
    .replace(NOTE_PATTERN, '')
    .split(ALTERNATIVE_SEPARATOR_PATTERN);
  return parts
    .slice(0, RATE_PATTERN.test(parts[0]) ? 1 : undefined)
    .flatMap(listHeaderKeys);
}

/** How well a header names `column`, where 0 is best, or -1 if it does not. */
function rankHeader(column, { header, keys, alternativeKeys }) {
  const { headerKeys, headerPattern, excludedHeader } = column;
  if (excludedHeader?.test(header)) {
    return -1;
  }
  const rank = headerKeys.findIndex(key => keys.includes(key));
  if (rank >= 0) {
    return rank;
  }
  const partRank = headerKeys.findIndex(key => alternativeKeys.includes(key));
  if (partRank >= 0) {
    return ALTERNATIVE_RANK + partRank;
  }
  return headerPattern?.test(header) ? PATTERN_RANK : -1;
}

/** The index in `headers` of the one that a request names as `header`, or -1. */
export function findHeaderIndex(headers, header) {
  const text = formatCell(header);
  return headers.includes(text)
    ? headers.indexOf(text)
    : headers.findIndex(each => toWordKey(each) === toWordKey(text));
}

/**
 * Returns the index in `headers` by field: as `columnMapping` says, and otherwise by the best alias.
 * A field in `fixedValues` has none. `listCells(index)`, if given, supplies `acceptsCells`.
 */
export function matchColumns(
  columns,
  headers,
  { columnMapping = {}, fixedValues = {} },
  listCells,
) {
  const indexes = new Map();
  for (const [field, header] of Object.entries(columnMapping)) {
    const index = header ? findHeaderIndex(headers, header) : -1;
    if (index >= 0 && !fixedValues[field]) {
      indexes.set(field, index);
    }
  }
  const keyedHeaders = headers.map(header => ({
    header,
    keys: listHeaderKeys(header),
    alternativeKeys: listAlternativeKeys(header),
  }));
  const candidates = columns
    .filter(
      ({ field }) => columnMapping[field] === undefined && !fixedValues[field],
    )
    .flatMap(column =>
      keyedHeaders.flatMap((keyedHeader, index) => {
        const rank = rankHeader(column, keyedHeader);
        const priority = column.isKey && rank < PATTERN_RANK ? 0 : 1;
        return rank < 0 ? [] : { column, index, rank, priority };
      }),
    )
    .sort(
      (first, second) =>
        first.priority - second.priority || first.rank - second.rank,
    );
  for (const { column, index } of candidates) {
    const { field, acceptsCells } = column;
    if (
      !indexes.has(field) &&
      ![...indexes.values()].includes(index) &&
      (!listCells ||
        !acceptsCells ||
        acceptsCells(listCells(index), headers[index]))
    ) {
      indexes.set(field, index);
    }
  }
  return indexes;
}
