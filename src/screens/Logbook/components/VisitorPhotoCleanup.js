import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { useEffect } from 'react';
import { getRemoteSource } from '../../../hooks/usePhotoSource.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { usePlatform, useWorkspace } from '../../../store/context.js';

const STORAGE_KEY = 'visitorPhotoKeys';

/** Deletes the downloads of the keys that the last call stored and `photoKeys` lacks. */
async function removeStaleDownloads({ storage, api }, photoStore, photoKeys) {
  const storedKeys = (await storage.read(STORAGE_KEY)) ?? [];
  const staleKeys = storedKeys.filter(key => !photoKeys.has(key));
  for (const key of staleKeys) {
    await photoStore.removeDownload(getRemoteSource(api, key, 'full'));
    await photoStore.removeDownload(getRemoteSource(api, key, 'thumbnail'));
  }
  if (staleKeys.length > 0 || photoKeys.size > storedKeys.length) {
    await storage.write({ [STORAGE_KEY]: [...photoKeys] });
  }
}

/** Deletes the device's copy of a visitor's photo once its entry is erased or has left the cache. */
export default function VisitorPhotoCleanup() {
  const { photoStore, coordinator } = usePlatform();
  const workspace = useWorkspace();
  const keyText = JSON.stringify(
    collectPhotoKeys(useRecords('logEntries', { filter: { kind: 'visitor' } })),
  );
  useEffect(() => {
    coordinator
      .runExclusive(workspace.storage.prefix + STORAGE_KEY, () =>
        removeStaleDownloads(
          workspace,
          photoStore,
          new Set(JSON.parse(keyText)),
        ),
      )
      // The next start repeats a cleanup that fails.
      .catch(error => console.warn('visitor photo cleanup failed', error));
  }, [workspace, photoStore, coordinator, keyText]);
  return null;
}
