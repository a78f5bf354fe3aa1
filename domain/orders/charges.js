import { describeBill, insertBill } from '../billing/bills.js';
import { addAuditEntry } from '../core/audit.js';
import { deriveId } from '../core/ids.js';
import { toMonth } from '../core/months.js';
import { foldText } from '../core/text.js';
import { toLocalDate } from '../core/time.js';
import { assertUnitIsActive } from '../units/archiving.js';
import { getPayer, isResidentOn } from '../units/payers.js';
import { getUnitResident } from '../units/residents.js';
import { canConfirmCharge } from './rules.js';

/** The one of its unit's `residents` who pays `order`: its `residentId`, else its caller, else the owner, at its completion. */
export function getChargePayer(order, residents, { timeZone }) {
  const date = toLocalDate(order.completedAt, timeZone);
  const isCaller = resident =>
    resident.name &&
    foldText(resident.name) === foldText(order.residentName ?? '') &&
    isResidentOn(resident, date);
  return (
    residents.find(({ id }) => id === order.residentId) ??
    residents.find(isCaller) ??
    getPayer(residents, date)
  );
}

/** Raises the order's one bill, on the account of `residentId` or else of its payer. Returns the order. */
export function* raiseBill(context, order, residentId) {
  const { records, project, at } = context;
  const { unitId, number } = order;
  const unit = yield* records.getReferenced('units', unitId, 'unitId');
  assertUnitIsActive(unit, 'residentId');
  const resident = residentId
    ? yield* getUnitResident(context, unit, residentId)
    : getChargePayer(
        order,
        yield* records.find('residents', { filter: { unitId } }),
        project,
      );
  const bill = insertBill(
    context,
    deriveId(order.id, 'bill'),
    unit,
    {
      period: toMonth(toLocalDate(at, project.timeZone)),
      item: [order.title, number].filter(Boolean).join(' · '),
      amountCents: order.costCents,
      resident,
    },
    { orderId: order.id },
  );
  addAuditEntry(context, 'orderCharged', {
    ...describeBill(context, unit, bill),
    number,
  });
  return records.update('orders', order, {
    billId: bill.id,
    residentId: bill.residentId,
  });
}

/** Bills the order that the actor has just verified, unless its charge needs the office's confirmation. */
export function* billVerifiedOrder(context, order) {
  const unit =
    order.isChargeable &&
    canConfirmCharge(order, context.actor) &&
    (yield* context.records.get('units', order.unitId));
  return unit && !unit.archivedAt ? yield* raiseBill(context, order) : order;
}

export function waiveCharge(context, order) {
  addAuditEntry(context, 'orderChargeWaived', { number: order.number });
  return context.records.update('orders', order, { isChargeable: false });
}
