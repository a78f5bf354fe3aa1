import { checkOrderUnit, createUnit, editUnit, units } from './units.js';

export default {
  entities: [units],
  commands: [createUnit, editUnit],
  triggers: [checkOrderUnit],
  auditActions: { fees: ['unitArchived', 'unitRestored'] },
};
