import { randomUUID } from 'node:crypto';
import { afterEach, it } from 'node:test';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { expect } from 'expect';
import fc from 'fast-check';
import { editTestMember } from '../../support/modules/accounts.js';
import { describeBackends } from '../../support/contractSuite.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import { getOutcome } from '../../support/responses.js';

const QUEUED = { temporaryReceiptNo: 'T-1' };

const listReceiptNumbers = count =>
  Array.from(
    { length: count },
    (_value, index) => `R${String(index + 1).padStart(6, '0')}`,
  );

const findReceiptNumbers = async manager =>
  (await manager.get('/payments?limit=200'))
    .map(({ receiptNo }) => receiptNo)
    .sort();

describeBackends('payments', server => {
  afterEach(() => server.clock.reset());

  async function createFixture() {
    const community = await server.createCommunity();
    return { ...community, bill: await createTestBill(community.manager) };
  }

  it('accepts exactly five of 20 concurrent payments, numbered without gaps', async () => {
    const { manager, clerk, secondClerk, bill } = await createFixture();
    const responses = await Promise.all(
      Array.from({ length: 20 }, (_value, index) =>
        sendPayment(index % 2 ? clerk : secondClerk, bill, 10000),
      ),
    );
    expect(responses.map(getOutcome).sort()).toEqual([
      ...Array(5).fill('201'),
      ...Array(15).fill('422 bill_paid'),
    ]);
    expect(await manager.get(`/bills/${bill.id}`)).toMatchObject({
      status: 'paid',
      paidCents: 50000,
      version: 1,
    });
    await sendPayment(clerk, await createTestBill(manager), 1);
    expect(await findReceiptNumbers(manager)).toEqual(listReceiptNumbers(6));
  });

  it('rejects a bad amount or a future date, and names the balance', async () => {
    const { clerk, bill } = await createFixture();
    for (const amountCents of [0, -100, 0.5]) {
      expect(
        getOutcome(await sendPayment(clerk, bill, amountCents, QUEUED)),
      ).toBe('422 validation_failed');
    }
    expect((await sendPayment(clerk, bill, 50001)).body.error).toMatchObject({
      code: 'amount_exceeds_balance',
      details: { balanceCents: 50000 },
    });
    const sendTransfer = paidOn =>
      sendPayment(clerk, bill, 1, { method: 'bank-transfer', paidOn });
    expect(getOutcome(await sendTransfer('2999-01-01'))).toBe(
      '422 paid_in_future',
    );
    await sendTransfer('2020-03-05');
    await sendPayment(clerk, bill, 1, { paidOn: '2020-03-05' });
    expect(
      await clerk.get('/payments?from=2020-03-05&to=2020-03-05'),
    ).toMatchObject([{ method: 'bank-transfer' }]);
  });

  it('returns the first receipt for a repeated key, id or temporary number', async () => {
    const { clerk, bill } = await createFixture();
    for (const [fields, headers] of [
      [{}, { 'Idempotency-Key': randomUUID() }],
      [{ id: randomUUID() }],
      [QUEUED],
    ]) {
      const first = await sendPayment(clerk, bill, 100, fields, headers);
      expect(
        (await sendPayment(clerk, bill, 100, fields, headers)).body,
      ).toEqual(first.body);
    }
    expect(getOutcome(await sendPayment(clerk, bill, 999, QUEUED))).toBe(
      '422 receipt_number_taken',
    );
    expect(await clerk.get(`/bills/${bill.id}`)).toMatchObject({
      paidCents: 300,
    });
    expect(await clerk.get('/payments?search=t-1')).toMatchObject([
      { receiptNo: 'R000003' },
    ]);
  });

  it('keeps an exception as one exception, even once its bill could take it', async () => {
    const { manager, clerk, secondClerk, bill } = await createFixture();
    const { body } = await sendPayment(secondClerk, bill, 40000);
    const response = await sendPayment(clerk, bill, 50000, QUEUED);
    expect(response.status).toBe(202);
    expect(JSON.stringify(response.body)).not.toMatch(
      /paidCents|Property fee|Tower/,
    );

    await manager.post(`/payments/${body.data.id}/reverse`, {
      reason: 'Mistake',
    });
    expect(await sendPayment(clerk, bill, 50000, QUEUED)).toMatchObject({
      status: 202,
      body: response.body,
    });
    expect(await manager.get(`/bills/${bill.id}`)).toMatchObject({
      paidCents: 0,
    });
    expect(await manager.get('/payment-exceptions')).toMatchObject([
      { amountCents: 50000, reason: 'exceeds-balance' },
    ]);
    expect(await manager.get('/reminders')).toMatchObject([
      { kind: 'payment-exception' },
    ]);
  });

  for (const [change, rejection] of [
    [{ status: 'removed' }, '403 member_removed'],
    [{ roles: ['security'] }, '403 forbidden'],
  ]) {
    it(`takes queued cash for 30 days after the change ${JSON.stringify(change)}`, async () => {
      const { manager, clerk, guard, bill } = await createFixture();
      const sendQueued = async (client, temporaryReceiptNo) =>
        getOutcome(
          await sendPayment(client, bill, 100, { temporaryReceiptNo }),
        );
      const advanceDays = dayCount =>
        server.clock.setNow(
          addMilliseconds(server.clock.getNow(), dayCount * DAY_MS),
        );
      await sendQueued(clerk, 'T-applied');
      await editTestMember(manager, clerk, change);

      expect(await sendQueued(guard, 'T-guard')).toBe('403 forbidden');
      expect(await sendQueued(clerk)).toBe(rejection);
      expect(await sendQueued(clerk, 'T-applied')).toBe(rejection);
      advanceDays(29);
      expect(await sendQueued(clerk, 'T-queued')).toBe('202');
      expect(await manager.get('/payment-exceptions')).toMatchObject([
        { temporaryReceiptNo: 'T-queued', collectorId: clerk.id },
      ]);
      expect(await manager.get(`/bills/${bill.id}`)).toMatchObject({
        paidCents: 100,
      });
      advanceDays(2);
      expect(await sendQueued(clerk, 'T-late')).toBe(rejection);
    });
  }

  it("counts an exception's cash once, and refunds, reversals and late payments in the next handover", async () => {
    const { manager, clerk, bill } = await createFixture();
    const recordHandover = fields =>
      manager.post('/handovers', {
        collectorId: clerk.id,
        countedCents: 0,
        ...fields,
      });
    const payment = (await sendPayment(clerk, bill, 20000)).body.data;
    await sendPayment(clerk, bill, 30000, { method: 'bank-transfer' });
    const exception = (await sendPayment(clerk, bill, 7000, QUEUED)).body.data;
    const path = `/payment-exceptions/${exception.id}`;
    const smallBill = await createTestBill(manager, { amountCents: 4000 });
    expect(
      await manager.post(`${path}/apply`, {
        version: 1,
        billId: smallBill.id,
      }),
    ).toMatchObject({ status: 'open', appliedCents: 4000 });
    expect(await manager.get(`/bills/${smallBill.id}`)).toMatchObject({
      status: 'paid',
    });

    await expect(recordHandover({ expectedCents: 20000 })).rejects.toThrow(
      'handover_changed',
    );
    await expect(
      recordHandover({ expectedCents: 27000, expectedEntryCount: 1 }),
    ).rejects.toThrow('handover_changed');
    expect(
      await recordHandover({
        expectedCents: 27000,
        expectedEntryCount: 2,
        countedCents: 26500,
      }),
    ).toMatchObject({
      totals: { cash: 27000, 'bank-transfer': 0, other: 0 },
      differenceCents: -500,
    });
    await expect(recordHandover()).rejects.toThrow('handover_empty');

    expect(await manager.post(`${path}/refund`, { version: 2 })).toMatchObject({
      status: 'resolved',
      refundedCents: 3000,
    });
    await expect(
      manager.post(`${path}/refund`, { version: 3 }),
    ).rejects.toThrow('exception_resolved');
    await manager.post(`/payments/${payment.id}/reverse`, {
      reason: 'Mistake',
    });
    await sendPayment(clerk, bill, 500, {
      occurredAt: addMilliseconds(payment.at, -DAY_MS),
    });
    expect(await recordHandover()).toMatchObject({
      totals: { cash: -22500, 'bank-transfer': 0 },
    });
  });

  it('keeps paidCents equal to the sum of the payments, and within the bill', async () => {
    const { manager, clerk } = await server.createCommunity();
    const actions = {
      pay: (bill, value) => sendPayment(clerk, bill, value),
      payQueued: (bill, value) =>
        sendPayment(clerk, bill, value, { temporaryReceiptNo: randomUUID() }),
      reverse: ({ payments }, value) =>
        manager.request(
          'POST',
          `/payments/${payments[value % payments.length]?.id ?? randomUUID()}/reverse`,
          { reason: 'Mistake' },
        ),
      void: ({ id, version }) =>
        manager.request('POST', `/bills/${id}/void`, {
          version,
          reason: 'Mistake',
        }),
    };
    const step = fc.tuple(
      fc.constantFrom(
        'pay',
        'pay',
        'payQueued',
        'payQueued',
        'reverse',
        'reverse',
        'reverse',
        'void',
      ),
      fc.integer({ min: 1, max: 6 }),
    );
    const seenStatuses = new Set();
    let receiptCount = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 12, maxLength: 12 }),
        async steps => {
          let bill = {
            payments: [],
            ...(await createTestBill(manager, { amountCents: 8 })),
          };
          let expectedCents = 0;
          for (const [action, value] of steps) {
            const { status, body } = await actions[action](bill, value);
            expect(status).toBeLessThan(500);
            if (status === 201) {
              expectedCents += body.data.amountCents;
              receiptCount++;
            }
            bill = await manager.get(`/bills/${bill.id}`);
            seenStatuses.add(bill.status);
            expect([bill.paidCents, sumCents(bill.payments)]).toEqual([
              expectedCents,
              expectedCents,
            ]);
            expect(bill.paidCents).toBeGreaterThanOrEqual(0);
            expect(bill.paidCents).toBeLessThanOrEqual(8);
            expect(bill.status).toMatch(
              { 0: /^(unpaid|void)$/, 8: /^paid$/ }[expectedCents] ??
                /^partial$/,
            );
          }
        },
      ),
      { seed: 5, numRuns: 15 },
    );
    expect(seenStatuses.size).toBe(4);
    expect(await findReceiptNumbers(manager)).toEqual(
      listReceiptNumbers(receiptCount),
    );
  });
});
