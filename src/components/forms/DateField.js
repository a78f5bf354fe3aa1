import { usePlatform } from '../../store/context.js';
import Field, { getInputStyle } from './Field.js';

/** Edits a calendar date: YYYY-MM-DD, or null. */
export default function DateField({
  form,
  name,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { DateInput } = usePlatform();
  const error = form.getError(name);
  return (
    <Field {...fieldProps} error={error}>
      <DateInput
        label={fieldProps.label}
        value={form.getValue(name)}
        onChange={date => form.setValue(name, date)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        style={getInputStyle(error)}
      />
    </Field>
  );
}
