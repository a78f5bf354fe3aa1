import { FEE_ROLES } from '../billing/rules.js';
import { defineEntity } from '../core/entity.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { buildContainsFilters } from '../core/text.js';
import { DISPATCHER_ROLES } from '../orders/rules.js';

/** By kind of mail: the roles that send and see it. */
export const MAIL_ROLES = {
  bill: FEE_ROLES,
  receipt: FEE_ROLES,
  statement: FEE_ROLES,
  demand: FEE_ROLES,
  notice: DISPATCHER_ROLES,
  visit: DISPATCHER_ROLES,
  completion: DISPATCHER_ROLES,
};

/**
 * A delivery's statuses. `waiting` is over the daily limit, `cancelled` was stopped
 * by hand or by a restore, and `skipped` no longer applied when its turn came.
 */
export const DELIVERY_GROUPS = {
  pending: ['queued', 'retrying', 'waiting'],
  printable: ['unaddressed', 'failed', 'cancelled'],
  sent: ['sent'],
  skipped: ['skipped'],
};
export const DELIVERY_STATUSES = Object.values(DELIVERY_GROUPS).flat();

/** The number of the mailing's deliveries in `group`, a key of DELIVERY_GROUPS. */
export const countDeliveries = ({ counts }, group) =>
  DELIVERY_GROUPS[group].reduce((sum, status) => sum + counts[status], 0);

/** One act of sending. `counts` holds the number of its deliveries by status. */
export const mailings = defineEntity({
  name: 'mailings',
  path: '/mailings',
  readRoles: FEE_ROLES,
  getAudience: ({ kind }) => MAIL_ROLES[kind],
  getClosedAt: mailing =>
    countDeliveries(mailing, 'pending') > 0 ? null : mailing.updatedAt,
  listSchema: defineObjectField({
    kind: defineEnumField(Object.keys(MAIL_ROLES)),
    sourceId: defineIdField(),
  }),
  buildListQuery: ({ kind, sourceId }) => ({
    filter: { kind, sourceId },
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/** One addressee of a mailing. Inserting a `queued` one queues its job: see backend/models/mailQueue.js. */
export const mailDeliveries = defineEntity({
  name: 'mailDeliveries',
  path: '/mail-deliveries',
  isSynced: false,
  readRoles: FEE_ROLES,
  getAudience: ({ kind }) => MAIL_ROLES[kind],
  getClosedAt: ({ status, updatedAt }) =>
    DELIVERY_GROUPS.pending.includes(status) ? null : updatedAt,
  listSchema: defineObjectField({
    mailingId: defineIdField(),
    statusGroup: defineEnumField(Object.keys(DELIVERY_GROUPS)),
    search: defineTextField(100),
  }),
  buildListQuery: ({ mailingId, statusGroup, search }) => ({
    filter: {
      mailingId,
      status: { in: DELIVERY_GROUPS[statusGroup] },
      or: search && buildContainsFilters(['addressee', 'email'], search),
    },
    sort: [mailingId ? 'position' : 'createdAt', 'id'],
    isDescending: !mailingId,
  }),
});
