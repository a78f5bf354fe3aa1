import { isManager } from '@estatecrew/domain/core/roles.js';
import { ORDER_VIEWS } from '@estatecrew/domain/orders/views.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/lists/EmptyState.js';
import RecordList from '../../components/lists/RecordList.js';
import Screen from '../../components/layout/Screen.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember } from '../../store/context.js';
import OrderCard from '../../components/records/orders/OrderCard.js';
import { useOrderView } from './hooks/useOrderView.js';

/** The orders behind a Home counter. */
export default function OrderViewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const view = ORDER_VIEWS.includes(params.view) ? params.view : 'mine';
  const orders = useOrderView(view);
  const isSupervised = isManager(useMember()) && view === 'overdue';
  return (
    <Screen
      title={t(`orders.views.${view}`)}
      subtitle={t('orders.count', { count: orders.length })}
      scrolls={false}
      width="wide"
    >
      <RecordList
        isGrid
        data={orders}
        renderItem={({ item }) => (
          <OrderCard order={item} isSupervised={isSupervised} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t(`orders.emptyViews.${view}`)}
          >
            <Button
              variant="link"
              label={t('orders.showAll')}
              onPress={() => openScreen('Orders')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
