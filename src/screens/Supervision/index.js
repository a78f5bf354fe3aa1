import { buildViewQuery } from '@estatecrew/domain/orders/views.js';
import { useDeadlineTime } from '../../components/records/orders/useDeadlineTime.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSupervisionSections } from './hooks/useSupervisionSections.js';

function useBadgeCount() {
  const now = useNow();
  const overdueOrders = useRecords(
    'orders',
    buildViewQuery('overdue', { now: useDeadlineTime() }),
  );
  return useSupervisionSections(now).reduce(
    (sum, { items, isInformational }) =>
      sum + (isInformational ? 0 : items.length),
    overdueOrders.length,
  );
}

export default {
  screens: [
    {
      name: 'Supervision',
      path: 'supervision',
      page: { group: 'supervision', position: 10 },
      useBadgeCount,
      roles: ['manager'],
      load: () => import('./SupervisionScreen.js'),
    },
  ],
  homeCards: [
    {
      name: 'supervision',
      position: 95,
      roles: ['manager'],
      load: () => import('./components/SupervisionCard.js'),
    },
  ],
  tiles: [
    {
      screen: 'Supervision',
      labelKey: 'screens.Supervision',
      icon: 'eye',
      tone: 'red',
      section: 'work',
      position: 20,
      roles: ['manager'],
    },
  ],
};
