import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineObjectField,
} from '../core/fields.js';
import { hasAnyRole } from '../core/roles.js';
import { getEarliest, getLatest } from '../core/time.js';
import { applyOrderEvent } from '../orders/events.js';
import { canAddEvent } from '../orders/rules.js';
import { appendEvent } from '../orders/timeline.js';

/** The order's field for each step that follows a call. */
export const STEP_FIELDS = {
  arrived: 'contractorArrivedAt',
  restored: 'serviceRestoredAt',
};
const EVENT_KINDS = {
  arrived: 'contractor-arrived',
  restored: 'service-restored',
};

const buildClaim = member => ({ kind: 'assign', assigneeId: member.id });

export const canCallContractor = (order, member) =>
  canAddEvent(
    order,
    member,
    order.assigneeId ? { kind: 'hold' } : buildClaim(member),
  );

export const canRecordStep = (order, member) =>
  hasAnyRole(member, ['service']) || order.holderIds.includes(member.id);

/** Holds the order until `holdUntil`. The caller takes an unassigned order, so that one employee is responsible. */
export const callContractor = defineCommand({
  name: 'callContractor',
  path: '/orders/:id/contractor-calls',
  entity: 'orders',
  schema: defineObjectField({
    contractorId: defineIdField().required(),
    holdUntil: defineInstantField().required(),
  }),
  *run(context) {
    const { records, target, payload, actor, at } = context;
    const { contractorId, holdUntil } = payload;
    const { name } = yield* records.getReferenced(
      'contractors',
      contractorId,
      'contractorId',
    );
    const assigned =
      target.status === 'New'
        ? yield* applyOrderEvent(context, target, buildClaim(actor))
        : target;
    const held = yield* applyOrderEvent(
      context,
      appendEvent(context, assigned, { kind: 'contractor-called', text: name }),
      { kind: 'hold', holdReason: 'contractor', holdUntil },
    );
    // The time to arrive counts from the first call to a contractor.
    return records.update(
      'orders',
      held,
      contractorId === target.contractorId
        ? {
            contractorCalledAt: getEarliest(target.contractorCalledAt, at),
            serviceRestoredAt:
              target.serviceRestoredAt > at ? target.serviceRestoredAt : null,
          }
        : {
            contractorId,
            contractorCalledAt: at,
            contractorArrivedAt: null,
            serviceRestoredAt: null,
          },
    );
  },
});

/** Records when the contractor arrived or service was restored, which ends the hold. The earliest report of a step counts. */
export const recordContractorStep = defineCommand({
  name: 'recordContractorStep',
  path: '/orders/:id/contractor-steps',
  entity: 'orders',
  schema: defineObjectField({
    step: defineEnumField(Object.keys(STEP_FIELDS)).required(),
    happenedAt: defineInstantField(),
  }),
  *run(context) {
    const { records, target, payload, actor } = context;
    const { step, happenedAt } = payload;
    if (!canRecordStep(target, actor)) {
      throw new DomainError(
        'forbidden',
        `member ${actor.id} may not record step ${step} of order ${target.id}`,
      );
    }
    if (!target.contractorCalledAt) {
      throw new DomainError(
        'contractor_not_called',
        `order ${target.id} has no contractorCalledAt`,
      );
    }
    const at = getLatest(
      target.contractorCalledAt,
      getEarliest(happenedAt ?? context.at, context.at),
    );
    const field = STEP_FIELDS[step];
    if (target[field] && target[field] <= at) {
      return target;
    }
    const order = appendEvent(
      context,
      records.update('orders', target, { [field]: at }),
      {
        kind: EVENT_KINDS[step],
        at,
      },
    );
    const resumption = { kind: 'resume' };
    return step === 'restored' &&
      order.holdReason === 'contractor' &&
      canAddEvent(order, actor, resumption)
      ? yield* applyOrderEvent(context, order, resumption)
      : order;
  },
});
