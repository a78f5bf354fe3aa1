import { useEffect, useState } from 'react';
import { useAppStore, usePlatform, useWorkspace } from '../store/context.js';
import { getRemoteSource } from './usePhotoSource.js';

const STORAGE_KEY = 'sitePlanPicture';

/**
 * The Image source of a site plan's picture, or null while it is unavailable. With
 * `isCached`, a download replaces the copy that maps use offline.
 */
export function useSitePlanSource(photoKey, { isCached } = {}) {
  const { photoStore } = usePlatform();
  const { api, storage } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [picture, setPicture] = useState(null);
  const isLoaded = Boolean(photoKey) && picture?.photoKey === photoKey;
  useEffect(() => {
    let isCancelled = false;
    async function loadPicture() {
      // Sign-out deletes the copy with the cache.
      const cache = storage.getScope('cache');
      const stored = await cache.read(STORAGE_KEY);
      if (stored?.photoKey === photoKey) {
        setPicture(stored);
        return;
      }
      const uri = await photoStore.getDataUrl(
        photoKey,
        getRemoteSource(api, photoKey),
      );
      if (uri && !isCancelled) {
        const downloaded = { photoKey, source: { uri } };
        setPicture(downloaded);
        await (isCached && cache.write({ [STORAGE_KEY]: downloaded }));
      }
    }
    if (photoKey && !isLoaded) {
      loadPicture().catch(error =>
        console.warn(`site plan ${photoKey} is not cached: ${error.message}`),
      );
    }
    return () => {
      isCancelled = true;
    };
  }, [photoStore, api, storage, photoKey, isCached, isLoaded, isOnline]);
  return isLoaded ? picture.source : null;
}
