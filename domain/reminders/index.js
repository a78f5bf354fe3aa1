import { redactReminders } from './redaction.js';
import { markRemindersRead, reminders } from './reminders.js';

export default {
  entities: [reminders],
  commands: [markRemindersRead],
  triggers: [redactReminders],
  reminderKinds: ['redacted'],
};
