import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import {
  createFieldError,
  DomainError,
} from '@estatecrew/domain/core/errors.js';
import { MAX_UPLOAD_BYTES } from '@estatecrew/domain/core/media.js';
import { MAX_REPORT_PHOTO_COUNT } from '@estatecrew/domain/inbox/rules.js';
import multer from 'multer';
import { declaresLargerBody } from './bodyLimits.js';

const MAX_FIELD_BYTES = 64 * 1024;
const MAX_FIELD_COUNT = 10;
const MAX_BODY_BYTES =
  MAX_REPORT_PHOTO_COUNT * MAX_UPLOAD_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES;
// The texts precede the photos, so this suffices to read them from an over-limit body.
const TEXT_TIMEOUT_MS = 500;

// Photos go to temporary files, since no account bounds the number of concurrent senders.
const parseMultipart = multer({
  dest: tmpdir(),
  limits: {
    fileSize: MAX_UPLOAD_BYTES,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
    fieldArrayIndexLimit: MAX_FIELD_COUNT,
  },
}).array('photos', MAX_REPORT_PHOTO_COUNT);

const createSizeError = () =>
  createFieldError(
    'too_large',
    'photos',
    `a photo exceeds ${MAX_UPLOAD_BYTES} bytes`,
  );

function translateParseError(error) {
  const { code, field, message, syscall } = error;
  if (code === 'LIMIT_FILE_SIZE') {
    return createSizeError();
  }
  if (code === 'LIMIT_UNEXPECTED_FILE' && field === 'photos') {
    return createFieldError('too_many', field, message, {
      max: MAX_REPORT_PHOTO_COUNT,
    });
  }
  if (code === 'LIMIT_FIELD_VALUE') {
    return new DomainError('too_large', `${field}: ${message}`);
  }
  return syscall ? error : new DomainError('malformed_request', message);
}

/** Resolves to an error once the body is known to exceed MAX_BODY_BYTES. multer reports one only at the body's end. */
const detectOverflow = request =>
  new Promise(resolve => {
    const reportOverflow = () => resolve(createSizeError());
    if (declaresLargerBody(request, MAX_BODY_BYTES)) {
      setTimeout(reportOverflow, TEXT_TIMEOUT_MS);
    }
    let byteCount = 0;
    request.on('data', function countBytes(chunk) {
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) {
        request.off('data', countBytes);
        reportOverflow();
      }
    });
  });

/**
 * Reads the multipart form into `request.body` and `request.files`, and then runs
 * `handleForm(request, response, error)`. With an `error`, `request.body` has the texts that preceded it.
 */
export const receiveReportForm = handleForm => async (request, response) => {
  const parsing = new Promise(resolve =>
    parseMultipart(request, response, error =>
      resolve(error && translateParseError(error)),
    ),
  );
  try {
    const error = await Promise.race([parsing, detectOverflow(request)]);
    await handleForm(request, response, error);
  } finally {
    await parsing;
    await Promise.all(
      (request.files ?? []).map(
        ({ path }) => path && rm(path, { force: true }),
      ),
    );
  }
};
