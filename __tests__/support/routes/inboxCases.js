import { randomUUID } from 'node:crypto';
import { insertReport } from '@estatecrew/domain/inbox/submission.js';
import { createJpeg } from '../apiClient.js';
import { CLERKS, COLLECTORS, MANAGER, MEMBERS } from './callers.js';
import { TODAY } from './fixture.js';
import { defineRecord } from './readCases.js';
import { defineCase } from './requests.js';

const NOTICE = { title: 'No water', text: 'From 9 to 12', toDate: TODAY };

const createPoster = ({ manager }) => manager.post('/report-links');
const createNotice = ({ manager }) => manager.post('/notices', NOTICE);

/** Inserts the report directly, since the suite creates more than one address may send. */
async function createReport(fixture, photoKeys = []) {
  const { server, project, manager, secrets } = fixture;
  const { residentName, residentPhone } = secrets;
  const poster = await createPoster(fixture);
  const id = randomUUID();
  await server.services.transactions.runOperation(
    { projectId: project.id },
    context =>
      insertReport(context, id, poster, {
        description: 'Leak',
        residentName,
        residentPhone,
        photoKeys,
      }),
  );
  return manager.get(`/resident-reports/${id}`);
}

// The fixture's owners have no address, so no mail worker writes while a test compares fingerprints.
const buildBillMailing = async ({ create }) => ({
  kind: 'bill',
  recordIds: [(await create('/bills')).id],
});

async function buildNoticeMailing(fixture) {
  await fixture.create('/units');
  return { kind: 'notice', recordIds: [(await createNotice(fixture)).id] };
}

function defineMailingCases(description, callers, buildBody) {
  const createMailing = async fixture =>
    fixture.manager.post('/mailings', await buildBody(fixture));
  async function createDelivery(fixture) {
    const { id } = await createMailing(fixture);
    return (await fixture.manager.get(`/mail-deliveries?mailingId=${id}`))[0];
  }
  return [
    defineCase(`POST /mailings of ${description}`, callers, async fixture => ({
      body: await buildBody(fixture),
    })),
    ...defineRecord('/mailings', description, callers, createMailing),
    ...['GET /mailings/:id/printout', 'POST /mailings/:id/stop'].map(route =>
      defineCase(`${route} of ${description}`, callers, async fixture => ({
        target: await createMailing(fixture),
      })),
    ),
    defineCase(
      `GET /mail-deliveries of ${description}`,
      callers,
      async fixture => {
        const target = await createDelivery(fixture);
        return { target, query: { mailingId: target.mailingId } };
      },
      { isListing: true },
    ),
    defineCase(
      `GET /mail-deliveries/:id of ${description}`,
      callers,
      async fixture => ({
        target: await createDelivery(fixture),
      }),
    ),
  ];
}

export const INBOX_CASES = [
  ...defineRecord('/report-links', 'a poster', MANAGER, createPoster),
  defineCase('POST /report-links', MANAGER, async ({ create }) => ({
    body: {
      areaId: (await create('/areas')).id,
      deviceId: (await create('/devices')).id,
    },
  })),
  defineCase('POST /report-links/:id/revoke', MANAGER, async fixture => ({
    target: await createPoster(fixture),
  })),
  ...defineRecord(
    '/resident-reports',
    "a resident's report",
    CLERKS,
    createReport,
  ),
  defineCase("GET /media/:id of a resident's report", CLERKS, async fixture => {
    const id = await fixture.server.services.media.storeSystemImage(
      fixture.project.id,
      await createJpeg(),
    );
    await createReport(fixture, [id]);
    return { target: { id } };
  }),
  defineCase(
    "POST /orders from a resident's report",
    CLERKS,
    async fixture => ({
      body: await fixture.buildBody('/orders', {
        sourceReportId: (await createReport(fixture)).id,
      }),
    }),
  ),
  defineCase('POST /resident-reports/:id/join', CLERKS, async fixture => ({
    target: await createReport(fixture),
    body: { orderId: (await fixture.create('/orders')).id },
  })),
  defineCase('POST /resident-reports/:id/decline', CLERKS, async fixture => ({
    target: await createReport(fixture),
    body: { reason: 'This is a matter for the city' },
  })),
  defineCase('POST /orders/:id/tracking-links', CLERKS, async ({ create }) => {
    const target = await create('/orders');
    return { target, body: { callerId: target.id } };
  }),
  defineCase(
    'POST /projects/:id/resident-settings',
    MANAGER,
    async ({ manager }) => ({
      target: (await manager.get('/projects'))[0],
      body: {
        officePhone: '555 0100',
        mailLanguage: 'en',
        mailsOrderUpdates: false,
      },
    }),
  ),
  ...defineRecord('/notices', 'a notice', MEMBERS, createNotice),
  defineCase('POST /notices', CLERKS, async ({ create }) => ({
    body: {
      ...NOTICE,
      buildings: [(await create('/units')).building],
      sendsMail: true,
    },
  })),
  defineCase('PATCH /notices/:id', CLERKS, async fixture => ({
    target: await createNotice(fixture),
    body: { text: 'From 9 to 14' },
  })),
  defineCase('POST /notices/:id/withdraw', CLERKS, async fixture => ({
    target: await createNotice(fixture),
  })),
  ...defineMailingCases('mailed bills', COLLECTORS, buildBillMailing),
  ...defineMailingCases('a mailed notice', CLERKS, buildNoticeMailing),
];
