import {
  compareBillsByAge,
  getBalanceCents,
  getUnresolvedCents,
  isBillOpen,
  isBillOverdue,
} from '../billing/rules.js';
import { getMonthEnd, toMonth } from '../core/months.js';
import { addDays, getLatest } from '../core/time.js';
import { sumCents } from '../money/money.js';
import { sumCredit } from '../payments/credits.js';
import { groupByField } from './lookups.js';

const NOTICE_DAY_COUNT = 14;

/**
 * Returns `getAccount(resident)`, which summarizes the given iterables of records on `today` as `{ id, unitId,
 * resident, bills, balanceCents, overdueCents, creditCents, heldCents, lastVisit }`. `bills` are the open ones, by due date.
 */
export function createAccountReader(
  { bills, credits = [], paymentExceptions = [], visits = [] },
  today,
) {
  const [openBills, accountCredits, exceptions, accountVisits] = [
    Array.from(bills).filter(isBillOpen),
    credits,
    paymentExceptions,
    visits,
  ].map(items => groupByField(items, 'residentId'));
  return resident => {
    const { id } = resident;
    const ownBills = (openBills.get(id) ?? []).sort(compareBillsByAge);
    return {
      id,
      unitId: resident.unitId,
      resident,
      bills: ownBills,
      balanceCents: sumCents(ownBills, getBalanceCents),
      overdueCents: sumCents(ownBills, bill =>
        isBillOverdue(bill, today) ? getBalanceCents(bill) : 0,
      ),
      creditCents: sumCredit(accountCredits.get(id) ?? []),
      heldCents: sumCents(exceptions.get(id) ?? [], getUnresolvedCents),
      lastVisit: (accountVisits.get(id) ?? []).reduce(
        (latest, visit) =>
          latest?.createdAt > visit.createdAt ? latest : visit,
        null,
      ),
    };
  };
}

/**
 * What a notice demands of `account` on `today`, as `{ bills, heldCents, amountCents, payBy }`:
 * the bills that are due by the end of this month, less the money that an exception holds.
 */
export function getDemand(account, today) {
  const monthEnd = getMonthEnd(toMonth(today));
  const bills = account.bills.filter(({ dueDate }) => dueDate <= monthEnd);
  const dueCents = sumCents(bills, getBalanceCents);
  const heldCents = Math.min(dueCents, account.heldCents);
  return {
    bills,
    heldCents,
    amountCents: dueCents - heldCents,
    payBy: bills
      .map(({ dueDate }) => dueDate)
      .reduce(getLatest, addDays(today, NOTICE_DAY_COUNT)),
  };
}
