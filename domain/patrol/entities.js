import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { getRoleHolderTag, isManager } from '../core/roles.js';
import {
  addMilliseconds,
  getDayEnd,
  getDayStart,
  getEarliest,
  getLatest,
  HOUR_MS,
  toLocalDate,
} from '../core/time.js';
import { removeLabelTokens } from './labels.js';
import { completeMeasurement } from './measurement.js';
import {
  canReviewRun,
  listEntitledGuardIds,
  listResponsibleGuardIds,
  RUN_STATUSES,
  START_WINDOW_MS,
  WEEKDAYS,
} from './rules.js';

const LOOKAHEAD_MS = 12 * HOUR_MS;

const getGuardAudience = guardIds => [
  'manager',
  ...guardIds.map(id => getRoleHolderTag('security', id)),
];

/** `scheduleRuns` derives `coverGuardIds`, and `scheduledThrough`, an instant up to which the route's runs exist. */
export const routes = defineEntity({
  name: 'routes',
  path: '/routes',
  defaults: { weekdays: WEEKDAYS, coverGuardIds: [], scheduledThrough: null },
  getAudience: ({ guardIds, coverGuardIds }) =>
    getGuardAudience([...guardIds, ...coverGuardIds]),
  redact: (route, member) =>
    isManager(member)
      ? route
      : { ...route, checkpoints: removeLabelTokens(route.checkpoints) },
  listSchema: defineObjectField({
    archived: defineEnumField(['true', 'false']),
  }),
  buildListQuery: ({ archived }) => ({
    filter: { archivedAt: archived === 'true' ? { ne: null } : null },
    sort: ['name', 'id'],
  }),
});

/** The replaced versions of routes. See revisions.js. */
export const routeRevisions = defineEntity({
  name: 'routeRevisions',
  isSynced: false,
  getAudience: () => [],
});

const VIEW_FILTERS = {
  // Today's runs include those that are active, can be started, or are due within LOOKAHEAD_MS.
  today({ project: { timeZone }, now }) {
    const today = toLocalDate(now, timeZone);
    const dayStart = getDayStart(today, timeZone);
    const scheduledAt = {
      gte: getEarliest(dayStart, addMilliseconds(now, -START_WINDOW_MS)),
      lt: getLatest(
        getDayEnd(today, timeZone),
        addMilliseconds(now, LOOKAHEAD_MS),
      ),
    };
    return {
      or: [
        { status: 'active' },
        { scheduledAt },
        { finishedAt: { gte: dayStart } },
      ],
    };
  },
  history: () => ({ status: { ne: 'scheduled' } }),
};

const buildStatusFilter = status =>
  status === 'incomplete'
    ? { status: 'done', coveragePct: { lt: 100 } }
    : { status };

/**
 * A run's guards are fixed once its time has come:
 * - `guardIds`: the route's guards, any of whom may start it;
 * - `rosteredGuardIds`: those who are reminded of it and can miss it. With
 *   `assignedGuardId` that is this guard alone;
 * - `formerGuardIds`: those who lost it, whose queued start still counts.
 *
 * `isVoluntary` marks an extra run that its guard picked. One that is not started, like
 * a run whose time was removed from its route, gets the status `cancelled` and no readers.
 */
export const patrolRuns = defineEntity({
  name: 'patrolRuns',
  path: '/patrol-runs',
  defaults: {
    formerGuardIds: [],
    assignedGuardId: null,
    isVoluntary: false,
    isMeasurementDue: false,
  },
  getAudience(run) {
    const listReaderIds =
      run.status === 'scheduled'
        ? listEntitledGuardIds
        : listResponsibleGuardIds;
    return run.status === 'cancelled'
      ? []
      : getGuardAudience(listReaderIds(run));
  },
  getClosedAt: run =>
    run.status === 'scheduled' || run.status === 'active' || canReviewRun(run)
      ? null
      : (run.finishedAt ?? run.scheduledAt),
  expand: completeMeasurement,
  getMediaKeys: ({ checkIns }) =>
    checkIns.flatMap(({ photoKey }) => photoKey ?? []),
  listSchema: defineObjectField({
    routeId: defineIdField(),
    guardId: defineIdField(),
    view: defineEnumField(Object.keys(VIEW_FILTERS)),
    status: defineEnumField([...RUN_STATUSES, 'incomplete']),
    flagged: defineEnumField(['true', 'false']),
    from: defineDateField(),
    to: defineDateField(),
  }),
  buildListQuery: (
    { view, routeId, guardId, status, flagged, from, to },
    { project, now },
  ) => ({
    filter: {
      routeId,
      ...buildStatusFilter(status),
      and: view && [VIEW_FILTERS[view]({ project, now })],
      or: guardId && [
        { guardId },
        { status: 'missed', rosteredGuardIds: { overlaps: [guardId] } },
      ],
      flagged: flagged && flagged === 'true',
      scheduledAt: {
        gte: from && getDayStart(from, project.timeZone),
        lt: to && getDayEnd(to, project.timeZone),
      },
    },
    sort: ['scheduledAt', 'id'],
    isDescending: true,
  }),
});

/** The track points of one request. Retention empties `points`. */
export const trackBatches = defineEntity({
  name: 'trackBatches',
  path: '/track-batches',
  isSynced: false,
  getClosedAt: ({ points, updatedAt }) =>
    points.length > 0 ? null : updatedAt,
  retentionMs: 0,
  getAudience: ({ guardId }) => getGuardAudience([guardId]),
  listSchema: defineObjectField({ runId: defineIdField() }),
  buildListQuery: ({ runId }) => ({
    filter: { runId },
    sort: ['runId', 'createdAt', 'id'],
  }),
});

export const sitePlans = defineEntity({
  name: 'sitePlans',
  path: '/site-plans',
  getAudience: ({ removedAt }) => (removedAt ? [] : ['manager', 'security']),
  getClosedAt: ({ removedAt }) => removedAt,
  getMediaKeys: ({ photoKey, removedAt }) => (removedAt ? [] : [photoKey]),
});
