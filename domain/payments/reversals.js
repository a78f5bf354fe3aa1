import { insertBill, reasonSchema } from '../billing/bills.js';
import { getUnresolvedCents } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import { toMonth } from '../core/months.js';
import { getLatest } from '../core/time.js';
import { getToday } from '../ledger/entries.js';
import { formatNeutralMoney, sumCents } from '../money/money.js';
import { reviseException } from './exceptions.js';
import { findNetShares, insertPayment } from './payments.js';
import { insertReceipt, toShare } from './receipts.js';

const REVERSAL_KINDS = { receipt: 'reversal', refund: 'refund-reversal' };

/** A receipt whose money is all held is settled through its exception instead. */
export const canReverse = ({ kind, reversalId, amountCents, heldCents }) =>
  kind in REVERSAL_KINDS && !reversalId && heldCents !== amountCents;

/** Lists the `{ payment, amountCents }` that `receipt` has in bills. The app caches only its direct shares. */
function* listShares(context, receipt) {
  return context.receivedAt
    ? yield* findNetShares(context, { fundId: receipt.id })
    : receipt.shares.map(share => ({
        payment: { ...share, id: receipt.id, isCredit: false },
        amountCents: share.amountCents,
      }));
}

function* reopenBills(context, receipt, reversal, shares) {
  const { records } = context;
  for (const [index, { payment, amountCents }] of shares.entries()) {
    // A phone's cache may have dropped a bill that was paid long ago.
    const bill = yield* records.get('bills', payment.billId);
    if (bill?.paidCents >= amountCents) {
      const { id } = insertPayment(context, bill, reversal, {
        id: index === 0 ? reversal.id : undefined,
        amountCents: -amountCents,
        fundId: receipt.id,
        isCredit: payment.isCredit,
        groupId: reversal.id,
        reference: reversal.reference,
        at: reversal.at,
        exceptionId: receipt.exceptionId,
        reversedPaymentId: payment.id,
        reason: reversal.reason,
      });
      if (context.receivedAt) {
        records.update('payments', payment, { reversalId: id });
      }
    }
  }
}

/** Cancels the unused credit of `receipt`, and bills the payer for what was refunded or transferred. */
function* recoverCredit(context, receipt, reversal) {
  const { records, createId, receivedAt } = context;
  const credit = yield* records.get('credits', receipt.id);
  if (!credit) {
    return;
  }
  records.update('credits', credit, { remainingCents: 0 });
  const amountCents = -reversal.advanceCents - credit.remainingCents;
  if (amountCents > 0 && receivedAt) {
    insertBill(
      context,
      createId(),
      yield* records.get('units', receipt.unitId),
      {
        resident: yield* records.get('residents', receipt.residentId),
        period: toMonth(reversal.paidOn),
        item: receipt.receiptNo,
        amountCents,
        dueDate: reversal.paidOn,
        // The reversal's entry already includes this amount.
        entryKind: null,
      },
      { postedOn: reversal.postedOn, sourceReceiptId: receipt.id },
    );
  }
}

function* restoreCredit({ records }, refund) {
  for (const { creditId, amountCents } of refund.creditUses) {
    const credit = yield* records.get('credits', creditId);
    if (credit) {
      records.update('credits', credit, {
        remainingCents: credit.remainingCents + amountCents,
      });
    }
  }
}

/** Returns the money of `receipt` to the exception that it settled. */
function* reopenException(context, { exceptionId, kind, amountCents }) {
  const exception = yield* context.records.get(
    'paymentExceptions',
    exceptionId,
  );
  if (exception) {
    const field = kind === 'refund' ? 'refundedCents' : 'appliedCents';
    reviseException(context, exception, {
      [field]: exception[field] - Math.abs(amountCents),
    });
  }
}

/** Cancels the held part of `receipt`, also where it was applied since, and returns the cents cancelled. */
function* cancelHeldMoney(context, { id }, reason) {
  const { records } = context;
  const applications = yield* records.find('receipts', {
    filter: { exceptionId: id, kind: 'receipt', reversalId: null },
    sort: ['at', 'id'],
  });
  for (const application of applications) {
    yield* postReversal(context, application, reason);
  }
  const exception = yield* records.get('paymentExceptions', id);
  const reversedCents = exception ? getUnresolvedCents(exception) : 0;
  if (reversedCents > 0) {
    reviseException(context, exception, { reversedCents });
  }
  return reversedCents;
}

/** Reverses `receipt`, which may be a refund, audits that, and returns the reversal. */
export function* postReversal(context, receipt, reason) {
  const { records, project, at, createId } = context;
  if (!canReverse(receipt)) {
    throw new DomainError(
      'payment_not_reversible',
      `receipt ${receipt.id} is a reversal, has one, or is all held`,
    );
  }
  const id = createId();
  const isRefund = receipt.kind === 'refund';
  const cancelledCents =
    receipt.heldCents && (yield* cancelHeldMoney(context, receipt, reason));
  const shares = isRefund ? [] : yield* listShares(context, receipt);
  const reversal = yield* insertReceipt(context, {
    id,
    kind: REVERSAL_KINDS[receipt.kind],
    residentId: receipt.residentId,
    unitId: receipt.unitId,
    payerName: receipt.payerName,
    unitLabel: receipt.unitLabel,
    amountCents: receipt.heldCents - receipt.amountCents - cancelledCents,
    postedCents: 0 - receipt.postedCents,
    advanceCents: isRefund ? 0 : sumCents(shares) - receipt.postedCents,
    shares: shares.map(({ payment, amountCents }) =>
      toShare({ ...payment, amountCents: -amountCents }),
    ),
    method: receipt.method,
    reference: receipt.receiptNo ?? receipt.reference,
    collectorId: receipt.collectorId,
    at: getLatest(at, receipt.at),
    paidOn: getLatest(getToday(context), receipt.paidOn),
    earliestDate: receipt.postedOn,
    exceptionId: receipt.exceptionId,
    reversedReceiptId: receipt.id,
    reason,
  });
  records.update('receipts', receipt, { reversalId: id });
  if (isRefund) {
    yield* restoreCredit(context, receipt);
  } else {
    yield* reopenBills(context, receipt, reversal, shares);
    yield* recoverCredit(context, receipt, reversal);
  }
  if (receipt.exceptionId) {
    yield* reopenException(context, receipt);
  }
  addAuditEntry(context, 'paymentReversed', {
    receiptNo: reversal.reference,
    amount: formatNeutralMoney(-reversal.amountCents, project.currency),
    reason,
  });
  return reversal;
}

export const reverseReceipt = defineCommand({
  name: 'reverseReceipt',
  path: '/receipts/:id/reverse',
  entity: 'receipts',
  roles: ['manager'],
  schema: reasonSchema,
  run: context => postReversal(context, context.target, context.payload.reason),
});

/** Reverses the receipt whose only share is the target, and responds with the negative payment. */
export const reversePayment = defineCommand({
  name: 'reversePayment',
  path: '/payments/:id/reverse',
  entity: 'payments',
  roles: ['manager'],
  schema: reasonSchema,
  *run(context) {
    const { records, target, payload } = context;
    const receipt = yield* records.getReferenced(
      'receipts',
      target.receiptId,
      'id',
    );
    const [share] = yield* listShares(context, receipt);
    const isWholeReceipt =
      share?.payment.id === target.id &&
      !target.isCredit &&
      share.amountCents === receipt.amountCents;
    if (canReverse(receipt) && !isWholeReceipt) {
      throw new DomainError(
        'payment_is_share',
        `payment ${target.id} is one share of receipt ${receipt.id}`,
      );
    }
    const { id } = yield* postReversal(context, receipt, payload.reason);
    return (yield* records.get('payments', id)) ?? target;
  },
});
