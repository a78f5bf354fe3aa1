import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS, TEXT_STYLES, TONES } from '../constants/theme.js';

/** `variant` is a key of TEXT_STYLES. */
function AppText({ variant = 'body', color, headingLevel, style, ...props }) {
  const headingProps = headingLevel && {
    role: 'heading',
    'aria-level': headingLevel,
  };
  return (
    <Text
      {...headingProps}
      {...props}
      style={[
        styles.text,
        styles[variant],
        color && (colorStyles[color] ?? { color }),
        style,
      ]}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create({ ...TEXT_STYLES, text: { flexShrink: 1 } });

// A browser applies a registered style as a class, but compiles an inline one on each render.
const colorStyles = StyleSheet.create(
  Object.fromEntries(
    [
      ...Object.values(COLORS),
      ...Object.values(TONES).map(({ text }) => text),
    ].map(color => [color, { color }]),
  ),
);
