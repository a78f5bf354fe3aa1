import { createFieldError, DomainError } from '../core/errors.js';
import { getLatest } from '../core/time.js';
import { findMemberIds, getActiveMember } from '../projects/members.js';
import { remindOfOrder } from './deadlines.js';
import { EVENT_RULES } from './rules.js';

export const createEvent = (
  { createId, actor, at, receivedAt },
  orderId,
  fields,
) => ({
  id: createId(),
  orderId,
  actorId: actor.id,
  text: null,
  photoKeys: [],
  at,
  receivedAt,
  ...fields,
});

/** Returns the order's events, oldest first, with `event` at the position of its time. */
export function insertEvent({ events }, event) {
  if (events.some(({ id }) => id === event.id)) {
    throw new DomainError('duplicate', `event ${event.id} is already recorded`);
  }
  return [
    ...events.filter(({ at }) => at <= event.at),
    event,
    ...events.filter(({ at }) => at > event.at),
  ];
}

function assertEventContent({ kind, text, photoKeys, assigneeId }) {
  if (kind === 'complete' && photoKeys.length === 0) {
    throw createFieldError(
      'photo_required',
      'photoKeys',
      'kind complete needs at least one of photoKeys',
    );
  }
  if (
    !text &&
    (EVENT_RULES[kind].needsText || (kind === 'note' && photoKeys.length === 0))
  ) {
    throw createFieldError('required', 'text', `kind ${kind} needs text`);
  }
  if (kind === 'assign' && !assigneeId) {
    throw createFieldError(
      'required',
      'assigneeId',
      'kind assign needs assigneeId',
    );
  }
}

function* findRecipientIds(context, order, kind) {
  if (kind === 'complete') {
    return [order.creatorId, ...(yield* findMemberIds(context, ['manager']))];
  }
  return ['assign', 'supervise', 'reject'].includes(kind)
    ? [order.assigneeId]
    : [];
}

/** Checks and applies one event of the actor's, and returns the changed order. */
export function* applyOrderEvent(
  context,
  order,
  { kind, text = null, photoKeys = [], assigneeId },
) {
  const { records, actor } = context;
  const rule = EVENT_RULES[kind];
  if (!rule.isPermitted(order, actor, { assigneeId })) {
    throw new DomainError(
      'forbidden',
      `member ${actor.id} may not ${kind} order ${order.id}`,
    );
  }
  if (!rule.from.includes(order.status)) {
    throw new DomainError(
      'invalid_transition',
      `kind ${kind} is not allowed in status ${order.status}`,
    );
  }
  assertEventContent({ kind, text, photoKeys, assigneeId });

  const at = rule.to
    ? getLatest(context.at, order.statusChangedAt)
    : context.at;
  const event = createEvent(context, order.id, { kind, text, photoKeys, at });
  const fields = { events: insertEvent(order, event) };
  if (kind === 'assign') {
    yield* getActiveMember(context, assigneeId, 'assigneeId');
    event.assigneeId = assigneeId;
    fields.assigneeId = assigneeId;
    fields.holderIds = [...new Set([...order.holderIds, assigneeId])];
  } else if (kind === 'accept') {
    fields.acceptedAt = order.acceptedAt ?? at;
  } else if (kind === 'complete') {
    Object.assign(fields, { completedAt: at, resultNote: text });
  } else if (kind === 'reject') {
    Object.assign(fields, {
      completedAt: null,
      resultNote: null,
      rejectionCount: order.rejectionCount + 1,
    });
  }
  const changed = rule.to
    ? records.revise('orders', order, {
        ...fields,
        status: rule.to,
        statusChangedAt: at,
      })
    : records.update('orders', order, fields);
  remindOfOrder(
    context,
    yield* findRecipientIds(context, changed, kind),
    kind,
    changed,
    text,
  );
  return changed;
}
