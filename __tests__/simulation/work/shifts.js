import { assignPatrolRun } from '@estatecrew/domain/patrol/managerCommands.js';
import { canAssignRun } from '@estatecrew/domain/patrol/rules.js';
import { createRotaOverride } from '@estatecrew/domain/shifts/overrideCommands.js';
import { createRota } from '@estatecrew/domain/shifts/rotaCommands.js';
import { createShift } from '@estatecrew/domain/shifts/shiftCommands.js';
import { listGuardIds } from './patrol.js';
import { defineCreation } from './shapes.js';

// The night shift of this date includes the whole of most seeds.
const DATE = '2027-03-10';

/** A manager's work that creates a record with the payload of `buildPayload(context, guardId)`, if there is one. */
const defineRotaWork = (command, buildPayload) =>
  defineCreation({ manager: 1 }, command, context => {
    const guardId = context.random.pickItem(listGuardIds(context));
    return guardId && buildPayload(context, guardId);
  });

export const SHIFT_WORK = {
  createShift: defineRotaWork(createShift, ({ tag, random }) => ({
    name: tag,
    startTime: '19:00',
    endTime: random.pickItem(['00:15', '07:00']),
  })),
  createRota: defineRotaWork(createRota, ({ pickRecord }, memberId) => ({
    memberId,
    startDate: DATE,
    shiftIds: [pickRecord('shifts')?.id ?? null, null],
  })),
  markAbsence: defineRotaWork(createRotaOverride, (context, memberId) => ({
    memberId,
    date: DATE,
    isSick: true,
    coverMemberId: listGuardIds(context).find(id => id !== memberId),
  })),
  assignRun: {
    weights: { manager: 1 },
    plan(context) {
      const { pickRecord, random, member, now, isFirstAttempt } = context;
      const run = pickRecord('patrolRuns', each => canAssignRun(each, now));
      return (
        run &&
        isFirstAttempt(`assign:${run.id}`) && {
          command: assignPatrolRun,
          recordId: run.id,
          payload: { guardId: random.pickItem(listGuardIds(context)) },
          findEffects: ({ auditEntries }) =>
            auditEntries.filter(
              ({ actorId, details }) =>
                actorId === member.id && details.runId === run.id,
            ),
        }
      );
    },
  },
};
