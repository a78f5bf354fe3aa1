import { isTaskOpen, KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import {
  KIND_APPEARANCE,
  SCREEN_KINDS,
} from '../../components/records/checks/appearance.js';
import CheckCounter from './components/CheckCounter.js';
import NextChecksCard from './components/rounds/NextChecksCard.js';
import UnsubmittedChecksCard from './components/UnsubmittedChecksCard.js';
import { listDeadlines } from './utils/deadlines.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import {
  SUPERVISION_ACTIONS,
  SUPERVISION_SECTIONS,
} from './utils/supervision.js';

const loadTaskList = () => import('./TaskListScreen.js');

const getGroup = ({ kind }) => (kind === 'quality' ? 'quality' : 'equipment');

export default {
  screens: [
    { name: 'Checks', path: 'checks', pane: 'CheckTask', load: loadTaskList },
    ...Object.entries(SCREEN_KINDS).map(([name, kind], index) => ({
      name,
      path: name.toLowerCase(),
      page: { group: getGroup({ kind }), position: 20 + index },
      roles: [KIND_ROLES[kind]],
      pane: 'CheckTask',
      load: loadTaskList,
    })),
    {
      name: 'CheckRounds',
      path: 'rounds',
      page: { group: 'equipment', position: 30, roles: ['repair', 'quality'] },
      pane: 'CheckRound',
      load: () => import('./RoundListScreen.js'),
    },
    {
      name: 'CheckRound',
      path: 'rounds/:id',
      detailOf: 'checkRounds',
      getGroup,
      load: () => import('./RoundScreen.js'),
    },
    {
      name: 'RoundWalk',
      path: 'rounds/:id/walk',
      load: () => import('./RoundWalkScreen.js'),
    },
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
      detailOf: 'checkSchedules',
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
      position: 50 + 10 * index,
    })),
  ],
  counters: [{ name: 'checks', Component: CheckCounter, position: 40 }],
  homeCards: [
    {
      name: 'nextChecks',
      Component: NextChecksCard,
      column: 'plan',
      position: 30,
    },
    {
      name: 'unsubmittedChecks',
      Component: UnsubmittedChecksCard,
      position: 31,
    },
  ],
  supervisionSections: SUPERVISION_SECTIONS,
  supervisionActions: SUPERVISION_ACTIONS,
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
