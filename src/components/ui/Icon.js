import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { createStyleLookup, getColorStyle } from './styleLookup.js';

const getSizeStyle = createStyleLookup('fontSize', [14, 16, 18, 20, 22]);

/** A glyph of the Ionicons font. The package's own component adds two wrappers and two inline styles to each icon. */
function Icon({ name, size = 20, color = COLORS.detail, style, ...props }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      {...props}
      style={[styles.icon, getSizeStyle(size), getColorStyle(color), style]}
    >
      {name in glyphMap && String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

export default memo(Icon);

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', fontStyle: 'normal', fontWeight: 'normal' },
});
