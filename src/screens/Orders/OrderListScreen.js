import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FilterSheet, { listFilterLabels } from '../../components/FilterSheet.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SearchBar from '../../components/SearchBar.js';
import SegmentedTabs from '../../components/SegmentedTabs.js';
import { openScreen } from '../../navigation/navigate.js';
import { useProject } from '../../store/context.js';
import EmptyOrderList from './EmptyOrderList.js';
import OrderCard from './OrderCard.js';
import { useOrderList } from './useOrderList.js';

const renderOrder = ({ item }) => <OrderCard order={item} />;

export default function OrderListScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const list = useOrderList();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterLabels = listFilterLabels(list.filters, list.filterValues);
  return (
    <Screen
      title={t('orders.listTitle')}
      subtitle={filterLabels.join(' · ') || project.name}
      scrolls={false}
      actions={[
        {
          icon: filterLabels.length > 0 ? 'funnel' : 'filter',
          label: t('common.filters'),
          onPress: () => setIsFilterOpen(true),
        },
      ]}
      addAction={{
        label: t('screens.NewOrder'),
        onPress: () => openScreen('NewOrder'),
      }}
    >
      <RecordList
        data={list.orders}
        history={list.history}
        renderItem={renderOrder}
        empty={<EmptyOrderList list={list} />}
        header={
          <>
            <SearchBar
              value={list.search}
              onChange={list.setSearch}
              placeholder={t('orders.searchPlaceholder')}
            />
            <SegmentedTabs
              options={list.tabs}
              value={list.tab}
              onChange={list.setTab}
            />
          </>
        }
      />
      {isFilterOpen && (
        <FilterSheet
          filters={list.filters}
          values={list.filterValues}
          onChange={list.setFilterValues}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
