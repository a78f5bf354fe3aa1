import { sortInWalkingOrder } from '@estatecrew/domain/checks/rounds/progress.js';
import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import { useRoundProgress } from '../../components/records/checks/useRoundProgress.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { useMember } from '../../store/context.js';
import { formatList, joinParts } from '../../utils/text.js';
import RoundStep from './components/rounds/RoundStep.js';
import RoundScreen from './RoundScreen.js';

/** The `tasks` after the one with `id`, continuing from their start. */
function listFollowingTasks(tasks, id) {
  const index = tasks.findIndex(task => task.id === id);
  return [...tasks.slice(index + 1), ...tasks.slice(0, Math.max(0, index))];
}

/** The task to start with: the first to do after the member's latest one. Those with an obstacle come last. */
function findFirstTask(tasks, member, isToDo) {
  const [latestTask] = tasks
    .filter(({ doneById }) => doneById === member.id)
    .sort((first, second) => (first.doneAt > second.doneAt ? -1 : 1));
  const candidates = listFollowingTasks(tasks, latestTask?.id).filter(isToDo);
  return candidates.find(({ obstacle }) => !obstacle) ?? candidates[0];
}

function RoundWalk({ round, route }) {
  const { t } = useTranslation();
  const member = useMember();
  const getMemberName = useMemberName();
  const progress = useRoundProgress(round);
  const [isReversed, setIsReversed] = useState(false);
  const tasks = useMemo(() => {
    const sorted = sortInWalkingOrder(progress.tasks);
    return isReversed ? sorted.reverse() : sorted;
  }, [progress.tasks, isReversed]);
  const isToDo = task => isTaskOpen(task) && canCompleteTask(task, member);
  // Only the user changes the current task, so a sync cannot move another device under their finger.
  const [taskId, setTaskId] = useState(
    () => route.params.taskId ?? findFirstTask(tasks, member, isToDo)?.id,
  );
  const task = tasks.find(({ id }) => id === taskId);
  if (!task) {
    return <RoundScreen route={route} />;
  }
  const nextTasks = listFollowingTasks(tasks, taskId).filter(
    candidate => isToDo(candidate) && !candidate.obstacle,
  );
  const colleagueNames = [...new Set(tasks.map(({ doneById }) => doneById))]
    .filter(id => id && id !== member.id)
    .map(getMemberName);

  return (
    <RoundStep
      task={task}
      tasks={tasks}
      nextTasks={nextTasks}
      fraction={progress.fraction}
      subtitle={joinParts(
        progress.progressText,
        colleagueNames.length > 0 &&
          t('rounds.sharedWith', { names: formatList(colleagueNames) }),
        progress.deadlineText,
      )}
      onSelect={setTaskId}
      onReverse={() => setIsReversed(!isReversed)}
    />
  );
}

/** Checks a round's devices one after another, from the task `taskId` if given. */
export default function RoundWalkScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="checkRounds"
      id={route.params.id}
      title={t('screens.RoundWalk')}
    >
      {round => <RoundWalk round={round} route={route} />}
    </RecordLoader>
  );
}
