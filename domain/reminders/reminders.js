import { defineCommand } from '../core/command.js';
import { defineEntity } from '../core/entity.js';
import {
  defineArrayField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { DAY_MS } from '../core/time.js';

export const MAX_READ_COUNT = 500;

export const reminders = defineEntity({
  name: 'reminders',
  path: '/reminders',
  getAudience: ({ userId }) => [userId],
  getClosedAt: ({ createdAt }) => createdAt,
  retentionMs: 180 * DAY_MS,
  buildListQuery: (_parameters, { member }) => ({
    filter: { userId: member.id },
    sort: ['createdAt', 'id'],
    isDescending: true,
  }),
});

/**
 * Reminds `userIds`, except the actor, of the record `recordId` of `entity`.
 * The app formats the heading from `kind` and `details`; `text` is users' own text.
 * Only the server creates reminders.
 */
export function addReminders(
  context,
  userIds,
  { kind, entity, recordId, text, details = {} },
) {
  const { records, registry, actor, operationId, receivedAt } = context;
  for (const userId of new Set(userIds)) {
    if (receivedAt && userId && userId !== actor?.id) {
      if (!registry.reminderKinds.includes(kind)) {
        throw new RangeError(`kind ${kind} is in no module's reminderKinds`);
      }
      records.insert('reminders', {
        id: deriveId(operationId, kind, recordId, userId),
        createdAt: receivedAt,
        userId,
        kind,
        entity,
        recordId,
        orderId: entity === 'orders' ? recordId : null,
        actorId: actor?.id ?? null,
        text,
        details,
        readAt: null,
      });
    }
  }
}

export const markRemindersRead = defineCommand({
  name: 'markRemindersRead',
  path: '/reminders/read',
  entity: 'reminders',
  resultEntity: null,
  schema: defineObjectField({
    ids: defineArrayField(
      defineIdField().required(),
      MAX_READ_COUNT,
    ).required(),
  }),
  *run({ records, payload, actor, at }) {
    const unread = yield* records.find('reminders', {
      filter: { id: { in: payload.ids }, userId: actor.id, readAt: null },
    });
    unread.forEach(reminder =>
      records.update('reminders', reminder, { readAt: at }),
    );
    return { readCount: unread.length };
  },
});
