import { measureText } from '@estatecrew/domain/core/text.js';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '../../constants/theme.js';
import { formatDate } from '../../utils/dates.js';
import Row from '../layout/Row.js';

const MIN_FIELD_WIDTH = 140;
const LETTER_WIDTH = 8.5;
// An input's borders, padding and icon.
const INPUT_INSET = 62;

const getDateFieldWidth = () =>
  measureText(formatDate('2000-12-28')) * LETTER_WIDTH + INPUT_INSET;

/** Fields in one row, which wrap where their text would not fit. With `hasDates`, each has room for a date in the user's language. */
export default function FieldRow({
  children,
  hasDates,
  minFieldWidth = hasDates ? getDateFieldWidth() : MIN_FIELD_WIDTH,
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
