import { createEntry } from '../../support/modules/logbook.js';
import {
  createTestRota,
  createTestShifts,
} from '../../support/modules/shifts.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  openDeskPage,
  openTab,
  setOffline,
  test,
} from '../support/fixtures.js';
import { getGroup, getTextbox } from '../support/locators.js';
import { addPhotos } from '../support/orders.js';
import { getRow } from '../support/tables.js';
import { startTapCounter } from '../support/tapCounter.js';

const getBriefing = page => getGroup(page, 'Since your last shift');

/** Types into the field `name`, which must have the focus without a further tap. */
async function typeText(page, name, text) {
  await expect(getTextbox(page, name)).toBeFocused();
  await page.keyboard.insertText(text);
}

test('a parcel logged offline in 3 taps is handed out by the next shift in 2, and a visitor takes 4 and 2', async ({
  server,
  openApp,
}) => {
  server.clock.setNow('2027-03-10T16:00:00.000Z');
  const community = await server.createCommunity();
  const { manager, guard, secondGuard } = community;
  const { day, night } = await createTestShifts(community);
  await createTestRota(community, guard, '2027-03-08', [day]);
  await createTestRota(community, secondGuard, '2027-03-08', [night]);
  const unit = await manager.post('/units', {
    building: 'Tower 3',
    room: '1204',
    ownerName: 'Lucas Rossi',
  });

  const dayPage = await openApp(guard);
  await setOffline(dayPage, true);
  let getTapCount = await startTapCounter(dayPage);
  await getButton(dayPage, 'Parcel').click();
  await typeText(dayPage, 'Unit', '3-1204');
  await getButton(dayPage, 'Tower 3 · 1204').click();
  await getButton(dayPage, 'Save').click();
  await expect(getButton(dayPage, /Open in log\W+1/i)).toBeVisible();
  expect(await getTapCount()).toBe(3);

  getTapCount = await startTapCounter(dayPage);
  await getButton(dayPage, 'Visitor').click();
  await typeText(dayPage, 'Visitor or contractor', 'Elena Petrova');
  await getTextbox(dayPage, 'Unit').click();
  await typeText(dayPage, 'Unit', '1204');
  await getButton(dayPage, 'Tower 3 · 1204').click();
  await getButton(dayPage, 'Save').click();
  await expect(getButton(dayPage, /Open in log\W+2/i)).toBeVisible();
  expect(await getTapCount()).toBe(4);
  await expect(getBriefing(dayPage)).toBeHidden();

  server.clock.setNow('2027-03-10T19:05:00.000Z');
  await setOffline(dayPage, false);
  const page = await openApp(secondGuard);
  await expect(getBriefing(page)).toContainText(
    /2 entries.*Elena Petrova.*Parcel · Waiting/,
  );
  await getButton(page, 'I have read this').click();
  await expect(getBriefing(page)).toBeHidden();
  for (const name of ['Hand to the resident', 'Has left']) {
    getTapCount = await startTapCounter(page);
    await getButton(page, /Open in log/i).click();
    await getButton(page, name).click();
    await expect(getButton(page, name)).toBeHidden();
    expect(await getTapCount()).toBe(2);
    await getButton(page, 'Back').click();
  }
  await expect
    .poll(() => manager.get(`/log-entries?status=closed&unitId=${unit.id}`))
    .toMatchObject([
      { personName: 'Elena Petrova' },
      {
        authorId: guard.id,
        events: [{ actorId: secondGuard.id, text: 'the resident' }],
      },
    ]);
});

test("a collector's name survives a colleague's closing, and a key takes a typed time", async ({
  server,
  openApp,
}) => {
  server.clock.setNow('2027-03-10T23:50:00.000Z');
  const { guard, clerk } = await server.createCommunity();
  const path = `/log-entries/${(await createEntry(clerk, 'parcel', 'Box')).id}`;
  const page = await openApp(guard, { path: 'logbook?tab=open' });
  await getButton(page, 'Hand out').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'This is required.')).toBeVisible();
  await getTextbox(page, 'Collected by').fill('Mr Kim');
  await clerk.post(`${path}/close`, { text: 'Mrs Kim' });
  await expect(page.getByText('Nothing is open')).toBeAttached();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => clerk.get(path))
    .toMatchObject({ events: [{ text: 'Mrs Kim' }, { text: 'Mr Kim' }] });

  await getButton(page, 'New entry').click();
  await page.getByRole('radio', { name: 'Key' }).click();
  await getTextbox(page, 'Which key').fill('Roof key');
  await getTextbox(page, 'Due back at').fill('030');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => clerk.get('/log-entries?status=open'))
    .toMatchObject([{ dueAt: '2027-03-11T00:30:00.000Z' }]);
});

test('an incident raises an order, and a manager addresses a note, sees who has read it, and prints', async ({
  community: { manager, guard, technician },
  openApp,
}) => {
  const phone = await openApp(guard);
  await getButton(phone, 'Incident').click();
  await typeText(phone, 'What happened', 'East gate <b>forced</b>. Chained.');
  await addPhotos(phone, 1);
  await getButton(phone, 'Save').click();

  const page = await openApp(manager, { viewport: DESK_VIEWPORT });
  await getButton(getBriefing(page), /East gate/).click();
  await getButton(page, 'Raise an order').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, /Order raised · RG\d+/)).toBeVisible();
  expect(await manager.get('/orders')).toMatchObject([
    { title: 'East gate <b>forced</b>', photoKeys: [expect.any(String)] },
  ]);

  await openDeskPage(page, 'Shifts', 'Logbook');
  await getButton(page, 'New entry').click();
  await typeText(page, 'Note', 'Wear a helmet');
  await page.getByRole('checkbox', { name: /technician/i }).click();
  await getButton(page, 'Save').click();
  await getRow(page, 'Wear a helmet').click();
  await expect(getGroup(page, 'Marco Silva')).toContainText('Not read yet');
  const technicianPhone = await openApp(technician);
  await expect(getBriefing(technicianPhone).getByRole('button')).toHaveText([
    /Wear a helmet/,
    /I have read this/,
  ]);
  await getButton(technicianPhone, 'I have read this').click();
  await expect(getGroup(page, 'Marco Silva')).toContainText(/Read$/);
  await expect(getGroup(page, 'Wei Zhang')).toContainText('Not read yet');
  await openTab(technicianPhone, 'Reminders');
  await getButton(technicianPhone, /A note from your manager/).click();
  await expect(getText(technicianPhone, /^For: /)).toBeVisible();
  await expect(getButton(technicianPhone, 'Add a correction')).toBeHidden();

  await page
    .getByRole('searchbox', { name: 'Search unit, name or text' })
    .fill('gate');
  await getButton(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('tbody tr')).toHaveText([
    /Daniel Okafor.*East gate <b>forced<\/b>.*Order raised/s,
  ]);
  await openDeskPage(page, 'Shifts', 'Who has read');
  await expect(getRow(page, 'Marco Silva')).toContainText('Up to date');
  await expect(getRow(page, 'Tomas Novak')).toContainText('1 to read');
});

test("an erasure deletes the device's download of the visitor's photo", async ({
  server,
  openApp,
}) => {
  server.clock.setNow('2027-03-10T08:00:00.000Z');
  const { project, manager, guard } = await server.createCommunity();
  const photoKey = await guard.uploadPhoto();
  const { id } = await createEntry(guard, 'visitor', 'Elena Petrova', {
    photoKeys: [photoKey],
    occurredAt: '2027-03-08T08:00:00Z',
  });
  // A browser keeps only the files of documents, whereas a phone keeps each photo that it shows.
  const document = await manager.post('/documents', {
    title: 'Pass',
    fileKeys: [photoKey],
  });
  const page = await openApp(manager, { path: `documents/${document.id}` });
  const countDownloads = () =>
    page.evaluate(async name => {
      const readResult = request =>
        new Promise(resolve =>
          request.addEventListener('success', () => resolve(request.result)),
        );
      const databases = await window.indexedDB.databases();
      const database =
        databases.some(each => each.name === name) &&
        (await readResult(window.indexedDB.open(name)));
      return (
        database &&
        readResult(
          database.transaction('downloads').objectStore('downloads').count(),
        )
      );
    }, 'estatecrew-downloads');
  await expect.poll(countDownloads).toBe(2);
  await page.goto(`logbook/${id}`);
  await expect(getText(page, 'Elena Petrova')).toBeVisible();
  await manager.patch(`/projects/${project.id}`, {
    version: project.version,
    visitorRetentionDays: 1,
  });
  await expect(getText(page, 'Details erased')).toBeVisible();
  await expect.poll(countDownloads).toBe(0);
});
