import { createPredicate } from '@estatecrew/domain/core/query.js';
import { buildSupervisionFilter } from '@estatecrew/domain/orders/rules.js';
import { useDeadlineTime } from '../../../components/records/orders/useDeadlineTime.js';
import { useOrderView } from './useOrderView.js';

/** The orders on hold that the Supervision board does not already list by their deadline. */
export function useWaitingOrders() {
  const isSupervised = createPredicate(
    buildSupervisionFilter(useDeadlineTime()),
  );
  return useOrderView('waiting').filter(order => !isSupervised(order));
}
