import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import FilterSheet, { listFilterLabels } from '../../components/FilterSheet.js';
import NoMatches from '../../components/NoMatches.js';
import RecordList from '../../components/RecordList.js';
import Screen from '../../components/Screen.js';
import SearchBar from '../../components/SearchBar.js';
import SegmentedTabs from '../../components/SegmentedTabs.js';
import { useAreaOptions } from '../../hooks/useAreaOptions.js';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions.js';
import { openScreen } from '../../navigation/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import { SCREEN_KINDS } from './appearance.js';
import { joinParts } from './checkText.js';
import TaskCard from './TaskCard.js';
import { TASK_TABS, useTaskList } from './useTaskList.js';

const renderTask = ({ item }) => <TaskCard item={item} />;

/** Lists the kind that the screen's name stands for, or every kind. */
export default function TaskListScreen({ route }) {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const kind = SCREEN_KINDS[route.name];
  const [tab, setTab] = useState('todo');
  const [search, setSearch] = useState('');
  const [filterValues, setFilterValues] = useState({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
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
  const filterText = joinParts(...listFilterLabels(filters, filterValues));
  return (
    <Screen
      scrolls={false}
      title={t(`screens.${route.name}`)}
      subtitle={filterText || project.name}
      actions={[
        {
          icon: 'filter',
          label: t('common.filters'),
          onPress: () => setIsFilterOpen(true),
        },
      ]}
      addAction={
        hasAnyRole(member, ['repair', 'quality']) && {
          label: t('screens.NewCheck'),
          onPress: () => openScreen('NewCheck', kind && { kind }),
        }
      }
    >
      <RecordList
        data={tasks}
        renderItem={renderTask}
        history={history}
        header={
          <>
            <SearchBar
              value={search}
              onChange={setSearch}
              placeholder={t('checks.search')}
            />
            <SegmentedTabs
              value={tab}
              onChange={setTab}
              options={TASK_TABS.map(value => ({
                value,
                label:
                  `${t(`checks.tabs.${value}`)} ${counts[value] || ''}`.trim(),
              }))}
            />
          </>
        }
        empty={
          search || filterText ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="checkbox-outline"
              title={t(`checks.empty.${tab}`)}
              hint={t('checks.emptyHint')}
            />
          )
        }
      />
      {isFilterOpen && (
        <FilterSheet
          filters={filters}
          values={filterValues}
          onChange={setFilterValues}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
