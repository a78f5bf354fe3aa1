import { listCollectionTasks } from '@estatecrew/domain/payments/collectionTasks.js';
import { useMemo } from 'react';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordMap } from '../../../store/context.js';

/** Every account with open bills, as `listCollectionTasks` gives them. */
export function useCollectionTasks() {
  const units = useRecordMap('units');
  const residents = useRecordMap('residents');
  const bills = useRecordMap('bills');
  const credits = useRecordMap('credits');
  const paymentExceptions = useRecordMap('paymentExceptions');
  const visits = useRecordMap('visits');
  const today = useToday();
  return useMemo(
    () =>
      listCollectionTasks(
        { units, residents, bills, credits, paymentExceptions, visits },
        today,
      ),
    [units, residents, bills, credits, paymentExceptions, visits, today],
  );
}
