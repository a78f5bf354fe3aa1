import { jobs } from '@estatecrew/domain/registry.js';

export function createJobService({ transactions, clock, logger }) {
  const latestRuns = new Map();

  /** Returns the promise of the job's run on these inputs, or null if that run has ended. */
  function startJob(job, { projectId, entitySeqs }, minute) {
    const key = `${projectId}:${job.name}`;
    const inputs = `${minute}:${job.watches?.map(entity => entitySeqs[entity])}`;
    if (latestRuns.get(key)?.inputs !== inputs) {
      const run = { inputs };
      run.completion = transactions
        .runOperation({ projectId }, job.run)
        .catch(error => {
          run.inputs = null;
          logger.error({ err: error, job: job.name, projectId }, 'job failed');
        })
        .finally(() => {
          run.completion = null;
        });
      latestRuns.set(key, run);
    }
    return latestRuns.get(key).completion;
  }

  /**
   * Runs the project's jobs, except those already run this minute on the same
   * watched records. Returns whether any ran.
   */
  async function runDueJobs(sequence) {
    const minute = clock.getNow().slice(0, 16);
    const completions = jobs
      .map(job => startJob(job, sequence, minute))
      .filter(Boolean);
    await Promise.all(completions);
    return completions.length > 0;
  }

  return { runDueJobs };
}
