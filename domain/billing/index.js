import {
  bills,
  createBill,
  editBill,
  lockCurrency,
  voidBill,
} from './bills.js';
import { assignCollector, reassignBills } from './collectors.js';
import { generateBills } from './generation.js';

export default {
  entities: [bills],
  commands: [createBill, editBill, voidBill, generateBills, assignCollector],
  triggers: [lockCurrency, reassignBills],
  auditActions: { fees: ['billsGenerated', 'billAmountChanged', 'billVoided'] },
};
