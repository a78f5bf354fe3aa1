import { parsePeriod } from '@estatecrew/domain/reports/periods.js';
import { useTranslation } from 'react-i18next';
import DateField from '../forms/DateField.js';
import FormSheet from '../sheets/FormSheet.js';
import { useForm } from '../../hooks/forms/useForm.js';

export default function CustomPeriodSheet({ period, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: period,
    toPayload: parsePeriod,
    onSubmit(customPeriod) {
      onClose();
      onChange(customPeriod);
    },
  });
  return (
    <FormSheet
      title={t('reports.periods.custom')}
      submitLabel={t('reports.showReport')}
      form={form}
      onClose={onClose}
    >
      <DateField form={form} name="from" label={t('reports.firstDay')} />
      <DateField form={form} name="to" label={t('reports.lastDay')} />
    </FormSheet>
  );
}
