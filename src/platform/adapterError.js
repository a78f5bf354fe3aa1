import { DomainError } from '@estatecrew/domain/core/errors.js';

/** A rejection handler that rethrows a library's error from `operation` as the DomainError `code`. */
export const rethrowAs = (code, operation) => error => {
  throw new DomainError(code, `${operation} failed: ${error.message}`);
};
