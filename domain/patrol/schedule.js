import { deriveId } from '../core/ids.js';
import {
  addDays,
  addMilliseconds,
  DAY_MS,
  fromLocalTime,
  getEarliest,
  getElapsedMs,
  getLatest,
  toLocalDate,
} from '../core/time.js';
import { addReminders } from '../reminders/reminders.js';
import { loadShiftCalendar } from '../shifts/duty.js';
import { removeLabelTokens } from './labels.js';
import { listRosteredGuardIds } from './roster.js';
import {
  getRunStatus,
  getWeekday,
  listEntitledGuardIds,
  MAX_RUN_MS,
  START_WINDOW_MS,
} from './rules.js';

const HORIZON_MS = 2 * DAY_MS;
const MAX_BACKFILL_MS = 30 * DAY_MS;
const FLUSH_RUN_COUNT = 500;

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

export function remindOfRun(
  context,
  run,
  guardIds = run.rosteredGuardIds,
  kind = 'patrol-due',
) {
  addReminders(context, guardIds, {
    kind,
    entity: 'patrolRuns',
    recordId: run.id,
    text: run.routeName,
  });
}

/** Returns `fields` with `formerGuardIds`: those who lose the unstarted `run`, and may still have it offline. */
export function addFormerGuards(run, fields) {
  const entitledIds = listEntitledGuardIds({ ...run, ...fields });
  return {
    ...fields,
    formerGuardIds: [
      ...new Set([...run.formerGuardIds, ...listEntitledGuardIds(run)]),
    ].filter(id => !entitledIds.includes(id)),
  };
}

function listScheduledTimes({ times, weekdays }, timeZone, from, to) {
  const instants = [];
  const lastDate = toLocalDate(to, timeZone);
  // A time that daylight saving skips may fall on the following date.
  let date = addDays(toLocalDate(from, timeZone), -1);
  for (; date <= lastDate; date = addDays(date, 1)) {
    for (const time of weekdays.includes(getWeekday(date)) ? times : []) {
      instants.push(fromLocalTime(date, time, timeZone));
    }
  }
  return instants.filter(instant => instant >= from && instant <= to);
}

/** Where the creation of runs resumes. It is before `now` only for a new route, or after downtime. */
const getResumeTime = ({ scheduledThrough }, now) =>
  getLatest(
    getEarliest(scheduledThrough ?? now, now),
    addMilliseconds(now, -MAX_BACKFILL_MS),
  );

function refreshFutureRun(context, run, route, calendar) {
  const rosteredGuardIds = run.assignedGuardId
    ? [run.assignedGuardId]
    : listRosteredGuardIds(calendar, route, run.scheduledAt);
  if (
    run.status === 'scheduled' &&
    run.routeVersion === route.version &&
    run.rosteredGuardIds.join() === rosteredGuardIds.join()
  ) {
    return run;
  }
  const isReminded = run.isReminded && run.status === 'scheduled';
  const addedIds = rosteredGuardIds.filter(
    id => !run.rosteredGuardIds.includes(id),
  );
  remindOfRun(context, run, isReminded ? addedIds : []);
  return context.records.update(
    'patrolRuns',
    run,
    addFormerGuards(run, {
      ...copyRoute(route),
      rosteredGuardIds,
      isReminded,
      status: 'scheduled',
      review: null,
    }),
  );
}

/** Returns `runs` as updated, followed by the inserted ones. It changes no run whose time has come. */
function reconcileRuns(context, route, runs, calendar) {
  const { records, project, receivedAt: now } = context;
  const to = addMilliseconds(now, HORIZON_MS);
  const times = route.archivedAt
    ? []
    : listScheduledTimes(
        route,
        project.timeZone,
        getResumeTime(route, now),
        // Another process, whose clock is ahead, may have created a run just past the horizon.
        addMilliseconds(to, START_WINDOW_MS),
      );
  const timesById = new Map(
    times.map(time => [deriveId('patrolRun', route.id, time), time]),
  );
  const updatedRuns = runs.map(run => {
    const isExpected = timesById.delete(run.id);
    if (run.scheduledAt <= now || run.guardId || run.isExtra) {
      return run;
    }
    if (isExpected) {
      return refreshFutureRun(context, run, route, calendar);
    }
    return run.status === 'cancelled'
      ? run
      : records.update('patrolRuns', run, { status: 'cancelled' });
  });
  const insertedRuns = [...timesById]
    .filter(([, scheduledAt]) => scheduledAt <= to)
    .map(([id, scheduledAt]) =>
      insertRun(context, {
        ...copyRoute(route),
        id,
        scheduledAt,
        rosteredGuardIds: listRosteredGuardIds(calendar, route, scheduledAt),
        status: getRunStatus({ status: 'scheduled', scheduledAt }, now),
      }),
    );
  return [...updatedRuns, ...insertedRuns];
}

/** The guards who hold one of `runs` by hand or as cover. They read its route too. */
function listCoverGuardIds(runs) {
  const ids = runs
    .filter(({ status }) => status !== 'cancelled')
    .flatMap(({ rosteredGuardIds, guardIds, assignedGuardId }) =>
      rosteredGuardIds.filter(
        id => id === assignedGuardId || !guardIds.includes(id),
      ),
    );
  return [...new Set(ids)].sort();
}

/** Stores `coverGuardIds`, and `scheduledThrough` once a day, since each write is synced. */
function updateRouteState({ records, receivedAt }, route, runs) {
  const scheduledThrough = addMilliseconds(receivedAt, HORIZON_MS);
  const coverGuardIds = listCoverGuardIds(runs);
  const isCurrent =
    coverGuardIds.join() === route.coverGuardIds.join() &&
    Math.abs(getElapsedMs(route.scheduledThrough, scheduledThrough)) < DAY_MS;
  if (!isCurrent) {
    records.update('routes', route, {
      scheduledThrough,
      coverGuardIds,
      updatedAt: route.updatedAt,
    });
  }
}

/**
 * On the server, makes the runs of the next two days match `routes` and the rota. Those that
 * fell due while the server was down are inserted as missed.
 */
export function* scheduleRuns(context, ...routes) {
  const { records, receivedAt: now } = context;
  const from = routes
    .map(route => getResumeTime(route, now))
    .reduce(getEarliest, addMilliseconds(now, -MAX_RUN_MS - START_WINDOW_MS));
  const calendar = yield* loadShiftCalendar(
    context,
    from,
    addMilliseconds(now, HORIZON_MS + START_WINDOW_MS),
  );
  const storedRuns = yield* records.find('patrolRuns', {
    filter: {
      routeId: { in: routes.map(({ id }) => id) },
      scheduledAt: { gte: from },
    },
  });
  let unflushedCount = 0;
  for (const route of routes) {
    if (unflushedCount > FLUSH_RUN_COUNT) {
      yield* records.flush();
      unflushedCount = 0;
    }
    const routeRuns = storedRuns.filter(({ routeId }) => routeId === route.id);
    const runs = reconcileRuns(context, route, routeRuns, calendar);
    updateRouteState(context, route, runs);
    unflushedCount += runs.length - routeRuns.length;
  }
}

/** Runs `scheduleRuns` on every unarchived route. */
export function* scheduleAllRuns(context) {
  const routes = yield* context.records.find('routes', {
    filter: { archivedAt: null },
  });
  if (routes.length > 0) {
    yield* scheduleRuns(context, ...routes);
  }
}

/** On the server, inserts the runs that fell due while it was down. */
export function* backfillRuns(context) {
  const { records, receivedAt } = context;
  const routes = receivedAt
    ? yield* records.find('routes', {
        filter: { archivedAt: null, scheduledThrough: { lt: receivedAt } },
      })
    : [];
  if (routes.length > 0) {
    yield* scheduleRuns(context, ...routes);
  }
}
