import { isManager } from '../core/roles.js';
import { addMilliseconds, DAY_MS } from '../core/time.js';
import { addReminders } from '../reminders/reminders.js';
import { findCurrentDuty, isOffDuty } from '../shifts/calendar.js';
import { loadShiftCalendar } from '../shifts/duty.js';
import {
  buildOverdueKeyFilter,
  isGuardOrClerk,
  LOGBOOK_ROLES,
} from './rules.js';

const ERASURE_BATCH_SIZE = 200;

/** The ids of the logbook's users on duty, or else of the managers. A guard or clerk without a rota is always on duty. */
function* findDutyMemberIds(context) {
  const { records, at } = context;
  const calendar = yield* loadShiftCalendar(context, at);
  const members = yield* records.find('members', {
    filter: { status: 'active', roles: { overlaps: LOGBOOK_ROLES } },
  });
  const onDuty = members.filter(member =>
    isGuardOrClerk(member)
      ? !isOffDuty(calendar, member.id, at)
      : findCurrentDuty(calendar, member.id, at),
  );
  return (onDuty.length > 0 ? onDuty : members.filter(isManager)).map(
    ({ id }) => id,
  );
}

/** Reminds each member once of a key that is overdue while they are on duty, so later shifts are reminded too. */
export const remindOfOverdueKeys = {
  name: 'remindOfOverdueKeys',
  watches: ['logEntries'],
  *run(context) {
    const { records, at } = context;
    const keys = yield* records.find('logEntries', {
      filter: buildOverdueKeyFilter(at),
    });
    const dutyIds = keys.length > 0 ? yield* findDutyMemberIds(context) : [];
    for (const key of keys) {
      const userIds = dutyIds.filter(id => !key.remindedIds.includes(id));
      if (userIds.length > 0) {
        records.update('logEntries', key, {
          remindedIds: [...key.remindedIds, ...userIds],
        });
        addReminders(context, userIds, {
          kind: 'key-overdue',
          entity: 'logEntries',
          recordId: key.id,
          text: key.text,
        });
      }
    }
  },
};

/** Erases every text and photo of the visitor entries older than `visitorRetentionDays`, and closes those still open. */
export const eraseVisitorDetails = {
  name: 'eraseVisitorDetails',
  watches: ['logEntries', 'projects'],
  *run({ records, project, at }) {
    const cutoff = addMilliseconds(at, -project.visitorRetentionDays * DAY_MS);
    const entries = yield* records.find('logEntries', {
      filter: { kind: 'visitor', erasedAt: null, createdAt: { lte: cutoff } },
      limit: ERASURE_BATCH_SIZE,
    });
    const emptyContent = { text: null, photoKeys: [] };
    for (const entry of entries) {
      records.update('logEntries', entry, {
        ...emptyContent,
        events: entry.events.map(event => ({ ...event, ...emptyContent })),
        personName: null,
        searchText: '',
        status: 'closed',
        erasedAt: at,
      });
    }
    return { hasMore: entries.length === ERASURE_BATCH_SIZE };
  },
};
