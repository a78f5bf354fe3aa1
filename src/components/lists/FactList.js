import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, GAP } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { PaneContext } from '../layout/Pane.js';
import AppText from '../ui/AppText.js';

/** `facts` are `[label, value]`. One without a value is omitted. On a wide page, values start beside the labels. */
export default function FactList({ facts }) {
  const isInPane = Boolean(useContext(PaneContext));
  const hasColumns = useIsWide() && !isInPane;
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} style={styles.row}>
        <AppText color={COLORS.detail} style={hasColumns && styles.labelColumn}>
          {label}
        </AppText>
        <AppText
          selectable
          variant="strong"
          style={hasColumns ? styles.valueColumn : styles.value}
        >
          {value}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  value: { flexGrow: 1, textAlign: 'right' },
  labelColumn: { width: 180 },
  valueColumn: { flex: 1 },
});
