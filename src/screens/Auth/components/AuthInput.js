import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/ui/Icon.js';
import TextField from '../../../components/forms/TextField.js';
import { COLORS, RADII } from '../../../constants/theme.js';

/** A filled TextField with a leading icon, whose `label` is its placeholder. */
export default function AuthInput({ icon, label, ...props }) {
  return (
    <View>
      <TextField
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={props.form.submit}
        style={styles.input}
        {...props}
      />
      <Icon name={icon} size={22} color={COLORS.action} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 58,
    paddingLeft: 54,
    borderRadius: RADII.card,
    backgroundColor: COLORS.lightFill,
    fontWeight: '500',
  },
  icon: { position: 'absolute', top: 18, left: 20, pointerEvents: 'none' },
});
