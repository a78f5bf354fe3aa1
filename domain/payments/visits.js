import {
  canCollect,
  FEE_ROLES,
  formatUnitLabel,
  isBillOpen,
  VISIT_OUTCOMES,
} from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { fromLocalTime } from '../core/time.js';
import { getToday } from '../ledger/entries.js';
import { findOpenBills, loadByIds } from '../ledger/lookups.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { getFirstOwnerId, getUnitResident } from '../units/residents.js';
import { mayCauseException } from './queuedMoney.js';

const PROMISE_REMINDER_TIME = '08:00';

// By outcome: the field of the resident that holds the latest such visit until it is settled.
const STANDING_FIELDS = { promised: 'promise', disputed: 'dispute' };

export const visits = defineEntity({
  name: 'visits',
  path: '/visits',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  getClosedAt: ({ remindAt, updatedAt }) => (remindAt ? null : updatedAt),
  defaults: ({ unitId }) => ({ residentId: getFirstOwnerId(unitId) }),
  listSchema: defineObjectField({
    unitId: defineIdField(),
    residentId: defineIdField(),
  }),
  buildListQuery: filter => ({
    filter,
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/** A promise or dispute is settled once none of the bills that existed at its `at` is among `openBills`. */
const isSettled = ({ at }, openBills) =>
  openBills.every(({ createdAt }) => createdAt > at);

/** Sets the resident's `promise` or `dispute`, and cancels the reminder of the one that it replaces. */
function* setStanding({ records }, resident, field, standing) {
  const visit =
    resident[field] && (yield* records.get('visits', resident[field].visitId));
  if (visit?.remindAt) {
    records.update('visits', visit, { remindAt: null });
  }
  return records.update('residents', resident, { [field]: standing });
}

/** A queued visit counts for as long as the same collector's queued money would. */
function assertMayVisit(context) {
  const { actor, isQueued } = context;
  if (!canCollect(actor) && !(isQueued && mayCauseException(context))) {
    throw new DomainError(
      'forbidden',
      `roles [${actor.roles}] may not run recordVisit`,
    );
  }
}

export const recordVisit = defineCommand({
  name: 'recordVisit',
  path: '/visits',
  entity: 'visits',
  roles: FEE_ROLES,
  acceptsFormerRoles: true,
  schema: defineObjectField({
    unitId: defineIdField().required(),
    residentId: defineIdField(),
    outcome: defineEnumField(VISIT_OUTCOMES).required(),
    promisedOn: defineDateField().when('outcome', ([outcome], schema) =>
      outcome === 'promised' ? schema.required() : schema.strip(),
    ),
    note: defineTextField(500),
  }),
  *run(context) {
    assertMayVisit(context);
    const { records, recordId, payload, project, actor, at } = context;
    const { unitId, outcome, promisedOn = null, note = null } = payload;
    const unit = yield* records.getReferenced('units', unitId, 'unitId');
    const resident = yield* getUnitResident(context, unit, payload.residentId);
    const today = getToday(context);
    if (promisedOn && promisedOn < today) {
      throw createFieldError(
        'promise_in_past',
        'promisedOn',
        `promisedOn ${promisedOn} is before ${today}`,
      );
    }
    const field = STANDING_FIELDS[outcome];
    const details = { collectorId: actor.id, promisedOn, note };
    const standing = { visitId: recordId, at, ...details };
    const isStanding =
      field &&
      at >= (resident[field]?.at ?? at) &&
      !isSettled(standing, yield* findOpenBills(context, resident.id));
    if (isStanding) {
      yield* setStanding(context, resident, field, standing);
    }
    return records.insert('visits', {
      id: recordId,
      unitId,
      residentId: resident.id,
      outcome,
      ...details,
      remindAt:
        promisedOn && isStanding
          ? fromLocalTime(promisedOn, PROMISE_REMINDER_TIME, project.timeZone)
          : null,
    });
  },
});

export const endDispute = defineCommand({
  name: 'endDispute',
  path: '/residents/:id/end-dispute',
  entity: 'residents',
  roles: ['manager'],
  schema: defineObjectField({ reason: defineTextField(500).required() }),
  *run(context) {
    const { records, target, payload, at } = context;
    // A dispute raised after the manager acted stays open.
    if (!target.dispute || target.dispute.at > at) {
      return target;
    }
    addAuditEntry(context, 'disputeEnded', {
      unit: formatUnitLabel(yield* records.get('units', target.unitId)),
      reason: payload.reason,
    });
    return yield* setStanding(context, target, 'dispute', null);
  },
});

/** Ends the promises and disputes whose bills have left their account's open ones. */
export const settleVisits = {
  entity: 'bills',
  *runBatch(context, changes) {
    const residentIds = changes
      .filter(
        ({ record, previous }) =>
          previous &&
          isBillOpen(previous) &&
          (!isBillOpen(record) || record.residentId !== previous.residentId),
      )
      .map(({ previous }) => previous.residentId);
    const residents = yield* loadByIds(context, 'residents', residentIds);
    for (const resident of residents.values()) {
      for (const field of Object.values(STANDING_FIELDS)) {
        if (
          resident[field] &&
          isSettled(resident[field], yield* findOpenBills(context, resident.id))
        ) {
          yield* setStanding(context, resident, field, null);
        }
      }
    }
  },
};

/** Reminds the visitor, or the managers if they no longer collect, of a standing promise that is due. */
export const remindOfPromises = {
  name: 'remindOfPromises',
  *run(context) {
    const { records, at } = context;
    const dueVisits = yield* records.find('visits', {
      filter: { closedAt: null, remindAt: { lte: at } },
    });
    for (const visit of dueVisits) {
      const { unitId, residentId, collectorId, note } = visit;
      records.update('visits', visit, { remindAt: null });
      const { promise } = yield* records.get('residents', residentId);
      if (promise?.visitId === visit.id) {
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
