import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import ListRow from '../../../components/lists/ListRow.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, RADII } from '../../../constants/theme.js';
import { useIsCompact } from '../../../hooks/useIsCompact.js';

// Below this width an order number needs the icon's space.
const MIN_WIDTH_WITH_ICON = 300;

export default function SearchResult({ result, isActive, ...props }) {
  const { icon, tone, title, hint, accessory } = result;
  const isCompact = useIsCompact(MIN_WIDTH_WITH_ICON);
  const row = useRef(null);
  useEffect(() => {
    if (isActive) {
      // Only a browser's views have this method.
      row.current.scrollIntoView?.({ block: 'center' });
    }
  }, [isActive]);
  return (
    <Touchable
      {...props}
      ref={row}
      role="option"
      aria-selected={isActive}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <ListRow
        wraps
        icon={!isCompact && icon}
        {...{ tone, title, hint, accessory }}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.surface,
  },
  activeRow: { borderColor: COLORS.action, backgroundColor: COLORS.page },
});
