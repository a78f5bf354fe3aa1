import { createAdapter } from '@socket.io/postgres-adapter';
import { queryPool } from './database.js';

/** Relays socket.io's events between server processes, on one connection of `pool`. */
export function createSocketAdapter(pool, logger) {
  // The adapter replaces a lost connection without releasing it, which would exhaust the pool.
  async function connectClient() {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return createAdapter(
    {
      connect: connectClient,
      query: (text, values) => queryPool(pool, { text, values }),
    },
    {
      errorHandler: error => logger.warn({ err: error }, 'live update failed'),
    },
  );
}
