import { cashBalances } from './cashBalances.js';
import { credits, creditTriggers } from './credits.js';
import {
  applyException,
  creditException,
  paymentExceptions,
  refundException,
} from './exceptions.js';
import { handovers, recordHandover } from './handovers.js';
import { payments } from './payments.js';
import { receipts } from './receipts.js';
import { recordPayment } from './recordPayment.js';
import { recordReceipt } from './recordReceipt.js';
import { refundCredit } from './refunds.js';
import { reversePayment, reverseReceipt } from './reversals.js';
import {
  endDispute,
  recordVisit,
  remindOfPromises,
  settleVisits,
  visits,
} from './visits.js';

export default {
  entities: [
    receipts,
    payments,
    credits,
    paymentExceptions,
    cashBalances,
    visits,
    handovers,
  ],
  commands: [
    recordReceipt,
    reverseReceipt,
    recordPayment,
    reversePayment,
    refundCredit,
    applyException,
    creditException,
    refundException,
    recordVisit,
    endDispute,
    recordHandover,
  ],
  triggers: [...creditTriggers, settleVisits],
  jobs: [remindOfPromises],
  auditActions: {
    fees: [
      'paymentReversed',
      'creditRefunded',
      'exceptionApplied',
      'exceptionCredited',
      'exceptionRefunded',
      'disputeEnded',
      'handoverRecorded',
    ],
  },
  reminderKinds: ['payment-exception', 'payment-promise'],
};
