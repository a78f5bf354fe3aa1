import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { getFillStyle } from './styleLookup.js';

function Badge({ label, icon, tone = 'grey', isUpperCase }) {
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, getFillStyle(fill)]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText
        variant="badge"
        color={text}
        style={isUpperCase && styles.upperCase}
      >
        {label}
      </AppText>
    </View>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.input,
  },
  upperCase: { textTransform: 'uppercase' },
});
