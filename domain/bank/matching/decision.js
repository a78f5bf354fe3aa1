import { findByValues, loadByIds } from '../../ledger/lookups.js';
import {
  getPayer,
  hasMovedOut,
  loadResidentsByUnit,
} from '../../units/payers.js';

const listDistinct = values => [...new Set(values)];

export const describeUnmatched = reason => ({
  status: 'unmatched',
  reason,
  unitId: null,
  residentId: null,
});

const describeMatched = (reason, { id, unitId }) => ({
  status: 'matched',
  reason,
  unitId,
  residentId: id,
});

/** The accounts that the residents named in `line` pay into. A co-owner or an occupant who owes nothing pays for the owner. */
function listNamedAccounts(
  { date, evidence },
  { residents, residentsByUnit, debtorIds },
) {
  const accountIds = evidence.nameIds.map(id => {
    const { role, isPrimary, unitId } = residents.get(id);
    return isPrimary ||
      role === 'tenant' ||
      debtorIds.has(id) ||
      hasMovedOut(residents.get(id), date)
      ? id
      : getPayer(residentsByUnit.get(unitId), date).id;
  });
  return listDistinct(accountIds).map(id => residents.get(id));
}

/** Returns the `{ status, reason, unitId, residentId }` that the evidence of `line` supports. */
function decideMatch(line, accounts) {
  const { residents, residentsByUnit, debtorIds, payers } = accounts;
  const { referenceIds, unitIds } = line.evidence;
  if (referenceIds.length > 1 || unitIds.length > 1) {
    return describeUnmatched('severalUnits');
  }
  const payerIds = payers.get(line.payerId)?.residentIds ?? [];
  const namedAccounts = listNamedAccounts(line, accounts);
  const referenced = residents.get(referenceIds[0]);
  const remembered =
    payerIds.length === 1 ? residents.get(payerIds[0]) : undefined;
  const named = namedAccounts.length === 1 ? namedAccounts[0] : undefined;
  const [unitId, otherUnitId] = listDistinct([
    ...unitIds,
    ...[referenced, remembered, named].flatMap(each => each?.unitId ?? []),
  ]);
  if (otherUnitId) {
    return describeUnmatched('disagreement');
  }
  if (!unitId) {
    const sharedReason = payerIds.length > 1 ? 'sharedPayer' : 'sharedName';
    return describeUnmatched(
      payerIds.length + namedAccounts.length > 0
        ? sharedReason
        : 'nothingNamed',
    );
  }
  if (referenced) {
    return describeMatched('reference', referenced);
  }
  if (payerIds.length > 1 && unitIds.length === 0) {
    return describeUnmatched('sharedPayer');
  }
  const account = remembered ?? named;
  if (account) {
    const reason = remembered ? 'payer' : 'name';
    return hasMovedOut(account, line.date) && !debtorIds.has(account.id)
      ? describeUnmatched('movedOut')
      : describeMatched(unitIds.length > 0 ? 'label' : reason, account);
  }
  const unitResidents = residentsByUnit.get(unitId);
  const owner = getPayer(unitResidents, line.date);
  return unitResidents.some(({ id }) => id !== owner.id && debtorIds.has(id))
    ? describeUnmatched('otherDebtor')
    : describeMatched('label', owner);
}

/** Reads what `lines` refer to, and returns a function from one of them to the result of `decideMatch`. */
export function* loadMatchDecider(context, lines) {
  const payers = yield* loadByIds(
    context,
    'bankPayers',
    lines.flatMap(({ payerId }) => payerId ?? []),
  );
  const candidates = yield* findByValues(context, 'residents', 'id', [
    ...lines.flatMap(({ evidence }) => [
      ...evidence.referenceIds,
      ...evidence.nameIds,
    ]),
    ...[...payers.values()].flatMap(({ residentIds }) => residentIds),
  ]);
  const residentsByUnit = yield* loadResidentsByUnit(context, [
    ...lines.flatMap(({ evidence }) => evidence.unitIds),
    ...candidates.map(({ unitId }) => unitId),
  ]);
  // Debts decide only between the accounts of one unit.
  const openBills = yield* findByValues(
    context,
    'bills',
    'unitId',
    [...residentsByUnit.keys()].filter(
      id => residentsByUnit.get(id).length > 1,
    ),
    { closedAt: null },
  );
  const accounts = {
    payers,
    residentsByUnit,
    residents: new Map(
      [...residentsByUnit.values()].flat().map(each => [each.id, each]),
    ),
    debtorIds: new Set(openBills.map(({ residentId }) => residentId)),
  };
  return line => decideMatch(line, accounts);
}
