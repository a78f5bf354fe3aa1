// The entry of the thread that spreadsheetWorker.js starts.
import { parentPort } from 'node:worker_threads';
import { DomainError } from '@estatecrew/domain/core/errors.js';

async function computeResponse({ moduleUrl, input }) {
  const { default: runTask } = await import(moduleUrl);
  try {
    return { result: await runTask(input) };
  } catch (error) {
    if (error instanceof DomainError) {
      return { rejection: { ...error.toJSON(), status: error.status } };
    }
    throw error;
  }
}

parentPort.on('message', async task => {
  const response = await computeResponse(task);
  const { heapTotal, external } = process.memoryUsage();
  parentPort.postMessage({ ...response, byteCount: heapTotal + external });
});
