import { test } from 'node:test';
import { applyDefaults } from '@estatecrew/domain/core/entity.js';
import { orders } from '@estatecrew/domain/orders/entity.js';
import { getOrderWords } from '@estatecrew/domain/orders/search.js';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import {
  readFixture,
  startFixtureServer,
} from '../../support/storedFormats.js';

test('a format 1 order gets the same new fields in the database as in a cache', async context => {
  const { savedAt, projectId, staff, records } = readFixture(
    'format1',
    'responses',
  );
  const server = await startFixtureServer('format1', savedAt);
  context.after(() => server.close());
  const manager = createTestClient({
    url: server.url,
    projectId,
    ...staff.manager,
  });
  for (const { changeSeq, ...stored } of records['/orders']) {
    const unit = records['/units'].find(({ id }) => id === stored.unitId);
    expect(await manager.get(`/orders/${stored.id}`)).toMatchObject({
      ...applyDefaults(orders, stored),
      labelWords: getOrderWords(stored, unit),
      callerCount: stored.residentName || stored.residentPhone ? 1 : 0,
    });
  }
});
