import { jobs } from '@estatecrew/domain/registry.js';

export function createJobService({ models, transactions, clock, logger }) {
  const latestRuns = new Map();

  /** A job with nothing to do never enters the project's write queue, so reads do not wait for writes. */
  async function runJob({ run }, projectId) {
    const computeChanges = async (readModels, access) =>
      (await transactions.computeOperation(readModels, projectId, access, run))
        .changes;
    const firstAccess = await models.readAccess({ projectId });
    const firstChanges = await computeChanges(models, firstAccess);
    if (firstChanges.length === 0) {
      return;
    }
    await transactions.runTransaction(
      { projectId },
      async ({ models: readModels, access, isAlone }) => ({
        changes:
          isAlone &&
          access.sequence.changeSeq === firstAccess.sequence.changeSeq
            ? firstChanges
            : await computeChanges(readModels, access),
      }),
      firstAccess,
    );
  }

  /** Returns the promise of the job's run on these inputs, or null if that run has ended. */
  function startJob(job, { projectId, entitySeqs }, minute) {
    const key = `${projectId}:${job.name}`;
    const inputs = `${minute}:${job.watches?.map(entity => entitySeqs[entity])}`;
    if (latestRuns.get(key)?.inputs !== inputs) {
      const run = { inputs };
      run.completion = runJob(job, projectId)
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
