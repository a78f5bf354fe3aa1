import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { getRoleHolderTag, isManager } from '../core/roles.js';
import { getDayEnd, getDayStart } from '../core/time.js';
import { removeLabelTokens } from './labels.js';
import { RUN_STATUSES } from './rules.js';

const getGuardAudience = guardIds => [
  'manager',
  ...guardIds.map(id => getRoleHolderTag('security', id)),
];

export const routes = defineEntity({
  name: 'routes',
  path: '/routes',
  getAudience: ({ guardIds }) => getGuardAudience(guardIds),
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

/**
 * A run whose time was taken off its route has the status `cancelled` and no
 * readers. `formerCheckpoints` keeps the copies that route edits replaced, for a
 * phone that starts the run before it has heard of them. `guardIds` follows the
 * route and decides who sees an unstarted run; a miss counts for `rosteredGuardIds`.
 */
export const patrolRuns = defineEntity({
  name: 'patrolRuns',
  path: '/patrol-runs',
  getAudience: ({ status, guardId, guardIds }) =>
    status === 'cancelled'
      ? []
      : getGuardAudience(guardId ? [guardId] : guardIds),
  redact: ({ formerCheckpoints, ...run }) => run,
  getClosedAt: ({ status, flagged, finishedAt, scheduledAt }) =>
    status === 'scheduled' || status === 'active' || flagged
      ? null
      : (finishedAt ?? scheduledAt),
  getMediaKeys: ({ checkIns }) =>
    checkIns.flatMap(({ photoKey }) => photoKey ?? []),
  listSchema: defineObjectField({
    routeId: defineIdField(),
    guardId: defineIdField(),
    status: defineEnumField(RUN_STATUSES),
    flagged: defineEnumField(['true', 'false']),
    from: defineDateField(),
    to: defineDateField(),
  }),
  buildListQuery: ({ guardId, flagged, from, to, ...fields }, { project }) => ({
    filter: {
      ...fields,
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
