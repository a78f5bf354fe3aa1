import { addMilliseconds, DAY_MS } from '../core/time.js';
import { getStartState, MAX_RUN_MS, REMINDER_LEAD_MS } from './rules.js';
import { remeasureRun } from './runs.js';
import { remindOfRun, scheduleRuns } from './schedule.js';

// Bounds the memory of one execution; the rest follows in the next minutes.
const MAX_EXPIRED_RUN_COUNT = 20;

export const schedulePatrolRuns = {
  name: 'schedulePatrolRuns',
  watches: ['projects'],
  *run(context) {
    const routes = yield* context.records.find('routes', {
      filter: { archivedAt: null },
    });
    if (routes.length > 0) {
      yield* scheduleRuns(context, ...routes);
    }
  },
};

/** Reminds guards of a run, marks it missed, or closes it once it has been active for 12 hours. */
export const advancePatrolRuns = {
  name: 'advancePatrolRuns',
  watches: ['routes'],
  *run(context) {
    const { records, at } = context;
    const dueRuns = yield* records.find('patrolRuns', {
      filter: {
        closedAt: null,
        status: { in: ['scheduled', 'active'] },
        scheduledAt: { lte: addMilliseconds(at, REMINDER_LEAD_MS) },
      },
    });
    for (const run of dueRuns) {
      if (run.status === 'active') {
        if (addMilliseconds(run.startedAt, MAX_RUN_MS) <= at) {
          yield* remeasureRun(
            context,
            records.update('patrolRuns', run, {
              status: 'done',
              isClosedByServer: true,
            }),
          );
        }
      } else if (getStartState(run, at) === 'late') {
        records.update('patrolRuns', run, { status: 'missed' });
      } else if (!run.isReminded) {
        remindOfRun(context, run);
        records.update('patrolRuns', run, { isReminded: true });
      }
    }
  },
};

export const expirePatrolTracks = {
  name: 'expirePatrolTracks',
  watches: ['projects'],
  *run({ records, project, at }) {
    if (!project.trackRetentionDays) {
      return;
    }
    const runs = yield* records.find('patrolRuns', {
      filter: {
        isTrackExpired: false,
        finishedAt: {
          lt: addMilliseconds(at, -project.trackRetentionDays * DAY_MS),
        },
      },
      limit: MAX_EXPIRED_RUN_COUNT,
    });
    for (const run of runs) {
      const batches = yield* records.find('trackBatches', {
        filter: { runId: run.id },
      });
      batches.forEach(batch =>
        records.update('trackBatches', batch, { points: [] }),
      );
      records.update('patrolRuns', run, { isTrackExpired: true });
    }
  },
};
