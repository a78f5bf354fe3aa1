import { DomainError } from '@estatecrew/domain/core/errors.js';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const REPLY_KEYS = ['data', 'key', 'changes', 'accessToken'];

/** Whether repeating the request that failed with `error` may succeed. */
export const isRetryable = error =>
  !(error instanceof DomainError) ||
  error.status >= 500 ||
  [0, 408, 429].includes(error.status);

const createOfflineError = cause =>
  new DomainError('offline', `no reply from the server: ${cause}`, {
    status: 0,
  });

/**
 * Requests resolve to the reply's body and reject with a DomainError. Its code is
 * `offline` when the server did not answer, or something else answered in its place.
 */
export function createApiClient({
  serverUrl,
  httpAdapter,
  accessToken,
  projectId,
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
    headers,
  });

  async function request({ idempotencyKey, ...options }) {
    const { status, data } = await client
      .request({
        ...options,
        headers: { ...options.headers, 'Idempotency-Key': idempotencyKey },
      })
      .catch(error => {
        throw createOfflineError(error.message);
      });
    if (status < 300 && REPLY_KEYS.some(key => data?.[key] !== undefined)) {
      return { ...data, status };
    }
    if (status >= 400 && typeof data?.error?.code === 'string') {
      throw new DomainError(data.error.code, data.error.message, {
        ...data.error,
        status,
      });
    }
    throw createOfflineError(`status ${status} with a foreign body`);
  }

  return {
    serverUrl,
    headers,
    request,
    get: (url, params) => request({ url, params }),
    post: (url, data, idempotencyKey) =>
      request({ method: 'post', url, data, idempotencyKey }),
    /** Posts `fields` as a multipart form. */
    upload(url, fields, options) {
      const data = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        data.append(name, value),
      );
      return request({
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

/** Sends a domain command and resolves to `{ status, data }`. */
export const sendCommand = (
  api,
  command,
  { localId, recordId, payload, version, occurredAt },
) =>
  api.request({
    method: command.method,
    url: command.path.replace(':id', recordId),
    data: {
      ...payload,
      id: command.hasTarget ? undefined : recordId,
      version,
      occurredAt,
    },
    idempotencyKey: localId,
  });
