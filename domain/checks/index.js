import { recordCheckAttempt } from './attempts.js';
import { completeCheckTask } from './completion.js';
import { createDevice, editDevice } from './deviceCommands.js';
import { rescheduleMaintenance } from './devices.js';
import {
  checkSchedules,
  checkTasks,
  devices,
  templateRevisions,
  templates,
} from './entities.js';
import { linkOrderToDevice, linkOrderToTask } from './itemOrders.js';
import { markOverdueRounds, markOverdueTasks } from './jobs.js';
import {
  createMaintenanceTasks,
  deriveHasMaintTask,
  reviewMaintenance,
} from './maintenance.js';
import { reassignChecks } from './memberRemoval.js';
import { createScheduledTasks } from './rounds/generation.js';
import {
  assignCheckRound,
  checkRounds,
  countRoundTasks,
  withdrawCheckRound,
} from './rounds/rounds.js';
import {
  createCheckSchedule,
  editCheckSchedule,
  emptyScheduleTriggers,
} from './schedules.js';
import { addStarterTemplates } from './starterTemplates.js';
import {
  assignCheckTask,
  createCheckTask,
  withdrawCheckTask,
} from './taskCommands.js';
import { followAreaName } from './tasks.js';
import { createTemplate, editTemplate } from './templates.js';

export default {
  entities: [
    devices,
    templates,
    templateRevisions,
    checkSchedules,
    checkRounds,
    checkTasks,
  ],
  commands: [
    createDevice,
    editDevice,
    reviewMaintenance,
    createTemplate,
    editTemplate,
    createCheckSchedule,
    editCheckSchedule,
    createCheckTask,
    assignCheckTask,
    assignCheckRound,
    completeCheckTask,
    recordCheckAttempt,
    withdrawCheckTask,
    withdrawCheckRound,
  ],
  triggers: [
    addStarterTemplates,
    rescheduleMaintenance,
    linkOrderToDevice,
    linkOrderToTask,
    reassignChecks,
    followAreaName,
    deriveHasMaintTask,
    countRoundTasks,
    ...emptyScheduleTriggers,
  ],
  jobs: [
    createMaintenanceTasks,
    createScheduledTasks,
    markOverdueTasks,
    markOverdueRounds,
  ],
  auditActions: {
    other: ['deviceRetired', 'checkWithdrawn', 'maintenanceReviewed'],
  },
  reminderKinds: [
    'check-assign',
    'check-assign-batch',
    'check-overdue',
    'check-overdue-batch',
    'check-failed',
    'check-missing',
    'check-no-access',
    'check-not-applicable',
    'round-assign',
    'round-overdue',
    'maintenance-failed',
    'schedule-empty',
  ],
};
