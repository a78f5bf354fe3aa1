import { CLERKS, GUARDS, MANAGER, MEMBERS, TECHNICIANS } from './callers.js';
import { defineCase } from './requests.js';

const ORDER = { type: 'public-area', title: 'Leak', priority: 'normal' };
const WORK_KINDS = ['accept', 'start', 'complete'];

/** The guard's order, assigned to the technician, who has then added the events of `kinds`. */
async function createHeldOrder({ guard, manager, technician }, kinds) {
  let order = await guard.post('/orders', ORDER);
  for (const kind of ['assign', ...kinds]) {
    order = await (kind === 'assign' ? manager : technician).post(
      `/orders/${order.id}/events`,
      {
        kind,
        version: order.version,
        assigneeId: technician.id,
        text: 'Done',
        photoKeys: kind === 'complete' ? [await technician.uploadPhoto()] : [],
      },
    );
  }
  return order;
}

/** A request on a New order of `type` that the guard created. */
const defineOrderCase = (title, allowedCallers, buildBody, type = ORDER.type) =>
  defineCase(title, allowedCallers, async fixture => ({
    target: await fixture.guard.post('/orders', { ...ORDER, type }),
    body: await buildBody(fixture),
  }));

const createReferences = async ({ create }) => ({
  areaId: (await create('/areas')).id,
  deviceId: (await create('/devices')).id,
  unitId: (await create('/units')).id,
});

const buildAssignment = assignee => fixture => ({
  kind: 'assign',
  assigneeId: fixture[assignee].id,
});

const EVENTS = 'POST /orders/:id/events';

export const ORDER_CASES = [
  defineCase('POST /orders', MEMBERS, async fixture => ({
    body: { ...ORDER, ...(await createReferences(fixture)) },
  })),
  defineCase(
    'POST /orders with an assignee',
    CLERKS,
    ({ secondTechnician }) => ({
      body: { ...ORDER, assigneeId: secondTechnician.id },
    }),
  ),
  defineCase(
    "POST /orders with a complaint's photo",
    CLERKS,
    async ({ create, manager }) => {
      const photoKeys = [await manager.uploadPhoto()];
      await create('/orders', { type: 'complaint', photoKeys });
      return { body: { ...ORDER, photoKeys } };
    },
  ),
  defineCase(
    'POST /orders from an inspection',
    TECHNICIANS,
    async ({ create }) => {
      const { id, items } = await create('/check-tasks');
      return {
        body: { ...ORDER, sourceTaskId: id, sourceItemId: items[0].id },
      };
    },
  ),
  defineCase(
    "POST /orders from the guard's run",
    GUARDS,
    async ({ startRun }) => {
      const { id, checkpoints } = await startRun();
      return {
        body: {
          ...ORDER,
          sourceRunId: id,
          sourceCheckpointId: checkpoints[0].id,
        },
      };
    },
    { ignoredIdFields: ['sourceCheckpointId'] },
  ),
  defineOrderCase(
    'PATCH /orders/:id',
    [...CLERKS, 'security'],
    createReferences,
  ),
  defineOrderCase('PATCH /orders/:id with a priority', CLERKS, () => ({
    priority: 'urgent',
  })),
  defineOrderCase(
    `${EVENTS} to assign`,
    CLERKS,
    buildAssignment('secondTechnician'),
  ),
  defineOrderCase(
    `${EVENTS} to assign a rectify order`,
    [...CLERKS, 'quality'],
    buildAssignment('secondTechnician'),
    'quality-rectify',
  ),
  defineOrderCase(
    `${EVENTS} to assign to the technician`,
    [...CLERKS, 'repair'],
    buildAssignment('technician'),
  ),
  defineOrderCase(
    `${EVENTS} to assign a complaint to the technician`,
    CLERKS,
    buildAssignment('technician'),
    'complaint',
  ),
  defineOrderCase(
    `${EVENTS} to assign to the inspector`,
    CLERKS,
    buildAssignment('inspector'),
  ),
  defineOrderCase(
    `${EVENTS} to assign to the guard`,
    CLERKS,
    buildAssignment('guard'),
  ),
  defineCase(
    `${EVENTS} to reassign to the technician`,
    CLERKS,
    async fixture => ({
      target: await fixture.manager.post('/orders', {
        ...ORDER,
        assigneeId: fixture.secondTechnician.id,
      }),
      body: buildAssignment('technician')(fixture),
    }),
  ),
  ...Object.entries({
    note: [...CLERKS, 'repair', 'quality', 'security'],
    supervise: MANAGER,
    cancel: [...CLERKS, 'security'],
  }).map(([kind, allowedCallers]) =>
    defineOrderCase(`${EVENTS} to ${kind}`, allowedCallers, () => ({
      kind,
      text: 'Seen',
    })),
  ),
  defineOrderCase(
    `${EVENTS} to note on a complaint`,
    [...CLERKS, 'security'],
    () => ({ kind: 'note', text: 'Seen' }),
    'complaint',
  ),
  ...WORK_KINDS.map((kind, index) =>
    defineCase(`${EVENTS} to ${kind}`, ['repair'], async fixture => ({
      target: await createHeldOrder(fixture, WORK_KINDS.slice(0, index)),
      body: {
        kind,
        text: 'Done',
        photoKeys:
          kind === 'complete' ? [await fixture.technician.uploadPhoto()] : [],
      },
    })),
  ),
  ...['verify', 'reject'].map(kind =>
    defineCase(`${EVENTS} to ${kind}`, GUARDS, async fixture => ({
      target: await createHeldOrder(fixture, WORK_KINDS),
      body: { kind, text: 'Checked' },
    })),
  ),
  ...['schedule', 'nobody-home', 'hold', 'resume'].map(kind =>
    defineCase(`${EVENTS} to ${kind}`, [...CLERKS, 'repair'], async fixture => {
      const target = await createHeldOrder(fixture, []);
      const { createdAt: visitFrom, dueAt } = target;
      return {
        target,
        body: {
          kind,
          visitFrom,
          visitTo: dueAt,
          holdUntil: dueAt,
          holdReason: 'part',
        },
      };
    }),
  ),
  defineOrderCase(
    `${EVENTS} to add a caller`,
    [...CLERKS, 'security'],
    async ({ create }) => ({
      kind: 'add-caller',
      residentName: 'Mrs Adams',
      unitId: (await create('/units')).id,
    }),
  ),
  defineCase(`${EVENTS} to rate`, CLERKS, async fixture => ({
    target: await createHeldOrder(fixture, WORK_KINDS),
    body: { kind: 'rate', score: 4 },
  })),
  defineOrderCase('POST /orders/:id/merge', CLERKS, async ({ guard }) => ({
    targetOrderId: (await guard.post('/orders', ORDER)).id,
  })),
  defineCase(
    'POST /reminders/read',
    MEMBERS,
    async fixture => {
      await createHeldOrder(fixture, []);
      const [reminder] = await fixture.technician.get('/reminders');
      return { body: { ids: [reminder.id] } };
    },
    { ignoredIdFields: ['ids'] },
  ),
];
