import { KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../../forms/AssigneeField.js';

/** Picks who does checks of `kind`. Left empty, they go to everyone with the matching role. */
export default function CheckAssigneeField({ kind, ...fieldProps }) {
  const { t } = useTranslation();
  const role = KIND_ROLES[kind];
  return (
    <AssigneeField
      isOptional
      label={t('checks.fields.assigneeId')}
      preferredRole={role}
      placeholder={role ? t(`checks.anyone.${role}`) : t('checks.unassigned')}
      {...fieldProps}
    />
  );
}
