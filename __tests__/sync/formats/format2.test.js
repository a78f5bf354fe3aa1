import { createHash } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import {
  fetchAllRecords,
  openFixturePhone,
  readFixture,
  startFixtureServer,
} from '../../support/storedFormats.js';

const expected = readFixture('format2', 'responses');
const storedPhones = readFixture('format2', 'phones');
// The order in which a phone's concurrent requests arrive decides the others, such as numbers.
const SENT_FIELDS = [
  'id',
  'status',
  'version',
  'createdAt',
  'title',
  'text',
  'name',
  'note',
  'photoKeys',
  'amountCents',
  'paidCents',
  'cashCents',
  'value',
];

describe('a community and its six phones as release 2.0.0 stored them', () => {
  let server;
  const createClient = staffKey =>
    createTestClient({
      url: server.url,
      projectId: expected.projectId,
      ...expected.staff[staffKey],
    });
  const fetchRecordsById = async listPath =>
    new Map(
      (await fetchAllRecords(createClient('manager'), listPath)).map(record => [
        record.id,
        record,
      ]),
    );

  before(async () => {
    server = await startFixtureServer('format2', expected.savedAt);
  });
  after(() => server.close());

  for (const [listPath, records] of Object.entries(expected.records)) {
    it(`keeps every field of every record of ${listPath}`, async () => {
      const current = await fetchRecordsById(listPath);
      expect(current.size).toBe(records.length);
      for (const { changeSeq, ...record } of records) {
        expect(current.get(record.id)).toMatchObject(record);
      }
    });
  }

  it('shows each member the same records', async () => {
    for (const [staffKey, idsByPath] of Object.entries(expected.visibleIds)) {
      for (const [listPath, ids] of Object.entries(idsByPath)) {
        const records = await fetchAllRecords(createClient(staffKey), listPath);
        expect([
          staffKey,
          listPath,
          records.map(({ id }) => id).sort(),
        ]).toEqual([staffKey, listPath, ids.sort()]);
      }
    }
  });

  it('serves every photo and document unchanged', async () => {
    for (const [key, hash] of Object.entries(expected.mediaHashes)) {
      const bytes = await createClient('manager').get(`/media/${key}`);
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(hash);
    }
  });

  for (const [staffKey, stored] of Object.entries(storedPhones)) {
    it(`opens the ${staffKey}'s cache, queue and drafts offline`, async () => {
      const phone = await openFixturePhone(server, 'format2', staffKey);
      const { workspace } = phone.getState();
      await workspace.loadEntities();
      expect(phone.getState().queueItems).toHaveLength(stored.queueItemCount);
      for (const [entity, count] of Object.entries(stored.recordCounts)) {
        expect([entity, phone.listRecords(entity).length]).toEqual([
          entity,
          count,
        ]);
      }
      expect(
        workspace.drafts
          .listKeys()
          .map(key => [key, workspace.drafts.get(key)]),
      ).toEqual(stored.drafts);
    });
  }

  it('gives the queued work the effect that it had in 2.0.0, also when it is sent twice', async () => {
    const { counts, changedRecords, unsentStatuses } = expected.sent;
    const staffKeys = Object.keys(storedPhones);
    for (const staffKey of [...staffKeys, ...staffKeys]) {
      const phone = await openFixturePhone(server, 'format2', staffKey);
      phone.isOnline = true;
      await phone.synchronize();
      expect([
        staffKey,
        phone.getState().queueItems.map(({ status }) => status),
      ]).toEqual([staffKey, unsentStatuses[staffKey]]);
    }
    for (const [listPath, count] of Object.entries(counts)) {
      const current = await fetchRecordsById(listPath);
      expect([listPath, current.size]).toEqual([listPath, count]);
      for (const record of changedRecords[listPath] ?? []) {
        expect(current.get(record.id)).toMatchObject(
          Object.fromEntries(
            SENT_FIELDS.filter(field => field in record).map(field => [
              field,
              record[field],
            ]),
          ),
        );
      }
    }
  });
});
