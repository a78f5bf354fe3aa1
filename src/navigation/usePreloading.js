import { useEffect } from 'react';
import { usePlatform, useWorkspace } from '../store/context.js';
import { AREAS } from './areas.js';

// The first screen is drawn before the first area loads, and taps are handled between two.
const START_DELAY_MS = 200;

const LAZY_COMPONENTS_BY_AREA = AREAS.map(area =>
  Object.values(area)
    .flat()
    .map(({ Component }) => Component),
);

/**
 * Once `FirstScreen` has loaded, loads every other component, so that losing the
 * network blocks none. Then it calls the platform's `onScreensLoaded`. It also loads
 * the deferred records.
 */
export function usePreloading(FirstScreen) {
  const { MapView, QrScanner, onScreensLoaded } = usePlatform();
  const workspace = useWorkspace();
  useEffect(() => {
    if (FirstScreen) {
      // A screen that needs the records shows the failure.
      workspace?.loadEntities().catch(() => {});
    }
  }, [FirstScreen, workspace]);
  useEffect(() => {
    let timer = null;
    let isCancelled = false;
    async function loadGroups([components, ...laterGroups], delayMs) {
      await Promise.allSettled(
        components.map(Component => Component?.preload?.()),
      );
      if (laterGroups.length === 0) {
        onScreensLoaded?.();
      } else if (!isCancelled) {
        timer = setTimeout(() => loadGroups(laterGroups, 0), delayMs);
      }
    }
    if (FirstScreen) {
      loadGroups(
        [[FirstScreen], ...LAZY_COMPONENTS_BY_AREA, [MapView, QrScanner]],
        START_DELAY_MS,
      );
    }
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [FirstScreen, MapView, QrScanner, onScreensLoaded]);
}
