import { StyleSheet } from 'react-native';
import { COLORS, HEADER_GRADIENT } from '../../constants/theme.js';
import { usePlatform } from '../../store/context.js';
import Icon from './Icon.js';

export default function BrandMark({ size = 64 }) {
  const { Gradient } = usePlatform();
  return (
    <Gradient
      colors={HEADER_GRADIENT}
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon name="business" size={size * 0.56} color={COLORS.onBrand} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
