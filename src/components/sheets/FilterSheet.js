import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';
import ChipGroup from '../ui/ChipGroup.js';
import Field from '../forms/Field.js';
import Sheet from './Sheet.js';

/** The labels of the options that `values` selects among `filters`. */
export const listFilterLabels = (filters, values) =>
  filters.flatMap(({ name, options }) =>
    options
      .filter(({ value }) => value === values[name])
      .map(({ label }) => label),
  );

/**
 * `filters` are `{ name, label, options }`, and each also offers "All", whose value
 * is undefined. `onChange` receives the values by name after each choice.
 */
export default function FilterSheet({ filters, values, onChange, onClose }) {
  const { t } = useTranslation();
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
