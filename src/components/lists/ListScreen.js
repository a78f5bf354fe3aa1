import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/theme.js';
import { useExport } from '../../hooks/lists/useExport.js';
import { usePane } from '../../hooks/lists/usePane.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { joinParts } from '../../utils/text.js';
import FilterSheet, { listFilterLabels } from '../sheets/FilterSheet.js';
import FilterChips from './FilterChips.js';
import NoMatches from './NoMatches.js';
import RecordList from './RecordList.js';
import Screen from '../layout/Screen.js';
import SearchBar from './SearchBar.js';
import SegmentedTabs from '../ui/SegmentedTabs.js';
import RecordTable from '../table/RecordTable.js';

/**
 * A Screen with search, tabs, filters and export over `data`. It shows cards or, on
 * a wide screen, a RecordTable with the props in `table`, beside the screen's `pane`.
 *
 * - `list` comes from useListState. `filters` are FilterSheet's, and `tabs` SegmentedTabs'.
 * - `exportProps` are ExportSheet's; its `parameters` default to the list's.
 * - Without `searchPlaceholder`, `tabs`, `filters` or `exportProps`, that control is omitted.
 * - `header` is rendered above the controls, and `extraControls` after them.
 * - `cardListProps` go to RecordList.
 * - `noMatches` replaces `empty` while a search or filter is set.
 */
export default function ListScreen({
  list,
  filters,
  tabs,
  searchPlaceholder,
  exportProps,
  header,
  extraControls,
  data,
  history,
  renderItem,
  cardListProps,
  table,
  empty,
  noMatches = <NoMatches />,
  subtitle,
  actions = [],
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { exportAction, exportSheet } = useExport({
    parameters: list.parameters,
    ...exportProps,
  });
  const { pane, tableProps } = usePane();
  if (pane && !isWide) {
    return pane;
  }
  const hasTable = isWide && table;
  const hasFilters = filters && Object.values(list.filterValues).some(Boolean);
  const filterAction = filters && {
    icon: hasFilters ? 'funnel' : 'filter',
    label: t('common.filters'),
    onPress: () => setIsFilterOpen(true),
  };
  const filterProps = {
    filters,
    values: list.filterValues,
    onChange: list.setFilterValues,
  };
  const listProps = {
    data,
    history,
    empty: hasFilters || list.parameters.search ? noMatches : empty,
  };
  const hasControls = Boolean(
    searchPlaceholder || tabs || (isWide && filters) || extraControls,
  );
  const controls = (hasControls || header) && (
    <>
      {header}
      {hasControls && (
        <View style={[styles.controls, isWide && styles.wideControls]}>
          {searchPlaceholder && (
            <View style={isWide && styles.search}>
              <SearchBar
                value={list.search}
                onChange={list.setSearch}
                placeholder={searchPlaceholder}
              />
            </View>
          )}
          {tabs && (
            <View style={isWide && styles.tabs}>
              <SegmentedTabs
                options={tabs}
                value={list.tab}
                onChange={list.setTab}
              />
            </View>
          )}
          {isWide && filters && <FilterChips {...filterProps} />}
          {extraControls && (
            <View style={styles.extraControls}>{extraControls}</View>
          )}
        </View>
      )}
    </>
  );
  return (
    <Screen
      width={hasTable ? 'table' : 'wide'}
      {...screenProps}
      scrolls={false}
      subtitle={joinParts(
        ...listFilterLabels((!isWide && filters) || [], list.filterValues),
        subtitle,
      )}
      actions={[
        ...actions,
        exportProps && exportAction,
        !isWide && filterAction,
      ]}
    >
      {hasTable ? (
        <View style={styles.panes}>
          <View style={styles.tablePage}>
            {controls}
            <RecordTable
              // Another set of rows starts at its top, with nothing selected.
              key={JSON.stringify([list.tab, list.parameters])}
              sort={list.sort}
              onSort={list.setSort}
              {...listProps}
              {...tableProps}
              {...table}
            />
          </View>
          {pane}
        </View>
      ) : (
        <RecordList
          header={controls}
          renderItem={renderItem}
          {...listProps}
          {...cardListProps}
        />
      )}
      {isFilterOpen && (
        <FilterSheet {...filterProps} onClose={() => setIsFilterOpen(false)} />
      )}
      {exportSheet}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    gap: GAP,
    padding: PAGE_PADDING,
    paddingTop: GAP,
  },
  tablePage: { flex: 1, gap: GAP },
  controls: { gap: GAP },
  wideControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    alignItems: 'center',
  },
  search: { flexGrow: 3, flexBasis: 190 },
  tabs: { flexShrink: 1 },
  extraControls: { width: '100%' },
});
