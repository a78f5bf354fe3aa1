// A fee sheet without an item column may have one column for each charge, and a total.
import { sumCents } from '../money/money.js';
import { isBlankCell, isFigure } from './cells.js';
import { listFieldErrors, rejectRow } from './changes.js';
import { computeOutstandingCents, LEDGER_AMOUNT } from './feeLedger.js';
import { findHeaderIndex } from './headers.js';
import { sampleCells } from './table.js';

const TOTAL_PATTERN =
  /total|^sum\b|^amount(?: due| billed)?\s*(?:\(|$)|payable|合计|总计|小计|总额|总金额|^(?:应[收缴交付])?(?:金额)?\s*(?:[(（]|$)/i;
const CHARGE_PATTERN =
  /fee|charge|levy|dues|fund|\brent|water|electric|power|\bgas|heat|parking|clean|garbage|waste|refuse|sew|insurance|maintenance|management|service|security|lift|elevator|internet|费|金|租/i;
// Numbers that are no money, and money that is no charge.
const OTHER_FIGURE_PATTERN =
  /reading|meter|\brate\b|price|\bper\b|usage|\bused?\b|consum|quantity|qty|count|kwh|m[23²³]|sq|area|size|floor|\b(?:no|nr|id|ref|s\/?n)\b|number|#|%|code|phone|mobile|\btel|\bbays?\b|space|slot|date|year|month\b|days|share|discount|credit|rebate|waive|paid|deposit|advance|balance|\b(?:units|old|new|start|end|opening|closing|curr(?:ent)?|permit)$|\bprev|arrears|outstanding|brought|b\/f|欠|上[期月年]|往[期年]|表|读数|示数|单价|标准|用量|数|[度吨㎡率号]|面积|楼层|电话|手机|日期|年份|优惠|减免|折扣|预[存收缴交]|余额|押金|[实已][收缴交付]/i;
const CURRENCY_NOTE_PATTERN = /\s*[(（[](?:[A-Z]{3}|[元\p{Sc}])[)）\]]$/u;
const SAMPLED_ROW_COUNT = 200;

const getChargeField = index => `charge${index}`;

function createAmountReader({ headers, rows }, index, options) {
  const parseCell = LEDGER_AMOUNT.createParser({
    ...options,
    header: headers[index],
    cells: sampleCells(rows, index),
  });
  return ({ cells }) =>
    isBlankCell(cells[index]) ? 0 : (parseCell(cells[index]).value ?? 0);
}

/** The number of sampled rows in which the columns `indexes` add up to the column `totalIndex`. */
function countAgreeingRows(table, indexes, totalIndex, options) {
  const [readTotal, ...readers] = [totalIndex, ...indexes].map(index =>
    createAmountReader(table, index, options),
  );
  return table.rows
    .slice(0, SAMPLED_ROW_COUNT)
    .filter(row => readTotal(row) === sumCents(readers, read => read(row)))
    .length;
}

/** The columns whose headers name a charge, or any others too if they make the total add up. */
function inferChargeIndexes(table, figureIndexes, totalIndex, options) {
  const { headers } = table;
  const candidates = figureIndexes.filter(
    index =>
      !TOTAL_PATTERN.test(headers[index]) &&
      !OTHER_FIGURE_PATTERN.test(headers[index]),
  );
  const named = candidates.filter(index => CHARGE_PATTERN.test(headers[index]));
  const countRows = indexes =>
    countAgreeingRows(table, indexes, totalIndex, options);
  return totalIndex !== undefined && countRows(candidates) > countRows(named)
    ? candidates
    : named;
}

/** Whether the table's balance column holds earlier arrears, which a later total adds to the charges. */
export function hasCarriedArrears({ headers, indexes, rows }) {
  const index = indexes.get('balanceCents');
  const isCharge = (header, each) =>
    each === indexes.get('amountCents') ||
    (CHARGE_PATTERN.test(header) &&
      !OTHER_FIGURE_PATTERN.test(header) &&
      sampleCells(rows, each).some(isFigure));
  return (
    /arrears|欠/i.test(headers[index]) &&
    !(indexes.get('paidCents') < index) &&
    headers.slice(0, index).some(isCharge) &&
    headers
      .slice(index + 1)
      .some(
        header =>
          TOTAL_PATTERN.test(header) && !OTHER_FIGURE_PATTERN.test(header),
      )
  );
}

/** Returns a row for each filled charge of `row`. Its payment columns apply to their sum. */
function splitRow(row, charges) {
  const { building, entrance, room, period, dueDate, amountCents } = row.values;
  const filledCharges = charges.filter(({ field }) => row.values[field]);
  const totalCents = sumCents(filledCharges, ({ field }) => row.values[field]);
  if ((amountCents ?? totalCents) !== totalCents) {
    rejectRow('charges_total_differs', 'amountCents');
  }
  if (totalCents === 0) {
    return { ...row, skipReason: 'noAmount' };
  }
  const outstandingCents = computeOutstandingCents({
    ...row.values,
    amountCents: totalCents,
  });
  const hasPayment = outstandingCents < totalCents;
  if (hasPayment && outstandingCents > 0 && filledCharges.length > 1) {
    rejectRow(
      'charges_partly_paid',
      row.values.paidCents ? 'paidCents' : 'balanceCents',
    );
  }
  const isLedger =
    hasPayment || 'paidCents' in row.values || 'balanceCents' in row.values;
  return filledCharges.map(({ field, header }) => ({
    ...row,
    label: header,
    headers: { item: header, amountCents: header },
    values: {
      building,
      entrance,
      room,
      period,
      dueDate,
      item: row.values.item ?? header.replace(CURRENCY_NOTE_PATTERN, ''),
      amountCents: row.values[field],
      ...(isLedger && {
        balanceCents: Math.min(outstandingCents, row.values[field]),
      }),
    },
  }));
}

/**
 * Returns `table` with a column for each charge, which are `options.chargeColumns` or else
 * inferred, and with its total as `amountCents`. Returns null if it has none.
 */
export function addChargeColumns(table, options) {
  const { headers, headerRow, rows } = table;
  const { chargeColumns, columnMapping = {}, fixedValues = {} } = options;
  const indexes = new Map(table.indexes);
  const hasAmount =
    indexes.has('amountCents') ||
    indexes.has('balanceCents') ||
    fixedValues.amountCents;
  const hasItem = indexes.has('item') || (fixedValues.item && hasAmount);
  if (!chargeColumns && hasItem) {
    return null;
  }
  indexes.delete('item');
  if (columnMapping.amountCents === undefined) {
    indexes.delete('amountCents');
  }
  const figureIndexes = [...headers.keys()].filter(
    index =>
      ![...indexes.values()].includes(index) &&
      !isBlankCell(headerRow.cells[index]) &&
      sampleCells(rows, index).some(isFigure),
  );
  const totalIndex =
    columnMapping.amountCents === undefined
      ? figureIndexes.findLast(index => TOTAL_PATTERN.test(headers[index]))
      : indexes.get('amountCents');
  const chargeIndexes = chargeColumns
    ? [...new Set(chargeColumns.map(name => findHeaderIndex(headers, name)))]
    : inferChargeIndexes(table, figureIndexes, totalIndex, options);
  // A fixed item can name only a single charge.
  if (
    chargeIndexes.length === 0 ||
    (fixedValues.item && chargeIndexes.length > 1)
  ) {
    return null;
  }
  const charges = chargeIndexes
    .filter(index => index >= 0)
    .map(index => ({
      ...LEDGER_AMOUNT,
      field: getChargeField(index),
      header: headers[index],
      index,
    }));
  charges.forEach(({ field, index }) => indexes.set(field, index));
  if (totalIndex !== undefined && !chargeIndexes.includes(totalIndex)) {
    indexes.set('amountCents', totalIndex);
  }
  return {
    ...table,
    indexes,
    columns: [
      ...table.columns
        .filter(({ field }) => field !== 'item' || fixedValues.item)
        .map(column =>
          column.field === 'amountCents' ? { ...column, isKey: false } : column,
        ),
      ...charges,
    ],
    errors: (chargeColumns ?? [])
      .filter(name => findHeaderIndex(headers, name) < 0)
      .map(columnName => ({
        rowNumber: headerRow.rowNumber,
        columnName,
        code: 'column_missing',
      })),
    layout: { chargeColumns: charges.map(({ header }) => header) },
    finishRow(row) {
      try {
        return row.errors.length > 0
          ? { ...row, spellings: undefined }
          : splitRow(row, charges);
      } catch (error) {
        return { ...row, spellings: undefined, errors: listFieldErrors(error) };
      }
    },
  };
}
