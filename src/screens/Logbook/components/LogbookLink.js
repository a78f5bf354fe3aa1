import { StyleSheet } from 'react-native';
import Button from '../../../components/ui/Button.js';
import { openScreen } from '../../../utils/navigate.js';

/** A card's accessory that opens the logbook. */
export default function LogbookLink({ label, params }) {
  return (
    <Button
      variant="link"
      label={label}
      onPress={() => openScreen('Logbook', params)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { margin: -10 } });
