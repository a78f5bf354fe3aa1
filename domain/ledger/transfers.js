import { insertBill } from '../billing/bills.js';
import { changeBillAmount } from '../billing/corrections.js';
import { getBalanceCents } from '../billing/rules.js';
import { sumCents } from '../money/money.js';
import { addCredit, findCredits, sumCredit } from '../payments/credits.js';
import { getEntryDate, getToday, postBillEntry, postEntry } from './entries.js';
import { findOpenBills } from './lookups.js';

const kind = 'transfer';

/** Moves an unpaid bill, and splits a partly paid one, so that a bill's payments are always its own account's. */
function transferBill(context, bill, unit, buyer) {
  const amountCents = getBalanceCents(bill);
  const postedOn = getEntryDate(context, getToday(context), bill.postedOn);
  if (bill.paidCents > 0) {
    changeBillAmount(context, bill, -amountCents, { kind });
    insertBill(
      context,
      context.createId(),
      unit,
      { ...bill, amountCents, resident: buyer, entryKind: kind },
      { postedOn, sourceBillId: bill.id },
    );
    return;
  }
  postBillEntry(context, bill, {
    kind,
    date: postedOn,
    amountCents: -amountCents,
  });
  const moved = context.records.revise('bills', bill, {
    residentId: buyer.id,
    debtorName: buyer.name,
    postedOn,
  });
  postBillEntry(context, moved, { kind, amountCents });
}

function* transferCredit(context, credit, buyer) {
  const { remainingCents } = credit;
  const date = getEntryDate(context, getToday(context), credit.paidOn);
  context.records.update('credits', credit, { remainingCents: 0 });
  postEntry(context, credit, { kind, date, amountCents: remainingCents });
  // A new `fundId` keeps a reversal of the seller's receipt off the buyer's account.
  const moved = yield* addCredit(
    context,
    { ...credit, fundId: context.createId(), residentId: buyer.id },
    remainingCents,
  );
  postEntry(context, moved, { kind, date, amountCents: -remainingCents });
}

/** Moves the arrears and credit of `seller` to `buyer`, and returns the balance that moved. */
export function* transferBalance(context, unit, seller, buyer) {
  const bills = yield* findOpenBills(context, seller.id);
  const credits = yield* findCredits(context, [seller.id]);
  bills.forEach(bill => transferBill(context, bill, unit, buyer));
  for (const credit of credits) {
    yield* transferCredit(context, credit, buyer);
  }
  return sumCents(bills, getBalanceCents) - sumCredit(credits);
}
