import { defineCommand } from '../core/command.js';
import { defineIntegerField, defineObjectField } from '../core/fields.js';
import { addMilliseconds, WORKING_SET_MS } from '../core/time.js';
import { getLastSerial, isEntryUnread } from './briefing.js';
import { isAddressee, NOTE_KINDS } from './rules.js';

function* findLastSerial({ records }, entity, filter) {
  return getLastSerial(
    yield* records.find(entity, {
      filter,
      sort: ['lastSerial'],
      isDescending: true,
      limit: 1,
    }),
  );
}

/** `lastSerial` is the highest among the entries that the actor saw, so one that they had not received stays unread. */
export const acknowledgeLog = defineCommand({
  name: 'acknowledgeLog',
  path: '/log-acknowledgements',
  entity: 'logAcknowledgements',
  schema: defineObjectField({
    lastSerial: defineIntegerField(0, 2 ** 31 - 1).required(),
  }),
  *run(context) {
    const { records, recordId, payload, actor, at } = context;
    const readSerial = yield* findLastSerial(context, 'logAcknowledgements', {
      memberId: actor.id,
    });
    // A cache may be ahead of a restored database.
    const lastSerial = Math.min(
      Math.max(payload.lastSerial, readSerial),
      yield* findLastSerial(context, 'logEntries'),
    );
    const notes = yield* records.find('logEntries', {
      filter: {
        kind: { in: NOTE_KINDS },
        serial: { lte: lastSerial },
        lastSerial: { gt: readSerial },
        closedAt: { gte: addMilliseconds(at, -WORKING_SET_MS) },
      },
      sort: ['serial'],
    });
    const entryIds = notes
      .filter(
        note =>
          isAddressee(note, actor) && isEntryUnread(note, actor.id, readSerial),
      )
      .map(({ id }) => id);
    const reminders = yield* records.find('reminders', {
      filter: { userId: actor.id, recordId: { in: entryIds }, readAt: null },
    });
    reminders.forEach(reminder =>
      records.update('reminders', reminder, { readAt: at }),
    );
    return records.insert('logAcknowledgements', {
      id: recordId,
      memberId: actor.id,
      memberName: actor.name,
      lastSerial,
      entryIds,
    });
  },
});
