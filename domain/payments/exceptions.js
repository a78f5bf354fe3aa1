import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { formatNeutralMoney } from '../money/money.js';
import { insertPayment } from './payments.js';
import {
  FEE_ROLES,
  getBalanceCents,
  getUnresolvedCents,
} from '../billing/rules.js';

/** Money that a collector took and the server could not apply to its bill. */
export const paymentExceptions = defineEntity({
  name: 'paymentExceptions',
  path: '/payment-exceptions',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: exception =>
    exception.status === 'resolved' &&
    exception.handoverId &&
    (exception.refundedCents === 0 || exception.refundHandoverId)
      ? exception.updatedAt
      : null,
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

export function* insertException(context, bill, fields) {
  const { records, project, actor, at, receivedAt } = context;
  addReminders(context, yield* findMemberIds(context, ['manager']), {
    kind: 'payment-exception',
    entity: 'paymentExceptions',
    recordId: fields.id,
    text: actor.name,
    details: {
      amount: formatNeutralMoney(fields.amountCents, project.currency),
    },
  });
  return records.insert('paymentExceptions', {
    ...fields,
    billId: bill?.id ?? null,
    unitId: bill?.unitId ?? null,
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

/** Defines a command whose `resolve(context, unresolvedCents)` returns the exception's changed fields. */
const defineResolution = ({ auditAction, resolve, ...definition }) =>
  defineCommand({
    ...definition,
    entity: 'paymentExceptions',
    roles: ['manager'],
    checksVersion: () => true,
    *run(context) {
      const { records, target, project, at } = context;
      const unresolvedCents = getUnresolvedCents(target);
      if (unresolvedCents === 0) {
        throw new DomainError(
          'exception_resolved',
          `payment exception ${target.id} is already resolved`,
        );
      }
      const fields = yield* resolve(context, unresolvedCents);
      const remainingCents = getUnresolvedCents({ ...target, ...fields });
      addAuditEntry(context, auditAction, {
        receiptNo: target.temporaryReceiptNo,
        amount: formatNeutralMoney(
          unresolvedCents - remainingCents,
          project.currency,
        ),
      });
      return records.revise('paymentExceptions', target, {
        ...fields,
        ...(remainingCents === 0 && { status: 'resolved', resolvedAt: at }),
      });
    },
  });

/** Pays as much of a bill as the exception covers. A surplus stays open. */
export const applyException = defineResolution({
  name: 'applyException',
  path: '/payment-exceptions/:id/apply',
  auditAction: 'exceptionApplied',
  schema: defineObjectField({ billId: defineIdField().required() }),
  *resolve(context, unresolvedCents) {
    const { records, target, payload, createId } = context;
    const bill = yield* records.getReferenced(
      'bills',
      payload.billId,
      'billId',
    );
    const payment = yield* insertPayment(context, bill, {
      id: createId(),
      // A bill without a balance is offered the whole amount, and rejects it.
      amountCents:
        Math.min(unresolvedCents, getBalanceCents(bill)) || unresolvedCents,
      method: target.method,
      reference: target.temporaryReceiptNo,
      collectorId: target.collectorId,
      paidOn: target.paidOn,
      exceptionId: target.id,
    });
    return { appliedCents: target.appliedCents + payment.amountCents };
  },
});

export const refundException = defineResolution({
  name: 'refundException',
  path: '/payment-exceptions/:id/refund',
  auditAction: 'exceptionRefunded',
  schema: defineObjectField({ note: defineTextField(500) }),
  *resolve({ payload }, unresolvedCents) {
    return { refundedCents: unresolvedCents, refundNote: payload.note ?? null };
  },
});
