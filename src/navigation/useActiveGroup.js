import { findFocusedRoute } from '@react-navigation/native';
import { useAppStore } from '../store/context.js';
import { findScreen } from '../utils/screenRegistry.js';
import { AREAS } from './areas.js';

/** The sidebar entry of the top screen in `routes`: its own, its record's, or that of its area's first page. */
export function useActiveGroup(routes) {
  const topRoute = routes.at(-1);
  const route = topRoute?.state ? findFocusedRoute(topRoute.state) : topRoute;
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
