import { trackBatches } from '@estatecrew/domain/patrol/entities.js';
import { measureTrack } from '@estatecrew/domain/patrol/track.js';
import { useEffect, useMemo, useState } from 'react';
import { usePatrolStore } from '../../../hooks/usePatrolStore.js';
import { useAppStore, useWorkspace } from '../../../store/context.js';

async function fetchTrackPoints(api, runId) {
  const { data } = await api.getPages(trackBatches.path, { runId });
  return data.flatMap(batch => batch.points);
}

/** Returns `{ track, error }`: the measured track of `run` from the server, or else from this device. */
export function useRunTrack(run, now) {
  const { api } = useWorkspace();
  const isOnline = useAppStore(state => state.isOnline);
  const tracker = usePatrolStore(state =>
    state.isLoaded ? state.tracker : null,
  );
  const deviceTrack = useMemo(() => tracker?.measureRun(run), [tracker, run]);
  const [outcome, setOutcome] = useState({});
  const { id, startedAt: from, distanceM } = run;
  const to = run.finishedAt ?? now;
  const isOnServer =
    Boolean(from) && !run.isTrackExpired && !(run.isUnsynced && deviceTrack);

  // Late points change `distanceM`.
  useEffect(() => {
    let isCurrent = true;
    if (isOnServer) {
      fetchTrackPoints(api, id).then(
        points =>
          isCurrent &&
          setOutcome({ track: measureTrack(points, { from, to }) }),
        error => isCurrent && setOutcome(current => ({ ...current, error })),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [api, id, from, to, isOnServer, distanceM, isOnline]);

  const track = outcome.track ?? deviceTrack;
  return { track, error: track ? null : outcome.error };
}
