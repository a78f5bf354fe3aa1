import { createFieldError } from '@estatecrew/domain/core/errors.js';
import {
  defineObjectField,
  parseInput,
} from '@estatecrew/domain/core/fields.js';
import {
  addDays,
  fromLocalTime,
  toLocalDate,
  toLocalDateTime,
} from '@estatecrew/domain/core/time.js';
import { isNoteOrIncident } from '@estatecrew/domain/logbook/rules.js';
import { defineTimeOfDayField } from '@estatecrew/domain/patrol/fields.js';

const dueTimeSchema = defineObjectField({
  dueTime: defineTimeOfDayField().required(),
});

/** The instant of the typed `dueTime` on `dueDate`. Without a date, it is the next such time. */
function parseDueAt(values, timeZone, now) {
  const { dueTime } = parseInput(dueTimeSchema, values);
  const today = toLocalDate(now, timeZone);
  const dueAt = (values.dueDate ? [values.dueDate] : [today, addDays(today, 1)])
    .map(date => fromLocalTime(date, dueTime, timeZone))
    .find(instant => instant > now);
  if (!dueAt) {
    throw createFieldError(
      'due_time_passed',
      'dueTime',
      `dueTime ${dueTime} on ${values.dueDate} is before ${now}`,
    );
  }
  return dueAt;
}

export function toEntryValues({ dueAt, ...fields }, timeZone) {
  const [dueDate, dueTime] = dueAt
    ? toLocalDateTime(dueAt, timeZone).split(' ')
    : [null, ''];
  return {
    text: '',
    personName: '',
    unitId: null,
    unitSearch: '',
    photoKeys: [],
    addressedRoles: [],
    dueDate,
    dueTime,
    ...fields,
  };
}

/** The `createLogEntry` payload, without the values that the chosen kind does not show. */
export function toEntryPayload(values, timeZone, now) {
  const { kind, personName, unitSearch, dueDate, dueTime } = values;
  if (unitSearch.trim()) {
    throw createFieldError(
      'match_not_chosen',
      'unitSearch',
      'unitSearch has text but no unitId',
    );
  }
  if (kind === 'visitor' && !personName?.trim()) {
    throw createFieldError('required', 'personName', 'personName is required');
  }
  return {
    ...values,
    personName: isNoteOrIncident(values) ? null : personName,
    dueAt:
      kind === 'key' && (dueDate || dueTime.trim())
        ? parseDueAt(values, timeZone, now)
        : null,
  };
}
