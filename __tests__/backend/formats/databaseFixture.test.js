import { readFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import {
  fetchAllRecords,
  getFixturePath,
  startFixtureServer,
} from '../../support/storedFormats.js';

// This dump precedes migration 008.
const expected = JSON.parse(
  await readFile(getFixturePath('database1', 'replies.json')),
);

describe('a database of format 1', () => {
  let server;
  const createClient = staffKey =>
    createTestClient({
      url: server.url,
      projectId: expected.projectId,
      accessToken: expected.accessTokens[staffKey],
    });

  before(async () => {
    server = await startFixtureServer('database1', expected.savedAt);
  });
  after(() => server.close());

  it('gives each stored token the same number of records', async () => {
    for (const [staffKey, expectedCounts] of Object.entries(
      expected.recordCounts,
    )) {
      const recordCounts = {};
      for (const listPath of Object.keys(expectedCounts)) {
        recordCounts[listPath] = (
          await fetchAllRecords(createClient(staffKey), listPath)
        ).length;
      }
      expect({ staffKey, ...recordCounts }).toEqual({
        staffKey,
        ...expectedCounts,
      });
    }
  });

  it('keeps every field of a record of each entity', async () => {
    for (const [listPath, record] of Object.entries(expected.records)) {
      expect(
        await createClient('manager').get(`${listPath}/${record.id}`),
      ).toMatchObject(record);
    }
  });

  it('keeps the money that was paid', async () => {
    const sumField = async (listPath, field) =>
      (await fetchAllRecords(createClient('manager'), listPath)).reduce(
        (sum, record) => sum + record[field],
        0,
      );
    expect(await sumField('/bills', 'paidCents')).toBe(expected.paidCents);
    expect(await sumField('/payments', 'amountCents')).toBe(expected.paidCents);
  });

  it('serves a stored photo', async () => {
    const { key, byteCount } = expected.photo;
    expect(await createClient('manager').get(`/media/${key}`)).toHaveLength(
      byteCount,
    );
  });

  it('answers a repeated command with its first result, and continues its sequence', async () => {
    const { idempotencyKey, body, number } = expected.lastOrder;
    const clerk = createClient('clerk');
    const repeated = await clerk.post('/orders', body, {
      'Idempotency-Key': idempotencyKey,
    });
    const next = await clerk.post('/orders', body);
    expect(repeated.number).toBe(number);
    expect(Number(next.number.slice(-4))).toBe(Number(number.slice(-4)) + 1);
  });
});
