import { editTestMember } from '../../support/modules/accounts.js';
import {
  createTemplate,
  editRecord,
  PUMP,
} from '../../support/modules/checks.js';
import { createTestUnit } from '../../support/modules/fees.js';
import { createTestRoute } from '../../support/modules/patrols.js';
import {
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';
import { getField } from '../support/locators.js';

const waitForSyncedText = (page, text) =>
  page.waitForResponse(
    async response =>
      response.url().includes('/sync') &&
      (await response.text()).includes(text),
  );

async function chooseCollector(page, name) {
  await getButton(page, /^Collector:/).click();
  await page.getByRole('radio', { name }).click();
}

test('a rejected unit, and then its rejected bill, are corrected in their forms and resent', async ({
  community: { manager, clerk, secondClerk },
  openApp,
}) => {
  const page = await openApp(manager, { path: 'units' });
  await getButton(page, 'New unit').click();
  await setOffline(page, true);
  await getField(page, 'Building').fill('Tower 3');
  await getField(page, 'Room').fill('101');
  await getField(page, 'Floor area in m²').fill('70.5');
  await getButton(page, 'Save').click();
  await getButton(page, /^Tower 3 · 101/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'New bill').click();
  await getField(page, 'Amount').fill('19.99');
  await chooseCollector(page, clerk.user.name);
  await getButton(page, 'Save').click();
  await getButton(page, /2 unsynced items/).click();
  await createTestUnit(manager, { room: '101' });
  await editTestMember(manager, clerk, { roles: ['security'] });
  await setOffline(page, false);

  await expect(getText(page, 'Tower 3 · 101 already exists.')).toBeVisible();
  await getButton(page, 'Edit and resend').click();
  await getField(page, 'Room').fill('102');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'managers collect fees')).toBeVisible();
  await getButton(page, 'Edit and resend').click();
  await chooseCollector(page, secondClerk.user.name);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Everything is sent')).toBeVisible();

  const units = await manager.get('/units');
  expect(units).toMatchObject([
    { room: '101' },
    { room: '102', floorAreaM2: 70.5 },
  ]);
  expect(await manager.get('/bills')).toMatchObject([
    { unitId: units[1].id, amountCents: 1999, collectorId: secondClerk.id },
  ]);
});

for (const { entity, createRecord, formPath, label, text, expected } of [
  {
    entity: 'devices',
    createRecord: ({ manager }) => manager.post('/devices', PUMP),
    formPath: 'devices/edit?id=',
    label: 'Location',
    text: 'Roof',
    expected: { locationText: 'Roof' },
  },
  {
    entity: 'routes',
    createRecord: createTestRoute,
    formPath: 'route-editor/',
    label: 'Daily times',
    text: '8:00',
    expected: { times: ['08:00'] },
  },
]) {
  test(`a conflict in ${entity} lists a change made under the open form, and Reapply keeps it`, async ({
    community,
    openApp,
  }) => {
    const { manager } = community;
    const record = await createRecord(community);
    const page = await openApp(manager, {
      path: formPath + record.id,
    });
    await getField(page, label).fill(text);
    await Promise.all([
      waitForSyncedText(page, 'Renamed'),
      editRecord(manager, `/${entity}`, record, { name: 'Renamed' }),
    ]);
    await getButton(page, 'Save').click();
    await expect(getText(page, `${record.name} → Renamed`)).toBeVisible();
    await getButton(page, 'Reapply').click();
    await expect
      .poll(() => manager.get(`/${entity}/${record.id}`))
      .toMatchObject({
        ...expected,
        name: 'Renamed',
      });
  });
}

test('a daily schedule that becomes weekly is saved with the default weekday', async ({
  community: { manager },
  openApp,
}) => {
  const { id } = await manager.post('/check-schedules', {
    templateId: (await createTemplate(manager)).id,
    frequency: 'daily',
    scope: 'category',
    category: PUMP.category,
  });
  const page = await openApp(manager, { path: `schedules/edit?id=${id}` });
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => manager.get('/check-schedules'))
    .toMatchObject([{ frequency: 'weekly', weekday: 1 }]);
});
