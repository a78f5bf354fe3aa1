import { postOrder } from '../../support/modules/orders.js';
import { CHECKPOINTS, createTestRun } from '../../support/modules/patrols.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/fixtures.js';

test("a guard whose browser blocks location allows it, and checks in from the browser's position", async ({
  community,
  openApp,
  server,
}) => {
  const { run, path } = await createTestRun(community);
  const [{ lat, lng }] = CHECKPOINTS;
  const page = await openApp(community.guard, {
    path: `patrols/${run.id}`,
    geolocation: { latitude: lat, longitude: lng, accuracy: 5 },
  });
  await getButton(page, 'Start patrol').click();
  await expect(getText(page, 'EstateCrew needs your location')).toBeVisible();
  // Granting an empty list rejects every permission.
  await page.context().grantPermissions([], { origin: server.url });
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Allow it in the site settings')).toBeVisible();
  await page
    .context()
    .grantPermissions(['geolocation'], { origin: server.url });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Check in').click();
  await expect
    .poll(() => community.manager.get(path))
    .toMatchObject({ coveragePct: 25 });

  await page.goto('profile');
  await expect(getText(page, 'Allowed while using the app')).toBeVisible();
});

test('a new reminder raises a desktop notification, which opens its order', async ({
  community,
  openApp,
}) => {
  const { manager, technician } = community;
  const page = await openApp(technician);
  // Headless Chromium has no desktop to show a notification on.
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class extends EventTarget {
      static permission = 'default';
      static async requestPermission() {
        return (this.permission = 'granted');
      }
      constructor(title, { body }) {
        super();
        window.shownNotifications.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  });
  await page.reload();
  await openTab(page, 'Profile');
  await getButton(page, /^Notifications/).click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, /^Allowed$/)).toBeVisible();

  const order = await postOrder(manager, { assigneeId: technician.id });
  await expect
    .poll(() =>
      page.evaluate(() => window.shownNotifications.map(({ body }) => body)),
    )
    .toEqual([order.title]);
  await page.evaluate(() =>
    window.shownNotifications[0].dispatchEvent(new Event('click')),
  );
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
});

test('leaving a changed form asks first, and a saved one does not', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.manager);
  const nameInput = page.getByLabel('Community name');
  await getButton(page, 'All pages').click();
  await getButton(page, 'Community').click();
  await nameInput.fill('Riverside Court');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(nameInput).toHaveValue('Riverside Court');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'All pages')).toBeVisible();
  await expect(getText(page, 'Riverside Court')).toBeVisible();
});

test('a page that failed to download code reloads once the network returns', async ({
  community,
  openApp,
}) => {
  const { path } = await createTestRun(community);
  await community.guard.post(`${path}/start`);
  const page = await openApp(community.guard);
  const chunkPattern = '**/assets/home-*';
  await page.route(chunkPattern, route => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', request =>
      request.url().includes('/assets/home-'),
    ),
    page.reload(),
  ]);
  await setOffline(page, true);
  await expect(getButton(page, /^On patrol/)).toBeHidden();
  await page.unroute(chunkPattern);
  await setOffline(page, false);
  await expect(getButton(page, /^On patrol/)).toBeVisible();
});
