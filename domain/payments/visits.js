import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { fromLocalTime, toLocalDate } from '../core/time.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import {
  canCollect,
  FEE_ROLES,
  formatUnitLabel,
  VISIT_OUTCOMES,
} from '../billing/rules.js';

const PROMISE_REMINDER_TIME = '08:00';

export const visits = defineEntity({
  name: 'visits',
  path: '/visits',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ remindAt, updatedAt }) => (remindAt ? null : updatedAt),
  listSchema: defineObjectField({ unitId: defineIdField() }),
  buildListQuery: filter => ({
    filter,
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

export const recordVisit = defineCommand({
  name: 'recordVisit',
  path: '/visits',
  entity: 'visits',
  roles: FEE_ROLES,
  schema: defineObjectField({
    unitId: defineIdField().required(),
    outcome: defineEnumField(VISIT_OUTCOMES).required(),
    promisedOn: defineDateField().when('outcome', ([outcome], schema) =>
      outcome === 'promised' ? schema.required() : schema.strip(),
    ),
    note: defineTextField(500),
  }),
  *run({ records, recordId, payload, project, actor, at }) {
    const { unitId, outcome, promisedOn = null, note = null } = payload;
    yield* records.getReferenced('units', unitId, 'unitId');
    const today = toLocalDate(at, project.timeZone);
    if (promisedOn && promisedOn < today) {
      throw createFieldError(
        'promise_in_past',
        'promisedOn',
        `promisedOn ${promisedOn} is before ${today}`,
      );
    }
    return records.insert('visits', {
      id: recordId,
      unitId,
      collectorId: actor.id,
      outcome,
      promisedOn,
      note,
      remindAt:
        promisedOn &&
        fromLocalTime(promisedOn, PROMISE_REMINDER_TIME, project.timeZone),
    });
  },
});

/** Reminds the visitor, or the managers if they no longer collect, of a promise that is due and unpaid. */
export const remindOfPromises = {
  name: 'remindOfPromises',
  *run(context) {
    const { records, at } = context;
    const dueVisits = yield* records.find('visits', {
      filter: { closedAt: null, remindAt: { lte: at } },
    });
    for (const visit of dueVisits) {
      const { unitId, collectorId, note } = visit;
      records.update('visits', visit, { remindAt: null });
      const openBills = yield* records.find('bills', {
        filter: { unitId, closedAt: null },
        limit: 1,
      });
      if (openBills.length > 0) {
        const userIds = canCollect(yield* records.get('members', collectorId))
          ? [collectorId]
          : yield* findMemberIds(context, ['manager']);
        addReminders(context, userIds, {
          kind: 'payment-promise',
          entity: 'units',
          recordId: unitId,
          text: note,
          details: {
            unit: formatUnitLabel(yield* records.get('units', unitId)),
          },
        });
      }
    }
  },
};
