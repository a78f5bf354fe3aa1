import { canManageFees } from '@estatecrew/domain/billing/rules.js';
import {
  listCollectionTasks,
  selectTasks,
} from '@estatecrew/domain/payments/collectionTasks.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import NoMatches from '../../components/lists/NoMatches.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember, useProject, useRecordMap } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import CollectionTaskCard from './components/CollectionTaskCard.js';
import PaymentSheet from '../../components/records/fees/PaymentSheet.js';
import VisitSheet from '../../components/records/fees/VisitSheet.js';

const SCOPES = ['mine', 'unassigned', 'all'];
const SHORTCUTS = [
  { screen: 'Receipts', icon: 'receipt', tone: 'blue' },
  { screen: 'Handover', icon: 'cash', tone: 'green' },
  { screen: 'Units', icon: 'business', tone: 'cyan' },
];

// It is not rendered again when a sheet opens or closes.
const TaskList = memo(function TaskList({ onOpenSheet }) {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const units = useRecords('units', { sort: ['sortKey'] });
  const bills = useRecordMap('bills');
  const visits = useRecordMap('visits');
  const allTasks = useMemo(
    () => listCollectionTasks(units, bills.values(), visits.values()),
    [units, bills, visits],
  );
  const [defaultTab] = useState(() =>
    canManageFees(member) ||
    selectTasks(allTasks, member, { scope: 'mine' }).length === 0
      ? 'all'
      : 'mine',
  );
  const list = useListState({ tabs: SCOPES, defaultTab });
  const { tab: scope, search } = list;
  const tasks = useMemo(
    () => selectTasks(allTasks, member, { scope, search }),
    [allTasks, member, scope, search],
  );
  const renderTask = useCallback(
    ({ item }) => <CollectionTaskCard task={item} onOpenSheet={onOpenSheet} />,
    [onOpenSheet],
  );

  return (
    <ListScreen
      title={t('screens.Collection')}
      subtitle={t('fees.collection.summary', {
        count: tasks.length,
        amount: formatAmount(
          sumCents(tasks, task => task.balanceCents),
          project,
        ),
      })}
      actions={[
        {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => onOpenSheet({ name: 'menu' }),
        },
      ]}
      list={list}
      searchPlaceholder={t('fees.units.search')}
      // A search covers every scope.
      tabs={
        !list.parameters.search &&
        SCOPES.map(value => ({
          value,
          label: t(`fees.collection.scopes.${value}`),
        }))
      }
      data={tasks}
      noMatches={<NoMatches hint={t('fees.collection.noMatchesHint')} />}
      empty={
        <EmptyState
          icon="wallet-outline"
          title={t('fees.collection.empty')}
          hint={t('fees.collection.emptyHint')}
        />
      }
      renderItem={renderTask}
    />
  );
});

export default function CollectionScreen() {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  return (
    <>
      <TaskList onOpenSheet={setSheet} />
      {sheet?.name === 'payment' && (
        <PaymentSheet unit={sheet.unit} onClose={closeSheet} />
      )}
      {sheet?.name === 'visit' && (
        <VisitSheet unit={sheet.unit} onClose={closeSheet} />
      )}
      {sheet?.name === 'menu' && (
        <ActionSheet
          onClose={closeSheet}
          actions={SHORTCUTS.map(({ screen, ...action }) => ({
            ...action,
            title: t(`screens.${screen}`),
            hint: t(`fees.collection.shortcutHints.${screen}`),
            onPress: () => openScreen(screen),
          }))}
        />
      )}
    </>
  );
}
