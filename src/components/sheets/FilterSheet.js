import { t } from 'i18next';
import { usePlatform } from '../../store/context.js';
import { formatDate } from '../../utils/dates.js';
import Button from '../ui/Button.js';
import ChipGroup from '../ui/ChipGroup.js';
import Field, { getInputStyle } from '../forms/Field.js';
import FieldRow from '../forms/FieldRow.js';
import Sheet from './Sheet.js';

/** The filters of a list's dates `from` and `to`. */
export const listDateFilters = () =>
  ['from', 'to'].map(name => ({
    name,
    label: t(`filters.dates.${name}`),
    isDate: true,
    options: [],
  }));

/** The labels of the options and dates that `values` selects among `filters`. */
export const listFilterLabels = (filters, values) =>
  filters.flatMap(({ name, label, options, isDate }) =>
    isDate && values[name]
      ? `${label} ${formatDate(values[name])}`
      : options
          .filter(({ value }) => value === values[name])
          .map(option => option.label),
  );

/**
 * `filters` are those of `listDateFilters`, or `{ name, label, options }`, which also offer
 * "All", whose value is undefined. `onChange` receives the values by name after each choice.
 */
export default function FilterSheet({ filters, values, onChange, onClose }) {
  const { DateInput } = usePlatform();
  const dateFilters = filters.filter(({ isDate }) => isDate);
  const clearFilters = () =>
    onChange(Object.fromEntries(filters.map(({ name }) => [name, undefined])));
  return (
    <Sheet
      title={t('common.filters')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('filters.clear')}
            onPress={clearFilters}
          />
          <Button grow label={t('common.done')} onPress={() => onClose()} />
        </>
      }
    >
      {dateFilters.length > 0 && (
        <FieldRow hasDates>
          {dateFilters.map(({ name, label }) => (
            <Field key={name} label={label}>
              <DateInput
                label={label}
                value={values[name] ?? null}
                onChange={date =>
                  onChange({ ...values, [name]: date ?? undefined })
                }
                style={getInputStyle()}
              />
            </Field>
          ))}
        </FieldRow>
      )}
      {filters
        .filter(({ options }) => options.length > 0)
        .map(({ name, label, options }) => (
          <Field key={name} label={label}>
            <ChipGroup
              label={label}
              options={[{ label: t('common.all') }, ...options]}
              value={values[name] ?? undefined}
              onChange={value => onChange({ ...values, [name]: value })}
            />
          </Field>
        ))}
    </Sheet>
  );
}
