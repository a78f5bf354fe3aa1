import OnDutyCard from './components/OnDutyCard.js';
import { QUEUE_DESCRIPTIONS } from './utils/queueDescriptions.js';

const MANAGERS = ['manager'];

const loadRotaScreen = () => import('./RotaScreen.js');

export default {
  screens: [
    {
      name: 'Rota',
      path: 'rota',
      page: { group: 'shifts', position: 20 },
      detailOf: 'rotas',
      load: loadRotaScreen,
    },
    {
      name: 'RotaChange',
      path: 'rota/changes/:id',
      detailOf: 'rotaOverrides',
      load: loadRotaScreen,
    },
    {
      name: 'RotaCycle',
      path: 'rota/cycles/:id',
      roles: MANAGERS,
      load: () => import('./CycleScreen.js'),
    },
    {
      name: 'Shifts',
      path: 'shifts',
      page: { group: 'shifts', position: 30 },
      detailOf: 'shifts',
      roles: MANAGERS,
      load: () => import('./ShiftsScreen.js'),
    },
  ],
  homeCards: [
    {
      name: 'onDuty',
      position: 97,
      column: 'side',
      Component: OnDutyCard,
    },
  ],
  queueDescriptions: QUEUE_DESCRIPTIONS,
};
