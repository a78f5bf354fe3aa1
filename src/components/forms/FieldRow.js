import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../constants/theme.js';
import Row from '../layout/Row.js';

const MIN_FIELD_WIDTH = 140;

/** Fields in one row, which wrap where their text would not fit. */
export default function FieldRow({
  children,
  minFieldWidth = MIN_FIELD_WIDTH,
}) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minFieldWidth * fontScale }];
  return (
    <Row wraps gap={GAP} style={styles.row}>
      {Children.map(children, field => (
        <View style={cellStyle}>{field}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1 },
});
