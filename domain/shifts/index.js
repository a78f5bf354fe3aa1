import { rotaOverrides, rotas, shifts } from './entities.js';
import { createRotaOverride, removeRotaOverride } from './overrideCommands.js';
import { createRota, endRota } from './rotaCommands.js';
import { createShift, editShift } from './shiftCommands.js';
import { remindTechniciansOnDuty } from './triggers.js';

export default {
  entities: [shifts, rotas, rotaOverrides],
  commands: [
    createShift,
    editShift,
    createRota,
    endRota,
    createRotaOverride,
    removeRotaOverride,
  ],
  triggers: [remindTechniciansOnDuty],
  auditActions: {
    rota: [
      'shiftSaved',
      'shiftArchived',
      'rotaSet',
      'rotaEnded',
      'rotaShiftGiven',
      'rotaAbsenceMarked',
      'rotaOverrideRemoved',
    ],
  },
  reminderKinds: ['rota-change', 'shift-cover', 'shift-reassign'],
};
