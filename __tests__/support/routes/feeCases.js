import { COLLECTORS, FINANCE, MANAGER, MEMBERS } from './callers.js';
import { createName } from './fixture.js';
import { defineRecord, defineSearch } from './readCases.js';
import { defineCase } from './requests.js';

const REASON = { reason: 'Entered twice' };

const buildBillBody = ({ buildBody, secondClerk }) =>
  buildBody('/bills', { collectorId: secondClerk.id });

async function createAdvance({ create, secondClerk, secrets }) {
  const { amountCents } = secrets;
  return secondClerk.post('/receipts', {
    unitId: (await create('/units')).id,
    amountCents,
    advanceCents: amountCents,
    method: 'cash',
  });
}

const createAccount = async fixture =>
  fixture.manager.get(
    `/residents/${(await createAdvance(fixture)).residentId}`,
  );

async function buildReceiptBody({ create }) {
  const { id, unitId, residentId } = await create('/bills');
  return {
    unitId,
    residentId,
    billIds: [id],
    amountCents: 100,
    method: 'cash',
  };
}

/** A request with `body` on the record that `createTarget(fixture)` returns. */
const defineTargetCase = (title, callers, createTarget, body) =>
  defineCase(title, callers, async fixture => ({
    target: await createTarget(fixture),
    body,
  }));

export const FEE_CASES = [
  defineRecord('/residents', 'an owner', COLLECTORS, createAccount),
  defineRecord('/receipts', 'a receipt', COLLECTORS, createAdvance),
  defineRecord('/credits', 'a credit', COLLECTORS, createAdvance),
  // A cash balance has its member's id, which every sync holds.
  defineRecord(
    '/cash-balances',
    "a clerk's cash",
    COLLECTORS,
    async fixture => ({
      id: (await createAdvance(fixture)).collectorId,
    }),
  ).filter(({ path }) => path !== '/sync'),
  [
    '/exports/receipts',
    '/exports/residents',
    '/imports/residents/template',
  ].map(path => defineCase(`GET ${path}`, FINANCE)),
  ['', '/preview'].map(suffix =>
    defineCase(
      `POST /imports/residents${suffix}`,
      FINANCE,
      async ({ create }) => ({
        file: `building,room,role,name\nEast,${(await create('/units')).room},tenant,Mei Wong`,
      }),
    ),
  ),
  defineTargetCase('GET /residents/:id/statement', COLLECTORS, createAccount),
  defineCase('POST /residents', FINANCE, async ({ create }) => ({
    body: {
      unitId: (await create('/units')).id,
      role: 'tenant',
      name: 'Mei Wong',
      fromDate: '2027-03-01',
    },
  })),
  defineTargetCase('PATCH /residents/:id', COLLECTORS, createAccount, {
    email: 'mei@example.com',
  }),
  defineTargetCase('PATCH /residents/:id with a name', FINANCE, createAccount, {
    name: 'Mei Wong',
  }),
  defineTargetCase(
    'POST /units/:id/owner-changes',
    FINANCE,
    ({ create }) => create('/units'),
    {
      name: 'Mei Wong',
      fromDate: '2027-03-01',
      transfersBalance: true,
    },
  ),
  defineTargetCase(
    'POST /bills/:id/adjustments',
    FINANCE,
    ({ create }) => create('/bills'),
    { amountCents: -100, ...REASON },
  ),
  defineTargetCase(
    'POST /receipts/:id/reverse',
    MANAGER,
    createAdvance,
    REASON,
  ),
  defineTargetCase('POST /residents/:id/refunds', MANAGER, createAccount, {
    amountCents: 100,
    method: 'cash',
    ...REASON,
  }),
  defineTargetCase(
    'POST /residents/:id/end-dispute',
    MANAGER,
    createAccount,
    REASON,
  ),
  defineTargetCase(
    'POST /payment-exceptions/:id/credit',
    MANAGER,
    ({ createException }) => createException(),
  ),
  defineTargetCase(
    'POST /projects/:id/payment-instructions',
    FINANCE,
    async ({ manager, project }) =>
      (await manager.get('/projects')).find(({ id }) => id === project.id),
    { paymentInstructions: 'At the office' },
  ),
  defineCase('POST /receipts', COLLECTORS, async fixture => ({
    body: await buildReceiptBody(fixture),
  })),
  defineCase(
    'POST /receipts from a queue',
    [...COLLECTORS, 'removed'],
    async fixture => ({
      body: {
        ...(await buildReceiptBody(fixture)),
        temporaryReceiptNo: createName(),
      },
    }),
  ),
  defineRecord('/units', 'a unit', MEMBERS),
  ['ownerName', 'ownerPhone'].map(field =>
    defineSearch('/units', field, undefined, COLLECTORS),
  ),
  defineRecord('/bills', 'a bill', COLLECTORS),
  defineRecord('/payments', 'a payment', COLLECTORS, ({ createPayment }) =>
    createPayment(),
  ),
  defineRecord(
    '/payment-exceptions',
    'an exception',
    COLLECTORS,
    ({ createException }) => createException(),
  ),
  defineRecord('/visits', 'a visit', COLLECTORS),
  defineRecord('/handovers', 'a handover', COLLECTORS),

  Object.entries({
    '/units': ({ buildBody }) => buildBody('/units'),
    '/bills': buildBillBody,
  }).map(([path, buildBody]) => [
    defineCase(`POST ${path}`, FINANCE, async fixture => ({
      body: await buildBody(fixture),
    })),
    defineCase(
      `PATCH ${path}/:id`,
      FINANCE,
      async fixture => ({
        target: await fixture.create(path),
        body: await buildBody(fixture),
      }),
      // A bill stays with its unit.
      { ignoredIdFields: ['unitId'] },
    ),
  ]),
  defineCase('POST /bills/:id/void', FINANCE, async ({ create }) => ({
    target: await create('/bills'),
    body: REASON,
  })),
  defineCase(
    'POST /bills/generate',
    FINANCE,
    async ({ create, secondClerk }) => ({
      body: {
        buildings: [
          (await create('/units', { building: createName() })).building,
        ],
        period: '2027-03',
        item: 'Fee',
        rateCentsPerM2: 250,
        collectorId: secondClerk.id,
      },
    }),
  ),
  defineCase(
    'POST /bills/assign',
    FINANCE,
    async ({ create, clerk }) => ({
      body: { billIds: [(await create('/bills')).id], collectorId: clerk.id },
    }),
    { ignoredIdFields: ['billIds'] },
  ),

  defineCase('POST /bills/:id/payments', COLLECTORS, async ({ create }) => ({
    target: await create('/bills'),
    body: { amountCents: 100, method: 'bank-transfer' },
  })),
  // The cash of a former collector becomes a payment exception.
  defineCase(
    'POST /bills/:id/payments from a queue',
    [...COLLECTORS, 'removed'],
    async ({ create }) => ({
      target: await create('/bills'),
      body: {
        amountCents: 100,
        method: 'cash',
        temporaryReceiptNo: createName(),
      },
    }),
  ),
  defineCase('POST /visits', COLLECTORS, async ({ buildBody }) => ({
    body: await buildBody('/visits'),
  })),
  defineCase('POST /handovers', MANAGER, async ({ buildBody }) => ({
    body: await buildBody('/handovers'),
  })),
  defineCase(
    'POST /payments/:id/reverse',
    MANAGER,
    async ({ createPayment }) => ({
      target: await createPayment(),
      body: REASON,
    }),
  ),
  defineCase(
    'POST /payment-exceptions/:id/apply',
    MANAGER,
    async ({ create, createException }) => ({
      target: await createException(),
      body: { billId: (await create('/bills')).id },
    }),
  ),
  defineCase(
    'POST /payment-exceptions/:id/refund',
    MANAGER,
    async ({ createException }) => ({ target: await createException() }),
  ),
].flat(Infinity);
