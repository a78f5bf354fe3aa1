import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/theme.js';
import { getColorStyle } from './styleLookup.js';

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
        color && getColorStyle(color),
        style,
      ]}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create({ ...TEXT_STYLES, text: { flexShrink: 1 } });
