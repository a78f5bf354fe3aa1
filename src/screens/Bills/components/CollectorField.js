import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../../../components/forms/AssigneeField.js';

export default function CollectorField(props) {
  const { t } = useTranslation();
  return (
    <AssigneeField
      isOptional
      name="collectorId"
      label={t('fees.fields.collector')}
      placeholder={t('fees.bills.unassigned')}
      roles={FEE_ROLES}
      preferredRole="service"
      {...props}
    />
  );
}
