import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import AsyncLock from 'async-lock';

const THREAD_URL = new URL('./spreadsheetThread.js', import.meta.url);
const TASK_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 120_000;
const MAX_IDLE_BYTES = 96 * 1024 * 1024;
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 256,
  maxYoungGenerationSizeMb: 24,
};
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const taskQueue = new AsyncLock({ maxPending: Infinity });
let worker = null;
let idleTimer;

function stopWorker() {
  // A parser that has rejected its file may still fail, which must not crash the process.
  const termination = worker.on('error', () => {}).terminate();
  worker = null;
  return termination;
}

/**
 * Resolves to the result of the default export of `moduleUrl`, run on `input` in the
 * process's one worker thread. Tasks are serialized, so one spreadsheet is in memory at most.
 * The thread stays for the next preview, unless the task has failed or left it large.
 */
export const runSpreadsheetTask = (moduleUrl, input) =>
  taskQueue.acquire('task', async () => {
    clearTimeout(idleTimer);
    worker ??= new Worker(THREAD_URL, { resourceLimits: RESOURCE_LIMITS });
    worker.postMessage({ moduleUrl: String(moduleUrl), input });
    const [{ result, rejection, byteCount }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(TASK_TIMEOUT_MS),
    }).catch(async error => {
      await stopWorker();
      throw LIMIT_ERROR_CODES.includes(error.code)
        ? new DomainError(
            'too_large',
            `the spreadsheet exceeds a limit of its worker thread (${error.code})`,
          )
        : error;
    });
    if (rejection || byteCount > MAX_IDLE_BYTES) {
      await stopWorker();
    } else {
      worker.unref();
      idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
    }
    if (rejection) {
      throw new DomainError(rejection.code, rejection.message, rejection);
    }
    return result;
  });
