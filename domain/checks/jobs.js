import { findMemberIds } from '../projects/members.js';
import { remindOfRound } from './rounds/rounds.js';
import { getOpenStatus, getToday } from './rules.js';
import {
  findOpenTasks,
  forEachOpenTask,
  remindOfTasks,
  summarizeTask,
  TASK_BATCH_SIZE,
} from './tasks.js';

/** A task is `overdue` before its due date only if the clock was ahead, or the time zone changed. */
const buildOutdatedStatusFilter = today => ({
  or: [
    { status: 'open', dueDate: { lt: today } },
    { status: 'overdue', dueDate: { gte: today } },
  ],
});

const updateStatus = (context, task) =>
  context.records.update('checkTasks', task, {
    status: getOpenStatus(task.dueDate, getToday(context)),
  });

export const markOverdueTasks = {
  name: 'markOverdueTasks',
  // A task is inserted with the right status, so only the date or the time zone changes it.
  followsCalendar: true,
  *run(context) {
    const filter = buildOutdatedStatusFilter(getToday(context));
    const summaries = [];
    yield* forEachOpenTask(context, { ...filter, roundId: null }, task => {
      if (updateStatus(context, task).status === 'overdue') {
        summaries.push(summarizeTask(task));
      }
    });
    if (summaries.length > 0) {
      const managerIds = yield* findMemberIds(context, ['manager']);
      remindOfTasks(context, 'check-overdue', summaries, managerIds);
    }
  },
};

/** As `markOverdueTasks`, with one reminder for each round, and a commit for each batch of its tasks. */
export const markOverdueRounds = {
  name: 'markOverdueRounds',
  followsCalendar: true,
  *run(context) {
    const { records } = context;
    const today = getToday(context);
    const rounds = yield* records.find('checkRounds', {
      filter: {
        closedAt: null,
        or: [
          { isOverdue: false, dueDate: { lt: today } },
          { isOverdue: true, dueDate: { gte: today } },
        ],
      },
    });
    for (const round of rounds) {
      const isOverdue = round.dueDate < today;
      records.update('checkRounds', round, { isOverdue });
      if (isOverdue) {
        const managerIds = yield* findMemberIds(context, ['manager']);
        yield* remindOfRound(context, 'overdue', round, [
          ...round.assigneeIds,
          ...managerIds,
        ]);
      }
    }
    const tasks = yield* findOpenTasks(
      context,
      { ...buildOutdatedStatusFilter(today), roundId: { ne: null } },
      TASK_BATCH_SIZE,
    );
    tasks.forEach(task => updateStatus(context, task));
    return { hasMore: tasks.length === TASK_BATCH_SIZE };
  },
};
