import { DomainError } from '@estatecrew/domain/core/errors.js';
import express from 'express';

const MAX_JSON_BYTES = 512 * 1024;

/**
 * Whether to refuse a body by its Content-Length, before receiving it. A request with
 * `Connection: close` is left to its parser, since an early reply would reset its upload.
 */
export const declaresLargerBody = ({ headers }, maxBytes) =>
  Number(headers['content-length']) > maxBytes &&
  headers.connection !== 'close';

export const receiveJson = [
  (request, _response, next) => {
    if (declaresLargerBody(request, MAX_JSON_BYTES) && request.is('json')) {
      throw new DomainError(
        'too_large',
        `body exceeds ${MAX_JSON_BYTES} bytes`,
      );
    }
    next();
  },
  express.json({ limit: MAX_JSON_BYTES }),
];
