import { DAY_MS } from '@estatecrew/domain/core/time.js';
import {
  createTestRoute,
  createTestSchedule,
  editTestRoute,
  getLocation,
  listRuns,
} from '../../support/modules/patrols.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  openTab,
  PHONE_VIEWPORT,
  test,
} from '../support/fixtures.js';
import {
  chooseFilter,
  expectRows,
  getRows,
  sortByColumn,
} from '../support/tables.js';

test('missed runs stay on the board until they are reviewed, from the history table or all at once', async ({
  server,
  openApp,
}) => {
  const { manager, guard } = await createTestSchedule(server, ['22:00']);
  const path = `/patrol-runs/${(await listRuns(guard))[0].id}`;
  await guard.post(`${path}/start`);
  await guard.post(`${path}/finish`);
  server.clock.advance(4 * DAY_MS);
  const listNotes = async () =>
    (await listRuns(manager, 'view=history')).map(({ review }) => review?.note);

  const page = await openApp(manager, {
    path: 'patrols?tab=history',
    viewport: DESK_VIEWPORT,
  });
  await expectRows(page, ['10 Jan', '9 Jan', '8 Jan', '7 Jan']);
  await sortByColumn(page, 'Scheduled');
  await expectRows(page, [
    '7 Jan.*Incomplete',
    '8 Jan.*Tomas Novak',
    '9 Jan',
    '10 Jan',
  ]);
  await getRows(page).first().click();
  await expect(
    page.getByRole('region', { name: 'Patrol details' }),
  ).toContainText('Skipped');
  await getRows(page).nth(2).getByRole('checkbox').click();
  await getRows(page).nth(3).getByRole('checkbox').click();
  await getButton(page, 'Mark as reviewed').first().click();
  await page.getByLabel('Note').fill('Storm');
  await getButton(page, 'Save').click();
  await expect
    .poll(listNotes)
    .toEqual([undefined, undefined, 'Storm', 'Storm']);
  await chooseFilter(page, 'Status', 'Incomplete');
  await expectRows(page, ['7 Jan']);

  await openTab(page, 'Supervision');
  await page.setViewportSize(PHONE_VIEWPORT);
  await getButton(page, 'Review all').click();
  await getButton(page, 'Save').click();
  await expect.poll(listNotes).toEqual([null, null, 'Storm', 'Storm']);
});

test("the route editor shows a colleague's new checkpoint, and Reapply keeps it", async ({
  community,
  openApp,
}) => {
  const route = await createTestRoute(community);
  const page = await openApp(community.manager, {
    path: `route-editor/${route.id}`,
  });
  await getButton(page, 'Move Bicycle shed up').click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await editTestRoute(community, route, {
    name: 'Long round',
    checkpoints: [...route.checkpoints, { name: 'Roof', ...getLocation(900) }],
  });
  await expect(getText(page, 'Long round')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, /Car park ramp, Roof/)).toBeVisible();
  await getButton(page, 'Reapply').click();
  await expect
    .poll(() => community.manager.get(`/routes/${route.id}`))
    .toMatchObject({
      name: 'Long round',
      weekdays: [1, 2, 3, 4, 5, 6],
      checkpoints: [
        'Bicycle shed',
        'Main gate',
        'Waste room',
        'Car park ramp',
        'Roof',
      ].map(name => ({ name })),
    });
});
