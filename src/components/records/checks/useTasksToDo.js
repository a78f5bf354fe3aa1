import { groupByRound } from '@estatecrew/domain/checks/rounds/progress.js';
import { buildTaskListQuery } from '@estatecrew/domain/checks/taskList.js';
import { getDayStart } from '@estatecrew/domain/core/time.js';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useProject, useRecordMap } from '../../../store/context.js';

export const TO_DO_PARAMETERS = { status: 'pending', scope: 'mine' };

/** The local tasks that `GET /check-tasks` lists for `parameters`. */
export function useListedTasks(parameters) {
  const project = useProject();
  const today = useToday();
  const now = useMemo(
    () => getDayStart(today, project.timeZone),
    [today, project.timeZone],
  );
  return useRecords(
    'checkTasks',
    buildTaskListQuery(parameters, { member: useMember(), project, now }),
  );
}

/** The open tasks that match `parameters` and that the member may complete, earliest first. */
export const useTasksToDo = parameters =>
  useListedTasks({ ...parameters, ...TO_DO_PARAMETERS });

/** `groupByRound` of `tasks`. */
export function useGroupedTasks(tasks) {
  const rounds = useRecordMap('checkRounds');
  return useMemo(() => groupByRound(tasks, rounds), [tasks, rounds]);
}
