import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/lists/EmptyState.js';
import Note from '../../components/ui/Note.js';
import Screen from '../../components/layout/Screen.js';
import { useNow } from '../../hooks/useNow.js';
import { useAppStore, useProject } from '../../store/context.js';
import { formatRecentTime } from '../../utils/dates.js';
import { describeError } from '../../utils/errorText.js';
import QueueItemList from '../../components/records/queue/QueueItemList.js';

export default function UnsyncedScreen() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const now = useNow();
  const synchronize = useAppStore(state => state.synchronize);
  const lastSyncAt = useAppStore(state => state.lastSyncAt);
  const syncError = useAppStore(state => state.syncError);
  const isOnline = useAppStore(state => state.isOnline);
  const [isSyncing, setIsSyncing] = useState(false);

  function syncNow() {
    setIsSyncing(true);
    synchronize().finally(() => setIsSyncing(false));
  }

  return (
    <Screen
      title={t('screens.Unsynced')}
      subtitle={t('sync.lastSync', {
        time: formatRecentTime(lastSyncAt, timeZone, now),
      })}
      hasBanner={false}
      footer={
        <Button
          grow
          icon="sync"
          label={t('sync.syncNow')}
          isBusy={isSyncing}
          onPress={syncNow}
        />
      }
    >
      {!isOnline && <Note role="status" text={t('sync.offlineHint')} />}
      {isOnline && syncError && (
        <Note role="alert" tone="red" text={describeError(syncError)} />
      )}
      <QueueItemList
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title={t('sync.empty')}
            hint={t('sync.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
