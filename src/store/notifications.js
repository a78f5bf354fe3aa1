import { createComparator } from '@estatecrew/domain/core/query.js';
import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import {
  addMilliseconds,
  DAY_MS,
  getElapsedMs,
  getLatest,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { t } from 'i18next';
import { selectMember, selectProject } from './selectors.js';
import { toTextOptions } from '../utils/storedDetails.js';

const STORAGE_KEY = 'notifications';
// A reminder can be committed, and so synced, after one that was created later.
const REORDER_WINDOW_MS = 10 * MINUTE_MS;
// Android displays at most 50 notifications for an app, and iOS schedules at most 64.
const MAX_SHOWN_COUNT = 20;
const MAX_SCHEDULED_COUNT = 50;

// The last schedule of each notifier. It is not stored, because a restart can lose the schedule.
const scheduleTexts = new WeakMap();

// A deadline and the server's reminder of it share this id.
const getNotificationId = ({ kind, recordId }) => `${kind}:${recordId}`;

const sortByInstant = (items, field) =>
  items.sort(createComparator({ sort: [field] }));

const toNotification = (item, projectId) => ({
  id: getNotificationId(item),
  title: item.title,
  body: item.body,
  data: { entity: item.entity, recordId: item.recordId, projectId },
});

const describeReminder = reminder => ({
  ...reminder,
  title: t(`reminderKinds.${reminder.kind}`, toTextOptions(reminder.details)),
  body: [...new Set([reminder.details.title, reminder.text])]
    .filter(Boolean)
    .join('\n'),
});

function listUpcomingDeadlines(state, areas, now) {
  const scope = {
    records: state.records,
    member: selectMember(state),
    project: selectProject(state),
    now,
  };
  const deadlines = areas
    .flatMap(area => area.deadlines ?? [])
    .filter(({ roles }) => !roles || hasAnyRole(scope.member, roles))
    .flatMap(({ listDeadlines }) => listDeadlines(scope))
    .filter(({ at }) => at > now);
  return sortByInstant(deadlines, 'at').slice(0, MAX_SCHEDULED_COUNT);
}

/**
 * Finds the reminders to announce, and the `log` to store after that. The log has the
 * `seenIds` of reminders created after `since`, and the `deadlineTimes` that were scheduled.
 */
function planAnnouncements({ records }, storedLog, deadlines, now) {
  // Reminders that exist at sign-in are not announced.
  const isFirstRun = !storedLog;
  const { since = '', seenIds = [], deadlineTimes = {} } = storedLog ?? {};
  const recentReminders = sortByInstant(
    [...records.reminders.values()].filter(
      ({ createdAt }) => createdAt > since,
    ),
    'createdAt',
  );
  const firedTimes = Object.fromEntries(
    Object.entries(deadlineTimes).filter(
      ([, at]) => at <= now && getElapsedMs(at, now) < DAY_MS,
    ),
  );
  const newest = recentReminders.at(-1);
  const nextSince = newest
    ? getLatest(since, addMilliseconds(newest.createdAt, -REORDER_WINDOW_MS))
    : since;
  return {
    reminders: recentReminders.filter(
      reminder =>
        !isFirstRun &&
        !reminder.readAt &&
        !seenIds.includes(reminder.id) &&
        !firedTimes[getNotificationId(reminder)],
    ),
    log: {
      since: nextSince,
      seenIds: newest
        ? recentReminders
            .filter(({ createdAt }) => createdAt > nextSince)
            .map(({ id }) => id)
        : seenIds,
      deadlineTimes: {
        ...firedTimes,
        ...Object.fromEntries(
          deadlines.map(deadline => [getNotificationId(deadline), deadline.at]),
        ),
      },
    },
  };
}

async function applyNotifications(platform, store, areas) {
  const { notifier, devicePermissions } = platform;
  const isAllowed =
    (await devicePermissions.check('notifications')) === 'granted';
  await store.getState().workspace?.loadEntities();
  const state = store.getState();
  const { workspace, projectId } = state;
  if (!workspace || state.isRemoved) {
    scheduleTexts.delete(notifier);
    await notifier.clear();
    return;
  }
  if (!state.hasWorkingSet) {
    return;
  }
  const now = workspace.getNow();
  const deviceNow = Date.now();
  const deadlines = isAllowed ? listUpcomingDeadlines(state, areas, now) : [];
  // Sign-out deletes the log with the cache.
  const storage = workspace.storage.getScope('cache');
  const storedLog = await storage.read(STORAGE_KEY);
  const { reminders, log } = planAnnouncements(
    state,
    storedLog,
    deadlines,
    now,
  );

  const scheduleText = JSON.stringify(deadlines);
  if (scheduleTexts.get(notifier) !== scheduleText) {
    await notifier.replaceScheduled(
      deadlines.map(deadline => ({
        ...toNotification(deadline, projectId),
        timestamp: deviceNow + getElapsedMs(now, deadline.at),
      })),
    );
    scheduleTexts.set(notifier, scheduleText);
  }
  for (const reminder of isAllowed ? reminders.slice(-MAX_SHOWN_COUNT) : []) {
    await notifier.show(toNotification(describeReminder(reminder), projectId));
  }
  if (
    store.getState().workspace === workspace &&
    JSON.stringify(log) !== JSON.stringify(storedLog)
  ) {
    await storage.write({ [STORAGE_KEY]: log });
  }
}

/**
 * Shows each new reminder once and schedules the `deadlines` of `areas`; without an open
 * project it clears both. A failure is left to the next call, since the inbox has every reminder.
 */
export const updateNotifications = (platform, store, areas) =>
  platform.coordinator
    .runExclusive(STORAGE_KEY, () => applyNotifications(platform, store, areas))
    .catch(error =>
      console.warn(`updateNotifications failed: ${error.message}`),
    );
