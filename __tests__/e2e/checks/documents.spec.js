import { readFile } from 'node:fs/promises';
import { createJpeg } from '../../support/apiClient.js';
import { getDaysAgo, PUMP } from '../../support/modules/checks.js';
import { createDocument, PDF } from '../../support/modules/documents.js';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';

async function downloadPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Open PDF').click(),
  ]);
  return readFile(await download.path());
}

test('a manager renews an expired certificate offline, and a technician reopens it offline', async ({
  server,
  community: { manager, technician },
  openApp,
}) => {
  const { id: deviceId } = await manager.post('/devices', PUMP);
  await createDocument(manager, {
    deviceId,
    expiresOn: getDaysAgo(server, 3).slice(0, 10),
  });
  const managerPage = await openApp(manager, { path: 'supervision' });
  await expect(getText(managerPage, 'Lift certificate')).toBeVisible();
  await managerPage.goto('');
  await setOffline(managerPage, true);
  await getText(managerPage, 'Lift certificate').first().click();
  await getButton(managerPage, 'Renew').click();
  await getButton(managerPage, 'Save').click();
  await expect(getText(managerPage, 'Add a PDF or a photo.')).toBeVisible();
  await managerPage
    .getByLabel('Valid until')
    .fill(getDaysAgo(server, -365).slice(0, 10));
  await chooseFiles(getButton(managerPage, 'Choose a PDF'), [PDF], {
    name: 'lift.pdf',
    mimeType: 'application/pdf',
  });
  await chooseFiles(getButton(managerPage, 'Add photos'), [await createJpeg()]);
  await expect(getButton(managerPage, /^Photo 1/)).toBeVisible();
  await getButton(managerPage, 'Save').click();
  await expect(getText(managerPage, 'Other versions')).toBeVisible();
  await setOffline(managerPage, false);
  await expect
    .poll(() => manager.get('/documents'))
    .toMatchObject([
      {
        status: 'current',
        deviceId,
        fileKeys: [expect.any(String), expect.any(String)],
      },
      { status: 'renewed' },
    ]);

  const page = await openApp(technician, { path: `devices/${deviceId}` });
  await getButton(page, /Lift certificate/).click();
  expect(await downloadPdf(page)).toEqual(PDF);
  await getButton(page, 'Back').click();
  await setOffline(page, true);
  await getButton(page, /Lift certificate/).click();
  expect(await downloadPdf(page)).toEqual(PDF);
  await getButton(page, /^Photo 1/).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(1);
  await expect(page.getByRole('dialog').getByRole('alert')).toBeHidden();
});

test("a technician calls a device's contractor and records the arrival and the restoration", async ({
  community: { manager, technician },
  openApp,
}) => {
  const { id: deviceId } = await manager.post('/devices', PUMP);
  const managerPage = await openApp(manager, { path: 'contractors/edit' });
  await managerPage.getByRole('textbox', { name: 'Name' }).fill('Summit Pumps');
  await getButton(managerPage, /^Devices:/).click();
  await managerPage.getByRole('checkbox', { name: PUMP.code }).click();
  await getButton(managerPage, 'Done').click();
  await getButton(managerPage, 'Save').click();
  await expect.poll(() => manager.get('/contractors')).toHaveLength(1);

  const { id } = await manager.post('/orders', {
    type: 'equipment-repair',
    title: 'Stopped',
    priority: 'normal',
    deviceId,
    assigneeId: technician.id,
  });
  const page = await openApp(technician, { path: `orders/${id}` });
  await getButton(page, 'Call the contractor').click();
  await getButton(page, 'Called, put on hold').click();
  await expect
    .poll(() => manager.get(`/orders/${id}`))
    .toMatchObject({ holdReason: 'contractor' });
  for (const name of ['Arrived', 'Service restored']) {
    await getButton(page, name).click();
    await getButton(page, 'Save').click();
  }
  await expect(getText(page, /^Contractor arrived · /)).toBeVisible();
  await expect
    .poll(() => manager.get(`/orders/${id}`))
    .toMatchObject({ holdUntil: null, serviceRestoredAt: expect.any(String) });
});
