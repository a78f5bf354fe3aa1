import { DomainError } from '@estatecrew/domain/core/errors.js';

export const encodeCursor = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

const isScalar = value => value === null || typeof value !== 'object';

/** Returns the scalars that `encodeCursor` was given, whose count is one of `valueCounts`. */
export function decodeCursor(cursor, ...valueCounts) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (valueCounts.includes(values.length) && values.every(isScalar)) {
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
