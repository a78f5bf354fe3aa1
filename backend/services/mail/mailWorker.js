import { QUEUED_MAIL_CONNECTION_COUNT } from '../../config/mailer.js';
import { deliverMail } from './deliverMail.js';

const POLL_INTERVAL_MS = 2000;
// After this many consecutive outage errors, each poll runs one job, until one succeeds.
const MAX_FAILURE_STREAK = 20;

/** Sends the queued mail of all projects, on connections that passcodes do not use. */
export function startMailWorker(services) {
  const { models, logger, changeEvents } = services;
  const logError = error => logger.error({ err: error }, 'mail job failed');
  const queue = models.createMailQueue(logError);
  const consumers = new Set();
  let failureStreak = 0;
  let isStopped = false;

  async function runJob(job) {
    const { needsRetry, isOutage } = await deliverMail(services, job).catch(
      error => {
        logError(error);
        return { needsRetry: true, isOutage: true };
      },
    );
    failureStreak = isOutage ? failureStreak + 1 : 0;
    await (needsRetry ? queue.retryJob(job) : queue.completeJob(job));
  }

  /** Runs jobs until none is due. Each job that it finds starts a further consumer. */
  async function consumeJobs() {
    do {
      const job = await queue.fetchJob();
      if (!job) {
        return;
      }
      if (failureStreak < MAX_FAILURE_STREAK) {
        startConsumer();
      }
      await runJob(job);
    } while (!isStopped && failureStreak < MAX_FAILURE_STREAK);
  }

  function startConsumer() {
    if (!isStopped && consumers.size < QUEUED_MAIL_CONNECTION_COUNT) {
      const consumer = consumeJobs()
        .catch(logError)
        .finally(() => consumers.delete(consumer));
      consumers.add(consumer);
    }
  }

  changeEvents.on('commit', (_projectId, changes) => {
    if (
      changes.some(({ entity, previous }) => entity === 'mailings' && !previous)
    ) {
      startConsumer();
    }
  });
  const timer = setInterval(startConsumer, POLL_INTERVAL_MS);
  return {
    /** Resolves once the messages in progress are sent. */
    async stop() {
      isStopped = true;
      clearInterval(timer);
      queue.close();
      await Promise.all(consumers);
    },
  };
}
