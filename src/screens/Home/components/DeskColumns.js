import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../../components/lists/EmptyState.js';
import { GAP } from '../../../constants/theme.js';
import { useIsCompact } from '../../../hooks/useIsCompact.js';

const COLUMN_NAMES = ['main', 'plan', 'side'];
const MIN_WIDTH_FOR_THREE_COLUMNS = 1200;

/**
 * Lays `cards` out by their `column`. A card without content renders nothing, so only
 * a column's height shows that it is empty. The other columns then take its width.
 */
export default function DeskColumns({ cards, renderCard }) {
  const { t } = useTranslation();
  const hasTwoColumns = useIsCompact(MIN_WIDTH_FOR_THREE_COLUMNS);
  const [emptyFlags, setEmptyFlags] = useState({});
  const getColumnName = ({ column = 'main' }) =>
    hasTwoColumns && column === 'plan' ? 'side' : column;
  const sortedCards = [...cards].sort(
    (first, second) => Boolean(second.leadsColumn) - Boolean(first.leadsColumn),
  );

  function updateFlag(name, { width, height }) {
    // A covered screen has a layout size of zero.
    if (width > 0) {
      setEmptyFlags(flags => ({ ...flags, [name]: height === 0 }));
    }
  }

  return (
    <>
      <View style={styles.columns}>
        {COLUMN_NAMES.map(name => (
          <View
            key={name}
            style={[
              styles.column,
              name === 'main' && styles.main,
              emptyFlags[name] && styles.empty,
            ]}
            onLayout={event => updateFlag(name, event.nativeEvent.layout)}
          >
            {sortedCards
              .filter(card => getColumnName(card) === name)
              .map(renderCard)}
          </View>
        ))}
      </View>
      {COLUMN_NAMES.every(name => emptyFlags[name]) && (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('desk.home.empty')}
          hint={t('desk.home.emptyHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  column: { flex: 2, gap: GAP, maxWidth: 560 },
  main: { flex: 3, maxWidth: 720 },
  empty: { position: 'absolute', width: 300 },
});
