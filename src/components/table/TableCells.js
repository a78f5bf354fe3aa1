import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import { getCellStyle } from './columns.js';

function TableCells({ columns, record }) {
  return columns.map((column, index) => {
    const hint = column.getHint?.(record);
    return (
      <View key={column.name} role="gridcell" style={getCellStyle(column)}>
        {column.render ? (
          column.render(record)
        ) : (
          <AppText
            variant={index === 0 ? 'label' : 'detail'}
            numberOfLines={1}
            style={column.isNumeric && styles.number}
          >
            {column.getText(record)}
          </AppText>
        )}
        {hint ? (
          <AppText variant="caption" numberOfLines={1}>
            {hint}
          </AppText>
        ) : null}
      </View>
    );
  });
}

export default memo(TableCells);

const styles = StyleSheet.create({ number: { fontVariant: ['tabular-nums'] } });
