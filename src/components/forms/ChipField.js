import ChipGroup from '../ui/ChipGroup.js';
import Field from './Field.js';

export default function ChipField({ form, name, options, ...fieldProps }) {
  return (
    <Field {...fieldProps} error={form.getError(name)}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        value={form.getValue(name)}
        onChange={value => form.setValue(name, value)}
      />
    </Field>
  );
}
