import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { createAdjustableClock } from '../../dev/adjustableClock.js';
import { createJpeg } from './apiClient.js';
import { createTestPhone } from './phone.js';
import { startTestServer } from './server.js';

// The fixtures hold what a release stored. Every later migration runs on them, so none is regenerated.
export const getFixturePath = (...names) =>
  path.join(import.meta.dirname, '../fixtures', ...names);

export const readFixture = (directoryName, name, serverUrl = '') =>
  JSON.parse(
    gunzipSync(readFileSync(getFixturePath(directoryName, `${name}.json.gz`)))
      .toString()
      .replaceAll('SERVER_URL', serverUrl),
  );

/** Starts a server on the dump and media of the fixture `directoryName`, with its clock frozen at `now`. */
export async function startFixtureServer(directoryName, now) {
  const clock = createAdjustableClock();
  clock.setNow(now, { isFrozen: true });
  const server = await startTestServer({
    clock,
    fillDatabase: databaseUrl =>
      promisify(execFile)('pg_restore', [
        '--single-transaction',
        '--no-owner',
        '--no-privileges',
        `--dbname=${databaseUrl}`,
        getFixturePath(directoryName, 'database.dump'),
      ]),
  });
  await cp(getFixturePath(directoryName, 'media'), server.mediaDirectory, {
    recursive: true,
  });
  return server;
}

/** Starts the app offline on the storage of `staffKey` in the fixture `directoryName`. */
export async function openFixturePhone(server, directoryName, staffKey) {
  const stored = readFixture(directoryName, 'phones', server.url)[staffKey];
  const phone = createTestPhone(server);
  phone.isOnline = false;
  Object.entries(stored.values).forEach(entry =>
    phone.storedValues.set(...entry),
  );
  const photo = new Blob([await createJpeg()]);
  stored.photoKeys.forEach(key => phone.photos.set(key, photo));
  await phone.platform.tokenStore.write(stored.session);
  await phone.restart();
  return phone;
}

export async function fetchAllRecords(client, listPath) {
  const records = [];
  const include = listPath === '/orders' ? '&include=events' : '';
  let cursor = '';
  do {
    const { body } = await client.request(
      'GET',
      `${listPath}?limit=200&cursor=${cursor}${include}`,
    );
    records.push(...body.data);
    cursor = body.nextCursor;
  } while (cursor);
  return records;
}
