import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { commands } from '@estatecrew/domain/registry.js';
import { isRetryable, sendCommand } from './apiClient.js';
import { planAcknowledgement } from './queueItems.js';
import { listSendableItems } from './queueOrder.js';

const MAX_PARALLEL_REQUEST_COUNT = 5;

export function createQueueSender({ api, queue, photoStore, isClosed }) {
  const uploadedKeys = new Set();
  const attemptCounts = new Map();

  async function uploadPhotos({ payload }) {
    for (const key of collectPhotoKeys(payload)) {
      const file = uploadedKeys.has(key)
        ? null
        : await photoStore.getUploadFile(key);
      if (file) {
        await api.upload('/media', { id: key, file });
        uploadedKeys.add(key);
      }
    }
  }

  async function sendItem(queuedItem) {
    const attempts =
      (attemptCounts.get(queuedItem.localId) ?? queuedItem.attempts) + 1;
    const item = { ...queuedItem, attempts };
    attemptCounts.set(item.localId, attempts);
    try {
      await uploadPhotos(item);
      const reply = await sendCommand(api, commands[item.op], item);
      await queue.edit(items =>
        isClosed() ? {} : planAcknowledgement(items, item, reply),
      );
    } catch (error) {
      if (isRetryable(error) || error.status === 401 || isClosed()) {
        throw error;
      }
      collectPhotoKeys(item.payload).forEach(key => uploadedKeys.delete(key));
      const status = error.status === 409 ? 'conflict' : 'refused';
      await queue.edit(() => ({
        save: [{ ...item, status, error: error.toJSON() }],
      }));
    }
    attemptCounts.delete(item.localId);
  }

  /** Tries each sendable item once, several records at a time. `errors` are those that call for a retry. */
  async function sendItems() {
    const triedIds = new Set();
    const requests = new Set();
    const outcome = { errors: [], answerCount: 0 };
    let isInterrupted = false;

    async function tryItem(item) {
      triedIds.add(item.localId);
      try {
        await sendItem(item);
        triedIds.delete(item.localId);
        outcome.answerCount++;
        isInterrupted = false;
      } catch (error) {
        outcome.errors.push(error);
        isInterrupted = ['offline', 'unauthenticated', 'unavailable'].includes(
          error.code,
        );
      }
    }

    function startRequests() {
      const sendable =
        isInterrupted || isClosed() ? [] : listSendableItems(queue.getItems());
      const untried = sendable.filter(({ localId }) => !triedIds.has(localId));
      for (const item of untried.slice(
        0,
        MAX_PARALLEL_REQUEST_COUNT - requests.size,
      )) {
        const request = tryItem(item).then(() => requests.delete(request));
        requests.add(request);
      }
    }

    for (startRequests(); requests.size > 0; startRequests()) {
      await Promise.race(requests);
    }
    return outcome;
  }

  return { sendItems };
}
