// Runs one function of a module in a worker thread. This file is also that thread's entry.
import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import AsyncLock from 'async-lock';

const TIMEOUT_MS = 60_000;
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 256,
  maxYoungGenerationSizeMb: 24,
};
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const workerQueue = new AsyncLock({ maxPending: Infinity });

/**
 * Resolves to the result of the default export of `moduleUrl`, given `input`. Calls take
 * turns, and each has a new thread, so a process holds one spreadsheet in memory at most.
 */
export const runSpreadsheetTask = (moduleUrl, input) =>
  workerQueue.acquire('worker', async () => {
    const worker = new Worker(new URL(import.meta.url), {
      workerData: { spreadsheetTaskUrl: String(moduleUrl), input },
      resourceLimits: RESOURCE_LIMITS,
    });
    try {
      const [{ result, refusal }] = await once(worker, 'message', {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (refusal) {
        throw new DomainError(refusal.code, refusal.message, refusal);
      }
      return result;
    } catch (error) {
      throw LIMIT_ERROR_CODES.includes(error.code)
        ? new DomainError(
            'too_large',
            `the spreadsheet exceeds a limit of its worker thread (${error.code})`,
          )
        : error;
    } finally {
      await worker.terminate();
    }
  });

async function answerTask({ spreadsheetTaskUrl, input }) {
  const { default: runTask } = await import(spreadsheetTaskUrl);
  try {
    parentPort.postMessage({ result: await runTask(input) });
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    parentPort.postMessage({
      refusal: { ...error.toJSON(), status: error.status },
    });
  }
}

if (workerData?.spreadsheetTaskUrl) {
  answerTask(workerData);
}
