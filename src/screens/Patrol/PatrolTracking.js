import { useOnForeground } from '../../hooks/useOnForeground.js';
import { usePatrolStore } from '../../hooks/usePatrolStore.js';

/** Starts the tracker with the project, so that an interrupted run resumes on any screen. */
export default function PatrolTracking() {
  const tracker = usePatrolStore(state => state.tracker);
  useOnForeground(() => tracker?.refresh());
  return null;
}
