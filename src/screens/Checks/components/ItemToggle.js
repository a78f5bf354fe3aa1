import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Icon from '../../../components/ui/Icon.js';
import Touchable from '../../../components/ui/Touchable.js';
import {
  COLORS,
  MIN_TARGET_SIZE,
  RADII,
  TONES,
} from '../../../constants/theme.js';

/** Sets the form's field `name` to `value`, or clears it. */
export default function ItemToggle({ form, name, value, label, icon, tone }) {
  const isChecked = form.getValue(name) === value;
  const { fill, text } = TONES[tone];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => form.setValue(name, isChecked ? undefined : value)}
      style={[
        styles.toggle,
        isChecked && { backgroundColor: fill, borderColor: text },
      ]}
    >
      {isChecked && <Icon name={icon} size={16} color={text} />}
      <AppText variant="label" color={isChecked ? text : COLORS.detail}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 52,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
  },
});
