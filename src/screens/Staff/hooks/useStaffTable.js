import { formatPhone } from '@estatecrew/domain/accounts/phones.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import { getDisplayName } from '../../../hooks/useMemberName.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { formatRoles } from '../../../utils/roleNames.js';
import { formatList } from '../../../utils/text.js';
import AddRolesSheet from '../components/AddRolesSheet.js';
import { useMemberUpdates } from './useMemberUpdates.js';

const createColumns = (t, timeZone) => [
  {
    name: 'name',
    label: t('desk.staff.name'),
    width: 140,
    grow: 2,
    priority: 3,
    getText: getDisplayName,
    getHint: ({ isManaged }) => isManaged && t('staff.phoneOnly'),
  },
  {
    name: 'roles',
    label: t('staff.roles'),
    width: 160,
    grow: 2,
    priority: 2,
    getSortValue: ({ roles }) => formatRoles(roles),
    render: ({ status, roles }) =>
      status === 'active' ? (
        <AppText variant="detail" numberOfLines={2}>
          {formatRoles(roles)}
        </AppText>
      ) : (
        <Badge
          tone={status === 'pending' ? 'amber' : 'grey'}
          label={t(`staff.statuses.${status}`)}
        />
      ),
  },
  {
    name: 'phone',
    label: t('desk.staff.phone'),
    width: 140,
    priority: 1,
    getText: ({ phone }) => formatPhone(phone),
  },
  {
    name: 'email',
    label: t('desk.staff.email'),
    width: 200,
    grow: 2,
    getText: ({ email }) => email,
  },
  {
    name: 'joined',
    label: t('desk.staff.joined'),
    width: 110,
    getText: ({ joinedAt }) =>
      joinedAt && formatDate(toLocalDate(joinedAt, timeZone)),
    getSortValue: ({ joinedAt }) => joinedAt,
  },
];

/** The staff list's RecordTable props. Removed members are restored one by one. */
export function useStaffTable(tab) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const viewer = useMember();
  const updateMembers = useMemberUpdates();
  const createRoleAction = (status, action) => ({
    ...action,
    requirement: t(`desk.staff.requirements.${status}`),
    isHiddenIfInapplicable: true,
    isAllowed: member => member.status === status,
    renderSheet: props => <AddRolesSheet {...props} />,
  });
  const bulkActions = [
    createRoleAction('pending', {
      label: t('staff.roleActions.pending'),
      icon: 'checkmark',
      tone: 'green',
    }),
    createRoleAction('active', {
      label: t('desk.staff.addRoles'),
      icon: 'id-card-outline',
      tone: 'blue',
    }),
    {
      label: t('desk.staff.remove'),
      icon: 'person-remove-outline',
      tone: 'red',
      requirement: t('desk.staff.requirements.removed'),
      isAllowed: ({ id }) => id !== viewer.id,
      renderSheet: ({ records, onDone, onClose }) => (
        <ConfirmSheet
          isDestructive
          title={t('desk.staff.removeTitle', { count: records.length })}
          message={t('desk.staff.removeMessage')}
          confirmLabel={t('desk.staff.remove')}
          onConfirm={() =>
            updateMembers(records, () => ({ status: 'removed' })).then(onDone)
          }
          onClose={onClose}
        >
          <AppText variant="strong">
            {formatList(records.map(getDisplayName))}
          </AppText>
        </ConfirmSheet>
      ),
    },
  ];
  return {
    label: t('screens.Staff'),
    columns: useMemo(() => createColumns(t, timeZone), [t, timeZone]),
    bulkActions: tab === 'current' ? bulkActions : [],
  };
}
