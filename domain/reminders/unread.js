import { isTaskOpen } from '../checks/rules.js';
import { isOrderOpen } from '../orders/rules.js';

/** An order that returns to `status` causes a new reminder, so the earlier one stays read. */
const requireStatus = status => (order, reminder) =>
  order.status === status && order.statusChangedAt <= reminder.createdAt;

/** A deadline concerns neither a former assignee, nor anyone once `field` has moved past the reminder. */
const requireDeadline =
  field =>
  (order, { userId, createdAt, details }) =>
    isOrderOpen(order) &&
    order[field] <= createdAt &&
    (details.isManager ||
      order.assigneeId === userId ||
      !order.holderIds.includes(userId));

const requireAssignment = (order, { userId }) =>
  isOrderOpen(order) && order.assigneeId === userId;

const requireRosteredRun = ({ startedAt, rosteredGuardIds }, { userId }) =>
  !startedAt && rosteredGuardIds.includes(userId);

// By reminder kind: whether the record still needs the action that the reminder asks for.
const PENDING_PREDICATES = {
  urgent: requireStatus('New'),
  assign: requireStatus('Assigned'),
  reject: requireStatus('InProgress'),
  complete: requireStatus('Completed'),
  'near-due': requireDeadline('nearDueAt'),
  overdue: requireDeadline('dueAt'),
  escalate: requireAssignment,
  move: requireAssignment,
  schedule: requireAssignment,
  hold: requireAssignment,
  resume: requireAssignment,
  visit: ({ visitFrom }) => Boolean(visitFrom),
  'hold-end': isOrderOpen,
  'patrol-due': requireRosteredRun,
  'patrol-assign': requireRosteredRun,
  'check-assign': isTaskOpen,
  'check-overdue': isTaskOpen,
  'document-expiring': ({ closedAt }) => !closedAt,
  'document-expired': ({ closedAt }) => !closedAt,
  'round-assign': ({ closedAt }) => !closedAt,
  'round-overdue': ({ closedAt }) => !closedAt,
  'key-overdue': ({ status }) => status === 'open',
  'payment-exception': ({ status }) => status === 'open',
};

/**
 * A reminder that asks for an action counts as read once anyone has taken it.
 * `record` is the reminder's record, or undefined if the member no longer sees it.
 */
export function isReminderUnread(reminder, record) {
  const isPending = PENDING_PREDICATES[reminder.kind];
  return (
    !reminder.readAt &&
    (!isPending || (record !== undefined && isPending(record, reminder)))
  );
}
