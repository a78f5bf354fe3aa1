import { FINANCE_ROLES, formatUnitLabel } from '../billing/rules.js';
import { prorateBills } from '../charges/proration.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { defineBooleanField } from '../core/fields.js';
import { defineAccountDateField, getToday } from '../ledger/entries.js';
import { transferBalance } from '../ledger/transfers.js';
import { formatNeutralMoney } from '../money/money.js';
import { listPrimaryOwners } from './payers.js';
import { endOwnership, residentSchema } from './residentCommands.js';
import { copyResidentsToUnit, refreshUnit } from './residents.js';

/**
 * Makes the person in `fields` the owner of `unit` from `fields.fromDate`, and ends the ownership
 * of the seller and their co-owners among `residents`, which are all the unit's. Returns `{ seller,
 * buyer, residents }`, for the caller to pass to `copyResidentsToUnit`. It reads nothing.
 */
export function replaceOwner(context, unit, residents, fields) {
  const { records, createId } = context;
  const seller = endOwnership(
    context,
    listPrimaryOwners(residents).pop(),
    fields.fromDate,
  );
  const buyer = records.insert('residents', {
    id: createId(),
    unitId: unit.id,
    role: 'owner',
    isPrimary: true,
    ...fields,
  });
  const isCoSeller = ({ role, isPrimary, fromDate, toDate }) =>
    role === 'owner' &&
    !isPrimary &&
    !toDate &&
    (!fromDate || fromDate < buyer.fromDate);
  const others = residents
    .filter(({ id }) => id !== seller.id)
    .map(resident =>
      isCoSeller(resident)
        ? endOwnership(context, resident, buyer.fromDate)
        : resident,
    );
  addAuditEntry(context, 'ownerChanged', {
    unit: formatUnitLabel(unit),
    name: buyer.name,
    previousName: seller.name ?? '—',
    date: buyer.fromDate,
  });
  return { seller, buyer, residents: [...others, seller, buyer] };
}

export const changeOwner = defineCommand({
  name: 'changeOwner',
  path: '/units/:id/owner-changes',
  entity: 'units',
  roles: FINANCE_ROLES,
  checksVersion: () => true,
  schema: residentSchema.pick(['name', 'phone', 'email']).shape({
    fromDate: defineAccountDateField().required(),
    transfersBalance: defineBooleanField(),
  }),
  *run(context) {
    const { records, target, project } = context;
    const { transfersBalance, ...fields } = context.payload;
    const { seller, buyer, residents } = replaceOwner(
      context,
      target,
      yield* records.find('residents', { filter: { unitId: target.id } }),
      fields,
    );
    if (transfersBalance) {
      // The balance that moves is what the seller owes for their own days.
      yield* prorateBills(context, [target.id], fields.fromDate);
      const cents = yield* transferBalance(context, target, seller, buyer);
      addAuditEntry(context, 'balanceTransferred', {
        unit: formatUnitLabel(target),
        name: buyer.name,
        amount: formatNeutralMoney(cents, project.currency),
      });
    }
    const unit = records.revise('units', target, {});
    return copyResidentsToUnit(context, unit, residents);
  },
});

/** Makes each buyer the current owner once the date of their purchase has come. */
export const applyOwnerChanges = {
  name: 'applyOwnerChanges',
  *run(context) {
    const units = yield* context.records.find('units', {
      filter: { ownerChangesOn: { lte: getToday(context) } },
    });
    for (const unit of units) {
      yield* refreshUnit(context, unit);
    }
  },
};
