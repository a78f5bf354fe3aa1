import { createFieldError } from '../core/errors.js';
import { foldText, getPhoneKey } from '../core/text.js';
import { findMemberIds } from '../projects/members.js';
import { remindOfOrder } from './reminders.js';
import { MAX_LOW_SCORE } from './rules.js';
import { getPhoneDigits } from './search.js';
import { appendEvent } from './timeline.js';

// A caller is `{ id, aliasIds, residentName, residentPhone, unitId, score, comment, calledAt }`.
// The order's own resident has the order's id. `calledAt` without `score` means not reached.
const NO_CALL_BACK = { score: null, comment: null, calledAt: null };
export const INITIAL_CALLER = {
  aliasIds: [],
  residentName: null,
  residentPhone: null,
  unitId: null,
  ...NO_CALL_BACK,
};

/** The caller with `callerId`, which stays valid after a merge and after the same person's second call. */
export const findCaller = ({ callers }, callerId) =>
  callers.find(
    ({ id, aliasIds }) => id === callerId || aliasIds.includes(callerId),
  );

const isReachable = ({ residentName, residentPhone }) =>
  Boolean(residentName || residentPhone);

/** The callers who have given no score, those who were never called first. */
export const listCallersToCall = ({ callers }) =>
  callers
    .filter(caller => isReachable(caller) && !caller.score)
    .sort(
      (first, second) => Boolean(first.calledAt) - Boolean(second.calledAt),
    );

function getCallBackStatus({ completedAt }, callers) {
  if (!completedAt || callers.length === 0) {
    return null;
  }
  const [next] = listCallersToCall({ callers });
  if (!next) {
    return 'done';
  }
  return next.calledAt ? 'unreached' : 'due';
}

/** `callers`, with the fields of `order` that follow from them. */
function getCallerFields(order, callers) {
  const scores = callers.flatMap(({ score }) => score ?? []);
  const texts = callers.flatMap(({ residentName, residentPhone }) => [
    residentName,
    residentPhone,
    getPhoneDigits(residentPhone),
  ]);
  return {
    callers,
    callerCount: callers.length,
    callerText: texts.filter(Boolean).join('\n') || null,
    callBackStatus: getCallBackStatus(order, callers),
    scoreCount: scores.length,
    scoreTotal: scores.reduce((sum, score) => sum + score, 0),
  };
}

const replaceCaller = ({ callers }, caller) =>
  callers.some(({ id }) => id === caller.id)
    ? callers.map(other => (other.id === caller.id ? caller : other))
    : [...callers, caller];

/** The fields that make the order's own resident its first caller. */
export function getResidentFields(order) {
  const { id, callers = [], residentName, residentPhone, unitId } = order;
  const stored = callers.find(caller => caller.id === id);
  const own = {
    ...INITIAL_CALLER,
    ...stored,
    id,
    residentName,
    residentPhone,
    unitId,
  };
  const others = callers.filter(caller => caller !== stored);
  return {
    residentPhoneDigits: getPhoneDigits(residentPhone),
    ...getCallerFields(order, isReachable(own) ? [own, ...others] : others),
  };
}

/** The fields that restart the call-backs, for an order that was completed or rejected. Earlier scores stay in its events. */
export const getCallBackResetFields = order =>
  getCallerFields(
    order,
    order.callers.map(caller => ({ ...caller, ...NO_CALL_BACK })),
  );

function isSamePerson(first, second) {
  const [firstKey, secondKey] = [first, second].map(
    ({ residentName, residentPhone, unitId }) =>
      [
        foldText(residentName ?? ''),
        getPhoneKey(residentPhone) || unitId,
      ].join(),
  );
  return (
    isReachable(first) &&
    Boolean(first.residentPhone || first.unitId) &&
    firstKey === secondKey
  );
}

/** The fields that add `callers` to `order`. One who is already listed only gains an alias. */
export function getJoinedCallerFields(order, addedCallers) {
  let { callers } = order;
  for (const added of addedCallers) {
    const listed = callers.find(caller => isSamePerson(caller, added));
    callers = replaceCaller(
      { callers },
      listed
        ? {
            ...listed,
            aliasIds: [...listed.aliasIds, added.id, ...added.aliasIds],
          }
        : added,
    );
  }
  return getCallerFields(order, callers);
}

/** Adds a caller without checking the actor or the order's status, and returns the order. */
export function addCaller(
  context,
  order,
  {
    callerId = context.createId(),
    residentName = null,
    residentPhone = null,
    unitId = null,
    text = null,
    photoKeys,
  },
) {
  const contact = { residentName, residentPhone, unitId };
  const fields = getJoinedCallerFields(order, [
    { ...INITIAL_CALLER, id: callerId, ...contact },
  ]);
  return appendEvent(context, context.records.update('orders', order, fields), {
    kind: 'add-caller',
    callerId,
    ...contact,
    text,
    photoKeys,
  });
}

function getScoredCaller(order, callerId) {
  const caller = callerId
    ? findCaller(order, callerId)
    : (listCallersToCall(order)[0] ?? order.callers[0]);
  if (!caller && callerId && callerId !== order.id) {
    throw createFieldError(
      'reference_not_found',
      'callerId',
      `callerId ${callerId} is not a caller of order ${order.id}`,
    );
  }
  return caller ?? { ...INITIAL_CALLER, id: order.id };
}

/**
 * Records a call-back without checking the actor or the order's status, and returns the order.
 * `score` is null for a caller who was not reached. `callerId` defaults to the next one to call.
 */
export function* addScore(
  context,
  order,
  { callerId, score = null, text = null },
) {
  const { records, at } = context;
  const caller = getScoredCaller(order, callerId);
  const isLatest = !caller.score || (score && at >= caller.calledAt);
  // A call-back of work that has since been rejected only enters the timeline.
  const concernsCurrentWork =
    order.completedAt &&
    !order.events.some(event => event.kind === 'reject' && event.at > at);
  const callers =
    isLatest && concernsCurrentWork
      ? replaceCaller(order, { ...caller, score, comment: text, calledAt: at })
      : order.callers;
  if (score && score <= MAX_LOW_SCORE) {
    const managerIds = yield* findMemberIds(context, ['manager']);
    remindOfOrder(context, managerIds, 'low-score', order, null, {
      score,
      callerId: caller.id,
    });
  }
  return appendEvent(
    context,
    records.update('orders', order, getCallerFields(order, callers)),
    {
      kind: 'rate',
      callerId: caller.id,
      residentName: caller.residentName,
      score,
      text,
    },
  );
}
