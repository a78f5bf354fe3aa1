import {
  getElapsedMs,
  HOUR_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { jobs } from '@estatecrew/domain/registry.js';

// Shorter than the app's request timeout.
const MAX_WAIT_MS = 8000;

/** The first retry is immediate. Later ones wait a minute, doubling up to an hour. */
const getRetryDelayMs = failureCount =>
  failureCount < 2 ? 0 : Math.min(HOUR_MS, MINUTE_MS * 2 ** (failureCount - 2));

// Every time zone's offset is a multiple of it.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Text that changes whenever `job` may have new work. */
function describeInputs({ followsCalendar, watches = [] }, entitySeqs, now) {
  const [intervalMs, entityNames] = followsCalendar
    ? [QUARTER_HOUR_MS, ['projects', ...watches]]
    : [MINUTE_MS, watches];
  return `${Math.floor(Date.parse(now) / intervalMs)}:${entityNames.map(name => entitySeqs[name])}`;
}

function createSignal() {
  const signal = {};
  signal.promise = new Promise(resolve => {
    signal.resolve = resolve;
  });
  return signal;
}

export function createJobService({ transactions, clock, logger }) {
  // By project and job: `{ inputs, run, failureCount, failedAt }`.
  const states = new Map();
  // By project: the minute and change sequence at which no job was due.
  const idleInputs = new Map();

  /** A job with nothing to do never enters the project's write queue. */
  async function runJob({ run }, request) {
    let hasMore = await transactions.hasEffect(request, run);
    while (hasMore) {
      hasMore = (await transactions.runOperation(request, run))?.hasMore;
      if (hasMore) {
        request.onBatched();
      }
    }
  }

  function startRun(job, projectId, state) {
    const run = { blocked: createSignal(), batched: createSignal() };
    const request = {
      projectId,
      onBlocked: run.blocked.resolve,
      onBatched: run.batched.resolve,
    };
    run.completion = runJob(job, request).then(
      () => Object.assign(state, { run: null, failureCount: 0 }),
      error => {
        Object.assign(state, {
          run: null,
          inputs: null,
          failureCount: state.failureCount + 1,
          failedAt: clock.getNow(),
        });
        const retryDelayMs = getRetryDelayMs(state.failureCount);
        logger.error(
          { err: error, job: job.name, projectId, retryDelayMs },
          'job failed',
        );
      },
    );
    return run;
  }

  const isBackingOff = ({ failureCount, failedAt }, now) =>
    failureCount > 0 &&
    Math.abs(getElapsedMs(failedAt, now)) < getRetryDelayMs(failureCount);

  /** Runs the job unless it has run on the same inputs. Returns whether it waited. */
  async function runDueJob(job, { projectId, entitySeqs }, now) {
    const key = `${projectId}:${job.name}`;
    if (!states.has(key)) {
      states.set(key, { failureCount: 0 });
    }
    const state = states.get(key);
    const inputs = describeInputs(job, entitySeqs, now);
    const hasOtherRun = Boolean(state.run);
    while (state.run) {
      const { completion, blocked, batched } = state.run;
      // Only `completion` resolves to a value.
      if (
        !(await Promise.race([completion, blocked.promise, batched.promise]))
      ) {
        return true;
      }
    }
    if (state.inputs === inputs || isBackingOff(state, now)) {
      return hasOtherRun;
    }
    const run = startRun(job, projectId, state);
    Object.assign(state, { inputs, run });
    const timer = setTimeout(run.blocked.resolve, MAX_WAIT_MS);
    await Promise.race([run.completion, run.blocked.promise]);
    clearTimeout(timer);
    return true;
  }

  return {
    /**
     * Runs the project's due jobs, and returns whether any ran. It does not wait for a job behind
     * another request's long write, nor for a batched one that another request started.
     */
    async runDueJobs(sequence) {
      const now = clock.getNow();
      const inputs = `${now.slice(0, 16)}:${sequence.changeSeq}`;
      if (idleInputs.get(sequence.projectId) === inputs) {
        return false;
      }
      const results = await Promise.all(
        jobs.map(job => runDueJob(job, sequence, now)),
      );
      const hasRun = results.includes(true);
      idleInputs.set(sequence.projectId, hasRun ? null : inputs);
      return hasRun;
    },

    waitUntilIdle: () =>
      Promise.all(Array.from(states.values(), ({ run }) => run?.completion)),
  };
}
