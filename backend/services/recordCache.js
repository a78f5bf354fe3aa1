import { LRUCache } from 'lru-cache';
import { decodeJson } from './encodedJson.js';
import { findRecords } from './reads.js';
import { encodeView, redactEncodedJson } from './recordViews.js';

const MAX_JSON_BYTES = 4 * 1024 * 1024;
// About as many pages as the cache holds.
const MAX_PAGE_KEY_COUNT = 128;

const presentEntry = (entry, entity, member) => ({
  json: encodeView(entry, entity, member),
  getRecord: () => entry.record,
});

/**
 * Spares decoding and encoding a record again for each member who reads it. PostgreSQL still runs
 * every query, and answers with the versions of the matching rows. An entry holds one version, so
 * it is never stale and needs no invalidation.
 */
export function createRecordCache({ models }) {
  const entries = new LRUCache({ maxSize: MAX_JSON_BYTES });
  const pageKeys = new LRUCache({ max: MAX_PAGE_KEY_COUNT });

  /** Most pages of history are read once, and would only evict the records that members share. */
  function admitPage(prefix, { after }) {
    if (!after) {
      return true;
    }
    const key = `${prefix}${after}`;
    const isRepeated = pageKeys.has(key);
    pageKeys.set(key, true);
    return isRepeated;
  }

  async function findUncached(member, entity, query) {
    const rows = await models.findJson(entity.name, query);
    return rows.map(json => ({
      json: redactEncodedJson(json, entity, member),
      getRecord: () => decodeJson(json),
    }));
  }

  /** Resolves to `{ json, getRecord() }` for each match. `json` is what the member may read; the record is whole and shared. */
  async function findPresented({ epoch, member }, entity, listQuery) {
    const { projectId } = member;
    const query = { ...listQuery, filter: { ...listQuery.filter, projectId } };
    const prefix = `${epoch.id}${projectId}${entity.name}`;
    if (!admitPage(prefix, query)) {
      return findUncached(member, entity, query);
    }
    const versions = await models.findVersions(entity.name, query);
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
    // A row that changed between the two statements may no longer match.
    return results.every(Boolean)
      ? results
      : findUncached(member, entity, query);
  }

  return { findPresented };
}
