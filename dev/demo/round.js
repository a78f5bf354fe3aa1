import { recordCheckAttempt } from '@estatecrew/domain/checks/attempts.js';
import { completeCheckTask } from '@estatecrew/domain/checks/completion.js';
import { createDevice } from '@estatecrew/domain/checks/deviceCommands.js';
import { createScheduledTasks } from '@estatecrew/domain/checks/rounds/generation.js';
import { sortInWalkingOrder } from '@estatecrew/domain/checks/rounds/progress.js';
import { createCheckSchedule } from '@estatecrew/domain/checks/schedules.js';
import { createTemplate } from '@estatecrew/domain/checks/templates.js';

const CATEGORY = 'Fire extinguisher';
const ITEM_LABELS = [
  'Gauge in the green',
  'Pin and seal intact',
  'Hose undamaged',
  'Easy to reach',
];
const FLOOR_COUNT = 12;
const VISITED_COUNT = 9;
const FAILED_INDEX = 3;
const MISSING_INDEX = 6;

async function seedExtinguishers({ runCommand, getInstant, areaIds }) {
  for (let index = 0; index < 2 * FLOOR_COUNT; index++) {
    await runCommand('manager', getInstant(180, '10:00'), createDevice, {
      code: `EXT-${String(index + 1).padStart(3, '0')}`,
      name: 'Powder extinguisher',
      category: CATEGORY,
      areaId: areaIds[index < FLOOR_COUNT ? 'Tower 1' : 'Tower 2'],
      locationText: `Floor ${(index % FLOOR_COUNT) + 1}, by the stairs`,
    });
  }
}

/** A monthly round of extinguishers that a technician began yesterday. */
export async function seedRound(seeder) {
  const { runCommand, getInstant, getDate, services, project } = seeder;
  await seedExtinguishers(seeder);
  const startAt = getInstant(1, '08:00');
  const template = await runCommand('manager', startAt, createTemplate, {
    kind: 'equipment-inspection',
    name: 'Fire extinguishers',
    items: ITEM_LABELS.map(label => ({ label, answer: 'passfail' })),
  });
  const schedule = await runCommand('manager', startAt, createCheckSchedule, {
    templateId: template.id,
    frequency: 'monthly',
    dayOfMonth: Number(getDate(1).slice(8)),
    windowDays: 9,
    scope: 'category',
    category: CATEGORY,
  });
  await services.transactions.runOperation(
    { projectId: project.id },
    createScheduledTasks.run,
  );
  const tasks = sortInWalkingOrder(
    await seeder.listRecords('checkTasks', {
      filter: { scheduleId: schedule.id },
    }),
  );
  for (const [index, task] of tasks.slice(0, VISITED_COUNT).entries()) {
    const answers = task.items.map(({ id }) => ({ itemId: id, value: 'pass' }));
    if (index === FAILED_INDEX) {
      Object.assign(answers[0], { value: 'fail', note: 'Needle in the red' });
    }
    const [command, body] =
      index === MISSING_INDEX
        ? [recordCheckAttempt, { obstacle: 'missing', note: 'Empty bracket' }]
        : [completeCheckTask, { answers, isLabelScanned: true }];
    await runCommand(
      'secondTechnician',
      getInstant(1, `14:${10 + 2 * index}`),
      command,
      body,
      task,
    );
  }
}
