import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineEnumField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { createComparator } from '../core/query.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { isTaskOpen } from './rules.js';
import { assertWasEntitled } from './taskCommands.js';

export const DEVICE_OBSTACLES = ['missing', 'no-access'];
const MAX_ATTEMPT_COUNT = 100;

/** Appends an attempt that could not complete `target`, which stays open. The latest one sets its `obstacle`. */
export function* addAttempt(
  context,
  obstacle,
  { note = null, photoKeys = [] },
) {
  const { records, target, actor, operationId, at } = context;
  const id = deriveId(operationId, 'attempt');
  // A sync can deliver the attempt while its command is still queued.
  if (target.attempts.some(attempt => attempt.id === id)) {
    return target;
  }
  if (target.attempts.length === MAX_ATTEMPT_COUNT) {
    throw new DomainError(
      'too_many',
      `task ${target.id} has ${MAX_ATTEMPT_COUNT} attempts`,
      { details: { max: MAX_ATTEMPT_COUNT } },
    );
  }
  const attempts = [
    ...target.attempts,
    { id, obstacle, note, photoKeys, actorId: actor.id, at },
  ].sort(createComparator({ sort: ['at'] }));
  if (isTaskOpen(target) && obstacle !== target.obstacle) {
    addReminders(context, yield* findMemberIds(context, ['manager']), {
      kind: `check-${obstacle}`,
      entity: 'checkTasks',
      recordId: target.id,
      text: note ?? target.name,
    });
  }
  return records.update('checkTasks', target, {
    attempts,
    obstacle: target.doneAt ? null : attempts.at(-1).obstacle,
  });
}

export const recordCheckAttempt = defineCommand({
  name: 'recordCheckAttempt',
  path: '/check-tasks/:id/attempts',
  entity: 'checkTasks',
  checksVisibility: false,
  schema: defineObjectField({
    obstacle: defineEnumField(DEVICE_OBSTACLES).required(),
    note: defineTextField(1000),
    photoKeys: definePhotoKeysField(),
  }),
  *run(context) {
    assertWasEntitled(context);
    return yield* addAttempt(
      context,
      context.payload.obstacle,
      context.payload,
    );
  },
});
