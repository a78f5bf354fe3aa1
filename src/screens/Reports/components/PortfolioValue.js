import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';

export default function PortfolioValue({ cell: { text, hint }, ...props }) {
  return (
    <View {...props}>
      {text && (
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
      )}
      {hint && (
        <AppText variant="caption" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
