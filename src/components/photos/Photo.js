import { Image, StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { usePhotoSource } from '../../hooks/usePhotoSource.js';
import Icon from '../ui/Icon.js';

export default function Photo({ photoKey, style }) {
  const source = usePhotoSource(photoKey, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="image-outline" size={24} color={COLORS.mutedIcon} />
      {source && (
        <Image
          source={source}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
