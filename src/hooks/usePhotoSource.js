import { useEffect, useState } from 'react';
import { useAppStore, usePlatform, useWorkspace } from '../store/context.js';

export const getRemoteSource = (api, photoKey, size = 'full') => ({
  uri: `${api.serverUrl}/media/${photoKey}?size=${size}`,
  headers: api.headers,
});

/**
 * Loads a photo from the device or else the server, and again when the connection changes.
 * Returns `{ source, hasFailed, retry }`; `source` is null until it has loaded.
 */
export function usePhotoRequest(photoKey, size) {
  const { photoStore } = usePlatform();
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const [outcome, setOutcome] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const isSettled = Boolean(photoKey) && outcome.photoKey === photoKey;
  const source = (isSettled && outcome.source) || null;
  useEffect(() => {
    let isCurrent = true;
    if (photoKey && !source) {
      photoStore
        .getSource(photoKey, getRemoteSource(api, photoKey, size))
        .then(loaded => isCurrent && setOutcome({ photoKey, source: loaded }));
    }
    return () => {
      isCurrent = false;
    };
  }, [photoStore, api, photoKey, size, source, isOnline, attemptCount]);
  return {
    source,
    hasFailed: isSettled && !source,
    retry() {
      setOutcome({});
      setAttemptCount(attemptCount + 1);
    },
  };
}

/** The Image source of a photo, or null while it is unavailable. */
export const usePhotoSource = (photoKey, size = 'full') =>
  usePhotoRequest(photoKey, size).source;
