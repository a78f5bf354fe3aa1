import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import AppText from './AppText.js';
import { memoWithHandlers } from './memoWithHandlers.js';
import Touchable from './Touchable.js';

const Tab = memoWithHandlers(
  ({ label, isSelected, isWide, onPress }) => (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isWide && styles.wide, isSelected && styles.selected]}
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

/** `options` are `{ value, label }`. Tabs that do not fit start another row. */
export default function SegmentedTabs({ options, value, onChange }) {
  const isWide = useIsWide();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => (
        <Tab
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          isWide={isWide}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: RADII.input,
  },
  wide: { paddingHorizontal: 14 },
  selected: { backgroundColor: COLORS.action },
  label: { textAlign: 'center' },
});
