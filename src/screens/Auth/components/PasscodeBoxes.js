import {
  normalizeCode,
  PASSCODE_LENGTH,
} from '@estatecrew/domain/accounts/signIn.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Field from '../../../components/forms/Field.js';
import Row from '../../../components/layout/Row.js';
import { COLORS, RADII } from '../../../constants/theme.js';

const extractDigits = text =>
  normalizeCode(text).replace(/\D/g, '').slice(0, PASSCODE_LENGTH);

/** One box a digit, under a single invisible input, so that pasting and autofill work. */
export default function PasscodeBoxes({ form, name }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const code = form.getValue(name);
  const error = form.getError(name);
  const activeIndex = isFocused
    ? Math.min(code.length, PASSCODE_LENGTH - 1)
    : null;
  return (
    <Field error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: PASSCODE_LENGTH }, (_item, index) => (
            <View
              key={index}
              style={[styles.box, index === activeIndex && styles.active]}
            >
              <AppText variant="header" color={COLORS.title}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('signIn.passcode')}
          aria-invalid={Boolean(error)}
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChangeText={text => form.setValue(name, extractDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={form.submit}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
  },
  active: {
    borderColor: COLORS.action,
    boxShadow: `0 0 0 1px ${COLORS.action}`,
  },
  // iOS gives no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    fontSize: 16,
    color: COLORS.surface,
  },
});
