import { createEntry } from '../../support/modules/logbook.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  test,
} from '../support/fixtures.js';
import { getField } from '../support/locators.js';
import { addPhotos } from '../support/orders.js';

test('a groundskeeper is enrolled, finishes a rectification and a check, and sees no other work', async ({
  community: { manager, inspector, guard },
  openApp,
}) => {
  const createOrder = title =>
    inspector.post('/orders', {
      type: 'quality-rectify',
      title,
      priority: 'low',
    });
  const { id: templateId } = await manager.post('/templates', {
    kind: 'quality',
    name: 'Lawn check',
    items: [{ label: 'Mown', answer: 'passfail' }],
  });
  const createTask = async name =>
    manager.post('/check-tasks', {
      templateId,
      areaId: (await manager.post('/areas', { name })).id,
    });
  const order = await createOrder('Trim the hedge');
  const task = await createTask('East garden');
  await createOrder('Repaint the lobby');
  await createTask('West garden');
  await createEntry(guard, 'incident', 'Gate forced');

  const office = await openApp(manager, { path: 'staff' });
  await getButton(office, 'Add phone-only staff').click();
  await getField(office, 'Name').fill('Li Qiang');
  await getField(office, 'Phone').fill('202 555 0178');
  await office.getByRole('checkbox', { name: 'Grounds staff' }).click();
  await getButton(office, 'Save').click();
  await getButton(office, /^Issue passcode/).click();
  const passcode = await office
    .getByRole('dialog')
    .getByText(/^\d{6}$/)
    .textContent();
  for (const path of [`orders/${order.id}`, `checks/${task.id}`]) {
    await office.goto(path);
    await getButton(office, 'Assign').click();
    await office.getByRole('radio', { name: 'Li Qiang' }).click();
    await expect(office.getByRole('dialog')).toBeHidden();
  }

  const page = await openApp(null, { timezoneId: 'America/New_York' });
  await getField(page, 'E-mail or phone').fill('202 555 0178');
  await getButton(page, 'Send passcode').click();
  await getField(page, 'Passcode').fill(passcode);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, /^Inspections\W+1/i)).toBeVisible();
  await expect(getText(page, /Logbook|Gate forced|West garden/)).toHaveCount(0);
  await getButton(page, /^Inspections\W+1/i).click();
  await getButton(page, 'Start').click();
  await page.getByRole('radio', { name: 'Pass' }).click();
  await getButton(page, 'Submit quality check').click();
  await expect
    .poll(() => manager.get(`/check-tasks/${task.id}`))
    .toMatchObject({ status: 'done' });

  await page.goto('');
  await openTab(page, 'Orders');
  await expect(getText(page, /Trim the hedge|Repaint/)).toHaveText([
    'Trim the hedge',
  ]);
  await getText(page, 'Trim the hedge').click();
  for (const name of ['Accept', 'Start', 'Complete']) {
    await getButton(page, name).click();
  }
  await page.getByRole('dialog').getByRole('textbox').first().fill('Trimmed');
  await addPhotos(page, 1);
  await getButton(page, 'Complete order').click();
  await expect
    .poll(() => inspector.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'Completed' });
});
