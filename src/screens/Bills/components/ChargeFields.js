import { toMonth } from '@estatecrew/domain/core/months.js';
import { useTranslation } from 'react-i18next';
import DateField from '../../../components/forms/DateField.js';
import TextField from '../../../components/forms/TextField.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

/** The period, item and due date of a bill. */
export default function ChargeFields({ form }) {
  const { t } = useTranslation();
  const charges = useRecords('charges', {
    filter: { archivedAt: null },
    sort: ['name', 'id'],
  });
  return (
    <>
      <TextField
        form={form}
        name="period"
        label={t('fees.fields.period')}
        hint={t('fees.bills.periodHint', { example: toMonth(useToday()) })}
        keyboardType="numbers-and-punctuation"
      />
      <TextField form={form} name="item" label={t('fees.fields.item')} />
      {charges.length > 0 && (
        <ChipGroup
          label={t('screens.Charges')}
          options={charges.map(({ name }) => ({ value: name, label: name }))}
          value={form.values.item}
          onChange={name => form.setValue('item', name)}
        />
      )}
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
