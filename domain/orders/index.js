import { addOrderEvent, createOrder, editOrder } from './commands.js';
import { orders } from './entity.js';
import { reassignOrders } from './memberRemoval.js';
import { remindOfDeadlines } from './reminders.js';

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
    'orders-due',
    'escalate',
    'move',
    'note',
    'finished-work',
  ],
};
