import { acknowledgeLog } from '@estatecrew/domain/logbook/acknowledgements.js';
import { getLastSerial } from '@estatecrew/domain/logbook/briefing.js';
import {
  closeLogEntry,
  correctLogEntry,
  createLogEntry,
} from '@estatecrew/domain/logbook/commands.js';
import {
  canWriteEntry,
  isEntryOpen,
  listClosings,
  LOG_KINDS,
} from '@estatecrew/domain/logbook/rules.js';

const WEIGHTS = { security: 1, service: 1, manager: 1 };

/** Work that appends an event with a unique text to an entry that `matches(entry, member)`. */
const defineEventWork = (command, matches) => ({
  weights: WEIGHTS,
  plan({ pickRecord, member, tag }) {
    const entry = pickRecord('logEntries', each => matches(each, member));
    const text = `${tag} by ${member.name}`;
    return (
      entry && {
        command,
        recordId: entry.id,
        payload: { text, undoneIds: listClosings(entry).map(({ id }) => id) },
        findEffects: ({ logEntries }) =>
          logEntries
            .flatMap(({ events }) => events)
            .filter(event => event.text === text),
      }
    );
  },
});

export const LOGBOOK_WORK = {
  createLogEntry: {
    weights: WEIGHTS,
    plan: ({ pickRecord, takePhotos, random, member, newId, tag }) => ({
      command: createLogEntry,
      recordId: newId,
      payload: {
        kind: random.pickItem(LOG_KINDS),
        text: tag,
        unitId: pickRecord('units')?.id,
        photoKeys: takePhotos(0.3),
        addressedRoles: member.roles.includes('manager') ? ['repair'] : [],
      },
      findEffects: ({ logEntries }) =>
        logEntries
          .filter(({ id }) => id === newId)
          .map(({ authorId, createdAt, photoKeys }) => ({
            actorId: authorId,
            at: createdAt,
            photoKeys,
          })),
    }),
  },
  closeLogEntry: defineEventWork(closeLogEntry, isEntryOpen),
  correctLogEntry: defineEventWork(correctLogEntry, canWriteEntry),
  acknowledgeLog: {
    weights: { security: 1 },
    plan: ({ listRecords, newId }) => ({
      command: acknowledgeLog,
      recordId: newId,
      payload: { lastSerial: getLastSerial(listRecords('logEntries')) },
      findEffects: ({ logAcknowledgements }) =>
        logAcknowledgements
          .filter(({ id }) => id === newId)
          .map(({ memberId }) => ({ actorId: memberId })),
    }),
  },
};
