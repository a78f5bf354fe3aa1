import { StyleSheet, View } from 'react-native';
import { GAP, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import { useIsNarrow } from '../../hooks/useIsCompact.js';
import Row from '../layout/Row.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import TintedIcon from '../ui/TintedIcon.js';
import Touchable from '../ui/Touchable.js';

/**
 * One job, which `onPress` opens. `marker` replaces the icon, `children` follow `hint`,
 * and `action` holds the props of its button.
 */
export default function AgendaRow({
  icon,
  tone,
  marker,
  title,
  hint,
  action,
  onPress,
  children,
}) {
  const isNarrow = useIsNarrow();
  return (
    <Row role="group" aria-label={title} style={isNarrow && styles.stacked}>
      <Touchable onPress={onPress} style={styles.summary}>
        {marker ?? (!isNarrow && <TintedIcon name={icon} tone={tone} />)}
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          {hint ? (
            <AppText variant="detail" numberOfLines={2}>
              {hint}
            </AppText>
          ) : null}
          {children}
        </View>
      </Touchable>
      {action && <Button variant="pill" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    flexShrink: 0,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
  },
});
