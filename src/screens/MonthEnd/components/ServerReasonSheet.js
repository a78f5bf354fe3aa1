import { reasonSchema } from '@estatecrew/domain/billing/bills.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import { useForm } from '../../../hooks/forms/useForm.js';

/** Asks for the reason of an action that needs the server, and passes it to `onSubmit`. */
export default function ServerReasonSheet({
  title,
  message,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  return (
    <FormSheet
      isDestructive
      title={title}
      submitLabel={title}
      form={form}
      onClose={onClose}
    >
      <ConnectionNote />
      <AppText>{message}</AppText>
      <TextField
        form={form}
        name="reason"
        label={t('fees.fields.reason')}
        multiline
      />
    </FormSheet>
  );
}
