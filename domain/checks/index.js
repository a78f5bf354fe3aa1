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
import {
  createMaintenanceTasks,
  createScheduledTasks,
  markOverdueTasks,
} from './jobs.js';
import { reassignChecks } from './memberRemoval.js';
import { createCheckSchedule, editCheckSchedule } from './schedules.js';
import { addStarterTemplates } from './starterTemplates.js';
import {
  assignCheckTask,
  createCheckTask,
  withdrawCheckTask,
} from './taskCommands.js';
import { createTemplate, editTemplate } from './templates.js';

export default {
  entities: [devices, templates, templateRevisions, checkSchedules, checkTasks],
  commands: [
    createDevice,
    editDevice,
    createTemplate,
    editTemplate,
    createCheckSchedule,
    editCheckSchedule,
    createCheckTask,
    assignCheckTask,
    completeCheckTask,
    withdrawCheckTask,
  ],
  triggers: [
    addStarterTemplates,
    rescheduleMaintenance,
    linkOrderToDevice,
    linkOrderToTask,
    reassignChecks,
  ],
  jobs: [createMaintenanceTasks, createScheduledTasks, markOverdueTasks],
  auditActions: { other: ['deviceRetired', 'checkWithdrawn'] },
  reminderKinds: [
    'check-assign',
    'check-assign-batch',
    'check-overdue',
    'check-overdue-batch',
  ],
};
