import { formatUnitLabel } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { createFieldError, DomainError } from '../core/errors.js';

const OPEN_MONEY_FILTERS = {
  credits: { closedAt: null },
  paymentExceptions: { status: 'open' },
};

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
  for (const entity of isArchived ? Object.keys(OPEN_MONEY_FILTERS) : []) {
    const [money] = yield* context.records.find(entity, {
      filter: { unitId: unit.id, ...OPEN_MONEY_FILTERS[entity] },
      limit: 1,
    });
    if (money) {
      throw new DomainError(
        'unit_has_credit',
        `unit ${unit.id} has money in ${entity} ${money.id}`,
      );
    }
  }
  addAuditEntry(context, isArchived ? 'unitArchived' : 'unitRestored', {
    unit: formatUnitLabel(unit),
  });
  return { archivedAt: isArchived ? context.at : null };
}
