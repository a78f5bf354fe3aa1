import { defineObjectField } from './fields.js';
import { getMemberTags } from './roles.js';
import { WORKING_SET_MS } from './time.js';

/**
 * Defines a kind of record. Its table is `name` in snake case.
 *
 * - `getAudience(record)`: the tags (core/roles.js) of the record's readers. This
 *   one rule serves sync, lists, detail, media and live updates. It is stored
 *   with each row, so changing it takes a migration.
 * - `redact(record, member, current)`: the record without what `member` may not
 *   read. `current` is the record's latest state, which decides access.
 * - `canReadAllFields(member)`: whether `member` is exempt from `redact`.
 * - `largeFields`: those that the list route omits unless `include` names them.
 * - `growingFields`: unbounded lists and erasable values, by default `largeFields`. A stored
 *   response omits them, and a repeated command returns their current values.
 * - `defaults`, or `defaults(record)`: values for absent fields. They complete an
 *   insert, a stored response and a record that an earlier release cached.
 * - `getClosedAt(record)`: when it left the open work, or null. Stored as `closedAt`.
 * - `workingSetMs`: how long a closed record stays in a member's cache.
 * - `buildWorkingSetFilter(now)`: a filter that it must also match to stay there.
 * - `retentionMs`: the time after `closedAt` at which the server deletes it. No sync reports
 *   that, so a synced record must have left the working set by then.
 * - `getMediaKeys(record)`: the media that its readers may read. They are images, unless `acceptsPdf`.
 *   With `erasesRemovedMedia`, one that it drops and no other record shows is unreadable at once, and deleted by cron.
 * - `isSynced`: false keeps it on the server, outside the change sequence.
 * - `path`: serves `GET path` and `GET path/:id`, to `readRoles` if given.
 * - `listSchema`, `buildListQuery(parameters, { member, project, now })`: the list.
 * - `expand(record, { records, actor })`: a generator that completes the detail.
 */
export const defineEntity = definition => ({
  isSynced: true,
  largeFields: [],
  growingFields: definition.largeFields ?? [],
  getClosedAt: () => null,
  workingSetMs: WORKING_SET_MS,
  buildWorkingSetFilter: () => ({}),
  getMediaKeys: () => [],
  listSchema: defineObjectField({}),
  buildListQuery: () => ({ sort: ['createdAt', 'id'], isDescending: true }),
  ...definition,
  redact: (record, member, current) =>
    !definition.redact || definition.canReadAllFields?.(member)
      ? record
      : definition.redact(record, member, current),
  getAudience: record =>
    definition
      .getAudience(record)
      .filter((tag, index, tags) => tag && tags.indexOf(tag) === index),
});

/** Returns `record` with the entity's `defaults` for the fields that it lacks. */
export function applyDefaults({ defaults }, record) {
  const values = typeof defaults === 'function' ? defaults(record) : defaults;
  let completed = record;
  for (const field in values) {
    if (record[field] === undefined) {
      // V8 turns an object that gets many properties one at a time into a slow dictionary.
      completed =
        completed === record
          ? { id: record.id, ...values, ...record }
          : completed;
      completed[field] = values[field];
    }
  }
  return completed;
}

export function canRead(entity, record, member) {
  const tags = getMemberTags(member);
  return entity.getAudience(record).some(tag => tags.includes(tag));
}

/** The record as `member` may read it. */
export const redactRecord = (entity, record, member) =>
  entity.redact(record, member, record);
