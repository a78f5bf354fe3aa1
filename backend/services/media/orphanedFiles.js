import { isUuid } from '@estatecrew/domain/core/ids.js';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';

// It covers an upload in progress, and a restore of the wrong backup.
const ORPHAN_RETENTION_MS = 30 * DAY_MS;

const getFileId = name => name.split('.')[0];

/** Deletes the project's old files that no media row names, which a crash or a restore leaves behind. */
export async function deleteOrphanedFiles(
  { models, mediaStore, clock },
  projectId,
) {
  const cutoff = addMilliseconds(clock.getNow(), -ORPHAN_RETENTION_MS);
  if ((await models.readAccess({})).epoch.restoredAt > cutoff) {
    return;
  }
  for (const shard of await mediaStore.listNames(projectId)) {
    const directory = `${projectId}/${shard}`;
    const names = (await mediaStore.listNames(directory)).filter(name =>
      isUuid(getFileId(name)),
    );
    const rows = await models.find('media', {
      filter: { projectId, fileId: { in: names.map(getFileId) } },
    });
    const fileIds = new Set(rows.map(({ fileId }) => fileId));
    for (const name of names.filter(each => !fileIds.has(getFileId(each)))) {
      const file = `${directory}/${name}`;
      if ((await mediaStore.getModifiedAt(file)) < cutoff) {
        await mediaStore.deleteFile(file);
      }
    }
  }
}
