import { recordCheckAttempt } from '@estatecrew/domain/checks/attempts.js';
import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import { editDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import {
  buildItemOrder,
  findItemOrder,
} from '@estatecrew/domain/checks/itemOrders.js';
import {
  canClaimTask,
  canCompleteTask,
  canWithdrawTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { createCheckSchedule } from '@estatecrew/domain/checks/schedules.js';
import {
  assignCheckTask,
  createCheckTask,
  withdrawCheckTask,
} from '@estatecrew/domain/checks/taskCommands.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { buildAnswers } from '../../support/modules/checks.js';
import { defineChange, defineEdit } from './shapes.js';

const pickOwnTask = ({ pickRecord, member }) =>
  pickRecord(
    'checkTasks',
    task => isTaskOpen(task) && canCompleteTask(task, member),
  );

/** An assignment carries no unique value, so the revisions that another command committed are excluded. */
const findAssignments =
  (task, member) =>
  ({ revisions }, localId) =>
    revisions.filter(
      ({ before, after, commandKeys }) =>
        after.id === task.id &&
        after.assignee_id === member.id &&
        (commandKeys.length > 0
          ? commandKeys.includes(localId)
          : before.assignee_id !== member.id),
    );

export const CHECK_WORK = {
  editDevice: defineEdit({ manager: 1 }, editDevice, 'locationText'),
  toggleRetirement: {
    weights: { manager: 1 },
    plan(context) {
      const request = CHECK_WORK.editDevice.plan(context);
      const { status } = context.pickRecord(
        'devices',
        ({ id }) => id === request.recordId,
      );
      request.payload.status = status === 'retired' ? 'normal' : 'retired';
      return request;
    },
  },
  createSchedule: {
    weights: { manager: 1 },
    plan: ({ pickRecord, listRecords, newId, isFirstAttempt }) =>
      isFirstAttempt('schedule') && {
        command: createCheckSchedule,
        recordId: newId,
        payload: {
          templateId: pickRecord(
            'templates',
            ({ kind }) => kind === 'equipment-inspection',
          ).id,
          frequency: 'daily',
          scope: 'devices',
          deviceIds: listRecords('devices').map(({ id }) => id),
        },
        findEffects: ({ checkSchedules }) =>
          checkSchedules.filter(({ id }) => id === newId),
      },
  },
  createTask: {
    weights: { manager: 2, repair: 2, quality: 4 },
    plan({ pickRecord, newId, random }) {
      const isMaintenance = random.drawBoolean(0.3);
      const template = pickRecord(
        'templates',
        ({ kind }) => (kind === 'maintenance') === isMaintenance,
      );
      const device = pickRecord(
        'devices',
        ({ status }) => status !== 'retired',
      );
      return (
        template && {
          command: createCheckTask,
          recordId: newId,
          payload: {
            templateId: template.id,
            templateVersion: template.version,
            deviceId: template.kind === 'quality' ? null : device?.id,
          },
          findEffects: ({ checkTasks }) =>
            checkTasks
              .filter(({ id }) => id === newId)
              .map(task => ({ actorId: task.creatorId, at: task.createdAt })),
        }
      );
    },
  },
  reassignTask: {
    weights: { manager: 2 },
    plan({ pickRecord, isFirstAttempt }) {
      const guard = pickRecord(
        'members',
        ({ roles }) => roles.join() === 'security',
      );
      const task = pickRecord('checkTasks', isTaskOpen);
      return (
        task &&
        guard &&
        isFirstAttempt(task.id) && {
          command: assignCheckTask,
          recordId: task.id,
          payload: { assigneeId: guard.id },
          findEffects: findAssignments(task, guard),
        }
      );
    },
  },
  withdrawTask: defineChange({ manager: 1, quality: 1 }, withdrawCheckTask, {
    isTarget: (task, member) =>
      isTaskOpen(task) && canWithdrawTask(task, member),
  }),
  raiseItemOrder: {
    weights: { repair: 1, quality: 1 },
    plan(context) {
      const { newId, tag } = context;
      const task = pickOwnTask(context);
      const item = task?.items.find(
        ({ id, answer }) => answer === 'passfail' && !findItemOrder(task, id),
      );
      return (
        item && {
          command: createOrder,
          recordId: newId,
          payload: buildItemOrder(task, item, { note: tag }),
          findEffects: ({ orders }) =>
            orders
              .filter(({ id }) => id === newId)
              .map(order => ({ actorId: order.creatorId })),
        }
      );
    },
  },
  recordAttempt: {
    weights: { repair: 1 },
    plan(context) {
      const { tag, takePhotos } = context;
      const task = pickOwnTask(context);
      return (
        task && {
          command: recordCheckAttempt,
          recordId: task.id,
          payload: {
            obstacle: 'no-access',
            note: tag,
            photoKeys: takePhotos(0.2),
          },
          findEffects: ({ checkTasks }) =>
            checkTasks
              .flatMap(({ attempts }) => attempts)
              .filter(({ note }) => note === tag),
        }
      );
    },
  },
  claimTask: {
    weights: { repair: 2, quality: 1 },
    plan({ pickRecord, member, isFirstAttempt }) {
      const task = pickRecord(
        'checkTasks',
        each => isTaskOpen(each) && canClaimTask(each, member),
      );
      return (
        task &&
        isFirstAttempt(task.id) && {
          command: assignCheckTask,
          recordId: task.id,
          payload: { assigneeId: member.id },
          findEffects: findAssignments(task, member),
        }
      );
    },
  },
  completeTask: {
    weights: { repair: 3, quality: 5, security: 1 },
    plan(context) {
      const { random, tag, takePhotos } = context;
      const task = pickOwnTask(context);
      if (!task) {
        return null;
      }
      const failedIndex =
        random.drawBoolean(0.5) &&
        task.items.findIndex(({ answer }) => answer === 'passfail');
      const answers = buildAnswers(task, {
        [failedIndex]: { value: 'fail', note: 'Broken' },
      });
      answers[0].photoKeys = takePhotos(0.2);
      return {
        command: completeCheckTask,
        recordId: task.id,
        payload: { note: tag, answers },
        findEffects: ({ checkTasks }) =>
          checkTasks
            .filter(({ note }) => note === tag)
            .map(done => ({
              actorId: done.doneById,
              photoKeys: done.answers[0].photoKeys,
            })),
      };
    },
  },
};
