import { COLLECTORS, FINANCE, MANAGER, MEMBERS } from './callers.js';
import { createName } from './fixture.js';
import { defineRecord, defineSearch } from './readCases.js';
import { defineCase } from './requests.js';

const REASON = { reason: 'Entered twice' };

const buildBillBody = ({ buildBody, secondClerk }) =>
  buildBody('/bills', { collectorId: secondClerk.id });

export const FEE_CASES = [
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
