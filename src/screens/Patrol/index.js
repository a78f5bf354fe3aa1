import { needsSupervision } from '@estatecrew/domain/patrol/rules.js';
import { useRecords } from '../../hooks/useRecords.js';
import { listDeadlines } from './utils/deadlines.js';
import PatrolCounter from './components/PatrolCounter.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

const GUARDS = ['security'];
const MANAGERS = ['manager'];

const useSupervisedRuns = now =>
  useRecords('patrolRuns', {
    sort: ['scheduledAt', 'id'],
    isDescending: true,
  }).filter(run => needsSupervision(run, now));

const countOpenWork = (records, userId) =>
  [...records.routes.values()].filter(
    ({ guardIds, archivedAt }) => !archivedAt && guardIds.includes(userId),
  ).length;

export default {
  screens: [
    {
      name: 'Patrol',
      path: 'patrols',
      page: { group: 'patrol', position: 10 },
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
      roles: MANAGERS,
      load: () => import('./RouteListScreen.js'),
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
      section: 'work',
      position: 30,
      roles: GUARDS,
    },
    {
      screen: 'Routes',
      labelKey: 'screens.Routes',
      icon: 'map',
      tone: 'violet',
      section: 'admin',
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
  ],
  effects: [
    {
      name: 'patrolTracking',
      roles: GUARDS,
      load: () => import('./components/PatrolTracking.js'),
    },
  ],
  supervisionSections: [
    {
      name: 'patrols',
      titleKey: 'patrol.supervision',
      useItems: useSupervisedRuns,
      load: () => import('../../components/records/patrol/RunCard.js'),
    },
  ],
  orderLinks: [
    { name: 'patrolRun', load: () => import('./components/OrderRunLink.js') },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
  deadlines: [{ listDeadlines }],
  openWork: [{ labelKey: 'routes.openWork', countOpenWork }],
};
