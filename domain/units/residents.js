import { FEE_ROLES, formatUnitLabel } from '../billing/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineEntity } from '../core/entity.js';
import { createFieldError } from '../core/errors.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getCompanionId } from '../core/ids.js';
import { buildContainsFilters, extractDigits } from '../core/text.js';
import { getToday } from '../ledger/entries.js';
import { loadByIds } from '../ledger/lookups.js';
import {
  findPayer,
  getPayer,
  getPeriodOwner,
  listPrimaryOwners,
  loadResidentsByUnit,
} from './payers.js';

export const RESIDENT_ROLES = ['owner', 'tenant', 'occupant'];

export const defineResidentEmailField = () => defineTextField(254).email();

const RESIDENT_DEFAULTS = {
  phone: null,
  email: null,
  fromDate: null,
  toDate: null,
  isPrimary: false,
  paymentReference: null,
  promise: null,
  dispute: null,
};

/**
 * One person in one unit, and their account. `fromDate` and `toDate` are included. The owners
 * with `isPrimary` follow one another, and are billed; any other owner is a co-owner.
 */
export const residents = defineEntity({
  name: 'residents',
  path: '/residents',
  readRoles: FEE_ROLES,
  getAudience: () => FEE_ROLES,
  defaults: RESIDENT_DEFAULTS,
  listSchema: defineObjectField({
    unitId: defineIdField(),
    role: defineEnumField(RESIDENT_ROLES),
    search: defineTextField(100),
  }),
  buildListQuery: ({ search, ...fields }) => ({
    filter: {
      ...fields,
      or:
        search &&
        buildContainsFilters(
          ['name', 'phone', 'email', 'paymentReference'],
          search,
        ),
    },
    sort: ['createdAt', 'id'],
  }),
});

export const getFirstOwnerId = unitId => unitId && getCompanionId(unitId);

const getOwnerDetails = ({ ownerName, ownerPhone, ownerEmail }) => ({
  name: ownerName ?? null,
  phone: ownerPhone ?? null,
  email: ownerEmail ?? null,
});

export const describeFirstOwner = unit => ({
  id: getFirstOwnerId(unit.id),
  ...RESIDENT_DEFAULTS,
  unitId: unit.id,
  role: 'owner',
  isPrimary: true,
  ...getOwnerDetails(unit),
});

const hasChanges = (record, fields) =>
  Object.keys(fields).some(field => record[field] !== fields[field]);

/** Copies the current owner, and the search text of the others, from all of its `unitResidents` to `unit`. */
export function copyResidentsToUnit(context, unit, unitResidents) {
  const today = getToday({ ...context, at: context.receivedAt ?? context.at });
  const owner = getPayer(unitResidents, today);
  const fields = {
    ownerId: owner.id,
    ownerName: owner.name,
    ownerPhone: owner.phone,
    ownerPhoneDigits: owner.phone && extractDigits(owner.phone),
    ownerEmail: owner.email,
    ownerChangesOn:
      listPrimaryOwners(unitResidents).find(
        ({ id, fromDate }) => id !== owner.id && fromDate > today,
      )?.fromDate ?? null,
    residentsText:
      unitResidents
        .filter(({ id }) => id !== owner.id)
        .flatMap(({ name, phone }) => [name, phone && extractDigits(phone)])
        .filter(Boolean)
        .sort()
        .join('\n') || null,
  };
  return hasChanges(unit, fields)
    ? context.records.update('units', unit, fields)
    : unit;
}

/** As `copyResidentsToUnit`, and reads the residents. */
export function* refreshUnit(context, unit) {
  const filter = { unitId: unit.id };
  const unitResidents = yield* context.records.find('residents', { filter });
  return copyResidentsToUnit(context, unit, unitResidents);
}

/** Applies parsed `fields` to `resident` of `unit`, and audits each value that they replace. It reads nothing. */
export function reviseResident(context, resident, unit, fields) {
  const revised = context.records.revise('residents', resident, fields);
  const replacedFields = Object.keys(fields).filter(
    field =>
      fields[field] !== resident[field] &&
      (resident[field] !== null || field === 'toDate'),
  );
  const details = { unit: formatUnitLabel(unit), name: revised.name ?? '—' };
  if (replacedFields.includes('name')) {
    addAuditEntry(context, 'residentRenamed', {
      ...details,
      previousName: resident.name,
    });
  } else if (replacedFields.length > 0) {
    addAuditEntry(context, 'residentEdited', details);
  }
  return revised;
}

/** A change of a unit's owner fields corrects its current owner. */
export const correctOwners = {
  entity: 'units',
  *runBatch(context, changes) {
    const units = changes
      .filter(
        ({ record, previous }) =>
          previous &&
          hasChanges(getOwnerDetails(previous), getOwnerDetails(record)),
      )
      .map(({ record }) => record);
    const ownerIds = units.map(({ ownerId }) => ownerId);
    const owners = yield* loadByIds(context, 'residents', ownerIds);
    for (const unit of units) {
      const owner = owners.get(unit.ownerId);
      if (owner && hasChanges(owner, getOwnerDetails(unit))) {
        reviseResident(context, owner, unit, getOwnerDetails(unit));
      }
    }
  },
};

/** Returns the resident of `unit` that the payload's `residentId` names, or else its current owner. */
export function* getUnitResident(context, unit, residentId) {
  // `ownerId` follows a sale only once `applyOwnerChanges` has run.
  const resident = yield* !residentId && unit.ownerChangesOn
    ? findPayer(context, unit.id, getToday(context))
    : context.records.get('residents', residentId ?? unit.ownerId);
  if (resident?.unitId !== unit.id) {
    throw createFieldError(
      'reference_not_found',
      'residentId',
      `residentId ${residentId} is not a resident of unit ${unit.id}`,
    );
  }
  return resident;
}

/**
 * Returns `getOwner(unit, period)` for `units`: the result of `getPeriodOwner`, or undefined
 * for a unit that was never sold. It reads only the residents of sold units.
 */
export function* loadPeriodOwners(context, units) {
  const today = getToday(context);
  const residentsByUnit = yield* loadResidentsByUnit(
    context,
    units
      .filter(
        unit =>
          unit.ownerChangesOn || unit.ownerId !== getFirstOwnerId(unit.id),
      )
      .map(({ id }) => id),
  );
  return (unit, period) =>
    getPeriodOwner(residentsByUnit.get(unit.id) ?? [], period, today);
}
