import { defineEntity } from './entity.js';
import { defineEnumField, defineIdField, defineObjectField } from './fields.js';

/** The actions that the log's `topic` filter selects. */
export const AUDIT_TOPICS = {
  staff: [
    'memberApproved',
    'memberDeclined',
    'memberAdded',
    'memberRemoved',
    'rolesChanged',
    'passcodeIssued',
    'accountDeleted',
    'inviteCodeRotated',
  ],
  fees: [
    'billsGenerated',
    'billAmountChanged',
    'billVoided',
    'paymentReversed',
    'exceptionApplied',
    'exceptionRefunded',
    'handoverRecorded',
  ],
  files: ['recordsImported', 'recordsExported'],
};

/** Every action. One without a topic appears only in the unfiltered log. */
export const AUDIT_ACTIONS = [
  ...Object.values(AUDIT_TOPICS).flat(),
  'projectSettingsChanged',
  'routeArchived',
  'checkpointLabelReplaced',
  'patrolFlagDismissed',
  'deviceRetired',
  'checkWithdrawn',
];

export const auditEntries = defineEntity({
  name: 'auditEntries',
  path: '/audit-log',
  isSynced: false,
  readRoles: ['manager'],
  getAudience: () => ['manager'],
  listSchema: defineObjectField({
    topic: defineEnumField(Object.keys(AUDIT_TOPICS)),
    actorId: defineIdField(),
  }),
  buildListQuery: ({ topic, actorId }) => ({
    filter: { action: { in: AUDIT_TOPICS[topic] }, actorId },
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/** Logs a manager's action. `details` holds the parameters of the text for `action`. */
export function addAuditEntry(
  { records, actor, createId, receivedAt, at },
  action,
  details,
) {
  if (!AUDIT_ACTIONS.includes(action)) {
    throw new RangeError(`action ${action} is not in AUDIT_ACTIONS`);
  }
  return records.insert('auditEntries', {
    id: createId(),
    createdAt: receivedAt ?? at,
    actorId: actor.id,
    action,
    details,
  });
}
