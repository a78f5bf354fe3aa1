import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  COLORS,
  GAP,
  PAGE_PADDING,
  RADII,
  SHADOWS,
} from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import Row from '../layout/Row.js';
import AppText from './AppText.js';
import { memoWithHandlers } from './memoWithHandlers.js';
import Touchable from './Touchable.js';

const MIN_WIDTH_FOR_THREE_COLUMNS = 350;
const GridContext = createContext(null);

/** Lays out Counters: one row on a wide screen, otherwise three or two to a row. */
export function CounterGrid({ children }) {
  const isWide = useIsWide();
  const [counterCount, setCounterCount] = useState(0);
  const hasTwoColumns =
    useIsCompact(MIN_WIDTH_FOR_THREE_COLUMNS) || counterCount === 4;
  const phoneStyle = hasTwoColumns ? styles.half : styles.third;
  const cellStyle = isWide ? styles.wide : phoneStyle;
  const grid = useMemo(() => ({ cellStyle, setCounterCount }), [cellStyle]);
  return (
    <Row wraps gap={isWide ? GAP : 8}>
      <GridContext value={grid}>{children}</GridContext>
    </Row>
  );
}

/** A count in Home's CounterGrid. With `isWarning`, a value above zero is red. */
function Counter({ label, value, isWarning, onPress }) {
  const { cellStyle, setCounterCount } = useContext(GridContext);
  useLayoutEffect(() => {
    setCounterCount(count => count + 1);
    return () => setCounterCount(count => count - 1);
  }, [setCounterCount]);
  return (
    <Touchable onPress={onPress} style={[styles.counter, cellStyle]}>
      <AppText variant="overline" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="figure"
        color={isWarning && value > 0 ? COLORS.danger : COLORS.title}
      >
        {value}
      </AppText>
    </Touchable>
  );
}

export default memoWithHandlers(Counter, ['onPress']);

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingTop: 10,
    paddingBottom: 6,
    paddingLeft: GAP,
    paddingRight: 4,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  third: { flexBasis: '30%' },
  half: { flexBasis: '40%' },
  wide: {
    flexBasis: 0,
    maxWidth: 420,
    paddingTop: GAP,
    paddingBottom: 10,
    paddingLeft: PAGE_PADDING,
  },
  label: { fontSize: 11, letterSpacing: 0 },
});
