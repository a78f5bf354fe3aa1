import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  GAP,
  MIN_TARGET_SIZE,
  PAGE_PADDING,
  RADII,
  TONES,
} from '../constants/theme.js';
import { openScreen } from '../navigation/navigate.js';
import { useAppStore } from '../store/context.js';
import { selectNotSentCount, selectUnsyncedCount } from '../store/selectors.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  const unsyncedCount = useAppStore(selectUnsyncedCount);
  const notSentCount = useAppStore(selectNotSentCount);
  const parts = [
    !isOnline && t('banner.offline'),
    unsyncedCount > 0 && t('banner.unsynced', { count: unsyncedCount }),
    notSentCount > 0 && t('banner.notSent', { count: notSentCount }),
  ].filter(Boolean);
  if (parts.length === 0) {
    return null;
  }
  const { fill, text } = notSentCount > 0 ? TONES.red : TONES.amber;
  return (
    <Touchable
      onPress={() => openScreen('Unsynced')}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        color={text}
      />
      <AppText variant="label" color={text} style={styles.text}>
        {parts.join(' · ')}
      </AppText>
      <Icon name="chevron-forward" size={18} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    marginTop: GAP,
    marginHorizontal: PAGE_PADDING,
    paddingHorizontal: GAP,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
