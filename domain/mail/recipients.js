import { formatUnitLabel } from '../billing/rules.js';
import { createFieldError } from '../core/errors.js';
import { createComparator } from '../core/query.js';
import { foldText, getPhoneKey } from '../core/text.js';
import { addMilliseconds, WORKING_SET_MS } from '../core/time.js';
import { createAccountReader, getDemand } from '../ledger/accounts.js';
import { getToday } from '../ledger/entries.js';
import { findByValues, groupByField, loadByIds } from '../ledger/lookups.js';
import { createBuildingMatcher, isNoticeCurrent } from '../notices/rules.js';
import { joinParts } from '../printing/formats.js';
import {
  getPayer,
  isResidentOn,
  loadResidentsByUnit,
} from '../units/payers.js';

const compareRecipients = createComparator({ sort: ['sortKey', 'addressee'] });

/** Returns the accounts of `residents`, as `createAccountReader` gives them today. */
export function* loadAccounts(context, residents) {
  const ids = residents.map(({ id }) => id);
  const openRecords = {};
  for (const entity of ['bills', 'credits', 'paymentExceptions']) {
    openRecords[entity] = yield* findByValues(
      context,
      entity,
      'residentId',
      ids,
      { closedAt: null },
    );
  }
  return residents.map(createAccountReader(openRecords, getToday(context)));
}

function* loadSelection(context, entity, recordIds) {
  const found = yield* loadByIds(context, entity, recordIds);
  const missingId = recordIds.find(id => !found.has(id));
  if (missingId) {
    yield* context.records.getReferenced(entity, missingId, 'recordIds');
  }
  return [...found.values()];
}

/** Returns the residents of the active units in `buildings`, former ones included. */
function* loadBuildingResidents(context, buildings = []) {
  const { records } = context;
  const units = yield* records.find('units', { filter: { archivedAt: null } });
  const names = [...new Set(units.map(({ building }) => building))];
  const unknown = buildings.find(
    building => !names.some(createBuildingMatcher([building])),
  );
  if (unknown) {
    throw createFieldError(
      'building_without_units',
      'buildings',
      `buildings names ${unknown}, which has no unit`,
      { building: unknown },
    );
  }
  const selectedNames = new Set(names.filter(createBuildingMatcher(buildings)));
  const unitIds = new Set(
    units.filter(unit => selectedNames.has(unit.building)).map(({ id }) => id),
  );
  return buildings.length > 0
    ? yield* findByValues(context, 'residents', 'unitId', unitIds)
    : (yield* records.find('residents')).filter(({ unitId }) =>
        unitIds.has(unitId),
      );
}

/** Makes one recipient of the `items` of each account. */
function* groupByAccount(context, items, getId) {
  const groups = groupByField(items, 'residentId');
  const residents = yield* loadByIds(context, 'residents', [...groups.keys()]);
  return Array.from(residents.values(), resident => ({
    resident,
    recordIds: [...new Set(groups.get(resident.id).map(getId))],
  }));
}

/** Each address of a current resident once, and one sheet for each unit that has none. */
function* selectHouseholds(context, buildings) {
  const today = getToday(context);
  const residents = (yield* loadBuildingResidents(context, buildings)).filter(
    resident => isResidentOn(resident, today),
  );
  const addressed = residents.filter(({ email }) => email);
  const byAddress = new Map(
    addressed.map(resident => [resident.email.toLowerCase(), resident]),
  );
  const unaddressed = [...groupByField(residents, 'unitId').values()]
    .filter(household => household.every(({ email }) => !email))
    .map(household => getPayer(household, today, 'tenant') ?? household[0]);
  return [...byAddress.values(), ...unaddressed].map(resident => ({
    resident,
  }));
}

/** The one of `residents` who has the caller's name, or else their phone. */
const findCallerResident = (residents, { residentName, residentPhone }) =>
  residents.find(
    ({ name }) => name && foldText(name) === foldText(residentName ?? ''),
  ) ??
  residents.find(
    ({ phone }) =>
      getPhoneKey(phone) && getPhoneKey(phone) === getPhoneKey(residentPhone),
  );

/** Whether `order` has the visit or the completion that `kind` announces. */
export const hasOrderUpdate = (order, kind, now) =>
  kind === 'visit' ? order.visitTo > now : Boolean(order.completedAt);

function* selectCallers(context, { kind, recordIds }) {
  const [order] = yield* loadSelection(context, 'orders', recordIds);
  const callers = hasOrderUpdate(order, kind, context.at) ? order.callers : [];
  const residentsByUnit = yield* loadResidentsByUnit(
    context,
    callers.flatMap(({ unitId }) => unitId ?? []),
  );
  return callers.map(caller => ({
    resident: findCallerResident(
      (residentsByUnit.get(caller.unitId) ?? []).filter(resident =>
        isResidentOn(resident, getToday(context)),
      ),
      caller,
    ) ?? { name: caller.residentName, unitId: caller.unitId },
    recordIds: [caller.id],
  }));
}

// By kind: a generator that returns `{ resident, recordIds? }` for each message.
const SELECTORS = {
  *bill(context, { recordIds, buildings, period }) {
    const bills = recordIds
      ? yield* loadSelection(context, 'bills', recordIds)
      : yield* findByValues(
          context,
          'bills',
          'residentId',
          (yield* loadBuildingResidents(context, buildings)).map(
            ({ id }) => id,
          ),
          { period, closedAt: null },
        );
    return yield* groupByAccount(
      context,
      bills.filter(({ status }) => status !== 'void'),
      ({ id }) => id,
    );
  },

  *receipt(context, { recordIds }) {
    const receipts = yield* loadSelection(context, 'receipts', recordIds);
    return yield* groupByAccount(context, receipts, ({ groupId }) => groupId);
  },

  *statement(context, { recordIds, buildings }) {
    if (recordIds) {
      const selected = yield* loadSelection(context, 'residents', recordIds);
      return selected.map(resident => ({ resident }));
    }
    const today = getToday(context);
    const residents = yield* loadBuildingResidents(context, buildings);
    const isOwner = each => each.isPrimary && isResidentOn(each, today);
    const closedSince = addMilliseconds(context.at, -WORKING_SET_MS);
    const bills = yield* findByValues(
      context,
      'bills',
      'residentId',
      residents.filter(each => !isOwner(each)).map(({ id }) => id),
      { or: [{ closedAt: null }, { closedAt: { gt: closedSince } }] },
    );
    const debtorIds = new Set(bills.map(({ residentId }) => residentId));
    return residents
      .filter(resident => isOwner(resident) || debtorIds.has(resident.id))
      .map(resident => ({ resident }));
  },

  *demand(context, { recordIds, buildings }) {
    const today = getToday(context);
    const accounts = yield* loadAccounts(
      context,
      yield* recordIds
        ? loadSelection(context, 'residents', recordIds)
        : loadBuildingResidents(context, buildings),
    );
    const isInArrears = ({ overdueCents, heldCents, resident }) =>
      overdueCents > heldCents && !resident.dispute;
    return accounts
      .filter(account => recordIds || isInArrears(account))
      .filter(account => getDemand(account, today).amountCents > 0)
      .map(({ resident }) => ({ resident }));
  },

  *notice(context, { recordIds, buildings }) {
    if (!recordIds) {
      return yield* selectHouseholds(context, buildings);
    }
    const [notice] = yield* loadSelection(context, 'notices', recordIds);
    return isNoticeCurrent(notice, getToday(context))
      ? yield* selectHouseholds(context, notice.buildings)
      : [];
  },

  visit: selectCallers,
  completion: selectCallers,
};

/**
 * Lists `{ residentId, addressee, email, recordIds }` for `selection`, a payload of
 * `createMailing`, in the order of their units. `email` is null for one who gets a printed sheet.
 */
export function* listRecipients(context, selection) {
  const selected = yield* SELECTORS[selection.kind](context, selection);
  const units = yield* loadByIds(
    context,
    'units',
    selected.flatMap(({ resident }) => resident.unitId ?? []),
  );
  return selected
    .map(({ resident, recordIds = [] }) => {
      const unit = units.get(resident.unitId);
      return {
        sortKey: unit?.sortKey ?? '',
        residentId: resident.id ?? null,
        addressee: joinParts(unit && formatUnitLabel(unit), resident.name),
        email: resident.email ?? null,
        recordIds,
      };
    })
    .sort(compareRecipients)
    .map(({ sortKey, ...recipient }) => recipient);
}
