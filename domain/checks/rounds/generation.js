import { createIdSequence } from '../../core/ids.js';
import { addDays } from '../../core/time.js';
import { findMemberIds } from '../../projects/members.js';
import { addMovedTasks, findCovers } from '../../shifts/duty.js';
import { getLatestOccurrence, getNextOccurrence } from '../recurrence.js';
import { getToday, KIND_ROLES } from '../rules.js';
import {
  buildDeviceFilter,
  getNextRunDate,
  hasSubjects,
  remindOfEmptySchedule,
} from '../schedules.js';
import {
  buildDeviceSubjects,
  buildSubject,
  closeTask,
  findOpenTasks,
  insertTask,
  TASK_BATCH_SIZE,
} from '../tasks.js';
import { remindOfRound, updateRound } from './rounds.js';

// The size of one commit, in copied items. A task's other fields count as TASK_WEIGHT items.
const MAX_BATCH_WEIGHT = 6000;
const TASK_WEIGHT = 10;

/** A change of time zone moves `today` back by at most a day, so a later start date comes from a wrong clock. */
const getLastValidStartDate = context => addDays(getToday(context), 1);

function* supersedeRounds({ records }, schedule, filter) {
  const rounds = yield* records.find('checkRounds', {
    filter: { ...filter, scheduleId: schedule.id, closedAt: null },
  });
  rounds.forEach(round =>
    records.update('checkRounds', round, { isSuperseded: true }),
  );
}

/** Returns `schedule` without the dates and rounds that it got while the server's clock was ahead. */
function* correctFutureDates(context, schedule) {
  const { records } = context;
  const lastValidDate = getLastValidStartDate(context);
  if (
    schedule.nextRunDate <=
    getNextOccurrence(schedule, addDays(lastValidDate, 1))
  ) {
    return schedule;
  }
  yield* supersedeRounds(context, schedule, {
    startDate: { gt: lastValidDate },
  });
  const [lastRound] = yield* records.find('checkRounds', {
    filter: { scheduleId: schedule.id, startDate: { lte: lastValidDate } },
    sort: ['startDate'],
    isDescending: true,
    limit: 1,
  });
  const lastRunDate = lastRound?.startDate ?? null;
  return records.update('checkSchedules', schedule, {
    lastRunDate,
    nextRunDate: getNextRunDate(
      { ...schedule, lastRunDate },
      getToday(context),
    ),
  });
}

/** Inserts the schedule's current round. Its `plan` holds what `fillRound` needs to create the tasks. */
function* startRound(context, schedule) {
  const { records, createId } = context;
  const today = getToday(context);
  const startDate = getLatestOccurrence(schedule, today);
  const dueDate = addDays(startDate, schedule.windowDays - 1);
  if (schedule.lastRunDate) {
    // The previous round stays overdue; older ones would only be a backlog.
    yield* supersedeRounds(context, schedule, {
      startDate: { lt: schedule.lastRunDate },
      dueDate: { lt: today },
    });
  }
  records.update('checkSchedules', schedule, {
    lastRunDate: startDate,
    nextRunDate: getNextOccurrence(schedule, addDays(today, 1)),
  });
  if (!(yield* hasSubjects(context, schedule))) {
    yield* remindOfEmptySchedule(context, schedule);
    return;
  }
  const { id, kind, name, items } = yield* records.get(
    'templates',
    schedule.templateId,
  );
  records.insert('checkRounds', {
    id: createId(),
    scheduleId: schedule.id,
    kind,
    name,
    startDate,
    dueDate,
    isOverdue: dueDate < today,
    plan: {
      template: { id, kind, name, items },
      ...(schedule.scope === 'area'
        ? { areaId: schedule.areaId }
        : { deviceQuery: { filter: buildDeviceFilter(schedule) } }),
    },
  });
}

function* findSubjects(context, { areaId, deviceQuery }, limit) {
  const { records } = context;
  return areaId
    ? [buildSubject(null, yield* records.get('areas', areaId))]
    : yield* buildDeviceSubjects(
        context,
        yield* records.find('devices', { ...deviceQuery, sort: ['id'], limit }),
      );
}

/** Creates the round's next batch of tasks, and returns its weight. The last batch sends the reminder. */
function* fillRound(context, round) {
  const { records, createId } = context;
  const { plan, scheduleId, dueDate } = round;
  const taskWeight = TASK_WEIGHT + plan.template.items.length;
  const limit = Math.ceil(MAX_BATCH_WEIGHT / taskWeight);
  const subjects = yield* findSubjects(context, plan, limit);
  const schedule = yield* records.get('checkSchedules', scheduleId);
  const covers = schedule.assigneeId
    ? yield* findCovers(context, schedule.assigneeId, dueDate)
    : [];
  const assigneeId = covers[0]?.memberId ?? schedule.assigneeId;
  const createTaskId = createIdSequence(createId());
  const tasks = subjects.map(subject =>
    insertTask(context, plan.template, {
      ...subject,
      id: createTaskId(),
      origin: 'schedule',
      roundId: round.id,
      scheduleId,
      assigneeId,
      dueDate,
    }),
  );
  yield* addMovedTasks(context, covers, tasks);
  if (subjects.length === limit) {
    const after = [subjects.at(-1).deviceId];
    updateRound(context, round, {
      plan: { ...plan, deviceQuery: { ...plan.deviceQuery, after } },
    });
  } else {
    updateRound(context, round, { plan: null });
    const taskCount = round.taskCount + subjects.length;
    const userIds =
      assigneeId || taskCount <= 1
        ? [assigneeId]
        : yield* findMemberIds(context, [KIND_ROLES[round.kind]]);
    yield* remindOfRound(context, 'assign', { ...round, taskCount }, userIds);
  }
  return subjects.length * taskWeight;
}

export const createScheduledTasks = {
  name: 'createScheduledTasks',
  followsCalendar: true,
  watches: ['checkSchedules'],
  *run(context) {
    const { records } = context;
    const filter = { nextRunDate: { ne: null } };
    for (const stored of yield* records.find('checkSchedules', { filter })) {
      const schedule = yield* correctFutureDates(context, stored);
      if (schedule.nextRunDate <= getToday(context)) {
        yield* startRound(context, schedule);
      }
    }
    const rounds = yield* records.find('checkRounds', {
      filter: {
        closedAt: null,
        or: [{ plan: { ne: null } }, { isSuperseded: true }],
      },
      // A small round does not wait for the rest of a large one.
      sort: ['taskCount', 'id'],
    });
    let weight = 0;
    for (const round of rounds.filter(({ plan }) => plan)) {
      weight += yield* fillRound(context, round);
      if (weight >= MAX_BATCH_WEIGHT) {
        return { hasMore: true };
      }
    }
    const ids = rounds.filter(round => round.isSuperseded).map(({ id }) => id);
    const tasks =
      ids.length > 0
        ? yield* findOpenTasks(
            context,
            { roundId: { in: ids } },
            TASK_BATCH_SIZE,
          )
        : [];
    tasks.forEach(task => closeTask(context, task));
    return { hasMore: tasks.length === TASK_BATCH_SIZE };
  },
};
