import { it } from 'node:test';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { expect } from 'expect';
import sharp from 'sharp';
import { createJpeg } from '../../support/apiClient.js';
import {
  createTestReport,
  readPage,
  requestPage,
  sendScore,
} from '../../support/modules/inbox.js';
import {
  completeOrder,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import { startTestServer } from '../../support/server.js';

const SECRET = 'SECRET';
const COST_PATTERN = /7,?654\.?32/;
// The order's text columns that hold its number or an enum, which the page derives its progress from.
const PUBLIC_FIELDS = [
  'number',
  'status',
  'type',
  'priority',
  'holdReason',
  'callBackStatus',
  'remindedState',
];

const listLeaves = value =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(listLeaves)
    : [value];

it('shows no secret of an order on any public page, in any status', async testContext => {
  const server = await startTestServer();
  testContext.after(server.close);
  server.clock.setNow('2027-03-10T08:00:00.000Z', { isFrozen: true });
  const { project, ...staff } = await server.createCommunity();
  const { manager, clerk, technician } = staff;
  const area = await manager.post('/areas', { name: SECRET });
  const device = await manager.post('/devices', {
    code: SECRET,
    name: SECRET,
    locationText: SECRET,
  });
  const unit = await manager.post('/units', {
    building: SECRET,
    room: SECRET,
    ownerName: SECRET,
    ownerPhone: SECRET,
    note: SECRET,
  });
  const contact = {
    residentName: SECRET,
    residentPhone: SECRET,
    unitId: unit.id,
  };
  const details = {
    ...contact,
    title: SECRET,
    description: SECRET,
    locationText: SECRET,
    areaId: area.id,
    deviceId: device.id,
  };
  const first = await createTestReport(manager, {
    description: 'First words',
    photos: [await createJpeg('red', 30, 20)],
  });
  const second = await createTestReport(manager, {
    description: 'Second words',
  });
  let order = await postOrder(clerk, {
    ...details,
    sourceReportId: first.id,
    photoKeys: [await clerk.uploadPhoto()],
  });
  await clerk.post(`/resident-reports/${second.id}/join`, {
    version: 1,
    orderId: order.id,
  });
  const duplicate = await postOrder(clerk, details);
  const { token } = await clerk.post(`/orders/${duplicate.id}/tracking-links`);
  await clerk.post(`/orders/${duplicate.id}/merge`, {
    version: 1,
    targetOrderId: order.id,
  });
  const cancelled = await postEvent(
    clerk,
    await postOrder(clerk, details),
    'cancel',
    { text: SECRET },
  );
  const ownWordsByPath = {
    [first.trackingPath]: ['First words'],
    [second.trackingPath]: ['Second words'],
    [`/t/${token}`]: null,
    [`/t/${(await clerk.post(`/orders/${cancelled.id}/tracking-links`)).token}`]:
      null,
    [`/r/${(await manager.post('/report-links')).token}`]: null,
  };

  /** Fills each text column that no command has filled, so that a later field is covered too. */
  function plantSecrets() {
    const fields = [...server.models.schema.orders.columns.values()]
      .filter(
        ({ field, type }) => type === 'text' && !PUBLIC_FIELDS.includes(field),
      )
      .map(({ field }) => [field, SECRET]);
    return server.models.update(
      'orders',
      { id: order.id },
      Object.fromEntries(fields),
    );
  }

  async function expectNoSecret() {
    await plantSecrets();
    order = await manager.get(`/orders/${order.id}`);
    const secrets = [
      SECRET,
      project.inviteCode,
      ...listLeaves(order).filter(isUuid),
      ...Object.values(staff).flatMap(({ user }) => [
        user.name,
        user.email,
        user.phone.slice(3),
      ]),
    ];
    for (const [path, ownWords] of Object.entries(ownWordsByPath)) {
      const page = await requestPage(server, path);
      const text =
        page.text + (await sendScore(server, path, { score: 9 })).text;
      expect(page.status).toBe(200);
      expect(secrets.filter(secret => text.includes(secret))).toEqual([]);
      expect(text).not.toMatch(COST_PATTERN);
      expect(page.text.match(/\w+ words/g)).toEqual(ownWords);
    }
  }

  await expectNoSecret();
  for (const [client, kind, fields] of [
    [clerk, 'assign', { assigneeId: technician.id }],
    [clerk, 'add-caller', { ...contact, residentName: `Other ${SECRET}` }],
    [manager, 'supervise'],
    [technician, 'accept'],
    [technician, 'note', { photoKeys: [await technician.uploadPhoto()] }],
    [
      technician,
      'schedule',
      { visitFrom: '2027-03-11T10:00:00Z', visitTo: '2027-03-11T12:00:00Z' },
    ],
    [
      technician,
      'hold',
      { holdReason: 'part', holdUntil: '2027-03-11T08:00:00Z' },
    ],
    [technician, 'start'],
  ]) {
    await postEvent(client, order, kind, { text: SECRET, ...fields });
    await expectNoSecret();
  }
  order = await completeOrder(technician, order, {
    text: SECRET,
    costLines: [{ label: SECRET, amountCents: 765432 }],
    isChargeable: true,
  });
  await expectNoSecret();
  for (const { id: callerId } of order.callers) {
    await postEvent(clerk, order, 'rate', { callerId, score: 2, text: SECRET });
  }
  await postEvent(manager, order, 'verify', { text: SECRET });
  await expectNoSecret();

  expect(JSON.stringify(order)).toMatch(COST_PATTERN);
  expect(await readPage(server, `/t/${token}`)).toContain(order.number);
  const photoPaths = [
    first.trackingPath,
    second.trackingPath,
    `/t/${token}`,
  ].flatMap(path =>
    [1, 2, order.photoKeys[0]].map(number => `${path}/photos/${number}`),
  );
  const photos = await Promise.all(
    photoPaths.map(path => fetch(server.url + path)),
  );
  expect(photos.map(({ status }) => status)).toEqual([
    200,
    ...Array(8).fill(404),
  ]);
  expect((await sharp(await photos[0].arrayBuffer()).metadata()).width).toBe(
    30,
  );
});
