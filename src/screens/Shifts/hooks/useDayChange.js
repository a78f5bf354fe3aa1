import { isTaskOpen } from '@estatecrew/domain/checks/rules.js';
import { assignCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { canAssignRun } from '@estatecrew/domain/patrol/rules.js';
import {
  getShiftPeriod,
  listOverrides,
} from '@estatecrew/domain/shifts/calendar.js';
import { listCoverableDuties } from '@estatecrew/domain/shifts/cover.js';
import {
  createRotaOverride,
  MAX_MOVED_TASK_COUNT,
  removeRotaOverride,
} from '@estatecrew/domain/shifts/overrideCommands.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useWorkspace } from '../../../store/context.js';

/** The rota decides neither an overdue run nor one that was given by hand. */
const isRosterFixed = (run, now) =>
  Boolean(run.assignedGuardId) || run.scheduledAt <= now;

/** A fixed run that a colleague shares stays with that colleague. */
function isCoverableRun(run, memberId, covers, now) {
  const [guardId, otherGuardId] = run.rosteredGuardIds;
  const isOwn = isRosterFixed(run, now)
    ? !otherGuardId &&
      (guardId === memberId ||
        covers.some(
          cover =>
            cover.memberId === guardId && cover.movedRunIds.includes(run.id),
        ))
    : [...run.rosteredGuardIds, ...run.guardIds].includes(memberId);
  return isOwn && canAssignRun(run, now);
}

const buildTaskRequests = (tasks, assigneeId) =>
  tasks
    .filter(task => task.assigneeId !== assigneeId)
    .map(({ id }) => ({
      command: assignCheckTask,
      recordId: id,
      payload: { assigneeId },
    }));

/**
 * What a manager can change on the `date` of `memberId`. `duties`, `runs` and `tasks` are what
 * an absence would pass to a cover, and `covers` the overrides that cover one now.
 */
export function useDayChange(calendar, memberId, date) {
  const workspace = useWorkspace();
  const today = useToday();
  const overrides = listOverrides(calendar, memberId, date);
  const covers = useRecords('rotaOverrides', {
    filter: {
      absenceId: { in: overrides.map(({ id }) => id) },
      removedAt: null,
    },
  });
  const duties = listCoverableDuties(calendar, memberId, date).map(duty => ({
    ...duty,
    ...getShiftPeriod(calendar, duty.shiftId, date),
  }));
  const runs = useRecords('patrolRuns', {
    filter: { status: 'scheduled' },
  }).filter(
    run =>
      duties.some(
        ({ startsAt, endsAt }) =>
          run.scheduledAt >= startsAt && run.scheduledAt < endsAt,
      ) && isCoverableRun(run, memberId, covers, workspace.getNow()),
  );
  const dueTasks = useRecords('checkTasks', {
    filter: { closedAt: null, dueDate: date > today ? date : { lte: date } },
  }).filter(isTaskOpen);
  const listMovedTasks = cover =>
    dueTasks.filter(
      ({ id, assigneeId }) =>
        assigneeId === cover.memberId && cover.movedTaskIds.includes(id),
    );
  const tasks = [
    ...new Set([
      ...dueTasks.filter(({ assigneeId }) => assigneeId === memberId),
      ...covers.flatMap(listMovedTasks),
    ]),
  ].slice(0, MAX_MOVED_TASK_COUNT);

  function saveOverride(fields) {
    const { coverMemberId } = fields;
    const movedTaskIds = coverMemberId ? tasks.map(({ id }) => id) : [];
    const movedRunIds = runs
      .filter(run => coverMemberId && isRosterFixed(run, workspace.getNow()))
      .map(({ id }) => id);
    return workspace.dispatchAll([
      {
        command: createRotaOverride,
        payload: { memberId, date, movedTaskIds, movedRunIds, ...fields },
      },
      ...(fields.isAdditional
        ? []
        : buildTaskRequests(tasks, coverMemberId ?? memberId)),
    ]);
  }

  /** Removes `override`, and returns the checks that moved with it. */
  function undoOverride(override) {
    const [cover] = [override, ...covers].filter(
      ({ id, absenceId }) => absenceId && [id, absenceId].includes(override.id),
    );
    return workspace.dispatchAll([
      { command: removeRotaOverride, recordId: override.id },
      ...(cover
        ? buildTaskRequests(listMovedTasks(cover), cover.coveredMemberIds[0])
        : []),
    ]);
  }

  return { overrides, covers, duties, runs, tasks, saveOverride, undoOverride };
}
