import { StyleSheet, TextInput } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import Field, { getInputStyle } from './Field.js';

/** Edits the value at the path `name` of a useForm `form`. Other props go to TextInput. */
export default function TextField({
  form,
  name,
  label,
  isOptional,
  hint,
  style,
  ...props
}) {
  const error = form.getError(name);
  return (
    <Field {...{ label, isOptional, hint, error }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={COLORS.caption}
        value={form.getValue(name) ?? ''}
        onChangeText={text => form.setValue(name, text)}
        {...props}
        style={[
          getInputStyle(error),
          props.multiline && styles.multiline,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingVertical: 12, textAlignVertical: 'top' },
});
