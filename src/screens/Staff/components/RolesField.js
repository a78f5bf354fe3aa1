import { getAssignableRoles } from '@estatecrew/domain/projects/updateMember.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';

export default function RolesField({ form, isManaged }) {
  const { t } = useTranslation();
  return (
    <ChipField
      form={form}
      name="roles"
      label={t('staff.roles')}
      hint={t(isManaged ? 'errors.managed_manager' : 'staff.rolesHint')}
      options={getAssignableRoles({ isManaged }).map(value => ({
        value,
        label: t(`roles.${value}`),
      }))}
    />
  );
}
