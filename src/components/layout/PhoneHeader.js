import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLORS,
  GAP,
  HEADER_GRADIENT,
  MIN_TARGET_SIZE,
  PAGE_PADDING,
  RADII,
} from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { usePlatform } from '../../store/context.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import Row from './Row.js';

const MIN_TITLE_WIDTH = 110;
const METRICS = {
  compact: { padding: GAP, gap: 6, letterWidth: 9.5 },
  normal: { padding: PAGE_PADDING, gap: GAP, letterWidth: 12 },
};

/** Whether the longest word of `title` fits beside `buttonCount` buttons. */
function useFitsBesideButtons(
  title,
  buttonCount,
  { padding, gap, letterWidth },
) {
  const { width, fontScale } = useWindowDimensions();
  const wordWidths = (title?.match(/\w+/g) ?? []).map(
    word => word.length * letterWidth,
  );
  return (
    width - 2 * padding - buttonCount * (MIN_TARGET_SIZE + gap) >=
    Math.max(MIN_TITLE_WIDTH, ...wordWidths) * fontScale
  );
}

export default function PhoneHeader({
  title,
  subtitle,
  actions,
  onBack,
  overlap,
  columnStyle,
}) {
  const { t } = useTranslation();
  const { Gradient } = usePlatform();
  const isCompact = useIsCompact();
  const { top } = useSafeAreaInsets();
  const metrics = METRICS[isCompact ? 'compact' : 'normal'];
  const isTitleBeside = useFitsBesideButtons(
    title,
    actions.length + (onBack ? 1 : 0),
    metrics,
  );
  const texts = (
    <>
      <AppText
        variant={isCompact ? 'heading' : 'header'}
        color={COLORS.onBrand}
        headingLevel={1}
        numberOfLines={2}
        style={isCompact && styles.compactTitle}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="detail" color={COLORS.onBrand} numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <Gradient
      colors={HEADER_GRADIENT}
      style={[styles.header, { paddingTop: top, paddingBottom: overlap }]}
    >
      <Row
        gap={metrics.gap}
        style={[styles.row, isCompact && styles.compactRow, columnStyle]}
      >
        {onBack && (
          <IconButton
            variant="header"
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        <View style={styles.texts}>{isTitleBeside && texts}</View>
        {actions.map(action => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </Row>
      {!isTitleBeside && <View style={styles.textsBelow}>{texts}</View>}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  row: {
    minHeight: 88,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 22,
    paddingBottom: PAGE_PADDING,
  },
  compactRow: { paddingHorizontal: GAP },
  compactTitle: { fontSize: 17 },
  textsBelow: {
    marginTop: -8,
    marginBottom: GAP,
    marginHorizontal: PAGE_PADDING,
  },
  texts: { flex: 1, gap: 2 },
});
