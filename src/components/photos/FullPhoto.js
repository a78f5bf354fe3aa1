import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { COLORS, GAP } from '../../constants/theme.js';
import { usePhotoRequest } from '../../hooks/usePhotoSource.js';
import { useAppStore } from '../../store/context.js';
import Button from '../ui/Button.js';
import Note from '../ui/Note.js';

/** A photo at full size. If that cannot be loaded, it shows the cause over the thumbnail. */
export default function FullPhoto({ photoKey }) {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  const full = usePhotoRequest(photoKey, 'full');
  const thumbnail = usePhotoRequest(full.hasFailed && photoKey, 'thumbnail');
  const source = full.source ?? thumbnail.source;
  return (
    <View style={styles.frame}>
      {source && (
        <Image
          aria-hidden
          source={source}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!full.source && !full.hasFailed && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={COLORS.onBrand}
        />
      )}
      {full.hasFailed && (
        <Note
          role="alert"
          text={t(isOnline ? 'photos.failed' : 'photos.needsConnection')}
        >
          <Button
            variant="link"
            label={t('common.retry')}
            onPress={full.retry}
          />
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP,
  },
});
