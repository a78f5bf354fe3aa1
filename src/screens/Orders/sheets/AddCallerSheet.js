import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import CallerField from '../fields/CallerField.js';
import ResidentFields from '../fields/ResidentFields.js';
import { useOrderEventForm } from '../hooks/useOrderEventForm.js';

export default function AddCallerSheet({ order, ...sheetProps }) {
  const { t } = useTranslation();
  const form = useOrderEventForm(order, 'add-caller', {
    initialValues: {
      unitId: null,
      residentName: null,
      residentPhone: null,
      text: '',
    },
  });
  return (
    <FormSheet {...sheetProps} form={form}>
      <CallerField form={form} autoFocus />
      <ResidentFields form={form} needsName />
      <TextField
        form={form}
        name="text"
        isOptional
        label={t('orders.textLabels.note')}
      />
    </FormSheet>
  );
}
