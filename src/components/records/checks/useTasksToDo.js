import { canCompleteTask } from '@estatecrew/domain/checks/rules.js';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember } from '../../../store/context.js';

/** The open tasks that match `filter` and that the member may complete, earliest first. */
export function useTasksToDo(filter) {
  const member = useMember();
  const tasks = useRecords('checkTasks', {
    filter: { ...filter, closedAt: null },
    sort: ['dueDate', 'name', 'id'],
  });
  return useMemo(
    () => tasks.filter(task => canCompleteTask(task, member)),
    [tasks, member],
  );
}
