import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, it } from 'node:test';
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
import { expectRejection, TYPED } from '../../support/modules/reportForms.js';
import { startTestServer } from '../../support/server.js';

const MARKUP = `"'></textarea><script>alert(1)</script><%= 7*7 %>{{max}}$t(common.save)`;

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
