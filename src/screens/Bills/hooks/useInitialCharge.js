import { toMonth } from '@estatecrew/domain/core/months.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordMap } from '../../../store/context.js';

/**
 * This month, and the item that is billed most often, so that its spelling stays the same from run to run.
 * With standing charges there is no item, since a bill of a charge's name makes the billing run skip its unit.
 */
export function useInitialCharge() {
  const { t } = useTranslation();
  const bills = useRecordMap('bills');
  const hasCharges = useRecordMap('charges').size > 0;
  const [item] = useState(() => {
    if (hasCharges) {
      return '';
    }
    const counts = new Map([[t('fees.bills.defaultItem'), 0]]);
    bills.forEach(bill =>
      counts.set(bill.item, (counts.get(bill.item) ?? 0) + 1),
    );
    return [...counts.keys()].sort(
      (first, second) => counts.get(second) - counts.get(first),
    )[0];
  });
  return { period: toMonth(useToday()), item };
}
