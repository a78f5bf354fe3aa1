import { useEffect, useState } from 'react';
import { useAppStore } from '../store/context.js';
import { navigationRef } from '../utils/navigate.js';
import { findScreen } from '../utils/screenRegistry.js';
import { AREAS } from './areas.js';

function useCurrentRoute() {
  const [route, setRoute] = useState();
  useEffect(() => {
    const updateRoute = () => setRoute(navigationRef.getCurrentRoute());
    if (navigationRef.isReady()) {
      updateRoute();
    }
    return navigationRef.addListener('state', updateRoute);
  }, []);
  return route;
}

/** The sidebar entry of the top screen: its own, its record's, or that of its area's first page. */
export function useActiveGroup() {
  const route = useCurrentRoute();
  const screen = findScreen(route?.name);
  const recordGroup = useAppStore(({ records }) => {
    const record =
      screen?.getGroup && records[screen.detailOf].get(route.params?.id);
    return record && screen.getGroup(record);
  });
  const areaScreens = AREAS.find(({ screens }) =>
    screens?.includes(screen),
  )?.screens;
  return (
    screen?.page?.group ??
    recordGroup ??
    areaScreens?.find(({ page }) => page)?.page.group
  );
}
