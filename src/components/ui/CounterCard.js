import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';
import { memoWithHandlers } from './memoWithHandlers.js';
import Row from '../layout/Row.js';

/** Place these in a wrapping Row: two fit across a phone. Only a red `tone` colours the value, and not zero. */
function CounterCard({
  label,
  value,
  valueVariant = 'figure',
  icon,
  tone = 'blue',
  onPress,
}) {
  // On a narrow card the label needs the full width, and the icon moves beside the value.
  const isCompact = useIsCompact();
  const isWarning = tone === 'red' && /[1-9]/.test(value);
  const iconElement = <Icon name={icon} size={18} color={TONES[tone].text} />;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row isSpread gap={4}>
        <AppText variant="overline">{label}</AppText>
        {!isCompact && iconElement}
      </Row>
      <Row isSpread gap={4} style={styles.value}>
        <AppText
          variant={valueVariant}
          color={isWarning ? TONES.red.text : COLORS.title}
        >
          {value}
        </AppText>
        {isCompact && iconElement}
      </Row>
    </Card>
  );
}

export default memoWithHandlers(CounterCard, ['onPress']);

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 136, alignSelf: 'stretch' },
  value: { marginTop: 'auto' },
});
