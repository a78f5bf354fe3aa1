// Finds by their cells the columns that no header names. `table.rows` are the dated rows.
import { isBlankCell } from '../../imports/cells.js';
import { matchColumns } from '../../imports/headers.js';
import { sampleCells } from '../../imports/table.js';
import { countProven, proveSigns, readAmounts } from './balances.js';
import {
  findCurrency,
  formatShortCell,
  parseDirection,
  resemblesAmount,
  resemblesDate,
} from './cells.js';
import { TEXT_FIELDS } from './columns.js';

const MAX_AMOUNT_COLUMN_COUNT = 4;
const TYPE_HEADER_PATTERN = /type|kind|flag|indicator|类型|标志/i;

/** Returns the indexes by field of the amounts among `candidates`, where that is no guess. */
function inferAmounts(table, candidates, options) {
  const { rows, indexes } = table;
  const amountsByIndex = new Map(
    candidates.map(index => [index, readAmounts(table, index, options)]),
  );
  const isDense = index => amountsByIndex.get(index).every(each => each?.cents);
  const balanceIndexes = indexes.has('balanceCents')
    ? [indexes.get('balanceCents')]
    : candidates;
  for (const balanceCents of balanceIndexes) {
    const proofs = candidates
      .filter(index => index !== balanceCents)
      .map(index => ({
        index,
        signs: proveSigns(
          table,
          amountsByIndex.get(index),
          balanceCents,
          options,
        ),
      }))
      .filter(({ signs }) => countProven(signs) > 0);
    const provenCount = countProven(proofs.flatMap(({ signs }) => signs));
    const findIndex = sign =>
      proofs.find(({ signs }) => !signs.includes(-sign))?.index;
    if (provenCount * 2 >= rows.length) {
      return proofs.length === 1 && isDense(proofs[0].index)
        ? { balanceCents, amountCents: proofs[0].index }
        : {
            balanceCents,
            creditCents: findIndex(1),
            debitCents: findIndex(-1),
          };
    }
  }
  return candidates.length === 1 && isDense(candidates[0])
    ? { amountCents: candidates[0] }
    : {};
}

/** Whether the amounts' signs, or the running balance, tell money in from money out. */
function hasSigns(table, options) {
  const { indexes } = table;
  const amounts = readAmounts(table, indexes.get('amountCents'), options);
  return (
    amounts.some(amount => amount?.sign) ||
    countProven(
      proveSigns(table, amounts, indexes.get('balanceCents'), options),
    ) > 0
  );
}

/** Whether a column may say, in terms that need explaining, which way the money went. */
function resemblesDirection(cells, header) {
  const texts = cells.map(formatShortCell);
  return (
    (TYPE_HEADER_PATTERN.test(header) && new Set(texts).size > 1) ||
    texts.filter(text => /^\p{L}$/u.test(text)).length > texts.length * 0.8
  );
}

/** Returns `table.indexes`, completed for the fields that `options` leaves open. */
export function inferColumns(table, options) {
  const { columns, headers, headerRow, rows } = table;
  const { columnMapping = {}, fixedValues = {} } = options;
  const indexes = new Map(table.indexes);
  const inferred = { ...table, indexes };
  const samples = headers.map((_header, index) => sampleCells(rows, index));
  const listFreeIndexes = acceptsCells =>
    [...headers.keys()].filter(
      index =>
        ![...indexes.values()].includes(index) &&
        samples[index].length > 0 &&
        acceptsCells(samples[index], headers[index]),
    );
  function assignIndex(field, index) {
    const isOpen = columnMapping[field] === undefined && !fixedValues[field];
    if (index !== undefined && isOpen && !indexes.has(field)) {
      indexes.set(field, index);
    }
  }
  const assignFirst = (field, acceptsCells) =>
    assignIndex(field, listFreeIndexes(acceptsCells)[0]);

  // One of a pair is empty in a file that has only money in, or only money out.
  const namedIndexes = matchColumns(columns, headers, options);
  for (const field of ['creditCents', 'debitCents']) {
    if (
      !indexes.has('amountCents') &&
      samples[namedIndexes.get(field)]?.length === 0
    ) {
      assignIndex(field, namedIndexes.get(field));
    }
  }
  if (rows.length === 0) {
    return new Map([...namedIndexes, ...indexes]);
  }
  assignFirst('date', cells => cells.every(resemblesDate));
  if (!indexes.has('amountCents') && !indexes.has('creditCents')) {
    const candidates = listFreeIndexes(
      cells =>
        cells.every(resemblesAmount) && cells.some(cell => /[-+.,]/.test(cell)),
    ).slice(0, MAX_AMOUNT_COLUMN_COUNT);
    Object.entries(inferAmounts(inferred, candidates, options)).forEach(entry =>
      assignIndex(...entry),
    );
    assignFirst(
      'currency',
      cells => cells.length === rows.length && cells.every(findCurrency),
    );
  }
  if (indexes.has('amountCents') && indexes.has('creditCents')) {
    const usesPair =
      columnMapping.creditCents ||
      (indexes.has('debitCents') && !columnMapping.amountCents);
    indexes.delete(usesPair ? 'amountCents' : 'creditCents');
  }
  if (indexes.has('amountCents')) {
    indexes.delete('debitCents');
    assignFirst(
      'direction',
      cells =>
        cells.length === samples[indexes.get('amountCents')].length &&
        cells.every(cell => parseDirection(cell).value),
    );
    if (
      !indexes.has('direction') &&
      listFreeIndexes(resemblesDirection).length > 0 &&
      !hasSigns(inferred, options)
    ) {
      assignFirst('direction', resemblesDirection);
    }
  }
  const hasText = TEXT_FIELDS.some(field => indexes.has(field));
  if (
    !hasText &&
    (!indexes.has('payerName') || headerRow.cells.every(isBlankCell))
  ) {
    const measureVariety = index =>
      [...new Set(samples[index])].join('').length;
    const textIndexes = listFreeIndexes(cells =>
      cells.some(
        cell => /\p{L}{2}/u.test(formatShortCell(cell)) && !resemblesDate(cell),
      ),
    ).sort((first, second) => measureVariety(second) - measureVariety(first));
    TEXT_FIELDS.forEach((field, rank) => assignIndex(field, textIndexes[rank]));
  }
  return indexes;
}
