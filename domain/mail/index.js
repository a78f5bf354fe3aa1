import { stopMailing } from './deliveries.js';
import { mailDeliveries, mailings } from './entities.js';
import { createMailing, mailOrderUpdates } from './mailings.js';

export default {
  entities: [mailings, mailDeliveries],
  commands: [createMailing, stopMailing],
  triggers: [mailOrderUpdates],
  auditActions: { other: ['mailingSent', 'mailingStopped'] },
};
