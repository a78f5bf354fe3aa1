import { markRemindersRead, reminders } from './reminders.js';

export default { entities: [reminders], commands: [markRemindersRead] };
