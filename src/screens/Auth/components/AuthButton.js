import { StyleSheet } from 'react-native';
import Button from '../../../components/ui/Button.js';
import { RADII, SHADOWS } from '../../../constants/theme.js';

export default function AuthButton(props) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    marginTop: 8,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.raised,
  },
});
