import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import AmountRow from '../lists/AmountRow.js';

/** A checkbox with a `label`, and an optional `hint` and figure `value`. */
export default function CheckboxRow({
  isChecked,
  label,
  hint,
  hintColor,
  value,
  onPress,
}) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? COLORS.action : COLORS.caption}
      />
      <View style={styles.texts}>
        <AmountRow label={label} value={value} />
        {hint ? (
          <AppText variant="caption" color={hintColor}>
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 2,
  },
  texts: { flex: 1 },
});
