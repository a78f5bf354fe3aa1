import { defineEntity } from './entity.js';
import { defineEnumField, defineIdField, defineObjectField } from './fields.js';

/** `auditTopics` maps each value of the list's `topic` filter to its actions. */
export const defineAuditEntries = auditTopics =>
  defineEntity({
    name: 'auditEntries',
    path: '/audit-log',
    isSynced: false,
    readRoles: ['manager'],
    getAudience: () => ['manager'],
    listSchema: defineObjectField({
      topic: defineEnumField(Object.keys(auditTopics)),
      actorId: defineIdField(),
    }),
    buildListQuery: ({ topic, actorId }) => ({
      filter: { action: { in: auditTopics[topic] }, actorId },
      sort: ['createdAt', 'id'],
      isDescending: true,
    }),
  });

/** Logs the actor's `action`. `details` holds the parameters of its text. */
export function addAuditEntry(
  { records, registry, actor, createId, receivedAt, at },
  action,
  details,
) {
  if (!registry.auditActions.includes(action)) {
    throw new RangeError(`action ${action} is in no module's auditActions`);
  }
  return records.insert('auditEntries', {
    id: createId(),
    createdAt: receivedAt ?? at,
    actorId: actor.id,
    actorName: actor.name,
    action,
    details,
  });
}
