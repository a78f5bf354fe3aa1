import { bills, createBill, editBill } from './bills.js';
import { assignCollector, reassignBills } from './collectors.js';
import { adjustBill, voidBill } from './corrections.js';
import { generateBills } from './generation.js';

export default {
  entities: [bills],
  commands: [
    createBill,
    editBill,
    adjustBill,
    voidBill,
    generateBills,
    assignCollector,
  ],
  triggers: [reassignBills],
  auditActions: {
    fees: ['billsGenerated', 'billAmountChanged', 'billAdjusted', 'billVoided'],
  },
};
