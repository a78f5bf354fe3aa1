import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import Field, { getInputStyle } from './Field.js';
import Icon from '../ui/Icon.js';

/** The platform's own picker, for one of a few fixed `options`. */
export default function PickerField({ form, name, options, ...fieldProps }) {
  const error = form.getError(name);
  return (
    <Field {...fieldProps} error={error}>
      <View style={getInputStyle(error)}>
        <Picker
          aria-label={fieldProps.label}
          selectedValue={form.getValue(name)}
          onValueChange={value => form.setValue(name, value)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
        {Platform.OS === 'web' && (
          <Icon name="chevron-down" style={styles.chevron} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 46,
    borderWidth: 0,
    backgroundColor: COLORS.surface,
    fontSize: 16,
    color: COLORS.title,
  },
  chevron: { position: 'absolute', top: 13, right: 14, pointerEvents: 'none' },
  wheel: { height: 110, fontSize: 16, color: COLORS.title },
});
