// HTTP status by error code. A code that is absent here breaks a business rule: 422.
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  passcode_invalid: 401,
  forbidden: 403,
  member_pending: 403,
  member_removed: 403,
  not_found: 404,
  version_conflict: 409,
  attempt_rejected: 409,
  too_large: 413,
  unsupported_media: 415,
  project_suspended: 423,
  app_outdated: 426,
  rate_limited: 429,
  upload_quota_exceeded: 429,
  internal_error: 500,
  unavailable: 503,
  mail_failed: 503,
  media_unavailable: 503,
};

/**
 * A rejection. `message` is technical; the app shows its own text for `code`.
 * `fields` maps a payload path to `{ code, ...parameters }`, and `details`
 * holds the parameters of the text for `code`.
 */
export class DomainError extends Error {
  constructor(code, message, { fields, details, status, cause } = {}) {
    super(message, cause && { cause });
    this.name = 'DomainError';
    this.code = code;
    this.status = status ?? ERROR_STATUSES[code] ?? 422;
    this.fields = fields;
    this.details = details;
  }

  toJSON() {
    const { code, message, fields, details } = this;
    return { code, message, fields, details };
  }
}

/** Creates a rejection that a form shows beside the field at `path`. */
export function createFieldError(code, path, message, details) {
  return new DomainError(code, message, {
    details,
    fields: { [path]: { code, ...details } },
  });
}
