import { canRead } from '../core/entity.js';
import { DomainError } from '../core/errors.js';
import { deriveId } from '../core/ids.js';
import { patrolRuns } from './entities.js';
import { remeasureRun } from './measurement.js';

/** The id of the run that `guardId` gets when their start cannot count for `runId`. */
export const getSecondRunId = (runId, guardId) =>
  deriveId('secondRun', runId, guardId);

export const isFinishedByGuard = run =>
  run.status === 'done' && !run.isClosedByServer;

/** Whether `at` is from `startedAt` to `finishedAt`. A run that the server closed has no upper bound. */
export const isDuringRun = (run, at) =>
  at >= run.startedAt && !(isFinishedByGuard(run) && at > run.finishedAt);

export const createRunNotFoundError = ({ id }) =>
  new DomainError('not_found', `patrolRuns has no visible record ${id}`);

/** Returns `run` if the actor started it, otherwise their second run of it, or null. */
export function* findOwnRun({ records, actor }, run) {
  return run.guardId === actor.id
    ? run
    : yield* records.get('patrolRuns', getSecondRunId(run.id, actor.id));
}

/** Returns the started run that a command of the actor's on `target` applies to. */
export function* getOwnRun(context) {
  const { target, actor } = context;
  const run = yield* findOwnRun(context, target);
  if (run) {
    return run;
  }
  if (!canRead(patrolRuns, target, actor)) {
    throw createRunNotFoundError(target);
  }
  throw target.guardId
    ? new DomainError('forbidden', `run ${target.id} has another guardId`)
    : new DomainError('run_not_started', `run ${target.id} is not started`);
}

/** Ends the active `run` in place of its guard, whose late commands still count. */
export const closeRun = (context, run) =>
  remeasureRun(
    context,
    context.records.update('patrolRuns', run, {
      status: 'done',
      isClosedByServer: true,
    }),
  );
