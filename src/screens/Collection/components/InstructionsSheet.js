import { setPaymentInstructions } from '@estatecrew/domain/ledger/settings.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useProject } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';

export default function InstructionsSheet({ onClose }) {
  const { t } = useTranslation();
  const { id, paymentInstructions } = useProject();
  const form = useCommandForm(setPaymentInstructions, {
    recordId: id,
    draftKey: 'paymentInstructions',
    initialValues: { paymentInstructions },
    onDone() {
      showToast(t('recordForm.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('commands.setPaymentInstructions')}
      subtitle={t('fees.notice.instructionsHint')}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="paymentInstructions"
        label={t('fees.fields.paymentInstructions')}
        hint={t('fees.notice.instructionsExample')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
