import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/lists/EmptyState.js';
import ListScreen from '../../../components/lists/ListScreen.js';
import OrderCard from '../../../components/records/orders/OrderCard.js';
import Button from '../../../components/ui/Button.js';
import { useListState } from '../../../hooks/lists/useListState.js';
import { useMember } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';
import { useOrderBulkActions } from '../hooks/useOrderBulkActions.js';
import { useOrderColumns } from '../hooks/useOrderColumns.js';
import { useOrderView } from '../hooks/useOrderView.js';

const CALL_BACK_ACTIONS = ['rate'];

/** The orders of one of `views`, which are its tabs, or only those of `assigneeId`. */
export default function OrderViewList({
  title,
  views,
  assigneeId,
  isCallBack,
}) {
  const { t } = useTranslation();
  const list = useListState({ tabs: views });
  const orders = useOrderView(list.tab, assigneeId);
  const isSupervised =
    isManager(useMember()) && ['overdue', 'due'].includes(list.tab);
  return (
    <ListScreen
      title={title}
      subtitle={t('orders.count', { count: orders.length })}
      list={list}
      tabs={
        views.length > 1 &&
        views.map(value => ({ value, label: t(`orders.viewTabs.${value}`) }))
      }
      data={orders}
      renderItem={({ item }) => (
        <OrderCard
          order={item}
          isSupervised={isSupervised}
          actionNames={isCallBack && CALL_BACK_ACTIONS}
        />
      )}
      table={{
        label: title,
        columns: useOrderColumns({ isCallBack }),
        bulkActions: useOrderBulkActions(),
      }}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t(`orders.emptyViews.${list.tab}`)}
        >
          <Button
            variant="link"
            label={t('orders.showAll')}
            onPress={() => openScreen('Orders')}
          />
        </EmptyState>
      }
    />
  );
}
