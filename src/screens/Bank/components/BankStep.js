import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Pane from '../../../components/layout/Pane.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import RecordList from '../../../components/lists/RecordList.js';
import RecordTable from '../../../components/table/RecordTable.js';
import { GAP, PAGE_PADDING } from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useBankLines } from '../hooks/useBankLines.js';
import { useLineTable } from '../hooks/useLineTable.js';
import { useLineText } from '../hooks/useLineText.js';
import ImportButton from './ImportButton.js';
import LineCard from './LineCard.js';
import LineControls from './LineControls.js';

/** The lines of a bank file, by group. It fills its parent and scrolls by itself, on a phone with `header`. */
export default function BankStep({ header }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const list = useBankLines();
  const [status, setStatus] = useState();
  const [sort, setSort] = useState();
  const [openId, setOpenId] = useState();
  const openLine = useCallback(({ id }) => setOpenId(id), []);
  const closeLine = useCallback(() => setOpenId(undefined), []);
  const lineText = useLineText();
  const table = useLineTable(lineText, openLine);
  const lines = useMemo(
    () => list.lines.filter(line => !status || line.status === status),
    [list.lines, status],
  );
  const hasFiles = list.statements.length > 0;
  const listProps = {
    data: lines,
    history: list.history,
    empty: hasFiles ? (
      <EmptyState icon="checkmark-done-outline" title={t('bank.emptyGroup')} />
    ) : (
      <EmptyState
        icon="card-outline"
        title={t('bank.step.noFile')}
        hint={t('bank.emptyHint')}
      >
        <ImportButton />
      </EmptyState>
    ),
  };
  const controls = (
    <View style={styles.controls}>
      {header}
      {hasFiles && (
        <LineControls list={list} status={status} onStatusChange={setStatus} />
      )}
    </View>
  );
  return isWide ? (
    <View style={styles.page}>
      {controls}
      <View style={styles.panes}>
        <RecordTable
          key={`${list.statement?.id} ${status}`}
          {...listProps}
          {...table}
          sort={sort}
          onSort={setSort}
          openId={openId}
          onClose={closeLine}
        />
        {openId && (
          <Pane screenName="BankLine" id={openId} onClose={closeLine} />
        )}
      </View>
    </View>
  ) : (
    <RecordList
      {...listProps}
      header={controls}
      renderItem={({ item }) => <LineCard line={item} lineText={lineText} />}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: GAP, padding: PAGE_PADDING, paddingTop: GAP },
  controls: { gap: GAP },
  panes: { flex: 1, flexDirection: 'row', gap: GAP },
});
