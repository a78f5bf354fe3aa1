import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import {
  createDevice,
  editDevice,
} from '@estatecrew/domain/checks/deviceCommands.js';
import { buildItemOrder } from '@estatecrew/domain/checks/itemOrders.js';
import { createMaintenanceTasks } from '@estatecrew/domain/checks/maintenance.js';
import { createCheckSchedule } from '@estatecrew/domain/checks/schedules.js';
import { createCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import {
  addMilliseconds,
  DAY_MS,
  fromLocalTime,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { seedDocuments } from './documents.js';
import { drawPicture } from './pictures.js';
import { seedRound } from './round.js';

// Code, name, category, location, interval in days, and days since the last maintenance.
const DEVICES = [
  ['LIFT-001', 'Tower 1 lift', 'Lift', 'Tower 1, lobby', 15, 19],
  ['LIFT-002', 'Tower 2 lift', 'Lift', 'Tower 2, lobby', 15, 15],
  ['LIFT-003', 'Tower 3 lift', 'Lift', 'Tower 3, lobby', 15, 8],
  ['PUMP-001', 'Booster pump 1', 'Water pump', 'Tower 1, pump room B2', 90, 70],
  ['PUMP-002', 'Booster pump 2', 'Water pump', 'Tower 1, pump room B2', 90, 70],
  ['PUMP-003', 'Old fountain pump', 'Water pump', 'East garden', null, null],
  [
    'FIRE-001',
    'Hydrant cabinet, Tower 2',
    'Fire equipment',
    'Tower 2, ground floor',
    180,
    100,
  ],
  [
    'FIRE-002',
    'Hydrant cabinet, car park',
    'Fire equipment',
    'Car park, level B1',
    180,
    100,
  ],
  [
    'ELEC-001',
    'Main switchboard',
    'Electrical room',
    'Clubhouse basement',
    365,
    150,
  ],
  ['GEN-001', 'Standby generator', 'Generator', 'Car park, level B2', 30, 33],
  ['GATE-001', 'Car park barrier', 'Gate', 'Car park entrance', null, null],
];
const FALLING_PRESSURES = [
  '0.47',
  '0.46',
  '0.48',
  '0.45',
  '0.43',
  '0.41',
  '0.38',
  '0.33',
];

function createSeeder(demo, templates) {
  const { timeZone } = demo.project;
  const getDate = daysAgo =>
    toLocalDate(addMilliseconds(demo.now, -daysAgo * DAY_MS), timeZone);
  const getInstant = (daysAgo, time) =>
    fromLocalTime(getDate(daysAgo), time, timeZone);
  const getTemplateId = name =>
    templates.find(template => template.name.startsWith(name)).id;

  /** Completes `task` `daysAgo`. An item passes unless `answers` has an entry at its index. */
  function completeTask(staffKey, daysAgo, task, answers) {
    const body = {
      answers: task.items.map(({ id }, index) => ({
        itemId: id,
        value: 'pass',
        ...answers[index],
      })),
    };
    const doneAt = getInstant(daysAgo, `09:${20 + ((daysAgo * 7) % 40)}`);
    return demo.runCommand(staffKey, doneAt, completeCheckTask, body, task);
  }

  async function runCheck(staffKey, daysAgo, templateName, subject, answers) {
    const task = await demo.runCommand(
      staffKey,
      getInstant(daysAgo, '09:10'),
      createCheckTask,
      { ...subject, templateId: getTemplateId(templateName) },
    );
    return completeTask(staffKey, daysAgo, task, answers);
  }

  return {
    ...demo,
    getDate,
    getInstant,
    getTemplateId,
    completeTask,
    runCheck,
  };
}

async function seedDevices({
  runCommand,
  getDate,
  getInstant,
  users,
  areaIds,
}) {
  const devices = {};
  for (const [
    code,
    name,
    category,
    locationText,
    maintIntervalDays,
    daysAgo,
  ] of DEVICES) {
    const device = await runCommand(
      'manager',
      getInstant(190, '10:00'),
      createDevice,
      {
        code,
        name,
        category,
        locationText,
        areaId: Object.entries(areaIds).find(([areaName]) =>
          locationText.startsWith(areaName),
        )[1],
        maintIntervalDays,
        maintAssigneeId: category === 'Lift' ? users.secondTechnician.id : null,
      },
    );
    const edits = {
      lastMaintAt: daysAgo && getDate(daysAgo),
      status: code === 'PUMP-003' ? 'retired' : 'normal',
    };
    devices[code] = await runCommand(
      'manager',
      getInstant(daysAgo ?? 60, '17:00'),
      editDevice,
      edits,
      device,
    );
  }
  return devices;
}

async function seedEquipmentChecks(seeder, devices) {
  const { runCheck, runCommand, getInstant, uploadPhoto, users } = seeder;
  const checkDevice = (code, daysAgo, templateName, answers) =>
    runCheck(
      code.startsWith('LIFT') ? 'secondTechnician' : 'technician',
      daysAgo,
      templateName,
      { deviceId: devices[code].id },
      answers,
    );

  for (const [index, value] of FALLING_PRESSURES.entries()) {
    const daysAgo = FALLING_PRESSURES.length + 1 - index;
    await checkDevice('PUMP-001', daysAgo, 'Water pump', {
      1: { value: `0.4${5 + (index % 3)}` },
      2: { value: 48 + (index % 4) },
    });
    await checkDevice('PUMP-002', daysAgo, 'Water pump', {
      1: { value },
      2: { value: 50 + 2 * index },
    });
  }
  for (const week of [5, 4, 3, 2, 1]) {
    await checkDevice('LIFT-001', 7 * week, 'Lift', {
      3: { value: (week % 3) * 3 - 2 },
      4: { value: 24 + week },
    });
    await checkDevice('ELEC-001', 7 * week, 'Electrical', {
      0: { value: 392 + (week % 3) * 4 },
      1: { value: 240 - 9 * week },
      2: { value: 26 + (week % 2) },
    });
  }

  const photoKey = await uploadPhoto('technician', await drawPicture('pump'));
  const task = await checkDevice('PUMP-002', 1, 'Water pump', {
    1: { value: '0.21', note: 'Drops after start-up', photoKeys: [photoKey] },
    2: { value: 68 },
  });
  const order = buildItemOrder(
    task,
    task.items[1],
    task.answers[1],
    devices['PUMP-002'],
  );
  await runCommand('manager', getInstant(1, '10:05'), createOrder, {
    ...order,
    priority: 'low',
    assigneeId: users.technician.id,
  });
}

async function seedMaintenance(seeder, devices) {
  const { services, clock, project, getInstant, completeTask } = seeder;
  const projectId = project.id;
  clock.setNow(getInstant(4, '00:01'));
  await services.transactions.runOperation(
    { projectId },
    createMaintenanceTasks.run,
  );
  const [task] = await services.models.find('checkTasks', {
    filter: { projectId, deviceId: devices['LIFT-001'].id, closedAt: null },
  });
  await completeTask('secondTechnician', 4, task, {
    5: { value: 'Greased the guide rails and replaced two door rollers.' },
  });
}

async function seedQualityChecks({ runCheck, uploadPhoto, areaIds }) {
  const checkArea = (areaName, daysAgo, templateName, answers) =>
    runCheck(
      'inspector',
      daysAgo,
      templateName,
      { areaId: areaIds[areaName] },
      answers,
    );
  const photoKey = await uploadPhoto('inspector', await drawPicture('bins'));
  await checkArea('East garden', 30, 'Grounds', { 0: { value: 7 } });
  await checkArea('Tower 1', 14, 'Cleaning', {});
  await checkArea('Tower 1', 7, 'Cleaning', {});
  await checkArea('Tower 3', 1, 'Cleaning', {
    3: {
      value: 'fail',
      note: 'Bags left beside the bins at the rear door',
      photoKeys: [photoKey],
    },
  });
}

async function seedSchedules(
  { runCommand, getTemplateId, getDate, now, users, areaIds },
  devices,
) {
  const today = new Date(getDate(0));
  const repeatWeekly = daysAhead => ({
    frequency: 'weekly',
    weekday: (today.getUTCDay() + daysAhead) % 7 || 7,
  });
  const repeatMonthly = dayOfMonth => ({ frequency: 'monthly', dayOfMonth });
  const schedules = {
    'Water pump': {
      frequency: 'daily',
      scope: 'category',
      category: 'Water pump',
      assigneeId: users.technician.id,
    },
    Lift: {
      ...repeatWeekly(2),
      scope: 'category',
      category: 'Lift',
      assigneeId: users.secondTechnician.id,
    },
    Electrical: {
      ...repeatWeekly(0),
      scope: 'devices',
      deviceIds: [devices['ELEC-001'].id],
    },
    Fire: {
      ...repeatMonthly(31),
      scope: 'category',
      category: 'Fire equipment',
    },
    Cleaning: {
      frequency: 'daily',
      scope: 'area',
      areaId: areaIds['Tower 1'],
      assigneeId: users.inspector.id,
    },
    Grounds: {
      ...repeatMonthly(today.getUTCDate()),
      scope: 'area',
      areaId: areaIds['East garden'],
    },
  };
  for (const [templateName, schedule] of Object.entries(schedules)) {
    await runCommand('manager', now, createCheckSchedule, {
      ...schedule,
      templateId: getTemplateId(templateName),
    });
  }
}

export async function seedChecks(demo) {
  const templates = await demo.services.models.find('templates', {
    filter: { projectId: demo.project.id },
  });
  const seeder = createSeeder(demo, templates);
  const devices = await seedDevices(seeder);
  await seedEquipmentChecks(seeder, devices);
  await seedMaintenance(seeder, devices);
  await seedQualityChecks(seeder);
  await seedDocuments(seeder, devices);
  await seedRound(seeder);
  await seedSchedules(seeder, devices);
}
