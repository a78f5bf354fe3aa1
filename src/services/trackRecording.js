import { deriveId } from '@estatecrew/domain/core/ids.js';
import { MAX_BATCH_POINT_COUNT } from '@estatecrew/domain/patrol/rules.js';
import { addTrackPoints } from '@estatecrew/domain/patrol/runCommands.js';

const getRootStorage = workspace => workspace.storage.getScope('tracks');
const getPointKey = ({ at }) => `point:${at}`;

/**
 * What this device holds of the run that it started as `runId`: its `details` and
 * `points`. A new point takes one storage key, until its batch is queued and takes one.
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
      await storage.write({ details });
      recording.details = details;
    },

    addPoint(point) {
      recording.points.push(point);
      unqueuedPoints.push(point);
      return storage.write({ [getPointKey(point)]: point });
    },

    /** A kill between these writes queues points twice, which does not change the distance. */
    async queuePoints(run) {
      while (unqueuedPoints.length > 0) {
        const points = unqueuedPoints.slice(0, MAX_BATCH_POINT_COUNT);
        await workspace.dispatch(addTrackPoints, {
          recordId: run.id,
          actionId: deriveId('track', runId),
          payload: { points },
        });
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
