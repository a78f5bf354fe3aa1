import { addOrderEvent, createOrder, editOrder } from './commands.js';
import { remindOfDeadlines } from './deadlines.js';
import { orders } from './entity.js';

export default {
  entities: [orders],
  commands: [createOrder, editOrder, addOrderEvent],
  jobs: [remindOfDeadlines],
};
