import { waitUntil } from '../waitUntil.js';

/** The mailing's `counts` that are not zero. */
export const readCounts = async (client, { id }) =>
  Object.fromEntries(
    Object.entries((await client.get(`/mailings/${id}`)).counts).filter(
      ([, count]) => count,
    ),
  );

/** Waits until no mailing of the client's project has a pending delivery. */
export const waitUntilMailed = client =>
  waitUntil(async () =>
    (await client.get('/mailings')).every(({ closedAt }) => closedAt),
  );
