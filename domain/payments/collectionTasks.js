import { isBillOpen } from '../billing/rules.js';
import { getMonthEnd, toMonth } from '../core/months.js';
import { createPredicate } from '../core/query.js';
import { createAccountReader } from '../ledger/accounts.js';
import { compareTenures } from '../units/payers.js';
import { createAccountMatcher, sortByLabelMatch } from '../units/unitSearch.js';

/** Returns whether a bill is open and, by the end of the month of `today`, has begun or is due. */
export function createCollectablePredicate(today) {
  const period = toMonth(today);
  const monthEnd = getMonthEnd(period);
  return bill =>
    isBillOpen(bill) && (bill.period <= period || bill.dueDate <= monthEnd);
}

function compareTasks(first, second) {
  if (first.unit === second.unit) {
    const { ownerId } = first.unit;
    return (
      (second.id === ownerId) - (first.id === ownerId) ||
      compareTenures(second.resident, first.resident)
    );
  }
  return first.unit.sortKey < second.unit.sortKey ? -1 : 1;
}

/** Lists each account with open bills, with its `unit`, in the units' order. `records` holds a Map for each entity. */
export function listCollectionTasks({ units, residents, ...records }, today) {
  const getAccount = createAccountReader(
    Object.fromEntries(
      Object.entries(records).map(([entity, map]) => [entity, map.values()]),
    ),
    today,
  );
  const tasks = [];
  residents.forEach(resident => {
    const account = getAccount(resident);
    account.unit = account.bills.length > 0 && units.get(resident.unitId);
    if (account.unit) {
      tasks.push(account);
    }
  });
  return tasks.sort(compareTasks);
}

export const TASK_STATES = {
  overdue: ({ overdueCents }) => overdueCents > 0,
  promised: ({ resident }) => Boolean(resident.promise),
  disputed: ({ resident }) => Boolean(resident.dispute),
};

/**
 * Selects the tasks of `scope` (`mine`, `unassigned` or `all`) that can be collected on `today`, and match
 * any `state`, `building` and `collectorId`. A `search` covers every task, and lists the best match first.
 */
export function selectTasks(tasks, member, today, selection) {
  const { scope, search, state, building, collectorId } = selection;
  if (search?.trim()) {
    const matches = tasks.filter(createAccountMatcher(search, member));
    return sortByLabelMatch(matches, search, ({ unit }) => unit);
  }
  const isCollectable = createCollectablePredicate(today);
  const isInScope = createPredicate({
    building,
    collectorId: { mine: member.id, unassigned: null }[scope],
    and: [{ collectorId }],
  });
  return tasks.filter(
    task =>
      (!state || TASK_STATES[state](task)) &&
      task.bills.some(bill => isCollectable(bill) && isInScope(bill)),
  );
}
