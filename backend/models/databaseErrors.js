import { DomainError } from '@estatecrew/domain/core/errors.js';
import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_PATTERN = /^(08|53|57)/;

/** Converts an error of the pg driver to the refusal that it stands for, if any. */
export function translateDatabaseError(error) {
  if (
    !(error instanceof pg.DatabaseError) ||
    UNAVAILABLE_PATTERN.test(error.code)
  ) {
    return new DomainError(
      'unavailable',
      `the database is unavailable (${error.code ?? error.message})`,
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
  if (error.code.startsWith('22')) {
    return new DomainError(
      'malformed_request',
      `a value cannot be stored (SQLSTATE ${error.code})`,
    );
  }
  return error;
}
