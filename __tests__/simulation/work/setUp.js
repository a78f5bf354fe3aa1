import { reviewMaintenance } from '@estatecrew/domain/checks/maintenance.js';
import { createDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import {
  assignCheckRound,
  withdrawCheckRound,
} from '@estatecrew/domain/checks/rounds/rounds.js';
import { editCheckSchedule } from '@estatecrew/domain/checks/schedules.js';
import {
  createTemplate,
  editTemplate,
} from '@estatecrew/domain/checks/templates.js';
import {
  createContractor,
  editContractor,
} from '@estatecrew/domain/contractors/contractors.js';
import {
  editDocument,
  withdrawDocument,
} from '@estatecrew/domain/documents/commands.js';
import { revokeReportLink } from '@estatecrew/domain/inbox/reportLinks.js';
import { reviewPatrolRun } from '@estatecrew/domain/patrol/managerCommands.js';
import {
  createRoute,
  replaceCheckpointLabel,
} from '@estatecrew/domain/patrol/routeCommands.js';
import { canReviewRun } from '@estatecrew/domain/patrol/rules.js';
import {
  createSitePlan,
  removeSitePlan,
} from '@estatecrew/domain/patrol/sitePlans.js';
import { createArea, updateArea } from '@estatecrew/domain/projects/areas.js';
import { removeRotaOverride } from '@estatecrew/domain/shifts/overrideCommands.js';
import { endRota } from '@estatecrew/domain/shifts/rotaCommands.js';
import { editShift } from '@estatecrew/domain/shifts/shiftCommands.js';
import { CHECKPOINTS, getLocation } from '../../support/modules/patrols.js';
import { listGuardIds } from './patrol.js';
import { defineChange, defineCreation, defineEdit } from './shapes.js';

const WEIGHTS = { manager: 1 };

export const SITE_PLAN = {
  aspectRatio: 1,
  anchors: [
    { x: 0, y: 0, ...getLocation(0, 0) },
    { x: 1, y: 1, ...getLocation(300, 300) },
  ],
};
export const INDOOR_ROUTE = {
  checkpoints: [{ ...CHECKPOINTS[0], isIndoor: true }],
  guardIds: [],
};

const isOpen = ({ closedAt }) => !closedAt;
const isCurrent = ({ status }) => status === 'current';

export const SET_UP_WORK = {
  createArea: defineCreation(WEIGHTS, createArea, ({ tag }) => ({ name: tag })),
  renameArea: defineEdit(WEIGHTS, updateArea, 'name'),

  renameShift: defineEdit(WEIGHTS, editShift, 'name'),
  endRota: defineChange(WEIGHTS, endRota, {
    buildPayload: () => ({ endDate: '2027-03-11' }),
  }),
  removeOverride: defineChange(WEIGHTS, removeRotaOverride, {
    isDone: ({ removedAt }) => removedAt,
  }),

  createRoute: defineCreation(WEIGHTS, createRoute, context => ({
    name: context.tag,
    checkpoints: CHECKPOINTS,
    guardIds: listGuardIds(context),
  })),
  replaceLabel: defineChange(WEIGHTS, replaceCheckpointLabel, {
    isTarget: ({ checkpoints }) => checkpoints[0].isIndoor,
    buildPayload: (_context, { checkpoints }) => ({
      checkpointId: checkpoints[0].id,
    }),
  }),
  reviewRun: defineChange(WEIGHTS, reviewPatrolRun, {
    isTarget: canReviewRun,
    buildPayload: ({ tag }) => ({ note: tag }),
  }),
  createSitePlan: defineCreation(WEIGHTS, createSitePlan, ({ takePhotos }) => ({
    ...SITE_PLAN,
    photoKey: takePhotos(1)[0],
  })),
  removeSitePlan: defineChange(WEIGHTS, removeSitePlan, {
    isDone: ({ removedAt }) => removedAt,
  }),

  createDevice: defineCreation(WEIGHTS, createDevice, ({ tag }) => ({
    code: tag,
    name: 'Fan',
  })),
  reviewMaintenance: defineChange(WEIGHTS, reviewMaintenance, {}),
  createTemplate: defineCreation(WEIGHTS, createTemplate, ({ tag }) => ({
    kind: 'quality',
    name: tag,
    items: [{ label: 'Clean', answer: 'passfail' }],
  })),
  renameTemplate: defineEdit(WEIGHTS, editTemplate, 'name'),
  pauseSchedule: defineChange(WEIGHTS, editCheckSchedule, {
    buildPayload: () => ({ status: 'paused' }),
    isDone: ({ status }) => status === 'paused',
  }),
  assignRound: defineChange(WEIGHTS, assignCheckRound, {
    isTarget: isOpen,
    buildPayload: ({ pickRecord }) => ({
      assigneeId: pickRecord('members', ({ roles }) => roles.includes('repair'))
        ?.id,
    }),
  }),
  withdrawRound: defineChange(WEIGHTS, withdrawCheckRound, {
    isTarget: isOpen,
  }),

  createContractor: defineCreation(WEIGHTS, createContractor, ({ tag }) => ({
    name: tag,
  })),
  editContractor: defineEdit(WEIGHTS, editContractor, 'trade'),
  editDocument: defineEdit(WEIGHTS, editDocument, 'title', isCurrent),
  withdrawDocument: defineChange(WEIGHTS, withdrawDocument, {
    isTarget: isCurrent,
    isDone: ({ status }) => status === 'withdrawn',
  }),
  revokePoster: defineChange(WEIGHTS, revokeReportLink, {
    isTarget: ({ revokedAt }) => !revokedAt,
    isDone: ({ revokedAt }) => revokedAt,
  }),
};
