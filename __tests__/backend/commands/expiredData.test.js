import { it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { deleteExpiredData } from '../../../backend/cron/tasks.js';
import { startTestServer } from '../../support/server.js';

it('cron deletes passcodes, tokens and lockout counts once each has expired', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const { manager } = await server.createCommunity();
  await manager.post('/auth/code', { email: 'ana@example.com' });
  const listRows = table => server.models.find(table, {});
  const tokenCount = (await listRows('tokens')).length;

  async function countRowsAfter(elapsedMs) {
    server.clock.advance(elapsedMs);
    await manager.get('/me');
    await deleteExpiredData(server.services);
    const tables = await Promise.all(
      ['passcodes', 'attemptCounts', 'tokens'].map(listRows),
    );
    return tables.map(rows => rows.length);
  }

  expect(await countRowsAfter(5 * MINUTE_MS)).toEqual([1, 1, tokenCount]);
  expect(await countRowsAfter(6 * MINUTE_MS)).toEqual([0, 1, tokenCount]);
  expect(await countRowsAfter(29 * DAY_MS)).toEqual([0, 1, tokenCount]);
  expect(await countRowsAfter(2 * DAY_MS)).toEqual([0, 0, 1]);
});
