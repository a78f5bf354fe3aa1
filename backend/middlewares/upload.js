import { finished } from 'node:stream';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import AsyncLock from 'async-lock';
import multer from 'multer';
import { declaresLargerBody, limitChunkedBody } from './bodyLimits.js';

const LARGE_UPLOAD_BYTES = 1024 * 1024;
const MAX_FORM_OVERHEAD_BYTES = 256 * 1024;

const largeUploadQueues = new AsyncLock({ maxPending: Infinity });

/** A file is held in memory until its response, so an account's large ones are read one at a time. */
function queueLargeUpload(request, response, next) {
  if (Number(request.headers['content-length']) <= LARGE_UPLOAD_BYTES) {
    next();
    return;
  }
  const responseEnd = new Promise(resolve => finished(response, resolve));
  largeUploadQueues.acquire(request.access.user.id, () => {
    next();
    return responseEnd;
  });
}

/** Reads the multipart field `file`, of at most `maxBytes`, into `request.file.buffer`. It follows `authenticateRequest`. */
export function receiveFile(maxBytes) {
  const parseMultipart = multer({
    limits: {
      fileSize: maxBytes,
      files: 1,
      fields: 20,
      fieldSize: 64 * 1024,
      fieldArrayIndexLimit: 20,
    },
  }).single('file');
  const maxBodyBytes = maxBytes + MAX_FORM_OVERHEAD_BYTES;
  const createSizeError = () =>
    new DomainError('too_large', `file exceeds ${maxBytes} bytes`);
  const checkLength = (request, _response, next) =>
    next(
      declaresLargerBody(request, maxBodyBytes) ? createSizeError() : undefined,
    );
  const readFile = (request, response, next) =>
    parseMultipart(request, response, error => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(createSizeError());
      } else if (error || !request.file) {
        next(
          new DomainError(
            'malformed_request',
            `multipart field file: ${error?.message ?? 'required'}`,
          ),
        );
      } else {
        next();
      }
    });
  return [
    checkLength,
    queueLargeUpload,
    limitChunkedBody(readFile, maxBodyBytes, createSizeError),
  ];
}
