import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import { COLORS, GAP } from '../../constants/theme.js';

/** `facts` are `[label, value]`. One without a value is omitted. */
export default function FactList({ facts }) {
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} style={styles.row}>
        <AppText color={COLORS.detail}>{label}</AppText>
        <AppText selectable variant="strong" style={styles.value}>
          {value}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  value: { flexGrow: 1, textAlign: 'right' },
});
