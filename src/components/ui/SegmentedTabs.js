import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import AppText from './AppText.js';
import { memoWithHandlers } from './memoWithHandlers.js';
import Touchable from './Touchable.js';

const Tab = memoWithHandlers(
  ({ label, isSelected, onPress }) => (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        label.includes(' ') && styles.wrappable,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="label"
        color={isSelected ? COLORS.onBrand : COLORS.detail}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  ),
  ['onPress'],
);

/** `options` are `{ value, label }`. With `wraps`, tabs that do not fit start another row. */
export default function SegmentedTabs({ options, value, onChange, wraps }) {
  return (
    <View role="tablist" style={[styles.tabs, wraps && styles.wrapping]}>
      {options.map(option => (
        <Tab
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  wrapping: { flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.input,
  },
  // A tab of one word keeps its width, since shrinking would split the word.
  wrappable: { flexShrink: 1 },
  selected: { backgroundColor: COLORS.action },
  label: { textAlign: 'center' },
});
