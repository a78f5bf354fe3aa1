import { addMilliseconds, DAY_MS } from '../core/time.js';
import { remeasureRun } from './measurement.js';
import { getRunStatus, MAX_RUN_MS, REMINDER_LEAD_MS } from './rules.js';
import { closeRun } from './runs.js';
import { remindOfRun, scheduleAllRuns } from './schedule.js';

// Bounds the memory of one execution; the rest follows in the next minutes.
const MAX_EXPIRED_RUN_COUNT = 20;

export const schedulePatrolRuns = {
  name: 'schedulePatrolRuns',
  followsCalendar: true,
  run: scheduleAllRuns,
};

/** Reminds guards of a run, ends it unstarted, or closes it once it has been active for 12 hours. */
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
      const status = getRunStatus(run, at);
      if (status === 'active') {
        if (addMilliseconds(run.startedAt, MAX_RUN_MS) <= at) {
          yield* closeRun(context, run);
        }
      } else if (status !== run.status) {
        records.update('patrolRuns', run, { status });
      } else if (!run.isReminded) {
        remindOfRun(context, run);
        records.update('patrolRuns', run, { isReminded: true });
      }
    }
  },
};

/** It has no `watches`, so reads during a backlog of batches cause one measurement a minute. */
export const measurePatrolRuns = {
  name: 'measurePatrolRuns',
  *run(context) {
    const [run, nextRun] = yield* context.records.find('patrolRuns', {
      filter: { isMeasurementDue: true },
      limit: 2,
    });
    if (run) {
      yield* remeasureRun(context, run);
    }
    return { hasMore: Boolean(nextRun) };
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
        isMeasurementDue: false,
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
