import { createPredicate } from '../core/query.js';
import { hasAnyRole, isManager } from '../core/roles.js';
import { addMilliseconds, getElapsedMs, HOUR_MS } from '../core/time.js';

export const ORDER_TYPES = [
  'repair',
  'complaint',
  'public-area',
  'equipment-repair',
  'quality-rectify',
];
export const DUE_HOURS = { low: 72, normal: 24, urgent: 2 };
export const PRIORITIES = Object.keys(DUE_HOURS);
export const STATUS_GROUPS = {
  pending: ['New', 'Assigned'],
  'in-progress': ['Accepted', 'InProgress'],
  done: ['Completed', 'Verified', 'Cancelled'],
};
export const OPEN_STATUSES = [
  ...STATUS_GROUPS.pending,
  ...STATUS_GROUPS['in-progress'],
];
export const DISPATCHER_ROLES = ['manager', 'service'];
const NEAR_DUE_FRACTION = 0.2;

const DEFAULT_TYPES = {
  service: 'complaint',
  quality: 'quality-rectify',
  security: 'public-area',
};

/** The type of order that `member` most often reports. */
export const getDefaultOrderType = member =>
  (member.roles.length === 1 && DEFAULT_TYPES[member.roles[0]]) || 'repair';

export const isOrderOpen = order => OPEN_STATUSES.includes(order.status);

export const getDueAt = (createdAt, priority) =>
  addMilliseconds(createdAt, DUE_HOURS[priority] * HOUR_MS);

export const getNearDueAt = ({ createdAt, dueAt }) =>
  addMilliseconds(dueAt, -NEAR_DUE_FRACTION * getElapsedMs(createdAt, dueAt));

/** The orders that are overdue at `now`. Every list, counter, job and report uses this filter. */
export const buildOverdueFilter = now => ({
  status: { in: OPEN_STATUSES },
  dueAt: { lt: now },
});

/** The orders that are near due or overdue at `now`. */
export const buildNearDueFilter = now => ({
  status: { in: OPEN_STATUSES },
  nearDueAt: { lt: now },
});

/** Returns 'overdue', 'near-due' or 'on-time' for an open order, otherwise null. */
export function getDeadlineState(order, now) {
  if (!isOrderOpen(order)) {
    return null;
  }
  if (createPredicate(buildOverdueFilter(now))(order)) {
    return 'overdue';
  }
  return createPredicate(buildNearDueFilter(now))(order)
    ? 'near-due'
    : 'on-time';
}

const isAssignee = (order, member) => order.assigneeId === member.id;
const canReview = (order, member) =>
  isManager(member) || order.creatorId === member.id;
const canAdminister = (order, member) =>
  hasAnyRole(member, ['service']) || order.creatorId === member.id;

export const canAssignOrder = (order, member) =>
  hasAnyRole(
    member,
    order.type === 'quality-rectify' ? ['service', 'quality'] : ['service'],
  );

export const canClaimOrder = (order, member) =>
  order.status === 'New' && member.roles.includes('repair');

export const canEditOrder = (order, member) =>
  isOrderOpen(order) && canAdminister(order, member);

export const canChangePriority = member => hasAnyRole(member, ['service']);

export const canReadAllResidents = member => hasAnyRole(member, ['service']);

/** By event kind: the statuses that allow it, the status that it leads to, and who may add it. */
export const EVENT_RULES = {
  assign: {
    from: OPEN_STATUSES,
    to: 'Assigned',
    isPermitted: (order, member, { assigneeId }) =>
      canAssignOrder(order, member) ||
      (assigneeId === member.id && canClaimOrder(order, member)),
  },
  accept: { from: ['Assigned'], to: 'Accepted', isPermitted: isAssignee },
  start: { from: ['Accepted'], to: 'InProgress', isPermitted: isAssignee },
  complete: {
    from: ['InProgress'],
    to: 'Completed',
    isPermitted: isAssignee,
    needsText: true,
  },
  verify: { from: ['Completed'], to: 'Verified', isPermitted: canReview },
  reject: {
    from: ['Completed'],
    to: 'InProgress',
    isPermitted: canReview,
    needsText: true,
  },
  cancel: {
    from: STATUS_GROUPS.pending,
    to: 'Cancelled',
    isPermitted: canAdminister,
    needsText: true,
  },
  note: { from: Object.values(STATUS_GROUPS).flat(), isPermitted: () => true },
  supervise: {
    from: OPEN_STATUSES,
    isPermitted: (_order, member) => isManager(member),
    needsText: true,
  },
};

export function canAddEvent(order, member, event) {
  const { from, isPermitted } = EVENT_RULES[event.kind];
  return from.includes(order.status) && isPermitted(order, member, event);
}
