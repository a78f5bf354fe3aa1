import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII, TONES } from '../../constants/theme.js';
import Icon from './Icon.js';
import { getFillStyle } from './styleLookup.js';

export default function TintedIcon({ name, tone = 'blue' }) {
  return (
    <View style={[styles.box, getFillStyle(TONES[tone].fill)]}>
      <Icon name={name} size={22} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
