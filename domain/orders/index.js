import { addOrderEvent, createOrder, editOrder } from './commands.js';
import { remindOfDeadlines } from './deadlines.js';
import { orders } from './entity.js';
import { releaseRemovedMemberOrders } from './memberRemoval.js';

export default {
  entities: [orders],
  commands: [createOrder, editOrder, addOrderEvent],
  triggers: [releaseRemovedMemberOrders],
  jobs: [remindOfDeadlines],
};
