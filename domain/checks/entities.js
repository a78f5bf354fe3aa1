import { collectPhotoKeys } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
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
  TASK_STATUSES,
  toMatchKey,
} from './rules.js';

export const devices = defineEntity({
  name: 'devices',
  path: '/devices',
  getAudience: () => ROLES,
  // Readings come from equipment checks, so they have those checks' readers.
  redact: (device, member) =>
    hasAnyRole(member, ['repair']) ? device : { ...device, lastReadings: [] },
  listSchema: defineObjectField({
    category: defineTextField(60),
    status: defineEnumField(DEVICE_STATUSES),
    maintenance: defineEnumField(['due']),
    search: defineTextField(100),
  }),
  buildListQuery: (
    { category, status, maintenance, search },
    { project, now },
  ) => ({
    filter: {
      status,
      categoryKey: category && toMatchKey(category),
      nextMaintDate: maintenance && { lte: toLocalDate(now, project.timeZone) },
      or:
        search &&
        buildContainsFilters(
          ['code', 'name', 'category', 'locationText'],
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
  buildListQuery: () => ({
    filter: { closedAt: null },
    sort: ['createdAt', 'id'],
  }),
});

export const checkTasks = defineEntity({
  name: 'checkTasks',
  path: '/check-tasks',
  getAudience: ({ kind, assigneeId }) => [
    'manager',
    KIND_ROLES[kind],
    assigneeId,
  ],
  getClosedAt: ({ doneAt, withdrawnAt }) => doneAt ?? withdrawnAt,
  getMediaKeys: ({ answers, photoKeys }) =>
    collectPhotoKeys({ answers, photoKeys }),
  listSchema: defineObjectField({
    // `pending` is open or overdue.
    status: defineEnumField([...TASK_STATUSES, 'pending']),
    kind: defineEnumField(CHECK_KINDS),
    deviceId: defineIdField(),
    areaId: defineIdField(),
    assigneeId: defineIdField(),
    from: defineDateField(),
    to: defineDateField(),
  }),
  buildListQuery: ({ status, from, to, ...fields }) => ({
    filter: {
      ...fields,
      ...(status === 'pending'
        ? { closedAt: null }
        : { status: status ?? { ne: 'withdrawn' } }),
      dueDate: { gte: from, lte: to },
    },
    sort: ['dueDate', 'id'],
    isDescending: status !== 'pending',
  }),
});
