// Finds the records of a recovered receipt, which a manager may have created again with new ids.
import { formatUnitLabel } from '../billing/rules.js';

function* findUnit({ records }, { unitId, unitLabel }) {
  const unit = yield* records.get('units', unitId);
  if (unit || !unitLabel) {
    return unit;
  }
  const room = unitLabel.split(' · ').at(-1);
  const candidates = yield* records.find('units', { filter: { room } });
  return candidates.find(each => formatUnitLabel(each) === unitLabel);
}

/** Returns the resident with the id of `copy`, or the only one of its unit with its payer's name, or null. */
export function* findAccount(context, copy) {
  const { records } = context;
  const resident = yield* records.get('residents', copy.residentId);
  const unit = !resident && (yield* findUnit(context, copy));
  if (!unit) {
    return resident;
  }
  const namesakes = yield* records.find('residents', {
    filter: { unitId: unit.id, name: copy.payerName },
  });
  return namesakes.length === 1 ? namesakes[0] : null;
}

/** Lists `{ bill, amountCents }` for each share of `copy` whose bill, or its like, is on the account of `resident`. */
export function* findSharedBills({ records }, resident, { shares }) {
  const bills = new Set(
    yield* records.find('bills', {
      filter: {
        residentId: resident.id,
        or: [
          { id: { in: shares.map(({ billId }) => billId) } },
          { period: { in: shares.map(({ period }) => period) } },
        ],
      },
    }),
  );
  return shares.flatMap(({ billId, period, item, amountCents }) => {
    const bill =
      [...bills].find(({ id }) => id === billId) ??
      [...bills].find(
        each =>
          each.period === period &&
          each.item === item &&
          each.status !== 'void',
      );
    return bills.delete(bill) ? { bill, amountCents } : [];
  });
}
