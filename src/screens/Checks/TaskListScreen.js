import { checkTasks } from '@estatecrew/domain/checks/entities.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Note from '../../components/ui/Note.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useAssigneeOptions } from '../../hooks/forms/useAssigneeOptions.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import { SCREEN_KINDS } from '../../components/records/checks/appearance.js';
import TaskCard from '../../components/records/checks/TaskCard.js';
import { TASK_TABS, useTaskList } from './hooks/useTaskList.js';

const TAB_STATUSES = { todo: 'pending', overdue: 'overdue', done: 'done' };

const renderTask = ({ item }) => <TaskCard item={item} />;

/** Lists the kind that the screen's name stands for, or every kind. */
export default function TaskListScreen({ route }) {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const kind = SCREEN_KINDS[route.name];
  const list = useListState({
    entity: checkTasks,
    filterNames: ['assigneeId', 'areaId'],
    tabs: TASK_TABS,
  });
  const { tab, search, filterValues } = list;
  const { tasks, counts, history } = useTaskList(
    tab,
    { ...filterValues, kind },
    search,
  );
  const filters = [
    {
      name: 'assigneeId',
      label: t('checks.fields.assigneeId'),
      options: useAssigneeOptions(),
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
      tabs={TASK_TABS.map(value => ({
        value,
        label: `${t(`checks.tabs.${value}`)} ${counts[value] || ''}`.trim(),
      }))}
      searchPlaceholder={t('checks.search')}
      exportProps={{
        entity: 'checkTasks',
        parameters: { ...filterValues, kind, status: TAB_STATUSES[tab] },
        children: list.parameters.search && (
          <Note text={t('desk.exportIgnoresSearch')} />
        ),
      }}
      data={tasks}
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
