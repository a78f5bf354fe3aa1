import {
  canReadFees,
  FEE_ROLES,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { createPredicate, runQuery } from '@estatecrew/domain/core/query.js';
import {
  extractDigits,
  parsePhoneSearch,
} from '@estatecrew/domain/core/text.js';
import { hasMovedOut } from '@estatecrew/domain/units/payers.js';
import { residents } from '@estatecrew/domain/units/residents.js';
import { units } from '@estatecrew/domain/units/units.js';
import {
  buildLabelFilter,
  sortByLabelMatch,
} from '@estatecrew/domain/units/unitSearch.js';
import { t } from 'i18next';
import {
  findUnitLabel,
  formatResidentRole,
} from '../../../components/records/fees/feeText.js';
import { sortByValues } from '../../../components/table/columns.js';
import { pushScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

/** Matches by label only, since a name or a phone number finds the resident. */
function findUnits({ search, records, member }) {
  const { filter, sort } = units.buildListQuery({}, { member });
  const query = { filter: { ...filter, ...buildLabelFilter(search) }, sort };
  return sortByLabelMatch(runQuery(records.units.values(), query), search);
}

function describeUnit(unit, { member }) {
  const title = formatUnitLabel(unit);
  return canReadFees(member)
    ? { title, hint: joinParts(unit.ownerName, unit.ownerPhone) }
    : {
        title,
        hint: t('search.unitOrders'),
        onOpen: () => pushScreen('Orders', { search: title }),
      };
}

/** Matches by name sort first, and current residents before former ones. */
function findResidents({ search, records, today }) {
  const isListed = createPredicate(residents.buildListQuery({ search }).filter);
  const hasName = createPredicate({ name: { contains: search } });
  const digits = parsePhoneSearch(search);
  const matches = Array.from(records.residents.values()).filter(
    resident =>
      isListed(resident) ||
      (digits && extractDigits(resident.phone ?? '').includes(digits)),
  );
  return sortByValues(
    matches,
    matches.map(
      resident =>
        (hasName(resident) ? 0 : 2) + (hasMovedOut(resident, today) ? 1 : 0),
    ),
  );
}

const describeResident = (resident, { records, today }) => ({
  title: resident.name ?? t('unitResidents.unknown'),
  hint: joinParts(
    findUnitLabel(records, resident.unitId),
    formatResidentRole(resident, today),
    resident.phone,
  ),
});

export const SEARCH_SOURCES = [
  {
    entity: 'units',
    position: 10,
    icon: 'business-outline',
    tone: 'cyan',
    listScreen: 'Units',
    findMatches: findUnits,
    describeMatch: describeUnit,
  },
  {
    entity: 'residents',
    position: 20,
    roles: FEE_ROLES,
    icon: 'person-outline',
    tone: 'violet',
    listScreen: 'Units',
    findMatches: findResidents,
    describeMatch: describeResident,
  },
];
