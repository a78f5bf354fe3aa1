import OrderStatusBadge from '../../../components/records/orders/OrderStatusBadge.js';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import { formatLocation } from '../../../components/records/orders/orderText.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import { joinParts } from '../../../utils/text.js';

export const SEARCH_SOURCES = [
  {
    entity: 'orders',
    position: 40,
    icon: 'clipboard-outline',
    tone: 'blue',
    listScreen: 'Orders',
    hasHistory: true,
    describeMatch: (order, { records }) => ({
      title: order.title,
      hint: joinParts(
        formatOrderNumber(order),
        findUnitLabel(records, order.unitId) ??
          formatLocation(order, records.areas.get(order.areaId)),
        order.residentName,
      ),
      accessory: <OrderStatusBadge status={order.status} />,
    }),
  },
];
