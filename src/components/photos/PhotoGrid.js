import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme.js';
import IconButton from '../ui/IconButton.js';
import Photo from './Photo.js';
import PhotoViewer from './PhotoViewer.js';
import Row from '../layout/Row.js';
import Touchable from '../ui/Touchable.js';

/** Thumbnails that open the viewer. */
export default function PhotoGrid({ photoKeys, onRemove }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  if (photoKeys.length === 0) {
    return null;
  }
  return (
    <Row wraps>
      {photoKeys.map((photoKey, index) => (
        <View key={photoKey}>
          <Touchable
            aria-label={t('photos.position', {
              number: index + 1,
              total: photoKeys.length,
            })}
            onPress={() => setOpenIndex(index)}
          >
            <Photo photoKey={photoKey} style={styles.thumbnail} />
          </Touchable>
          {onRemove && (
            <View style={styles.removeControl}>
              <View style={styles.removeBackground} />
              <IconButton
                icon="close-circle"
                color={COLORS.title}
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => onRemove(photoKey)}
              />
            </View>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoKeys={photoKeys}
          index={openIndex}
          onChangeIndex={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 76,
    height: 76,
    borderRadius: RADII.control,
    backgroundColor: COLORS.fill,
  },
  removeControl: {
    position: 'absolute',
    top: -8,
    right: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBackground: {
    position: 'absolute',
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
