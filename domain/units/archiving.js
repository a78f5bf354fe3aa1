import { formatUnitLabel } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { createFieldError, DomainError } from '../core/errors.js';

/** Throws an error for the field at `path` if `unit` is archived. */
export function assertUnitIsActive(unit, path) {
  if (unit.archivedAt) {
    throw createFieldError(
      'unit_archived',
      path,
      `unit ${unit.id} is archived`,
      { label: formatUnitLabel(unit) },
    );
  }
}

/**
 * Audits a change of `isArchived`, and returns the fields of `unit` that store it. An archived
 * unit leaves lists, pickers and billing, and stays on the records that name it.
 */
export function* resolveArchiving(context, unit, isArchived) {
  if (isArchived === undefined || isArchived === Boolean(unit.archivedAt)) {
    return {};
  }
  const [openBill] = yield* context.records.find('bills', {
    filter: { unitId: unit.id, closedAt: null },
    limit: 1,
  });
  if (isArchived && openBill) {
    throw new DomainError(
      'unit_has_open_bills',
      `unit ${unit.id} has the open bill ${openBill.id}`,
    );
  }
  addAuditEntry(context, isArchived ? 'unitArchived' : 'unitRestored', {
    unit: formatUnitLabel(unit),
  });
  return { archivedAt: isArchived ? context.at : null };
}
