import { useEffect } from 'react';
import { usePlatform } from '../store/context.js';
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
 * network blocks none. Then it calls the platform's `onScreensLoaded`.
 */
export function usePreloading(FirstScreen) {
  const { MapView, QrScanner, onScreensLoaded } = usePlatform();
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
