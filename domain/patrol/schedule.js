import { deriveId } from '../core/ids.js';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  fromLocalTime,
  toLocalDate,
} from '../core/time.js';
import { addReminders } from '../reminders/reminders.js';
import { removeLabelTokens } from './labels.js';
import { START_WINDOW_MS } from './rules.js';

const HORIZON_MS = 2 * DAY_MS;
// The start window reaches into yesterday, and a 23-hour day moves the horizon into a third date.
const DAY_OFFSETS = [-1, 0, 1, 2, 3];
const MAX_FORMER_COPY_COUNT = 10;

/** What a run keeps of its route. */
export const copyRoute = route => ({
  routeId: route.id,
  routeName: route.name,
  routeVersion: route.version,
  guardIds: route.guardIds,
  rosteredGuardIds: route.guardIds,
  checkpoints: removeLabelTokens(route.checkpoints),
});

/** `fields` holds `id`, `scheduledAt` and the result of `copyRoute`. */
export const insertRun = ({ records }, fields) =>
  records.insert('patrolRuns', {
    status: 'scheduled',
    isExtra: false,
    isReminded: false,
    originalRunId: null,
    formerCheckpoints: [],
    guardId: null,
    startedAt: null,
    startReceivedAt: null,
    finishedAt: null,
    finishReceivedAt: null,
    isClosedByServer: false,
    checkIns: [],
    coveragePct: 0,
    steps: null,
    distanceM: 0,
    gaps: [],
    hasMockedPoints: false,
    isTrackExpired: false,
    flagged: false,
    review: null,
    ...fields,
  });

export function remindOfRun(context, run) {
  addReminders(context, run.guardIds, {
    kind: 'patrol-due',
    entity: 'patrolRuns',
    recordId: run.id,
    text: run.routeName,
  });
}

function listScheduledTimes(route, timeZone, from, to) {
  const today = toLocalDate(addMilliseconds(from, START_WINDOW_MS), timeZone);
  return DAY_OFFSETS.flatMap(offset =>
    route.times.map(time =>
      fromLocalTime(addDays(today, offset), time, timeZone),
    ),
  ).filter(scheduledAt => scheduledAt >= from && scheduledAt <= to);
}

function refreshCopy({ records }, run, route) {
  const { routeVersion, checkpoints } = run;
  records.update('patrolRuns', run, {
    ...copyRoute(route),
    status: 'scheduled',
    formerCheckpoints: [
      ...run.formerCheckpoints,
      { routeVersion, checkpoints },
    ].slice(-MAX_FORMER_COPY_COUNT),
  });
}

function reconcileRuns(context, route, runs, { from, to }) {
  const { records, project, receivedAt: now } = context;
  const timesById = new Map(
    listScheduledTimes(route, project.timeZone, from, to).map(scheduledAt => [
      deriveId('patrolRun', route.id, scheduledAt),
      scheduledAt,
    ]),
  );
  for (const run of runs) {
    const isExpected =
      (timesById.delete(run.id) || run.isExtra) && !route.archivedAt;
    const isOutdated =
      run.scheduledAt > now && run.routeVersion !== route.version;
    if (run.status === 'scheduled' && !isExpected) {
      records.update('patrolRuns', run, { status: 'cancelled' });
    } else if (
      (run.status === 'scheduled' && isOutdated) ||
      (run.status === 'cancelled' && isExpected)
    ) {
      refreshCopy(context, run, route);
    }
  }
  for (const [id, scheduledAt] of timesById) {
    // An edit adds no run in the past, which would soon count as missed.
    if (!route.archivedAt && (scheduledAt >= now || route.version === 1)) {
      insertRun(context, { ...copyRoute(route), id, scheduledAt });
    }
  }
}

/** On the server, makes the unstarted runs of the next two days match `routes`. */
export function* scheduleRuns(context, ...routes) {
  const from = addMilliseconds(context.receivedAt, -START_WINDOW_MS);
  const to = addMilliseconds(context.receivedAt, HORIZON_MS);
  const runs = yield* context.records.find('patrolRuns', {
    filter: {
      routeId: { in: routes.map(({ id }) => id) },
      scheduledAt: { gte: from, lte: to },
    },
  });
  for (const route of routes) {
    const routeRuns = runs.filter(({ routeId }) => routeId === route.id);
    reconcileRuns(context, route, routeRuns, { from, to });
  }
}
