import { defineEntity } from '../core/entity.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { toLocalDate, UNCACHED_CLOSED_AT } from '../core/time.js';
import { buildLabelFilter } from '../units/unitSearch.js';
import {
  ACTIVE_METER_FILTER,
  getRoundStart,
  isCorrectable,
  METER_ROLES,
  READING_SORT,
  READING_STATUSES,
} from './rules.js';

const METER_STATUSES = ['unread', 'read', 'archived'];

function buildStatusFilter(status, request) {
  if (status !== 'unread' && status !== 'read') {
    return {};
  }
  const { project, now } = request;
  const roundStart = getRoundStart(toLocalDate(now, project.timeZone), project);
  return {
    unread: { or: [{ lastReadAt: null }, { lastReadAt: { lt: roundStart } }] },
    read: { lastReadAt: { gte: roundStart } },
  }[status];
}

/**
 * The metering point of one charge in one unit, which outlasts a replacement. It copies the charge's
 * name and the unit's order. `lastValue` and `lastReadAt` follow its latest accepted reading.
 */
export const meters = defineEntity({
  name: 'meters',
  path: '/meters',
  readRoles: METER_ROLES,
  getAudience: () => METER_ROLES,
  listSchema: defineObjectField({
    status: defineEnumField(METER_STATUSES),
    unitId: defineIdField(),
    chargeId: defineIdField(),
    building: defineTextField(60),
    search: defineTextField(100),
  }),
  buildListQuery: ({ status, search, ...fields }, request) => ({
    filter: {
      ...fields,
      ...(status === 'archived'
        ? { archivedAt: { ne: null } }
        : ACTIVE_METER_FILTER),
      and: [buildStatusFilter(status, request)],
      or: search
        ? [buildLabelFilter(search), { serialNo: { contains: search } }]
        : undefined,
    },
    sort: ['sortKey', 'name', 'createdAt', 'id'],
  }),
});

/**
 * A value at `at`, and its `use` since `previousValue`. One with `nextSerialNo` is
 * a replacement: `value` is the old meter's last, and `nextValue` the new one's first.
 */
export const meterReadings = defineEntity({
  name: 'meterReadings',
  path: '/meter-readings',
  readRoles: METER_ROLES,
  getAudience: () => METER_ROLES,
  getClosedAt: reading => (isCorrectable(reading) ? null : UNCACHED_CLOSED_AT),
  getMediaKeys: ({ photoKey }) => (photoKey ? [photoKey] : []),
  defaults: {
    nextSerialNo: null,
    nextValue: null,
    // The serial number that the reader's app showed.
    seenSerialNo: null,
    photoKey: null,
    billingRunId: null,
  },
  listSchema: defineObjectField({
    meterId: defineIdField(),
    unitId: defineIdField(),
    chargeId: defineIdField(),
    status: defineEnumField(READING_STATUSES),
  }),
  buildListQuery: filter => ({
    filter,
    sort: READING_SORT,
    isDescending: true,
  }),
});
