import { defineEntity } from '../core/entity.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import { toLocalDate } from '../core/time.js';
import {
  buildExpiredFilter,
  buildExpiringFilter,
  DOCUMENT_STATUSES,
  isForStaff,
} from './rules.js';

// The list's statuses besides the stored ones. Each takes today's date.
const STATUS_FILTER_BUILDERS = {
  expiring: buildExpiringFilter,
  expired: buildExpiredFilter,
  past: () => ({ closedAt: { ne: null } }),
};

/** `photoKeys` are the images among `fileKeys`, and the others are PDFs. Renewals share a `seriesId`. */
export const documents = defineEntity({
  name: 'documents',
  path: '/documents',
  getAudience: document => (isForStaff(document) ? ROLES : ['manager']),
  getClosedAt: ({ endedAt }) => endedAt,
  getMediaKeys: ({ fileKeys }) => fileKeys,
  acceptsPdf: true,
  listSchema: defineObjectField({
    status: defineEnumField([
      ...DOCUMENT_STATUSES,
      ...Object.keys(STATUS_FILTER_BUILDERS),
    ]),
    deviceId: defineIdField(),
    contractorId: defineIdField(),
    seriesId: defineIdField(),
    search: defineTextField(100),
  }),
  buildListQuery({ status, search, ...fields }, { project, now }) {
    const statusFilter = STATUS_FILTER_BUILDERS[status]?.(
      toLocalDate(now, project.timeZone),
    ) ?? { status };
    return {
      filter: { ...fields, ...statusFilter, title: { contains: search } },
      sort: [statusFilter.expiresOn ? 'expiresOn' : 'createdAt', 'id'],
      isDescending: !statusFilter.expiresOn,
    };
  },
});
