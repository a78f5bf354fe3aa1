// Repeats a recovered receipt, its corrections and its handovers, with their first ids and times.
import {
  canCollect,
  getBalanceCents,
  getUnresolvedCents,
} from '../billing/rules.js';
import { getEarliest, getLatest } from '../core/time.js';
import { deriveId } from '../core/ids.js';
import { createComparator } from '../core/query.js';
import { sumCents } from '../money/money.js';
import { findCredits, sumCredit } from '../payments/credits.js';
import {
  applyException,
  creditException,
  holdMoney,
  refundException,
} from '../payments/exceptions.js';
import { markHandedOver } from '../payments/handovers.js';
import { postReceipt } from '../payments/receipts.js';
import { refundCredit } from '../payments/refunds.js';
import { canReverse, postReversal } from '../payments/reversals.js';
import { findAccount, findSharedBills } from './matching.js';
import { getCorrectionKind } from './receiptCopies.js';

const describePurpose = ({
  description,
  unitLabel,
  payerName,
  shares,
  receiptNo,
}) =>
  [
    ...(description
      ? [description]
      : [
          unitLabel,
          payerName,
          ...shares.map(({ period, item }) => `${period} ${item}`),
        ]),
    receiptNo,
  ]
    .filter(Boolean)
    .join('\n');

/** A share whose bill is gone becomes credit. One that no longer fits its bill is held, as is money without an account. */
function* repostReceipt(context, copy) {
  const { receiptId: id, amountCents, corrections } = copy;
  const isReversed = corrections.some(({ kind }) => kind === 'reversal');
  const resident = yield* findAccount(context, copy);
  const shares = resident
    ? yield* findSharedBills(context, resident, copy)
    : [];
  const fittingCents = sumCents(shares, share =>
    Math.min(share.amountCents, getBalanceCents(share.bill)),
  );
  const excessCents = isReversed ? 0 : sumCents(shares) - fittingCents;
  const heldCents = resident
    ? Math.min(amountCents, copy.heldCents + excessCents)
    : amountCents;
  const advanceCents = Math.max(0, amountCents - heldCents - fittingCents);
  const bills = shares.map(({ bill }) => bill);
  const money = {
    id,
    groupId: id,
    amountCents,
    method: copy.method,
    reference: copy.reference,
    temporaryReceiptNo: copy.temporaryReceiptNo,
    collectorId: copy.collectorId,
    paidOn: copy.paidOn,
  };
  if (heldCents === 0) {
    // The payer's printed receipt has the first number, which stays searchable.
    const reference = copy.reference ?? copy.receiptNo;
    yield* postReceipt(
      context,
      resident,
      { ...money, reference, advanceCents },
      bills,
    );
  } else if (resident || !isReversed) {
    yield* holdMoney(
      { ...context, payload: { description: describePurpose(copy) } },
      money,
      {
        resident,
        bills,
        heldCents,
        advanceCents,
        reason:
          copy.heldReason ?? (resident ? 'exceeds-balance' : 'bill-missing'),
      },
    );
  }
}

// By correction kind. Each does nothing if the books no longer allow the correction.
const CORRECTORS = {
  *reversal(context, receipt, { reason }) {
    if (canReverse(receipt)) {
      yield* postReversal(context, receipt, reason);
    }
  },
  *refund(context, receipt, { amountCents, reason, collectorId }) {
    const target = yield* context.records.get('paymentExceptions', receipt.id);
    const payer = yield* context.records.get('members', collectorId);
    if (target && getUnresolvedCents(target) === amountCents) {
      const payload = { note: reason, paidById: payer?.id };
      yield* refundException.run({ ...context, target, payload });
    }
  },
  *application(context, receipt, { amountCents, billId, residentId }) {
    const { records } = context;
    const target = yield* records.get('paymentExceptions', receipt.id);
    const bill = yield* records.get('bills', billId);
    const resident = yield* records.get('residents', residentId);
    const cents = target ? getUnresolvedCents(target) : 0;
    if (bill && Math.min(cents, getBalanceCents(bill)) === amountCents) {
      yield* applyException.run({ ...context, target, payload: { billId } });
    } else if (!bill && resident && cents === amountCents) {
      yield* creditException.run({
        ...context,
        target,
        payload: { residentId },
      });
    }
  },
  *'credit-refund'(context, { residentId }, correction) {
    const { records } = context;
    const target = yield* records.get('residents', residentId);
    const payer = yield* records.get('members', correction.collectorId);
    const credits = target ? yield* findCredits(context, [target.id]) : [];
    if (sumCredit(credits) >= correction.amountCents) {
      const paidById =
        payer?.status === 'active' && canCollect(payer) ? payer.id : null;
      yield* refundCredit.run({
        ...context,
        target,
        payload: { ...correction, paidById },
      });
    }
  },
};

/** Moves the cash of `receipt` from its collector to the repetition of the lost `handover`. */
function* repeatHandover(context, receipt, handover) {
  const { records, actor, at } = context;
  if (!handover || !receipt?.cashCents || receipt.handoverId) {
    return;
  }
  const { collectorId, cashCents } = receipt;
  const id = deriveId('recovered', handover.id, collectorId);
  const differenceCents = handover.differenceCents ?? 0;
  const record =
    (yield* records.get('handovers', id)) ??
    records.insert('handovers', {
      id,
      createdAt: getEarliest(handover.createdAt, at),
      collectorId,
      managerId: actor.id,
      totals: { cash: 0, 'bank-transfer': 0, other: 0 },
      entryCount: 0,
      countedCents: differenceCents,
      differenceCents,
      note: null,
    });
  records.update('handovers', record, {
    totals: { ...record.totals, cash: record.totals.cash + cashCents },
    entryCount: record.entryCount + 1,
    countedCents: record.countedCents + cashCents,
  });
  const balance = yield* records.get('cashBalances', collectorId);
  records.update('cashBalances', balance, {
    cashCents: balance.cashCents - cashCents,
    entryCount: balance.entryCount - 1,
  });
  yield* markHandedOver(context, [receipt], id);
}

function* repeatReceipt(context, copy) {
  const { records } = context;
  const { receiptId: id, temporaryReceiptNo } = copy;
  const [stored] = yield* records.find('receipts', {
    filter: temporaryReceiptNo
      ? { or: [{ id }, { temporaryReceiptNo }] }
      : { id },
  });
  if (!stored) {
    yield* repostReceipt({ ...context, at: copy.collectedAt }, copy);
  }
  yield* repeatHandover(
    context,
    yield* records.get('receipts', id),
    copy.handover,
  );
}

function* repeatCorrection(context, { copy: { receiptId }, correction, at }) {
  const { records, createId } = context;
  const receipt = yield* records.get('receipts', receiptId);
  if (receipt && !(yield* records.get('receipts', correction.id))) {
    const unusedIds = [correction.id];
    yield* CORRECTORS[correction.kind](
      { ...context, at, createId: () => unusedIds.pop() ?? createId() },
      receipt,
      { reason: null, ...correction },
    );
  }
  const stored = yield* records.get('receipts', correction.id);
  if (stored && getCorrectionKind(stored, receiptId)) {
    yield* repeatHandover(context, stored, correction.handover);
  }
}

/** Stores what the database lacks of `copies`, in its original order, on which the use of credit depends. */
export function* repostCopies(context, copies) {
  const steps = copies.flatMap(copy => [
    { copy, at: copy.collectedAt },
    ...copy.corrections.map(correction => ({
      copy,
      correction,
      at: getLatest(
        copy.collectedAt,
        getEarliest(context.at, correction.createdAt),
      ),
    })),
  ]);
  for (const step of steps.sort(createComparator({ sort: ['at'] }))) {
    yield* step.correction
      ? repeatCorrection(context, step)
      : repeatReceipt(context, step.copy);
  }
}

/** Whether reposting `copy` has left money in an exception, or has omitted a part that affects the books. */
export function* needsFollowUp({ records }, { receiptId, corrections }) {
  if (!(yield* records.get('receipts', receiptId))) {
    return !corrections.some(({ kind }) => kind === 'reversal');
  }
  for (const { id } of corrections) {
    if (!(yield* records.get('receipts', id))) {
      return true;
    }
  }
  return (
    (yield* records.get('paymentExceptions', receiptId))?.status === 'open'
  );
}
