import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListScreen from '../../components/lists/ListScreen.js';
import { CONTENT_WIDTHS } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { openScreen } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import EmptyOrderList from './components/EmptyOrderList.js';
import OrderCard from '../../components/records/orders/OrderCard.js';
import OrderDetail from './components/OrderDetail.js';
import { useOrderBulkActions } from './hooks/useOrderBulkActions.js';
import { useOrderColumns } from './hooks/useOrderColumns.js';
import { useOrderList } from './hooks/useOrderList.js';

const renderOrder = ({ item }) => <OrderCard order={item} />;

/** The parameter `id` opens that order beside the list, or over it on a narrow screen. */
export default function OrderListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const project = useProject();
  const list = useOrderList();
  const openId = route.params?.id;
  const closeOrder = () => navigation.setParams({ id: undefined });
  const table = {
    label: t('orders.listTitle'),
    columns: useOrderColumns(),
    bulkActions: useOrderBulkActions(),
    openId,
    onOpen: ({ id }) => navigation.setParams({ id }),
    onClose: closeOrder,
  };
  if (openId && !isWide) {
    return <OrderDetail id={openId} onBack={closeOrder} />;
  }
  return (
    <View style={styles.panes}>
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
      {openId && (
        <View
          role="region"
          aria-label={t('screens.OrderDetail')}
          style={styles.detail}
        >
          <OrderDetail
            key={openId}
            id={openId}
            hasBanner={false}
            onBack={closeOrder}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: 4 },
  detail: { width: '42%', minWidth: 340, maxWidth: CONTENT_WIDTHS.normal },
});
