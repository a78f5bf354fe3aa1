// pg-boss holds one job for each pending row of mail_deliveries. The table's triggers insert it
// (migrations/035_mail.js), so a job commits in the same statement as its cause.
import PgBoss from 'pg-boss';

const QUEUE_NAME = 'mail';
// Maintenance returns the jobs of a killed process to the queue.
const MAINTENANCE_INTERVAL_SECONDS = 30;

const createBoss = (runStatement, options) =>
  new PgBoss({
    db: { executeSql: (text, values) => runStatement({ text, values }) },
    schedule: false,
    ...options,
  });

/** Creates or upgrades pg-boss's schema, and the queue. */
export async function installMailQueue(runStatement) {
  const boss = await createBoss(runStatement, { supervise: false }).start();
  await boss.createQueue(QUEUE_NAME);
  await boss.stop({ graceful: false });
}

/**
 * A job is `{ data: { projectId, deliveryId }, retryCount }`. pg-boss's `work` is not used,
 * because it leaves a rejection unhandled when the database is lost during a job.
 */
export function createMailQueue(runStatement, onError) {
  const boss = createBoss(runStatement, { migrate: false, supervise: false });
  const timer = setInterval(
    () => boss.maintain().catch(onError),
    MAINTENANCE_INTERVAL_SECONDS * 1000,
  );
  return {
    fetchJob: async () =>
      (await boss.fetch(QUEUE_NAME, { includeMetadata: true }))[0],
    completeJob: ({ id }) => boss.deleteJob(QUEUE_NAME, id),
    retryJob: ({ id }) => boss.fail(QUEUE_NAME, id),
    close: () => clearInterval(timer),
  };
}
