import { once } from 'node:events';
import { it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { expect } from 'expect';
import pino from 'pino';
import { createPool, queryPool } from '../../../backend/config/database.js';
import { createTestDatabase } from '../../support/database.js';

it('abandons a statement that gets no response, and replaces its connection', async t => {
  const { databaseUrl, drop } = await createTestDatabase();
  const pool = createPool(databaseUrl, pino({ level: 'silent' }), 1);
  t.after(() => pool.end().then(drop));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const pendingQuery = queryPool(pool, { text: 'SELECT pg_sleep(50)' });
  await once(pool, 'acquire');
  await setImmediate();
  t.mock.timers.tick(65_000);
  await expect(pendingQuery).rejects.toThrow('Connection terminated');
  const { rows } = await queryPool(pool, { text: 'SELECT 1 AS value' });
  expect(rows).toEqual([{ value: 1 }]);
});
