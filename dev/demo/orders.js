import {
  addMilliseconds,
  DAY_MS,
  fromLocalTime,
  HOUR_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { DUE_HOURS } from '@estatecrew/domain/orders/rules.js';
import { markRemindersRead } from '@estatecrew/domain/reminders/reminders.js';
import { AREA_LOCATIONS, ORDER_CASES } from './orderCases.js';
import { seedFollowUps, seedVisits } from './orderFollowUps.js';
import { drawPicture } from './pictures.js';

const HISTORY_DAY_COUNT = 92;
const HISTORY_ORDER_COUNT = 60;
const CREATORS = {
  repair: 'clerk',
  complaint: 'secondClerk',
  'public-area': 'guard',
  'equipment-repair': 'secondTechnician',
  'quality-rectify': 'inspector',
};
const STARTED = ['assign', 'accept', 'start'];
const COMPLETED = [...STARTED, 'complete'];

// [case, priority, age in hours, assignee, event kinds]
const RECENT_ORDERS = [
  ['fireDoor', 'low', 61, 'secondTechnician', [...COMPLETED, 'reject']],
  ['plaster', 'low', 50, 'technician', ['assign', 'accept', 'note']],
  ['rubbish', 'normal', 29, 'clerk', ['assign']],
  ['pump', 'normal', 24.7, 'technician', [...STARTED, 'supervise']],
  ['sink', 'normal', 22, 'secondTechnician', COMPLETED],
  ['rampLight', 'normal', 9, 'technician', COMPLETED],
  ['rampLight', 'normal', 8, null, ['cancel']],
  ['paint', 'low', 6, 'secondTechnician', ['assign']],
  ['slamming', 'normal', 3, null, []],
  ['ceiling', 'urgent', 1.7, 'technician', ['assign']],
  ['pathLight', 'normal', 1, null, []],
];

const EVENT_TEXTS = {
  note: 'The resident has left the key with the neighbour.',
  supervise: 'Top floors have weak water. Please update me within the hour.',
  reject: 'The fault was still there when I checked. Please look again.',
  cancel: 'Already reported in another order.',
};

function planPastOrder({ now, project: { timeZone } }, index) {
  const cases = Object.values(ORDER_CASES);
  // The squared term makes some faults recur more than others.
  const orderCase =
    cases[(index * 3 + Math.floor(index ** 2 / 7)) % cases.length];
  const priority = ['normal', 'low', 'normal', 'urgent', 'normal'][index % 5];
  const ageDays =
    5 + (HISTORY_DAY_COUNT - 5) * (1 - index / HISTORY_ORDER_COUNT);
  const date = toLocalDate(addMilliseconds(now, -ageDays * DAY_MS), timeZone);
  const technician = index % 3 === 0 ? 'secondTechnician' : 'technician';
  const rework = index % 11 === 4 ? ['reject', 'complete'] : [];
  const dueFraction = index % 8 === 2 ? 1.5 : 0.2 + (index % 7) / 10;
  return {
    orderCase,
    priority,
    createdAt: fromLocalTime(
      date,
      `1${index % 6}:${10 + ((index * 17) % 50)}`,
      timeZone,
    ),
    durationMs: DUE_HOURS[priority] * HOUR_MS * dueFraction,
    assignee: orderCase.type === 'complaint' ? 'clerk' : technician,
    kinds:
      index % 19 === 7
        ? ['cancel']
        : [
            ...COMPLETED,
            ...rework,
            'verify',
            ...(orderCase.areaName ? [] : ['rate']),
          ],
  };
}

function getLocationFields(
  { areaName, scene },
  { areaIds, units, devices },
  index,
) {
  if (areaName) {
    return {
      areaId: areaIds[areaName],
      locationText: AREA_LOCATIONS[areaName],
      deviceId: devices.find(
        ({ code }) => scene === 'pump' && code === 'PUMP-001',
      )?.id,
    };
  }
  const unit = units[((index % 23) * 37) % units.length];
  return {
    unitId: unit.id,
    areaId: areaIds[unit.building],
    locationText: `${unit.building}, room ${unit.room}`,
    residentName: unit.ownerName,
    residentPhone: unit.ownerPhone,
  };
}

/** Returns `getPhotoKeys(staffKey, scene, isFaulty)`, which uploads each picture once for each member. */
function createPhotoCache(demo) {
  const photoKeys = {};
  return async (staffKey, scene, isFaulty) => {
    const cacheKey = [staffKey, scene, isFaulty].join();
    photoKeys[cacheKey] ??= await demo.uploadPhoto(
      staffKey,
      await drawPicture(scene, { isFaulty }),
    );
    return [photoKeys[cacheKey]];
  };
}

async function seedOrder(demo, plan, index) {
  const { orderCase, priority, createdAt, durationMs, assignee, kinds } = plan;
  const { type, title, description, scene, resultNote } = orderCase;
  let order = await demo.runCommand(CREATORS[type], createdAt, createOrder, {
    type,
    title,
    description,
    priority,
    ...getLocationFields(orderCase, demo, index),
    photoKeys: await demo.getPhotoKeys(CREATORS[type], scene, true),
  });
  for (const [stepIndex, kind] of kinds.entries()) {
    const isAssigneeStep = ['accept', 'start', 'note', 'complete'].includes(
      kind,
    );
    const content =
      kind === 'complete'
        ? {
            text: resultNote,
            photoKeys: await demo.getPhotoKeys(assignee, scene, false),
          }
        : { text: EVENT_TEXTS[kind], score: [5, 4, 5, 3][index % 4] };
    // Dispatch takes a small share of the duration, and the work the rest.
    const fraction = STARTED.includes(kind)
      ? 0.06 * (stepIndex + 1)
      : 1 - 0.08 * (kinds.length - stepIndex);
    order = await demo.runCommand(
      isAssigneeStep ? assignee : 'manager',
      addMilliseconds(createdAt, durationMs * fraction),
      addOrderEvent,
      { kind, assigneeId: demo.users[assignee]?.id, ...content },
      order,
    );
  }
}

async function readOldReminders({ users, now, listRecords, runCommand }) {
  for (const [staffKey, user] of Object.entries(users)) {
    const reminders = await listRecords('reminders', {
      filter: {
        userId: user.id,
        entity: 'orders',
        createdAt: { lt: addMilliseconds(now, -DAY_MS) },
      },
    });
    await runCommand(staffKey, now, markRemindersRead, {
      ids: reminders.map(({ id }) => id),
    });
  }
}

/** Plans the RECENT_ORDERS that are younger than `maxAgeHours`. */
const planRecentOrders = ({ now }, maxAgeHours = Infinity) =>
  RECENT_ORDERS.filter(([, , ageHours]) => ageHours < maxAgeHours).map(
    ([caseName, priority, ageHours, assignee, kinds]) => ({
      orderCase: ORDER_CASES[caseName],
      createdAt: addMilliseconds(now, -ageHours * HOUR_MS),
      durationMs: ageHours * HOUR_MS,
      priority,
      assignee,
      kinds,
    }),
  );

const createScope = async demo => ({
  ...demo,
  units: await demo.listRecords('units', { sort: ['building', 'room'] }),
  devices: await demo.listRecords('devices'),
  getPhotoKeys: createPhotoCache(demo),
});

/** `firstIndex` varies the units at which the orders of `plans` arise. */
async function seedPlans(scope, plans, firstIndex = 0) {
  for (const [index, plan] of plans.entries()) {
    await seedOrder(scope, plan, firstIndex + index);
  }
}

/** Three months of closed orders, and recent ones in every status. It needs the demo's units and devices. */
export async function seedOrders(demo) {
  const scope = await createScope(demo);
  await seedPlans(scope, [
    ...Array.from({ length: HISTORY_ORDER_COUNT }, (_value, index) =>
      planPastOrder(demo, index),
    ),
    ...planRecentOrders(demo),
  ]);
  await seedFollowUps(scope);
  await readOldReminders(demo);
}

/** Adds the orders of the last few hours if there has been none for a day. */
export async function refreshOrders(demo) {
  const [recentOrder] = await demo.listRecords('orders', {
    filter: { createdAt: { gte: addMilliseconds(demo.now, -DAY_MS) } },
    limit: 1,
  });
  if (!recentOrder) {
    const scope = await createScope(demo);
    await seedVisits(scope);
    await seedPlans(
      scope,
      planRecentOrders(demo, 7),
      new Date(demo.now).getUTCDate(),
    );
  }
}
