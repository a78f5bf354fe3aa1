import {
  bills,
  createBill,
  editBill,
  lockCurrency,
  voidBill,
} from './bills.js';
import { assignCollector, reassignBills } from './collectors.js';
import {
  applyException,
  paymentExceptions,
  refundException,
} from './exceptions.js';
import { generateBills } from './generation.js';
import { handovers, recordHandover } from './handovers.js';
import { payments, reversePayment } from './payments.js';
import { recordPayment } from './recordPayment.js';
import { checkOrderUnit, createUnit, editUnit, units } from './units.js';
import { recordVisit, remindOfPromises, visits } from './visits.js';

export default {
  entities: [units, bills, payments, paymentExceptions, visits, handovers],
  commands: [
    createUnit,
    editUnit,
    createBill,
    editBill,
    voidBill,
    generateBills,
    assignCollector,
    recordPayment,
    reversePayment,
    applyException,
    refundException,
    recordVisit,
    recordHandover,
  ],
  triggers: [checkOrderUnit, lockCurrency, reassignBills],
  jobs: [remindOfPromises],
};
