// What a fee ledger deducts outside its Paid column: discounts, and payments in other columns, in remarks or on rows of their own.
import { sumCents } from '../money/money.js';
import { getMatchKey } from '../units/unitDirectory.js';
import { formatCell, isPlaceholder } from './cells.js';
import {
  holdsStatuses,
  isAmountCell,
  LEDGER_AMOUNT,
  PAYMENT_COLUMNS,
} from './feeLedger.js';
import { sampleCells } from './table.js';

const DISCOUNT_PATTERN =
  /discount|rebate|waive|concession|writ\w+.off|^less\b|^credits?\b|优惠|减免|折扣|抵扣|冲抵/i;
const PAYMENT_PATTERN =
  /^(?:(?:\d\w* |first |second |third |part )?payments?(?: ?\d)?|cash|bank|che(?:que|ck)|card|(?:bank )?transfer|现金|转账|微信|支付宝|刷卡)$/i;
const PAID_TOTAL_PATTERN = /total|to date|合计|总|累计/i;
const PAID_REMARK_PATTERN =
  /^(?:(?:fully |part(?:ly)? )?paid|settled)\b|^已[缴交付收结]/i;
// Columns that are filled only when something is paid, and do not say how much.
const PAYMENT_DETAIL_PATTERN =
  /\b(?:receipt|rcpt)\b|\b(?:paid (?:to|by|via)|(?:received|collected) by|cashier|che(?:que|ck) ?(?:no|number)|transaction (?:id|no|number))\b|收[据據]|收[款费費]人|收款单号|交易(?:流水|单)?号/i;
const NEGATION_PATTERN = /^(?:0|no?|false|unpaid|not .*|否|未.*)$/i;

const isPaidRemark = cell => PAID_REMARK_PATTERN.test(formatCell(cell));
const parseRemark = cell => ({ value: isPaidRemark(cell) ? Infinity : 0 });
const parsePaymentDetail = cell => ({
  value:
    isPlaceholder(cell) || NEGATION_PATTERN.test(formatCell(cell))
      ? 0
      : Infinity,
});

/** A cell such as `10%` deducts an unknown amount, which is Infinity. */
function createDeductionParser(column) {
  const parseAmount = LEDGER_AMOUNT.createParser(column);
  return cell => {
    const text = formatCell(cell).replace(/^[-−(]|\)$/g, '');
    const { value } = parseAmount(
      typeof cell === 'number' ? Math.abs(cell) : text,
    );
    return { value: value ?? (/[1-9]/.test(text) ? Infinity : 0) };
  };
}

/** Lists the unmatched columns that deduct from the amount. One to the left of the amount is already included in it. */
function listDeductionIndexes({ headers, indexes, rows }, { columnMapping }) {
  const { headerPattern, excludedHeader } = PAYMENT_COLUMNS.paidCents;
  const hasPaidTotal =
    columnMapping?.paidCents === null ||
    PAID_TOTAL_PATTERN.test(headers[indexes.get('paidCents')] ?? '');
  const isPaymentHeader = header =>
    (headerPattern.test(header) || PAYMENT_PATTERN.test(header)) &&
    !excludedHeader.test(header.replace(/\bby (?=\w)/i, ''));
  return [...headers.keys()].filter(
    index =>
      index > (indexes.get('amountCents') ?? -1) &&
      ![...indexes.values()].includes(index) &&
      (DISCOUNT_PATTERN.test(headers[index]) ||
        (!hasPaidTotal && isPaymentHeader(headers[index]))) &&
      sampleCells(rows, index).some(
        cell => isAmountCell(cell) || /\d ?[%折]$/.test(cell),
      ),
  );
}

/** Lists the unmatched columns whose filled cells pass `acceptsCells(cells, header)`. */
const listUnmatchedIndexes = ({ headers, indexes, rows }, acceptsCells) =>
  [...headers.keys()].filter(
    index =>
      ![...indexes.values()].includes(index) &&
      acceptsCells(sampleCells(rows, index), headers[index]),
  );

/** Whether no column says what is paid, and the manager has left none out. */
const lacksPaymentColumn = ({ indexes }, { columnMapping = {} }) =>
  Object.keys(PAYMENT_COLUMNS).every(
    field => !indexes.has(field) && columnMapping[field] === undefined,
  );

/** Returns `table` with a status column that only its cells identify, if it needs one. */
export function inferStatusColumn(table, options) {
  const [index] = lacksPaymentColumn(table, options)
    ? listUnmatchedIndexes(table, holdsStatuses)
    : [];
  return index === undefined
    ? table
    : { ...table, indexes: new Map(table.indexes).set('status', index) };
}

/** Lists the `{ index, createParser }` of the unmatched columns that show a payment without its amount. */
function listPaymentSigns(table, options) {
  const isDetail = header => PAYMENT_DETAIL_PATTERN.test(header);
  const indexes = lacksPaymentColumn(table, options)
    ? listUnmatchedIndexes(table, (cells, header) =>
        isDetail(header) ? cells.length > 0 : cells.some(isPaidRemark),
      )
    : [];
  return indexes.map(index => ({
    index,
    createParser: () =>
      isDetail(table.headers[index]) ? parsePaymentDetail : parseRemark,
  }));
}

/** Returns `table`, whose rows then have the sum of its deduction columns as `values.deductedCents`. */
export function addDeductionColumns(table, options) {
  const amountIndexes = listDeductionIndexes(table, options);
  const isAmount = ({ index }) => amountIndexes.includes(index);
  const deductions = [
    ...amountIndexes.map(index => ({
      index,
      createParser: createDeductionParser,
    })),
    ...listPaymentSigns(table, options).filter(column => !isAmount(column)),
  ].map(column => ({ ...column, field: `deduction${column.index}` }));
  function addDeduction(row) {
    const candidates = deductions.filter(({ field }) => row.values[field]);
    const filled = candidates.some(isAmount)
      ? candidates.filter(isAmount)
      : candidates;
    const deductedCents = sumCents(filled, ({ field }) => row.values[field]);
    return filled.length === 0
      ? row
      : {
          ...row,
          values: { ...row.values, deductedCents },
          headers: { deductedCents: table.headers[filled[0].index] },
        };
  }
  return {
    ...table,
    columns: [...table.columns, ...deductions],
    indexes: new Map([
      ...table.indexes,
      ...deductions.map(({ field, index }) => [field, index]),
    ]),
    finishRow: row => table.finishRow(addDeduction(row)),
  };
}

/** Maps a unit's `getMatchKey` to the number of a parsed row that pays without charging. A row without a room continues the one above. */
export function findPaymentRows(rows) {
  const rowNumbers = new Map();
  let address = null;
  for (const { values, rowNumber, isSummary, skipReason } of rows) {
    address = values.room ? values : address;
    const hasNoCharge =
      skipReason === 'noAmount' || [null, 0].includes(values.amountCents);
    const hasPayment = values.paidCents > 0 || values.deductedCents > 0;
    if (address && !isSummary && hasNoCharge && hasPayment) {
      rowNumbers.set(getMatchKey(address), rowNumber);
    }
  }
  return rowNumbers;
}
