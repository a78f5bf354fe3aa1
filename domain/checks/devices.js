// Device writes. `insertDevice` and `reviseDevice` read nothing, so a bulk write calls
// them for each row, after checking `codeKey` itself, and `settleDeviceEdits` once.
import { createFieldError } from '../core/errors.js';
import {
  addMilliseconds,
  getDayStart,
  MINUTE_MS,
  toLocalDate,
} from '../core/time.js';
import { FINAL_STATUSES } from '../orders/rules.js';
import {
  getNextMaintDate,
  getOpenStatus,
  getToday,
  isMaintenanceDue,
  toMatchKey,
} from './rules.js';
import {
  buildDeviceSubjects,
  closeTask,
  findOpenTasks,
  reassignTasks,
} from './tasks.js';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const SUBJECT_FIELDS = ['code', 'name', 'locationText', 'areaId'];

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

/** The id of the device that `order` makes faulty, or null. A verified order does not, even while its charge is open. */
export const getFaultyDeviceId = order =>
  order?.type === 'equipment-repair' && !FINAL_STATUSES.includes(order.status)
    ? order.deviceId
    : null;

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
  const faultyIds = new Set(repairs.map(getFaultyDeviceId));
  for (const device of activeDevices) {
    const status = faultyIds.has(device.id) ? 'faulty' : 'normal';
    if (status !== device.status) {
      records.update('devices', device, { status });
    }
  }
}

/** Maps the id of each device that this operation has edited in one of `fields` to its change. */
const indexEdits = ({ records }, fields) =>
  new Map(
    records
      .listChanges()
      .filter(
        ({ entity, record, previous }) =>
          entity === 'devices' &&
          previous &&
          fields.some(field => record[field] !== previous[field]),
      )
      .map(change => [change.record.id, change]),
  );

function* findTasksOfEdits(context, edits) {
  return edits.size > 0
    ? yield* findOpenTasks(context, { deviceId: { in: [...edits.keys()] } })
    : [];
}

function* rescheduleTasks(context) {
  const today = getToday(context);
  const edits = indexEdits(context, ['status', 'nextMaintDate']);
  for (const task of yield* findTasksOfEdits(context, edits)) {
    const { record: device, previous } = edits.get(task.deviceId);
    if (device.status === 'retired') {
      closeTask(context, task);
    } else if (task.origin === 'interval' && isMaintenanceDue(device, today)) {
      context.records.update('checkTasks', task, {
        dueDate: device.nextMaintDate,
        status: getOpenStatus(device.nextMaintDate, today),
      });
    } else if (task.origin === 'interval') {
      const wasMaintained =
        device.lastMaintAt && device.lastMaintAt !== previous.lastMaintAt;
      closeTask(context, task, wasMaintained ? device.lastMaintAt : context.at);
    }
  }
}

/** A task keeps an area that was chosen for it, and otherwise follows its device's. */
function* updateTaskSubjects(context) {
  const edits = indexEdits(context, SUBJECT_FIELDS);
  const tasks = yield* findTasksOfEdits(context, edits);
  if (tasks.length === 0) {
    return;
  }
  const subjects = yield* buildDeviceSubjects(
    context,
    tasks.map(({ deviceId }) => edits.get(deviceId).record),
  );
  tasks.forEach((task, index) => {
    const { areaId, areaName, deviceId } = task;
    const hasOwnArea = areaId !== edits.get(deviceId).previous.areaId;
    context.records.update('checkTasks', task, {
      ...subjects[index],
      ...(hasOwnArea && { areaId, areaName }),
    });
  });
}

/** An interval task follows `maintAssigneeId`, unless someone else has been given it or has claimed it. */
function* reassignIntervalTasks(context) {
  const edits = indexEdits(context, ['maintAssigneeId']);
  if (edits.size > 0) {
    yield* reassignTasks(
      context,
      { deviceId: { in: [...edits.keys()] }, origin: 'interval' },
      ({ deviceId, assigneeId }) => {
        const { record, previous } = edits.get(deviceId);
        return !assigneeId || assigneeId === previous.maintAssigneeId
          ? record.maintAssigneeId
          : assigneeId;
      },
    );
  }
}

/** Updates open tasks and fault statuses for this operation's device edits. */
export function* settleDeviceEdits(context) {
  yield* rescheduleTasks(context);
  yield* updateTaskSubjects(context);
  yield* deriveDeviceStatuses(
    context,
    [...indexEdits(context, ['status']).values()]
      .filter(({ previous }) => previous.status === 'retired')
      .map(({ record }) => record),
  );
  // It may flush the edits, so it runs last.
  yield* reassignIntervalTasks(context);
}

/** Stored maintenance dates are in the project's calendar, so they follow its time zone. */
export const rescheduleMaintenance = {
  entity: 'projects',
  *run(context, project, previous) {
    if (!previous || project.timeZone === previous.timeZone) {
      return;
    }
    const { records } = context;
    yield* records.forEachBatch('devices', {}, function* updateBatch(devices) {
      for (const device of devices) {
        const nextMaintDate = getNextMaintDate(device, project.timeZone);
        if (nextMaintDate !== device.nextMaintDate) {
          records.update('devices', device, { nextMaintDate });
        }
      }
      yield* settleDeviceEdits({ ...context, project });
    });
  },
};
