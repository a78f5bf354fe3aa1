import {
  addMilliseconds,
  DAY_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { commands } from '@estatecrew/domain/registry.js';
import { getCalendarPeriod } from '@estatecrew/domain/reports/periods.js';
import { createPdf } from './pdf.js';
import { drawPicture } from './pictures.js';

export const SECOND_SETTINGS = {
  name: 'Maple Court',
  addressText: '4 Maple Street',
  currency: 'CAD',
  country: 'CA',
  orderPrefix: 'MC',
};

export const SECOND_STAFF = {
  manager: {
    name: 'Nora Tremblay',
    email: 'manager2@example.com',
    phone: '+16135550101',
    roles: ['manager'],
  },
  technician: {
    name: 'Owen Clarke',
    email: 'technician3@example.com',
    phone: '+16135550102',
    roles: ['repair'],
  },
};

const OWNER_NAMES = [
  'Alice Roy',
  'Ben Gagnon',
  'Carla Singh',
  'Denis Fortin',
  'Emma Wong',
  'Felix Martin',
  'Gita Rao',
  'Hugo Leblanc',
];

// Title, age in days, days until completion, and the caller's score.
const ORDERS = [
  ['Kitchen tap drips', 35, 0.5, 5],
  ['Sink drains slowly', 20, 2, 3],
  ['Shower valve sticks', 4, 0.3, 4],
  ['Entry phone is silent', 3],
  ['Toilet keeps running', 0.2, 0.1, 5],
];
const CHECK_AGES_IN_DAYS = [30, 0.1];

const getPastInstant = ({ now }, dayCount) =>
  addMilliseconds(now, -Math.round(dayCount * DAY_MS));

async function seedBills({ runCommand, project, now }, units) {
  const today = toLocalDate(now, project.timeZone);
  for (const [offset, debtorCount] of [
    [-1, 1],
    [0, 3],
  ]) {
    const period = getCalendarPeriod(today, {
      unit: 'month',
      offset,
    }).from.slice(0, 7);
    for (const [index, { id: unitId }] of units.entries()) {
      const amountCents = 31000;
      const bill = await runCommand('manager', now, commands.createBill, {
        unitId,
        period,
        item: 'Condo fee',
        amountCents,
      });
      if (index >= debtorCount) {
        await runCommand(
          'manager',
          now,
          commands.recordPayment,
          { amountCents, method: 'bank-transfer' },
          bill,
        );
      }
    }
  }
}

async function seedOrders(demo, units) {
  const { runCommand, uploadPhoto, users } = demo;
  const photoKeys = [
    await uploadPhoto('technician', await drawPicture('pump')),
  ];
  for (const [index, [title, ageDays, workDays, score]] of ORDERS.entries()) {
    const createdAt = getPastInstant(demo, ageDays);
    let order = await runCommand('manager', createdAt, commands.createOrder, {
      type: 'repair',
      priority: 'normal',
      title,
      unitId: units[index].id,
      residentName: units[index].ownerName,
      assigneeId: users.technician.id,
    });
    const events = workDays
      ? [
          { kind: 'accept' },
          { kind: 'start' },
          { kind: 'complete', text: 'Repaired and tested.', photoKeys },
          { kind: 'verify' },
          { kind: 'rate', score },
        ]
      : [];
    for (const event of events) {
      order = await runCommand(
        ['verify', 'rate'].includes(event.kind) ? 'manager' : 'technician',
        getPastInstant(demo, ageDays - workDays),
        commands.addOrderEvent,
        event,
        order,
      );
    }
  }
}

async function seedChecks(demo) {
  const { runCommand, listRecords } = demo;
  const [template] = await listRecords('templates', {
    filter: { name: 'Cleaning quality check' },
  });
  const area = await runCommand(
    'manager',
    getPastInstant(demo, 40),
    commands.createArea,
    { name: 'Lobby' },
  );
  for (const ageDays of CHECK_AGES_IN_DAYS) {
    const at = getPastInstant(demo, ageDays);
    const task = await runCommand('manager', at, commands.createCheckTask, {
      templateId: template.id,
      areaId: area.id,
    });
    const answers = task.items.map(({ id, answer }) => ({
      itemId: id,
      value: answer === 'text' ? 'Nothing to add.' : 'pass',
    }));
    await runCommand(
      'manager',
      at,
      commands.completeCheckTask,
      { answers },
      task,
    );
  }
}

/** A small block in another currency, without guards, which the demo's manager compares with the first. */
export async function seedSecondCommunity(demo) {
  const { runCommand, uploadPhoto, project } = demo;
  const at = getPastInstant(demo, 70);
  const units = [];
  for (const [index, ownerName] of OWNER_NAMES.entries()) {
    units.push(
      await runCommand('manager', at, commands.createUnit, {
        building: 'Maple',
        room: `${101 + index}`,
        ownerName,
      }),
    );
  }
  await runCommand('manager', at, commands.createDocument, {
    title: 'Boiler certificate',
    expiresOn: toLocalDate(getPastInstant(demo, 10), project.timeZone),
    fileKeys: [await uploadPhoto('manager', createPdf('Boiler certificate'))],
  });
  await seedOrders(demo, units);
  await seedChecks(demo);
  await seedBills(demo, units);
}
