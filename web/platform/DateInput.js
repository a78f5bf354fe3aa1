import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  unstable_createElement as createElement,
  View,
} from 'react-native-web';
import ChoiceText from '../../src/components/ui/ChoiceText.js';
import { formatDate } from '../../src/utils/dates.js';

// Without a maximum, the input accepts a year of six digits.
const MAX_DATE = '9999-12-31';

/**
 * A browser formats its date input in its own language. The input is therefore a
 * transparent overlay on the app's text, and is visible only during keyboard input.
 */
export default function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  style,
}) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  // A partly typed year, such as 0020, is a date that the caller may reject.
  const [draftValue, setDraftValue] = useState(null);

  function handleChange({ target }) {
    setDraftValue(target.value);
    onChange(target.value || null);
  }

  function handleBlur() {
    setDraftValue(null);
    setIsTyping(false);
  }

  return (
    <View>
      <View aria-hidden style={style}>
        <ChoiceText
          text={value ? formatDate(value) : t('common.choose')}
          isPlaceholder={!value}
          icon="calendar-outline"
        />
      </View>
      {createElement('input', {
        type: 'date',
        'aria-label': label,
        value: draftValue ?? value ?? '',
        min: minimumDate,
        max: maximumDate ?? MAX_DATE,
        onChange: handleChange,
        onClick: event => event.target.showPicker?.(),
        onKeyUp: () => setIsTyping(true),
        onBlur: handleBlur,
        style: [style, styles.input, !isTyping && styles.transparent],
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    boxSizing: 'border-box',
    width: '100%',
    height: '100%',
    borderStyle: 'solid',
    fontFamily: 'System',
  },
  transparent: { opacity: 0, cursor: 'pointer' },
});
