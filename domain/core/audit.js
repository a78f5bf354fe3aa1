import { defineEntity } from './entity.js';

export const auditEntries = defineEntity({
  name: 'auditEntries',
  path: '/audit-log',
  isSynced: false,
  readRoles: ['manager'],
  getAudience: () => ['manager'],
});

/** Logs a manager's action. `details` holds the parameters of the text for `action`. */
export const addAuditEntry = (
  { records, actor, createId, receivedAt, at },
  action,
  details,
) =>
  records.insert('auditEntries', {
    id: createId(),
    createdAt: receivedAt ?? at,
    actorId: actor.id,
    action,
    details,
  });
