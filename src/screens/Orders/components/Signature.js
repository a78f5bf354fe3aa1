import { SIGNATURE_SIZE } from '@estatecrew/domain/orders/costs.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { COLORS, RADII } from '../../../constants/theme.js';

const { width, height } = SIGNATURE_SIZE;

/** Draws the SVG `path` of a signature. Other props go to its View. */
export default function Signature({ path, style, ...viewProps }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('orders.workSheet.signatures.resident')}
      {...viewProps}
      style={[styles.frame, style]}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={path}
            fill="none"
            stroke={COLORS.title}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 490,
    aspectRatio: width / height,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.lightFill,
  },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
