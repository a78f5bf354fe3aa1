import { foldText } from '../../core/text.js';
import { getOpenStatus } from '../rules.js';

const walkingKeys = new WeakMap();

/** Sorts by area, location and code, with numbers in numeric order and an absent part last. */
function getWalkingKey(task) {
  if (!walkingKeys.has(task)) {
    const parts = [task.areaName, task.locationText, task.deviceCode].map(
      text =>
        foldText(text ?? '\uffff').replace(/\d+/g, digits =>
          digits.padStart(12, '0'),
        ),
    );
    walkingKeys.set(task, [...parts, task.id].join('\n'));
  }
  return walkingKeys.get(task);
}

export const sortInWalkingOrder = tasks =>
  tasks
    .map(task => ({ task, key: getWalkingKey(task) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ task }) => task);

/** The round's `doneCount`, with the completions among its local `tasks` that it does not count yet. */
export function countDoneTasks(round, tasks) {
  const doneTasks = tasks.filter(({ doneAt }) => doneAt);
  const unsentCount = doneTasks.filter(({ receivedAt }) => !receivedAt).length;
  return Math.min(
    round.taskCount,
    Math.max(doneTasks.length, round.doneCount + unsentCount),
  );
}

/** The round's status on `today`, among those of a task. */
export function getRoundStatus(round, today) {
  const { taskCount, doneCount, missedCount, dueDate } = round;
  if (doneCount + missedCount < taskCount) {
    return getOpenStatus(dueDate, today);
  }
  if (taskCount === 0) {
    return 'withdrawn';
  }
  return missedCount > 0 ? 'missed' : 'done';
}

/**
 * Returns `tasks` with those of each round of several replaced by one entry: the round, with them
 * as `tasks`. `rounds` maps ids to rounds.
 */
export function groupByRound(tasks, rounds) {
  const entries = new Map();
  for (const task of tasks) {
    const round = rounds.get(task.roundId);
    if (!(round?.taskCount > 1)) {
      entries.set(task.id, task);
    } else if (entries.has(round.id)) {
      entries.get(round.id).tasks.push(task);
    } else {
      entries.set(round.id, { ...round, tasks: [task] });
    }
  }
  return [...entries.values()];
}

/** Whether `entry` is a round, not a task. */
export const isRound = entry => 'taskCount' in entry;
