import { useTranslation } from 'react-i18next';
import ListScreen from '../../components/lists/ListScreen.js';
import { openScreen } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import EmptyOrderList from './components/EmptyOrderList.js';
import OrderCard from '../../components/records/orders/OrderCard.js';
import { useOrderBulkActions } from './hooks/useOrderBulkActions.js';
import { useOrderColumns } from './hooks/useOrderColumns.js';
import { useOrderList } from './hooks/useOrderList.js';

const renderOrder = ({ item }) => <OrderCard order={item} />;

export default function OrderListScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const list = useOrderList();
  const table = {
    label: t('orders.listTitle'),
    columns: useOrderColumns(),
    bulkActions: useOrderBulkActions(),
  };
  return (
    <ListScreen
      title={t('orders.listTitle')}
      subtitle={project.name}
      list={list}
      tabs={list.tabs}
      filters={list.filters}
      searchPlaceholder={t('orders.searchPlaceholder')}
      exportProps={{ entity: 'orders' }}
      data={list.orders}
      history={list.history}
      renderItem={renderOrder}
      table={table}
      empty={<EmptyOrderList list={list} />}
      noMatches={<EmptyOrderList list={list} />}
      addAction={{
        label: t('screens.NewOrder'),
        onPress: () => openScreen('NewOrder'),
      }}
    />
  );
}
