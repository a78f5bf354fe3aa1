import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';

/** The parameters of useAssigneeOptions for an order of `type`. */
export function useOrderAssignees(type) {
  const { t } = useTranslation();
  const openOrders = useRecords('orders', {
    filter: { closedAt: null, status: { in: OPEN_STATUSES } },
  });
  return {
    preferredRole: type === 'complaint' ? 'service' : 'repair',
    describeWorkload: userId =>
      t('orders.openCount', {
        count: openOrders.filter(order => order.assigneeId === userId).length,
      }),
  };
}
