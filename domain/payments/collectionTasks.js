import { createPredicate } from '../core/query.js';
import {
  compareBillsByAge,
  getBalanceCents,
  isBillOpen,
} from '../billing/rules.js';
import { buildLabelFilter, buildUnitFilter } from '../units/unitSearch.js';

/** Lists `{ id, unit, bills, balanceCents, lastVisit }` for each of `units` that has open bills. */
export function listCollectionTasks(units, bills, visits) {
  const tasks = new Map(
    units.map(unit => [
      unit.id,
      { id: unit.id, unit, bills: [], balanceCents: 0, lastVisit: null },
    ]),
  );
  for (const bill of bills) {
    const task = tasks.get(bill.unitId);
    if (task && isBillOpen(bill)) {
      task.bills.push(bill);
      task.balanceCents += getBalanceCents(bill);
    }
  }
  for (const visit of visits) {
    const task = tasks.get(visit.unitId);
    if (task && visit.createdAt > (task.lastVisit?.createdAt ?? '')) {
      task.lastVisit = visit;
    }
  }
  tasks.forEach(task => task.bills.sort(compareBillsByAge));
  return [...tasks.values()].filter(task => task.bills.length > 0);
}

/**
 * Selects the tasks of `scope`: `mine`, `unassigned` or `all`. A `search` covers
 * every scope, and lists matches of the unit's label before those of its owner.
 */
export function selectTasks(tasks, member, { scope, search }) {
  if (search?.trim()) {
    const matchesUnit = createPredicate(buildUnitFilter(search, member));
    const matchesLabel = createPredicate(buildLabelFilter(search));
    const matches = tasks.filter(({ unit }) => matchesUnit(unit));
    return [
      ...matches.filter(({ unit }) => matchesLabel(unit)),
      ...matches.filter(({ unit }) => !matchesLabel(unit)),
    ];
  }
  const isInScope = createPredicate({
    collectorId: { mine: member.id, unassigned: null }[scope],
  });
  return tasks.filter(({ bills }) => bills.some(isInScope));
}
