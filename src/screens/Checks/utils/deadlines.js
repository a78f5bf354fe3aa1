import {
  groupByRound,
  isRound,
} from '@estatecrew/domain/checks/rounds/progress.js';
import { isTaskOpen } from '@estatecrew/domain/checks/rules.js';
import { fromLocalTime } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import { joinParts } from '../../../utils/text.js';
import { formatSubject } from '../../../components/records/checks/checkText.js';

const NOTIFICATION_TIME = '15:00';

/** One notification on the afternoon of each date on which the member has checks due. */
export function listDeadlines({ records, member, project, now }) {
  const tasks = groupByRound(
    [...records.checkTasks.values()].filter(
      task => task.assigneeId === member.id && isTaskOpen(task),
    ),
    records.checkRounds,
  );
  return [...new Set(tasks.map(({ dueDate }) => dueDate))]
    .map(date => {
      const dueTasks = tasks.filter(({ dueDate }) => dueDate === date);
      const [task] = dueTasks;
      return {
        kind: 'check-due',
        at: fromLocalTime(date, NOTIFICATION_TIME, project.timeZone),
        title: t('checks.dueNotification', { count: dueTasks.length }),
        body: joinParts(task.name, formatSubject(task, records)),
        entity: isRound(task) ? 'checkRounds' : 'checkTasks',
        recordId: task.id,
      };
    })
    .filter(({ at }) => at > now);
}
