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
import { createPredicate } from '../core/query.js';
import { SYSTEM_ACTOR } from '../core/roles.js';
import { addDays } from '../core/time.js';
import { findMemberIds, getActiveMember } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { FREQUENCIES, getNextOccurrence } from './recurrence.js';
import { getToday, toMatchKey } from './rules.js';
import { reassignTasks } from './tasks.js';
import { getUsableTemplate } from './templates.js';

/** Maintenance follows each device's interval instead. */
export const SCHEDULED_KINDS = ['equipment-inspection', 'quality'];
const MAX_DEVICE_COUNT = 500;
const MAX_WINDOW_DAYS = 366;

/** The fields that each frequency requires. */
export const FREQUENCY_FIELDS = {
  daily: [],
  weekly: ['weekday'],
  monthly: ['dayOfMonth'],
  quarterly: ['month', 'dayOfMonth'],
  'half-yearly': ['month', 'dayOfMonth'],
  yearly: ['month', 'dayOfMonth'],
};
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
  month: defineIntegerField(1, 12),
  // The days that a round may take, including its first.
  windowDays: defineIntegerField(1, MAX_WINDOW_DAYS),
  scope: defineEnumField(SCOPES).required(),
  deviceIds: defineArrayField(defineIdField().required(), MAX_DEVICE_COUNT),
  category: defineTextField(60),
  areaId: defineIdField(),
  assigneeId: defineIdField(),
});

const INITIAL_FIELDS = {
  weekday: null,
  dayOfMonth: null,
  month: null,
  deviceIds: [],
  category: null,
  areaId: null,
  assigneeId: null,
  status: 'active',
  lastRunDate: null,
};

/** The filter of the devices that a schedule with the scope `devices` or `category` covers. */
export const buildDeviceFilter = ({ scope, category, deviceIds }) => ({
  status: { ne: 'retired' },
  ...(scope === 'category'
    ? { categoryKey: toMatchKey(category) }
    : { id: { in: deviceIds } }),
});

/** The `entity` and `filter` of the records that a round of `schedule` checks. */
export const buildSubjectQuery = schedule =>
  schedule.scope === 'area'
    ? { entity: 'areas', filter: { id: schedule.areaId, archivedAt: null } }
    : { entity: 'devices', filter: buildDeviceFilter(schedule) };

export function* hasSubjects({ records }, schedule) {
  const { entity, filter } = buildSubjectQuery(schedule);
  return (yield* records.find(entity, { filter, limit: 1 })).length > 0;
}

/** Reminds as the system, so that a manager whose edit emptied `schedule` is reminded too. */
export function* remindOfEmptySchedule(context, schedule) {
  const { name } = yield* context.records.get('templates', schedule.templateId);
  addReminders(
    { ...context, actor: SYSTEM_ACTOR },
    yield* findMemberIds(context, ['manager']),
    {
      kind: 'schedule-empty',
      entity: 'checkSchedules',
      recordId: schedule.id,
      text: name,
    },
  );
}

/** Reminds the managers when a change of `fields` leaves an active schedule with no record of `entity`. */
const defineEmptinessTrigger = (entity, fields) => ({
  entity,
  *runBatch(context, changes) {
    const previousStates = changes
      .filter(
        ({ record, previous }) =>
          previous && fields.some(field => record[field] !== previous[field]),
      )
      .map(({ previous }) => previous);
    if (previousStates.length === 0 || !context.receivedAt) {
      return;
    }
    const schedules = yield* context.records.find('checkSchedules', {
      filter: { nextRunDate: { ne: null } },
    });
    for (const schedule of schedules) {
      const query = buildSubjectQuery(schedule);
      if (
        query.entity === entity &&
        previousStates.some(createPredicate(query.filter)) &&
        !(yield* hasSubjects(context, schedule))
      ) {
        yield* remindOfEmptySchedule(context, schedule);
      }
    }
  },
});

export const emptyScheduleTriggers = [
  defineEmptinessTrigger('devices', ['categoryKey', 'status']),
  defineEmptinessTrigger('areas', ['archivedAt']),
];

/** The first occurrence from `today` that has not run. */
export function getNextRunDate(schedule, today) {
  const { lastRunDate } = schedule;
  return getNextOccurrence(
    schedule,
    lastRunDate && lastRunDate >= today ? addDays(lastRunDate, 1) : today,
  );
}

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
  const { frequency, scope, status, windowDays } = schedule;
  for (const field of [...FREQUENCY_FIELDS[frequency], SCOPE_FIELDS[scope]]) {
    if (field && (schedule[field] === null || schedule[field].length === 0)) {
      throw createFieldError(
        'required',
        field,
        `a ${frequency} schedule with scope ${scope} needs ${field}`,
      );
    }
  }
  yield* checkReferences(context, schedule);
  return {
    ...context.payload,
    windowDays: windowDays ?? 1,
    nextRunDate:
      status === 'active' ? getNextRunDate(schedule, getToday(context)) : null,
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
    const schedule = records.revise('checkSchedules', target, fields);
    if (schedule.assigneeId !== target.assigneeId) {
      // An overdue task stays with the member who had it.
      yield* reassignTasks(
        context,
        {
          scheduleId: target.id,
          assigneeId: target.assigneeId,
          dueDate: { gte: getToday(context) },
        },
        () => schedule.assigneeId,
      );
    }
    return schedule;
  },
});
