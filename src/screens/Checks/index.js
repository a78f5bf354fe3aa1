import { isTaskOpen, KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject } from '../../store/context.js';
import {
  KIND_APPEARANCE,
  SCREEN_KINDS,
} from '../../components/records/checks/appearance.js';
import CheckCounter from './components/CheckCounter.js';
import { listDeadlines } from './utils/deadlines.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

const loadTaskList = () => import('./TaskListScreen.js');

const getGroup = ({ kind }) => (kind === 'quality' ? 'quality' : 'equipment');

function useOverdueTasks(now) {
  const today = toLocalDate(now, useProject().timeZone);
  return useRecords('checkTasks', {
    filter: { closedAt: null, dueDate: { lt: today } },
    sort: ['dueDate', 'id'],
  });
}

export default {
  screens: [
    { name: 'Checks', path: 'checks', load: loadTaskList },
    ...Object.entries(SCREEN_KINDS).map(([name, kind], index) => ({
      name,
      path: name.toLowerCase(),
      page: { group: getGroup({ kind }), position: 20 + index },
      roles: [KIND_ROLES[kind]],
      load: loadTaskList,
    })),
    {
      name: 'NewCheck',
      path: 'checks/new',
      roles: ['repair', 'quality'],
      load: () => import('./NewCheckScreen.js'),
    },
    {
      name: 'CheckTask',
      path: 'checks/:id',
      detailOf: 'checkTasks',
      getGroup,
      load: () => import('./CheckTaskScreen.js'),
    },
    {
      name: 'Templates',
      path: 'checklists',
      page: { group: 'equipment', position: 50 },
      roles: ['manager'],
      load: () => import('./TemplateListScreen.js'),
    },
    {
      name: 'TemplateForm',
      path: 'checklists/edit',
      roles: ['manager'],
      load: () => import('./TemplateFormScreen.js'),
    },
    {
      name: 'Schedules',
      path: 'schedules',
      page: { group: 'equipment', position: 40 },
      roles: ['manager'],
      load: () => import('./ScheduleListScreen.js'),
    },
    {
      name: 'ScheduleForm',
      path: 'schedules/edit',
      roles: ['manager'],
      load: () => import('./ScheduleFormScreen.js'),
    },
  ],
  tiles: [
    ...Object.entries(SCREEN_KINDS).map(([screen, kind], index) => ({
      screen,
      labelKey: `screens.${screen}`,
      roles: [KIND_ROLES[kind]],
      ...KIND_APPEARANCE[kind],
      section: 'work',
      position: 50 + 10 * index,
    })),
    {
      screen: 'Templates',
      labelKey: 'screens.Templates',
      roles: ['manager'],
      icon: 'list',
      tone: 'amber',
      section: 'admin',
      position: 130,
    },
    {
      screen: 'Schedules',
      labelKey: 'screens.Schedules',
      roles: ['manager'],
      icon: 'calendar',
      tone: 'violet',
      section: 'admin',
      position: 135,
    },
  ],
  counters: [{ name: 'checks', Component: CheckCounter, position: 40 }],
  supervisionSections: [
    {
      name: 'overdueChecks',
      titleKey: 'checks.overdueSection',
      position: 40,
      useItems: useOverdueTasks,
      load: () => import('../../components/records/checks/TaskCard.js'),
    },
  ],
  orderLinks: [
    {
      name: 'check',
      position: 20,
      load: () => import('./components/OrderCheckLink.js'),
    },
  ],
  deadlines: [{ listDeadlines }],
  openWork: [
    {
      labelKey: 'checks.openWork',
      countOpenWork: (records, userId) =>
        [...records.checkTasks.values()].filter(
          task => task.assigneeId === userId && isTaskOpen(task),
        ).length,
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
