import { LRUCache } from 'lru-cache';
import { findRecords } from './reads.js';
import { encodeView } from './recordViews.js';

const MAX_JSON_BYTES = 4 * 1024 * 1024;

const presentEntry = (entry, entity, member) => ({
  record: entry.record,
  json: encodeView(entry, entity, member),
});

/**
 * Spares decoding and encoding a record again for each member who reads it. PostgreSQL still runs
 * every query, and answers with the versions of the matching rows. An entry holds one version, so
 * it is never stale and needs no invalidation.
 */
export function createRecordCache({ models }) {
  const entries = new LRUCache({ maxSize: MAX_JSON_BYTES });

  /** Resolves to `{ record, json }` for each match. `json` is what the member may read; `record` is shared. */
  async function findPresented({ epoch, member }, entity, query) {
    const { projectId } = member;
    const versions = await models.findVersions(entity.name, {
      ...query,
      filter: { ...query.filter, projectId },
    });
    const prefix = `${epoch.id}${projectId}${entity.name}`;
    const misses = new Map();
    const results = versions.map(({ id, changeSeq, rowVersion }, index) => {
      const key = [prefix, id, changeSeq, rowVersion].join();
      const entry = entries.get(key);
      if (!entry) {
        misses.set(id, { index, key, changeSeq });
      }
      return entry && presentEntry(entry, entity, member);
    });
    if (misses.size === 0) {
      return results;
    }

    const records = await findRecords(models, projectId, entity.name, {
      filter: { id: { in: [...misses.keys()] } },
    });
    for (const record of records) {
      const { index, key, changeSeq } = misses.get(record.id);
      if (record.changeSeq === changeSeq) {
        const entry = { record, views: [] };
        results[index] = presentEntry(entry, entity, member);
        entries.set(key, entry, { size: results[index].json.length });
      }
    }
    if (results.every(Boolean)) {
      return results;
    }
    // A row changed between the two statements, and may no longer match.
    const matches = await findRecords(models, projectId, entity.name, query);
    return matches.map(record =>
      presentEntry({ record, views: [] }, entity, member),
    );
  }

  return { findPresented };
}
