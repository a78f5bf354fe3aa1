import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const createJpeg = (background = 'steelblue', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/**
 * An HTTP client for one user. `request` resolves to `{ status, headers, body }`;
 * `get`, `post` and `patch` resolve to the response's `data` and reject unless it is a 2xx.
 */
export function createTestClient({ url, accessToken, projectId, user }) {
  async function sendRequest(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(projectId && { 'X-Project-Id': projectId }),
        ...(method !== 'GET' && { 'Idempotency-Key': randomUUID() }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function requestData(method, path, ...rest) {
    const { status, body } = await sendRequest(method, path, ...rest);
    if (status >= 300) {
      throw new Error(
        `${method} ${path} responded with ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body.data ?? body;
  }

  return {
    url,
    user,
    id: user?.id,
    accessToken,
    projectId,
    request: sendRequest,
    get: path => requestData('GET', path),
    post: (path, body = {}, headers) =>
      requestData('POST', path, body, headers),
    patch: (path, body, headers) => requestData('PATCH', path, body, headers),
    async uploadPhoto(bytes) {
      const form = new FormData();
      form.append(
        'file',
        new Blob([bytes ?? (await createJpeg())]),
        'photo.jpg',
      );
      return (await requestData('POST', '/media', form)).key;
    },
  };
}
