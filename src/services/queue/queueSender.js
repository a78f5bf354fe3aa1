import { collectMediaKeys } from '@estatecrew/domain/core/command.js';
import { commands } from '@estatecrew/domain/registry.js';
import { isRetryable, sendCommand } from '../api/apiClient.js';
import {
  mergeEdits,
  planAcknowledgement,
  planTimeCorrection,
} from './queueItems.js';
import { dropUnknownLink, planLinkRemoval } from './queueLinks.js';
import { listSendableItems, listUnsentItems } from './queueOrder.js';
import { createRetryGate } from './retryGate.js';

const MAX_PARALLEL_REQUEST_COUNT = 5;
const RESPONSE_WRITE_INTERVAL_MS = 400;
// Error codes that apply to every item, and so end the pass.
const INTERRUPTING_CODES = [
  'offline',
  'unauthenticated',
  'unavailable',
  'app_outdated',
  'project_suspended',
  'membership_lost',
];

/** Returns `error` if it is the server's final response, and rethrows it otherwise. */
function toRejection(error) {
  if (isRetryable(error) || error.status === 401) {
    throw error;
  }
  return error;
}

export function createQueueSender({ api, queue, clock, platform, isClosed }) {
  const { getDeviceTime = () => Date.now() } = platform;
  const runUpload = createRetryGate(platform);
  const runCommand = createRetryGate(platform);
  // `{ count, uploadedKeys }` by the `localId` of each item that is being retried.
  const attempts = new Map();
  const countAttempts = ({ localId }) => attempts.get(localId)?.count ?? 0;
  const retriedIds = new Set();
  const isRetried = ({ localId }) => retriedIds.has(localId);
  const timeCheckedIds = new Set();
  const isTimeChecked = ({ localId, clockReading }) =>
    !clockReading || timeCheckedIds.has(localId);

  async function uploadPhotos({ payload }, uploadedKeys) {
    for (const key of collectMediaKeys(payload)) {
      const file =
        !uploadedKeys.has(key) &&
        (await platform.photoStore.getUploadFile(key));
      if (file && !isClosed()) {
        await runUpload(() => api.upload('/media', { id: key, file }));
        uploadedKeys.add(key);
      }
    }
  }

  async function transmitItem(item, uploadedKeys) {
    const hasEarlierUploads = uploadedKeys.size > 0;
    // After a rejected upload the command is still sent, since an earlier attempt may have succeeded.
    const uploadRejection = await uploadPhotos(item, uploadedKeys).catch(
      toRejection,
    );
    if (isClosed()) {
      return null;
    }
    try {
      return await runCommand(() => sendCommand(api, commands[item.op], item));
    } catch (error) {
      if (uploadRejection && toRejection(error)) {
        throw uploadRejection;
      }
      if (error.code !== 'media_not_found' || !hasEarlierUploads) {
        throw error;
      }
      // A restore has removed the media that an earlier attempt uploaded.
      uploadedKeys.clear();
      return transmitItem(item, uploadedKeys);
    }
  }

  /** Resolves to the plan that stores the server's response to the item, or throws the error that requires a retry. */
  function sendItem(queuedItem) {
    const { localId } = queuedItem;
    const { count = 0, uploadedKeys = new Set() } = attempts.get(localId) ?? {};
    attempts.set(localId, { count: count + 1, uploadedKeys });
    const item = { ...queuedItem, attempts: queuedItem.attempts + count + 1 };
    return transmitItem(item, uploadedKeys).then(
      response => items =>
        planAcknowledgement(items, item, response, clock.getNow()),
      error => {
        const status =
          toRejection(error).status === 409 ? 'conflict' : 'refused';
        const failed = { ...item, status, error: error.toJSON() };
        return items => ({
          save: [dropUnknownLink(items, item, error) ?? failed],
        });
      },
    );
  }

  async function correctTimes() {
    const uncheckedItems = listUnsentItems(queue.getItems()).filter(
      item => !isTimeChecked(item),
    );
    if (uncheckedItems.length > 0) {
      while (!clock.isVerified() && !isClosed()) {
        await clock.measure(() => runCommand(() => api.get('/health')));
      }
      await queue.edit(items => planTimeCorrection(items, clock));
      uncheckedItems.forEach(({ localId }) => timeCheckedIds.add(localId));
    }
  }

  /** Tries each sendable item once, several records at a time. `errors` are those that require a retry. */
  async function sendItems() {
    const triedIds = new Set();
    const requests = new Set();
    const outcome = { errors: [], responseCount: 0 };
    const unsavedResponses = [];
    let isInterrupted = false;
    let responseWrite = null;
    let lastWriteTime = -Infinity;

    async function tryItem(item) {
      triedIds.add(item.localId);
      try {
        const plan = await sendItem(item);
        unsavedResponses.push({ localId: item.localId, plan });
        isInterrupted = false;
      } catch (error) {
        retriedIds.add(item.localId);
        outcome.errors.push(error);
        isInterrupted ||= INTERRUPTING_CODES.includes(error.code);
      }
    }

    function startRequests() {
      const sendable =
        isInterrupted || isClosed()
          ? []
          : listSendableItems(queue.getItems(), isRetried);
      // After the oldest, those with the fewest attempts are sent first, so that items that keep timing out cannot starve the rest.
      const getRank = item => (item === sendable[0] ? 0 : countAttempts(item));
      const untried = sendable
        .filter(item => !triedIds.has(item.localId) && isTimeChecked(item))
        .sort((first, second) => getRank(first) - getRank(second));
      for (const item of untried.slice(
        0,
        MAX_PARALLEL_REQUEST_COUNT - requests.size,
      )) {
        const request = tryItem(item).then(() => requests.delete(request));
        requests.add(request);
      }
    }

    async function saveResponses(responses) {
      try {
        await queue.edit(items =>
          isClosed()
            ? {}
            : planLinkRemoval(
                items,
                mergeEdits(responses.map(({ plan }) => plan(items))),
              ),
        );
      } catch (error) {
        outcome.errors.push(error);
        return;
      }
      outcome.responseCount += responses.length;
      for (const { localId } of responses) {
        triedIds.delete(localId);
        retriedIds.delete(localId);
        attempts.delete(localId);
      }
    }

    // A response releases its item's successors once it is stored. While enough other
    // items are sendable, responses share a write. One that is lost is requested again.
    function startResponseWrite() {
      const isDue =
        requests.size < MAX_PARALLEL_REQUEST_COUNT ||
        Math.abs(getDeviceTime() - lastWriteTime) >= RESPONSE_WRITE_INTERVAL_MS;
      if (isDue && !responseWrite && unsavedResponses.length > 0) {
        lastWriteTime = getDeviceTime();
        responseWrite = saveResponses(unsavedResponses.splice(0)).then(() => {
          responseWrite = null;
        });
      }
    }

    // A queue in storage format 1 may hold items behind links that can be dropped.
    if (planLinkRemoval(queue.getItems()).save.length > 0) {
      await queue.edit(planLinkRemoval);
    }
    await correctTimes();
    startRequests();
    while (requests.size > 0 || responseWrite) {
      await Promise.race([...requests, responseWrite].filter(Boolean));
      startRequests();
      startResponseWrite();
    }
    return outcome;
  }

  return { sendItems };
}
