import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../../hooks/useRecords.js';
import OrderRow from '../../../components/records/orders/OrderRow.js';

/** The orders that were reported on `run`. */
export default function RunOrders({ run }) {
  const { t } = useTranslation();
  const filter = { sourceRunId: run.id };
  useHistoryPages('orders', filter, run.status === 'done');
  const orders = useRecords('orders', { filter, sort: ['createdAt', 'id'] });
  return (
    orders.length > 0 && (
      <Card title={t('patrol.issues')} icon="warning">
        {orders.map(order => (
          <OrderRow key={order.id} order={order} hint={order.locationText} />
        ))}
      </Card>
    )
  );
}
