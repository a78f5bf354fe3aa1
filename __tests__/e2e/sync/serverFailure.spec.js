import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { createOrderInStatus } from '../../support/modules/orders.js';
import {
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';
import { navigateInPage } from '../support/tour.js';

/** Creates an order that was closed too long ago to be synced. */
const createOldOrder = (server, community, title) =>
  createOrderInStatus(community, 'Verified', {
    title,
    occurredAt: addMilliseconds(server.clock.getNow(), -60 * DAY_MS),
  });

/** Responds to the requests for `pathname` with status 500. Resolves to a function that ends this. */
async function failRequests(page, pathname) {
  const matchesPath = url => url.pathname === pathname;
  await page.route(matchesPath, route =>
    route.fulfill({
      status: 500,
      json: { error: { code: 'internal_error', message: 'injected failure' } },
    }),
  );
  return () => page.unroute(matchesPath);
}

test('a record and a list that the server fails to deliver load on a retry', async ({
  community,
  openApp,
  server,
}) => {
  const { id } = await createOldOrder(server, community, 'Broken valve');
  await createOldOrder(server, community, 'Loose tile');
  const page = await openApp(community.manager);
  await expect(page).toHaveTitle(/^Home/);

  const restoreRecord = await failRequests(page, `/orders/${id}`);
  await navigateInPage(page, `orders/${id}`);
  await expect(getText(page, 'This could not be loaded')).toBeVisible();
  await restoreRecord();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Broken valve')).toBeVisible();

  const restoreList = await failRequests(page, '/orders');
  await navigateInPage(page, 'orders?tab=all');
  await expect(
    getText(page, 'Older records could not be loaded.'),
  ).toBeVisible();
  await restoreList();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Loose tile')).toBeVisible();
});

test('screens show what needs a connection, and older records load when it returns', async ({
  community,
  openApp,
  server,
}) => {
  await createOldOrder(server, community, 'Loose tile');
  const page = await openApp(community.manager);
  await setOffline(page, true);
  await navigateInPage(page, 'settings');
  await expect(getText(page, /^This needs a connection/)).toBeVisible();
  await navigateInPage(page, 'orders?tab=all');
  await expect(getText(page, 'Older records need a connection.')).toBeVisible();
  await setOffline(page, false);
  await expect(getText(page, 'Loose tile')).toBeVisible();
});

test('the banner warns of stale records while the server fails to sync', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.manager);
  await expect(page).toHaveTitle(/^Home/);
  const restoreSync = await failRequests(page, '/sync');
  await navigateInPage(page, 'profile');
  await getButton(page, 'Sync now').click();
  const banner = getButton(page, 'Server problem · Not up to date');
  await expect(banner).toBeVisible();
  await restoreSync();
  await expect(banner).toBeHidden();
});

test('an app that is older than its server asks to be updated', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.clerk);
  await expect(page).toHaveTitle(/^Home/);
  await page.route(
    url => url.pathname === '/sync',
    (route, request) =>
      route.continue({
        headers: { ...request.headers(), 'x-app-version': '1' },
      }),
  );
  await page.reload();
  await expect(getText(page, 'Update the app')).toBeVisible();
  await getText(page, 'Update the app').click();
  await expect(page.getByRole('alert')).toContainText(
    'Your unsent work stays on this device.',
  );
});
