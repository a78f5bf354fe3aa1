// The one query of the task list, its counters, its history pages and its export.
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { isManager } from '../core/roles.js';
import { buildContainsFilters, foldText } from '../core/text.js';
import { toLocalDate } from '../core/time.js';
import { canDoKind, CHECK_KINDS, TASK_STATUSES } from './rules.js';

const SEARCH_FIELDS = [
  'name',
  'deviceCode',
  'deviceName',
  'areaName',
  'locationText',
];

// Many open tasks share a date, and Home shows only the first of them.
const SORTS = { done: ['doneAt', 'id'], pending: ['dueDate', 'name', 'id'] };

export const taskListSchema = defineObjectField({
  // `pending` is open or overdue.
  status: defineEnumField([...TASK_STATUSES, 'pending']),
  // `mine` keeps the tasks that the caller may complete.
  scope: defineEnumField(['mine']),
  kind: defineEnumField(CHECK_KINDS),
  deviceId: defineIdField(),
  areaId: defineIdField(),
  assigneeId: defineIdField(),
  roundId: defineIdField(),
  from: defineDateField(),
  to: defineDateField(),
  search: defineTextField(100),
});

/** `open` and `overdue` follow `today`, since a cache may hold an outdated `status`. */
const buildStatusFilter = (status, today) =>
  ({
    pending: { closedAt: null },
    open: { closedAt: null, dueDate: { gte: today } },
    overdue: { closedAt: null, dueDate: { lt: today } },
    done: { doneAt: { ne: null } },
  })[status] ?? { status: status ?? { ne: 'withdrawn' } };

/** `canCompleteTask` as a filter, for a member who is no manager. */
const buildAssigneeFilter = member => ({
  or: [
    { assigneeId: member.id },
    {
      assigneeId: null,
      kind: { in: CHECK_KINDS.filter(kind => canDoKind(member, kind)) },
    },
  ],
});

const buildWordFilter = word => ({
  or: [...new Set([word.toLowerCase(), foldText(word)])].flatMap(term =>
    buildContainsFilters(SEARCH_FIELDS, term),
  ),
});

export const buildTaskListQuery = (
  { status, scope, from, to, search, ...fields },
  { member, project, now },
) => ({
  filter: {
    ...fields,
    dueDate: { gte: from, lte: to },
    and: [
      buildStatusFilter(status, toLocalDate(now, project.timeZone)),
      scope && !isManager(member) && buildAssigneeFilter(member),
      ...(search?.split(/\s+/).map(buildWordFilter) ?? []),
    ].filter(Boolean),
  },
  sort: SORTS[status] ?? ['dueDate', 'id'],
  isDescending: status !== 'pending' && !scope,
});
