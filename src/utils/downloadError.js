import { DomainError, ERROR_STATUSES } from '@estatecrew/domain/core/errors.js';

/** The error of a download that ended with the HTTP `status`, which is 0 if there was no response. */
export function createDownloadError(status) {
  const [code] = Object.entries({ offline: 0, ...ERROR_STATUSES }).find(
    ([, errorStatus]) => errorStatus === status,
  ) ?? ['internal_error'];
  return new DomainError(code, `download ended with status ${status}`, {
    status,
  });
}
