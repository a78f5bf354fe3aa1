import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../../constants/theme.js';

/**
 * Returns a function from a value of `property` to its style. Those of `commonValues` are
 * registered: a browser applies them as classes, but compiles an inline style on each render.
 */
export function createStyleLookup(property, commonValues) {
  const styles = StyleSheet.create(
    Object.fromEntries(
      commonValues.map(value => [value, { [property]: value }]),
    ),
  );
  return value => styles[value] ?? { [property]: value };
}

export const getColorStyle = createStyleLookup('color', [
  ...Object.values(COLORS),
  ...Object.values(TONES).map(({ text }) => text),
]);

export const getFillStyle = createStyleLookup(
  'backgroundColor',
  Object.values(TONES).map(({ fill }) => fill),
);
