import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import { formatOrderNumber } from '../../utils/orderNumber.js';
import { joinParts } from '../../utils/text.js';
import CallersCard from './components/CallersCard.js';
import CostsCard from './components/CostsCard.js';
import OrderActionBar from './components/OrderActionBar.js';
import { openOrderSheet } from '../../components/records/orders/orderSheetStore.js';
import OrderSummary from './components/OrderSummary.js';
import OrderTimeline from './components/OrderTimeline.js';

export default function OrderDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="orders"
      id={route.params.id}
      title={t('screens.OrderDetail')}
    >
      {order => (
        <Screen
          title={order.title}
          subtitle={joinParts(
            formatOrderNumber(order),
            t(`orders.types.${order.type}`),
          )}
          actions={[
            {
              icon: 'ellipsis-vertical',
              label: t('common.moreActions'),
              onPress: () => openOrderSheet('menu', order),
            },
          ]}
          footer={<OrderActionBar order={order} />}
        >
          <OrderSummary order={order} />
          {order.callers.length > 0 && <CallersCard order={order} />}
          {order.costLines.length > 0 && <CostsCard order={order} />}
          <OrderTimeline events={order.events} />
        </Screen>
      )}
    </RecordLoader>
  );
}
