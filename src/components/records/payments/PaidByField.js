import { FEE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import AssigneeField from '../../forms/AssigneeField.js';

/** Picks the member whose cash a refund reduces. */
export default function PaidByField({ form }) {
  const { t } = useTranslation();
  return (
    <AssigneeField
      form={form}
      name="paidById"
      label={t('fees.fields.paidBy')}
      hint={t('fees.account.paidByHint')}
      roles={FEE_ROLES}
    />
  );
}
