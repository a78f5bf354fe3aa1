import { it } from 'node:test';
import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { MAX_NOTE_COUNT } from '@estatecrew/domain/orders/events.js';
import { expect } from 'expect';
import { deleteExpiredData } from '../../../backend/cron/tasks.js';
import { hashRequest } from '../../../backend/services/commands/idempotency.js';
import { describeContract } from '../../support/contractSuite.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import {
  ORDER_FIELDS,
  postEvent,
  postOrder,
  requestEvent,
} from '../../support/modules/orders.js';
import { getOutcome } from '../../support/responses.js';

const KEY = { 'Idempotency-Key': 'key' };

it('the request hash ignores key order, null fields and corrected times', () => {
  const hash = hashRequest({ points: [{ at: 'a', lat: 1, lng: 2 }] });
  expect(
    hashRequest({ note: null, points: [{ lng: 2, lat: 1, at: 'b' }] }),
  ).toBe(hash);
  expect(hashRequest({ points: [{ at: 'a', lat: 2, lng: 1 }] })).not.toBe(hash);
});

describeContract('idempotency', { now: '2027-01-07T02:00:00Z' }, fixture => {
  const readRow = async (key = 'key') =>
    (
      await fixture.server.models.find('processedCommands', {
        filter: { userId: fixture.clerk.id, key },
      })
    )[0];

  it('ends a numbered attempt at its rejection, and lets the next one succeed once', async () => {
    const { manager, clerk } = fixture;
    const bill = await createTestBill(manager);
    const sendAttempt = (attempt, amountCents) =>
      sendPayment(
        clerk,
        bill,
        amountCents,
        {},
        { ...KEY, 'Idempotency-Attempt': attempt },
      );
    expect((await sendAttempt('0', bill.amountCents + 1)).status).toBe(422);
    expect(await readRow()).toMatchObject({ status: 422 });
    expect((await readRow()).reply ?? null).toBeNull();
    const first = await sendAttempt('1', 100);
    expect(first.status).toBe(201);
    expect((await sendAttempt('1', 100)).body).toEqual(first.body);
    expect((await sendAttempt('0', 100)).body.error.code).toBe(
      'attempt_rejected',
    );
    expect((await sendAttempt('01', 100)).status).toBe(400);
    expect((await manager.get(`/bills/${bill.id}`)).paidCents).toBe(100);
  });

  it('rejects a key that is reused on another bill or amount', async () => {
    const { manager, clerk } = fixture;
    const bills = [
      await createTestBill(manager),
      await createTestBill(manager),
    ];
    await sendPayment(clerk, bills[0], 100, {}, KEY);
    for (const [bill, amountCents] of [
      [bills[1], 100],
      [bills[0], 200],
    ]) {
      expect(
        getOutcome(await sendPayment(clerk, bill, amountCents, {}, KEY)),
      ).toBe('422 idempotency_key_reused');
    }
    expect(await clerk.get('/payments')).toMatchObject([{ amountCents: 100 }]);
  });

  it('returns the first fields and the current events to a retimed, reapplied repeat', async () => {
    const { clerk } = fixture;
    const order = await postOrder(clerk);
    const path = `/orders/${order.id}`;
    const first = await clerk.patch(path, { version: 1, title: 'Tap' }, KEY);
    await clerk.patch(path, { version: 2, title: 'Pipe' });
    const { events } = await postEvent(clerk, order, 'note', { text: 'Seen' });
    const repeat = {
      title: 'Tap',
      version: 3,
      occurredAt: '2027-01-06T02:00:00Z',
    };
    expect(await clerk.patch(path, repeat, KEY)).toEqual({ ...first, events });
  });

  it('accepts any repeat of a key without a request hash', async () => {
    const { clerk, server } = fixture;
    const first = await clerk.post('/orders', ORDER_FIELDS, KEY);
    await server.models.update(
      'processedCommands',
      { userId: clerk.id },
      { requestHash: null },
    );
    expect(
      await clerk.post('/orders', { ...ORDER_FIELDS, title: 'Tap' }, KEY),
    ).toEqual(first);
  });

  it('stores as many bytes for the last allowed note as for the first', async () => {
    const { clerk, project, server } = fixture;
    const order = await postOrder(clerk);
    async function measureNote(key) {
      await clerk.post(
        `/orders/${order.id}/events`,
        { kind: 'note', text: 'Seen' },
        { 'Idempotency-Key': key },
      );
      return JSON.stringify(await readRow(key)).length;
    }
    const firstByteCount = await measureNote('a');
    await server.services.transactions.runOperation(
      { projectId: project.id },
      function* copyNotes({ records }) {
        const stored = yield* records.get('orders', order.id);
        const copies = Array(MAX_NOTE_COUNT - 2).fill(stored.events[1]);
        records.update('orders', stored, {
          events: [...stored.events, ...copies],
        });
      },
    );
    expect(await measureNote('b')).toBeLessThan(firstByteCount + 5);
    const text = 'Duplicate';
    expect(getOutcome(await requestEvent(clerk, order, 'note', { text }))).toBe(
      '422 too_many_notes',
    );
    expect(
      getOutcome(await requestEvent(clerk, order, 'cancel', { text })),
    ).toBe('200');
  });

  it('keeps only the hash, id and version after 60 days', async () => {
    const { clerk, server } = fixture;
    const body = { ...ORDER_FIELDS, residentPhone: '13800138000' };
    const { id } = await clerk.post('/orders', body, KEY);
    const readRowAfter = async dayCount => {
      server.clock.advance(dayCount * DAY_MS);
      await clerk.get('/me');
      await deleteExpiredData(server.services);
      return JSON.stringify(await readRow());
    };
    await readRowAfter(29);
    expect(await readRowAfter(29)).toContain(body.residentPhone);
    expect(await readRowAfter(3)).not.toMatch(/13800138000|Leak/);
    const repeat = await clerk.request('POST', '/orders', body, KEY);
    expect([repeat.status, repeat.body]).toEqual([
      201,
      { data: { id, version: 1 } },
    ]);
    expect(
      getOutcome(await clerk.request('POST', '/orders', ORDER_FIELDS, KEY)),
    ).toBe('422 idempotency_key_reused');
  });
});
