import { canRead } from '../core/entity.js';
import { loadByIds } from '../ledger/lookups.js';

// These kinds say only that work was taken from the reader, so their heading stays.
const REASSIGNMENT_PATTERN = /reassign$/;

const hasLostTag = (currentTags, previousTags) =>
  previousTags.some(tag => !currentTags.includes(tag));

/** Returns the records with `ids` by id. It reads only those that the operation has not written. */
function* indexRecords(context, entity, ids) {
  const getWritten = id => context.records.getChange(entity, id)?.record;
  const index = yield* loadByIds(
    context,
    entity,
    ids.filter(id => !getWritten(id)),
  );
  ids.filter(getWritten).forEach(id => index.set(id, getWritten(id)));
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
    const added = listRecords(
      ({ entity, previous }) => entity === 'reminders' && !previous,
    );
    if (added.length > 0) {
      yield* redactBatch(context, added);
    }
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
