import { meterReadings, meters } from './entities.js';
import { copyTriggers, createMeter, editMeter } from './meterCommands.js';
import {
  correctReading,
  discardReading,
  recordReading,
  replaceMeter,
} from './readingCommands.js';

export default {
  entities: [meters, meterReadings],
  commands: [
    createMeter,
    editMeter,
    recordReading,
    replaceMeter,
    correctReading,
    discardReading,
  ],
  triggers: copyTriggers,
  auditActions: {
    fees: [
      'meterEdited',
      'meterRemoved',
      'meterReplaced',
      'readingCorrected',
      'readingDiscarded',
    ],
  },
};
