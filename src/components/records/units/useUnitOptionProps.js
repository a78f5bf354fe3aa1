import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { createPredicate } from '@estatecrew/domain/core/query.js';
import {
  buildUnitFilter,
  sortByLabelMatch,
} from '@estatecrew/domain/units/unitSearch.js';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

/** Compiles each search once, although it is called for every option. */
function createUnitMatcher(member) {
  const predicates = new Map();
  return ({ unit }, search) => {
    if (!predicates.has(search)) {
      predicates.set(search, createPredicate(buildUnitFilter(search, member)));
    }
    return Boolean(unit) && predicates.get(search)(unit);
  };
}

/** The OptionSheet props that offer the current units, and `selectedId` even if it is archived. */
export function useUnitOptionProps(selectedId) {
  const units = useRecords('units', {
    filter: { or: [{ archivedAt: null }, { id: selectedId ?? null }] },
    sort: ['sortKey'],
  });
  return {
    options: useMemo(
      () =>
        units.map(unit => ({
          value: unit.id,
          label: formatUnitLabel(unit),
          hint: unit.ownerName,
          unit,
        })),
      [units],
    ),
    matchesSearch: createUnitMatcher(useMember()),
    sortMatches: (matches, search) =>
      sortByLabelMatch(matches, search, ({ unit }) => unit),
  };
}
