import { addOrderEvent, createOrder, editOrder } from './commands.js';
import { remindOfDeadlines } from './deadlines.js';
import { orders } from './entity.js';
import { reassignOrders } from './memberRemoval.js';

export default {
  entities: [orders],
  commands: [createOrder, editOrder, addOrderEvent],
  triggers: [reassignOrders],
  jobs: [remindOfDeadlines],
  reminderKinds: [
    'urgent',
    'assign',
    'reassign',
    'cancel',
    'supervise',
    'reject',
    'complete',
    'near-due',
    'overdue',
  ],
};
