import { ORDER_VIEWS } from '@estatecrew/domain/orders/views.js';
import { useTranslation } from 'react-i18next';
import OrderViewList from './components/OrderViewList.js';

/** The orders behind a Home counter. */
export default function OrderViewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const view = ORDER_VIEWS.includes(params.view) ? params.view : 'mine';
  return <OrderViewList title={t(`orders.views.${view}`)} views={[view]} />;
}
