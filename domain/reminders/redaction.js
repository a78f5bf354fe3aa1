import { canRead } from '../core/entity.js';

// These kinds say only that work was taken from the reader, so their heading stays.
const REASSIGNMENT_PATTERN = /reassign$/;

const hasLostTag = (currentTags, previousTags) =>
  previousTags.some(tag => !currentTags.includes(tag));

/** Returns the records with `ids` by id. It reads only those that the operation has not written. */
function* indexRecords({ records }, entity, ids) {
  const index = new Map(
    ids.map(id => [id, records.getChange(entity, id)?.record]),
  );
  const missingIds = [...index.keys()].filter(id => !index.get(id));
  if (missingIds.length > 0) {
    const filter = { id: { in: missingIds } };
    for (const record of yield* records.find(entity, { filter })) {
      index.set(record.id, record);
    }
  }
  return index;
}

function* redactBatch(context, reminders) {
  const { records, registry, at } = context;
  const members = yield* indexRecords(
    context,
    'members',
    reminders.map(({ userId }) => userId),
  );
  for (const name of new Set(reminders.map(({ entity }) => entity))) {
    const group = reminders.filter(({ entity }) => entity === name);
    const subjects = yield* indexRecords(
      context,
      name,
      group.map(({ recordId }) => recordId),
    );
    for (const reminder of group) {
      const { kind, recordId, userId, readAt } = reminder;
      const subject = subjects.get(recordId);
      const reader = members.get(userId);
      if (
        subject &&
        reader &&
        !canRead(registry.entities[name], subject, reader)
      ) {
        records.update('reminders', reminder, {
          text: null,
          details: {},
          ...(!REASSIGNMENT_PATTERN.test(kind) && {
            kind: 'redacted',
            actorId: null,
            readAt: readAt ?? at,
          }),
        });
      }
    }
  }
}

/** Erases the content of each reminder whose reader cannot, or can no longer, read its record. */
export const redactReminders = {
  *runBatch(context, changes) {
    const { records, registry, receivedAt } = context;
    if (!receivedAt) {
      return;
    }
    const listRecords = isSelected =>
      changes.filter(isSelected).map(({ record }) => record);
    yield* redactBatch(
      context,
      listRecords(
        ({ entity, previous }) => entity === 'reminders' && !previous,
      ),
    );
    const causesByField = {
      userId: listRecords(
        ({ entity, record, previous }) =>
          entity === 'members' &&
          previous &&
          hasLostTag(record.roles, previous.roles),
      ),
      recordId: listRecords(({ entity, record, previous }) => {
        const { getAudience } = registry.entities[entity];
        return (
          previous && hasLostTag(getAudience(record), getAudience(previous))
        );
      }),
    };
    for (const [field, causes] of Object.entries(causesByField)) {
      if (causes.length > 0) {
        const ids = causes.map(({ id }) => id);
        yield* records.forEachBatch(
          'reminders',
          { filter: { [field]: { in: ids }, kind: { ne: 'redacted' } } },
          batch => redactBatch(context, batch),
        );
      }
    }
  },
};
