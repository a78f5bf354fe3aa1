import { useTranslation } from 'react-i18next';
import { useAssigneeOptions } from '../../hooks/forms/useAssigneeOptions.js';
import SelectField from './SelectField.js';

/** Picks active members. It takes the parameters of useAssigneeOptions and the props of SelectField. */
export default function AssigneeField({
  roles,
  preferredRole,
  describeWorkload,
  ...fieldProps
}) {
  const { t } = useTranslation();
  return (
    <SelectField
      name="assigneeId"
      label={t('orders.fields.assigneeId')}
      options={useAssigneeOptions({ roles, preferredRole, describeWorkload })}
      {...fieldProps}
    />
  );
}
