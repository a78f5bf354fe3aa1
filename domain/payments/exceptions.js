import {
  FEE_ROLES,
  getBalanceCents,
  getUnresolvedCents,
} from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { formatNeutralMoney } from '../money/money.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { getFirstOwnerId } from '../units/residents.js';
import {
  assertWithinBalance,
  describePayer,
  insertReceipt,
  postReceipt,
} from './receipts.js';

/** The held money of the receipt with the same id: a collector took it, and the server could not apply it. */
export const paymentExceptions = defineEntity({
  name: 'paymentExceptions',
  path: '/payment-exceptions',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ resolvedAt }) => resolvedAt,
  defaults: ({ unitId }) => ({
    residentId: getFirstOwnerId(unitId),
    description: null,
    reversedCents: 0,
  }),
  listSchema: defineObjectField({
    status: defineEnumField(['open', 'resolved']),
    groupId: defineIdField(),
    search: defineTextField(100),
  }),
  buildListQuery: ({ search, ...fields }) => ({
    filter: {
      ...fields,
      temporaryReceiptNo: { contains: search },
    },
    sort: ['at', 'id'],
    isDescending: true,
  }),
});

/**
 * Stores the receipt of `money`, and returns the exception that holds `heldCents` of it, by default
 * all. The rest goes to `advanceCents` and `bills`. `resident` and `bill` may be unknown.
 */
export function* holdMoney(context, money, options) {
  const { records, payload, project, actor, at, receivedAt } = context;
  const { resident, bill, bills, reason, advanceCents } = options;
  const { heldCents = money.amountCents } = options;
  const { residentId, unitId } = yield* heldCents < money.amountCents
    ? postReceipt(
        context,
        resident,
        { ...money, heldCents, advanceCents },
        bills,
      )
    : insertReceipt(context, {
        ...(yield* describePayer(context, resident)),
        ...money,
        heldCents,
        postedCents: 0,
      });
  addReminders(context, yield* findMemberIds(context, ['manager']), {
    kind: 'payment-exception',
    entity: 'paymentExceptions',
    recordId: money.id,
    text: actor.name,
    details: { amount: formatNeutralMoney(heldCents, project.currency) },
  });
  return records.insert('paymentExceptions', {
    ...money,
    amountCents: heldCents,
    reason,
    description: payload?.description ?? null,
    billId: bill?.id ?? null,
    residentId,
    unitId,
    at,
    receivedAt,
    status: 'open',
    appliedCents: 0,
    refundedCents: 0,
    refundNote: null,
    resolvedAt: null,
    handoverId: null,
    refundHandoverId: null,
  });
}

/** Applies `fields` to `exception`, with the status that its amounts then give. */
export function reviseException({ records, at }, exception, fields) {
  const isResolved = getUnresolvedCents({ ...exception, ...fields }) === 0;
  return records.revise('paymentExceptions', exception, {
    ...fields,
    status: isResolved ? 'resolved' : 'open',
    resolvedAt: isResolved ? at : null,
  });
}

/** Defines a command whose `resolve(context, unresolvedCents)` returns the exception's changed fields. */
const defineResolution = ({ auditAction, resolve, ...definition }) =>
  defineCommand({
    ...definition,
    entity: 'paymentExceptions',
    roles: ['manager'],
    checksVersion: () => true,
    *run(context) {
      const { target, project } = context;
      const unresolvedCents = getUnresolvedCents(target);
      if (unresolvedCents === 0) {
        throw new DomainError(
          'exception_resolved',
          `payment exception ${target.id} is already resolved`,
        );
      }
      const fields = yield* resolve(context, unresolvedCents);
      const exception = reviseException(context, target, fields);
      addAuditEntry(context, auditAction, {
        receiptNo: target.temporaryReceiptNo,
        amount: formatNeutralMoney(
          unresolvedCents - getUnresolvedCents(exception),
          project.currency,
        ),
      });
      return exception;
    },
  });

/** Moves `amountCents` of the target exception to the account `residentId`: to `bills`, and the rest to credit. */
function* postHeldMoney(context, residentId, amountCents, bills) {
  const { records, target, createId } = context;
  const money = {
    id: createId(),
    amountCents,
    method: target.method,
    reference: target.temporaryReceiptNo,
    collectorId: target.collectorId,
    paidOn: target.paidOn,
    exceptionId: target.id,
  };
  const resident = yield* records.getReferenced(
    'residents',
    residentId,
    'residentId',
  );
  yield* postReceipt(context, resident, money, bills);
  return { appliedCents: target.appliedCents + amountCents };
}

/** Pays as much of a bill as the exception covers. A surplus stays open. */
export const applyException = defineResolution({
  name: 'applyException',
  path: '/payment-exceptions/:id/apply',
  auditAction: 'exceptionApplied',
  schema: defineObjectField({ billId: defineIdField().required() }),
  *resolve(context, unresolvedCents) {
    const { records, payload, project } = context;
    const bill = yield* records.getReferenced(
      'bills',
      payload.billId,
      'billId',
    );
    assertWithinBalance([bill], 1, cents =>
      formatNeutralMoney(cents, project.currency),
    );
    const amountCents = Math.min(unresolvedCents, getBalanceCents(bill));
    return yield* postHeldMoney(context, bill.residentId, amountCents, [bill]);
  },
});

export const creditException = defineResolution({
  name: 'creditException',
  path: '/payment-exceptions/:id/credit',
  auditAction: 'exceptionCredited',
  schema: defineObjectField({ residentId: defineIdField() }),
  *resolve(context, unresolvedCents) {
    const residentId = context.payload.residentId ?? context.target.residentId;
    if (!residentId) {
      throw createFieldError(
        'required',
        'residentId',
        `residentId is required: exception ${context.target.id} has none`,
      );
    }
    return yield* postHeldMoney(context, residentId, unresolvedCents, []);
  },
});

/** `paidById` is the member who pays the money out, by default the one who took it. */
export const refundException = defineResolution({
  name: 'refundException',
  path: '/payment-exceptions/:id/refund',
  auditAction: 'exceptionRefunded',
  schema: defineObjectField({
    note: defineTextField(500),
    paidById: defineIdField(),
  }),
  *resolve(context, unresolvedCents) {
    const { records, target, payload, createId } = context;
    const { note = null } = payload;
    const collectorId = payload.paidById ?? target.collectorId;
    yield* records.getReferenced('members', collectorId, 'paidById');
    const resident = yield* records.get('residents', target.residentId);
    yield* insertReceipt(context, {
      id: createId(),
      ...(yield* describePayer(context, resident)),
      kind: 'refund',
      amountCents: -unresolvedCents,
      postedCents: 0,
      method: target.method,
      reference: target.temporaryReceiptNo,
      collectorId,
      exceptionId: target.id,
      reason: note,
    });
    return {
      refundedCents: target.refundedCents + unresolvedCents,
      refundNote: note,
      refundHandoverId: null,
    };
  },
});
