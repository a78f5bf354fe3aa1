import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** An icon and a line of detail, as a link with `onPress`. Renders nothing without `text`. */
function InfoRow({ icon, text, onPress, numberOfLines }) {
  const Container = onPress ? Touchable : View;
  return text ? (
    <Container
      {...(onPress && { onPress })}
      style={[styles.row, onPress && styles.link]}
    >
      <Icon name={icon} size={16} color={COLORS.caption} />
      <AppText
        variant="detail"
        color={onPress && COLORS.action}
        numberOfLines={numberOfLines}
      >
        {text}
      </AppText>
    </Container>
  ) : null;
}

export default memo(InfoRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  link: { minHeight: MIN_TARGET_SIZE, marginVertical: -6, paddingVertical: 6 },
});
