// A revision is one version of a route:
// `{ routeId, routeVersion, routeName, guardIds, checkpoints, replacedAt }`.
import { deriveId } from '../core/ids.js';
import { addMilliseconds, WORKING_SET_MS } from '../core/time.js';
import { copyRoute } from './schedule.js';

function toRevision(route, replacedAt) {
  const { rosteredGuardIds, ...fields } = copyRoute(route);
  return { ...fields, replacedAt };
}

export const pickRouteCopy = ({
  routeId,
  routeName,
  routeVersion,
  checkpoints,
}) => ({
  routeId,
  routeName,
  routeVersion,
  checkpoints,
});

/** Stores the version of `route` that an edit replaces, for the phones that still have it. */
export function insertRevision({ records, receivedAt }, route) {
  if (!route.archivedAt) {
    records.insert('routeRevisions', {
      ...toRevision(route, receivedAt),
      id: deriveId('routeRevision', route.id, route.version),
    });
  }
}

/** Whether the command comes from a queue, whose phone may not have received the latest changes. */
export const isQueued = context =>
  Boolean(
    context.receivedAt && (context.isQueued || context.payload.routeVersion),
  );

/**
 * Lists the unarchived revisions of `route` that a phone may have held at `at`, oldest first.
 * Without `since`, that is those of one working set's time, after which a cache is locked.
 */
export function* listKnownRevisions(context, route, since) {
  const { records, payload, at } = context;
  const replaced =
    isQueued(context) && payload.routeVersion !== route.version
      ? yield* records.find('routeRevisions', {
          filter: {
            routeId: route.id,
            replacedAt: { gte: since ?? addMilliseconds(at, -WORKING_SET_MS) },
          },
          sort: ['routeVersion'],
        })
      : [];
  return route.archivedAt ? replaced : [...replaced, toRevision(route, null)];
}

/** The one of `revisions` that the payload names, or else that held at `at`, or else the latest. */
export const pickRevision = ({ payload, at }, revisions) =>
  revisions.find(({ routeVersion }) => routeVersion === payload.routeVersion) ??
  revisions.find(({ replacedAt }) => replacedAt > at) ??
  revisions[revisions.length - 1];
