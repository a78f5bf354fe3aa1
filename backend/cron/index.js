import cron from 'node-cron';
import {
  deleteExpiredData,
  deleteOrphanedMedia,
  runProjectJobs,
} from './tasks.js';

const SCHEDULES = [
  ['* * * * *', runProjectJobs],
  ['17 * * * *', deleteExpiredData],
  ['43 3 * * *', deleteOrphanedMedia],
];

export function startCron(services) {
  const abortController = new AbortController();
  const runs = new Map();

  // Every task processes all due work, so a tick that is missed or overlaps a run is skipped.
  function startRun(task) {
    if (!runs.has(task)) {
      const run = task(services, abortController.signal)
        .catch(error =>
          services.logger.error({ err: error, task: task.name }, 'cron failed'),
        )
        .finally(() => runs.delete(task));
      runs.set(task, run);
    }
  }

  const schedules = SCHEDULES.map(([expression, task]) =>
    cron.schedule(expression, () => startRun(task), {
      suppressMissedWarning: true,
    }),
  );
  return {
    /** Resolves once each run in progress has finished its current project. */
    async stop() {
      abortController.abort();
      await Promise.all(schedules.map(schedule => schedule.destroy()));
      await Promise.all(runs.values());
    },
  };
}
