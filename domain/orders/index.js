import { addOrderEvent, createOrder, editOrder } from './commands.js';
import { orders } from './entity.js';
import { remindOfDeadlines } from './jobs.js';
import { mergeOrder } from './merge.js';
import {
  indexOrderWords,
  linkRepeat,
  markKnownFaults,
  reassignOrders,
  reindexUnitOrders,
} from './triggers.js';

export default {
  entities: [orders],
  commands: [createOrder, editOrder, addOrderEvent, mergeOrder],
  triggers: [
    reassignOrders,
    linkRepeat,
    markKnownFaults,
    indexOrderWords,
    reindexUnitOrders,
  ],
  jobs: [remindOfDeadlines],
  auditActions: {
    fees: ['orderCharged', 'orderChargeWaived'],
    other: ['orderMerged'],
  },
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
    'schedule',
    'visit',
    'hold',
    'resume',
    'hold-end',
    'low-score',
  ],
};
