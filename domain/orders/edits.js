import { DomainError } from '../core/errors.js';
import { findMemberIds } from '../projects/members.js';
import { getDeadlineFields } from './deadlines.js';
import { appendEvent } from './events.js';
import { remindOfOrder } from './reminders.js';
import {
  canChangePriority,
  canEditOrder,
  DISPATCHER_ROLES,
  getDeadlineState,
  isOrderOpen,
} from './rules.js';
import { getPhoneDigits } from './search.js';

const LOCATION_FIELDS = ['locationText', 'areaId', 'unitId', 'deviceId'];

/** Reminds the assignee of an urgent order, or those who dispatch it if it has none. */
export function* remindOfUrgency(context, order) {
  if (order.assigneeId) {
    remindOfOrder(context, [order.assigneeId], 'escalate', order);
  } else {
    const dispatcherIds = yield* findMemberIds(context, DISPATCHER_ROLES);
    remindOfOrder(context, dispatcherIds, 'urgent', order);
  }
}

function assertCanEdit(order, actor, { priority = order.priority }) {
  if (!isOrderOpen(order)) {
    throw new DomainError(
      'invalid_transition',
      `an order in status ${order.status} cannot be edited`,
    );
  }
  if (!canEditOrder(order, actor)) {
    throw new DomainError(
      'forbidden',
      `member ${actor.id} may not edit order ${order.id}`,
    );
  }
  if (priority !== order.priority && !canChangePriority(actor)) {
    throw new DomainError(
      'forbidden',
      `roles [${actor.roles}] may not change priority`,
    );
  }
}

function* recordPriority(context, order) {
  const { priority } = order;
  const deadline = getDeadlineFields(order.createdAt, priority);
  const state = getDeadlineState({ ...order, ...deadline }, context.at);
  if (priority === 'urgent') {
    yield* remindOfUrgency(context, order);
  }
  return appendEvent(
    context,
    context.records.update('orders', order, {
      ...deadline,
      remindedState: state === order.remindedState ? state : null,
    }),
    { kind: 'priority', priority },
  );
}

/** Checks and applies the actor's `edits`. A new type, priority or location enters the timeline. */
export function* applyOrderEdit(context, previous, edits) {
  const { records, actor } = context;
  assertCanEdit(previous, actor, edits);
  if (edits.areaId) {
    yield* records.getReferenced('areas', edits.areaId, 'areaId');
  }
  let order = records.revise('orders', previous, {
    ...edits,
    residentPhoneDigits: getPhoneDigits(
      { ...previous, ...edits }.residentPhone,
    ),
  });
  const isChanged = field => order[field] !== previous[field];
  if (isChanged('type')) {
    order = appendEvent(context, order, {
      kind: 'retype',
      type: order.type,
      previousType: previous.type,
    });
  }
  if (isChanged('priority')) {
    order = yield* recordPriority(context, order);
  }
  if (LOCATION_FIELDS.some(isChanged)) {
    order = appendEvent(context, order, {
      kind: 'move',
      ...Object.fromEntries(LOCATION_FIELDS.map(name => [name, order[name]])),
    });
    remindOfOrder(
      context,
      [order.assigneeId],
      'move',
      order,
      order.locationText,
    );
  }
  return order;
}
