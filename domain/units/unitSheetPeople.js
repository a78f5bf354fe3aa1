// The current owner and tenant, as the columns of a sheet of units.
import { addAuditEntry } from '../core/audit.js';
import { foldText } from '../core/text.js';
import { addDays } from '../core/time.js';
import { formatUnitLabel } from '../billing/rules.js';
import { rejectRow } from '../imports/changes.js';
import { getToday } from '../ledger/entries.js';
import { replaceOwner } from './ownerChanges.js';
import { listPrimaryOwners } from './payers.js';
import { loadResidentIndex } from './residentImports.js';
import { reviseResident } from './residents.js';

// By role: the column of each field of the resident.
const PERSON_COLUMNS = {
  owner: { name: 'ownerName', phone: 'ownerPhone', email: 'ownerEmail' },
  tenant: { name: 'tenantName', phone: 'tenantPhone', email: 'tenantEmail' },
};

export const PERSON_FIELDS = Object.values(PERSON_COLUMNS).flatMap(
  Object.values,
);

/** The resident's fields that the columns `values` give for `role`. */
const pickPerson = (values, role) =>
  Object.fromEntries(
    Object.entries(PERSON_COLUMNS[role])
      .filter(([, column]) => values[column] !== undefined)
      .map(([field, column]) => [field, values[column]]),
  );

/** Returns `unit` with the columns of its current tenant in `index`. */
export function addTenantColumns(index, unit) {
  const tenant = index.findTenant(unit);
  return {
    ...unit,
    tenantName: tenant?.name ?? null,
    tenantPhone: tenant?.phone ?? null,
    tenantEmail: tenant?.email ?? null,
  };
}

export function* completeExportedUnits(context, units) {
  const index = yield* loadResidentIndex(context, units);
  return units.map(unit => addTenantColumns(index, unit));
}

const isOtherName = (name, previousName) =>
  Boolean(name && previousName) && foldText(name) !== foldText(previousName);

/** Whether the import's `options` say that another name in the row is another person. By default only a tenant's is. */
const isReplacement = ({ nameChanges, replacementRows }, rowNumber, role) =>
  replacementRows?.includes(rowNumber) ||
  (nameChanges ? nameChanges === 'replacement' : role === 'tenant');

/** The preview's note on a row whose `values` replace a name in `previous`. */
export function getNameChangeNote(values, { previous, options, rowNumber }) {
  const role = Object.keys(PERSON_COLUMNS).find(each => {
    const column = PERSON_COLUMNS[each].name;
    return isOtherName(values[column], previous?.[column]);
  });
  return (
    role &&
    (isReplacement(options, rowNumber, role)
      ? 'personReplaced'
      : 'nameCorrected')
  );
}

export function assertTenantNamed(values) {
  if (!values.tenantName && (values.tenantPhone || values.tenantEmail)) {
    rejectRow('required', 'tenantName');
  }
}

export function insertTenant(context, index, unit, values, fromDate = null) {
  index.addResident(
    unit,
    context.records.insert('residents', {
      id: context.createId(),
      unitId: unit.id,
      role: 'tenant',
      fromDate,
      ...pickPerson(values, 'tenant'),
    }),
  );
}

function updateOwner(context, changes, { unit, index, ...match }) {
  const fields = pickPerson(changes, 'owner');
  const residents = index.listResidents(unit);
  const isRenamed = isOtherName(fields.name, unit.ownerName);
  if (isRenamed && unit.ownerChangesOn) {
    const { name } = listPrimaryOwners(residents).pop();
    rejectRow('owner_change_pending', 'ownerName', { name });
  }
  if (isRenamed && isReplacement(match.options, match.rowNumber, 'owner')) {
    const buyerFields = { ...fields, fromDate: match.fromDate };
    const { buyer } = replaceOwner(context, unit, residents, buyerFields);
    index.addResident(unit, buyer);
  } else if (Object.keys(fields).length > 0) {
    const owner = residents.find(({ id }) => id === unit.ownerId);
    reviseResident(context, owner, unit, fields);
  }
}

/** An erased name ends the tenancy. */
function updateTenant(context, changes, { unit, index, ...match }) {
  const fields = pickPerson(changes, 'tenant');
  const tenant = index.findTenant(unit);
  const isLeaving =
    fields.name === null ||
    (isOtherName(fields.name, tenant?.name) &&
      isReplacement(match.options, match.rowNumber, 'tenant'));
  if (tenant && Object.keys(fields).length > 0) {
    const toDate = addDays(match.fromDate, -1);
    reviseResident(context, tenant, unit, isLeaving ? { toDate } : fields);
  }
  if (fields.name && (!tenant || isLeaving)) {
    insertTenant(context, index, unit, changes, tenant && match.fromDate);
    addAuditEntry(context, 'residentAdded', {
      unit: formatUnitLabel(unit),
      name: fields.name,
    });
  }
}

/** Applies the `changes` of PERSON_FIELDS. `match` is `{ record, unit, index, options, rowNumber }`. It rejects a row before it writes. */
export function updatePeople(context, changes, match) {
  const { record, unit, index, options } = match;
  const today = getToday(context);
  const fromDate = options.replacementDate ?? today;
  if (fromDate > today) {
    rejectRow('replacement_in_future', 'ownerName');
  }
  if (changes.tenantName !== null) {
    assertTenantNamed({ ...record, ...changes });
  }
  updateOwner(context, changes, { ...match, fromDate });
  updateTenant(context, changes, { ...match, fromDate });
  index.refreshUnit(unit);
}
