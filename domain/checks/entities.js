import { collectPhotoKeys } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { hasAnyRole, ROLES } from '../core/roles.js';
import { buildContainsFilters } from '../core/text.js';
import { toLocalDate } from '../core/time.js';
import {
  CHECK_KINDS,
  DEVICE_STATUSES,
  KIND_ROLES,
  toMatchKey,
} from './rules.js';
import { buildTaskListQuery, taskListSchema } from './taskList.js';

export const devices = defineEntity({
  name: 'devices',
  path: '/devices',
  getAudience: () => ROLES,
  // Readings come from equipment checks, so they have those checks' readers.
  redact: (device, member) =>
    hasAnyRole(member, ['repair']) ? device : { ...device, lastReadings: [] },
  defaults: {
    areaId: null,
    contractorId: null,
    faultReportedAt: null,
    make: null,
    model: null,
    serialNo: null,
    warrantyEndsOn: null,
    // The latest maintenance, if all its pass/fail items failed and no manager has reviewed it.
    failedMaintTaskId: null,
  },
  listSchema: defineObjectField({
    areaId: defineIdField(),
    contractorId: defineIdField(),
    category: defineTextField(60),
    status: defineEnumField(DEVICE_STATUSES),
    maintenance: defineEnumField(['due']),
    search: defineTextField(100),
  }),
  buildListQuery: (
    { category, maintenance, search, ...fields },
    { project, now },
  ) => ({
    filter: {
      ...fields,
      categoryKey: category && toMatchKey(category),
      nextMaintDate: maintenance && { lte: toLocalDate(now, project.timeZone) },
      or:
        search &&
        buildContainsFilters(
          ['code', 'name', 'category', 'locationText', 'serialNo'],
          search,
        ),
    },
    sort: ['codeKey'],
  }),
});

export const templates = defineEntity({
  name: 'templates',
  path: '/templates',
  getAudience: ({ kind }) => ['manager', KIND_ROLES[kind]],
  listSchema: defineObjectField({
    kind: defineEnumField(CHECK_KINDS),
    status: defineEnumField(['active', 'archived']),
  }),
  buildListQuery: ({ kind, status }) => ({
    filter: { kind, archivedAt: status === 'archived' ? { ne: null } : null },
    sort: ['name', 'id'],
  }),
});

/** A template as it was before an edit, for checks that a phone starts from an outdated cache. */
export const templateRevisions = defineEntity({
  name: 'templateRevisions',
  isSynced: false,
  getAudience: () => [],
});

export const checkSchedules = defineEntity({
  name: 'checkSchedules',
  path: '/check-schedules',
  readRoles: ['manager'],
  getAudience: () => ['manager'],
  getClosedAt: ({ status, updatedAt }) =>
    status === 'deleted' ? updatedAt : null,
  defaults: { month: null, windowDays: 1 },
  buildListQuery: () => ({
    filter: { closedAt: null },
    sort: ['createdAt', 'id'],
  }),
});

export const checkTasks = defineEntity({
  name: 'checkTasks',
  path: '/check-tasks',
  getAudience: ({ kind, assigneeId, doneById }) => [
    'manager',
    KIND_ROLES[kind],
    assigneeId,
    doneById,
  ],
  getClosedAt: ({ doneAt, missedAt, withdrawnAt }) =>
    doneAt ?? missedAt ?? withdrawnAt,
  getMediaKeys: ({ answers, attempts, photoKeys }) =>
    collectPhotoKeys({ answers, attempts, photoKeys }),
  defaults: {
    roundId: null,
    // Set on a second check: the task that a colleague had completed first.
    originalTaskId: null,
    formerAssigneeIds: [],
    wasUnassigned: false,
    deviceCode: null,
    deviceName: null,
    areaName: null,
    locationText: null,
    attempts: [],
    obstacle: null,
    isLabelScanned: false,
    missedAt: null,
  },
  listSchema: taskListSchema,
  buildListQuery: buildTaskListQuery,
});
