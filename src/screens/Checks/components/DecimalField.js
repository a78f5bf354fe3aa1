import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import Button from '../../../components/ui/Button.js';
import Field, { getInputStyle } from '../../../components/forms/Field.js';
import Row from '../../../components/layout/Row.js';

/** A typed decimal, with a button for its sign because the decimal keypad of iOS has no minus key. */
export default function DecimalField({
  form,
  name,
  inputLabel,
  error: typingError,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const text = form.getValue(name) ?? '';
  const error = form.getError(name) || typingError;
  return (
    <Field {...fieldProps} error={error}>
      <Row gap={6}>
        <TextInput
          aria-label={inputLabel ?? fieldProps.label}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          autoComplete="off"
          maxLength={30}
          value={text}
          onChangeText={value => form.setValue(name, value)}
          style={[getInputStyle(error), styles.input]}
        />
        <Button
          variant="secondary"
          label="±"
          aria-label={t('checks.toggleSign')}
          onPress={() =>
            form.setValue(
              name,
              text.startsWith('-') ? text.slice(1) : `-${text}`,
            )
          }
          style={styles.signButton}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0 },
  signButton: { width: 44, minHeight: 48, paddingHorizontal: 0, flexShrink: 0 },
});
