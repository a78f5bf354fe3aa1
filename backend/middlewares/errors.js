import { finished } from 'node:stream';
import { DomainError } from '@estatecrew/domain/core/errors.js';

const CODES_BY_STATUS = { 413: 'too_large', 415: 'unsupported_media' };

function toDomainError(error) {
  if (error instanceof DomainError) {
    return error;
  }
  // Express and its body parser mark a client's fault with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    const message = error.limit
      ? `body exceeds ${error.limit} bytes`
      : error.message;
    return new DomainError(
      CODES_BY_STATUS[error.status] ?? 'malformed_request',
      message,
    );
  }
  return new DomainError(
    'internal_error',
    'the server failed to handle the request',
  );
}

export function rejectUnknownRoute(request) {
  throw new DomainError(
    'not_found',
    `no route matches ${request.method} ${request.path}`,
  );
}

/**
 * Sends `body` at once, and ends the response when the request has been drained. Ending it
 * closes the connection, whose reset could make a client that is still sending lose the response.
 */
function sendWithLingeringClose(request, response, body) {
  const bytes = Buffer.from(JSON.stringify(body));
  response.type('json').set('Content-Length', bytes.length).write(bytes);
  finished(request.resume(), () => response.end());
}

/** Logs `error` and sets the response's status. Returns its DomainError. */
export function recordError(error, request, response) {
  const rejection = toDomainError(error);
  response.locals.errorCode = rejection.code;
  if (rejection.status >= 500) {
    request.services.logger.error(
      { err: error, method: request.method, route: request.route?.path },
      'request failed',
    );
  }
  if (response.headersSent) {
    response.destroy();
    return rejection;
  }
  if (rejection.details?.retryAfterSeconds) {
    response.set('Retry-After', String(rejection.details.retryAfterSeconds));
  }
  response.status(rejection.status);
  return rejection;
}

export function handleError(error, request, response, _next) {
  const rejection = recordError(error, request, response);
  if (response.headersSent) {
    return;
  }
  if (!request.complete && /close/i.test(request.headers.connection)) {
    sendWithLingeringClose(request, response, { error: rejection });
  } else {
    response.json({ error: rejection });
  }
}
