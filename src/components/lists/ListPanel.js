import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import RecordTable from '../table/RecordTable.js';
import RecordList from './RecordList.js';

/** Fills its parent with `children` above `data`: cards or, on a wide screen, a RecordTable with the props in `table`, beside `pane`. */
export default function ListPanel({
  table,
  tableKey,
  pane,
  renderItem,
  onRefresh,
  children,
  ...listProps
}) {
  const [sort, setSort] = useState();
  const header = <View style={styles.header}>{children}</View>;
  return useIsWide() ? (
    <View style={styles.page}>
      {header}
      <View style={styles.panes}>
        <RecordTable
          key={tableKey}
          {...listProps}
          {...table}
          sort={sort}
          onSort={setSort}
        />
        {pane}
      </View>
    </View>
  ) : (
    <RecordList
      {...listProps}
      header={header}
      renderItem={renderItem}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: GAP, padding: PAGE_PADDING, paddingTop: GAP },
  panes: { flex: 1, flexDirection: 'row', gap: GAP },
  header: { gap: GAP },
});
