import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TONES } from '../../constants/theme.js';
import AppText from './AppText.js';

export default function Note({ text, tone = 'amber', children, ...props }) {
  const toneStyle = tone !== 'amber' && {
    backgroundColor: TONES[tone].fill,
    borderLeftColor: TONES[tone].text,
  };
  return (
    <View {...props} style={[styles.note, toneStyle]}>
      <AppText variant="detail" color={TONES[tone].text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 8,
    padding: 10,
    borderRadius: RADII.input,
    borderLeftWidth: 3,
    borderLeftColor: COLORS.accent,
    backgroundColor: COLORS.note,
  },
});
