import { StyleSheet, View } from 'react-native';
import { COLORS, GAP } from '../../constants/theme.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';

export default function EmptyState({ icon, title, hint, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={64} color={COLORS.mutedIcon} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {hint ? (
        <AppText color={COLORS.detail} style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 48,
    paddingHorizontal: 24,
  },
  text: { textAlign: 'center' },
});
