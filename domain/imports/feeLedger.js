// The columns of a fee ledger that say what has been paid of a charge.
import { createTermParser, formatCell, isFigure, toWordKey } from './cells.js';
import { rejectRow } from './changes.js';
import { defineTerms } from './columns.js';
import { isDateCell } from './dates.js';
import { createAmountParser } from './numbers.js';

const STATUS_ALIASES = {
  unpaid:
    'Open|Due|Overdue|Outstanding|Pending|Not paid|Not yet|Owing|In arrears|欠费|欠缴|未缴费|未缴纳|待缴|待缴费|未交|未交费|未收|未付|逾期',
  partial: 'Partly paid|Part paid|Partially paid|部分缴费|部分已缴',
  paid: 'Settled|Paid in full|Fully paid|Cleared|Received|已缴|已缴费|已缴纳|已交|已交费|已收|已付|已结清',
  void: 'Cancelled|Canceled|Waived|作废',
};
// Under a header such as "Paid?".
const ANSWER_ALIASES = {
  ...STATUS_ALIASES,
  unpaid: `${STATUS_ALIASES.unpaid}|No|N|False|0|否`,
  paid: `${STATUS_ALIASES.paid}|Yes|Y|True|1|是`,
};
const PAID_HEADER_PATTERN =
  /\bpaid|\bpd\b|receiv(?!able)|rec'?d|rcvd|collected|settled|cleared|[实實已][收缴繳交付]|是否[缴交付结]/i;
const TICK_PATTERN = /^[✓✔√☑✅]/u;
const EARLIER_PERIOD_PATTERN =
  /previous|prior|opening|brought|b\/f|上[期月年]|往[期年]|期初|历史/i;

const STATUS_TERMS = defineTerms(
  'fees.statuses',
  STATUS_ALIASES,
  'bill_status_unknown',
);

function createStatusParser({ header }) {
  if (!PAID_HEADER_PATTERN.test(header)) {
    return STATUS_TERMS.createParser();
  }
  const { labelPrefix, code } = STATUS_TERMS.choices;
  const parseAnswer = createTermParser(labelPrefix, ANSWER_ALIASES, code);
  return cell => parseAnswer(TICK_PATTERN.test(formatCell(cell)) ? 'Y' : cell);
}

/** Reads whether there is a date. Its value is not stored, so its order of day and month is no question. */
function createPaidOnParser() {
  const parseStatus = createStatusParser({ header: 'paid' });
  return cell => {
    const status = isDateCell(cell) ? 'paid' : parseStatus(cell).value;
    return status === 'paid' || status === 'unpaid'
      ? { value: status === 'paid' || null }
      : { code: 'date_invalid' };
  };
}

export const isAmountCell = cell =>
  isFigure(cell) && !/\d[-/.]\d+[-/.]\d/.test(cell);

const isFlagCell = cell => /^[01]$/.test(formatCell(cell));

/** Whether the filled `cells` under any `header` are all statuses, of which one is `paid`. */
export function holdsStatuses(cells, header) {
  const statuses = cells.map(createStatusParser({ header }));
  return (
    statuses.every(({ value }) => value) &&
    statuses.some(({ value }) => value === 'paid')
  );
}

/** The definition of a column of amounts, where zero is valid. */
export const LEDGER_AMOUNT = {
  schema: undefined,
  isRequired: false,
  dashValue: 0,
  isAdditive: true,
  createParser: column => createAmountParser(column, { allowsZero: true }),
};

export const PAYMENT_COLUMNS = {
  paidCents: {
    ...LEDGER_AMOUNT,
    aliases:
      'total paid|total received|实收合计|amount paid|paid amount|amount received|paid|payment|payments|payment amount|receipts|collection|缴纳金额|交款金额|缴款金额|付款金额|支付金额|到账金额|实缴金额|实收金额|已缴金额|已收金额|收款金额|缴费金额|交费金额',
    headerPattern: PAID_HEADER_PATTERN,
    excludedHeader: /date(?<!to date)|\b(?:by|on|until|no)\b|日期|时间|至|人/i,
    acceptsCells: (cells, header) =>
      cells.length === 0 ||
      (cells.some(isAmountCell) &&
        !(toWordKey(header) === 'paid' && cells.every(isFlagCell))),
    isInTemplate: false,
  },
  balanceCents: {
    ...LEDGER_AMOUNT,
    aliases:
      'balance due|outstanding|欠费|欠缴金额|未缴金额|amount due|due|o/s|to pay|pending|pending amount|shortfall|余额',
    headerPattern:
      /\bbal(?:ance)?\b|outstanding|arrears|owing|\bowe[ds]|unpaid|remaining|still due|left to pay|欠|[未待][收缴交付]/i,
    excludedHeader: new RegExp(
      `${EARLIER_PERIOD_PATTERN.source}|days|months|date|天数|月数|日期`,
      'i',
    ),
    acceptsCells: cells => cells.length === 0 || cells.some(isAmountCell),
    isInTemplate: false,
  },
  paidOn: {
    aliases:
      'date paid|paid date|payment date|pay date|pmt date|date of payment|receipt date|received on|settled on|缴费日期|缴费时间|收款日期|收费日期|交费日期|付款日期|缴款日期',
    headerPattern: new RegExp(
      `${PAID_HEADER_PATTERN.source}|^(?:实际)?[缴交收付支][费款纳付](?:日|时间)`,
      'i',
    ),
    excludedHeader: /until|through|up to|last|至|上次/i,
    acceptsCells: (cells, header) =>
      /date(?<!to date)|\bon\b|日期|时间/i.test(header) ||
      cells.some(cell => !isAmountCell(cell) && isDateCell(cell)),
    createParser: createPaidOnParser,
    isInTemplate: false,
  },
  status: {
    ...STATUS_TERMS,
    aliases:
      'payment status|bill status|paid|settled|缴费状态|收费状态|缴费情况|是否缴费|是否已缴|是否缴清|是否结清|已缴',
    headerPattern:
      /(?:pa[iy]\w*|fee) status|[缴交收付].?(?:状态|情况)|是否已?[缴交付]/i,
    acceptsCells: (cells, header) =>
      /status|状态|情况/i.test(header) ||
      (cells.length > 0 &&
        cells.every(
          cell => isFlagCell(cell) || !(isAmountCell(cell) || isDateCell(cell)),
        )),
    createParser: createStatusParser,
    isInTemplate: false,
  },
};

/** The balance of a row with `deductedCents`, which count only where its other amounts confirm them. */
function computeDeductedBalance(values) {
  const { amountCents, paidCents, balanceCents, deductedCents } = values;
  const unpaidCents = amountCents - (paidCents ?? 0);
  const isMarkedPaid = values.paidOn || values.status === 'paid';
  const statedCents = balanceCents ?? 0;
  if (
    ![unpaidCents, unpaidCents - deductedCents].includes(statedCents) &&
    !(isMarkedPaid && paidCents === undefined && statedCents === 0)
  ) {
    rejectRow('deduction_unclear', 'deductedCents');
  }
  return statedCents;
}

/** What the amounts of a row say is outstanding, or undefined if they do not say. */
function computeStatedBalance({ amountCents, paidCents, balanceCents }) {
  if (typeof amountCents !== 'number') {
    return balanceCents ?? undefined;
  }
  if (paidCents > amountCents) {
    rejectRow('bill_overpaid', 'paidCents');
  }
  const unpaidCents =
    typeof paidCents === 'number' ? amountCents - paidCents : undefined;
  if (
    typeof balanceCents === 'number' &&
    (balanceCents > amountCents ||
      balanceCents !== (unpaidCents ?? balanceCents))
  ) {
    rejectRow('ledger_contradiction', 'balanceCents');
  }
  return balanceCents ?? unpaidCents;
}

/** Returns what is outstanding of a row's charge, or rejects the row if its columns disagree or leave that open. */
export function computeOutstandingCents(values) {
  const { amountCents, paidCents, balanceCents, paidOn, status } = values;
  if (status === 'void') {
    return 0;
  }
  const statedCents =
    values.deductedCents && amountCents
      ? computeDeductedBalance(values)
      : computeStatedBalance(values);
  if (statedCents === undefined) {
    if (status === 'partial') {
      rejectRow('bill_not_unpaid', 'status');
    }
    if (paidOn && status === 'unpaid') {
      rejectRow('ledger_contradiction', 'status');
    }
    if (paidOn || status === 'paid') {
      return 0;
    }
    // With nothing else to go by, an empty balance may mean either all or nothing.
    if (balanceCents === null && paidCents === undefined && !status) {
      rejectRow('required', 'balanceCents');
    }
    return amountCents;
  }
  const isUntouched = statedCents === amountCents;
  if (
    status &&
    ((status === 'paid') !== (statedCents === 0) ||
      (status === 'partial' && isUntouched))
  ) {
    rejectRow('ledger_contradiction', 'status');
  }
  if (paidOn && isUntouched) {
    rejectRow('ledger_contradiction', 'paidOn');
  }
  return statedCents;
}
