import { DomainError } from '@estatecrew/domain/core/errors.js';
import pg from 'pg';

// Transient SQLSTATEs: a failed or rejected connection, a read-only standby, an idle
// transaction's timeout, a deadlock, insufficient resources, operator intervention, an I/O error.
const UNAVAILABLE_PATTERN = /^(08|28|3D|55|25006|25P03|40|53|57|58)/;

/** Converts an error of the pg driver to the equivalent DomainError, if any. */
export function translateDatabaseError(error) {
  if (
    !(error instanceof pg.DatabaseError) ||
    UNAVAILABLE_PATTERN.test(error.code)
  ) {
    return new DomainError(
      'unavailable',
      `the database is unavailable (${error.code ?? error.message})`,
      { cause: error },
    );
  }
  if (error.code === '23505') {
    return new DomainError(
      'duplicate',
      `a record violates unique constraint ${error.constraint}`,
    );
  }
  if (error.code === '23503') {
    return new DomainError(
      'reference_not_found',
      `an id is not in this project (${error.constraint})`,
    );
  }
  if (/^(22|54)/.test(error.code)) {
    return new DomainError(
      'malformed_request',
      `a value cannot be stored (SQLSTATE ${error.code})`,
    );
  }
  return error;
}

/** Whether the translated `error` has SQLSTATE lock_not_available. */
export const isLockTimeout = error => error.cause?.code === '55P03';
