import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

/** The parameters of useAssigneeOptions for an order of `type`. */
export function useOrderAssignees(type) {
  const { t } = useTranslation();
  const member = useMember();
  // Other roles receive only some of the orders, so their counts would be too low.
  const readsAllOrders = member && hasAnyRole(member, ['service']);
  const openOrders = useRecords('orders', {
    filter: { closedAt: null, status: { in: OPEN_STATUSES } },
  });
  return {
    preferredRole: type === 'complaint' ? 'service' : 'repair',
    describeWorkload: userId =>
      readsAllOrders &&
      t('orders.openCount', {
        count: openOrders.filter(order => order.assigneeId === userId).length,
      }),
  };
}
