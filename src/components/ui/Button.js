import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  COLORS,
  MIN_TARGET_SIZE,
  RADII,
  TONES,
} from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { memoWithHandlers } from './memoWithHandlers.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = {
  primary: COLORS.onBrand,
  danger: COLORS.onBrand,
  header: COLORS.onBrand,
  secondary: COLORS.body,
  pill: COLORS.body,
  link: COLORS.action,
  cell: TONES.blue.text,
};
const SMALL_VARIANTS = ['pill', 'header', 'cell'];

/** `grow` is its share of a row's width. `tone` colours the icon. */
function Button({
  label,
  icon,
  variant = 'primary',
  tone,
  grow,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  // Buttons that share a narrow row give their icon's space to the label.
  const isCompact = useIsCompact() && Boolean(grow);
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        grow && { flexGrow: Number(grow) },
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} size="small" />}
      {icon && !isBusy && !isCompact && (
        <Icon name={icon} size={18} color={TONES[tone]?.text ?? color} />
      )}
      <AppText
        variant={SMALL_VARIANTS.includes(variant) ? 'label' : 'strong'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default memoWithHandlers(Button, ['onPress']);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  compact: { paddingHorizontal: 6 },
  label: { textAlign: 'center' },
  primary: { backgroundColor: COLORS.action },
  danger: { backgroundColor: COLORS.danger },
  secondary: {
    backgroundColor: COLORS.fill,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
  },
  pill: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.lightFill,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  header: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onBrandFill,
  },
  link: { minHeight: MIN_TARGET_SIZE },
  cell: {
    justifyContent: 'flex-start',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
  },
});
