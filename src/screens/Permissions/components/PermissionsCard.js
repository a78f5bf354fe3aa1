import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import { PERMISSIONS } from '../../../constants/permissions.js';
import PermissionRow from './PermissionRow.js';

export default function PermissionsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('permissions.heading')} icon="key-outline">
      {Object.keys(PERMISSIONS).map(name => (
        <PermissionRow key={name} name={name} />
      ))}
    </Card>
  );
}
