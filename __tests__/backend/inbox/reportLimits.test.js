import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, before, beforeEach, it } from 'node:test';
import { insertReport } from '@estatecrew/domain/inbox/submission.js';
import { expect } from 'expect';
import sharp from 'sharp';
import { createJpeg } from '../../support/apiClient.js';
import { requestPage, sendReport } from '../../support/modules/inbox.js';
import { expectRejection, TYPED } from '../../support/modules/reportForms.js';
import { startTestServer } from '../../support/server.js';

let server, community, manager, poster;
before(async () => {
  server = await startTestServer({
    config: { trustProxy: 1 },
  });
});
after(() => server.close());
beforeEach(async () => {
  community = await server.createCommunity();
  ({ manager } = community);
  poster = await manager.post('/report-links');
});

const countRows = async entity =>
  (
    await server.models.find(entity, {
      filter: { projectId: poster.projectId },
    })
  ).length;

it('accepts three 12-megapixel photos, within the documented nginx limit', async () => {
  const photo = await sharp(randomBytes(1008 * 756 * 3), {
    raw: { width: 1008, height: 756, channels: 3 },
  })
    .resize(4032, 3024)
    .jpeg({ quality: 90, optimizeCoding: false })
    .toBuffer();
  const manual = readFileSync(
    new URL('../../../docs/operations.md', import.meta.url),
    'utf8',
  );
  expect(photo.length).toBeGreaterThan(5e6);
  expect(3 * photo.length).toBeLessThan(
    manual.match(/client_max_body_size (\d+)m/)[1] * 2 ** 20,
  );

  const { location } = await sendReport(server, poster, {
    photos: Array(3).fill(photo),
  });
  const stored = await fetch(`${server.url}${location}/photos/3`);
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({
    width: 1600,
    height: 1200,
  });
  expect((await requestPage(server, `${location}/photos/4`)).status).toBe(404);
});

it('rejects an over-limit body before it has arrived', async () => {
  const request = http.request(`${server.url}/r/${poster.token}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'multipart/form-data; boundary=b',
      'Content-Length': 100 * 2 ** 20,
    },
  });
  for (const [name, value] of Object.entries(TYPED)) {
    request.write(
      `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
    );
  }
  request.write(
    '--b\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\nabc',
  );
  const [response] = await once(request, 'response');
  expectRejection(
    { status: response.statusCode, text: await readText(response) },
    413,
    'too large',
  );
  request.destroy();
});

it('takes 20 reports an hour from one address for each project, and counts no rejected form or repeat', async () => {
  const first = { submissionId: randomUUID() };
  await sendReport(server, poster, { photos: [Buffer.from('text')] });
  for (const fields of [first, first, ...Array(19).fill({})]) {
    expect((await sendReport(server, poster, fields)).status).toBe(303);
  }
  const rejection = await sendReport(server, poster, {
    ...TYPED,
    photos: [await createJpeg()],
  });
  expectRejection(rejection, 429, 'Try again in 60 min');
  expect(Number(rejection.headers.get('retry-after'))).toBeGreaterThan(3500);
  expect([
    await countRows('residentReports'),
    await countRows('media'),
  ]).toEqual([20, 0]);

  const other = await server.createCommunity();
  const responses = [
    await sendReport(server, poster, first),
    await sendReport(server, poster, {}, { 'X-Forwarded-For': '192.0.2.7' }),
    await sendReport(server, await other.manager.post('/report-links')),
  ];
  expect(responses.map(({ status }) => status)).toEqual([303, 303, 303]);
});

it('holds at most 500 unhandled reports', async () => {
  await server.services.transactions.runOperation(
    { projectId: poster.projectId },
    function* fillInbox(context) {
      const id = randomUUID();
      yield* insertReport(context, id, poster, {
        description: 'Spam',
        photoKeys: [],
      });
      const report = yield* context.records.get('residentReports', id);
      for (let count = 1; count < 499; count++) {
        context.records.insert('residentReports', {
          ...report,
          id: randomUUID(),
        });
      }
    },
  );
  const responses = await Promise.all(
    [1, 2, 3].map(() => sendReport(server, poster)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 429, 429]);
  expectRejection(
    await sendReport(server, poster, {
      ...TYPED,
      photos: [await createJpeg()],
    }),
    429,
    'too many reports waiting',
  );
  expect([
    await countRows('residentReports'),
    await countRows('media'),
  ]).toEqual([500, 0]);
  const [{ id }] = await manager.get('/resident-reports');
  await manager.post(`/resident-reports/${id}/decline`, {
    version: 1,
    reason: 'Spam',
  });
  expect((await sendReport(server, poster)).status).toBe(303);
});
