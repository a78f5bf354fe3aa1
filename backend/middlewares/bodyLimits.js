import { DomainError } from '@estatecrew/domain/core/errors.js';
import express from 'express';

const MAX_JSON_BYTES = 512 * 1024;

const isChunked = ({ headers }) => headers['transfer-encoding'] !== undefined;

export const declaresLargerBody = ({ headers }, maxBytes) =>
  Number(headers['content-length']) > maxBytes;

/**
 * Wraps the middleware `parseBody`, which reports an over-limit body only at its end,
 * so that a chunked body is rejected as soon as `maxBytes` have arrived.
 */
export const limitChunkedBody =
  (parseBody, maxBytes, createSizeError) => (request, response, next) => {
    if (!isChunked(request)) {
      parseBody(request, response, next);
      return;
    }
    let byteCount = 0;
    new Promise(resolve => {
      parseBody(request, response, resolve);
      request.on('data', function countBytes(chunk) {
        byteCount += chunk.length;
        if (byteCount > maxBytes) {
          request.off('data', countBytes);
          resolve(createSizeError());
        }
      });
    }).then(next, next);
  };

const createJsonSizeError = () =>
  new DomainError('too_large', `body exceeds ${MAX_JSON_BYTES} bytes`);

const parseJson = limitChunkedBody(
  express.json({ limit: MAX_JSON_BYTES }),
  MAX_JSON_BYTES,
  createJsonSizeError,
);

/** Parses a JSON body, leaves a multipart one to its route, and rejects any other. */
export function receiveJson(request, response, next) {
  const hasBody = isChunked(request) || declaresLargerBody(request, 0);
  const type = hasBody && request.is('json', 'multipart');
  if (!hasBody || type === 'multipart') {
    next();
  } else if (type !== 'json') {
    throw new DomainError(
      'unsupported_media',
      'Content-Type must be application/json, or multipart/form-data for a file',
    );
  } else if (declaresLargerBody(request, MAX_JSON_BYTES)) {
    throw createJsonSizeError();
  } else {
    parseJson(request, response, next);
  }
}
