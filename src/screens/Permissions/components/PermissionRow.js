import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import {
  isPermissionUsable,
  PERMISSIONS,
} from '../../../constants/permissions.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePermissionGate } from '../../../hooks/usePermissionGate.js';
import { usePlatform } from '../../../store/context.js';
import { usePermissionStatus } from '../hooks/usePermissionStatus.js';

const STATUS_TONES = {
  granted: 'green',
  'while-using': 'green',
  unknown: 'blue',
  blocked: 'red',
  approximate: 'amber',
  'switched-off': 'amber',
  'not-installed': 'amber',
};

export default function PermissionRow({ name }) {
  const { t } = useTranslation();
  const { openSettings } = usePlatform().devicePermissions;
  const [status, refreshStatus] = usePermissionStatus(name);
  const { ensurePermission, permissionSheet } = usePermissionGate(name);
  const isUsable = isPermissionUsable(status);
  const canChange = isUsable ? Boolean(openSettings) : status !== 'unavailable';
  const changePermission = useAction(async () => {
    await (isUsable
      ? openSettings(name)
      : ensurePermission({ isUserRequest: true }));
    refreshStatus();
  });
  return (
    <>
      <ListRow
        icon={PERMISSIONS[name].icon}
        tone={STATUS_TONES[status] ?? 'grey'}
        title={t(`permissions.names.${name}`)}
        hint={
          status ? t(`permissions.statuses.${status}`) : t('common.loading')
        }
        onPress={canChange ? changePermission : undefined}
      />
      {permissionSheet}
    </>
  );
}
