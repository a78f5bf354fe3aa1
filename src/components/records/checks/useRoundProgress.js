import {
  countDoneTasks,
  getRoundStatus,
} from '@estatecrew/domain/checks/rounds/progress.js';
import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember } from '../../../store/context.js';
import { formatDate, formatDayAndMonth } from '../../../utils/dates.js';
import { formatDueDate } from './checkText.js';

/** The round's local `tasks`, and its figures and texts with the member's unsent work. */
export function useRoundProgress(round) {
  const { t } = useTranslation();
  const member = useMember();
  const today = useToday();
  const { id, taskCount, dueDate } = round;
  const tasks = useRecords('checkTasks', {
    filter: { roundId: id, status: { ne: 'withdrawn' } },
  });
  const doneCount = countDoneTasks(round, tasks);
  const status = getRoundStatus({ ...round, doneCount }, today);

  function formatDeadline() {
    if (!isTaskOpen({ status })) {
      return formatDate(dueDate);
    }
    return dueDate > today
      ? t('rounds.until', { date: formatDayAndMonth(dueDate) })
      : formatDueDate(dueDate, today);
  }

  return {
    tasks,
    status,
    fraction: taskCount && doneCount / taskCount,
    canWalk: tasks.some(
      task => isTaskOpen(task) && canCompleteTask(task, member),
    ),
    progressText: t('rounds.progress', { doneCount, taskCount }),
    deadlineText: formatDeadline(),
    actionLabel: doneCount > 0 ? t('rounds.continue') : t('checks.start'),
  };
}
