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
/** The default of a project's `dueHours`. */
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
export const FINAL_STATUSES = ['Verified', 'Cancelled'];
export const DISPATCHER_ROLES = ['manager', 'service'];
export const HOLD_REASONS = ['resident', 'part', 'contractor'];
export const SCORES = [1, 2, 3, 4, 5];
export const MAX_LOW_SCORE = 2;
export const VISIT_REMINDER_LEAD_MS = HOUR_MS / 2;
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

export const getDueAt = ({ createdAt, priority, dueHours }) =>
  addMilliseconds(createdAt, dueHours[priority] * HOUR_MS);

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

/** The orders that no hold keeps from deadline reminders at `now`. */
export const buildUnsilencedFilter = now => ({
  or: [{ silencedUntil: null }, { silencedUntil: { lt: now } }],
});

/** The overdue orders, and the near-due ones that no hold silences. */
export const buildSupervisionFilter = now => ({
  ...buildNearDueFilter(now),
  or: [buildOverdueFilter(now), buildUnsilencedFilter(now)],
});

/** The orders that are on hold at `now`. */
export const buildWaitingFilter = now => ({
  status: { in: OPEN_STATUSES },
  holdUntil: { gte: now },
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

export const canMergeOrder = (order, member) =>
  STATUS_GROUPS.pending.includes(order.status) &&
  hasAnyRole(member, ['service']);

/** A clerk never bills their own work. */
export const canConfirmCharge = (order, member) =>
  isManager(member) ||
  (member.roles.includes('service') && !isAssignee(order, member));

/** The verified orders whose charge the office has neither billed nor waived. */
export const UNBILLED_FILTER = {
  status: 'Verified',
  isChargeable: true,
  billId: null,
};
export const isUnbilled = createPredicate(UNBILLED_FILTER);

const SCHEDULING_RULE = {
  from: OPEN_STATUSES,
  isPermitted: (order, member) =>
    isAssignee(order, member) || hasAnyRole(member, ['service']),
  acceptsLateArrival: true,
};

const CHARGE_RULE = {
  from: ['Verified'],
  isPending: isUnbilled,
  isPermitted: canConfirmCharge,
};

/**
 * By event kind: the statuses that allow it (`from`) and a further condition (`isPending`),
 * the status that it leads `to`, and who may add it. With `acceptsLateArrival`, it is also
 * allowed if it was at the time of the action.
 */
export const EVENT_RULES = {
  assign: {
    from: OPEN_STATUSES,
    to: 'Assigned',
    isPermitted: (order, member, { assigneeId }) =>
      canAssignOrder(order, member) ||
      (assigneeId === member.id && canClaimOrder(order, member)),
    requiredFields: ['assigneeId'],
  },
  accept: { from: ['Assigned'], to: 'Accepted', isPermitted: isAssignee },
  start: { from: ['Accepted'], to: 'InProgress', isPermitted: isAssignee },
  complete: {
    from: ['InProgress'],
    to: 'Completed',
    isPermitted: isAssignee,
    requiredFields: ['text'],
  },
  verify: { from: ['Completed'], to: 'Verified', isPermitted: canReview },
  reject: {
    from: ['Completed'],
    to: 'InProgress',
    isPermitted: canReview,
    requiredFields: ['text'],
  },
  cancel: {
    from: STATUS_GROUPS.pending,
    to: 'Cancelled',
    isPermitted: canAdminister,
    requiredFields: ['text'],
  },
  note: { from: Object.values(STATUS_GROUPS).flat(), isPermitted: () => true },
  supervise: {
    from: OPEN_STATUSES,
    isPermitted: (_order, member) => isManager(member),
    requiredFields: ['text'],
  },
  schedule: { ...SCHEDULING_RULE, requiredFields: ['visitFrom', 'visitTo'] },
  'nobody-home': SCHEDULING_RULE,
  hold: { ...SCHEDULING_RULE, requiredFields: ['holdReason', 'holdUntil'] },
  resume: SCHEDULING_RULE,
  'add-caller': {
    // A clerk's device may not have received the completion yet.
    from: [...OPEN_STATUSES, 'Completed'],
    followsMerge: true,
    isPermitted: (order, member) =>
      hasAnyRole(member, ['service']) ||
      (!order.mergedIntoId &&
        (isAssignee(order, member) || order.creatorId === member.id)),
    acceptsLateArrival: true,
    requiredFields: ['residentName'],
  },
  rate: {
    from: ['Completed', 'Verified'],
    isPermitted: (order, member) =>
      hasAnyRole(member, ['service']) && !isAssignee(order, member),
    acceptsLateArrival: true,
  },
  'confirm-charge': CHARGE_RULE,
  'waive-charge': { ...CHARGE_RULE, requiredFields: ['text'] },
};

/** Whether the state of `order` allows the events of `rule`. */
export const isInState = (order, { from, isPending, followsMerge }) =>
  (from.includes(order.status) && (!isPending || isPending(order))) ||
  Boolean(followsMerge && order.mergedIntoId);

export function canAddEvent(order, member, event) {
  const rule = EVENT_RULES[event.kind];
  return isInState(order, rule) && rule.isPermitted(order, member, event);
}
