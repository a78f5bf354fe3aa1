import { useTranslation } from 'react-i18next';
import DateField from '../../../components/forms/DateField.js';
import TextField from '../../../components/forms/TextField.js';
import { useToday } from '../../../hooks/useToday.js';

/** The period, item and due date of a bill. */
export default function ChargeFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="period"
        label={t('fees.fields.period')}
        hint={t('fees.bills.periodHint', { example: useToday().slice(0, 7) })}
        keyboardType="numbers-and-punctuation"
      />
      <TextField form={form} name="item" label={t('fees.fields.item')} />
      <DateField
        form={form}
        name="dueDate"
        label={t('fees.fields.dueDate')}
        hint={t('fees.bills.dueDateHint')}
        isOptional
      />
    </>
  );
}
