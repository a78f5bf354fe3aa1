import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';

/** A control with its label above, and its error or hint below. */
export default function Field({ label, isOptional, hint, error, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {label && (
        <AppText variant="label">
          {isOptional ? t('common.optional', { label }) : label}
        </AppText>
      )}
      {children}
      {error || hint ? (
        <AppText variant="caption" color={error && COLORS.danger}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const getInputStyle = error => [styles.input, error && styles.invalid];

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
    outlineColor: COLORS.action,
    fontSize: 16,
    color: COLORS.title,
  },
  invalid: { borderColor: COLORS.danger },
});
