import { isBillOpen } from '@estatecrew/domain/billing/rules.js';
import {
  acceptRecoveredReceipts,
  dismissRecoveredReceipts,
} from '@estatecrew/domain/restores/decisions.js';
import { reportReceipts } from '@estatecrew/domain/restores/recoveredReceipts.js';
import {
  confirmStaffList,
  needsStaffCheck,
} from '@estatecrew/domain/restores/staffCheck.js';
import { buildReceiptCopy } from '../../support/modules/restores.js';
import { defineChange } from './shapes.js';

/** A decision on a waiting copy. `findEffects(database, copy, tag)` lists its traces. */
const defineDecision = (command, findEffects) => ({
  weights: { manager: 2 },
  needsServer: true,
  plan({ pickRecord, isFirstAttempt, tag }) {
    const copy = pickRecord(
      'recoveredReceipts',
      ({ status }) => status === 'waiting',
    );
    return (
      copy &&
      isFirstAttempt(copy.id) && {
        command,
        payload: { ids: [copy.id], reason: tag },
        findEffects: database => findEffects(database, copy, tag),
      }
    );
  },
});

// Each community starts as a restored one: see records.js.
export const RESTORE_WORK = {
  reportLostReceipt: {
    weights: { service: 1, finance: 1 },
    plan({ pickRecord, random, newId, now }) {
      // A phone reports only what a server has acknowledged.
      const bill = pickRecord(
        'bills',
        each => isBillOpen(each) && !each.isUnsynced,
      );
      const money = {
        amountCents: random.drawInteger(1, 60000),
        method: 'cash',
      };
      if (!bill) {
        return null;
      }
      const copy = buildReceiptCopy(bill, {
        ...money,
        corrections: random.drawBoolean(0.3)
          ? [{ ...money, id: newId, kind: 'reversal', createdAt: now }]
          : [],
      });
      return {
        command: reportReceipts,
        payload: { copies: [copy] },
        findEffects: ({ recoveredReceipts }) =>
          recoveredReceipts
            .filter(({ receiptId }) => receiptId === copy.receiptId)
            .map(({ collectorId }) => ({ actorId: collectorId })),
      };
    },
  },
  acceptLostReceipt: defineDecision(
    acceptRecoveredReceipts,
    ({ receipts }, { receiptId }) =>
      receipts.filter(({ id }) => id === receiptId).map(() => ({})),
  ),
  dismissLostReceipt: defineDecision(
    dismissRecoveredReceipts,
    ({ recoveredReceipts }, _copy, tag) =>
      recoveredReceipts.filter(
        ({ dismissalReason }) => dismissalReason === tag,
      ),
  ),
  confirmStaffList: defineChange({ manager: 1 }, confirmStaffList, {
    isTarget: needsStaffCheck,
    isDone: ({ lastRestore }) => lastRestore.pendingManagerIds.length === 0,
  }),
};

/** Lists a message for each reported receipt that is in the books without a manager's acceptance. */
export const listRestoreViolations = ({ recoveredReceipts, receipts }) =>
  recoveredReceipts
    .filter(
      ({ status, receiptId }) =>
        status !== 'accepted' && receipts.some(({ id }) => id === receiptId),
    )
    .map(
      ({ id, status }) => `recovered receipt ${id} is posted while ${status}`,
    );
