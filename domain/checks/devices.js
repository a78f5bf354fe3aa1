// Device writes. `insertDevice` and `reviseDevice` read nothing, so a bulk write calls
// them for each row, after checking `codeKey` itself, and `settleDeviceEdits` once.
import { createFieldError } from '../core/errors.js';
import {
  addMilliseconds,
  getDayStart,
  MINUTE_MS,
  toLocalDate,
} from '../core/time.js';
import {
  getNextMaintDate,
  getOpenStatus,
  getToday,
  isMaintenanceDue,
  toMatchKey,
} from './rules.js';
import { findOpenTasks, withdrawTask } from './tasks.js';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const INITIAL_FIELDS = {
  category: null,
  locationText: null,
  status: 'normal',
  maintIntervalDays: null,
  lastMaintAt: null,
  maintTemplateId: null,
  maintAssigneeId: null,
  hasMaintTask: false,
  lastReadings: [],
};

/** Converts a date or an instant to an instant. The date of `storedAt` keeps that time. */
function resolveLastMaintAt(context, input, storedAt) {
  const { project, receivedAt, at } = context;
  const isDate = !input.includes('T');
  const limit = isDate
    ? getToday(context)
    : addMilliseconds(receivedAt ?? at, CLOCK_TOLERANCE_MS);
  if (input > limit) {
    throw createFieldError(
      'date_in_future',
      'lastMaintAt',
      `lastMaintAt ${input} is in the future`,
    );
  }
  if (!isDate) {
    return input;
  }
  return storedAt && toLocalDate(storedAt, project.timeZone) === input
    ? storedAt
    : getDayStart(input, project.timeZone);
}

/** Returns the fields to store when the `deviceSchema` values `edits` are applied to `device`. */
export function resolveDeviceFields(context, device, edits) {
  const fields = { ...edits };
  if (edits.lastMaintAt) {
    fields.lastMaintAt = resolveLastMaintAt(
      context,
      edits.lastMaintAt,
      device.lastMaintAt,
    );
  }
  // Users retire and restore a device; only its orders make it faulty.
  const activeStatus = device.status === 'faulty' ? 'faulty' : 'normal';
  fields.status =
    (edits.status ?? device.status) === 'retired' ? 'retired' : activeStatus;
  const edited = { ...device, ...fields };
  return {
    ...fields,
    codeKey: toMatchKey(edited.code),
    categoryKey: edited.category && toMatchKey(edited.category),
    nextMaintDate: getNextMaintDate(edited, context.project.timeZone),
  };
}

export function insertDevice(context, id, values) {
  const device = { ...INITIAL_FIELDS, id, createdAt: context.at };
  return context.records.insert('devices', {
    ...device,
    ...resolveDeviceFields(context, device, values),
  });
}

export const reviseDevice = (context, device, edits) =>
  context.records.revise(
    'devices',
    device,
    resolveDeviceFields(context, device, edits),
  );

/** Makes each of `devices` faulty or normal by its open equipment-repair orders. */
export function* deriveDeviceStatuses({ records }, devices) {
  const activeDevices = devices.filter(({ status }) => status !== 'retired');
  if (activeDevices.length === 0) {
    return;
  }
  const repairs = yield* records.find('orders', {
    filter: {
      deviceId: { in: activeDevices.map(({ id }) => id) },
      type: 'equipment-repair',
      closedAt: null,
    },
  });
  const faultyIds = new Set(repairs.map(({ deviceId }) => deviceId));
  for (const device of activeDevices) {
    const status = faultyIds.has(device.id) ? 'faulty' : 'normal';
    if (status !== device.status) {
      records.update('devices', device, { status });
    }
  }
}

function* settleOpenTasks(context, devices) {
  const { records } = context;
  const today = getToday(context);
  const devicesById = new Map(devices.map(device => [device.id, device]));
  const tasks = yield* findOpenTasks(context, {
    deviceId: { in: [...devicesById.keys()] },
  });
  for (const task of tasks) {
    const device = devicesById.get(task.deviceId);
    if (task.origin === 'interval' && isMaintenanceDue(device, today)) {
      records.update('checkTasks', task, {
        dueDate: device.nextMaintDate,
        status: getOpenStatus(device.nextMaintDate, today),
      });
    } else if (task.origin === 'interval' || device.status === 'retired') {
      withdrawTask(context, task);
      if (task.kind === 'maintenance') {
        records.update('devices', device, { hasMaintTask: false });
      }
    }
  }
}

/** Brings open tasks and fault statuses in line with this operation's device edits. */
export function* settleDeviceEdits(context) {
  const listEdited = isSelected =>
    context.records
      .listChanges()
      .filter(({ entity, previous }) => entity === 'devices' && previous)
      .filter(({ record, previous }) => isSelected(record, previous))
      .map(({ record }) => record);
  const rescheduled = listEdited(
    (device, previous) =>
      device.status !== previous.status ||
      device.nextMaintDate !== previous.nextMaintDate,
  );
  if (rescheduled.length > 0) {
    yield* settleOpenTasks(context, rescheduled);
  }
  yield* deriveDeviceStatuses(
    context,
    listEdited((_device, previous) => previous.status === 'retired'),
  );
}

/** Stored maintenance dates are in the project's calendar, so they follow its time zone. */
export const rescheduleMaintenance = {
  entity: 'projects',
  *run(context, project, previous) {
    if (!previous || project.timeZone === previous.timeZone) {
      return;
    }
    for (const device of yield* context.records.find('devices')) {
      const nextMaintDate = getNextMaintDate(device, project.timeZone);
      if (nextMaintDate !== device.nextMaintDate) {
        context.records.update('devices', device, { nextMaintDate });
      }
    }
    yield* settleDeviceEdits({ ...context, project });
  },
};
