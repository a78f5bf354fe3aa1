import { reasonSchema } from '@estatecrew/domain/billing/bills.js';
import { dismissRecoveredReceipts } from '@estatecrew/domain/restores/decisions.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useDecision } from '../hooks/useDecision.js';

export default function DismissSheet({ records, onDone, onClose }) {
  const { t } = useTranslation();
  const dismissCopies = useDecision(dismissRecoveredReceipts);
  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    async onSubmit(payload) {
      await dismissCopies(records, payload);
      onDone?.();
      onClose();
    },
  });
  return (
    <FormSheet
      isDestructive
      title={t('restores.dismissTitle', { count: records.length })}
      submitLabel={t('commands.dismissRecoveredReceipts')}
      form={form}
      onClose={onClose}
    >
      <AppText>{t('restores.dismissMessage')}</AppText>
      <TextField
        form={form}
        name="reason"
        label={t('fees.fields.reason')}
        multiline
      />
    </FormSheet>
  );
}
