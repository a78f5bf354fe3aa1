import { StyleSheet, View } from 'react-native';
import { COLORS, GAP, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import { useIsNarrow } from '../../hooks/useIsCompact.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import TintedIcon from '../ui/TintedIcon.js';
import Touchable from '../ui/Touchable.js';

/**
 * A row of a card, menu or sheet. `accessory` replaces the chevron. With `wraps`, or on
 * a narrow screen, it moves below texts that it would otherwise shrink.
 */
export default function ListRow({
  icon,
  tone,
  title,
  hint,
  accessory,
  isFilled,
  wraps: alwaysWraps,
  ...props
}) {
  const isNarrow = useIsNarrow();
  const wraps = alwaysWraps || (isNarrow && Boolean(accessory));
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[styles.row, wraps && styles.wrapping, isFilled && styles.filled]}
    >
      {icon && !isNarrow && <TintedIcon name={icon} tone={tone} />}
      <View
        style={[
          styles.texts,
          wraps && (alwaysWraps ? styles.wrappingTexts : styles.narrowTexts),
        ]}
      >
        <AppText variant="strong">{title}</AppText>
        {hint ? <AppText variant="detail">{hint}</AppText> : null}
      </View>
      {accessory ??
        (props.onPress && (
          <Icon name="chevron-forward" color={COLORS.mutedIcon} />
        ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
  },
  wrapping: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    rowGap: 4,
  },
  filled: {
    padding: GAP,
    borderRadius: RADII.control,
    backgroundColor: COLORS.lightFill,
    borderWidth: 1,
    borderColor: COLORS.fill,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2 },
  wrappingTexts: { flexBasis: 150 },
  narrowTexts: { flexBasis: 110 },
});
