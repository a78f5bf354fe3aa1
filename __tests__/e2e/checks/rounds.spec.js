import { getLabelText } from '@estatecrew/domain/checks/labels.js';
import encodeQr from 'qr';
import {
  createDevices,
  createSchedule,
  createTask,
} from '../../support/modules/checks.js';
import { showToCamera } from '../support/camera.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';
import { startTapCounter } from '../support/tapCounter.js';

const expectDevice = (page, { code }) =>
  expect(page.getByRole('heading', { name: code, exact: true })).toBeVisible();

test('two technicians share a round of 20 offline, and its register agrees with the report', async ({
  community: { manager, technician, secondTechnician },
  openApp,
}) => {
  const devices = await createDevices(manager, 20);
  const template = await manager.post('/templates', {
    kind: 'equipment-inspection',
    name: 'Pump round',
    items: ['No leaks', 'Guard in place'].map(label => ({
      label,
      answer: 'passfail',
    })),
  });
  await createSchedule(manager, { templateId: template.id });
  const pages = [];
  for (const client of [technician, secondTechnician]) {
    const page = await openApp(client, { permissions: ['camera'] });
    await expect(getButton(page, /^Inspections\W+1$/)).toBeVisible();
    await setOffline(page, true);
    await getButton(page, /Pump round 0 of 20/).click();
    pages.push(page);
  }
  const [page, secondPage] = pages;

  const getTapCount = await startTapCounter(page);
  for (const [index, device] of devices.slice(0, 10).entries()) {
    await showToCamera(page, encodeQr(getLabelText(device), 'svg'));
    if (index === 0) {
      await getButton(page, 'Scan label').click();
    }
    await expect(getText(page, 'Label scanned')).toBeVisible();
    await expectDevice(page, device);
    await getButton(page, 'All OK, scan the next').click();
    await expect(page.getByRole('dialog')).toBeVisible();
  }
  expect(await getTapCount()).toBe(11);

  await getButton(secondPage, 'Reverse order').click();
  await getButton(secondPage, /PUMP-20/).click();
  const getSecondTapCount = await startTapCounter(secondPage);
  const item = secondPage.getByRole('group', { name: '1. No leaks' });
  await item.getByRole('checkbox', { name: 'Fail' }).click();
  await item.getByRole('textbox', { name: 'Note' }).fill('Drips at the seal');
  await getButton(secondPage, 'Save findings').click();
  await expectDevice(secondPage, devices[18]);
  await getButton(secondPage, 'Missing').click();
  await getButton(secondPage, 'Tell the manager').click();
  for (const device of devices.slice(11, 18).reverse()) {
    await expectDevice(secondPage, device);
    await getButton(secondPage, 'All OK').click();
  }
  expect(await getSecondTapCount()).toBe(11);
  await expectDevice(secondPage, devices[10]);
  await getButton(secondPage, 'All OK').dblclick({ delay: 100 });
  await expectDevice(secondPage, devices[9]);

  await Promise.all(pages.map(each => setOffline(each, false)));
  await expect
    .poll(() => manager.get('/check-rounds'))
    .toMatchObject([{ taskCount: 20, doneCount: 19, failedCount: 1 }]);
  await expect(
    getText(secondPage, /19 of 20 · with Marco Silva/),
  ).toBeVisible();
  const [{ id, dueDate }] = await manager.get('/check-rounds');
  expect(
    (await manager.get(`/reports/checks?from=${dueDate}&to=${dueDate}`)).total,
  ).toMatchObject({
    due: 20,
    done: 19,
    failed: 1,
    obstructed: 1,
    passRate: 37 / 38,
  });

  const managerPage = await openApp(manager, { path: `rounds/${id}` });
  await getButton(managerPage, 'Print register').click();
  const register = managerPage.frameLocator('iframe');
  await expect(register.locator('dd')).toHaveText([
    '19 of 20',
    '1',
    '1',
    '97%',
  ]);
  await expect(register.locator('tbody tr')).toContainText([
    ...Array(10).fill(/Passed.*Marco Silva.*Label scanned/s),
    ...Array(8).fill(/Passed(?!.*Label scanned)/s),
    /PUMP-19.*Missing/s,
    /PUMP-20.*Failed.*Drips at the seal/s,
  ]);
  await expect(register.locator('footer div')).toHaveCount(3);
  await managerPage.goto('supervision');
  await expect(getText(managerPage, /PUMP-19/)).toBeVisible();
});

test('each device of a round keeps its own answers, and opens at the top', async ({
  community: { manager, groundskeeper },
  openApp,
}) => {
  const devices = await createDevices(manager, 3);
  await createSchedule(manager, { assigneeId: groundskeeper.id });
  const [{ id }] = await manager.get('/check-rounds');
  const page = await openApp(groundskeeper, {
    path: `rounds/${id}/walk`,
    viewport: { width: 320, height: 420 },
  });
  const reading = page.getByRole('textbox', { name: 'Pressure' });
  await reading.fill('0.41');
  await getButton(page, /PUMP-3/).click();
  await expect(page.getByRole('heading', { name: 'PUMP-3' })).toBeInViewport();
  await expect(reading).toHaveValue('');
  await reading.fill('0.43');
  await getButton(page, 'All OK').click();
  await expectDevice(page, devices[0]);
  await expect(reading).toHaveValue('0.41');
  await getButton(page, 'All OK').click();
  await expectDevice(page, devices[1]);
  await expect(reading).toHaveValue('');
  await expect
    .poll(async () =>
      (await manager.get('/devices')).map(
        ({ lastReadings }) => lastReadings[0]?.value,
      ),
    )
    .toEqual(['0.41', undefined, '0.43']);
});

test('at a desk, a manager opens a round beside the table and assigns it with a task', async ({
  community: { manager, technician },
  openApp,
}) => {
  await createDevices(manager, 3);
  await createSchedule(manager);
  await createTask(manager, { locationText: 'Roof' });
  const page = await openApp(manager, {
    path: 'inspections',
    viewport: DESK_VIEWPORT,
  });
  await getText(page, '0 of 3').click();
  await expect(page.getByRole('region', { name: 'Check' })).toContainText(
    'PUMP-3',
  );
  await page.getByRole('grid').getByRole('checkbox').first().click();
  await getButton(page, 'Assign').first().click();
  await page.getByRole('radio', { name: /Marco Silva/ }).click();
  await expect
    .poll(() => manager.get(`/check-tasks?assigneeId=${technician.id}`))
    .toHaveLength(4);
});
