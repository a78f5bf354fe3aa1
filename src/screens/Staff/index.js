import { t } from 'i18next';
import { getDisplayName } from '../../hooks/useMemberName.js';
import { useRecords } from '../../hooks/useRecords.js';

const MANAGERS = ['manager'];

export default {
  screens: [
    {
      name: 'Staff',
      path: 'staff',
      page: { group: 'settings', position: 10 },
      pane: 'MemberDetail',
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
    {
      screen: 'Staff',
      labelKey: 'screens.Staff',
      icon: 'people',
      tone: 'cyan',
      position: 180,
      roles: MANAGERS,
    },
  ],
  supervisionSections: [
    {
      name: 'joinRequests',
      titleKey: 'staff.statuses.pending',
      icon: 'person-add-outline',
      tone: 'blue',
      position: 8,
      useItems: () =>
        useRecords('members', {
          filter: { status: 'pending' },
          sort: ['createdAt', 'id'],
        }),
      describeItem: member => ({
        title: t('desk.staff.request', { name: getDisplayName(member) }),
        hint: member.email ?? member.phone,
        since: member.updatedAt,
        entity: 'members',
        recordId: member.id,
      }),
    },
  ],
  supervisionActions: [
    {
      sections: ['joinRequests'],
      labelKey: 'staff.roleActions.pending',
      load: () => import('./components/AddRolesSheet.js'),
    },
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
