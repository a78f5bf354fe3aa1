import { getUnresolvedCents } from '@estatecrew/domain/billing/rules.js';
import { creditException } from '@estatecrew/domain/payments/exceptions.js';
import { useTranslation } from 'react-i18next';
import PayerField from '../../../components/records/fees/PayerField.js';
import { useUnitAccounts } from '../../../components/records/fees/useUnitAccounts.js';
import UnitField from '../../../components/records/units/UnitField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';

export default function CreditExceptionSheet({ exception, onClose }) {
  const { t } = useTranslation();
  const project = useProject();
  const units = useRecordMap('units');
  const { id, unitId, residentId } = exception;
  const form = useCommandForm(creditException, {
    recordId: id,
    initialValues: { unitId, residentId },
    onDone: () => onClose(),
  });
  const accounts = useUnitAccounts(form.values.unitId);
  return (
    <FormSheet
      title={t('commands.creditException')}
      subtitle={formatAmount(getUnresolvedCents(exception), project)}
      form={form}
      onClose={onClose}
      submitLabel={t('commands.creditException')}
      canSubmit={accounts.length > 0}
    >
      <AppText>{t('fees.exceptions.creditMessage')}</AppText>
      <UnitField
        form={form}
        onSelect={selectedId =>
          form.setValue('residentId', units.get(selectedId).ownerId)
        }
      />
      <PayerField form={form} accounts={accounts} />
    </FormSheet>
  );
}
