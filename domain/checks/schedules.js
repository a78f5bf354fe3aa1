import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineEnumField,
  defineIdField,
  defineIntegerField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { addDays } from '../core/time.js';
import { getActiveMember } from '../projects/members.js';
import { FREQUENCIES, getNextOccurrence } from './recurrence.js';
import { getToday } from './rules.js';
import { getUsableTemplate } from './templates.js';

/** Maintenance follows each device's interval instead. */
export const SCHEDULED_KINDS = ['equipment-inspection', 'quality'];
const MAX_DEVICE_COUNT = 500;

// The field that each frequency and each scope requires.
const FREQUENCY_FIELDS = { weekly: 'weekday', monthly: 'dayOfMonth' };
const SCOPE_FIELDS = {
  devices: 'deviceIds',
  category: 'category',
  area: 'areaId',
};
export const SCOPES = Object.keys(SCOPE_FIELDS);

const scheduleSchema = defineObjectField({
  templateId: defineIdField().required(),
  frequency: defineEnumField(FREQUENCIES).required(),
  weekday: defineIntegerField(1, 7),
  dayOfMonth: defineIntegerField(1, 31),
  scope: defineEnumField(SCOPES).required(),
  deviceIds: defineArrayField(defineIdField().required(), MAX_DEVICE_COUNT),
  category: defineTextField(60),
  areaId: defineIdField(),
  assigneeId: defineIdField(),
});

const INITIAL_FIELDS = {
  weekday: null,
  dayOfMonth: null,
  deviceIds: [],
  category: null,
  areaId: null,
  assigneeId: null,
  status: 'active',
  lastRunDate: null,
};

function* checkReferences(context, schedule) {
  const { records, payload } = context;
  if (payload.templateId || schedule.status === 'active') {
    yield* getUsableTemplate(
      context,
      schedule.templateId,
      'templateId',
      SCHEDULED_KINDS,
    );
  }
  if (payload.areaId) {
    yield* records.getReferenced('areas', payload.areaId, 'areaId');
  }
  if (payload.assigneeId) {
    yield* getActiveMember(context, payload.assigneeId, 'assigneeId');
  }
  if (payload.deviceIds?.length > 0) {
    const devices = yield* records.find('devices', {
      filter: { id: { in: payload.deviceIds } },
    });
    if (devices.length < new Set(payload.deviceIds).size) {
      throw createFieldError(
        'reference_not_found',
        'deviceIds',
        'one of deviceIds is not in this project',
      );
    }
  }
}

/** Checks the payload against `stored`, and returns the fields to store. */
function* resolveScheduleFields(context, stored) {
  const schedule = { ...stored, ...context.payload };
  const { frequency, scope, status, lastRunDate } = schedule;
  for (const field of [FREQUENCY_FIELDS[frequency], SCOPE_FIELDS[scope]]) {
    if (field && (schedule[field] === null || schedule[field].length === 0)) {
      throw createFieldError(
        'required',
        field,
        `a ${frequency} schedule with scope ${scope} needs ${field}`,
      );
    }
  }
  yield* checkReferences(context, schedule);
  const today = getToday(context);
  const firstDate =
    lastRunDate && lastRunDate >= today ? addDays(lastRunDate, 1) : today;
  return {
    ...context.payload,
    nextRunDate:
      status === 'active' ? getNextOccurrence(schedule, firstDate) : null,
  };
}

export const createCheckSchedule = defineCommand({
  name: 'createCheckSchedule',
  path: '/check-schedules',
  entity: 'checkSchedules',
  roles: ['manager'],
  schema: scheduleSchema,
  *run(context) {
    return context.records.insert('checkSchedules', {
      ...INITIAL_FIELDS,
      ...(yield* resolveScheduleFields(context, INITIAL_FIELDS)),
      id: context.recordId,
    });
  },
});

export const editCheckSchedule = defineCommand({
  name: 'editCheckSchedule',
  method: 'patch',
  path: '/check-schedules/:id',
  entity: 'checkSchedules',
  roles: ['manager'],
  schema: scheduleSchema
    .shape({
      status: defineEnumField(['active', 'paused', 'deleted']).required(),
    })
    .partial(),
  *run(context) {
    const { records, target } = context;
    const fields = yield* resolveScheduleFields(context, target);
    return records.revise('checkSchedules', target, fields);
  },
});
