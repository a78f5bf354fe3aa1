import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, GAP } from '../../constants/theme.js';
import AppModal from '../sheets/AppModal.js';
import AppText from '../ui/AppText.js';
import IconButton from '../ui/IconButton.js';
import FullPhoto from './FullPhoto.js';
import Row from '../layout/Row.js';

export default function PhotoViewer({
  photoKeys,
  index,
  onChangeIndex,
  onClose,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t('photos.position', {
    number: index + 1,
    total: photoKeys.length,
  });
  return (
    <AppModal aria-label={title} onRequestClose={onClose}>
      <View
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Row isSpread style={styles.bar}>
          <AppText variant="strong" color={COLORS.onBrand}>
            {title}
          </AppText>
          <IconButton
            variant="header"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <FullPhoto photoKey={photoKeys[index]} />
        <Row isSpread style={styles.bar}>
          <IconButton
            variant="header"
            icon="chevron-back"
            isRepeatable
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => onChangeIndex(index - 1)}
          />
          <IconButton
            variant="header"
            icon="chevron-forward"
            isRepeatable
            label={t('photos.next')}
            disabled={index === photoKeys.length - 1}
            onPress={() => onChangeIndex(index + 1)}
          />
        </Row>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.viewerBackdrop },
  bar: { padding: GAP },
});
