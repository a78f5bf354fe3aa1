import { randomUUID } from 'node:crypto';

/** Resolves to the `{ status, headers, text, location }` of a request without a session. */
export async function requestPage({ url }, path, options) {
  const response = await fetch(url + path, { redirect: 'manual', ...options });
  return {
    status: response.status,
    headers: response.headers,
    location: response.headers.get('location'),
    text: await response.text(),
  };
}

export const readPage = async (server, path) =>
  (await requestPage(server, path)).text;

/** Posts the public form of `poster`. `photos` are buffers. */
export function sendReport(
  server,
  poster,
  { photos = [], ...fields } = {},
  headers,
) {
  const body = new FormData();
  const values = {
    submissionId: randomUUID(),
    description: 'The tap drips',
    ...fields,
  };
  Object.entries(values).forEach(entry => body.append(...entry));
  photos.forEach(bytes =>
    body.append('photos', new Blob([bytes]), 'photo.jpg'),
  );
  return requestPage(server, `/r/${poster.token}`, {
    method: 'POST',
    body,
    headers,
  });
}

export const sendScore = (server, trackingPath, fields) =>
  requestPage(server, trackingPath, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });

/** Sends a report through a new poster, and resolves to it with its `trackingPath`. */
export async function createTestReport(manager, fields) {
  const poster = await manager.post('/report-links');
  const { location } = await sendReport(manager, poster, fields);
  const reports = await manager.get('/resident-reports?status=new&limit=200');
  return {
    ...reports.find(({ reportLinkId }) => reportLinkId === poster.id),
    trackingPath: location,
  };
}
