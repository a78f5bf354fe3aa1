import { createBill } from '@estatecrew/domain/billing/bills.js';
import {
  adjustBill,
  voidBill,
} from '@estatecrew/domain/billing/corrections.js';
import {
  canVoidBill,
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import {
  applyException,
  creditException,
  refundException,
} from '@estatecrew/domain/payments/exceptions.js';
import { formatTemporaryNumber } from '@estatecrew/domain/payments/queuedMoney.js';
import { recordPayment } from '@estatecrew/domain/payments/recordPayment.js';
import {
  planReceipt,
  recordReceipt,
} from '@estatecrew/domain/payments/recordReceipt.js';
import { refundCredit } from '@estatecrew/domain/payments/refunds.js';
import {
  canReverse,
  reverseReceipt,
} from '@estatecrew/domain/payments/reversals.js';
import { recordVisit } from '@estatecrew/domain/payments/visits.js';
import { changeOwner } from '@estatecrew/domain/units/ownerChanges.js';
import {
  createResident,
  editResident,
} from '@estatecrew/domain/units/residentCommands.js';
import { editUnit } from '@estatecrew/domain/units/units.js';
import { defineEdit } from './shapes.js';

/** Work that runs `command` on a record that matches `isTarget`. `buildRequest(record, context)` completes the request. */
const defineRecordWork = (weights, command, isTarget, buildRequest) => ({
  weights,
  plan(context) {
    const record = context.pickRecord(command.entity, isTarget);
    const request = record && buildRequest(record, context);
    return request && { command, recordId: record.id, ...request };
  },
});

const findByReason =
  tag =>
  ({ receipts }) =>
    receipts.filter(({ reason }) => reason === tag);

const findReceipts =
  (field, value) =>
  ({ receipts }) =>
    receipts
      .filter(receipt => receipt[field] === value)
      .map(({ collectorId, at }) => ({ actorId: collectorId, at }));

const isOpen = ({ status }) => status === 'open';

const defineApplication = (weight, command) =>
  defineRecordWork(
    { manager: weight },
    command,
    isOpen,
    ({ id }, { pickRecord, isFirstAttempt }) =>
      isFirstAttempt(id) && {
        payload: { billId: pickRecord('bills', isBillOpen)?.id },
        findEffects: ({ receipts }) =>
          receipts.filter(
            ({ exceptionId, kind }) => exceptionId === id && kind === 'receipt',
          ),
      },
  );

const findByEmail =
  email =>
  ({ residents }) =>
    residents.filter(resident => resident.email === email);

export const FEE_WORK = {
  editUnit: defineEdit({ manager: 1, finance: 1 }, editUnit, 'note'),
  editResident: defineEdit({ service: 1, finance: 1 }, editResident, 'phone'),
  voidBill: defineEdit(
    { manager: 1, finance: 1 },
    voidBill,
    'reason',
    canVoidBill,
  ),
  addTenant: {
    weights: { finance: 1 },
    plan: ({ pickRecord, tag, serial }) => ({
      command: createResident,
      payload: {
        unitId: pickRecord('units').id,
        role: 'tenant',
        name: tag,
        email: `${serial}@example.com`,
      },
      findEffects: findByEmail(`${serial}@example.com`),
    }),
  },
  changeOwner: defineRecordWork(
    { manager: 1, finance: 2 },
    changeOwner,
    undefined,
    (_unit, { random, tag, serial, now }) => ({
      payload: {
        name: tag,
        email: `${serial}@example.com`,
        fromDate: now.slice(0, 10),
        transfersBalance: random.drawBoolean(0.5),
      },
      findEffects: findByEmail(`${serial}@example.com`),
    }),
  ),
  createBill: {
    weights: { manager: 3, finance: 6 },
    plan({ pickRecord, random, tag }) {
      const resident = pickRecord('residents');
      return (
        resident && {
          command: createBill,
          payload: {
            unitId: resident.unitId,
            residentId: resident.id,
            period: '2027-03',
            item: tag,
            amountCents: random.drawInteger(1, 50000),
          },
          findEffects: ({ bills }) =>
            bills.filter(
              ({ item, sourceBillId }) => item === tag && !sourceBillId,
            ),
        }
      );
    },
  },
  adjustBill: defineRecordWork(
    { manager: 1, finance: 2 },
    adjustBill,
    isBillOpen,
    (bill, { random, tag }) => ({
      payload: {
        amountCents: -random.drawInteger(1, getBalanceCents(bill)),
        reason: tag,
      },
      findEffects: ({ ledgerEntries }) =>
        ledgerEntries.filter(({ note }) => note === tag),
    }),
  ),
  takeCash: {
    weights: { service: 6, manager: 1, finance: 2 },
    plan({ pickRecord, listRecords, random, newId }) {
      const debtorId = pickRecord('bills', isBillOpen)?.residentId;
      const resident = pickRecord(
        'residents',
        ({ id }) => id === (debtorId ?? id),
      );
      if (!resident) {
        return null;
      }
      const bills = listRecords('bills').filter(
        bill => bill.residentId === resident.id && isBillOpen(bill),
      );
      const advanceCents = random.drawBoolean(0.25)
        ? random.drawInteger(1, 30000)
        : 0;
      const amountCents =
        advanceCents +
        Math.min(
          sumCents(bills, getBalanceCents),
          random.drawInteger(1, 60000),
        );
      const money = { amountCents, advanceCents, method: 'cash' };
      return (
        amountCents > 0 && {
          ...planReceipt(newId, { resident, bills }, money),
          command: recordReceipt,
          cashCents: amountCents,
          findEffects: findReceipts('id', newId),
        }
      );
    },
  },
  // As the app of 1.0.0 queued it.
  payBill: defineRecordWork(
    { service: 1 },
    recordPayment,
    isBillOpen,
    (bill, { random, newId }) => {
      const amountCents = random.drawInteger(1, getBalanceCents(bill));
      const temporaryReceiptNo = formatTemporaryNumber(newId);
      return {
        payload: { amountCents, method: 'cash', temporaryReceiptNo },
        cashCents: amountCents,
        findEffects: findReceipts('temporaryReceiptNo', temporaryReceiptNo),
      };
    },
  ),
  reverseReceipt: defineRecordWork(
    { manager: 2 },
    reverseReceipt,
    receipt => canReverse(receipt) && !receipt.isUnsynced,
    ({ id }, { tag }) => ({
      payload: { reason: tag },
      findEffects: database =>
        findByReason(tag)(database).filter(
          ({ reversedReceiptId }) => reversedReceiptId === id,
        ),
    }),
  ),
  refundCredit: {
    weights: { manager: 2 },
    plan({ pickRecord, random, tag }) {
      const credit = pickRecord('credits', ({ closedAt }) => !closedAt);
      return (
        credit && {
          command: refundCredit,
          recordId: credit.residentId,
          payload: {
            amountCents: random.drawInteger(1, credit.remainingCents),
            method: 'cash',
            reason: tag,
          },
          findEffects: findByReason(tag),
        }
      );
    },
  },
  applyException: defineApplication(2, applyException),
  creditException: defineApplication(1, creditException),
  refundException: defineRecordWork(
    { manager: 1 },
    refundException,
    isOpen,
    (_exception, { tag }) => ({
      payload: { note: tag },
      findEffects: findByReason(tag),
    }),
  ),
  recordVisit: {
    weights: { service: 1 },
    plan: ({ pickRecord, random, tag }) => ({
      command: recordVisit,
      payload: {
        unitId: pickRecord('units').id,
        outcome: random.pickItem(['not-home', 'disputed']),
        note: tag,
      },
      findEffects: ({ visits }) =>
        visits
          .filter(({ note }) => note === tag)
          .map(visit => ({ actorId: visit.collectorId, at: visit.createdAt })),
    }),
  },
};
