import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import AppText from './AppText.js';

const MAX_COUNT = 99;

/** The accessible name of a control that shows `count` beside `label`. */
export const formatCountedLabel = (label, count) =>
  count > 0 ? `${label} (${count})` : label;

export default function CountBadge({ count }) {
  return (
    count > 0 && (
      <View style={styles.badge}>
        <AppText variant="badge" color={TONES.red.text} numberOfLines={1}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: TONES.red.fill,
  },
});
