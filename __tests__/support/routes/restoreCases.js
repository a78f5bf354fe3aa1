import { randomUUID } from 'node:crypto';
import { COLLECTORS, MANAGER } from './callers.js';
import { NOW } from './fixture.js';
import { defineRecord } from './readCases.js';
import { defineCase } from './requests.js';

const PATH = '/recovered-receipts';

const buildReport = ({ secrets }) => ({
  copies: [
    {
      receiptId: randomUUID(),
      amountCents: secrets.amountCents,
      method: 'cash',
      collectedAt: NOW,
      payerName: secrets.ownerName,
      shares: [
        {
          billId: randomUUID(),
          period: '2027-03',
          item: 'Fee',
          amountCents: 100,
        },
      ],
      handover: { id: randomUUID(), createdAt: NOW },
      corrections: [
        {
          id: randomUUID(),
          kind: 'refund',
          amountCents: 100,
          method: 'cash',
          createdAt: NOW,
        },
      ],
    },
  ],
});

async function createCopy(fixture) {
  const body = buildReport(fixture);
  await fixture.secondClerk.post(PATH, body);
  return (await fixture.manager.get(`${PATH}?limit=200&status=waiting`)).find(
    ({ receiptId }) => receiptId === body.copies[0].receiptId,
  );
}

export const RESTORE_CASES = [
  ...defineRecord(PATH, 'a recovered receipt', MANAGER, createCopy),
  // The removed caller could collect within the past 30 days.
  defineCase(
    `POST ${PATH}`,
    [...COLLECTORS, 'removed'],
    fixture => ({ body: buildReport(fixture) }),
    { ignoredIdFields: ['copies'] },
  ),
  ...['accept', 'dismiss'].map(action =>
    defineCase(
      `POST ${PATH}/${action}`,
      MANAGER,
      async fixture => ({
        body: {
          ids: [(await createCopy(fixture)).id],
          ...(action === 'dismiss' && { reason: 'Entered by hand' }),
        },
      }),
      { ignoredIdFields: ['ids'] },
    ),
  ),
  defineCase('POST /projects/:id/staff-check', MANAGER, ({ project }) => ({
    target: project,
  })),
];
