import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, before, beforeEach, it } from 'node:test';
import { insertReport } from '@estatecrew/domain/inbox/submission.js';
import { expect } from 'expect';
import pino from 'pino';
import sharp from 'sharp';
import { createJpeg } from '../../support/apiClient.js';
import {
  readPage,
  requestPage,
  sendReport,
} from '../../support/modules/inbox.js';
import { postOrder } from '../../support/modules/orders.js';
import { startTestServer } from '../../support/server.js';

const MARKUP = `"'></textarea><script>alert(1)</script><%= 7*7 %>{{max}}$t(common.save)`;
const TYPED = {
  description: 'Lift stuck',
  locationText: 'Tower 9',
  residentName: 'Ana Ruiz',
  residentPhone: '555 0142',
};

const logLines = [];
let server, community, manager, poster;
before(async () => {
  server = await startTestServer({
    config: { trustProxy: 1 },
    logger: pino({}, { write: line => logLines.push(line) }),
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

/** Asserts a rejected form that names `cause` and still holds TYPED. */
function expectRejection(response, status, cause) {
  expect(response.status).toBe(status);
  [cause, ...Object.values(TYPED)].forEach(text =>
    expect(response.text).toContain(text),
  );
}

it('serves the form only for a poster in use, in a project that is not suspended', async () => {
  const path = `/r/${poster.token}`;
  const { location } = await sendReport(server, poster);
  const listStatuses = paths =>
    Promise.all(
      paths.map(async each => (await requestPage(server, each)).status),
    );
  const setSuspendedAt = suspendedAt =>
    server.models.update('projects', { id: poster.projectId }, { suspendedAt });
  expect(Buffer.from(poster.token, 'base64url')).toHaveLength(16);
  expect(await listStatuses([path, location])).toEqual([200, 200]);
  expect(
    await listStatuses([
      '/r/',
      '/r/x',
      '/r/%00',
      `/t/${poster.token}`,
      location.replace('/t/', '/r/'),
    ]),
  ).toEqual(Array(5).fill(404));

  await setSuspendedAt(server.clock.getNow());
  expect(await listStatuses([path, location])).toEqual([404, 404]);
  await setSuspendedAt(null);
  await manager.post(`/report-links/${poster.id}/revoke`, { version: 1 });
  expect(await listStatuses([path, location])).toEqual([404, 200]);
  expect((await sendReport(server, poster)).status).toBe(404);
  expect(await countRows('residentReports')).toBe(1);
});

it('keeps tokens out of referrers and logs', async () => {
  const { location } = await sendReport(server, poster, {
    photos: [await createJpeg()],
  });
  for (const path of [
    `/r/${poster.token}`,
    location,
    `${location}/photos/1`,
    `${location}/x`,
  ]) {
    const { headers } = await requestPage(server, path);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  }
  expect(logLines.join()).toContain('"route":"/t/:token"');
  for (const token of [poster.token, location.slice(3)]) {
    expect(logLines.join()).not.toContain(token);
  }
});

it("shows the office's phone and the notices in force, in the phone's language and under 50 KB", async () => {
  const path = `/r/${poster.token}`;
  await manager.post(`/projects/${poster.projectId}/resident-settings`, {
    version: 1,
    officePhone: '(202) 555-0100, ext. 3',
  });
  const postNotice = (title, fields) =>
    manager.post('/notices', { title, text: 'Sorry', ...fields });
  await postNotice('No water', { buildings: ['Tower 2'] });
  await postNotice('Future work', { fromDate: '2999-01-01' });
  await postNotice('Past work', {
    fromDate: '2020-01-01',
    toDate: '2020-01-02',
  });
  await manager.post(`/notices/${(await postNotice('Mistake')).id}/withdraw`, {
    version: 1,
  });
  const page = await readPage(server, path);
  expect(page).toMatch(/href="tel:2025550100".*No water.*Tower 2/s);
  expect(page).not.toMatch(/Future work|Past work|Mistake/);
  for (const [header, heading] of [
    ['zh-CN,zh;q=0.9,en;q=0.8', '报事报修'],
    ['zh-Hans-CN', '报事报修'],
    ['de-DE', 'Report a problem'],
  ]) {
    const { text } = await requestPage(server, path, {
      headers: { 'Accept-Language': header },
    });
    expect(text).toContain(`<h1>${heading}</h1>`);
  }

  for (let index = 0; index < 12; index++) {
    await postNotice('"'.repeat(100), {
      text: '"'.repeat(2000),
      buildings: Array(5).fill('"'.repeat(60)),
    });
  }
  expect(Buffer.byteLength(await readPage(server, path))).toBeLessThan(50_000);
});

it('makes one report of a form that is sent twice, and another of an edited one', async () => {
  const fields = { submissionId: randomUUID(), photos: [await createJpeg()] };
  const responses = await Promise.all(
    [1, 2, 3].map(() => sendReport(server, poster, fields)),
  );
  responses.push(await sendReport(server, poster, { ...fields, photos: [] }));
  expect(responses.map(({ status, location }) => [status, location])).toEqual(
    Array(4).fill([303, responses[0].location]),
  );
  expect([
    await countRows('residentReports'),
    await countRows('media'),
  ]).toEqual([1, 1]);
  const edited = await sendReport(server, poster, {
    ...fields,
    description: 'No light',
  });
  expect(edited.location).not.toBe(responses[0].location);
  expect(await countRows('residentReports')).toBe(2);
});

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

it('keeps what was typed in a rejected form, names the cause and stores nothing', async () => {
  const photo = await createJpeg();
  const hugeImage = await sharp({
    create: { width: 6000, height: 5000, channels: 3, background: 'red' },
  })
    .jpeg({ optimizeCoding: false })
    .toBuffer();
  for (const [fields, status, cause] of [
    [
      { locationText: `Tower 9${'!'.repeat(120)}` },
      422,
      'at most 120 characters',
    ],
    [{ residentName: 'Ana Ruiz\0' }, 422, 'a character that cannot be saved'],
    [{ photos: Array(4).fill(photo) }, 422, 'at most 3 photos'],
    [
      { photos: [photo, Buffer.from('%PDF-1.4 %%EOF')] },
      415,
      'cannot be read as a photo',
    ],
    [{ photos: [photo, hugeImage] }, 413, 'A photo is too large'],
    [{ photos: [Buffer.alloc(11 * 2 ** 20)] }, 413, 'up to 10 MB'],
  ]) {
    expectRejection(
      await sendReport(server, poster, { ...TYPED, ...fields }),
      status,
      cause,
    );
  }
  const blank = await sendReport(server, poster, {
    ...TYPED,
    description: ' \n',
  });
  expect([blank.status, blank.text]).toEqual([
    422,
    expect.stringMatching(/This is required.*Ana Ruiz/s),
  ]);
  expect([
    await countRows('residentReports'),
    await countRows('media'),
  ]).toEqual([0, 0]);
  // A browser sends each line break as two characters.
  expect(
    (
      await sendReport(server, poster, {
        description: `${'a\n'.repeat(499)}ab`,
      })
    ).status,
  ).toBe(303);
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

it("keeps a stranger's text as text on pages and in exports", async () => {
  const fields = {
    description: `=1+1 ${MARKUP}`,
    locationText: MARKUP,
    residentName: '@SUM(A1)',
  };
  const { location } = await sendReport(server, poster, fields);
  const rejection = await sendReport(server, poster, {
    ...fields,
    residentPhone: MARKUP,
    submissionId: MARKUP,
  });
  for (const page of [await readPage(server, location), rejection.text]) {
    expect(page).toContain(
      '&lt;script&gt;alert(1)&lt;/script&gt;&lt;%= 7*7 %&gt;{{max}}$t(common.save)',
    );
    expect(page).not.toContain('<script>alert');
  }
  const [{ id, description }] = await manager.get('/resident-reports');
  expect(description).toBe(fields.description);
  await postOrder(manager, { sourceReportId: id, description });
  const csv = String(await manager.get('/exports/orders?format=csv'));
  expect(csv).toContain("'=1+1");
  expect(csv).toContain("'@SUM(A1)");
});
