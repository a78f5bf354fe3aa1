import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import { memoWithHandlers } from '../ui/memoWithHandlers.js';
import Touchable from '../ui/Touchable.js';
import Checkbox from './Checkbox.js';
import { getCellStyle, getNextSort, getSortDirection } from './columns.js';

const SORT_ICONS = {
  none: 'swap-vertical',
  ascending: 'arrow-up',
  descending: 'arrow-down',
};

function TableHeader({
  columns,
  sort,
  onSort,
  isSelectable,
  checked,
  onToggleAll,
  scrollbarWidth,
}) {
  const { t } = useTranslation();
  return (
    <View role="row" aria-rowindex={1} style={styles.row}>
      {isSelectable ? (
        <View role="gridcell">
          <Checkbox
            label={t('desk.table.selectAll')}
            checked={checked}
            onPress={onToggleAll}
          />
        </View>
      ) : (
        <View style={styles.inset} />
      )}
      {columns.map(column => {
        const direction = getSortDirection(column, sort);
        const isSorted = direction !== 'none';
        return (
          <View
            key={column.name}
            role="columnheader"
            aria-sort={direction}
            style={getCellStyle(column)}
          >
            <Touchable
              onPress={() => onSort(getNextSort(column, sort))}
              style={styles.button}
            >
              <AppText
                variant="overline"
                color={isSorted && COLORS.action}
                numberOfLines={1}
              >
                {column.label}
              </AppText>
              <Icon
                name={SORT_ICONS[direction]}
                size={13}
                color={isSorted ? COLORS.action : COLORS.mutedIcon}
              />
            </Touchable>
          </View>
        );
      })}
      <View style={{ width: scrollbarWidth }} />
    </View>
  );
}

export default memoWithHandlers(TableHeader, ['onSort', 'onToggleAll']);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingRight: 8,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.lightFill,
  },
  inset: { width: 8 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
});
