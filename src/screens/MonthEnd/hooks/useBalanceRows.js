import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { createComparator } from '@estatecrew/domain/core/query.js';
import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordMap } from '../../../store/context.js';

export const FIGURES = Object.keys(REPORTS.balances.figures);

export const FIGURES_BY_DIMENSION = {
  account: FIGURES,
  charge: ['billedCents', 'adjustedCents', 'netCents'],
};

const compareRows = createComparator({ sort: ['sortKey', 'id'] });

/** By dimension, the groups of a balances `report` that have a figure, each with `id`, `label` and `hint`. */
export function useBalanceRows(report) {
  const { t } = useTranslation();
  const residents = useRecordMap('residents');
  const units = useRecordMap('units');
  return useMemo(() => {
    const { account = [], charge = [] } = report?.groups ?? {};
    function describeAccount(row) {
      const resident = residents.get(row.key);
      const unit = units.get(resident?.unitId);
      return {
        ...row,
        id: row.key,
        label: unit ? formatUnitLabel(unit) : t('reports.notSynced'),
        hint: resident?.name,
        sortKey: `${unit?.sortKey} ${resident?.createdAt}`,
      };
    }
    return {
      account: account
        .filter(row => FIGURES.some(figure => row[figure] !== 0))
        .map(describeAccount)
        .sort(compareRows),
      charge: charge
        .filter(({ key }) => key)
        .map(row => ({
          ...row,
          id: row.key,
          label: row.key,
          netCents: row.billedCents + row.adjustedCents,
        })),
    };
  }, [t, report, residents, units]);
}
