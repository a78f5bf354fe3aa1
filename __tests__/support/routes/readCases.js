// Who may read what. The app renders receipts, labels, work sheets and other printable pages from these responses.
import {
  CLERKS,
  EVERYONE,
  getSheetCallers,
  GUARDS,
  INSPECTORS,
  MANAGER,
  MEMBERS,
  SIGNED_IN,
  TECHNICIANS,
} from './callers.js';
import { NOW, POSITION, TODAY } from './fixture.js';
import { defineCase } from './requests.js';

const defineListing = (title, readers, createRecord, buildQuery) =>
  defineCase(
    title,
    readers,
    async fixture => ({
      target: await createRecord(fixture),
      query: { limit: 200, ...buildQuery?.(fixture) },
    }),
    { isListing: true },
  );

/** The same `readers` for a record in its list, its detail and sync. */
export function defineRecord(
  path,
  description,
  readers,
  createRecord = ({ create }) => create(path),
) {
  return [
    defineListing(`GET ${path} with ${description}`, readers, createRecord),
    defineListing(`GET /sync with ${description}`, readers, createRecord),
    defineCase(`GET ${path}/:id of ${description}`, readers, async fixture => ({
      target: await createRecord(fixture),
    })),
  ];
}

const defineUnsyncedRecord = (...parameters) =>
  defineRecord(...parameters).filter(({ path }) => path !== '/sync');

/** `attach(fixture, key)` attaches a photo that the community's `uploader` has uploaded. */
const definePhoto = (description, readers, uploader, attach) =>
  ['full', 'thumbnail'].map(size =>
    defineCase(
      `GET /media/:id of ${description}, ${size}`,
      readers,
      async fixture => {
        const id = await fixture[uploader].uploadPhoto();
        await attach?.(fixture, id);
        return { target: { id }, query: { size } };
      },
    ),
  );

export const defineSearch = (path, field, fields, readers = CLERKS) =>
  defineListing(
    `GET ${path} searched by ${field}`,
    readers,
    ({ create }) => create(path, fields),
    ({ secrets }) => ({ search: secrets[field] }),
  );

async function createTrack(fixture, guard) {
  const { id } = await fixture.startRun(guard);
  await guard.post(`/patrol-runs/${id}/track-points`, {
    points: [{ at: NOW, ...POSITION }],
  });
  return (await guard.get(`/track-batches?runId=${id}`))[0];
}

const ORDER_READERS = {
  repair: [...CLERKS, 'repair'],
  complaint: CLERKS,
  'public-area': [...CLERKS, 'repair', 'quality'],
  'equipment-repair': [...CLERKS, 'repair'],
  'quality-rectify': [...CLERKS, 'repair', 'quality'],
};
const CHECK_READERS = {
  'equipment-inspection': TECHNICIANS,
  maintenance: TECHNICIANS,
  quality: INSPECTORS,
};
const REPORT_FIGURES = {
  orders: 'created',
  patrols: 'ended',
  checks: 'due',
  bills: 'billedCents',
  payments: 'receivedCents',
  arrears: 'arrearsCents',
};

export const READ_CASES = [
  defineCase('GET /health', EVERYONE),
  ['/me', '/projects', '/auth/device-key'].map(path =>
    defineCase(`GET ${path}`, SIGNED_IN),
  ),
  defineListing(
    'GET /sync with the project',
    MEMBERS,
    ({ project }) => project,
  ),
  defineRecord(
    '/members',
    'a colleague',
    MEMBERS,
    ({ secondClerk }) => secondClerk,
  ),
  defineRecord(
    '/members',
    'a pending member',
    MANAGER,
    ({ callers }) => callers.pending,
  ),
  defineRecord('/areas', 'an area', MEMBERS),
  defineUnsyncedRecord(
    '/audit-log',
    'an entry',
    MANAGER,
    async ({ manager }) => (await manager.get('/audit-log'))[0],
  ),

  Object.entries(ORDER_READERS).map(([type, readers]) => [
    defineRecord('/orders', `an order of type ${type}`, readers, ({ create }) =>
      create('/orders', { type }),
    ),
    definePhoto(
      `an order of type ${type}`,
      readers,
      'manager',
      ({ create }, key) => create('/orders', { type, photoKeys: [key] }),
    ),
  ]),
  defineRecord(
    '/orders',
    'a complaint that the guard created',
    [...CLERKS, 'security'],
    ({ guard }) =>
      guard.post('/orders', {
        type: 'complaint',
        title: 'Noise',
        priority: 'low',
      }),
  ),
  defineRecord(
    '/orders',
    'a complaint that the technician once held',
    [...CLERKS, 'repair'],
    async ({ create, manager, technician, secondTechnician }) => {
      const { id, version } = await create('/orders', {
        type: 'complaint',
        assigneeId: technician.id,
      });
      return manager.post(`/orders/${id}/events`, {
        kind: 'assign',
        version,
        assigneeId: secondTechnician.id,
      });
    },
  ),
  ['residentName', 'residentPhone'].map(field =>
    defineSearch('/orders', field, { type: 'public-area' }),
  ),
  defineRecord(
    '/reminders',
    "the inspector's reminder",
    ['quality'],
    async ({ manager, inspector }) => {
      await manager.post('/orders', {
        type: 'repair',
        title: 'Leak',
        priority: 'low',
        assigneeId: inspector.id,
      });
      return (await inspector.get('/reminders'))[0];
    },
  ),
  definePhoto('an upload that no record shows', ['repair'], 'technician'),

  defineRecord('/devices', 'a device', MEMBERS),
  Object.entries(CHECK_READERS).map(([kind, readers]) =>
    ['/templates', '/check-tasks'].map(path =>
      defineRecord(
        path,
        `one of ${path} of kind ${kind}`,
        readers,
        ({ create }) => create(path, { kind }),
      ),
    ),
  ),
  ['service', 'security'].map(role =>
    defineRecord(
      '/check-tasks',
      `a task assigned to ${role}`,
      [...INSPECTORS, role],
      ({ create, callers }) =>
        create('/check-tasks', {
          kind: 'quality',
          assigneeId: callers[role].id,
        }),
    ),
  ),
  definePhoto(
    'an inspection answer',
    TECHNICIANS,
    'manager',
    async ({ create, manager }, key) => {
      const { id, version, items } = await create('/check-tasks');
      await manager.post(`/check-tasks/${id}/complete`, {
        version,
        answers: [{ itemId: items[0].id, value: '9', photoKeys: [key] }],
      });
    },
  ),
  defineRecord('/check-schedules', 'a schedule', MANAGER),

  ['/routes', '/patrol-runs'].map(path => [
    defineRecord(path, `one of ${path} that lists the guard`, GUARDS),
    defineRecord(
      path,
      `one of ${path} that lists another guard`,
      MANAGER,
      ({ create, secondGuard }) => create(path, { guardIds: [secondGuard.id] }),
    ),
  ]),
  Object.entries({ guard: GUARDS, secondGuard: MANAGER }).map(
    ([owner, readers]) => [
      defineRecord(
        '/patrol-runs',
        `a run that ${owner} started`,
        readers,
        fixture => fixture.startRun(fixture[owner]),
      ),
      defineUnsyncedRecord(
        '/track-batches',
        `the track of ${owner}`,
        readers,
        fixture => createTrack(fixture, fixture[owner]),
      ),
      definePhoto(
        `a check-in by ${owner}`,
        readers,
        owner,
        async (fixture, photoKey) => {
          const { id, checkpoints } = await fixture.startRun(fixture[owner]);
          await fixture[owner].post(`/patrol-runs/${id}/check-ins`, {
            checkpointId: checkpoints[0].id,
            ...POSITION,
            photoKey,
          });
        },
      ),
    ],
  ),
  defineRecord('/site-plans', 'the site plan', GUARDS),
  definePhoto('the site plan', GUARDS, 'manager', ({ create }, photoKey) =>
    create('/site-plans', { photoKey }),
  ),

  Object.entries(REPORT_FIGURES).map(([report, figure]) =>
    [
      '/reports/:report',
      '/reports/:report/records',
      '/reports/:report/export',
    ].map(path =>
      defineCase(`GET ${path} of ${report}`, getSheetCallers(report), () => ({
        params: { report },
        query: { from: '2027-03-01', to: TODAY, figure },
      })),
    ),
  ),
  [
    'orders',
    'devices',
    'check-tasks',
    'patrol-runs',
    'units',
    'bills',
    'payments',
  ].map(entity =>
    defineCase(`GET /exports/${entity}`, getSheetCallers(entity)),
  ),
  ['units', 'bills', 'devices', 'members'].map(entity =>
    defineCase(`GET /imports/${entity}/template`, getSheetCallers(entity)),
  ),
].flat(Infinity);
