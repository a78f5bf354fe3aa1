// A receipt copy is what a phone stores about a receipt that it sent: see `copySchema`.
import { PAYMENT_METHODS } from '../billing/rules.js';
import {
  defineArrayField,
  defineDateField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getCompanionId, isUuid } from '../core/ids.js';
import { createComparator } from '../core/query.js';
import { defineAmountField, MAX_AMOUNT_CENTS } from '../money/money.js';
import { EXCEPTION_REASONS } from '../payments/queuedMoney.js';
import { toShare } from '../payments/receipts.js';

const MAX_LIST_LENGTH = 1000;
const CORRECTION_KINDS = ['reversal', 'application', 'refund', 'credit-refund'];
const HELD_REASONS = [
  ...new Set([...Object.values(EXCEPTION_REASONS), 'record-refused']),
];

const defineCopiedText = () => defineTextField(1000);

const handoverSchema = defineObjectField({
  id: defineIdField().required(),
  createdAt: defineInstantField().required(),
  managerName: defineCopiedText(),
  differenceCents: defineIntegerField(-1e15, 1e15),
})
  .nullable()
  .default(null);

// A later receipt that reverses, applies or refunds the money.
const correctionSchema = defineObjectField({
  id: defineIdField().required(),
  kind: defineEnumField(CORRECTION_KINDS).required(),
  receiptNo: defineCopiedText(),
  amountCents: defineAmountField().required(),
  method: defineEnumField(PAYMENT_METHODS).required(),
  createdAt: defineInstantField().required(),
  reason: defineCopiedText(),
  unitLabel: defineCopiedText(),
  collectorId: defineIdField(),
  residentId: defineIdField(),
  billId: defineIdField(),
  handover: handoverSchema,
});

const shareSchema = defineObjectField({
  billId: defineIdField().required(),
  period: defineCopiedText().required(),
  item: defineCopiedText().required(),
  amountCents: defineAmountField().required(),
});

export const copySchema = defineObjectField({
  receiptId: defineIdField().required(),
  receiptNo: defineCopiedText(),
  temporaryReceiptNo: defineTextField(100),
  amountCents: defineAmountField().required(),
  heldCents: defineIntegerField(0, MAX_AMOUNT_CENTS),
  heldReason: defineEnumField(HELD_REASONS),
  method: defineEnumField(PAYMENT_METHODS).required(),
  reference: defineTextField(100),
  paidOn: defineDateField(),
  collectedAt: defineInstantField().required(),
  unitId: defineIdField(),
  residentId: defineIdField(),
  unitLabel: defineCopiedText(),
  payerName: defineCopiedText(),
  description: defineCopiedText(),
  shares: defineArrayField(shareSchema.required(), MAX_LIST_LENGTH),
  handover: handoverSchema,
  corrections: defineArrayField(correctionSchema.required(), MAX_LIST_LENGTH),
});

/** Returns how the unreversed `receipt` corrects the receipt `receiptId`, or null if it does not. */
export function getCorrectionKind(receipt, receiptId) {
  if (receipt.reversalId) {
    return null;
  }
  if (receipt.reversedReceiptId) {
    return receipt.reversedReceiptId === receiptId ? 'reversal' : null;
  }
  if (receipt.exceptionId === receiptId) {
    return receipt.kind === 'refund' ? 'refund' : 'application';
  }
  return receipt.creditUses.some(({ creditId }) => creditId === receiptId)
    ? 'credit-refund'
    : null;
}

const isCorrection = ({ kind, exceptionId }) =>
  kind !== 'receipt' || Boolean(exceptionId);

/** Whether a synced `receipt` may add to what the response to its command held. */
export const affectsCopies = receipt =>
  isCorrection(receipt) || receipt.heldCents > 0 || Boolean(receipt.handoverId);

function describeHandover({ handovers, members }, { handoverId, updatedAt }) {
  const handover = handovers.get(handoverId);
  return handoverId
    ? {
        id: handoverId,
        createdAt: handover?.createdAt ?? updatedAt,
        managerName: members.get(handover?.managerId)?.name,
        differenceCents: handover?.differenceCents,
      }
    : null;
}

const describeCorrection = (records, receiptId, correction) => ({
  // A refund that is derived from a cache of format 1 has no UUID.
  id: isUuid(correction.id) ? correction.id : getCompanionId(receiptId),
  kind: getCorrectionKind(correction, receiptId),
  receiptNo: correction.receiptNo,
  amountCents: Math.abs(correction.amountCents),
  method: correction.method,
  createdAt: correction.at,
  reason: correction.reason,
  unitLabel: correction.unitLabel,
  collectorId: correction.collectorId,
  residentId: correction.residentId,
  billId: correction.shares[0]?.billId,
  handover: describeHandover(records, correction),
});

/** The receipt according to a queue item alone, whose `result` is a receipt, a payment, an exception or only an id. */
function inferReceipt({ payload, result, status, occurredAt }) {
  const heldCents = result.amountCents ?? payload.amountCents;
  return {
    at: occurredAt,
    shares: result.item ? [toShare(result)] : [],
    heldCents: status === 'escalated' ? heldCents : 0,
    ...payload,
    ...result,
    amountCents: payload.amountCents,
  };
}

/**
 * Returns `describeCopy(item)`, for an acknowledged queue item and the cached `records`.
 * It keeps the corrections and the handover of an earlier `item.copy` that a restore has removed.
 */
export function createCopyDescriber(records) {
  const allCorrections = [...records.receipts.values()]
    .filter(isCorrection)
    .sort(createComparator({ sort: ['at', 'changeSeq'] }));
  return function describeCopy(item) {
    const { id } = item.result;
    if (item.copy && !records.receipts.has(id)) {
      return item.copy;
    }
    const receipt = records.receipts.get(id) ?? inferReceipt(item);
    const corrections = allCorrections
      .filter(correction => getCorrectionKind(correction, id))
      .map(correction => describeCorrection(records, id, correction));
    const isRolledBack =
      item.copy &&
      !allCorrections.some(each => item.copy.corrections[0]?.id === each.id);
    return {
      receiptId: id,
      receiptNo:
        item.result.receiptNo ?? item.copy?.receiptNo ?? receipt.receiptNo,
      temporaryReceiptNo: receipt.temporaryReceiptNo,
      amountCents: receipt.amountCents,
      heldCents: receipt.heldCents,
      heldReason:
        item.status === 'escalated'
          ? item.result.reason
          : records.paymentExceptions.get(id)?.reason,
      method: receipt.method,
      reference: receipt.reference,
      paidOn: receipt.paidOn,
      collectedAt: receipt.at,
      unitId: receipt.unitId,
      residentId: receipt.residentId,
      unitLabel: receipt.unitLabel,
      payerName: receipt.payerName,
      description: item.payload.description,
      shares: receipt.shares,
      handover: describeHandover(records, receipt) ?? item.copy?.handover,
      corrections:
        isRolledBack && corrections.length === 0
          ? item.copy.corrections
          : corrections,
    };
  };
}
