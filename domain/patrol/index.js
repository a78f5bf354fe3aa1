import { addCheckIn, addCheckInPhoto } from './checkIns.js';
import {
  patrolRuns,
  routeRevisions,
  routes,
  sitePlans,
  trackBatches,
} from './entities.js';
import {
  advancePatrolRuns,
  expirePatrolTracks,
  measurePatrolRuns,
  schedulePatrolRuns,
} from './jobs.js';
import { assignPatrolRun, reviewPatrolRun } from './managerCommands.js';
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
  startPatrolRun,
} from './runCommands.js';
import { createSitePlan, removeSitePlan } from './sitePlans.js';
import {
  linkOrderToRun,
  moveCoveredRuns,
  reassignPatrols,
  rosterRuns,
} from './triggers.js';

export default {
  entities: [routes, routeRevisions, patrolRuns, trackBatches, sitePlans],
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
    assignPatrolRun,
    reviewPatrolRun,
    createSitePlan,
    removeSitePlan,
  ],
  triggers: [linkOrderToRun, reassignPatrols, moveCoveredRuns, rosterRuns],
  jobs: [
    schedulePatrolRuns,
    advancePatrolRuns,
    measurePatrolRuns,
    expirePatrolTracks,
  ],
  auditActions: {
    rota: ['patrolRunAssigned'],
    other: ['routeArchived', 'checkpointLabelReplaced', 'patrolFlagDismissed'],
  },
  reminderKinds: ['patrol-due', 'patrol-assign'],
};
