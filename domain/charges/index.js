import { charges, createCharge, editCharge } from './charges.js';
import { remindOfBilling } from './jobs.js';
import {
  chargeOverrides,
  createChargeOverride,
  editChargeOverride,
} from './overrides.js';
import { followPayerChanges } from './proration.js';
import { billingRuns, runBilling, undoBillingRun } from './runs.js';

export default {
  entities: [charges, chargeOverrides, billingRuns],
  commands: [
    createCharge,
    editCharge,
    createChargeOverride,
    editChargeOverride,
    runBilling,
    undoBillingRun,
  ],
  triggers: [followPayerChanges],
  jobs: [remindOfBilling],
  reminderKinds: ['month-unbilled'],
  auditActions: {
    fees: [
      'chargeAdded',
      'chargeChanged',
      'chargeStopped',
      'chargeOverrideSet',
      'chargeOverrideRemoved',
      'periodBilled',
      'billingRunUndone',
    ],
  },
};
