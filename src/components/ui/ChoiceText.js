import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from '../layout/Row.js';

/** The content of an input that opens a picker: its `text`, then `icon`. */
export default function ChoiceText({ text, isPlaceholder, icon, ...props }) {
  return (
    <Row {...props} style={styles.row}>
      <AppText
        color={isPlaceholder ? COLORS.caption : COLORS.title}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name={icon} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  text: { flex: 1, fontSize: 16 },
});
