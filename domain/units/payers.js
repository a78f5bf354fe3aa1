import { getMonthEnd } from '../core/months.js';
import { createComparator } from '../core/query.js';
import { getEarliest, getLatest } from '../core/time.js';
import { findByValues, groupByField } from '../ledger/lookups.js';

const compareCreation = createComparator({ sort: ['createdAt', 'id'] });

const getTenureKey = ({ fromDate, toDate }) =>
  `${fromDate ?? '0'} ${toDate ?? '9'}`;

/** Orders residents by `fromDate`, then by `toDate`. */
export function compareTenures(first, second) {
  const [firstKey, secondKey] = [first, second].map(getTenureKey);
  if (firstKey === secondKey) {
    return compareCreation(first, second);
  }
  return firstKey < secondKey ? -1 : 1;
}

export const hasMovedOut = ({ toDate }, date) =>
  toDate !== null && toDate < date;

export const isResidentOn = (resident, date) =>
  (resident.fromDate ?? date) <= date && !hasMovedOut(resident, date);

/** The successive billed owners among one unit's `residents`, earliest first. */
export const listPrimaryOwners = residents =>
  residents.filter(({ isPrimary }) => isPrimary).sort(compareTenures);

/**
 * The one of a unit's `residents` who pays on `date` what `role` owes: the tenant of longest
 * standing, or else the owner. The first owner also pays for any earlier date.
 */
export const getPayer = (residents, date, role = 'owner') =>
  (role === 'tenant' &&
    residents
      .filter(each => each.role === role && isResidentOn(each, date))
      .sort(compareTenures)[0]) ||
  listPrimaryOwners(residents).find(owner => !hasMovedOut(owner, date));

/** The owner on the day of `period` that is nearest to `today`. */
export const getPeriodOwner = (residents, period, today) =>
  getPayer(
    residents,
    getEarliest(getLatest(today, `${period}-01`), getMonthEnd(period)),
  );

/** Returns a Map from each of `unitIds` to all its residents, former ones included. */
export function* loadResidentsByUnit(context, unitIds) {
  return groupByField(
    yield* findByValues(context, 'residents', 'unitId', unitIds),
    'unitId',
  );
}

/** As `getPayer`, and reads the unit's residents. */
export function* findPayer({ records }, unitId, date, role) {
  const residents = yield* records.find('residents', { filter: { unitId } });
  return getPayer(residents, date, role);
}
