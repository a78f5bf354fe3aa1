import { checkTasks } from '@estatecrew/domain/checks/entities.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useStaffFilterOptions } from '../../hooks/lists/useStaffFilterOptions.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import { SCREEN_KINDS } from '../../components/records/checks/appearance.js';
import CheckCard from './components/CheckCard.js';
import { useCheckTable } from './hooks/useCheckTable.js';
import { TASK_TABS, useTaskList } from './hooks/useTaskList.js';

const COLUMN_NAMES = [
  'name',
  'subject',
  'person',
  'dueDate',
  'passRate',
  'status',
];

const renderTask = ({ item }) => <CheckCard item={item} />;

/** Lists the kind that the screen's name stands for, or every kind. */
export default function TaskListScreen({ route }) {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const kind = SCREEN_KINDS[route.name];
  // Five tabs do not fit a compact screen, where All still lists the missed tasks.
  const tabs = useIsCompact()
    ? TASK_TABS.filter(name => name !== 'missed')
    : TASK_TABS;
  const list = useListState({
    entity: checkTasks,
    filterNames: ['assigneeId', 'areaId'],
    tabs,
  });
  const isWide = useIsWide();
  const { tab } = list;
  const { entries, parameters, counts, history } = useTaskList(tab, {
    ...list.parameters,
    kind,
  });
  const filters = [
    {
      name: 'assigneeId',
      label: t('checks.fields.assigneeId'),
      options: useStaffFilterOptions(),
    },
    {
      name: 'areaId',
      label: t('checks.fields.areaId'),
      options: useAreaOptions(),
    },
  ];
  return (
    <ListScreen
      title={t(`screens.${route.name}`)}
      subtitle={project.name}
      list={list}
      filters={filters}
      tabs={tabs.map(value => ({
        value,
        label: `${t(`checks.tabs.${value}`)} ${counts[value] || ''}`.trim(),
      }))}
      searchPlaceholder={t('checks.search')}
      exportProps={{ entity: 'checkTasks', parameters }}
      actions={[
        !isWide &&
          kind !== 'maintenance' && {
            icon: 'repeat',
            label: t('screens.CheckRounds'),
            onPress: () => openScreen('CheckRounds'),
          },
      ]}
      table={useCheckTable(t(`screens.${route.name}`), COLUMN_NAMES)}
      data={entries}
      history={history}
      renderItem={renderTask}
      empty={
        <EmptyState
          icon="checkbox-outline"
          title={t(`checks.empty.${tab}`)}
          hint={t('checks.emptyHint')}
        />
      }
      addAction={
        hasAnyRole(member, ['repair', 'quality']) && {
          label: t('screens.NewCheck'),
          onPress: () => openScreen('NewCheck', kind && { kind }),
        }
      }
    />
  );
}
