import { addAuditEntry } from '../core/audit.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineDateField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { getLatest } from '../core/time.js';
import { getActiveMember } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { MAX_CYCLE_DAY_COUNT } from './calendar.js';
import { defineDutyCommand } from './command.js';

/** Returns the unarchived shift that the payload field at `path` refers to. */
export function* getCurrentShift({ records }, shiftId, path) {
  const shift = yield* records.getReferenced('shifts', shiftId, path);
  if (shift.archivedAt) {
    throw createFieldError(
      'shift_archived',
      path,
      `${path} ${shiftId} is archived`,
    );
  }
  return shift;
}

/** Ends each rota of `memberId` by `endDate`. One that had not started by then applies on no date. */
function* endMemberRotas({ records }, memberId, endDate) {
  const overlapping = yield* records.find('rotas', {
    filter: { memberId, or: [{ endDate: null }, { endDate: { gt: endDate } }] },
  });
  overlapping
    .filter(rota => rota.endDate !== rota.startDate)
    .forEach(rota =>
      records.revise('rotas', rota, {
        endDate: getLatest(rota.startDate, endDate),
      }),
    );
}

/** Replaces the member's cycle from `startDate`, which is the date of `shiftIds[0]`. */
export const createRota = defineDutyCommand({
  name: 'createRota',
  path: '/rotas',
  entity: 'rotas',
  roles: ['manager'],
  schema: defineObjectField({
    memberId: defineIdField().required(),
    startDate: defineDateField().required(),
    shiftIds: defineArrayField(defineIdField().defined(), MAX_CYCLE_DAY_COUNT)
      .min(1)
      .required(),
  }),
  *run(context) {
    const { records, recordId, payload } = context;
    const { memberId, startDate, shiftIds } = payload;
    const { name } = yield* getActiveMember(context, memberId, 'memberId');
    for (const shiftId of new Set(shiftIds.filter(Boolean))) {
      yield* getCurrentShift(context, shiftId, 'shiftIds');
    }
    yield* endMemberRotas(context, memberId, startDate);
    addAuditEntry(context, 'rotaSet', { memberId, name, date: startDate });
    addReminders(context, [memberId], {
      kind: 'rota-change',
      entity: 'rotas',
      recordId,
      text: null,
    });
    return records.insert('rotas', { ...payload, id: recordId, endDate: null });
  },
});

/** Takes the target's member off the rota from `endDate`. */
export const endRota = defineDutyCommand({
  name: 'endRota',
  path: '/rotas/:id/end',
  entity: 'rotas',
  roles: ['manager'],
  schema: defineObjectField({ endDate: defineDateField().required() }),
  checksVersion: () => true,
  *run(context) {
    const { records, target, payload } = context;
    const { id, name } = yield* records.get('members', target.memberId);
    yield* endMemberRotas(context, id, payload.endDate);
    addAuditEntry(context, 'rotaEnded', {
      memberId: id,
      name,
      date: payload.endDate,
    });
    return target;
  },
});
