import {
  CHECKPOINTS,
  createTestRoute,
  listRuns,
} from '../../support/modules/patrols.js';
import {
  buildFourOnTwoOff,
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
import { startTapCounter } from '../support/tapCounter.js';

const TODAY = '2027-03-10';

async function createCommunity(server, time) {
  server.clock.setNow(`${TODAY}T${time}:00.000Z`);
  return server.createCommunity();
}

test('a sick night guard is covered in 4 taps, the cover walks the 03:00 round, and nobody is blamed', async ({
  server,
  openApp,
}) => {
  const community = await createCommunity(server, '17:00');
  const { manager, guard, secondGuard } = community;
  const { day, night } = await createTestShifts(community);
  await createTestRota(
    community,
    guard,
    '2027-03-08',
    buildFourOnTwoOff(night),
  );
  await createTestRota(
    community,
    secondGuard,
    '2027-03-06',
    buildFourOnTwoOff(day),
  );
  await createTestRoute(community, {
    times: ['03:00'],
    guardIds: [guard.id],
    checkpoints: [CHECKPOINTS[0]],
  });
  const { id: taskId } = await manager.post('/check-tasks', {
    templateId: (await manager.get('/templates')).find(
      ({ kind }) => kind === 'quality',
    ).id,
    areaId: (await manager.post('/areas', { name: 'Gatehouse' })).id,
    assigneeId: guard.id,
    dueDate: TODAY,
  });
  const readHolderIds = async () => [
    ...(await listRuns(manager))[0].rosteredGuardIds,
    (await manager.get(`/check-tasks/${taskId}`)).assigneeId,
  ];

  const page = await openApp(manager, { path: 'rota' });
  async function coverShift() {
    await getButton(page, 'Daniel Okafor, Wed 10 Mar: Night').click();
    await page.getByRole('radio', { name: 'Sick' }).click();
    await expect(getText(page, 'Night, 1 patrol, 1 check')).toBeVisible();
    await page.getByRole('radio', { name: 'Tomas Novak' }).click();
    await getButton(page, 'Save').click();
    await expect(
      getButton(page, /^Tomas Novak, Wed 10 Mar: Night/),
    ).toBeVisible();
  }
  const getTapCount = await startTapCounter(page);
  await coverShift();
  expect(await getTapCount()).toBe(4);
  await expect.poll(readHolderIds).toEqual([secondGuard.id, secondGuard.id]);
  await getButton(page, /^Daniel Okafor, Wed 10 Mar: Sick/).click();
  await getButton(page, 'Undo').click();
  await expect.poll(readHolderIds).toEqual([guard.id, guard.id]);
  await setOffline(page, true);
  await coverShift();
  await setOffline(page, false);
  await expect.poll(readHolderIds).toEqual([secondGuard.id, secondGuard.id]);

  server.clock.setNow('2027-03-11T02:50:00.000Z');
  const phone = await openApp(secondGuard, {
    permissions: ['geolocation'],
    geolocation: {
      latitude: CHECKPOINTS[0].lat,
      longitude: CHECKPOINTS[0].lng,
      accuracy: 8,
    },
  });
  await expect(getText(phone, 'Night round, 03:00')).toBeVisible();
  await expect(getText(phone, 'until 07:00')).toHaveText([
    'Security guard · Night until 07:00',
    'Security guard · until 07:00',
  ]);
  await getButton(
    phone.getByRole('group', { name: 'Night round, 03:00' }),
    'Start',
  ).click();
  await getButton(phone, 'Check in').click();
  await expect(getText(phone, 'Checked in at Main gate')).toBeVisible();
  await getButton(phone, 'Finish').click();
  await expect
    .poll(() => listRuns(manager, 'view=history'))
    .toMatchObject([
      { status: 'done', guardId: secondGuard.id, coveragePct: 100 },
    ]);
  server.clock.setNow('2027-03-11T09:00:00.000Z');
  expect(
    (await manager.get(`/reports/patrols?from=${TODAY}&to=2027-03-11`)).total,
  ).toMatchObject({ done: 1, missed: 0 });
});

test('a manager builds a rota at a desk, and sees who is on duty and which round has nobody', async ({
  server,
  openApp,
}) => {
  const community = await createCommunity(server, '10:00');
  const { manager, guard, secondGuard } = community;
  await createTestRoute(community, {
    times: ['03:00'],
    weekdays: [4],
    guardIds: [guard.id],
  });
  const order = await manager.post('/orders', {
    type: 'repair',
    title: 'Leak',
    priority: 'low',
  });
  const page = await openApp(manager, { viewport: DESK_VIEWPORT });
  await expect(getButton(page, /Today's patrols/)).toBeVisible();
  await expect(getText(page, 'On duty now')).toBeHidden();

  await openDeskPage(page, 'Shifts', 'Shifts');
  await getButton(page, 'New shift').click();
  await page.getByLabel('Shift name').fill('Day');
  await page.getByLabel('Starts').fill('7:00');
  await page.getByLabel('Ends').fill('1900');
  await getButton(page, 'Save').click();
  await openDeskPage(page, 'Shifts', 'Rota');
  await getButton(page, 'Cycle of Wei Zhang').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Wei Zhang, Sat 13 Mar: Off')).toBeVisible();
  await getButton(page, 'Cycle of Daniel Okafor').click();
  await page.getByRole('radio', { name: 'Four on, two off' }).click();
  await getButton(page, 'Day 2: Day').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Next week').click();
  await expect(getButton(page, 'Daniel Okafor, Tue 16 Mar: Day')).toBeVisible();
  await expect(getButton(page, 'Daniel Okafor, Wed 17 Mar: Off')).toBeVisible();

  await openTab(page, 'Home');
  await expect(getButton(page, 'Call Wei Zhang')).toBeVisible();
  await openTab(page, 'Supervision');
  await expect(
    getText(page, 'Nobody on duty for the 03:00 round'),
  ).toBeVisible();
  await getButton(page, 'Find cover').click();
  await page.getByRole('radio', { name: 'Tomas Novak' }).click();
  await expect(getText(page, 'Nobody on duty for')).toBeHidden();
  await expect.poll(() => listRuns(secondGuard)).toHaveLength(1);

  await createTestRota(community, community.technician, TODAY, [null]);
  await page.goto(`orders/${order.id}`);
  await getButton(page, 'Assign').click();
  await expect(page.getByRole('radio').first()).toContainText(
    /Wei Zhang.*On duty/,
  );
  await expect(page.getByRole('radio').nth(2)).toContainText(
    /Marco Silva.*Off duty/,
  );
});
