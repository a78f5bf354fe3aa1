import { createFieldError, DomainError } from '../core/errors.js';
import { getLatest } from '../core/time.js';
import { findMemberIds, getActiveMember } from '../projects/members.js';
import { remindOfOrder } from './reminders.js';
import { EVENT_RULES } from './rules.js';

export const MAX_NOTE_COUNT = 1000;

export const createEvent = (
  { createId, actor, at, receivedAt },
  orderId,
  { photoKeys, ...fields },
) => ({
  id: createId(),
  orderId,
  actorId: actor?.id ?? null,
  text: null,
  photoKeys: [...new Set(photoKeys)],
  at,
  receivedAt,
  ...fields,
});

/** Returns the order's events, oldest first, with `event` at the position of its time. */
function insertEvent({ events }, event) {
  if (events.some(({ id }) => id === event.id)) {
    throw new DomainError('duplicate', `event ${event.id} is already recorded`);
  }
  return [
    ...events.filter(({ at }) => at <= event.at),
    event,
    ...events.filter(({ at }) => at > event.at),
  ];
}

/** Adds an event that changes no status and reminds nobody, and returns the order. */
export const appendEvent = (context, order, eventFields) =>
  context.records.update('orders', order, {
    events: insertEvent(order, createEvent(context, order.id, eventFields)),
  });

function assertEventContent({ kind, text, photoKeys, assigneeId }) {
  if (kind === 'complete' && photoKeys.length === 0) {
    throw new DomainError(
      'photo_required',
      'kind complete needs at least one of photoKeys',
      {
        fields: {
          photoKeys: { code: 'photo_required' },
          ...(!text && { text: { code: 'required' } }),
        },
      },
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

/** Bounds an order's size. A change of status is always accepted, so that the order can be closed. */
function assertNoteCount({ id, events }) {
  const isNote = ({ kind }) => EVENT_RULES[kind] && !EVENT_RULES[kind].to;
  if (events.filter(isNote).length >= MAX_NOTE_COUNT) {
    throw new DomainError(
      'too_many_notes',
      `order ${id} already has ${MAX_NOTE_COUNT} notes`,
      { details: { max: MAX_NOTE_COUNT } },
    );
  }
}

function* findRecipientIds(context, order, kind) {
  if (kind === 'finished-work') {
    return [order.assigneeId, ...(yield* findMemberIds(context, ['manager']))];
  }
  if (kind === 'complete') {
    return [order.creatorId, ...(yield* findMemberIds(context, ['manager']))];
  }
  // Clerks dispatch orders, so they are reminded of one that has no assignee.
  if (kind === 'supervise' && !order.assigneeId) {
    return yield* findMemberIds(context, ['service']);
  }
  return ['assign', 'note', 'supervise', 'reject', 'cancel'].includes(kind)
    ? [order.assigneeId]
    : [];
}

// By event kind: the order's fields that it sets besides the status.
const EVENT_EFFECTS = {
  assign: (order, { assigneeId }) => ({
    assigneeId,
    holderIds: [...new Set([...order.holderIds, assigneeId])],
  }),
  unassign: () => ({ assigneeId: null }),
  accept: (order, { at }) => ({ acceptedAt: order.acceptedAt ?? at }),
  complete: (_order, { at, text }) => ({ completedAt: at, resultNote: text }),
  reject: order => ({
    completedAt: null,
    resultNote: null,
    rejectionCount: order.rejectionCount + 1,
  }),
};

/** Adds an event without checking it, moves the order to `status` if given, and returns the order. */
export function* recordOrderEvent(context, order, eventFields, status) {
  const { records } = context;
  const at = status ? getLatest(context.at, order.statusChangedAt) : context.at;
  const event = createEvent(context, order.id, { ...eventFields, at });
  const events = insertEvent(order, event);
  const changed = status
    ? records.revise('orders', order, {
        ...EVENT_EFFECTS[event.kind]?.(order, event),
        events,
        status,
        statusChangedAt: at,
      })
    : records.update('orders', order, { events });
  const kind = event.isFinishedWork ? 'finished-work' : event.kind;
  const recipientIds = yield* findRecipientIds(context, changed, kind);
  remindOfOrder(context, recipientIds, kind, changed, event.text);
  return changed;
}

/** Makes the order of a removed assignee New, so that it is dispatched again. */
export const unassignOrder = (context, order) =>
  recordOrderEvent(
    context,
    order,
    { kind: 'unassign', assigneeId: order.assigneeId },
    'New',
  );

/** Checks and applies one event of the actor's, and returns the changed order. */
export function* applyOrderEvent(
  context,
  order,
  { kind, text = null, photoKeys = [], assigneeId, isFinishedWork },
) {
  const { actor } = context;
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
  if (!rule.to) {
    assertNoteCount(order);
  }

  const eventFields = { kind, text, photoKeys };
  if (kind === 'note' && isFinishedWork) {
    eventFields.isFinishedWork = true;
  }
  if (kind === 'assign') {
    if (assigneeId === order.assigneeId) {
      return order;
    }
    yield* getActiveMember(context, assigneeId, 'assigneeId');
    eventFields.assigneeId = assigneeId;
    remindOfOrder(context, [order.assigneeId], 'reassign', order);
  }
  const changed = yield* recordOrderEvent(context, order, eventFields, rule.to);
  const assignee =
    kind === 'reject'
      ? yield* context.records.get('members', order.assigneeId)
      : null;
  return assignee?.status === 'removed'
    ? yield* unassignOrder(context, changed)
    : changed;
}
