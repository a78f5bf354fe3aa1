import { it } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createTestBill,
  createTestUnit,
  postVersioned,
  sendReceipt,
} from '../../support/modules/fees.js';

describeContract(
  'the dates of accounts',
  { now: '2027-01-31T23:59:00.000Z' },
  fixture => {
    it('rejects a mistyped year, also with a temporaryReceiptNo', async () => {
      const { manager } = fixture;
      const { id, unitId } = await createTestBill(manager);
      const date = '1027-01-05';
      const responses = [
        await sendReceipt(manager, unitId, 100, {
          paidOn: date,
          temporaryReceiptNo: 'T-1',
        }),
        await manager.request('PATCH', `/bills/${id}`, {
          version: 1,
          dueDate: date,
        }),
        await manager.request('POST', `/units/${unitId}/owner-changes`, {
          version: 1,
          name: 'Ben',
          fromDate: date,
        }),
      ];
      expect(responses.map(({ body }) => body.error.fields)).toEqual(
        ['paidOn', 'dueDate', 'fromDate'].map(field => ({
          [field]: { code: 'paid_too_early' },
        })),
      );
    });

    it('bills the buyer from the first minute of fromDate', async () => {
      const { manager, server } = fixture;
      const { id: unitId } = await createTestUnit(manager, {
        ownerName: 'Ana',
      });
      await postVersioned(manager, `/units/${unitId}`, 'owner-changes', {
        name: 'Ben',
        fromDate: '2027-02-01',
      });
      expect((await createTestBill(manager, { unitId })).debtorName).toBe(
        'Ana',
      );
      server.clock.advance(60_000);
      expect((await createTestBill(manager, { unitId })).debtorName).toBe(
        'Ben',
      );
    });
  },
);
