import { FINANCE_ROLES } from '../billing/rules.js';
import { toMonth } from '../core/months.js';
import {
  addMilliseconds,
  DAY_MS,
  fromLocalTime,
  getEarliest,
} from '../core/time.js';
import { getToday } from '../ledger/entries.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { getDueDate, isChargeDue } from './rules.js';

const REMINDER_DAY = '05';
const REMINDER_TIME = '08:00';

/** Reminds once of a month without a run: on the 5th, or on a charge's earlier due day. */
export const remindOfBilling = {
  name: 'remindOfBilling',
  followsCalendar: true,
  *run(context) {
    const { records, project, at } = context;
    const period = toMonth(getToday(context));
    const getReminderTime = charge =>
      fromLocalTime(
        getEarliest(`${period}-${REMINDER_DAY}`, getDueDate(charge, period)),
        REMINDER_TIME,
        project.timeZone,
      );
    const charges = (yield* records.find('charges', {
      filter: {
        remindedPeriod: { ne: period },
        createdAt: { lt: addMilliseconds(at, -DAY_MS) },
      },
    })).filter(
      charge => isChargeDue(charge, period) && getReminderTime(charge) <= at,
    );
    const filter = { period, undoneAt: null };
    if (
      charges.length === 0 ||
      (yield* records.find('billingRuns', { filter })).length > 0
    ) {
      return;
    }
    const [reminded] = yield* records.find('charges', {
      filter: { remindedPeriod: period },
    });
    charges.forEach(charge =>
      records.update('charges', charge, { remindedPeriod: period }),
    );
    if (!reminded) {
      addReminders(context, yield* findMemberIds(context, FINANCE_ROLES), {
        kind: 'month-unbilled',
        entity: 'charges',
        recordId: charges[0].id,
        text: null,
        details: { period },
      });
    }
  },
};
