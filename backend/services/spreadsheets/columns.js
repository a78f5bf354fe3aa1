// A column is `{ type, getValue?, terms?, reference? }` under the key of its title. Its value
// is the record's field of that name, unless `getValue(record)` gives another.
import {
  formatUnitLabel,
  getBalanceCents,
} from '@estatecrew/domain/billing/rules.js';
import {
  BILL_STATUS_TERMS,
  DEVICE_STATUS_TERMS,
} from '@estatecrew/domain/imports/terms.js';
import { isRunIncomplete } from '@estatecrew/domain/patrol/rules.js';
import {
  BOOLEAN_TERMS,
  CHECK_KIND_TERMS,
  METHOD_TERMS,
  ORDER_STATUS_TERMS,
  ORDER_TYPE_TERMS,
  PRIORITY_TERMS,
  RUN_STATUS_TERMS,
  TASK_STATUS_TERMS,
} from './terms.js';

const TEXT = { type: 'text' };
const NUMBER = { type: 'number' };
const MONEY = { type: 'money' };
const DATE = { type: 'date' };
const TIME = { type: 'time' };

const defineTermColumn = terms => ({ ...TEXT, terms });

/** The value is the id of a record of `entity`, which `formatRecord` names. */
const defineReference = (entity, formatRecord) => ({
  ...TEXT,
  reference: { entity, formatRecord },
});

const MEMBER = defineReference('members', ({ name }) => name);
const AREA = defineReference('areas', ({ name }) => name);
const DEVICE = defineReference(
  'devices',
  ({ code, name }) => `${code} · ${name}`,
);
const UNIT_ADDRESS = Object.fromEntries(
  ['building', 'entrance', 'room'].map(field => [
    field,
    {
      ...defineReference('units', unit => unit[field]),
      getValue: ({ unitId }) => unitId,
    },
  ]),
);

const listFailedItems = ({ items, answers }) =>
  items
    .filter(({ id }) =>
      answers.some(({ itemId, pass }) => itemId === id && !pass),
    )
    .map(({ label }) => label)
    .join('; ');

/** A measurement of a patrol run, which is empty until the run starts. */
const defineMeasurement = field => ({
  ...NUMBER,
  getValue: run => run.startedAt && Math.round(run[field]),
});

export const EXPORT_COLUMNS = {
  orders: {
    number: TEXT,
    type: defineTermColumn(ORDER_TYPE_TERMS),
    title: TEXT,
    description: TEXT,
    priority: defineTermColumn(PRIORITY_TERMS),
    status: defineTermColumn(ORDER_STATUS_TERMS),
    areaId: AREA,
    locationText: TEXT,
    unitId: defineReference('units', formatUnitLabel),
    deviceId: DEVICE,
    residentName: TEXT,
    residentPhone: TEXT,
    creatorId: MEMBER,
    assigneeId: MEMBER,
    createdAt: TIME,
    dueAt: TIME,
    acceptedAt: TIME,
    completedAt: TIME,
    resultNote: TEXT,
    rejectionCount: NUMBER,
  },
  devices: {
    code: TEXT,
    name: TEXT,
    category: TEXT,
    locationText: TEXT,
    maintIntervalDays: NUMBER,
    lastMaintAt: DATE,
    status: defineTermColumn(DEVICE_STATUS_TERMS),
    nextMaintDate: DATE,
  },
  checkTasks: {
    checklist: { ...TEXT, getValue: ({ name }) => name },
    kind: defineTermColumn(CHECK_KIND_TERMS),
    deviceId: DEVICE,
    areaId: AREA,
    assigneeId: MEMBER,
    dueDate: DATE,
    status: defineTermColumn(TASK_STATUS_TERMS),
    doneAt: TIME,
    doneById: MEMBER,
    passCount: NUMBER,
    failCount: NUMBER,
    failedItems: { ...TEXT, getValue: listFailedItems },
    note: TEXT,
  },
  patrolRuns: {
    routeName: TEXT,
    scheduledAt: TIME,
    status: {
      ...defineTermColumn(RUN_STATUS_TERMS),
      getValue: run => (isRunIncomplete(run) ? 'incomplete' : run.status),
    },
    guardId: MEMBER,
    startedAt: TIME,
    finishedAt: TIME,
    coveragePct: defineMeasurement('coveragePct'),
    steps: NUMBER,
    distanceM: defineMeasurement('distanceM'),
    flagged: defineTermColumn(BOOLEAN_TERMS),
  },
  units: {
    building: TEXT,
    entrance: TEXT,
    room: TEXT,
    ownerName: TEXT,
    ownerPhone: TEXT,
    floorAreaM2: NUMBER,
  },
  bills: {
    ...UNIT_ADDRESS,
    period: TEXT,
    item: TEXT,
    amountCents: MONEY,
    paidCents: MONEY,
    balanceCents: { ...MONEY, getValue: getBalanceCents },
    status: defineTermColumn(BILL_STATUS_TERMS),
    collectorId: MEMBER,
    voidReason: TEXT,
  },
  payments: {
    receiptNo: TEXT,
    at: TIME,
    paidOn: DATE,
    ...UNIT_ADDRESS,
    period: TEXT,
    item: TEXT,
    amountCents: MONEY,
    method: defineTermColumn(METHOD_TERMS),
    reference: TEXT,
    collectorId: MEMBER,
    temporaryReceiptNo: TEXT,
    reason: TEXT,
  },
};
