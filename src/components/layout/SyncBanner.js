import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  GAP,
  MIN_TARGET_SIZE,
  PAGE_PADDING,
  RADII,
  TONES,
} from '../../constants/theme.js';
import { openScreen } from '../../utils/navigate.js';
import { useAppStore, useStoreApi } from '../../store/context.js';
import {
  selectEscalatedCount,
  selectNotSentCount,
  selectOldestUnsentTime,
  selectUnsyncedCount,
} from '../../store/selectors.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

// Work that is sent within this time shows no banner, which would shift the layout during a tap.
const SEND_GRACE_MS = 2000;
// By error code: the text of a condition that blocks all syncing.
const BLOCK_KEYS = {
  app_outdated: 'banner.outdated',
  project_suspended: 'banner.suspended',
  membership_lost: 'banner.membershipLost',
};

function useShownUnsyncedCount(hasSyncProblem) {
  const count = useAppStore(selectUnsyncedCount);
  const store = useStoreApi();
  const [isDelayed, setIsDelayed] = useState(
    () =>
      Date.now() - selectOldestUnsentTime(store.getState()) >= SEND_GRACE_MS,
  );
  const hasItems = count > 0;
  useEffect(() => {
    const timer = setTimeout(
      () => setIsDelayed(hasItems),
      hasItems && !hasSyncProblem ? SEND_GRACE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [hasItems, hasSyncProblem]);
  return isDelayed || hasSyncProblem ? count : 0;
}

function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  const errorCode = useAppStore(state => state.syncError?.code);
  const isServerFailing = useAppStore(state => state.syncError?.status >= 500);
  const unsyncedCount = useShownUnsyncedCount(!isOnline || Boolean(errorCode));
  const notSentCount = useAppStore(selectNotSentCount);
  const escalatedCount = useAppStore(selectEscalatedCount);
  const isStorageFull = errorCode === 'storage_failed';
  const blockKey = BLOCK_KEYS[errorCode];
  const parts = [
    blockKey && t(blockKey),
    !isOnline && t('banner.offline'),
    isStorageFull && t('banner.storageFull'),
    unsyncedCount > 0 && t('banner.unsynced', { count: unsyncedCount }),
    notSentCount > 0 && t('banner.notSent', { count: notSentCount }),
    escalatedCount > 0 && t('banner.escalated', { count: escalatedCount }),
  ].filter(Boolean);
  if (parts.length === 0 && !isServerFailing) {
    return null;
  }
  const { fill, text } =
    notSentCount > 0 || isStorageFull || blockKey ? TONES.red : TONES.amber;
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
        {parts.join(' · ') || t('banner.stale')}
      </AppText>
      <Icon name="chevron-forward" size={18} color={text} />
    </Touchable>
  );
}

export default memo(SyncBanner);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    marginTop: GAP,
    marginHorizontal: PAGE_PADDING,
    paddingHorizontal: GAP,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
