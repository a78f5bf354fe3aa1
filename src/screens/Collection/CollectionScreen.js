import { canManageFees, FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '@estatecrew/domain/core/fields.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  selectTasks,
  TASK_STATES,
} from '@estatecrew/domain/payments/collectionTasks.js';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import NoMatches from '../../components/lists/NoMatches.js';
import PaymentSheet from '../../components/records/payments/PaymentSheet.js';
import { useCollectionTasks } from '../../components/records/fees/useCollectionTasks.js';
import VisitSheet from '../../components/records/fees/VisitSheet.js';
import NewMailingSheet from '../../components/records/mail/NewMailingSheet.js';
import { useBuildingOptions } from '../../components/records/units/useBuildingOptions.js';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useStaffFilterOptions } from '../../hooks/lists/useStaffFilterOptions.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useToday } from '../../hooks/useToday.js';
import { useMember, useProject } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';
import { openScreen } from '../../utils/navigate.js';
import CollectionTaskCard from './components/CollectionTaskCard.js';
import InstructionsSheet from './components/InstructionsSheet.js';
import { useCollectionTable } from './hooks/useCollectionTable.js';

const SCOPES = ['mine', 'unassigned', 'all'];
const SHORTCUTS = [
  { screen: 'Receipts', icon: 'receipt', tone: 'blue' },
  { screen: 'Handover', icon: 'cash', tone: 'green' },
  { screen: 'Units', icon: 'business', tone: 'cyan' },
];
const listSchema = defineObjectField({
  state: defineEnumField(Object.keys(TASK_STATES)),
  building: defineTextField(60),
  collectorId: defineIdField(),
});

function useFilters() {
  const { t } = useTranslation();
  return [
    {
      name: 'state',
      label: t('fees.fields.status'),
      options: Object.keys(TASK_STATES).map(value => ({
        value,
        label: t(`fees.collection.states.${value}`),
      })),
    },
    {
      name: 'building',
      label: t('fees.fields.building'),
      options: useBuildingOptions(),
    },
    {
      name: 'collectorId',
      label: t('fees.fields.collector'),
      options: useStaffFilterOptions({ roles: FEE_ROLES }),
    },
  ];
}

// It is not rendered again when a sheet opens or closes.
const TaskList = memo(function TaskList({ onOpenSheet }) {
  const { t } = useTranslation();
  const member = useMember();
  const project = useProject();
  const today = useToday();
  const isWide = useIsWide();
  const allTasks = useCollectionTasks();
  const [defaultTab] = useState(() =>
    canManageFees(member) ||
    selectTasks(allTasks, member, today, { scope: 'mine' }).length === 0
      ? 'all'
      : 'mine',
  );
  const list = useListState({
    entity: { listSchema },
    filterNames: Object.keys(listSchema.fields),
    tabs: SCOPES,
    defaultTab,
  });
  const selectionText = JSON.stringify({ scope: list.tab, ...list.parameters });
  const tasks = useMemo(
    () => selectTasks(allTasks, member, today, JSON.parse(selectionText)),
    [allTasks, member, today, selectionText],
  );
  const renderTask = useCallback(
    ({ item }) => (
      <CollectionTaskCard task={item} today={today} onOpenSheet={onOpenSheet} />
    ),
    [today, onOpenSheet],
  );
  const filters = useFilters();
  // A search covers every scope and filter.
  const isSearching = Boolean(list.parameters.search);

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
        !isWide && {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => onOpenSheet({ name: 'menu' }),
        },
        isWide && {
          icon: 'mail-outline',
          label: t('mail.sendDemands'),
          onPress: () => onOpenSheet({ name: 'mail' }),
        },
        isWide &&
          canManageFees(member) && {
            icon: 'card-outline',
            label: t('commands.setPaymentInstructions'),
            onPress: () => onOpenSheet({ name: 'instructions' }),
          },
      ]}
      list={list}
      searchPlaceholder={t('fees.units.search')}
      filters={isSearching ? undefined : filters}
      tabs={
        !isSearching &&
        SCOPES.map(value => ({
          value,
          label: t(`fees.collection.scopes.${value}`),
        }))
      }
      data={tasks}
      table={useCollectionTable()}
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
  const canManage = canManageFees(useMember());
  const [{ name, ...sheetProps }, setSheet] = useState({});
  const closeSheet = () => setSheet({});
  return (
    <>
      <TaskList onOpenSheet={setSheet} />
      {name === 'payment' && (
        <PaymentSheet {...sheetProps} onClose={closeSheet} />
      )}
      {name === 'visit' && <VisitSheet {...sheetProps} onClose={closeSheet} />}
      {name === 'instructions' && <InstructionsSheet onClose={closeSheet} />}
      {name === 'mail' && (
        <NewMailingSheet kind="demand" onClose={closeSheet} />
      )}
      {name === 'menu' && (
        <ActionSheet
          onClose={closeSheet}
          actions={[
            ...SHORTCUTS.map(({ screen, ...action }) => ({
              ...action,
              title: t(`screens.${screen}`),
              hint: t(`fees.collection.shortcutHints.${screen}`),
              onPress: () => openScreen(screen),
            })),
            canManage && {
              icon: 'card',
              tone: 'violet',
              title: t('commands.setPaymentInstructions'),
              hint: t('fees.notice.instructionsHint'),
              onPress: () => setSheet({ name: 'instructions' }),
            },
          ]}
        />
      )}
    </>
  );
}
