import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { createTestBill, postVersioned, sendReceipt } from './fees.js';

const REASON = { reason: 'Mistake' };

export const toDate = dayIndex =>
  new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10);
const getLatest = (...dates) => dates.sort().at(-1);
export const sumValues = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);
const getBalance = bill =>
  bill.closedAt ? 0 : bill.amountCents - bill.paidCents;
export const getHeld = ({
  amountCents,
  appliedCents,
  refundedCents,
  reversedCents,
}) => amountCents - appliedCents - refundedCents - reversedCents;

/** The expected entries and totals, kept from the requests by the rules in docs/fees.md. */
export function createModel() {
  const entries = [];
  // By the id of a bill or receipt: the date of its latest entry.
  const dates = new Map();
  return {
    entries,
    // By receipt id: `{ residentId, cents, total }`, where `total` names the total that it changed.
    receipts: new Map(),
    totals: { received: 0, refunded: 0, none: 0 },
    post(id, residentId, cents, ...earliestDates) {
      const date = getLatest(dates.get(id) ?? '', ...earliestDates);
      dates.set(id, date);
      entries.push({ residentId, date, cents });
    },
    addReceipt(id, receipt, date) {
      this.receipts.set(id, receipt);
      this.post(id, receipt.residentId, -receipt.cents, date);
    },
  };
}

async function takeMoney(
  { manager, tables, model, today, pickRow, cents },
  isQueued,
) {
  const { id: residentId, unitId } = pickRow(tables.residents);
  const bills = tables.bills.filter(
    (bill, index) => bill.residentId === residentId && (cents + index) % 3 > 0,
  );
  const advanceCents = cents % 3 === 0 ? Math.ceil(cents / 2) : 0;
  const balanceCents = sumValues(bills, getBalance);
  const billedCents = isQueued ? cents : Math.min(cents, balanceCents);
  const amountCents = billedCents + advanceCents;
  const heldCents = Math.max(0, billedCents - balanceCents);
  if (amountCents === 0) {
    return false;
  }
  const paidOn = cents % 4 === 0 ? toDate(0) : today;
  const id = randomUUID();
  const { status } = await sendReceipt(manager, unitId, amountCents, {
    id,
    residentId,
    billIds: bills.map(bill => bill.id),
    advanceCents,
    paidOn,
    method: paidOn === today ? 'cash' : 'bank-transfer',
    temporaryReceiptNo: isQueued ? id : undefined,
  });
  expect(status).toBe(heldCents > 0 ? 202 : 201);
  model.totals.received += amountCents;
  model.addReceipt(
    id,
    { residentId, cents: amountCents - heldCents, total: 'received' },
    paidOn,
  );
  return true;
}

/** Settles an open exception by `action`, and resolves to it with the `receipt` that this made. */
async function settleException({ manager, tables, pickRow }, action, body) {
  const exception = pickRow(tables.paymentExceptions.filter(getHeld));
  if (!exception) {
    return {};
  }
  await postVersioned(
    manager,
    `/payment-exceptions/${exception.id}`,
    action,
    body,
  );
  const receipt = (
    await manager.get(`/receipts?exceptionId=${exception.id}&limit=200`)
  ).find(({ id }) => !tables.receipts.some(known => known.id === id));
  return { exception, receipt };
}

// Each resolves to a truthy value if it found something to act on.
export const ACTIONS = {
  async bill({ manager, tables, model, today, pickRow, cents }) {
    const { id: residentId, unitId } = pickRow(tables.residents);
    const period = `2027-0${1 + (cents % 6)}`;
    const { id } = await createTestBill(manager, {
      unitId,
      residentId,
      period,
      amountCents: cents,
    });
    model.post(id, residentId, cents, today, `${period}-01`);
    return true;
  },
  receipt: step => takeMoney(step, false),
  queuedReceipt: step => takeMoney(step, true),
  async adjustment({ manager, tables, model, today, pickRow, cents }) {
    const bill = pickRow(
      tables.bills.filter(({ status }) => status !== 'void'),
    );
    const amountCents =
      bill && (cents % 2 ? cents : -Math.min(cents, getBalance(bill)));
    if (amountCents) {
      await postVersioned(manager, `/bills/${bill.id}`, 'adjustments', {
        amountCents,
        ...REASON,
      });
      model.post(
        bill.id,
        bill.residentId,
        amountCents,
        today,
        `${bill.period}-01`,
      );
    }
    return amountCents;
  },
  async void({ manager, tables, model, today, pickRow }) {
    const bill = pickRow(
      tables.bills.filter(
        each => each.status !== 'void' && each.paidCents === each.creditCents,
      ),
    );
    if (bill) {
      await postVersioned(manager, `/bills/${bill.id}`, 'void', REASON);
      model.post(
        bill.id,
        bill.residentId,
        -bill.amountCents,
        today,
        `${bill.period}-01`,
      );
    }
    return bill;
  },
  async reversal({ manager, tables, model, today, pickRow }) {
    const isStanding = ({ id, reversalId }) =>
      model.receipts.has(id) && !reversalId;
    const receipt = pickRow(
      tables.receipts.filter(
        each => isStanding(each) && each.heldCents !== each.amountCents,
      ),
    );
    if (!receipt) {
      return false;
    }
    await manager.post(`/receipts/${receipt.id}/reverse`, REASON);
    const exception = tables.paymentExceptions.find(
      ({ id }) => id === receipt.id,
    );
    const applications = tables.receipts.filter(
      each =>
        isStanding(each) &&
        each.exceptionId === receipt.id &&
        each.amountCents > 0,
    );
    for (const { id } of [receipt, ...applications]) {
      const { residentId, cents } = model.receipts.get(id);
      model.post(id, residentId, cents, today);
    }
    model.totals[model.receipts.get(receipt.id).total] -=
      Math.abs(receipt.amountCents) - (exception?.refundedCents ?? 0);
    return true;
  },
  async refund({ manager, tables, model, today, pickRow, cents }) {
    const credit = pickRow(tables.credits.filter(each => each.remainingCents));
    if (credit) {
      const { residentId } = credit;
      const amountCents = Math.min(cents, credit.remainingCents);
      const { id } = await manager.post(`/residents/${residentId}/refunds`, {
        amountCents,
        method: 'cash',
        ...REASON,
      });
      model.totals.refunded += amountCents;
      model.addReceipt(
        id,
        { residentId, cents: -amountCents, total: 'refunded' },
        today,
      );
    }
    return credit;
  },
  async exceptionToBill(step) {
    const bill = step.pickRow(step.tables.bills.filter(getBalance));
    const { exception, receipt } = bill
      ? await settleException(step, 'apply', { billId: bill.id })
      : {};
    if (exception) {
      const cents = Math.min(getHeld(exception), getBalance(bill));
      step.model.addReceipt(
        receipt.id,
        { residentId: bill.residentId, cents, total: 'none' },
        exception.paidOn,
      );
    }
    return exception;
  },
  async exceptionToCredit(step) {
    const residentId = step.pickRow(step.tables.residents).id;
    const { exception, receipt } = await settleException(step, 'credit', {
      residentId,
    });
    if (exception) {
      step.model.addReceipt(
        receipt.id,
        { residentId, cents: getHeld(exception), total: 'none' },
        exception.paidOn,
      );
    }
    return exception;
  },
  async exceptionRefund(step) {
    const { exception, receipt } = await settleException(step, 'refund');
    if (exception) {
      step.model.totals.refunded += getHeld(exception);
      step.model.addReceipt(
        receipt.id,
        { cents: 0, total: 'refunded' },
        step.today,
      );
    }
    return exception;
  },
  async sale({ manager, tables, model, today, pickRow, cents }) {
    const unit = pickRow(tables.units);
    const transfersBalance = cents % 3 > 0;
    const { ownerId } = await postVersioned(
      manager,
      `/units/${unit.id}`,
      'owner-changes',
      {
        name: `Buyer ${cents}`,
        fromDate: today,
        transfersBalance,
      },
    );
    const isMoved = ({ residentId }) =>
      transfersBalance && residentId === unit.ownerId;
    for (const [id, movedCents, date = today] of [
      ...tables.bills
        .filter(bill => isMoved(bill) && getBalance(bill))
        .map(bill => [bill.id, getBalance(bill), `${bill.period}-01`]),
      ...tables.credits
        .filter(isMoved)
        .map(credit => [randomUUID(), -credit.remainingCents]),
    ]) {
      model.post(id, unit.ownerId, -movedCents, today, date);
      model.post(id, ownerId, movedCents, today);
    }
    return true;
  },
};
