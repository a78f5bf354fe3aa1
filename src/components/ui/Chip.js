import { StyleSheet } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, TONES } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  ...props
}) {
  const color = isSelected ? TONES.blue.text : COLORS.detail;
  return (
    <Touchable {...props} style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.action, backgroundColor: TONES.blue.fill },
});
