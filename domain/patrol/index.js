import { addCheckIn, addCheckInPhoto } from './checkIns.js';
import { patrolRuns, routes, sitePlans, trackBatches } from './entities.js';
import {
  advancePatrolRuns,
  expirePatrolTracks,
  schedulePatrolRuns,
} from './jobs.js';
import {
  createRoute,
  editRoute,
  replaceCheckpointLabel,
} from './routeCommands.js';
import {
  addTrackPoints,
  createPatrolRun,
  finishPatrolRun,
  reportPatrolSteps,
  reviewPatrolRun,
  startPatrolRun,
} from './runCommands.js';
import { createSitePlan, removeSitePlan } from './sitePlans.js';
import { linkOrderToRun, reassignRoutes } from './triggers.js';

export default {
  entities: [routes, patrolRuns, trackBatches, sitePlans],
  commands: [
    createRoute,
    editRoute,
    replaceCheckpointLabel,
    createPatrolRun,
    startPatrolRun,
    addCheckIn,
    addCheckInPhoto,
    addTrackPoints,
    finishPatrolRun,
    reportPatrolSteps,
    reviewPatrolRun,
    createSitePlan,
    removeSitePlan,
  ],
  triggers: [linkOrderToRun, reassignRoutes],
  jobs: [schedulePatrolRuns, advancePatrolRuns, expirePatrolTracks],
  auditActions: {
    other: ['routeArchived', 'checkpointLabelReplaced', 'patrolFlagDismissed'],
  },
  reminderKinds: ['patrol-due'],
};
