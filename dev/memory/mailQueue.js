const RETRY_DELAY_MS = 2000;

/** The queue of backend/models/mailQueue.js, over the rows that `listPendingDeliveries()` returns. */
export function createMemoryMailQueue(listPendingDeliveries) {
  const jobs = new Map();

  function getJob({ id, projectId, postponementCount, sendAfter, updatedAt }) {
    const key = `${id}:${postponementCount}`;
    if (!jobs.has(key)) {
      const delayMs =
        Date.parse(sendAfter ?? updatedAt) - Date.parse(updatedAt);
      jobs.set(key, {
        data: { projectId, deliveryId: id },
        retryCount: 0,
        startTime: Date.now() + delayMs,
      });
    }
    return jobs.get(key);
  }

  return {
    async fetchJob() {
      const job = listPendingDeliveries()
        .map(getJob)
        .find(({ startTime }) => startTime <= Date.now());
      return job && Object.assign(job, { startTime: Infinity });
    },
    async completeJob() {},
    async retryJob(job) {
      job.startTime = Date.now() + RETRY_DELAY_MS * 2 ** job.retryCount++;
    },
    close() {},
  };
}
