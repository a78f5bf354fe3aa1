import { t } from 'i18next';
import JoinRequestsCard from './components/JoinRequestsCard.js';

const MANAGERS = ['manager'];

export default {
  screens: [
    {
      name: 'Staff',
      path: 'staff',
      page: { group: 'settings', position: 10 },
      roles: MANAGERS,
      load: () => import('./StaffScreen.js'),
    },
    {
      name: 'MemberDetail',
      path: 'staff/:id',
      detailOf: 'members',
      load: () => import('./MemberDetailScreen.js'),
    },
    {
      name: 'Areas',
      path: 'areas',
      page: { group: 'settings', position: 20 },
      roles: MANAGERS,
      load: () => import('./AreasScreen.js'),
    },
    {
      name: 'ProjectSettings',
      path: 'settings',
      page: { group: 'settings', position: 30, labelKey: 'desk.community' },
      roles: MANAGERS,
      load: () => import('./ProjectSettingsScreen.js'),
    },
  ],
  imports: [
    {
      entity: 'members',
      listScreen: 'Staff',
      icon: 'people',
      roles: ['manager'],
      position: 40,
    },
  ],
  tiles: [
    { screen: 'Staff', icon: 'people', tone: 'cyan', position: 110 },
    { screen: 'Areas', icon: 'layers', tone: 'green', position: 115 },
    {
      screen: 'ProjectSettings',
      icon: 'settings',
      tone: 'grey',
      position: 200,
    },
  ].map(tile => ({
    ...tile,
    labelKey: `screens.${tile.screen}`,
    section: 'admin',
    roles: MANAGERS,
  })),
  homeCards: [
    { name: 'joinRequests', roles: MANAGERS, Component: JoinRequestsCard },
  ],
  queueDescriptions: [
    {
      entity: 'areas',
      describeItem: ({ payload, seenRecord }) => ({
        title: t(seenRecord ? 'areas.edit' : 'areas.add'),
        subtitle: payload.name ?? seenRecord.name,
        lines: payload.isArchived ? [t('areas.archived')] : [],
      }),
      describeRecord: ({ name, archivedAt }) => ({
        [t('areas.name')]: archivedAt
          ? `${name} · ${t('areas.archived')}`
          : name,
      }),
    },
  ],
};
