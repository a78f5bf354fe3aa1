import { useNow } from '../../hooks/useNow.js';
import NeedsYouCard from './components/NeedsYouCard.js';
import {
  countRows,
  usePendingSections,
} from './hooks/useSupervisionSections.js';

const useBadgeCount = () => countRows(usePendingSections(useNow()));

export default {
  screens: [
    {
      name: 'Supervision',
      path: 'supervision',
      page: { group: 'supervision', position: 10 },
      pane: true,
      useBadgeCount,
      roles: ['manager'],
      load: () => import('./SupervisionScreen.js'),
    },
  ],
  homeCards: [
    {
      name: 'needsYou',
      position: 20,
      roles: ['manager'],
      Component: NeedsYouCard,
    },
  ],
  tiles: [
    {
      screen: 'Supervision',
      labelKey: 'screens.Supervision',
      icon: 'eye',
      tone: 'red',
      position: 20,
      roles: ['manager'],
    },
  ],
};
