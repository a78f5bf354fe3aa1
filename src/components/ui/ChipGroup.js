import { StyleSheet } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, TONES } from '../../constants/theme.js';
import { toggleItem } from '../../utils/lists.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from '../layout/Row.js';
import Touchable from './Touchable.js';

/** `options` are `{ value, label }`. An array `value` allows several choices. */
export default function ChipGroup({ label, options, value, onChange }) {
  const isMultiple = Array.isArray(value);
  return (
    <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const isChecked = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            onPress={() =>
              onChange(
                isMultiple ? toggleItem(value, option.value) : option.value,
              )
            }
            style={[styles.chip, isChecked && styles.checked]}
          >
            {isChecked && (
              <Icon name="checkmark" size={16} color={TONES.blue.text} />
            )}
            <AppText
              variant="label"
              color={isChecked ? TONES.blue.text : COLORS.detail}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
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
  checked: { borderColor: COLORS.action, backgroundColor: TONES.blue.fill },
});
