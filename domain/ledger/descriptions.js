// The texts that screens and printed pages share. `formats` comes from printing/formats.js.
import {
  getBalanceCents,
  getGrossCents,
  getUnresolvedCents,
} from '../billing/rules.js';
import { sumCents } from '../money/money.js';
import { joinParts } from '../printing/formats.js';

export const describeCharge = (
  { t, formatMonth },
  { period, item, sourceReceiptId },
) =>
  sourceReceiptId
    ? t('fees.bills.recovery', { receiptNo: item })
    : `${formatMonth(period)} ${item}`;

/** Localizes a stored `text` whose lines name bills as "YYYY-MM item". */
export const describeStoredCharges = ({ formatMonth }, text) =>
  text?.replace(/^\d{4}-(0[1-9]|1[0-2])(?= )/gm, period => formatMonth(period));

/** The text of a statement's `line`. */
export const describeEntry = (formats, line) =>
  joinParts(
    line.kind !== 'bill' && formats.t(`fees.entryKinds.${line.kind}`),
    line.receiptNo,
    line.period && describeCharge(formats, line),
  );

/** Lists the `{ label, amountCents }` from a bill's gross amount to its balance. */
export function listBillLines({ t, formatDate }, bill) {
  const { adjustments, amountCents, paidCents, creditCents } = bill;
  return [
    [t('fees.fields.billed'), getGrossCents(bill)],
    ...adjustments.map(({ kind, reason, date, ...adjustment }) => [
      joinParts(t(`fees.entryKinds.${kind}`), formatDate(date), reason),
      adjustment.amountCents,
    ]),
    adjustments.length > 0 && [t('fees.fields.net'), amountCents],
    [t('fees.fields.received'), paidCents - creditCents],
    creditCents > 0 && [t('fees.bills.paidFromCredit'), creditCents],
    [t('fees.fields.balance'), getBalanceCents(bill)],
  ]
    .filter(Boolean)
    .map(([label, cents]) => ({ label, amountCents: cents }));
}

function listHeldLines({ t }, { id, heldCents }, exception) {
  const parts = exception
    ? {
        applied: exception.appliedCents,
        refunded: exception.refundedCents,
        cancelled: exception.reversedCents,
        held: getUnresolvedCents(exception),
      }
    : { held: heldCents };
  return Object.entries(parts).map(([part, amountCents]) => ({
    label: t(`fees.receipt.heldParts.${part}`),
    amountCents,
    link: ['paymentExceptions', id],
  }));
}

function listReceiptLines(formats, receipt, exception) {
  const { t } = formats;
  const { kind, exceptionId, residentId } = receipt;
  const source = exceptionId ? 'exception' : 'credit';
  const lines = kind.startsWith('refund')
    ? [
        {
          label: t(`fees.receipt.refundSources.${source}`),
          amountCents: receipt.amountCents,
          link: exceptionId
            ? ['paymentExceptions', exceptionId]
            : ['residents', residentId],
        },
      ]
    : [
        ...receipt.shares.map(share => ({
          label: describeCharge(formats, share),
          amountCents: share.amountCents,
          link: ['bills', share.billId],
        })),
        {
          label: t('fees.fields.advance'),
          amountCents: receipt.advanceCents,
          link: ['residents', residentId],
        },
        ...listHeldLines(formats, receipt, exception),
        {
          label: t('fees.receipt.heldParts.cancelled'),
          amountCents:
            receipt.amountCents - receipt.postedCents - receipt.heldCents,
          link: ['paymentExceptions', receipt.reversedReceiptId],
        },
      ];
  return lines.filter(({ amountCents }) => amountCents !== 0);
}

/**
 * The texts of one printed receipt. `receipts` share a `groupId`, and are usually one. `exceptions`
 * and `reversals` are theirs, as far as they are known. `recorderName` names who reversed or refunded.
 */
export function describeReceipt(
  formats,
  { receipts, exceptions = [], reversals = [], recorderName },
) {
  const { t, formatDate, formatDateTime } = formats;
  const [first] = receipts;
  const standing = receipts.filter(({ reversalId }) => !reversalId);
  const isCancelled = standing.length === 0;
  const listValues = (items, getValue) =>
    items.map(getValue).filter(Boolean).sort().join('\n');
  const facts = {
    receiptNo: listValues(receipts, ({ receiptNo }) => receiptNo),
    temporaryReceiptNo: listValues(
      receipts,
      each => !each.receiptNo && each.temporaryReceiptNo,
    ),
    unit: first.unitLabel,
    payer: first.payerName,
    method: t(`fees.methods.${first.method}`),
    paidOn: formatDate(first.paidOn),
    reference: first.reference,
    collector: first.collectorName,
    time: formatDateTime(first.at),
    recordedBy: first.kind !== 'receipt' && recorderName,
    reason: first.reason,
    cancelledBy: listValues(reversals, ({ receiptNo, paidOn, reason }) =>
      joinParts(receiptNo, formatDate(paidOn), reason),
    ),
  };
  const balances = standing.flatMap(({ balanceCents }) => balanceCents ?? []);
  return {
    title: isCancelled
      ? t('fees.receipt.cancelledTitle')
      : t(`fees.receipt.states.${first.kind}`),
    totalLabel: isCancelled
      ? t('fees.receipt.heldParts.cancelled')
      : t(`fees.receipt.totals.${first.kind}`),
    totalCents: sumCents(isCancelled ? receipts : standing),
    balanceCents: balances.length > 0 ? Math.min(...balances) : null,
    isCancelled,
    isTemporary: receipts.some(each => each.postedCents && !each.receiptNo),
    lines: receipts.flatMap(receipt =>
      listReceiptLines(
        formats,
        receipt,
        exceptions.find(({ id }) => id === receipt.id),
      ).map(line => ({ ...line, isCancelled: Boolean(receipt.reversalId) })),
    ),
    facts: Object.entries(facts).map(([field, value]) => [
      t(`fees.fields.${field}`),
      value,
    ]),
  };
}
