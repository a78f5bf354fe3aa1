import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import {
  followPath,
  recordTrack,
  WALKING_SPEED,
} from '../../../dev/sensors/tracks.js';
import { createJpeg } from '../../support/apiClient.js';
import { createTestRun, getLocation } from '../../support/modules/patrols.js';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  test,
} from '../support/fixtures.js';

const AT_MAIN_GATE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 31.2304, longitude: 121.4737, accuracy: 8 },
};

test('acceptance check 6: 1,000 m with 200 steps is flagged', async ({
  server,
  community,
  openApp,
}) => {
  const { guard, manager } = community;
  const { path } = await createTestRun(community);
  const { startedAt } = await guard.post(`${path}/start`);
  server.clock.advance(12 * MINUTE_MS);
  const positions = followPath(
    [getLocation(0), getLocation(1000)],
    WALKING_SPEED,
  );
  await guard.post(`${path}/track-points`, {
    points: recordTrack(positions, { startedAt, intervalSeconds: 5 }),
  });
  await guard.post(`${path}/finish`, { steps: 200 });

  const page = await openApp(manager);
  await getButton(page, 'All 1').click();
  await getText(
    page,
    'possible non-walking patrol: 1,000 m, 200 steps, about 1,429 expected',
  ).click();
  await expect(getText(page, 'Skipped')).toHaveCount(4);
  await getButton(page, 'Dismiss flag').click();
  await page.getByLabel('Note').fill('Pushed the salt trolley');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Flag dismissed by Grace Lin')).toBeVisible();
  await expect.poll(() => manager.get(path)).toMatchObject({ flagged: false });
});

test('the history is filtered by date and by flag', async ({
  community,
  openApp,
}) => {
  const { path, route } = await createTestRun(community);
  await community.guard.post(`${path}/start`);
  const page = await openApp(community.manager, {
    path: 'patrols?tab=history',
  });
  const runCard = getButton(page, new RegExp(route.name));
  await expect(runCard).toBeVisible();

  await getButton(page, 'Filters').click();
  await page.getByLabel('To', { exact: true }).fill('2020-03-01');
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await getButton(page, 'Filters').click();
  await page.getByLabel('To', { exact: true }).clear();
  await getButton(page, 'Done').click();
  await expect(runCard).toBeVisible();

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Nothing matches')).toBeVisible();
});

test("a manager lays a site plan, draws a route and walks it with the browser's position", async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.manager, {
    path: 'routes',
    ...AT_MAIN_GATE,
  });
  await expect(getText(page, 'No routes — managers can add one')).toBeVisible();
  await getButton(page, /Site plan/).click();
  await chooseFiles(getButton(page, 'Choose a picture'), [await createJpeg()]);
  const picture = page.getByRole('img', { name: 'Site plan picture' });
  await picture.click({ position: { x: 20, y: 20 } });
  await picture.click({ position: { x: 300, y: 220 } });
  await page.getByLabel('Latitude').first().fill('31.2304, 121.4737');
  await page.getByLabel('Latitude').last().fill('31,2286° N');
  await page.getByLabel('Longitude').last().fill('121.4767');
  await getButton(page, 'Save').click();

  await getButton(page, 'New route').click();
  await page.getByLabel('Route name').fill('East round');
  await page.getByLabel('Daily times').fill('25:00');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter times from 00:00 to 23:59')).toBeVisible();
  await page.getByLabel('Daily times').clear();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Add at least 1.')).toBeVisible();

  await page.getByRole('img', { name: 'Map of the route' }).click();
  await page.getByLabel('Checkpoint name').fill('Pump room');
  await page.getByRole('radio', { name: 'Indoor' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add checkpoint').click();
  await page.getByLabel('Checkpoint name').fill('Main gate');
  await page.getByLabel('Latitude').fill('91');
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Enter 90 or less.')).toBeVisible();
  await getButton(page, 'Use my position').click();
  await expect(page.getByLabel('Longitude')).toHaveValue('121.473700');
  await getButton(page, 'Done').click();
  await getButton(page, 'Move Main gate up').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => community.manager.get('/routes'))
    .toMatchObject([
      {
        checkpoints: [
          { name: 'Main gate', lat: 31.2304, qrToken: null },
          {
            name: 'Pump room',
            lat: expect.closeTo(31.2295, 4),
            qrToken: expect.any(String),
          },
        ],
      },
    ]);

  await page.goto('patrols');
  await getButton(page, 'Extra patrol').click();
  await page.getByRole('radio', { name: 'East round' }).click();
  await page.context().setGeolocation(AT_MAIN_GATE.geolocation);
  await getButton(page, 'Start patrol').click();
  await getButton(page, 'Check in').click();
  await expect(getText(page, 'Checked in at Main gate')).toBeVisible();
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText('Pump room');
  await getButton(page, 'Finish anyway').click();
  await expect(getText(page, 'Incomplete')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Steps' })).toContainText('—');
});
