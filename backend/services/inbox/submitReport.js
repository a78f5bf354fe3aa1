import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import { deriveId, isUuid } from '@estatecrew/domain/core/ids.js';
import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { reportSchema } from '@estatecrew/domain/inbox/rules.js';
import {
  acceptsPhotos,
  assertInboxCapacity,
  getTrackingLinkId,
  insertReport,
} from '@estatecrew/domain/inbox/submission.js';
import AsyncLock from 'async-lock';
import { getAddressKey } from '../auth/rateLimits.js';
import { readAsSystem } from '../commands/systemReads.js';
import { encodeSizes } from '../media/images.js';
import { getRecord } from '../sync/reads.js';

const REPORT_LIMIT = {
  subject: 'reports from this address',
  maxCount: 20,
  windowMs: HOUR_MS,
};
// A rejected form is no report, so this bounds the decoding that an address can cause.
const PHOTO_FORM_LIMIT = {
  subject: 'forms with photos from this address',
  maxCount: 60,
  windowMs: HOUR_MS,
};

const reportQueues = new AsyncLock({ maxPending: Infinity });

/** Decodes every photo before it stores one, so that a rejected photo leaves none behind. */
async function storePhotos({ media }, projectId, photoPaths) {
  const images = [];
  for (const photoPath of photoPaths) {
    const { full } = await encodeSizes(await readFile(photoPath)).catch(
      ({ code, message }) => {
        throw createFieldError(code, 'photos', message);
      },
    );
    images.push(full);
  }
  return Promise.all(
    images.map(bytes => media.storeSystemImage(projectId, bytes)),
  );
}

async function storeReport(services, { project, link }, id, submission) {
  const { rateLimits, transactions } = services;
  const { fields, photoPaths, address } = submission;
  const limitKey = `${getAddressKey(address)}:${project.id}`;
  const refund = await rateLimits.consumeLimit(REPORT_LIMIT, limitKey);
  let isCreated = false;
  try {
    if (photoPaths.length > 0) {
      await readAsSystem(services, project, assertInboxCapacity);
      await rateLimits.consumeLimit(PHOTO_FORM_LIMIT, limitKey);
    }
    const photoKeys = await storePhotos(services, project.id, photoPaths);
    isCreated = await transactions.runOperation(
      { projectId: project.id },
      context => insertReport(context, id, link, { ...fields, photoKeys }),
    );
  } finally {
    if (!isCreated) {
      await refund();
    }
  }
}

/**
 * Stores the form `values` that the network `address` sent to `poster`, which is `{ project, link }`,
 * and resolves to the report's tracking link. The same texts with the same `submissionId` are one report.
 */
export async function submitReport(
  services,
  poster,
  { values, photoPaths = [], address },
) {
  const fields = parseInput(reportSchema, values);
  const id = deriveId(
    poster.link.id,
    isUuid(values.submissionId) ? values.submissionId : randomUUID(),
    JSON.stringify(Object.keys(reportSchema.fields).map(name => fields[name])),
  );
  const readRecord = (entity, recordId) =>
    getRecord(services.models, poster.project.id, entity, recordId);
  return reportQueues.acquire(id, async () => {
    const stored = await readRecord('residentReports', id);
    if (!stored || acceptsPhotos(stored, photoPaths.length)) {
      await storeReport(services, poster, id, { fields, photoPaths, address });
    }
    return readRecord('trackingLinks', getTrackingLinkId(id));
  });
}
