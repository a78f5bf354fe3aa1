import {
  TO_DO_PARAMETERS,
  useGroupedTasks,
  useListedTasks,
} from '../../../components/records/checks/useTasksToDo.js';
import { useListHistory } from '../../../hooks/lists/useListHistory.js';

const TAB_PARAMETERS = {
  todo: TO_DO_PARAMETERS,
  overdue: { ...TO_DO_PARAMETERS, status: 'overdue' },
  done: { status: 'done' },
  missed: { status: 'missed' },
  all: {},
};

export const TASK_TABS = Object.keys(TAB_PARAMETERS);

/** A search lists the matching devices of a round, not the round. */
function useOpenEntries(parameters) {
  const tasks = useListedTasks(parameters);
  const entries = useGroupedTasks(tasks);
  return parameters.search ? tasks : entries;
}

/** The `entries` of a list's `tab`, their `parameters`, the `counts` of the tabs of open tasks, and the `history` of the others. */
export function useTaskList(tab, listParameters) {
  const getParameters = name => ({
    ...listParameters,
    ...TAB_PARAMETERS[name],
  });
  const parameters = getParameters(tab);
  const todo = useOpenEntries(getParameters('todo'));
  const overdue = useOpenEntries(getParameters('overdue'));
  const openEntries = { todo, overdue }[tab];
  const tasks = useListedTasks(parameters);
  const history = useListHistory('checkTasks', parameters, !openEntries);
  return {
    entries: openEntries ?? tasks,
    parameters,
    counts: { todo: todo.length, overdue: overdue.length },
    history: openEntries ? undefined : history,
  };
}
