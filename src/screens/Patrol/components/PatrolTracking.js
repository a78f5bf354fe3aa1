import { useOnForeground } from '../../../hooks/useOnForeground.js';
import { usePatrolStore } from '../../../hooks/usePatrolStore.js';
import { useSitePlanSource } from '../../../hooks/useSitePlanSource.js';
import { useSitePlan } from './RouteMap.js';

/**
 * Starts the tracker with the project, so that an interrupted run resumes on any
 * screen, and caches the site plan for runs without a network.
 */
export default function PatrolTracking() {
  const tracker = usePatrolStore(state => state.tracker);
  useOnForeground(() => tracker?.refresh());
  useSitePlanSource(useSitePlan()?.photoKey, { isCached: true });
  return null;
}
