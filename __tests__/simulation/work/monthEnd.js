import { editBill } from '@estatecrew/domain/billing/bills.js';
import { assignCollector } from '@estatecrew/domain/billing/collectors.js';
import { generateBills } from '@estatecrew/domain/billing/generation.js';
import { isBillOpen } from '@estatecrew/domain/billing/rules.js';
import {
  createCharge,
  editCharge,
} from '@estatecrew/domain/charges/charges.js';
import {
  createChargeOverride,
  editChargeOverride,
} from '@estatecrew/domain/charges/overrides.js';
import { runBilling, undoBillingRun } from '@estatecrew/domain/charges/runs.js';
import { setPaymentInstructions } from '@estatecrew/domain/ledger/settings.js';
import {
  createMeter,
  editMeter,
} from '@estatecrew/domain/meters/meterCommands.js';
import { recordHandover } from '@estatecrew/domain/payments/handovers.js';
import { endDispute } from '@estatecrew/domain/payments/visits.js';
import { createUnit } from '@estatecrew/domain/units/units.js';
import {
  defineChange,
  defineCreation,
  defineEdit,
  findCommits,
} from './shapes.js';

const WEIGHTS = { manager: 1, finance: 1 };

const pickMeteredCharge = ({ pickRecord }) =>
  pickRecord('charges', ({ basis }) => basis === 'meter');

export const MONTH_END_WORK = {
  createUnit: defineCreation(WEIGHTS, createUnit, ({ serial }) => ({
    building: 'Tower 3',
    room: `${serial}`,
    ownerName: 'Mr Wu',
  })),
  editBill: defineChange(WEIGHTS, editBill, {
    isTarget: isBillOpen,
    buildPayload: () => ({ dueDate: '2027-04-15' }),
    isDone: ({ dueDate }) => dueDate === '2027-04-15',
  }),
  assignCollector: {
    weights: WEIGHTS,
    plan: ({ pickRecord, member }) => ({
      command: assignCollector,
      payload: { collectorId: member.id, unitIds: [pickRecord('units').id] },
      findEffects: findCommits,
    }),
  },
  setPaymentInstructions: defineEdit(
    WEIGHTS,
    setPaymentInstructions,
    'paymentInstructions',
  ),
  endDispute: defineChange({ manager: 2 }, endDispute, {
    isTarget: ({ dispute }) => dispute,
    buildPayload: ({ tag }) => ({ reason: tag }),
  }),

  createCharge: defineCreation(WEIGHTS, createCharge, ({ tag }) => ({
    name: tag,
    basis: 'fixed',
    rates: [{ fromPeriod: '2027-03', rateCents: 31000 }],
    dueDay: 15,
  })),
  editCharge: defineChange(WEIGHTS, editCharge, {
    buildPayload: () => ({ dueDay: 20 }),
    isDone: ({ dueDay }) => dueDay === 20,
  }),
  createOverride: defineCreation(WEIGHTS, createChargeOverride, context => ({
    chargeId: pickMeteredCharge(context).id,
    unitId: context.pickRecord('units').id,
    reason: context.tag,
    discountPercent: 10,
  })),
  editOverride: defineEdit(WEIGHTS, editChargeOverride, 'reason'),
  createMeter: defineCreation(WEIGHTS, createMeter, context => ({
    chargeId: pickMeteredCharge(context).id,
    unitId: context.pickRecord('units').id,
    serialNo: context.tag,
    initialValue: 100,
  })),
  editMeter: defineEdit(WEIGHTS, editMeter, 'serialNo'),

  runBilling: {
    weights: WEIGHTS,
    needsServer: true,
    plan: () => ({
      command: runBilling,
      payload: { period: '2027-03' },
      findEffects: findCommits,
    }),
  },
  undoBillingRun: {
    needsServer: true,
    ...defineChange({ manager: 2, finance: 2 }, undoBillingRun, {
      buildPayload: ({ tag }) => ({ reason: tag }),
      isDone: ({ undoneAt }) => undoneAt,
    }),
  },
  generateBills: {
    weights: WEIGHTS,
    needsServer: true,
    plan: ({ tag, pickRecord }) => {
      const { id } = pickRecord('units', ({ isUnsynced }) => !isUnsynced);
      return {
        command: generateBills,
        payload: { period: '2027-03', item: tag, amountCents: 1000 },
        findEffects: ({ bills }) =>
          bills.filter(
            ({ unitId, item, sourceBillId }) =>
              unitId === id && item === tag && !sourceBillId,
          ),
      };
    },
  },
  recordHandover: {
    needsServer: true,
    ...defineCreation({ manager: 2 }, recordHandover, ({ pickRecord }) => {
      const balance = pickRecord('cashBalances', each => each.cashCents > 0);
      return (
        balance && { collectorId: balance.id, countedCents: balance.cashCents }
      );
    }),
  },
};
