import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineBooleanField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { toLocalDate } from '../core/time.js';
import { defineTimeOfDayField } from '../patrol/fields.js';
import { defineDutyCommand } from './command.js';

const shiftSchema = defineObjectField({
  name: defineTextField(60).required(),
  startTime: defineTimeOfDayField().required(),
  endTime: defineTimeOfDayField()
    .transform(time => (time === '24:00' ? '00:00' : time))
    .required(),
});

function* assertUniqueName({ records, recordId, payload: { name } }) {
  const others = yield* records.find('shifts', {
    filter: { archivedAt: null, id: { ne: recordId } },
  });
  if (others.some(other => other.name.toLowerCase() === name?.toLowerCase())) {
    throw createFieldError('duplicate', 'name', `shift name ${name} is in use`);
  }
}

function* assertUnused({ records, project, target, at }) {
  const today = toLocalDate(at, project.timeZone);
  const currentRotas = yield* records.find('rotas', {
    filter: { or: [{ endDate: null }, { endDate: { gt: today } }] },
  });
  const overrides = yield* records.find('rotaOverrides', {
    filter: { date: { gte: today }, shiftId: target.id, removedAt: null },
    limit: 1,
  });
  const isInCycle = ({ startDate, endDate, shiftIds }) =>
    endDate !== startDate && shiftIds.includes(target.id);
  if (overrides.length > 0 || currentRotas.some(isInCycle)) {
    throw new DomainError(
      'shift_in_use',
      `shift ${target.id} is on the rota on or after ${today}`,
    );
  }
}

function logShift(context, action, shift) {
  const { name, startTime, endTime } = shift;
  addAuditEntry(context, action, { name, startTime, endTime });
  return shift;
}

export const createShift = defineCommand({
  name: 'createShift',
  path: '/shifts',
  entity: 'shifts',
  roles: ['manager'],
  schema: shiftSchema,
  *run(context) {
    const { records, recordId, payload } = context;
    yield* assertUniqueName(context);
    return logShift(
      context,
      'shiftSaved',
      records.insert('shifts', {
        ...payload,
        id: recordId,
        formerTimes: [],
        archivedAt: null,
      }),
    );
  },
});

export const editShift = defineDutyCommand({
  name: 'editShift',
  method: 'patch',
  path: '/shifts/:id',
  entity: 'shifts',
  roles: ['manager'],
  schema: shiftSchema.partial().shape({ isArchived: defineBooleanField() }),
  *run(context) {
    const { records, target, at } = context;
    const { isArchived = Boolean(target.archivedAt), ...fields } =
      context.payload;
    yield* isArchived ? assertUnused(context) : assertUniqueName(context);
    const { startTime, endTime, formerTimes } = target;
    const edited = { ...target, ...fields };
    const changesTimes =
      edited.startTime !== startTime || edited.endTime !== endTime;
    return logShift(
      context,
      isArchived ? 'shiftArchived' : 'shiftSaved',
      records.revise('shifts', target, {
        ...fields,
        formerTimes: changesTimes
          ? [...formerTimes, { startTime, endTime, replacedAt: at }]
          : formerTimes,
        archivedAt: isArchived ? (target.archivedAt ?? at) : null,
      }),
    );
  },
});
