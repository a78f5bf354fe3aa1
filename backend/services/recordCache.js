import { LRUCache } from 'lru-cache';
import { decodeJson } from './encodedJson.js';
import { findRecords } from './sync/reads.js';
import { encodeView, redactEncodedJson } from './recordViews.js';

const MAX_JSON_BYTES = 4 * 1024 * 1024;
// About as many pages as the cache holds.
const MAX_PAGE_KEY_COUNT = 128;

const scopeQuery = (query, projectId) => ({
  ...query,
  filter: { ...query.filter, projectId },
});

/**
 * Spares decoding and encoding a record again for each member who reads it. PostgreSQL still runs
 * every query, and answers with the versions of the matching rows. An entry holds one version, so
 * it is never stale and needs no invalidation.
 */
export function createRecordCache({ models }) {
  const entries = new LRUCache({ maxSize: MAX_JSON_BYTES });
  const pageKeys = new LRUCache({ max: MAX_PAGE_KEY_COUNT });

  /** Resolves to the shared `{ record, views }` of each match in the member's project. */
  async function findEntries({ epoch, member }, entity, query) {
    const { projectId } = member;
    const versions = await models.findVersions(
      entity.name,
      scopeQuery(query, projectId),
    );
    const prefix = `${epoch.id}${projectId}${entity.name}`;
    const misses = new Map();
    const results = versions.map(({ id, changeSeq, rowVersion }, index) => {
      const key = [prefix, id, changeSeq, rowVersion].join();
      const entry = entries.get(key);
      if (!entry) {
        misses.set(id, { index, key, changeSeq });
      }
      return entry;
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
        results[index] = entry;
        entries.set(key, entry, {
          size: encodeView(entry, entity, member).length,
        });
      }
    }
    if (results.every(Boolean)) {
      return results;
    }
    // A row changed between the two statements, and may no longer match.
    const matches = await findRecords(models, projectId, entity.name, query);
    return matches.map(record => ({ record }));
  }

  /** Most pages of history are read once, and would only evict the records that members share. */
  function admitPage(projectId, entity, after) {
    const key = `${projectId}${entity.name}${after}`;
    const isRepeated = pageKeys.has(key);
    pageKeys.set(key, true);
    return isRepeated;
  }

  async function findUncached(member, entity, query) {
    const { name, opaqueField } = entity;
    const rows = await models.findJson(
      name,
      scopeQuery(query, member.projectId),
      opaqueField,
    );
    return rows.map(({ json, fieldJson }) => {
      const redacted = redactEncodedJson(json, entity, member);
      return {
        json: opaqueField
          ? `${redacted.slice(0, -1)},"${opaqueField}":${fieldJson}}`
          : redacted,
        getRecord: () => decodeJson(json),
      };
    });
  }

  /** Resolves to `{ json, getRecord() }` for each match. `json` is what the member may read, and the record gives a cursor. */
  async function findPresented(access, entity, query) {
    const { member } = access;
    if (query.after && !admitPage(member.projectId, entity, query.after)) {
      return findUncached(member, entity, query);
    }
    return (await findEntries(access, entity, query)).map(entry => ({
      json: encodeView(entry, entity, member),
      getRecord: () => entry.record,
    }));
  }

  return { findEntries, findPresented };
}
