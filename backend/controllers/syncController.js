import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import { readSyncPage } from '../services/sync/sync.js';

const compressSnapshot = compression();
// Each change is sent to all of its readers. These levels take a third of the time for a sixth more bytes.
const compressChanges = compression({
  threshold: '8kb',
  chunkSize: 64 * 1024,
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
});

export async function syncRecords(request, response) {
  const { services, access, query } = request;
  const { body, isSnapshot } = await readSyncPage(services, access, query);
  const compressResponse = isSnapshot ? compressSnapshot : compressChanges;
  compressResponse(request, response, () => response.json(body));
}
