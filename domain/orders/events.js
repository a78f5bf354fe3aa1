import { createFieldError, DomainError } from '../core/errors.js';
import { isManager } from '../core/roles.js';
import { getLatest } from '../core/time.js';
import { findMemberIds, getActiveMember } from '../projects/members.js';
import { addCaller, addScore, getCallBackResetFields } from './callers.js';
import { billVerifiedOrder, raiseBill, waiveCharge } from './charges.js';
import { resolveCosts } from './costs.js';
import { assertEndTime, updateSchedule } from './deadlines.js';
import { remindOfOrder } from './reminders.js';
import { canAddEvent, EVENT_RULES, isInState } from './rules.js';
import { createEvent, getOrderAt, insertEvent } from './timeline.js';

export const MAX_NOTE_COUNT = 1000;

const ASSIGNEE_REMINDER_KINDS = [
  'assign',
  'note',
  'supervise',
  'reject',
  'cancel',
  'schedule',
  'hold',
  'resume',
];

function assertEventContent(payload) {
  const { kind, text, photoKeys } = payload;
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
  const requiredFields =
    kind === 'note' && photoKeys.length === 0
      ? ['text']
      : EVENT_RULES[kind].requiredFields;
  const missingField = requiredFields?.find(field => !payload[field]);
  if (missingField) {
    throw createFieldError(
      'required',
      missingField,
      `kind ${kind} needs ${missingField}`,
    );
  }
}

/** Bounds an order's size. The events that close it are always accepted. */
function assertNoteCount({ id, events }, { kind }) {
  const isBounded = name =>
    EVENT_RULES[name] && !EVENT_RULES[name].to && !EVENT_RULES[name].isPending;
  if (
    isBounded(kind) &&
    events.filter(event => isBounded(event.kind)).length >= MAX_NOTE_COUNT
  ) {
    throw new DomainError(
      'too_many_notes',
      `order ${id} already has ${MAX_NOTE_COUNT} notes`,
      { details: { max: MAX_NOTE_COUNT } },
    );
  }
}

function assertEventAllowed({ actor, at }, order, payload) {
  const { kind } = payload;
  const rule = EVENT_RULES[kind];
  if (
    rule.acceptsLateArrival &&
    at >= order.createdAt &&
    canAddEvent(getOrderAt(order, at), actor, payload)
  ) {
    return;
  }
  if (!rule.isPermitted(order, actor, payload)) {
    throw new DomainError(
      'forbidden',
      `member ${actor.id} may not ${kind} order ${order.id}`,
    );
  }
  if (!isInState(order, rule)) {
    throw new DomainError(
      'invalid_transition',
      `kind ${kind} is not allowed in status ${order.status}`,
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
  return ASSIGNEE_REMINDER_KINDS.includes(kind) ? [order.assigneeId] : [];
}

// By event kind: the order's fields that it sets besides the status.
const EVENT_EFFECTS = {
  assign: (order, { assigneeId }) => ({
    assigneeId,
    holderIds: [...new Set([...order.holderIds, assigneeId])],
    isVisitReminded: false,
  }),
  unassign: () => ({ assigneeId: null }),
  accept: (order, { at }) => ({ acceptedAt: order.acceptedAt ?? at }),
  complete: (order, { at, text }) => ({
    ...getCallBackResetFields({ ...order, completedAt: at }),
    completedAt: at,
    resultNote: text,
  }),
  reject: order => ({
    ...getCallBackResetFields({ ...order, completedAt: null }),
    completedAt: null,
    resultNote: null,
    rejectionCount: order.rejectionCount + 1,
  }),
};

/** Adds an event without checking it, moves the order to `status` if given, and returns the order. */
export function* recordOrderEvent(context, order, eventFields, status) {
  const { records } = context;
  const at = status ? getLatest(context.at, order.statusChangedAt) : context.at;
  const event = createEvent(context, order.id, { at, ...eventFields });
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
  return updateSchedule(context, changed);
}

/** Records the kind, text and photos of `payload`, with further `fields`. */
const recordPayload = (context, order, { kind, text, photoKeys }, fields) =>
  recordOrderEvent(
    context,
    order,
    { kind, text, photoKeys, ...fields },
    EVENT_RULES[kind].to,
  );

// By event kind, where `recordPayload` alone is not enough. Each returns the changed order.
const EVENT_HANDLERS = {
  *assign(context, order, payload) {
    const { assigneeId, text, photoKeys } = payload;
    if (assigneeId === order.assigneeId) {
      return text || photoKeys.length > 0
        ? yield* recordPayload(context, order, { ...payload, kind: 'note' })
        : order;
    }
    yield* getActiveMember(context, assigneeId, 'assigneeId');
    remindOfOrder(context, [order.assigneeId], 'reassign', order);
    return yield* recordPayload(context, order, payload, { assigneeId });
  },

  note: (context, order, payload) =>
    recordPayload(
      context,
      order,
      payload,
      payload.isFinishedWork && {
        isFinishedWork: true,
        costLines: payload.costLines ?? [],
      },
    ),

  *complete(context, order, payload) {
    const costs = yield* resolveCosts(context, order, payload);
    return yield* recordPayload(
      context,
      context.records.update('orders', order, costs),
      payload,
      { costLines: costs.costLines },
    );
  },

  *verify(context, order, payload) {
    const verified = yield* recordPayload(context, order, payload);
    return yield* billVerifiedOrder(context, verified);
  },

  *reject(context, order, payload) {
    const rejected = yield* recordPayload(context, order, payload);
    const assignee = yield* context.records.get('members', order.assigneeId);
    return assignee?.status === 'removed'
      ? yield* unassignOrder(context, rejected)
      : rejected;
  },

  schedule(context, order, payload) {
    const { visitFrom, visitTo } = payload;
    assertEndTime(context, payload, 'visitTo', visitFrom);
    return recordPayload(context, order, payload, {
      visitFrom,
      visitTo,
      isByManager: isManager(context.actor),
    });
  },

  hold(context, order, payload) {
    const { holdUntil, holdReason } = payload;
    assertEndTime(context, payload, 'holdUntil');
    return recordPayload(context, order, payload, {
      holdUntil,
      holdReason,
      isByManager: isManager(context.actor),
    });
  },

  *'add-caller'(context, order, payload) {
    if (payload.unitId) {
      yield* context.records.getReferenced('units', payload.unitId, 'unitId');
    }
    const survivor = yield* getSurvivingOrder(context, order);
    addCaller(context, survivor, { ...payload, callerId: undefined });
    return yield* context.records.get('orders', order.id);
  },

  rate: addScore,

  *'confirm-charge'(context, order, payload) {
    const billed = yield* raiseBill(context, order, payload.residentId);
    return yield* recordPayload(context, billed, payload);
  },

  'waive-charge': (context, order, payload) =>
    recordPayload(context, waiveCharge(context, order), payload),
};

/** Follows `mergedIntoId` to the order that holds the callers of `order`. */
export function* getSurvivingOrder(context, order) {
  const target =
    order.mergedIntoId &&
    (yield* context.records.get('orders', order.mergedIntoId));
  return target ? yield* getSurvivingOrder(context, target) : order;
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
export function applyOrderEvent(
  context,
  order,
  { text = null, photoKeys = [], ...fields },
) {
  const payload = { ...fields, text, photoKeys };
  assertEventAllowed(context, order, payload);
  assertEventContent(payload);
  assertNoteCount(order, payload);
  return (EVENT_HANDLERS[payload.kind] ?? recordPayload)(
    context,
    order,
    payload,
  );
}
