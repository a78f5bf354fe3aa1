import { definePeriodField } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { createFieldError, DomainError } from '../core/errors.js';
import { defineTextField } from '../core/fields.js';
import { toMonth } from '../core/months.js';
import { isManager } from '../core/roles.js';
import { getToday } from './entries.js';

/** The fields of `updateProject` that close or reopen months. Null reopens all of them. */
export const CLOSING_FIELDS = {
  closedThroughPeriod: definePeriodField(),
  reopeningReason: defineTextField(500),
};

/** Checks and audits the payload's `closedThroughPeriod`, and returns the fields of the target project that change. */
export function resolveClosing(context) {
  const { target, actor, payload } = context;
  const { closedThroughPeriod: period, reopeningReason } = payload;
  const previousPeriod = target.closedThroughPeriod;
  if (period === undefined || period === previousPeriod) {
    return {};
  }
  if ((period ?? '') > (previousPeriod ?? '')) {
    if (period >= toMonth(getToday(context))) {
      throw createFieldError(
        'month_not_ended',
        'closedThroughPeriod',
        `closedThroughPeriod ${period} has not ended`,
      );
    }
    addAuditEntry(context, 'monthClosed', { period });
  } else if (isManager(actor)) {
    addAuditEntry(context, 'monthReopened', {
      period: previousPeriod,
      closedPeriod: period ?? '—',
      reason: reopeningReason ?? '—',
    });
  } else {
    throw new DomainError(
      'forbidden',
      `roles [${actor.roles}] may not reopen ${previousPeriod}`,
    );
  }
  return { closedThroughPeriod: period };
}
