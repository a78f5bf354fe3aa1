import { findFocusedRoute } from '@react-navigation/native';
import { SCREEN_KINDS } from '../components/records/checks/appearance.js';
import { useRecord } from '../store/context.js';
import { useContributions } from '../hooks/useContributions.js';

// The first path segments that belong to a destination with another path.
const PARENT_SEGMENTS = {
  checks: 'inspections',
  'payment-exceptions': 'supervision',
  privacy: 'profile',
  projects: 'profile',
  receipts: 'collection',
  'route-editor': 'routes',
  'site-plan': 'routes',
  units: 'collection',
};

/**
 * The one of `destinations` (screen names) that the top of the stack `routes` belongs
 * to by its path, or else the one from which the user reached it.
 */
export function useActiveDestination(routes, destinations) {
  const screens = useContributions('screens');
  const openRoutes = routes
    .map(route => (route.state ? findFocusedRoute(route.state) : route))
    .reverse();
  const task = useRecord('checkTasks', openRoutes[0]?.params?.id);
  const getSegment = screenName =>
    screens.find(({ name }) => name === screenName)?.path.split('/')[0];
  const findBySegment = segment =>
    destinations.find(name => getSegment(name) === segment);
  return [
    task && destinations.find(name => SCREEN_KINDS[name] === task.kind),
    ...openRoutes.flatMap(({ name }) => [
      destinations.includes(name) && name,
      findBySegment(getSegment(name)),
      findBySegment(PARENT_SEGMENTS[getSegment(name)]),
    ]),
  ].find(Boolean);
}
