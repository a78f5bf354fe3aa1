import { isRound } from '@estatecrew/domain/checks/rounds/progress.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import {
  formatDueDate,
  formatSubject,
} from '../../../components/records/checks/checkText.js';
import {
  useGroupedTasks,
  useListedTasks,
} from '../../../components/records/checks/useTasksToDo.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { joinParts } from '../../../utils/text.js';
import { useEmptySchedules } from '../hooks/useEmptySchedules.js';

/** `entry` is a task or a round. */
const describeEntry = (entry, { records, project, now }) => ({
  title: entry.name,
  hint: joinParts(
    entry.obstacle
      ? t(`checks.obstacles.${entry.obstacle}`)
      : formatDueDate(entry.dueDate, toLocalDate(now, project.timeZone)),
    isRound(entry)
      ? t('rounds.progress', {
          doneCount: entry.doneCount,
          taskCount: entry.taskCount,
        })
      : formatSubject(entry, records) || entry.locationText,
  ),
  since: entry.dueDate,
  memberIds: (entry.tasks ?? [entry]).map(task => task.assigneeId),
  entity: isRound(entry) ? 'checkRounds' : 'checkTasks',
  recordId: entry.id,
});

export const SUPERVISION_SECTIONS = [
  {
    name: 'overdueChecks',
    titleKey: 'checks.overdueSection',
    icon: 'checkbox-outline',
    tone: 'red',
    position: 40,
    useItems: () =>
      useGroupedTasks(useListedTasks({ status: 'overdue', scope: 'mine' })),
    describeItem: describeEntry,
  },
  {
    name: 'obstructedChecks',
    titleKey: 'checks.obstructedSection',
    icon: 'alert-circle-outline',
    tone: 'amber',
    position: 42,
    useItems: () =>
      useRecords('checkTasks', {
        filter: { closedAt: null, obstacle: { ne: null } },
        sort: ['dueDate', 'id'],
      }),
    describeItem: describeEntry,
  },
  {
    name: 'emptySchedules',
    titleKey: 'schedules.emptySection',
    icon: 'calendar-outline',
    tone: 'amber',
    position: 43,
    useItems: () => useEmptySchedules(),
    describeItem: (schedule, { records }) => ({
      title: records.templates.get(schedule.templateId)?.name,
      hint: t(`schedules.emptyScopes.${schedule.scope}`),
      memberIds: [schedule.assigneeId],
      entity: 'checkSchedules',
      recordId: schedule.id,
    }),
  },
];

const ASSIGN_ACTION = {
  labelKey: 'checks.assign',
  load: () => import('../../../components/records/checks/AssignChecksSheet.js'),
};

export const SUPERVISION_ACTIONS = [
  { ...ASSIGN_ACTION, sections: ['overdueChecks'], scopes: ['row'] },
  {
    ...ASSIGN_ACTION,
    sections: ['overdueChecks', 'obstructedChecks'],
    scopes: ['selection'],
    labelKey: 'desk.board.assignChecks',
  },
];
