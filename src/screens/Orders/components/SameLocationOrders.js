import { runQuery } from '@estatecrew/domain/core/query.js';
import { isSameLocation } from '@estatecrew/domain/orders/locations.js';
import { OPEN_STATUSES } from '@estatecrew/domain/orders/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Note from '../../../components/ui/Note.js';
import { useRecords } from '../../../hooks/useRecords.js';
import OrderRow from '../../../components/records/orders/OrderRow.js';

const MAX_ROW_COUNT = 3;

export default function SameLocationOrders({
  values: { locationText, deviceId, unitId },
}) {
  const { t } = useTranslation();
  const openOrders = useRecords('orders', {
    filter: { status: { in: OPEN_STATUSES } },
  });
  const matches = useMemo(
    () =>
      runQuery(
        openOrders.filter(order =>
          isSameLocation(order, { locationText, deviceId, unitId }),
        ),
        { sort: ['createdAt', 'id'], isDescending: true },
      ),
    [openOrders, locationText, deviceId, unitId],
  );
  return (
    matches.length > 0 && (
      <Note
        role="status"
        text={t('orders.sameLocation', { count: matches.length })}
      >
        {matches.slice(0, MAX_ROW_COUNT).map(order => (
          <OrderRow key={order.id} order={order} hint={order.locationText} />
        ))}
      </Note>
    )
  );
}
