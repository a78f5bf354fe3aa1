import { useTranslation } from 'react-i18next';
import RecordLoader from '../../../components/layout/RecordLoader.js';
import Screen from '../../../components/layout/Screen.js';
import { formatOrderNumber } from '../../../utils/orderNumber.js';
import OrderActionBar from './OrderActionBar.js';
import { openOrderSheet } from '../../../components/records/orders/orderSheetStore.js';
import OrderSummary from './OrderSummary.js';
import OrderTimeline from './OrderTimeline.js';

/** The order `id` with its header and action bar. It fills its parent; other props go to Screen. */
export default function OrderDetail({ id, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="orders"
      id={id}
      title={t('screens.OrderDetail')}
      {...screenProps}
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
          {...screenProps}
        >
          <OrderSummary order={order} />
          <OrderTimeline events={order.events} />
        </Screen>
      )}
    </RecordLoader>
  );
}
