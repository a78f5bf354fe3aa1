import {
  StyleSheet,
  unstable_createElement as createElement,
} from 'react-native-web';

export default function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  style,
}) {
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    value: value ?? '',
    min: minimumDate,
    max: maximumDate,
    onChange: event => onChange(event.target.value || null),
    style: [styles.input, style],
  });
}

const styles = StyleSheet.create({
  input: {
    boxSizing: 'border-box',
    width: '100%',
    borderStyle: 'solid',
    fontFamily: 'System',
  },
});
