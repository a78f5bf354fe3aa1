import { createFieldError } from '../core/errors.js';
import { DAY_MS, getEarliest, getElapsedMs, toInstant } from '../core/time.js';
import { getDeadlineState, getNearDueAt } from './rules.js';

export const MAX_EXTENSION_DAYS = 30;
const MAX_LEAD_DAYS = 366;
const HOLD_ENDING_KINDS = ['hold', 'resume', 'start', 'complete', 'cancel'];
const VISIT_ENDING_KINDS = ['nobody-home', 'complete', 'cancel'];

/** The `[fromMs, toMs]` for which the hold at `index` of `events` lasts. */
function getHoldSpan(events, index, createdMs) {
  const { at, holdUntil } = events[index];
  const ending = events
    .slice(index + 1)
    .find(({ kind }) => HOLD_ENDING_KINDS.includes(kind));
  return [
    Math.max(createdMs, Date.parse(at)),
    Math.min(Date.parse(holdUntil), Date.parse(ending?.at ?? holdUntil)),
  ];
}

/**
 * Replays the order's visits and holds over `originalDueAt`. Returns `dueAt`, and the
 * `movingEvents` that moved it. A visit already covers the time up to the end of its
 * window, so only later hold time extends the deadline that a visit gives.
 */
function replayDeadline({ events, priority, createdAt, originalDueAt }) {
  const createdMs = Date.parse(createdAt);
  const originalMs = Date.parse(originalDueAt);
  const holdSpans = [];
  const movingEvents = new Set();
  const getHeldMs = sinceMs =>
    holdSpans.reduce(
      (sum, [fromMs, toMs]) =>
        sum + Math.max(0, toMs - Math.max(fromMs, sinceMs)),
      0,
    );
  let visitEndMs = createdMs;
  let dueMs = originalMs;
  events.forEach((event, index) => {
    const { kind, at, visitTo, isByManager } = event;
    if (
      (kind !== 'schedule' && kind !== 'hold') ||
      Date.parse(at) > dueMs ||
      (priority === 'urgent' && !isByManager)
    ) {
      return;
    }
    if (kind === 'hold') {
      holdSpans.push(getHoldSpan(events, index, createdMs));
    } else {
      visitEndMs = Date.parse(visitTo);
    }
    // A manager's event lifts the limit by its own effect only, not by a colleague's earlier one.
    const [fromMs, toMs] = holdSpans.at(-1) ?? [];
    const ownLimitMs = kind === 'hold' ? dueMs + toMs - fromMs : visitEndMs;
    const nextDueMs = Math.min(
      Math.max(
        originalMs + getHeldMs(createdMs),
        visitEndMs + getHeldMs(visitEndMs),
      ),
      Math.max(
        originalMs + MAX_EXTENSION_DAYS * DAY_MS,
        dueMs,
        isByManager ? ownLimitMs : dueMs,
      ),
    );
    if (nextDueMs !== dueMs) {
      movingEvents.add(event);
    }
    dueMs = nextDueMs;
  });
  return { dueAt: toInstant(dueMs), movingEvents };
}

/** The `schedule` and `hold` events that no later event has ended. */
function findCurrentEvents({ events }) {
  let visit = null;
  let hold = null;
  for (const event of events) {
    const { kind, at } = event;
    const interruptsVisit = kind === 'hold' && visit?.visitFrom <= at;
    if (kind === 'schedule') {
      visit = event;
    } else if (interruptsVisit || VISIT_ENDING_KINDS.includes(kind)) {
      visit = null;
    }
    // A `hold-end` must not end a longer hold that was made before it and arrived after it.
    const isExpiry = kind === 'hold-end' && hold?.holdUntil <= at;
    if (isExpiry || HOLD_ENDING_KINDS.includes(kind)) {
      hold = kind === 'hold' ? event : null;
    }
  }
  return { visit, hold };
}

/** The deadline, visit and hold that follow from the order's `originalDueAt`, priority and events. */
export function deriveSchedule(order) {
  const { dueAt, movingEvents } = replayDeadline(order);
  const { visit, hold } = findCurrentEvents(order);
  return {
    dueAt,
    nearDueAt: getNearDueAt({ createdAt: order.createdAt, dueAt }),
    visitFrom: visit?.visitFrom ?? null,
    visitTo: visit?.visitTo ?? null,
    holdUntil: hold?.holdUntil ?? null,
    holdReason: hold?.holdReason ?? null,
    // A hold may last beyond the deadline that MAX_EXTENSION_DAYS allows it.
    silencedUntil: movingEvents.has(hold)
      ? getEarliest(hold.holdUntil, dueAt)
      : null,
  };
}

/** Stores `deriveSchedule(order)`. A deadline or a visit that has moved is reminded of again. */
export function updateSchedule({ records, at, receivedAt }, order) {
  const fields = deriveSchedule(order);
  const state = getDeadlineState({ ...order, ...fields }, receivedAt ?? at);
  const isReminderCurrent =
    fields.dueAt === order.dueAt || state === order.remindedState;
  return records.update('orders', order, {
    ...fields,
    remindedState: isReminderCurrent ? order.remindedState : null,
    isVisitReminded:
      order.isVisitReminded && fields.visitFrom === order.visitFrom,
  });
}

/** Checks that `payload[field]`, the end of a visit or a hold, follows its start and the action. */
export function assertEndTime({ at }, payload, field, startAt = at) {
  const endAt = payload[field];
  if (endAt <= at) {
    throw createFieldError(
      'time_in_past',
      field,
      `${field} ${endAt} is not after ${at}`,
    );
  }
  if (endAt <= startAt) {
    throw createFieldError(
      'window_reversed',
      field,
      `${field} ${endAt} is not after ${startAt}`,
    );
  }
  if (getElapsedMs(at, endAt) > MAX_LEAD_DAYS * DAY_MS) {
    throw createFieldError(
      'time_too_distant',
      field,
      `${field} ${endAt} is over ${MAX_LEAD_DAYS} days ahead`,
    );
  }
}
