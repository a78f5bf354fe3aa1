import { createComparator } from '../core/query.js';
import { takeSerial } from '../core/sequences.js';
import { isNoteOrIncident, listClosings } from './rules.js';
import { getSearchText } from './search.js';

const compareByTime = createComparator({ sort: ['at'] });

/** The next position in the order in which the server receives entries and corrections, or 0 in the app. */
export function* takeLogSerial(context) {
  return parseInt((yield* takeSerial(context, 'logbook', 1)) ?? 0, 10);
}

/** The fields of `entry` that follow from its content and `events`. */
export function deriveEntryFields(entry) {
  const [closing] = listClosings(entry);
  return {
    status: closing || isNoteOrIncident(entry) ? 'closed' : 'open',
    endedAt: closing?.at ?? null,
    lastSerial: Math.max(
      entry.serial,
      ...entry.events.map(({ serial = 0 }) => serial),
    ),
    searchText: getSearchText(entry),
    // An event that arrives after the erasure makes the job erase the entry again.
    erasedAt: null,
  };
}

/** Appends the actor's event with `fields` to `entry`, whose `version` stays. */
export function appendLogEvent(context, entry, fields) {
  const { records, actor, createId, at, receivedAt } = context;
  const event = {
    id: createId(),
    actorId: actor.id,
    actorName: actor.name,
    at,
    receivedAt,
    text: null,
    photoKeys: [],
    ...fields,
  };
  const events = [...entry.events, event].sort(compareByTime);
  return records.update('logEntries', entry, {
    events,
    ...deriveEntryFields({ ...entry, events }),
  });
}
