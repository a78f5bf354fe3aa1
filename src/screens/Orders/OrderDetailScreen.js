import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import { formatOrderNumber } from '../../utils/orderNumber.js';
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
          title={formatOrderNumber(order)}
          subtitle={t(`orders.types.${order.type}`)}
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
          <OrderTimeline events={order.events} />
        </Screen>
      )}
    </RecordLoader>
  );
}
