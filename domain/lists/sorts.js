// The orders that a list route offers through its parameter `sort`.
import { BILL_STATUSES, PAYMENT_METHODS } from '../billing/rules.js';
import { TASK_STATUSES } from '../checks/rules.js';
import { defineEnumField, defineObjectField } from '../core/fields.js';
import { foldText } from '../core/text.js';
import { REPORT_STATUSES } from '../inbox/rules.js';
import { LOG_KINDS } from '../logbook/rules.js';
import { DELIVERY_GROUPS } from '../mail/entities.js';
import { OPEN_STATUSES, PRIORITIES, STATUS_GROUPS } from '../orders/rules.js';

const LOOKUP_TEXTS = {
  members: ({ name }) => foldText(name ?? ''),
  units: ({ sortKey }) => sortKey,
};

const rankValues = (field, values) => ({
  firstMatch: values.map(value => ({ [field]: value })),
});
const pickFirstText = (...keys) => ({ text: { coalesce: keys } });
const lookUpMember = key => ({ lookupEntity: 'members', key });
const lookUpUnit = key => ({ lookupEntity: 'units', key });
const keepIfDone = field => ({ when: [{ status: 'done' }, field] });
const countDeliveries = statuses => ({
  sum: statuses.map(status => ({ property: ['counts', status] })),
});

/**
 * By entity and by the name of its table's column: a key of core/sortKeys.js, or `{ lookupEntity, key }`
 * for the id of a member or a unit. An order reveals its key, so none reads a field that `redact` hides.
 */
export const LIST_SORTS = {
  orders: {
    title: { text: 'title' },
    number: 'createdAt',
    priority: rankValues('priority', PRIORITIES),
    assignee: lookUpMember('assigneeId'),
    status: rankValues('status', Object.values(STATUS_GROUPS).flat()),
    due: {
      when: [
        { status: { in: OPEN_STATUSES } },
        { coalesce: ['visitFrom', 'dueAt'] },
      ],
    },
  },
  bills: {
    // A bill's `sortKey` is six digits for its period, a space, and its unit's.
    unit: { suffix: ['sortKey', 7] },
    period: 'period',
    item: { text: 'item' },
    dueDate: 'dueDate',
    collector: lookUpMember('collectorId'),
    status: rankValues('status', BILL_STATUSES),
    amount: 'amountCents',
    balance: {
      coalesce: [
        {
          when: [
            { closedAt: null },
            { difference: ['amountCents', 'paidCents'] },
          ],
        },
        0,
      ],
    },
  },
  receipts: {
    receiptNo: pickFirstText('receiptNo', 'temporaryReceiptNo'),
    paidOn: 'paidOn',
    unit: lookUpUnit('unitId'),
    method: rankValues('method', PAYMENT_METHODS),
    collector: { text: 'collectorName' },
    status: {
      firstMatch: [
        { reversalId: { ne: null } },
        { heldCents: { gt: 0 } },
        { kind: 'reversal' },
        { kind: 'refund' },
        { kind: 'refund-reversal' },
        { exceptionId: { ne: null } },
        {},
      ],
    },
    amount: 'amountCents',
  },
  handovers: {
    time: 'createdAt',
    collector: lookUpMember('collectorId'),
    manager: lookUpMember('managerId'),
    difference: 'differenceCents',
    expected: { property: ['totals', 'cash'] },
    counted: 'countedCents',
  },
  checkTasks: {
    name: { text: 'name' },
    subject: pickFirstText('deviceCode', 'areaName'),
    person: lookUpMember({ coalesce: ['doneById', 'assigneeId'] }),
    dueDate: 'dueDate',
    passRate: { ratio: ['passCount', { sum: ['passCount', 'failCount'] }] },
    status: rankValues('status', TASK_STATUSES),
  },
  checkRounds: {
    name: { text: 'name' },
    dueDate: 'dueDate',
    progress: { ratio: ['doneCount', 'taskCount'] },
    failed: 'failedCount',
    status: {
      firstMatch: [
        { finishedAt: null, isOverdue: false },
        { finishedAt: null },
        { taskCount: { gt: 0 }, missedCount: 0 },
        { taskCount: { gt: 0 } },
        {},
      ],
    },
  },
  patrolRuns: {
    route: { text: 'routeName' },
    scheduledAt: 'scheduledAt',
    guard: lookUpMember({
      coalesce: [{ text: 'guardId' }, { firstItem: 'rosteredGuardIds' }],
    }),
    status: {
      firstMatch: [
        { status: 'active' },
        { status: 'done', coveragePct: { gte: 100 } },
        { status: 'done' },
        { status: 'missed' },
      ],
    },
    coveragePct: keepIfDone('coveragePct'),
    steps: keepIfDone('steps'),
    distanceM: keepIfDone('distanceM'),
  },
  logEntries: {
    text: pickFirstText(
      { when: [{ kind: 'visitor' }, 'personName'] },
      { when: [{ kind: 'parcel' }, 'unitLabel'] },
      'text',
      'personName',
    ),
    kind: rankValues('kind', LOG_KINDS),
    unitLabel: lookUpUnit('unitId'),
    createdAt: 'createdAt',
    authorName: { text: 'authorName' },
    status: 'status',
  },
  residentReports: {
    description: { text: 'description' },
    resident: { text: 'residentName' },
    receivedAt: 'createdAt',
    status: rankValues('status', REPORT_STATUSES),
  },
  mailings: {
    kind: 'kind',
    sentAt: 'createdAt',
    sender: lookUpMember('creatorId'),
    status: {
      firstPositive: Object.values(DELIVERY_GROUPS).map(countDeliveries),
    },
    sentCount: countDeliveries(['sent']),
  },
  auditEntries: {
    action: 'action',
    actor: { text: 'actorName' },
    time: 'createdAt',
  },
};

/** The schema of the parameter `sort` for the entity `entityName`: a name, after "-" for descending order. */
export const defineSortSchema = entityName =>
  defineObjectField(
    entityName in LIST_SORTS
      ? {
          sort: defineEnumField(
            Object.keys(LIST_SORTS[entityName]).flatMap(name => [
              name,
              `-${name}`,
            ]),
          ),
        }
      : {},
  );

/**
 * Returns `{ lookupEntity, createOrderBy(lookupRecords) }` for a value of the parameter `sort`, or null
 * if the entity has no such order. `lookupRecords` are all the records of `lookupEntity`, if there is one.
 */
export function findListSort(entityName, sort) {
  const [name, definition] =
    Object.entries(LIST_SORTS[entityName] ?? {}).find(([candidate]) =>
      [candidate, `-${candidate}`].includes(sort),
    ) ?? [];
  if (!name) {
    return null;
  }
  const { lookupEntity, key } = definition;
  const toEntry = record => [record.id, LOOKUP_TEXTS[lookupEntity](record)];
  return {
    lookupEntity,
    createOrderBy: lookupRecords => ({
      key: lookupEntity
        ? {
            lookup: [
              key,
              Object.fromEntries(Array.from(lookupRecords, toEntry)),
            ],
          }
        : definition,
      isDescending: sort !== name,
    }),
  };
}
