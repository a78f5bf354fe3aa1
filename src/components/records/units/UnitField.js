import { createPredicate } from '@estatecrew/domain/core/query.js';
import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import {
  buildUnitFilter,
  sortByLabelMatch,
} from '@estatecrew/domain/units/unitSearch.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField from '../../forms/SelectField.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

/** Picks a unit into the form's `unitId`, with the search of the unit list. */
export default function UnitField(props) {
  const { t } = useTranslation();
  const units = useRecords('units', {
    filter: {
      or: [
        { archivedAt: null },
        { id: props.form.values[props.name ?? 'unitId'] ?? null },
      ],
    },
    sort: ['sortKey'],
  });
  const options = useMemo(
    () =>
      units.map(unit => ({
        value: unit.id,
        label: formatUnitLabel(unit),
        hint: unit.ownerName,
        unit,
      })),
    [units],
  );
  return (
    <SelectField
      name="unitId"
      label={t('fees.fields.unit')}
      options={options}
      matchesSearch={createUnitMatcher(useMember())}
      sortMatches={(matches, search) =>
        sortByLabelMatch(matches, search, ({ unit }) => unit)
      }
      {...props}
    />
  );
}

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
