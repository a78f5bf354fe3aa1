import {
  createSchedule,
  createTask,
  editRecord,
  getDaysAgo,
  PUMP,
  requestCompletion,
} from '../../support/modules/checks.js';
import { expect, getButton, getText, test } from '../support/fixtures.js';
import { chooseOption, getGroup, getTextbox } from '../support/locators.js';

test('Inspect opens the check that is due, and lists a due maintenance beside one booked for later', async ({
  server,
  community: { manager, technician },
  openApp,
}) => {
  const device = await manager.post('/devices', PUMP);
  const deviceId = device.id;
  const dueDate = getDaysAgo(server, -150).slice(0, 10);
  await createTask(manager, { kind: 'maintenance', deviceId, dueDate });
  const inspection = await createTask(manager, { deviceId });
  const page = await openApp(technician, { path: `devices/${deviceId}` });
  await getButton(page, 'Inspect').click();
  await expect(page).toHaveURL(`checks/${inspection.id}`);

  await getButton(page, 'Back').click();
  await requestCompletion(manager, inspection);
  await editRecord(manager, '/devices', device, {
    maintIntervalDays: 30,
    lastMaintAt: getDaysAgo(server, 31),
  });
  await expect(getText(page, 'Routine maintenance')).toBeVisible();
  await getButton(page, 'Inspect').click();
  await expect(
    getButton(
      page.getByRole('dialog'),
      /^(Routine maintenance|Short check) (?!\d+ items)/,
    ),
  ).toHaveText([/Routine maintenance.*Overdue/s, /Short check/]);
});

test('the board shows a failed maintenance and an empty schedule, and Inspect skips a later booking', async ({
  server,
  community: { manager, technician },
  openApp,
}) => {
  const { id: deviceId } = await manager.post('/devices', PUMP);
  await requestCompletion(
    technician,
    await createTask(manager, { kind: 'maintenance', deviceId }),
    { 0: { value: 'fail', note: 'Seized' } },
  );
  await createTask(manager, {
    deviceId,
    dueDate: getDaysAgo(server, -150).slice(0, 10),
  });
  await createSchedule(manager, { category: 'Watr pump' });
  const page = await openApp(manager, { path: 'supervision' });
  await expect(
    getText(page, 'No device in service has this category'),
  ).toBeVisible();
  await getButton(page, 'Mark reviewed').click();
  await expect(getText(page, PUMP.name)).toBeHidden();

  await page.goto(`devices/${deviceId}`);
  await getButton(page, 'Inspect').click();
  await expect(getText(page, 'Start an unscheduled check')).toBeVisible();

  await page.goto('checks/new?kind=maintenance');
  await getButton(page, /^Checklist:/).click();
  await chooseOption(page, /Routine maintenance/);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Choose the device')).toBeVisible();
});

test('a manager copies a checklist, schedules it and assigns its task', async ({
  community,
  openApp,
}) => {
  await community.manager.post('/devices', PUMP);
  const page = await openApp(community.manager, { path: 'checklists' });
  await getButton(
    getGroup(page, 'Fire equipment inspection'),
    'Duplicate',
  ).click();
  await getTextbox(page, 'Name').fill('Night round');
  const reading = getGroup(page, 'Item 3');
  await getTextbox(reading, 'Min').fill('2');
  await getButton(page, 'Save').click();
  await expect(reading).toContainText('The minimum is above the maximum.');
  await getTextbox(reading, 'Min').fill('0,25');
  await getButton(reading, 'Move up').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'New checklist')).toBeVisible();

  await page.goto('schedules');
  await getButton(page, 'New schedule').click();
  await getButton(page, /^Checklist:/).click();
  await chooseOption(page, /Grounds quality check/);
  await expect(getButton(page, /^Area:/)).toBeVisible();
  await getButton(page, /^Checklist:/).click();
  await chooseOption(page, /Night round/);
  await chooseOption(page, 'Category');
  await getButton(page, /^Category:/).click();
  await chooseOption(page, PUMP.category);
  await chooseOption(page, 'Daily');
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Night round')).toContainText('Every day');

  await page.goto('inspections');
  const card = getGroup(page, /Night round · PUMP-002/).first();
  await getButton(card, 'Assign').click();
  await chooseOption(page, /Marco Silva/);
  await expect
    .poll(() =>
      community.manager.get(
        `/check-tasks?assigneeId=${community.technician.id}`,
      ),
    )
    .toMatchObject([{ items: [{}, { min: 0.25, max: 1 }, {}, {}, {}] }]);
});
