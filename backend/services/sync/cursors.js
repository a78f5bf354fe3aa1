import { DomainError } from '@estatecrew/domain/core/errors.js';

export const encodeCursor = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

const isScalar = value => value === null || typeof value !== 'object';

/** Returns the `valueCount` scalars that `encodeCursor` was given. */
export function decodeCursor(cursor, valueCount) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === valueCount && values.every(isScalar)) {
      return values;
    }
  } catch {
    // A cursor that does not parse is rejected below.
  }
  throw new DomainError(
    'malformed_request',
    'cursor was not issued by this route',
  );
}
