import { acknowledgeLog } from './acknowledgements.js';
import { closeLogEntry, correctLogEntry, createLogEntry } from './commands.js';
import { logAcknowledgements, logEntries } from './entities.js';
import { eraseVisitorDetails, remindOfOverdueKeys } from './jobs.js';
import { linkOrderToIncident } from './triggers.js';

export default {
  entities: [logEntries, logAcknowledgements],
  commands: [createLogEntry, closeLogEntry, correctLogEntry, acknowledgeLog],
  triggers: [linkOrderToIncident],
  jobs: [remindOfOverdueKeys, eraseVisitorDetails],
  auditActions: { other: ['logNoteAddressed', 'logEntryCorrected'] },
  reminderKinds: ['log-incident', 'log-note', 'key-overdue'],
};
