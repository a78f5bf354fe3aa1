import { hasAnyRole, isManager } from '../core/roles.js';
import {
  addDays,
  addMilliseconds,
  getLatest,
  toLocalDate,
  WORKING_SET_MS,
} from '../core/time.js';

/** The role that does the checks of each kind. */
export const KIND_ROLES = {
  'equipment-inspection': 'repair',
  maintenance: 'repair',
  quality: 'quality',
};
export const CHECK_KINDS = Object.keys(KIND_ROLES);
export const ANSWER_TYPES = ['passfail', 'number', 'text'];
export const DEVICE_STATUSES = ['normal', 'faulty', 'retired'];
export const TASK_STATUSES = ['open', 'overdue', 'done', 'missed', 'withdrawn'];

/** The project's calendar date when the operation is processed. */
export const getToday = ({ project, receivedAt, at }) =>
  toLocalDate(receivedAt ?? at, project.timeZone);

/** The form in which device codes and categories are compared. */
export const toMatchKey = text => text.normalize('NFKC').trim().toLowerCase();

export function getNextMaintDate(device, timeZone) {
  const { status, maintIntervalDays, lastMaintAt, createdAt } = device;
  return status === 'retired' || !maintIntervalDays
    ? null
    : addDays(
        toLocalDate(lastMaintAt ?? createdAt, timeZone),
        maintIntervalDays,
      );
}

export const isMaintenanceDue = ({ nextMaintDate }, today) =>
  nextMaintDate !== null && nextMaintDate <= today;

export const isTaskOpen = ({ status }) =>
  status === 'open' || status === 'overdue';

export const getOpenStatus = (dueDate, today) =>
  dueDate < today ? 'overdue' : 'open';

/** The task's status on `today`, which an offline cache may not have received. */
export const getTaskStatus = (task, today) =>
  isTaskOpen(task) ? getOpenStatus(task.dueDate, today) : task.status;

export const canDoKind = (member, kind) =>
  hasAnyRole(member, [KIND_ROLES[kind]]);

export const canClaimTask = (task, member) =>
  !task.assigneeId && canDoKind(member, task.kind);

export const canCompleteTask = (task, member) =>
  isManager(member) ||
  task.assigneeId === member.id ||
  canClaimTask(task, member);

/** `member` with the roles that their cache may still have shown at `at`, unless they were lost before `since`. */
export function includeFormerRoles(member, at, since = '') {
  const earliestLoss = getLatest(since, addMilliseconds(at, -WORKING_SET_MS));
  const formerRoles = Object.keys(member.formerRoles).filter(
    role => member.formerRoles[role] >= earliestLoss,
  );
  return { ...member, roles: [...member.roles, ...formerRoles] };
}

/** Whether `canCompleteTask` has ever held, and so may still have held on an offline phone at `at`. */
export function wasEntitledToTask(task, { actor: member, at }) {
  const holder = includeFormerRoles(member, at, task.createdAt);
  return (
    canCompleteTask(task, holder) ||
    task.formerAssigneeIds.includes(member.id) ||
    (task.wasUnassigned && canDoKind(holder, task.kind))
  );
}

/** A task that the interval made would be made again at once, so only a device edit withdraws it. */
export const canWithdrawTask = (task, member) =>
  task.origin !== 'interval' &&
  (isManager(member) ||
    (task.creatorId === member.id && task.assigneeId === member.id));

/** The share of graded items that passed, from 0 to 1, or null if none is graded. */
export const getPassRate = ({ passCount, failCount }) =>
  passCount + failCount > 0 ? passCount / (passCount + failCount) : null;
