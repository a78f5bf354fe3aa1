import { createDocument, uploadPdf } from '../modules/documents.js';
import { CLERKS, MANAGER, MEMBERS, TECHNICIANS } from './callers.js';
import { defineRecord } from './readCases.js';
import { defineCase } from './requests.js';

async function createRound({ create, manager }) {
  const { id } = await create('/check-schedules', { frequency: 'daily' });
  return (await manager.get(`/check-rounds?scheduleId=${id}`))[0];
}

const createContractor = ({ manager }) =>
  manager.post('/contractors', { name: 'Summit Lifts' });

const buildContractor = async ({ create }) => ({
  name: 'Summit Lifts',
  email: 'service@summit.example',
  deviceIds: [(await create('/devices')).id],
});

const buildOwners = async fixture => ({
  deviceId: (await fixture.create('/devices')).id,
  contractorId: (await createContractor(fixture)).id,
});

const prepareCall = async fixture => ({
  target: await fixture.create('/orders', {
    assigneeId: fixture.technician.id,
    residentName: null,
    residentPhone: null,
  }),
  body: {
    contractorId: (await createContractor(fixture)).id,
    holdUntil: '2027-03-11T08:00:00Z',
  },
});

export const EQUIPMENT_CASES = [
  ...defineRecord('/contractors', 'a contractor', MEMBERS, createContractor),
  defineCase('POST /contractors', MANAGER, async fixture => ({
    body: await buildContractor(fixture),
  })),
  defineCase('PATCH /contractors/:id', MANAGER, async fixture => ({
    target: await createContractor(fixture),
    body: await buildContractor(fixture),
  })),
  defineCase(
    'POST /orders/:id/contractor-calls',
    [...CLERKS, 'repair'],
    prepareCall,
  ),
  defineCase(
    'POST /orders/:id/contractor-steps',
    [...CLERKS, 'repair'],
    async fixture => {
      const { target, body } = await prepareCall(fixture);
      await fixture.manager.post(`/orders/${target.id}/contractor-calls`, body);
      return { target, body: { step: 'restored' } };
    },
  ),

  ...defineRecord(
    '/documents',
    "a device's document",
    MEMBERS,
    async ({ manager, create }) =>
      createDocument(manager, { deviceId: (await create('/devices')).id }),
  ),
  ...defineRecord('/documents', 'a contract', MANAGER, async fixture =>
    createDocument(fixture.manager, await buildOwners(fixture)),
  ),
  defineCase('POST /documents', MANAGER, async fixture => ({
    body: {
      title: 'Contract',
      fileKeys: [await uploadPdf(fixture.manager)],
      renewsId: (await createDocument(fixture.manager)).id,
      ...(await buildOwners(fixture)),
    },
  })),
  defineCase('PATCH /documents/:id', MANAGER, async fixture => ({
    target: await createDocument(fixture.manager),
    body: await buildOwners(fixture),
  })),
  defineCase('POST /documents/:id/withdraw', MANAGER, async ({ manager }) => ({
    target: await createDocument(manager),
  })),

  ...defineRecord('/check-rounds', 'a round', TECHNICIANS, createRound),
  defineCase('POST /check-rounds/:id/withdraw', MANAGER, async fixture => ({
    target: await createRound(fixture),
  })),
  defineCase('POST /check-rounds/:id/assign', MANAGER, async fixture => ({
    target: await createRound(fixture),
    body: { assigneeId: fixture.secondTechnician.id },
  })),
  defineCase(
    'POST /check-tasks/:id/attempts',
    TECHNICIANS,
    async ({ create }) => ({
      target: await create('/check-tasks'),
      body: { obstacle: 'no-access', note: 'Locked' },
    }),
  ),
  defineCase(
    'POST /devices/:id/review-maintenance',
    MANAGER,
    async ({ create }) => ({
      target: await create('/devices'),
    }),
  ),
];
