import {
  canManageFees,
  FEE_ROLES,
  FINANCE_ROLES,
  formatUnitLabel,
} from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { addDays } from '../core/time.js';
import { defineAccountDateField } from '../ledger/entries.js';
import { listPrimaryOwners } from './payers.js';
import {
  defineResidentEmailField,
  refreshUnit,
  RESIDENT_ROLES,
  reviseResident,
} from './residents.js';

/** The fields of a resident that clerks change. */
const CONTACT_FIELDS = ['phone', 'email'];

export const residentSchema = defineObjectField({
  unitId: defineIdField().required(),
  role: defineEnumField(RESIDENT_ROLES).required(),
  name: defineTextField(120).required(),
  phone: defineTextField(60),
  email: defineResidentEmailField(),
  fromDate: defineAccountDateField(),
  toDate: defineAccountDateField(),
});

export function assertDatesInOrder({ fromDate, toDate }, path = 'toDate') {
  if (fromDate && toDate && toDate < fromDate) {
    throw createFieldError(
      'resident_dates_reversed',
      path,
      `toDate ${toDate} is before fromDate ${fromDate}`,
    );
  }
}

/** Ends the ownership of `seller` on the day before `fromDate`. */
export function endOwnership({ records }, seller, fromDate) {
  if (!fromDate || fromDate < (seller.fromDate ?? fromDate)) {
    throw createFieldError(
      fromDate ? 'owner_change_too_early' : 'required',
      'fromDate',
      `fromDate ${fromDate} is before the fromDate ${seller.fromDate} of owner ${seller.id}`,
    );
  }
  return records.revise('residents', seller, { toDate: addDays(fromDate, -1) });
}

/** Keeps a unit's primary owners contiguous when `edited` replaces `owner`. */
function* adjustSuccession(context, owner, edited) {
  const fixedField = ['role', 'toDate'].find(
    field => edited[field] !== owner[field],
  );
  if (fixedField) {
    throw createFieldError(
      'owner_needs_successor',
      fixedField,
      `${fixedField} of owner ${owner.id} changes only through an owner change`,
    );
  }
  if (edited.fromDate !== owner.fromDate) {
    assertDatesInOrder(edited, 'fromDate');
    const owners = listPrimaryOwners(
      yield* context.records.find('residents', {
        filter: { unitId: owner.unitId },
      }),
    );
    const seller = owners[owners.findIndex(({ id }) => id === owner.id) - 1];
    if (seller) {
      endOwnership(context, seller, edited.fromDate);
    }
  }
}

function* applyEdit(context, resident, fields) {
  const edited = { ...resident, ...fields };
  if (resident.isPrimary) {
    yield* adjustSuccession(context, resident, edited);
  } else {
    assertDatesInOrder(edited);
  }
  const unit = yield* context.records.get('units', resident.unitId);
  const revised = reviseResident(context, resident, unit, fields);
  yield* refreshUnit(context, unit);
  return revised;
}

export const createResident = defineCommand({
  name: 'createResident',
  path: '/residents',
  entity: 'residents',
  roles: FINANCE_ROLES,
  schema: residentSchema,
  *run(context) {
    const { records, recordId, payload } = context;
    const unit = yield* records.getReferenced(
      'units',
      payload.unitId,
      'unitId',
    );
    addAuditEntry(context, 'residentAdded', {
      unit: formatUnitLabel(unit),
      name: payload.name,
    });
    // This names the unknown owner, whose account may already have bills.
    if (payload.role === 'owner' && !unit.ownerName && !payload.toDate) {
      const owner = yield* records.get('residents', unit.ownerId);
      const { toDate, phone, email, fromDate, ...fields } = payload;
      return yield* applyEdit(context, owner, {
        ...fields,
        phone: phone ?? owner.phone,
        email: email ?? owner.email,
        fromDate: fromDate ?? owner.fromDate,
      });
    }
    assertDatesInOrder(payload);
    const resident = records.insert('residents', { id: recordId, ...payload });
    yield* refreshUnit(context, unit);
    return resident;
  },
});

export const editResident = defineCommand({
  name: 'editResident',
  method: 'patch',
  path: '/residents/:id',
  entity: 'residents',
  roles: FEE_ROLES,
  schema: residentSchema.omit(['unitId']).partial(),
  *run(context) {
    const { target, payload, actor } = context;
    const restrictedField = Object.keys(payload).find(
      field =>
        !CONTACT_FIELDS.includes(field) && payload[field] !== target[field],
    );
    if (restrictedField && !canManageFees(actor)) {
      throw new DomainError(
        'forbidden',
        `roles [${actor.roles}] may not change ${restrictedField} of a resident`,
      );
    }
    return yield* applyEdit(context, target, payload);
  },
});
