import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';

/** A poster. Its `token` opens the public report form until `revokedAt` is set. */
export const reportLinks = defineEntity({
  name: 'reportLinks',
  path: '/report-links',
  readRoles: ['manager'],
  getAudience: () => ['manager'],
  getClosedAt: ({ revokedAt }) => revokedAt,
  listSchema: defineObjectField({
    status: defineEnumField(['active', 'revoked']),
  }),
  buildListQuery: ({ status }) => ({
    filter: { closedAt: { active: null, revoked: { ne: null } }[status] },
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/** Returns the name of the poster's device or area, or null for the whole community. */
export function* readPosterSubject({ records }, { areaId, deviceId }) {
  const area =
    areaId && (yield* records.getReferenced('areas', areaId, 'areaId'));
  const device =
    deviceId && (yield* records.getReferenced('devices', deviceId, 'deviceId'));
  return (device ?? area)?.name ?? null;
}

function* auditPoster(context, action, link) {
  const subject = yield* readPosterSubject(context, link);
  addAuditEntry(context, action, { name: subject ?? context.project.name });
}

/** It runs only on the server, which creates the token. */
export const createReportLink = defineCommand({
  name: 'createReportLink',
  path: '/report-links',
  entity: 'reportLinks',
  roles: ['manager'],
  schema: defineObjectField({
    areaId: defineIdField(),
    deviceId: defineIdField(),
  }),
  *run(context) {
    const { records, recordId, payload, createSecret } = context;
    yield* auditPoster(context, 'posterCreated', payload);
    return records.insert('reportLinks', {
      id: recordId,
      token: createSecret(),
      areaId: payload.areaId ?? null,
      deviceId: payload.deviceId ?? null,
      revokedAt: null,
    });
  },
});

export const revokeReportLink = defineCommand({
  name: 'revokeReportLink',
  path: '/report-links/:id/revoke',
  entity: 'reportLinks',
  roles: ['manager'],
  checksVersion: () => true,
  isSatisfied: (_payload, { revokedAt }) => Boolean(revokedAt),
  *run(context) {
    const { records, target, at } = context;
    if (target.revokedAt) {
      return target;
    }
    yield* auditPoster(context, 'posterRevoked', target);
    return records.revise('reportLinks', target, { revokedAt: at });
  },
});
