import { createBill, voidBill } from '@estatecrew/domain/billing/bills.js';
import { applyException } from '@estatecrew/domain/payments/exceptions.js';
import {
  canReverse,
  reversePayment,
} from '@estatecrew/domain/payments/payments.js';
import {
  planPayments,
  recordPayment,
} from '@estatecrew/domain/payments/recordPayment.js';
import {
  getBalanceCents,
  isBillOpen,
} from '@estatecrew/domain/billing/rules.js';
import { editUnit } from '@estatecrew/domain/units/units.js';
import { recordVisit } from '@estatecrew/domain/payments/visits.js';
import { defineEdit } from './edits.js';

export const FEE_WORK = {
  editUnit: defineEdit({ manager: 1 }, editUnit, 'ownerName'),
  voidBill: defineEdit(
    { manager: 1 },
    voidBill,
    'reason',
    ({ status }) => status === 'unpaid',
  ),
  createBill: {
    weights: { manager: 3 },
    plan: ({ pickRecord, random, tag }) => ({
      command: createBill,
      payload: {
        unitId: pickRecord('units').id,
        period: '2027-03',
        item: tag,
        amountCents: random.drawInteger(1, 50000),
      },
      findEffects: ({ bills }) => bills.filter(({ item }) => item === tag),
    }),
  },
  takeCash: {
    weights: { service: 6, manager: 1 },
    plan({ pickRecord, listRecords, random, newId }) {
      const unitId = pickRecord('bills', isBillOpen)?.unitId;
      const bills = listRecords('bills').filter(bill => bill.unitId === unitId);
      const balanceCents = bills.reduce(
        (sum, bill) => sum + getBalanceCents(bill),
        0,
      );
      const amountCents = Math.min(balanceCents, random.drawInteger(1, 60000));
      return planPayments(bills, newId, { amountCents, method: 'cash' }).map(
        request => ({
          ...request,
          command: recordPayment,
          cashCents: request.payload.amountCents,
          findEffects: ({ payments, paymentExceptions }) =>
            [...payments, ...paymentExceptions]
              .filter(
                ({ temporaryReceiptNo }) =>
                  temporaryReceiptNo === request.payload.temporaryReceiptNo,
              )
              .map(({ collectorId, at }) => ({ actorId: collectorId, at })),
        }),
      );
    },
  },
  reversePayment: {
    weights: { manager: 1 },
    plan({ pickRecord, tag }) {
      const payment = pickRecord('payments', canReverse);
      return (
        payment && {
          command: reversePayment,
          recordId: payment.id,
          payload: { reason: tag },
          findEffects: ({ payments }) =>
            payments.filter(({ reason }) => reason === tag),
        }
      );
    },
  },
  applyException: {
    weights: { manager: 3 },
    plan({ pickRecord, isFirstAttempt }) {
      const exception = pickRecord(
        'paymentExceptions',
        ({ status }) => status === 'open',
      );
      return (
        exception &&
        isFirstAttempt(exception.id) && {
          command: applyException,
          recordId: exception.id,
          payload: { billId: pickRecord('bills', isBillOpen)?.id },
          findEffects: ({ payments }) =>
            payments.filter(
              ({ exceptionId, amountCents }) =>
                exceptionId === exception.id && amountCents > 0,
            ),
        }
      );
    },
  },
  recordVisit: {
    weights: { service: 1 },
    plan: ({ pickRecord, tag }) => ({
      command: recordVisit,
      payload: {
        unitId: pickRecord('units').id,
        outcome: 'not-home',
        note: tag,
      },
      findEffects: ({ visits }) =>
        visits
          .filter(({ note }) => note === tag)
          .map(visit => ({ actorId: visit.collectorId, at: visit.createdAt })),
    }),
  },
};
