import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import { COLORS, GAP } from '../../constants/theme.js';

/** `facts` are `[label, value]`. One without a value is left out. */
export default function FactList({ facts }) {
  return facts
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Row key={label} gap={GAP} style={styles.row}>
        <AppText color={COLORS.detail} style={styles.label}>
          {label}
        </AppText>
        <AppText selectable variant="strong" style={styles.value}>
          {value}
        </AppText>
      </Row>
    ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
});
