import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLORS,
  GAP,
  HEADER_GRADIENT,
  PAGE_PADDING,
  RADII,
} from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { usePlatform } from '../../store/context.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import Row from './Row.js';

// Beside more actions, a header below NARROW_WIDTH has no room for its subtitle.
const MAX_ACTIONS_BESIDE_SUBTITLE = 2;
const NARROW_WIDTH = 340;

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
  const isSubtitleBelow =
    useIsCompact(NARROW_WIDTH) && actions.length > MAX_ACTIONS_BESIDE_SUBTITLE;
  const subtitleText = subtitle ? (
    <AppText
      variant="detail"
      color={COLORS.onBrand}
      numberOfLines={2}
      style={isSubtitleBelow && styles.subtitleBelow}
    >
      {subtitle}
    </AppText>
  ) : null;
  return (
    <Gradient
      colors={HEADER_GRADIENT}
      style={[styles.header, { paddingTop: top, paddingBottom: overlap }]}
    >
      <Row
        gap={isCompact ? 6 : GAP}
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
        <View style={styles.texts}>
          <AppText
            variant={isCompact ? 'heading' : 'header'}
            color={COLORS.onBrand}
            headingLevel={1}
            numberOfLines={2}
            style={isCompact && styles.compactTitle}
          >
            {title}
          </AppText>
          {!isSubtitleBelow && subtitleText}
        </View>
        {actions.map(action => (
          <IconButton key={action.label} variant="header" {...action} />
        ))}
      </Row>
      {isSubtitleBelow && subtitleText}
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
  subtitleBelow: {
    marginTop: -8,
    marginBottom: GAP,
    marginHorizontal: PAGE_PADDING,
  },
  texts: { flex: 1, gap: 2 },
});
