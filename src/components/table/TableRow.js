import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, TONES } from '../../constants/theme.js';
import { memoWithHandlers } from '../ui/memoWithHandlers.js';
import Checkbox from './Checkbox.js';
import TableCells from './TableCells.js';

/** `isSelected` is undefined in a table without selection. */
function TableRow({
  columns,
  record,
  index,
  height,
  isSelected,
  isOpen,
  onToggle,
  ...props
}) {
  const { t } = useTranslation();
  return (
    <Pressable
      {...props}
      role="row"
      aria-rowindex={index + 2}
      aria-selected={isSelected}
      aria-current={isOpen || undefined}
      style={({ hovered, pressed }) => [
        styles.row,
        { transform: [{ translateY: index * height }], height },
        (hovered || pressed) && styles.hoveredRow,
        isSelected && styles.selectedRow,
        isOpen && styles.openRow,
      ]}
    >
      {isSelected === undefined ? (
        <View style={styles.inset} />
      ) : (
        <View role="gridcell" style={styles.checkboxCell}>
          <Checkbox
            label={t('desk.table.select', { name: columns[0].getText(record) })}
            checked={isSelected}
            tabIndex={-1}
            onPress={onToggle}
          />
        </View>
      )}
      <TableCells columns={columns} record={record} />
    </Pressable>
  );
}

export default memoWithHandlers(TableRow, ['onKeyDown', 'onPress', 'onToggle']);

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    paddingRight: 8,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.fill,
    userSelect: 'none',
  },
  hoveredRow: { backgroundColor: COLORS.lightFill },
  selectedRow: { backgroundColor: COLORS.page },
  openRow: { backgroundColor: TONES.blue.fill },
  inset: { width: 8 },
  checkboxCell: { justifyContent: 'center' },
});
