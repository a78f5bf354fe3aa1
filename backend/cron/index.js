import cron from 'node-cron';

/** Runs the domain's jobs for every project. The lock makes server processes take turns. */
export const runProjectJobs = ({ models, jobs }) =>
  models.withLock('cron:projectJobs', async () => {
    for (const sequence of await models.find('projectSequences', {})) {
      await jobs.runDueJobs(sequence);
    }
  });

export function startCron(services) {
  const task = cron.schedule(
    '* * * * *',
    () =>
      runProjectJobs(services).catch(error =>
        services.logger.error({ err: error }, 'cron failed'),
      ),
    { noOverlap: true },
  );
  return { stop: () => task.destroy() };
}
