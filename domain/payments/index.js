import {
  applyException,
  paymentExceptions,
  refundException,
} from './exceptions.js';
import { handovers, recordHandover } from './handovers.js';
import { payments, reversePayment } from './payments.js';
import { recordPayment } from './recordPayment.js';
import { recordVisit, remindOfPromises, visits } from './visits.js';

export default {
  entities: [payments, paymentExceptions, visits, handovers],
  commands: [
    recordPayment,
    reversePayment,
    applyException,
    refundException,
    recordVisit,
    recordHandover,
  ],
  jobs: [remindOfPromises],
  auditActions: {
    fees: [
      'paymentReversed',
      'exceptionApplied',
      'exceptionRefunded',
      'handoverRecorded',
    ],
  },
  reminderKinds: ['payment-exception', 'payment-promise'],
};
