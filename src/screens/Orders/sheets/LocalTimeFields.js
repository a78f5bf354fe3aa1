import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { addDays, fromLocalTime } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import DateField from '../../../components/forms/DateField.js';
import PickerField from '../../../components/forms/PickerField.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useToday } from '../../../hooks/useToday.js';

const DAY_CHIP_COUNT = 7;

export const HALF_HOURS = Array.from(
  { length: 48 },
  (_value, index) =>
    `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

/** The instant of `time` on the form's `date`, which is required. */
export function toFormInstant({ date }, time, { timeZone }) {
  if (!date) {
    throw createFieldError('required', 'date', 'date is required');
  }
  return fromLocalTime(date, time, timeZone);
}

/** Edits the form's `date`: one of the next days by its name, or any later one. */
export function DayField({ form, label }) {
  const { t } = useTranslation();
  const today = useToday();
  const weekdays = t('dates.weekdays').split(',');
  const names = [t('orders.days.today'), t('orders.days.tomorrow')];
  const options = Array.from({ length: DAY_CHIP_COUNT }, (_value, index) => {
    const value = addDays(today, index);
    return {
      value,
      label: names[index] ?? weekdays[new Date(value).getUTCDay()],
    };
  });
  return (
    <>
      <DateField form={form} name="date" label={label} minimumDate={today} />
      <ChipGroup
        label={t('orders.days.next')}
        options={options}
        value={form.values.date}
        onChange={date => form.setValue('date', date)}
      />
    </>
  );
}

export function TimeField(props) {
  const times = new Set(
    [...HALF_HOURS, props.form.getValue(props.name)].sort(),
  );
  return (
    <PickerField
      {...props}
      options={Array.from(times, value => ({ value, label: value }))}
    />
  );
}
