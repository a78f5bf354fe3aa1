import ListRow from '../../lists/ListRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import OrderStatusBadge from './OrderStatusBadge.js';

/** An order as one row of a card, which opens it. `hint` replaces its creation time. */
export default function OrderRow({ order, hint, ...rowProps }) {
  const { timeZone } = useProject();
  return (
    <ListRow
      wraps
      title={order.title}
      hint={`${formatOrderNumber(order)} · ${hint ?? formatDateTime(order.createdAt, timeZone)}`}
      accessory={<OrderStatusBadge status={order.status} />}
      onPress={() => openRecord('orders', order.id)}
      {...rowProps}
    />
  );
}
