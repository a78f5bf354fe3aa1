import { createJpeg } from '../../support/apiClient.js';
import {
  createTask,
  createTemplate,
  getDaysAgo,
  PUMP,
  requestCompletion,
} from '../../support/modules/checks.js';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/fixtures.js';
import { showToCamera } from '../support/camera.js';
import { chooseOption, getGroup, getTextbox } from '../support/locators.js';

async function passItems(page, numbers) {
  for (const number of numbers) {
    await chooseOption(getGroup(page, new RegExp(`^${number}\\. `)), 'Pass');
  }
}

test('acceptance check 8: a device last maintained 31 days ago has a maintenance task', async ({
  server,
  community,
  openApp,
}) => {
  await community.manager.post('/devices', {
    code: 'LIFT-1',
    name: 'Tower lift',
  });
  const managerPage = await openApp(community.manager, { path: 'devices' });
  await getButton(managerPage, 'New device').click();
  await getTextbox(managerPage, 'Code').fill('lift-1');
  await getTextbox(managerPage, 'Name').fill(PUMP.name);
  await getTextbox(managerPage, 'Interval in days').fill('30');
  await managerPage
    .getByLabel('Last maintenance')
    .fill(getDaysAgo(server, -2).slice(0, 10));
  await getButton(managerPage, 'Save').click();
  await expect(
    getText(managerPage, 'Tower lift already has this code.'),
  ).toBeVisible();
  await getTextbox(managerPage, 'Code').fill(PUMP.code);
  await getButton(managerPage, 'Save').click();
  await expect(
    getText(managerPage, 'This date is in the future.'),
  ).toBeVisible();
  await managerPage
    .getByLabel('Last maintenance')
    .fill(getDaysAgo(server, 31).slice(0, 10));
  await getButton(managerPage, 'Save').click();

  const page = await openApp(community.technician);
  await getButton(page, 'Maintenance').click();
  await getButton(
    getGroup(page, /Routine maintenance · PUMP-002/),
    'Start',
  ).click();
  await passItems(page, [1, 2, 3, 4, 5]);
  await getTextbox(page, 'Work done and parts replaced').fill('New seal');
  await getButton(page, 'Submit maintenance').click();
  await expect(getText(page, '100%')).toBeVisible();
  await expect(getGroup(managerPage, PUMP.name)).not.toContainText('Overdue');
});

test('acceptance check 9: a failed quality item raises a rectify order that links back', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.inspector);
  await getButton(page, 'Quality').click();
  await getButton(page, 'New check').click();
  await getButton(page, /^Checklist:/).click();
  await chooseOption(page, /Cleaning quality check/);
  await getButton(page, 'Start').click();
  await expect(getText(page, 'or name the place')).toBeVisible();
  await getTextbox(page, 'Place').fill('Rear lobby');
  await getButton(page, 'Start').click();
  await passItems(page, [1, 2, 3]);
  const failedItem = getGroup(page, '4. Bins are emptied and closed');
  await chooseOption(failedItem, 'Fail');
  await getButton(page, 'Submit quality check').click();
  await expect(failedItem).toContainText(
    'A failed item needs a note or a photo.',
  );
  await expect(getGroup(page, /^5\. /)).toContainText('Answer this item.');
  await expect(getText(page, 'Check these items: 4, 5.')).toBeVisible();

  await page.reload();
  await expect(getText(page, '4 of 5 answered')).toBeVisible();
  await passItems(page, [5]);
  await getTextbox(failedItem, 'Note').fill('Overflowing at the rear door');
  await getButton(failedItem, 'Create rectification order').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Submit quality check').click();
  await expect(getText(page, '80%')).toBeVisible();
  await getButton(failedItem, /Rectification order RG\d+/).click();
  await expect(getText(page, 'Overflowing at the rear door')).toHaveRole(
    'heading',
  );
  await expect(getText(page, 'Bins are emptied and closed')).toHaveCount(1);
  // An inspector does not receive repair orders, so no count of them is shown.
  await getButton(page, 'Assign').click();
  await expect(
    page.getByRole('radio', { name: /Marco Silva/ }),
  ).not.toContainText('open order');
  await page.keyboard.press('Escape');
  await getButton(page, 'From: Cleaning quality check').click();
  await expect(getText(page, '4 passed, 1 failed')).toBeVisible();

  const [task] = await community.manager.get('/check-tasks');
  expect(await community.manager.get('/orders')).toMatchObject([
    {
      type: 'quality-rectify',
      sourceTaskId: task.id,
      sourceItemId: task.items[3].id,
    },
  ]);
});

test('a technician scans a printed label offline, fails a reading and raises the repair', async ({
  community: { manager, technician },
  openApp,
}) => {
  const device = await manager.post('/devices', PUMP);
  const managerPage = await openApp(manager, { path: 'devices' });
  await getButton(managerPage, 'Print labels').click();
  const labelSvg = await managerPage
    .frameLocator('iframe')
    .locator('svg')
    .evaluate(svg => svg.outerHTML);

  const page = await openApp(technician, { permissions: ['camera'] });
  await expect(getButton(page, 'Devices')).toBeVisible();
  await setOffline(page, true);
  await showToCamera(page, labelSvg);
  await openTab(page, 'Scan');
  await getButton(page, 'Inspect').click();
  await getButton(page, /Water pump inspection/).click();
  await passItems(page, [1, 4, 5]);
  await getTextbox(page, 'Bearing temperature').fill('52');
  const failedItem = getGroup(page, /^2\. Outlet pressure/);
  await getTextbox(failedItem, 'Outlet pressure').fill('0,21');
  await getButton(page, 'Submit inspection').click();
  await expect(failedItem).toContainText('needs a note or a photo');
  await chooseFiles(getButton(failedItem, 'Add photos'), [await createJpeg()]);
  await expect(failedItem).not.toContainText('needs a note or a photo');
  await getTextbox(failedItem, 'Note').fill('Drops after start-up');
  await getButton(failedItem, 'Create repair order').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Submit inspection').click();
  await expect(getText(page, '80%')).toBeVisible();
  await expect(failedItem).toContainText('Draft-1');

  await setOffline(page, false);
  await expect(failedItem).toContainText(/RG\d{8}0001/);
  await expect(getText(page, 'unsynced')).toBeHidden();
  const [task] = await manager.get('/check-tasks');
  expect(task.answers[1].photoKeys).toHaveLength(1);
  expect(await manager.get('/orders')).toMatchObject([
    {
      type: 'equipment-repair',
      deviceId: device.id,
      locationText: PUMP.locationText,
      sourceTaskId: task.id,
      photoKeys: task.answers[1].photoKeys,
      source: {
        answer: { value: '0.21', pass: false, note: 'Drops after start-up' },
      },
    },
  ]);
  await getButton(page, 'Print record').click();
  await expect(page.frameLocator('iframe').locator('table')).toContainText(
    '0.21 MPa',
  );

  await expect(getGroup(managerPage, PUMP.name)).toContainText('Faulty');
  await managerPage.goto('scan');
  await getTextbox(managerPage, 'Device code').fill(' pump-002 ');
  await getButton(managerPage, 'Open device').click();
  await expect(
    managerPage.getByRole('img', { name: /Outlet pressure · Latest 0.21 MPa/ }),
  ).toBeVisible();
});

test('answers stay within reach when a colleague completes or reassigns their task', async ({
  community: { manager, technician, guard, secondGuard },
  openApp,
}) => {
  const task = await createTask(manager);
  const page = await openApp(technician, { path: `checks/${task.id}` });
  await passItems(page, [1]);
  await getButton(page, 'Back').click();
  await requestCompletion(manager, task);
  await expect(getText(page, 'Your answers, not sent')).toBeVisible();
  await getButton(page, /^Short check/).click();
  await getTextbox(page, 'Pressure').fill('0.44');
  await getButton(page, 'Submit inspection').click();
  await expect(getText(page, 'Checked more than once')).toBeVisible();
  await expect(getText(page, '0.44 MPa')).toBeVisible();
  await expect.poll(() => manager.get('/check-tasks')).toHaveLength(2);

  const { id } = await createTask(manager, { assigneeId: guard.id });
  const guardPage = await openApp(guard, { path: `checks/${id}` });
  await getTextbox(guardPage, 'Pressure').fill('0.55');
  await getButton(guardPage, 'Back').click();
  await manager.post(`/check-tasks/${id}/assign`, {
    version: 1,
    assigneeId: secondGuard.id,
  });
  await getButton(guardPage, /^Short check/).click();
  await expect(getButton(guardPage, 'Discard my answers')).toBeVisible();
  await passItems(guardPage, [1]);
  await getButton(guardPage, 'Submit inspection').click();
  await expect(getButton(guardPage, 'New order')).toBeVisible();
  await expect(getText(guardPage, 'Your answers, not sent')).toBeHidden();
  await expect
    .poll(() => manager.get(`/check-tasks/${id}`))
    .toMatchObject({ doneById: guard.id, answers: [{}, { value: '0.55' }] });
});

test('a half-filled maintenance keeps its answers and photo when the manager creates or withdraws a task', async ({
  community: { manager, technician },
  openApp,
}) => {
  const { id: deviceId } = await manager.post('/devices', PUMP);
  const { id: templateId } = await createTemplate(manager, 'maintenance');
  const page = await openApp(technician, { path: `devices/${deviceId}` });
  const expectDraft = async () => {
    await expect(getTextbox(page, 'Pressure')).toHaveValue('0.44');
    await expect(getButton(page, /^Photo 1/)).toBeVisible();
  };
  await getButton(page, 'Inspect').click();
  await setOffline(page, true);
  await getButton(page, /^Short check/).click();
  await getTextbox(page, 'Pressure').fill('0.44');
  await chooseFiles(getButton(page, 'Add photos'), [await createJpeg()]);
  await manager.post('/check-tasks', { templateId, deviceId });
  await setOffline(page, false);
  const listOwnTasks = () =>
    manager.get(`/check-tasks?assigneeId=${technician.id}`);
  await expect.poll(listOwnTasks).toHaveLength(1);
  await expectDraft();

  const [{ id, version }] = await listOwnTasks();
  await manager.post(`/check-tasks/${id}/withdraw`, { version });
  await page.goto('');
  await expect(getText(page, 'Your answers, not sent')).toBeVisible();
  await getButton(
    getGroup(page, 'Your answers, not sent'),
    /^Short check/,
  ).click();
  await expectDraft();
  await getButton(page, 'Discard my answers').click();
  await getButton(page.getByRole('dialog'), /^Discard/).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'New order')).toBeVisible();
  await expect(getText(page, 'Your answers, not sent')).toBeHidden();
});

test('a device shows its last reading offline after the check has left the cache', async ({
  server,
  community: { manager, technician },
  openApp,
}) => {
  const occurredAt = getDaysAgo(server, 40);
  const device = await manager.post('/devices', { ...PUMP, occurredAt });
  const task = await createTask(manager, { deviceId: device.id, occurredAt });
  await requestCompletion(
    technician,
    task,
    { 1: { value: '0.45' } },
    { occurredAt },
  );
  const page = await openApp(technician, { path: 'devices' });
  await expect(getText(page, PUMP.name)).toBeVisible();
  await setOffline(page, true);
  await getText(page, PUMP.name).click();
  await expect(
    page.getByRole('img', {
      name: 'Pressure · Latest 0.45 MPa · Allowed: 0.3 to 0.6',
    }),
  ).toBeVisible();
  await expect(getText(page, task.name)).toBeHidden();
});
