import { defineEntity } from '../core/entity.js';
import { isManager, ROLES } from '../core/roles.js';
import { DEFAULT_VISITOR_RETENTION_DAYS } from '../logbook/rules.js';
import { DUE_HOURS } from '../orders/rules.js';

export const projects = defineEntity({
  name: 'projects',
  getAudience: () => ROLES,
  defaults: {
    dueHours: DUE_HOURS,
    visitorRetentionDays: DEFAULT_VISITOR_RETENTION_DAYS,
    suspendedAt: null,
    lastRestore: null,
    // When a phone last proved that the database had lost commits without `restore:finish`.
    commitsLostAt: null,
    closedThroughPeriod: null,
    paymentInstructions: null,
    officePhone: null,
    mailLanguage: null,
    mailsOrderUpdates: false,
    // `{ building, collectorId }`, which a new unit's collector follows.
    buildingCollectors: [],
  },
  redact(project, member) {
    const { inviteCode, ...shared } = project;
    return isManager(member) ? project : shared;
  },
});

/** A user's membership of a project. Its `id` and `userId` are the user's id. */
export const members = defineEntity({
  name: 'members',
  path: '/members',
  // A removed colleague stays visible, so that timelines keep their name.
  getAudience: ({ joinedAt }) => (joinedAt ? ROLES : ['manager']),
  redact: (record, member) =>
    isManager(member) || member.id === record.id
      ? record
      : {
          ...record,
          email: null,
          phone: record.status === 'active' ? record.phone : null,
        },
  buildListQuery: () => ({ sort: ['createdAt', 'id'] }),
});

export const areas = defineEntity({
  name: 'areas',
  path: '/areas',
  getAudience: () => ROLES,
  buildListQuery: () => ({
    filter: { archivedAt: null },
    sort: ['name', 'id'],
  }),
});
