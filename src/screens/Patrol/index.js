import { listDeadlines } from './utils/deadlines.js';
import PatrolCounter from './components/PatrolCounter.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';
import {
  SUPERVISION_ACTIONS,
  SUPERVISION_SECTIONS,
} from './utils/supervision.js';

const GUARDS = ['security'];
const MANAGERS = ['manager'];

const countRoutes = (records, userId) =>
  [...records.routes.values()].filter(
    ({ guardIds, archivedAt }) => !archivedAt && guardIds.includes(userId),
  ).length;

const defineRunCount = (status, guardField) => (records, userId) =>
  [...records.patrolRuns.values()].filter(
    run => run.status === status && run[guardField] === userId,
  ).length;

export default {
  screens: [
    {
      name: 'Patrol',
      path: 'patrols',
      page: { group: 'patrol', position: 10 },
      pane: 'PatrolRun',
      roles: GUARDS,
      load: () => import('./PatrolScreen.js'),
    },
    {
      name: 'PatrolRun',
      path: 'patrols/:id',
      detailOf: 'patrolRuns',
      roles: GUARDS,
      load: () => import('./PatrolRunScreen.js'),
    },
    {
      name: 'Routes',
      path: 'routes',
      page: { group: 'patrol', position: 20 },
      pane: 'Route',
      roles: MANAGERS,
      load: () => import('./RouteListScreen.js'),
    },
    {
      name: 'Route',
      path: 'routes/:id',
      roles: MANAGERS,
      load: () => import('./RouteScreen.js'),
    },
    {
      name: 'RouteEditor',
      path: 'route-editor/:id?',
      detailOf: 'routes',
      roles: MANAGERS,
      load: () => import('./RouteEditorScreen.js'),
    },
    {
      name: 'SitePlan',
      path: 'site-plan',
      roles: MANAGERS,
      load: () => import('./SitePlanScreen.js'),
    },
  ],
  tiles: [
    {
      screen: 'Patrol',
      labelKey: 'screens.Patrol',
      icon: 'walk',
      tone: 'violet',
      position: 30,
      roles: GUARDS,
    },
    {
      screen: 'Routes',
      labelKey: 'screens.Routes',
      icon: 'map',
      tone: 'violet',
      position: 120,
      roles: MANAGERS,
    },
  ],
  counters: [
    { name: 'patrols', position: 30, roles: GUARDS, Component: PatrolCounter },
  ],
  homeCards: [
    {
      name: 'activeRun',
      position: -10,
      roles: GUARDS,
      load: () => import('./components/ActiveRunCard.js'),
    },
    {
      name: 'nextRun',
      position: -5,
      roles: GUARDS,
      load: () => import('./components/NextRunCard.js'),
    },
  ],
  effects: [
    {
      name: 'patrolTracking',
      roles: GUARDS,
      load: () => import('./components/PatrolTracking.js'),
    },
  ],
  supervisionSections: SUPERVISION_SECTIONS,
  supervisionActions: SUPERVISION_ACTIONS,
  orderLinks: [
    { name: 'patrolRun', load: () => import('./components/OrderRunLink.js') },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
  deadlines: [{ listDeadlines }],
  openWork: [
    { labelKey: 'routes.openWork', countOpenWork: countRoutes },
    {
      labelKey: 'patrol.openWork.assigned',
      countOpenWork: defineRunCount('scheduled', 'assignedGuardId'),
    },
    {
      labelKey: 'patrol.openWork.active',
      hintKey: 'patrol.openWork.activeHint',
      isTransferable: false,
      countOpenWork: defineRunCount('active', 'guardId'),
    },
  ],
};
