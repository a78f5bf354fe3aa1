import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import { useToday } from '../../../hooks/useToday.js';

/** The period and item of a bill. */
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
    </>
  );
}
