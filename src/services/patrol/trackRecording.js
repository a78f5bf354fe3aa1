import { deriveId } from '@estatecrew/domain/core/ids.js';
import { MAX_BATCH_POINT_COUNT } from '@estatecrew/domain/patrol/rules.js';
import { addTrackPoints } from '@estatecrew/domain/patrol/runCommands.js';
import { shallow } from 'zustand/vanilla/shallow';

const getRootStorage = workspace => workspace.storage.getScope('tracks');
const getPointKey = ({ at }) => `point:${at}`;

/**
 * The stored `details` and `points` of the run that this device started as `runId`.
 * Each unqueued point has one storage key, and so has each queued batch.
 */
export function createRecording(workspace, runId, storedValues = new Map()) {
  const storage = getRootStorage(workspace).getScope(runId);
  const listStored = prefix =>
    [...storedValues]
      .filter(([key]) => key.startsWith(prefix))
      .flatMap(([, value]) => value);
  const unqueuedPoints = listStored('point:');

  const recording = {
    runId,
    details: storedValues.get('details') ?? {},
    points: [...listStored('batch:'), ...unqueuedPoints],
    getOldestUnqueuedAt: () => unqueuedPoints[0]?.at,
    remove: storage.clear,

    async saveDetails(changes) {
      const details = { ...recording.details, ...changes };
      if (!shallow(details, recording.details)) {
        await storage.write({ details });
        recording.details = details;
      }
    },

    addPoint(point) {
      recording.points.push(point);
      unqueuedPoints.push(point);
      return storage.write({ [getPointKey(point)]: point });
    },

    /**
     * Queues the new points, and `laterRequests` in the same write. A kill between
     * that and the next writes queues points twice, which does not change the distance.
     */
    async queuePoints(run, laterRequests = []) {
      const batches = Array.from(
        { length: Math.ceil(unqueuedPoints.length / MAX_BATCH_POINT_COUNT) },
        (_value, index) =>
          unqueuedPoints.slice(
            index * MAX_BATCH_POINT_COUNT,
            (index + 1) * MAX_BATCH_POINT_COUNT,
          ),
      );
      const requests = [
        ...batches.map(points => ({
          command: addTrackPoints,
          recordId: run.id,
          actionId: deriveId('track', runId),
          payload: { points },
        })),
        ...laterRequests,
      ];
      if (requests.length > 0) {
        await workspace.dispatchAll(requests);
      }
      for (const points of batches) {
        unqueuedPoints.splice(0, points.length);
        await storage.write({ [`batch:${points[0].at}`]: points });
        await storage.remove(points.map(getPointKey));
      }
    },
  };
  return recording;
}

export const removeRecordings = workspace => getRootStorage(workspace).clear();

export async function loadRecordings(workspace) {
  const storage = getRootStorage(workspace);
  const runIds = new Set(
    (await storage.listKeyPaths()).map(([runId]) => runId),
  );
  return Promise.all(
    [...runIds].map(async runId =>
      createRecording(
        workspace,
        runId,
        await storage.getScope(runId).readAll(),
      ),
    ),
  );
}
