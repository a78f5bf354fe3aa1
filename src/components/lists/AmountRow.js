import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import Row from '../layout/Row.js';

/** A label that may wrap, and a figure that never does. `children` follow the figure. */
export default function AmountRow({
  label,
  value,
  isHeading,
  color,
  children,
}) {
  return (
    <Row wraps style={styles.row}>
      <AppText variant={isHeading ? 'title' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isHeading ? 'title' : 'strong'}
        color={color}
        style={styles.value}
      >
        {value}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 2 },
  label: { flexGrow: 1, flexBasis: 110 },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
