import { useEffect, useState } from 'react';
import { useAppStore, usePlatform, useWorkspace } from '../store/context.js';

export const getRemoteSource = (api, photoKey, size = 'full') => ({
  uri: `${api.serverUrl}/media/${photoKey}?size=${size}`,
  headers: api.headers,
});

/** The Image source of a photo, from the device or else the server. Null while it is unavailable. */
export function usePhotoSource(photoKey, size = 'full') {
  const { photoStore } = usePlatform();
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [loaded, setLoaded] = useState(null);
  const isLoaded = loaded?.photoKey === photoKey;
  useEffect(() => {
    if (photoKey && !isLoaded) {
      photoStore
        .getSource(photoKey, getRemoteSource(api, photoKey, size))
        .then(source => source && setLoaded({ photoKey, source }));
    }
  }, [photoStore, api, photoKey, size, isLoaded, isOnline]);
  return isLoaded ? loaded?.source : null;
}
