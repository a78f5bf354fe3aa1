import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import { COLORS, GAP, RADII } from '../../../constants/theme.js';

/** An invite code or a passcode in large type. */
export default function CodeText({ code }) {
  return (
    <AppText selectable variant="figure" style={styles.code}>
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: GAP,
    borderRadius: RADII.control,
    backgroundColor: COLORS.page,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
