import { collectPhotoKeys } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineDateField,
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { getDayEnd, getDayStart, getLatest } from '../core/time.js';
import { isEntryOpen, LOG_KINDS, LOGBOOK_ROLES } from './rules.js';
import { buildSearchFilters } from './search.js';

/**
 * An entry is never edited: closings, corrections and raised orders are appended to its `events`.
 * The server gives each entry and correction a `serial`, and `lastSerial` is the entry's highest.
 */
export const logEntries = defineEntity({
  name: 'logEntries',
  path: '/log-entries',
  // Members with one of `addressedRoles` receive that note through sync.
  readRoles: LOGBOOK_ROLES,
  getAudience: ({ addressedRoles }) => [...LOGBOOK_ROLES, ...addressedRoles],
  // Stored responses omit every erasable field, so the entry holds the only copy.
  growingFields: ['events', 'text', 'personName', 'photoKeys', 'searchText'],
  erasesRemovedMedia: true,
  getClosedAt: entry =>
    isEntryOpen(entry)
      ? null
      : entry.events.map(({ at }) => at).reduce(getLatest, entry.createdAt),
  getMediaKeys: collectPhotoKeys,
  listSchema: defineObjectField({
    status: defineEnumField(['open', 'closed']),
    kind: defineEnumField(LOG_KINDS),
    unitId: defineIdField(),
    authorId: defineIdField(),
    from: defineDateField(),
    to: defineDateField(),
    search: defineTextField(100),
  }),
  buildListQuery: (
    { status, from, to, search, ...fields },
    { project: { timeZone } },
  ) => ({
    filter: {
      ...fields,
      closedAt: { open: null, closed: { ne: null } }[status],
      createdAt: {
        gte: from && getDayStart(from, timeZone),
        lt: to && getDayEnd(to, timeZone),
      },
      or: search && buildSearchFilters(search),
    },
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/** A member has read the logbook through `lastSerial`. `entryIds` are the notes and incidents that were new to them. */
export const logAcknowledgements = defineEntity({
  name: 'logAcknowledgements',
  path: '/log-acknowledgements',
  getAudience: ({ memberId }) => ['manager', memberId],
  getClosedAt: ({ createdAt }) => createdAt,
  listSchema: defineObjectField({
    memberId: defineIdField(),
    entryId: defineIdField(),
  }),
  buildListQuery: ({ memberId, entryId }) => ({
    filter: { memberId, entryIds: { overlaps: entryId && [entryId] } },
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});
