import { DomainError } from '@estatecrew/domain/core/errors.js';
import { APP_VERSION } from '@estatecrew/domain/core/version.js';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const MAX_FOREIGN_RETRY_AFTER_MS = 60_000;
const MAX_PAGE_SIZE = 200;
const RESPONSE_KEYS = ['data', 'key', 'changes', 'columns', 'accessToken'];

/** Whether repeating the request that failed with `error` may succeed. */
export const isRetryable = error =>
  !(error instanceof DomainError) ||
  error.code === 'storage_failed' ||
  error.status >= 500 ||
  [0, 408, 423, 426, 429].includes(error.status);

const createOfflineError = cause =>
  new DomainError('offline', `no response from the server: ${cause}`, {
    status: 0,
  });

/** Reads a Retry-After header, which holds seconds or a date. */
function getRetryAfterMs({ 'retry-after': value, date } = {}) {
  const delayMs = Number(value) * 1000 || Date.parse(value) - Date.parse(date);
  return delayMs > 0 ? delayMs : undefined;
}

/**
 * Requests resolve to the response's body, with its `status` and the database's `epochId`.
 * They reject with a DomainError, which may have `retryAfterMs` and `epochId`. Its code is `offline`
 * if there was no response, or one that is not the API's JSON.
 * `waitBeforeResponse()` may return a promise that delays each outcome.
 */
export function createApiClient({
  serverUrl,
  httpAdapter,
  accessToken,
  projectId,
  waitBeforeResponse = () => {},
}) {
  const headers = {
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...(projectId && { 'X-Project-Id': projectId }),
  };
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
    validateStatus: null,
    // The API uses no cookies, and reading them delays each request in a browser.
    withXSRFToken: false,
    headers: { ...headers, 'X-App-Version': APP_VERSION },
  });

  async function sendRequest({ idempotencyKey, ...options }) {
    const {
      status,
      data,
      headers: responseHeaders,
    } = await client
      .request({
        ...options,
        headers: { ...options.headers, 'Idempotency-Key': idempotencyKey },
      })
      .finally(waitBeforeResponse)
      .catch(error => {
        throw createOfflineError(error.message);
      });
    const epochId = responseHeaders?.['x-database-epoch'];
    if (status < 300 && RESPONSE_KEYS.some(key => data?.[key] !== undefined)) {
      return { ...data, status, epochId };
    }
    const retryAfterMs = getRetryAfterMs(responseHeaders);
    if (status >= 400 && typeof data?.error?.code === 'string') {
      const { code, message, ...fields } = data.error;
      throw Object.assign(
        new DomainError(code, message, { ...fields, status }),
        { retryAfterMs, epochId },
      );
    }
    // A reverse proxy rejects a body over its size limit with its own page, and always will.
    if (status === 413) {
      throw new DomainError('too_large', 'status 413 with a foreign body');
    }
    // A captive portal's Retry-After is capped, since it does not apply to the API.
    throw Object.assign(
      createOfflineError(`status ${status} with a foreign body`),
      {
        retryAfterMs:
          retryAfterMs && Math.min(retryAfterMs, MAX_FOREIGN_RETRY_AFTER_MS),
      },
    );
  }

  return {
    serverUrl,
    headers,
    request: sendRequest,
    get: (url, params) => sendRequest({ url, params }),
    /** Follows a list's cursor to its end, or until it has `minCount` records. Resolves to `{ data, hasMore }`. */
    async getPages(url, params, minCount = Infinity) {
      const data = [];
      let cursor;
      do {
        const page = await sendRequest({
          url,
          params: { limit: MAX_PAGE_SIZE, ...params, cursor },
        });
        data.push(...page.data);
        cursor = page.nextCursor;
      } while (cursor && data.length < minCount);
      return { data, hasMore: Boolean(cursor) };
    },
    post: (url, data, idempotencyKey) =>
      sendRequest({ method: 'post', url, data, idempotencyKey }),
    /** Posts `fields` as a multipart form. */
    upload(url, fields, options) {
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        data.append(name, value),
      );
      return sendRequest({
        method: 'post',
        url,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { 'Content-Type': 'multipart/form-data' },
        ...options,
      });
    },
  };
}

/**
 * Sends a domain command and resolves to `{ status, data }`. A rejection is final for its
 * `attempt`, so that no delayed copy can succeed after the user has seen it.
 */
export function sendCommand(api, command, item, attempt = 0) {
  const { localId, recordId, payload, version, occurredAt } = item;
  return api
    .request({
      method: command.method,
      url: command.path.replace(':id', recordId),
      data: {
        ...payload,
        id: command.hasTarget ? undefined : recordId,
        version,
        occurredAt,
      },
      headers: { 'Idempotency-Attempt': attempt },
      idempotencyKey: localId,
    })
    .catch(error =>
      error.code === 'attempt_rejected'
        ? sendCommand(api, command, item, attempt + 1)
        : Promise.reject(error),
    );
}
