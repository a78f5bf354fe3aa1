import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, TONES } from '../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

function Badge({ label, icon, tone = 'grey', isUpperCase }) {
  const { fill, text } = TONES[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText
        variant="badge"
        color={text}
        style={isUpperCase && styles.upperCase}
      >
        {label}
      </AppText>
    </Row>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.input,
  },
  upperCase: { textTransform: 'uppercase' },
});
