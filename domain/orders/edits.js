import { DomainError } from '../core/errors.js';
import { findMemberIds } from '../projects/members.js';
import { getResidentFields } from './callers.js';
import { updateSchedule } from './deadlines.js';
import { remindOfOrder } from './reminders.js';
import {
  canChangePriority,
  canEditOrder,
  DISPATCHER_ROLES,
  getDueAt,
  isOrderOpen,
} from './rules.js';
import { appendEvent } from './timeline.js';

const RESIDENT_FIELDS = ['residentName', 'residentPhone', 'unitId'];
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

/** Records that `order` has just got its priority, and replays its deadline. */
export function* recordPriority(context, order) {
  const { priority } = order;
  if (priority === 'urgent') {
    yield* remindOfUrgency(context, order);
  }
  return updateSchedule(
    context,
    appendEvent(context, order, { kind: 'priority', priority }),
  );
}

/** Checks and applies the actor's `edits`. A new type, priority or location enters the timeline. */
export function* applyOrderEdit(context, previous, edits) {
  const { records, actor } = context;
  assertCanEdit(previous, actor, edits);
  if (edits.areaId) {
    yield* records.getReferenced('areas', edits.areaId, 'areaId');
  }
  let order = records.revise('orders', previous, edits);
  const isChanged = field => order[field] !== previous[field];
  if (RESIDENT_FIELDS.some(isChanged)) {
    order = records.update('orders', order, getResidentFields(order));
  }
  if (isChanged('type')) {
    order = appendEvent(context, order, {
      kind: 'retype',
      type: order.type,
      previousType: previous.type,
    });
  }
  if (isChanged('priority')) {
    order = yield* recordPriority(
      context,
      records.update('orders', order, { originalDueAt: getDueAt(order) }),
    );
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
