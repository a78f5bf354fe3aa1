import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import { editDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import {
  canClaimTask,
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import {
  assignCheckTask,
  createCheckTask,
} from '@estatecrew/domain/checks/taskCommands.js';
import { buildAnswers } from '../../support/modules/checks.js';
import { defineEdit } from './edits.js';

export const CHECK_WORK = {
  editDevice: defineEdit({ manager: 1 }, editDevice, 'locationText'),
  createTask: {
    weights: { manager: 2, repair: 1, quality: 4 },
    plan({ pickRecord, newId }) {
      const template = pickRecord(
        'templates',
        ({ kind }) => kind !== 'maintenance',
      );
      return (
        template && {
          command: createCheckTask,
          recordId: newId,
          payload: {
            templateId: template.id,
            deviceId:
              template.kind === 'quality' ? null : pickRecord('devices').id,
          },
          findEffects: ({ checkTasks }) =>
            checkTasks
              .filter(({ id }) => id === newId)
              .map(task => ({ actorId: task.creatorId, at: task.createdAt })),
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
          findEffects: ({ revisions }) =>
            revisions.filter(
              ({ after }) =>
                after.id === task.id &&
                after.assignee_id === member.id &&
                after.status !== 'done',
            ),
        }
      );
    },
  },
  completeTask: {
    weights: { repair: 2, quality: 5 },
    plan({ pickRecord, member, random, tag, takePhotos }) {
      const task = pickRecord(
        'checkTasks',
        each => isTaskOpen(each) && canCompleteTask(each, member),
      );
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
