import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { createJpeg } from '../../support/apiClient.js';
import {
  CHECKPOINTS,
  createTestRoute,
  createTestRun,
  editTestRoute,
  getLocation,
} from '../../support/modules/patrols.js';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  openTab,
  setServerReachable,
  test,
} from '../support/fixtures.js';
import { getGroup } from '../support/locators.js';
import { startTapCounter } from '../support/tapCounter.js';

test.use({ entry: 'dev' });

async function chooseDevSetting(page, name, choice) {
  await getButton(page, 'Dev panel').click();
  await page
    .getByRole('radiogroup', { name })
    .getByRole('radio', { name: choice })
    .click();
  await getButton(page, 'Close').click();
}

async function jumpTo(page, name, distanceM) {
  await getButton(page, 'Dev panel').click();
  await page.getByRole('radio', { name }).click();
  await page.getByLabel('Distance from it').fill(String(distanceM));
  await getButton(page, 'Jump').click();
}

async function startPatrol(page) {
  await getButton(page, /Today's patrols/).click();
  await getButton(page, 'Start patrol').click();
}

/** Moves with the dev panel's button `name`, and lets `seconds` pass on the page and the server. */
async function travelRoute(page, server, name, seconds) {
  await getButton(page, 'Dev panel').click();
  await getButton(page, name).click();
  await page.clock.runFor(seconds * 1000);
  server.clock.advance(seconds * 1000);
}

async function openOffline(openApp, client) {
  const page = await openApp(client);
  await page.clock.install();
  await page.reload();
  await expect(getButton(page, /Today's patrols/)).toContainText('1');
  await chooseDevSetting(page, 'Network', 'Airplane mode');
  return page;
}

test('acceptance check 5: a check-in is rejected at 200 m and succeeds at 10 m', async ({
  community,
  openApp,
}) => {
  const { path } = await createTestRun(community);
  const page = await openApp(community.guard);
  const getTapCount = await startTapCounter(page);
  await startPatrol(page);
  await expect(getText(page, /^Started/)).toBeVisible();
  expect(await getTapCount()).toBe(2);

  await jumpTo(page, 'Main gate', 200);
  await getButton(page, 'Check in').click();
  await expect(getText(page, 'Move closer to the checkpoint')).toBeVisible();
  await jumpTo(page, 'Main gate', 10);
  await expect(getText(page, '10 m · in range')).toBeVisible();
  await getButton(page, 'Check in').click();
  await expect(getGroup(page, 'Coverage')).toContainText('25%');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await jumpTo(page, 'Waste room', 10);
  const getHomeTapCount = await startTapCounter(page);
  await getButton(page, 'Check in').click();
  await expect(getText(page, 'Checked in at Waste room')).toBeVisible();
  expect(await getHomeTapCount()).toBe(1);
  await expect
    .poll(() => community.manager.get(path))
    .toMatchObject({ coveragePct: 50 });
});

test('acceptance check 7: without location permission the run stays scheduled', async ({
  community,
  openApp,
}) => {
  const { path } = await createTestRun(community);
  const page = await openApp(community.guard);
  await chooseDevSetting(page, 'Location permission', 'Denied');
  await startPatrol(page);
  await expect(getText(page, 'EstateCrew needs your location')).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getText(page, 'Scheduled')).toBeVisible();
  expect((await community.manager.get(path)).status).toBe('scheduled');

  await chooseDevSetting(page, 'Location permission', 'While using');
  await getButton(page, 'Start patrol').click();
  await expect(
    getText(page, 'Tracking pauses in the background'),
  ).toBeVisible();
});

test('a round walked offline, with a reload and an issue, arrives complete two hours later', async ({
  server,
  community,
  openApp,
}) => {
  const { path } = await createTestRun(community, {
    checkpoints: [
      CHECKPOINTS[0],
      { name: 'Pump room', ...getLocation(126), isIndoor: true },
    ],
  });
  const page = await openOffline(openApp, community.guard);
  await jumpTo(page, 'Main gate', 0);
  await startPatrol(page);
  await getButton(page, 'Check in').click();
  await chooseFiles(getButton(page, 'Add photo'), [await createJpeg()]);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await travelRoute(page, server, 'Walk the route', 85);
  await jumpTo(page, 'Pump room', 0);
  await expect(getText(page, '4 unsynced items')).toBeVisible();

  await page.reload();
  await expect(getGroup(page, 'Distance')).toContainText(/1\d\d m/);
  await getButton(page, 'Check in').click();
  await getButton(page, 'Simulate scanning Pump room').click();
  await expect(getGroup(page, 'Coverage')).toContainText('100%');
  await getButton(page, 'Report issue').click();
  await page.getByLabel('Title').fill('Water on the floor');
  await chooseFiles(getButton(page, 'Add photos'), [await createJpeg()]);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Finish').click();
  // Start, two check-ins, a photo, the order, Finish, and one item for all of the track.
  await expect(getText(page, '7 unsynced items')).toBeVisible();

  await page.clock.fastForward(2 * HOUR_MS);
  server.clock.advance(2 * HOUR_MS);
  expect((await community.manager.get(path)).status).toBe('missed');
  await chooseDevSetting(page, 'Network', 'Connected');
  await expect(getText(page, 'unsynced')).toBeHidden();
  const run = await community.manager.get(path);
  expect(run).toMatchObject({
    status: 'done',
    coveragePct: 100,
    flagged: false,
    gaps: [],
  });
  expect(run.distanceM).toBeGreaterThan(110);
  expect(run.steps).toBeGreaterThan(150);

  const desk = await openApp(community.manager, { path: `patrols/${run.id}` });
  await expect(getText(desk, /^Started .* received/)).toBeVisible();
  await expect(getButton(desk, 'Photo 1 of 1')).toBeVisible();
  await getButton(desk, /Water on the floor/).click();
  await expect(
    getText(desk, 'From patrol: Night round · Pump room'),
  ).toBeVisible();
  await expect(getButton(desk, 'Photo 1 of 1').first()).toBeVisible();
});

test('the Scan tab checks in at a label, and the site plan shows without the server', async ({
  community,
  openApp,
}) => {
  const { manager, guard } = community;
  const { path } = await createTestRun(community, {
    checkpoints: [{ ...CHECKPOINTS[0], isIndoor: true }, CHECKPOINTS[1]],
  });
  await manager.post('/site-plans', {
    photoKey: await manager.uploadPhoto(),
    aspectRatio: 1.5,
    anchors: [0, 1].map(x => ({ x, y: x, ...getLocation(300 * x, 200 * x) })),
  });
  const page = await openApp(guard);
  const sitePlan = page.locator('img[src^="data:image/jpeg"]');
  await jumpTo(page, 'Main gate', 0);
  await startPatrol(page);
  await expect(sitePlan).toBeAttached();
  await page.goto('');
  await openTab(page, 'Scan');
  await getButton(page, 'Simulate scanning Main gate').click();
  await expect(getGroup(page, 'Coverage')).toContainText('50%');
  await expect
    .poll(() => manager.get(path))
    .toMatchObject({ checkIns: [{ isByLabel: true }] });

  await setServerReachable(page, false);
  await page.reload();
  await expect(sitePlan).toBeAttached();
});

test("a guard's extra round exists once it starts, and a rejected check-in names its cause", async ({
  community,
  openApp,
}) => {
  const { manager, guard, secondGuard } = community;
  const route = await createTestRoute(community, {
    guardIds: [secondGuard.id],
  });
  const page = await openApp(guard, { path: 'patrols' });
  await expect(getText(page, 'You are not on a patrol route')).toBeVisible();
  await editTestRoute(community, route, { guardIds: [guard.id] });
  await getButton(page, 'Extra patrol').click();
  await page.getByRole('radio', { name: route.name }).click();
  expect(await manager.get('/patrol-runs')).toEqual([]);
  await getButton(page, 'Start patrol').click();
  await expect
    .poll(() => manager.get('/patrol-runs'))
    .toMatchObject([{ status: 'active' }]);

  await chooseDevSetting(page, 'Accuracy', '80 m');
  await jumpTo(page, 'Main gate', 0);
  await getButton(page, 'Check in').click();
  await expect(
    getText(page, /Move closer to the checkpoint.*only 80 m/),
  ).toBeVisible();

  const secondDevice = await openApp(guard);
  await getButton(secondDevice, 'Continue patrol').click();
  await getButton(secondDevice, 'Check in').click();
  await expect(
    getText(secondDevice, 'Tap “Record on this device” first'),
  ).toBeVisible();
});
