import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/lists/EmptyState.js';
import ListPanel from '../../../components/lists/ListPanel.js';
import { useLocalPane } from '../../../hooks/lists/useLocalPane.js';
import { useBankLines } from '../hooks/useBankLines.js';
import { useLineTable } from '../hooks/useLineTable.js';
import { useLineText } from '../hooks/useLineText.js';
import ImportButton from './ImportButton.js';
import LineCard from './LineCard.js';
import LineControls from './LineControls.js';

/** The lines of a bank file, by group. It fills its parent and scrolls by itself, on a phone with `header`. */
export default function BankStep({ header }) {
  const { t } = useTranslation();
  const list = useBankLines();
  const [status, setStatus] = useState();
  const { pane, tableProps } = useLocalPane('BankLine');
  const lineText = useLineText();
  const table = useLineTable(lineText, tableProps.onOpen);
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
  return (
    <ListPanel
      {...listProps}
      table={{ ...table, ...tableProps }}
      tableKey={`${list.statement?.id} ${status}`}
      pane={pane}
      renderItem={({ item }) => <LineCard line={item} lineText={lineText} />}
    >
      {header}
      {hasFiles && (
        <LineControls list={list} status={status} onStatusChange={setStatus} />
      )}
    </ListPanel>
  );
}
