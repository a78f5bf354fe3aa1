import { addMonths } from '@estatecrew/domain/core/months.js';
import { BILL_STATUSES, FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaffFilterOptions } from '../../../hooks/lists/useStaffFilterOptions.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordMap } from '../../../store/context.js';
import { formatShortMonth } from '../../../utils/dates.js';
import { useBuildingOptions } from '../../../components/records/units/useBuildingOptions.js';

const RECENT_MONTH_COUNT = 6;

/** The FilterSheet filters of the bill list. Periods are the recent months and those of the known bills. */
export function useBillFilters() {
  const { t } = useTranslation();
  const today = useToday();
  const bills = useRecordMap('bills');
  const periods = useMemo(() => {
    const recentPeriods = Array.from(
      { length: RECENT_MONTH_COUNT },
      (_value, index) => addMonths(today, -index),
    );
    const knownPeriods = new Set(recentPeriods);
    bills.forEach(bill => knownPeriods.add(bill.period));
    return [...knownPeriods].sort().reverse();
  }, [bills, today]);
  return [
    {
      name: 'status',
      label: t('fees.fields.status'),
      options: BILL_STATUSES.map(value => ({
        value,
        label: t(`fees.statuses.${value}`),
      })),
    },
    {
      name: 'period',
      label: t('fees.fields.period'),
      options: periods.map(value => ({
        value,
        label: formatShortMonth(value),
      })),
    },
    {
      name: 'building',
      label: t('fees.fields.building'),
      options: useBuildingOptions(),
    },
    {
      name: 'collectorId',
      label: t('fees.fields.collector'),
      options: useStaffFilterOptions({ roles: FEE_ROLES }),
    },
  ];
}
