// Turns a parsed row into money in, or skips or rejects it.
import { deriveId } from '../../core/ids.js';
import { foldText } from '../../core/text.js';
import { quoteCell } from '../../imports/layout.js';
import { getPayerId } from '../matching/names.js';
import { proveSigns, readAmounts } from './balances.js';
import { createCurrencyCheck, findCurrency, formatShortCell } from './cells.js';
import { TEXT_FIELDS } from './columns.js';
import { NOT_BOOKED_PATTERN } from './rows.js';

const SIGNS = { in: 1, out: -1 };
const SPENDING_PATTERN =
  /withdrawal|(?:pos|card|debit) purchase|^bank (?:fee|charge)|取款|消费|^手续费|^支出|^转出/i;
const INCOME_PATTERN =
  /(?:transfer|payment|received) from|payment received|^(?:cash )?deposit|^转入|^存入/i;
// Money out has such notes too, so they count only where nothing else tells.
const LIKELY_INCOME_PATTERN =
  /\b(?:flat|unit|apt|apartment|room|tower|block)\b\.? ?\d|(?<![\d-])\d\d?-\d{3,4}(?![\d-])|\d ?[室栋]|物业费|管理费/i;
const CURRENCY_TITLE_PATTERN =
  /(?:currency|währung|币种|币别)[: ]+\[?(\p{L}+)/iu;

const hasMatch = ({ cells }, pattern) =>
  cells.some(cell => pattern.test(formatShortCell(cell)));

/**
 * Whether a minus may mark money in, as on a card's statement. The `provenSigns` of the running
 * balance and the rows' notes confirm or contradict the signs of `amounts`. Without either, a
 * minus marks money out, unless the lines that name a flat have one, or all lines do.
 */
function maySignsBeInverted(rows, amounts, provenSigns) {
  const sumAgreement = signs =>
    amounts.reduce(
      (sum, amount, index) =>
        sum + (amount ? (amount.sign || 1) * signs[index] : 0),
      0,
    );
  const agreements = [
    provenSigns,
    rows.map(
      row => hasMatch(row, INCOME_PATTERN) - hasMatch(row, SPENDING_PATTERN),
    ),
  ].map(sumAgreement);
  if (agreements.some(Boolean)) {
    return agreements.some(agreement => agreement < 0);
  }
  return (
    sumAgreement(rows.map(row => hasMatch(row, LIKELY_INCOME_PATTERN))) < 0 ||
    amounts.every(amount => !amount || amount.sign < 0)
  );
}

/**
 * Returns `getSign(amount, rowNumber)` for a single column of amounts: 1 for money in, -1 for
 * money out, and 0 where the file leaves that open. `unsignedSign` is the user's choice.
 */
function createSignReader(table, unsignedSign, options) {
  const { rows, indexes, headerRow } = table;
  const amounts = readAmounts(table, indexes.get('amountCents'), options);
  const hasSign = sign => amounts.some(amount => amount?.sign === sign);
  const signs = proveSigns(
    table,
    amounts,
    indexes.get('balanceCents'),
    options,
  );
  if (hasSign(-1)) {
    const factor =
      unsignedSign ?? Number(!maySignsBeInverted(rows, amounts, signs));
    return ({ sign }) => (sign || 1) * factor;
  }
  const signsByRow = new Map(
    rows.map(({ rowNumber }, index) => [rowNumber, signs[index]]),
  );
  const mayHaveMoneyOut =
    hasSign(1) ||
    signs.includes(-1) ||
    (headerRow.rowNumber === 0 && !signs.includes(1)) ||
    rows.some((row, index) => !signs[index] && hasMatch(row, SPENDING_PATTERN));
  return ({ sign }, rowNumber) =>
    sign ||
    signsByRow.get(rowNumber) ||
    (unsignedSign ?? Number(!mayHaveMoneyOut));
}

/** The currency that the header of the amounts, or else a title above it, names. */
function findFileCurrency({ headers, indexes, leadingRows }) {
  const header =
    headers[indexes.get('amountCents') ?? indexes.get('creditCents')];
  const titles = leadingRows
    .slice(0, -1)
    .map(({ cells }) => cells.map(formatShortCell).join(' '));
  return [
    ...(header?.match(/\b[A-Z]{3}\b|(?<=[(（])\p{L}+/gu) ?? []),
    ...titles.map(title => CURRENCY_TITLE_PATTERN.exec(title)?.[1]),
  ].find(findCurrency);
}

const toIdentity = text => foldText(text ?? '').replace(/ /g, '');

/**
 * Returns the `finishRow` of a bank's `table`, whose rows are its transactions. The `id` of a
 * line follows from its date, amount, payer, text and occurrence number in the file. Its `rowKey`
 * takes all its cells for the payer and text, and so does not depend on the choice of columns.
 */
export function createTransferReader(table, options) {
  const { indexes, headers } = table;
  const { currency: projectCurrency } = options.project;
  const amountField = indexes.has('amountCents')
    ? 'amountCents'
    : 'creditCents';
  const textFields = TEXT_FIELDS.filter(field => indexes.has(field)).sort(
    (first, second) => indexes.get(first) - indexes.get(second),
  );
  const fileCurrency = findFileCurrency(table);
  const getForeignCurrency = createCurrencyCheck(projectCurrency);
  const occurrenceCounts = new Map();
  const cellsByRow = new Map(table.rows.map(row => [row.rowNumber, row.cells]));
  let getColumnSign;

  function deriveOccurrenceId(kind, parts) {
    const identity = parts.join('\n');
    const occurrence = (occurrenceCounts.get(kind + identity) ?? 0) + 1;
    occurrenceCounts.set(kind + identity, occurrence);
    return deriveId(kind, identity, occurrence);
  }

  function getSign({ rowNumber, values }) {
    const { amountCents, creditCents, debitCents, direction } = values;
    if (creditCents) {
      return debitCents?.cents ? 0 : creditCents.sign || 1;
    }
    if (indexes.has('direction')) {
      return amountCents.sign < 0 ? -1 : (SIGNS[direction] ?? amountCents.sign);
    }
    getColumnSign ??= createSignReader(table, SIGNS[direction], options);
    return getColumnSign(amountCents, rowNumber);
  }

  return row => {
    const { rowNumber, values, errors } = row;
    const { date, payerName = null, payerAccount } = values;
    const amount = values[amountField];
    const text =
      [...new Set(textFields.map(field => values[field]))]
        .filter(Boolean)
        .join(' · ') || null;
    const skipRow = skipReason => ({
      rowNumber,
      values: {},
      errors: [],
      skipReason,
    });
    const rejectWith = rowErrors => ({
      rowNumber,
      label: quoteCell(payerName ?? text),
      values: {},
      errors: rowErrors,
    });
    const rejectAmount = (code, details) =>
      rejectWith([
        {
          field: amountField,
          columnName: headers[indexes.get(amountField)],
          code,
          details,
        },
      ]);

    if (indexes.has('direction') && values.direction === 'out') {
      return skipRow('moneyOut');
    }
    if (errors.some(({ field }) => !field || field === amountField)) {
      return rejectWith(errors);
    }
    if (!amount?.cents) {
      return skipRow(values.debitCents?.cents ? 'moneyOut' : 'noAmount');
    }
    const sign = getSign(row);
    if (sign < 0 || NOT_BOOKED_PATTERN.test(values.state ?? '')) {
      return skipRow(sign < 0 ? 'moneyOut' : 'notBooked');
    }
    if (errors.length > 0) {
      return rejectWith(errors);
    }
    if (sign === 0) {
      return rejectAmount(
        getColumnSign ? 'sign_ambiguous' : 'direction_unclear',
      );
    }
    const currency = [amount.currency, values.currency ?? fileCurrency]
      .filter(Boolean)
      .map(getForeignCurrency)
      .find(Boolean);
    if (currency) {
      return rejectAmount('currency_differs', { currency, projectCurrency });
    }
    return {
      rowNumber,
      errors,
      values: {
        id: deriveOccurrenceId('bankLine', [
          date,
          amount.cents,
          toIdentity(payerName),
          toIdentity(text),
        ]),
        rowKey: deriveOccurrenceId('bankRow', [
          date,
          amount.cents,
          toIdentity(cellsByRow.get(rowNumber).join('')),
        ]),
        date,
        amountCents: amount.cents,
        payerName,
        text,
        payerId: getPayerId({ payerName, payerAccount, text }),
      },
    };
  };
}
