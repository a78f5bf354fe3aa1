import {
  buildItemOrder,
  findItemOrder,
} from '@estatecrew/domain/checks/itemOrders.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import ListRow from '../../../components/lists/ListRow.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { useRecord } from '../../../store/context.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import OrderStatusBadge from '../../../components/records/orders/OrderStatusBadge.js';

/** The item's order with its current status or, given a `failedAnswer`, the button that raises it. */
export default function ItemOrder({ task, item, failedAnswer }) {
  const { t } = useTranslation();
  const link = findItemOrder(task, item.id);
  const order = useRecord('orders', link?.orderId) ?? link;
  const device = useRecord('devices', task.deviceId);
  const orderKind = task.kind === 'quality' ? 'rectify' : 'repair';

  function openNewOrder() {
    const entries = Object.entries(
      buildItemOrder(task, item, failedAnswer, device),
    )
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, text]) => text);
    openScreen('NewOrder', Object.fromEntries(entries));
  }

  if (link) {
    return (
      <ListRow
        isFilled
        title={t(`checks.itemOrder.${orderKind}`)}
        hint={formatOrderNumber(order)}
        accessory={<OrderStatusBadge status={order.status} />}
        onPress={() => openRecord('orders', link.orderId)}
      />
    );
  }
  return (
    failedAnswer && (
      <Button
        variant="pill"
        icon="construct-outline"
        tone="blue"
        label={t(`checks.createOrder.${orderKind}`)}
        onPress={openNewOrder}
      />
    )
  );
}
