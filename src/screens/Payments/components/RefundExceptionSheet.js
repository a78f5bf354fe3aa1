import { getUnresolvedCents } from '@estatecrew/domain/billing/rules.js';
import { refundException } from '@estatecrew/domain/payments/exceptions.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import PaidByField from '../../../components/records/payments/PaidByField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';

export default function RefundExceptionSheet({ exception, onClose }) {
  const { t } = useTranslation();
  const form = useCommandForm(refundException, {
    recordId: exception.id,
    draftKey: `refundException:${exception.id}`,
    initialValues: { paidById: exception.collectorId },
    onDone: () => onClose(),
  });
  return (
    <FormSheet
      isDestructive
      title={t('commands.refundException')}
      subtitle={formatAmount(getUnresolvedCents(exception), useProject())}
      form={form}
      onClose={onClose}
      submitLabel={t('commands.refundException')}
    >
      <AppText>{t('fees.exceptions.refundMessage')}</AppText>
      {exception.method === 'cash' && <PaidByField form={form} />}
      <TextField
        form={form}
        name="note"
        label={t('fees.fields.note')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
