import { addAuditEntry } from '../../core/audit.js';
import { defineCommand } from '../../core/command.js';
import { defineEntity } from '../../core/entity.js';
import {
  defineIdField,
  defineObjectField,
  defineTextField,
} from '../../core/fields.js';
import { getActiveMember } from '../../projects/members.js';
import { addReminders } from '../../reminders/reminders.js';
import { KIND_ROLES } from '../rules.js';
import {
  closeTask,
  findOpenTasks,
  forEachOpenTask,
  reassignTasks,
} from '../tasks.js';

// By field of a round: whether a task counts toward it.
const COUNT_PREDICATES = {
  taskCount: ({ status }) => status !== 'withdrawn',
  doneCount: ({ status }) => status === 'done',
  missedCount: ({ status }) => status === 'missed',
  failedCount: ({ failCount }) => failCount > 0,
};

/** One occurrence of a schedule. `assigneeIds` lists everyone who has held one of its tasks. */
export const checkRounds = defineEntity({
  name: 'checkRounds',
  path: '/check-rounds',
  getAudience: ({ kind, assigneeIds }) => [
    'manager',
    KIND_ROLES[kind],
    ...assigneeIds,
  ],
  getClosedAt: ({ finishedAt }) => finishedAt,
  defaults: {
    assigneeIds: [],
    taskCount: 0,
    doneCount: 0,
    missedCount: 0,
    failedCount: 0,
    isSuperseded: false,
    finishedAt: null,
  },
  listSchema: defineObjectField({
    scheduleId: defineIdField(),
    search: defineTextField(100),
  }),
  buildListQuery: ({ scheduleId, search }) => ({
    filter: { scheduleId, name: { contains: search }, taskCount: { gt: 0 } },
    sort: ['dueDate', 'id'],
    isDescending: true,
  }),
});

/** Stores `fields`, and closes the round once all its tasks exist and none is open. */
export function updateRound({ records, receivedAt }, round, fields) {
  const updated = records.update('checkRounds', round, fields);
  const { plan, taskCount, doneCount, missedCount, finishedAt } = updated;
  const isOpen = plan || doneCount + missedCount < taskCount;
  return records.update('checkRounds', updated, {
    finishedAt: isOpen ? null : (finishedAt ?? receivedAt),
  });
}

/** The fields of `round` that the `changes` of its tasks alter. */
function deriveRoundFields(round, changes) {
  const fields = {};
  for (const [field, isCounted] of Object.entries(COUNT_PREDICATES)) {
    const difference =
      changes.filter(({ record }) => isCounted(record)).length -
      changes.filter(({ previous }) => previous && isCounted(previous)).length;
    if (difference !== 0) {
      fields[field] = round[field] + difference;
    }
  }
  const assigneeIds = new Set(round.assigneeIds);
  changes.forEach(({ record }) => assigneeIds.add(record.assigneeId));
  assigneeIds.delete(null);
  if (assigneeIds.size > round.assigneeIds.length) {
    fields.assigneeIds = [...assigneeIds];
  }
  return fields;
}

/** Runs on the server only: in the app, a shared record would make a round's queue items depend on each other. */
export const countRoundTasks = {
  entity: 'checkTasks',
  *runBatch(context, changes) {
    const roundIds = new Set(changes.map(({ record }) => record.roundId));
    for (const id of context.receivedAt ? roundIds : []) {
      const round = id && (yield* context.records.get('checkRounds', id));
      const fields =
        round &&
        deriveRoundFields(
          round,
          changes.filter(({ record }) => record.roundId === id),
        );
      if (fields && Object.keys(fields).length > 0) {
        updateRound(context, round, fields);
      }
    }
  },
};

/** Sends `userIds` one reminder of `event`, which is `assign` or `overdue`. A round of one task is named by that task. */
export function* remindOfRound(context, event, round, userIds) {
  const [task] =
    round.taskCount === 1
      ? yield* findOpenTasks(context, { roundId: round.id })
      : [];
  addReminders(context, userIds, {
    text: round.name,
    ...(task
      ? { kind: `check-${event}`, entity: 'checkTasks', recordId: task.id }
      : { kind: `round-${event}`, entity: 'checkRounds', recordId: round.id }),
  });
}

/** Assigns every open task of a round. Without `assigneeId`, everyone with the matching role shares it. */
export const assignCheckRound = defineCommand({
  name: 'assignCheckRound',
  path: '/check-rounds/:id/assign',
  entity: 'checkRounds',
  roles: ['manager'],
  schema: defineObjectField({ assigneeId: defineIdField() }),
  *run(context) {
    const { target } = context;
    const { assigneeId = null } = context.payload;
    if (assigneeId) {
      yield* getActiveMember(context, assigneeId, 'assigneeId');
    }
    yield* reassignTasks(context, { roundId: target.id }, () => assigneeId);
    return target;
  },
});

/** Closes every open task of a round. */
export const withdrawCheckRound = defineCommand({
  name: 'withdrawCheckRound',
  path: '/check-rounds/:id/withdraw',
  entity: 'checkRounds',
  roles: ['manager'],
  *run(context) {
    const { target } = context;
    if (!target.closedAt) {
      addAuditEntry(context, 'checkWithdrawn', { name: target.name });
      updateRound(context, target, { plan: null });
      yield* forEachOpenTask(context, { roundId: target.id }, task =>
        closeTask(context, task),
      );
    }
    return target;
  },
});
