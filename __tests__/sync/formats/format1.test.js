import { createHash } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { canReviewRun } from '@estatecrew/domain/patrol/rules.js';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import {
  fetchAllRecords,
  openFixturePhone,
  readFixture,
  startFixtureServer,
} from '../../support/storedFormats.js';

const expected = readFixture('format1', 'responses');
const storedPhones = readFixture('format1', 'phones');

describe('a community and its five phones as release 1.0.0 stored them', () => {
  let server;
  const createClient = staffKey =>
    createTestClient({
      url: server.url,
      projectId: expected.projectId,
      ...expected.staff[staffKey],
    });

  before(async () => {
    server = await startFixtureServer('format1', expected.savedAt);
  });
  after(() => server.close());

  for (const [listPath, records] of Object.entries(expected.records)) {
    it(`keeps every field of every record of ${listPath}`, async () => {
      const current = await fetchAllRecords(createClient('manager'), listPath);
      const currentById = new Map(current.map(record => [record.id, record]));
      for (const { changeSeq, ...record } of records) {
        // A payment no longer waits for a handover to leave the working set.
        if (listPath === '/payments') {
          record.closedAt ??= record.createdAt;
        }
        if (listPath === '/patrol-runs' && canReviewRun(record)) {
          record.closedAt = null;
        }
        expect(currentById.get(record.id)).toMatchObject(record);
      }
    });
  }

  it('shows each member the same stored records', async () => {
    for (const [staffKey, idsByPath] of Object.entries(expected.visibleIds)) {
      for (const [listPath, expectedIds] of Object.entries(idsByPath)) {
        const storedIds = new Set(expected.visibleIds.manager[listPath]);
        const ids = (await fetchAllRecords(createClient(staffKey), listPath))
          .map(({ id }) => id)
          .filter(id => storedIds.has(id) || expectedIds.includes(id));
        expect([staffKey, listPath, ids.sort()]).toEqual([
          staffKey,
          listPath,
          expectedIds.sort(),
        ]);
      }
    }
  });

  it('serves every photo unchanged', async () => {
    for (const [key, hash] of Object.entries(expected.mediaHashes)) {
      const bytes = await createClient('manager').get(`/media/${key}`);
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(hash);
    }
  });

  for (const [staffKey, stored] of Object.entries(storedPhones)) {
    it(`opens the ${staffKey}'s cache and queue offline`, async () => {
      const phone = await openFixturePhone(server, 'format1', staffKey);
      expect(phone.getState().queueItems).toHaveLength(stored.queueItemCount);
      for (const [entity, count] of Object.entries(stored.recordCounts)) {
        expect([entity, phone.listRecords(entity).length]).toEqual([
          entity,
          count,
        ]);
      }
    });
  }

  it('applies the queued work of every module once, also when it is sent twice', async () => {
    const staffKeys = Object.keys(storedPhones);
    for (const staffKey of [...staffKeys, ...staffKeys]) {
      const phone = await openFixturePhone(server, 'format1', staffKey);
      phone.isOnline = true;
      await phone.synchronize();
      expect([staffKey, phone.getState().queueItems]).toEqual([staffKey, []]);
    }

    const manager = createClient('manager');
    const ids = expected.queuedIds;
    const photoKeys = [expect.any(String)];
    for (const [recordPath, fields] of Object.entries({
      [`/orders/${ids.order}`]: {
        status: 'Completed',
        resultNote: 'Lamp replaced',
      },
      [`/orders/${ids.complaint}`]: { title: '电梯异响', photoKeys },
      [`/orders/${ids.incident}`]: { sourceRunId: ids.run },
      [`/orders/${ids.rectification}`]: { sourceTaskId: ids.qualityTask },
      [`/patrol-runs/${ids.run}`]: {
        status: 'done',
        coveragePct: 80,
        steps: 900,
      },
      [`/check-tasks/${ids.task}`]: { status: 'done' },
      [`/check-tasks/${ids.qualityTask}`]: { status: 'done' },
      [`/devices/${ids.device}`]: { locationText: 'Plant room B3' },
      [`/areas/${ids.area}`]: { name: 'Tower 9' },
      [`/units/${ids.unit}`]: { ownerName: 'Ana Costa' },
      [`/bills/${ids.bill}`]: { paidCents: 8000 },
      [`/bills/${ids.sharedBills[0]}`]: { paidCents: 25000 },
      [`/bills/${ids.sharedBills[1]}`]: { paidCents: 25000 },
      [`/bills/${ids.sharedBills[2]}`]: { paidCents: 5000 },
      [`/bills/${ids.acknowledgedBill}`]: { paidCents: 11000 },
    })) {
      expect(await manager.get(recordPath)).toMatchObject(fields);
    }
    for (const [listPath, addedCount] of Object.entries({
      '/orders': 3,
      '/payments': 4,
      '/payment-exceptions': 0,
      '/visits': 1,
    })) {
      expect(await fetchAllRecords(manager, listPath)).toHaveLength(
        expected.records[listPath].length + addedCount,
      );
    }
  });
});
