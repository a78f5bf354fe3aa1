import { includesFolded } from '@estatecrew/domain/core/text.js';
import { useMemo } from 'react';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordMap } from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';
import { formatSubject } from '../../../components/records/checks/checkText.js';
import { useTasksToDo } from '../../../components/records/checks/useTasksToDo.js';

export const TASK_TABS = ['todo', 'overdue', 'done', 'all'];

/** The tasks of a list's `tab`, the `counts` of its tabs of open tasks, and the `history` of the others. */
export function useTaskList(tab, filter, search) {
  const today = useToday();
  const devices = useRecordMap('devices');
  const areas = useRecordMap('areas');
  const todo = useTasksToDo(filter);
  const overdue = useMemo(
    () => todo.filter(({ dueDate }) => dueDate < today),
    [todo, today],
  );
  const openTasks = { todo, overdue }[tab];
  const status = tab === 'done' ? 'done' : undefined;
  const history = useHistoryPages(
    'checkTasks',
    { ...filter, status },
    !openTasks,
  );
  const recentTasks = useRecords('checkTasks', {
    filter: { ...filter, status: status ?? { ne: 'withdrawn' } },
    sort: [status ? 'doneAt' : 'dueDate', 'id'],
    isDescending: true,
  });

  const tabTasks = openTasks ?? recentTasks;
  const searchText = search.trim();
  const tasks = useMemo(() => {
    const matchesSearch = task =>
      includesFolded(
        joinParts(
          task.name,
          formatSubject(task, { devices, areas }),
          devices.get(task.deviceId)?.locationText,
        ),
        searchText,
      );
    return searchText ? tabTasks.filter(matchesSearch) : tabTasks;
  }, [tabTasks, searchText, devices, areas]);

  return {
    tasks,
    counts: { todo: todo.length, overdue: overdue.length },
    history: openTasks ? undefined : history,
  };
}
