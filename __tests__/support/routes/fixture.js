import { randomInt, randomUUID } from 'node:crypto';
import {
  createApplicant,
  createPhone,
  sendMemberChange,
} from '../modules/accounts.js';
import { createTestClient } from '../apiClient.js';

export const TODAY = '2027-03-10';
export const NOW = `${TODAY}T08:00:00.000Z`;
export const POSITION = { lat: 31.2, lng: 121.5, accuracyM: 5 };

export const createName = () => randomUUID().slice(0, 13);

async function createCallers(server, community) {
  const { project, manager } = community;
  // Both carry the widest role, so that only their status keeps them out.
  const pending = await createApplicant(server, project, createName());
  await sendMemberChange(manager, pending, { roles: ['manager'] });
  const removed = await createApplicant(server, project);
  await sendMemberChange(manager, removed, {
    roles: ['manager'],
    status: 'active',
  });
  await sendMemberChange(manager, removed, { status: 'removed' });
  return {
    manager,
    service: community.clerk,
    repair: community.technician,
    quality: community.inspector,
    security: community.guard,
    finance: community.accountant,
    grounds: community.groundskeeper,
    pending,
    removed,
    nobody: createTestClient({ url: server.url, projectId: project.id }),
  };
}

// By path: a valid body that creates a record there, holding the fixture's `secrets`.
const BODY_BUILDERS = {
  '/areas': () => ({ name: createName() }),
  '/members': () => ({
    name: 'Li Qiang',
    phone: createPhone(),
    roles: ['security'],
  }),
  '/orders': ({ secrets }) => ({
    type: 'repair',
    title: 'Leak',
    priority: 'normal',
    residentName: secrets.residentName,
    residentPhone: secrets.residentPhone,
  }),
  '/devices': () => ({
    code: createName(),
    name: 'Pump',
    maintIntervalDays: 30,
  }),
  '/templates': () => ({
    kind: 'equipment-inspection',
    name: 'Pump check',
    items: [{ label: 'Pressure', answer: 'number', min: 1, max: 2 }],
  }),
  '/check-tasks': async ({ create }, { kind = 'equipment-inspection' }) => ({
    templateId: (await create('/templates', { kind })).id,
    dueDate: TODAY,
  }),
  '/check-schedules': async ({ create }) => ({
    templateId: (await create('/templates')).id,
    frequency: 'monthly',
    dayOfMonth: 31,
    scope: 'devices',
    deviceIds: [(await create('/devices')).id],
  }),
  '/routes': ({ guard }) => ({
    name: 'Night round',
    checkpoints: [
      { name: 'Gate', ...POSITION },
      { name: 'Garage', ...POSITION, isIndoor: true },
    ],
    guardIds: [guard.id],
  }),
  '/patrol-runs': async ({ create }, { guardIds }) => ({
    routeId: (await create('/routes', guardIds && { guardIds })).id,
  }),
  '/site-plans': async ({ manager }) => ({
    photoKey: await manager.uploadPhoto(),
    aspectRatio: 1,
    anchors: [
      { x: 0, y: 0, lat: 31.2, lng: 121.5 },
      { x: 1, y: 1, lat: 31.19, lng: 121.51 },
    ],
  }),
  '/units': ({ secrets }) => ({
    building: 'East',
    room: createName(),
    floorAreaM2: 80,
    ownerName: secrets.ownerName,
    ownerPhone: secrets.ownerPhone,
  }),
  '/bills': async ({ create, secrets }) => ({
    unitId: (await create('/units')).id,
    period: '2027-03',
    item: 'Fee',
    amountCents: secrets.amountCents,
  }),
  '/visits': async ({ create }) => ({
    unitId: (await create('/units')).id,
    outcome: 'promised',
    promisedOn: '2027-04-01',
  }),
  '/handovers': async ({ createPayment, secrets }) => ({
    collectorId: (await createPayment()).collectorId,
    countedCents: secrets.amountCents,
  }),
};

/**
 * Creates a community with `callers`, the `secrets` that its records hold, and functions
 * that create records. `labelTokens` collects the tokens of its routes' labels.
 */
export async function createRouteFixture(server) {
  const secrets = {
    addressText: createName(),
    residentName: createName(),
    residentPhone: createPhone().slice(3),
    ownerName: createName(),
    ownerPhone: createPhone().slice(3),
    amountCents: randomInt(1e10, 2e10),
  };
  const community = await server.createCommunity({
    addressText: secrets.addressText,
  });
  const { manager, secondClerk, guard, secondGuard } = community;
  const fixture = {
    ...community,
    server,
    secrets,
    labelTokens: [],
    callers: await createCallers(server, community),

    buildBody: async (path, fields = {}) => ({
      ...(await BODY_BUILDERS[path](fixture, fields)),
      ...fields,
    }),

    async create(path, fields, client = manager) {
      const record = await client.post(
        path,
        await fixture.buildBody(path, fields),
      );
      if (path === '/routes') {
        fixture.labelTokens.push(record.checkpoints[1].qrToken);
      }
      return record;
    },

    /** Starts a run of a route that lists both guards. */
    async startRun(client = guard) {
      const { id } = await fixture.create('/patrol-runs', {
        guardIds: [guard.id, secondGuard.id],
      });
      return client.post(`/patrol-runs/${id}/start`);
    },

    createPayment: async billId =>
      secondClerk.post(
        `/bills/${billId ?? (await fixture.create('/bills')).id}/payments`,
        {
          amountCents: secrets.amountCents,
          method: 'cash',
          temporaryReceiptNo: createName(),
        },
      ),

    createException: async () =>
      fixture.createPayment((await fixture.createPayment()).billId),
  };
  return fixture;
}
