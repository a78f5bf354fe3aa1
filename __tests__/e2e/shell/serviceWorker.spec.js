import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createWebConsole } from '../../../backend/routes/webConsole.js';
import { postOrder } from '../../support/modules/orders.js';
import { startTestServer } from '../../support/server.js';
import { BUILDS } from '../support/buildApp.js';
import {
  test as baseTest,
  expect,
  getButton,
  getText,
  openTab,
} from '../support/fixtures.js';

const RELEASE_PREFIX = 'next-';

// This file's server has its own copy of the build, which a test may replace.
const test = baseTest.extend({
  server: [
    async ({ entry }, use) => {
      const buildDirectory = await mkdtemp(path.join(tmpdir(), 'estatecrew-'));
      await cp(BUILDS[entry].outputDirectory, buildDirectory, {
        recursive: true,
      });
      const server = await startTestServer({
        webHandler: createWebConsole(buildDirectory),
      });
      await use({ ...server, buildDirectory });
      await server.close();
      await rm(buildDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

/** Turns the build into another release, in which every script has a new name. */
async function deployRelease(buildDirectory) {
  const scriptNames = (
    await readdir(path.join(buildDirectory, 'assets'))
  ).filter(name => name.endsWith('.js'));
  const renameScripts = text =>
    text.replace(new RegExp(scriptNames.join('|'), 'g'), `${RELEASE_PREFIX}$&`);
  for (const name of [
    'index.html',
    'sw.js',
    ...scriptNames.map(scriptName => `assets/${scriptName}`),
  ]) {
    const text = await readFile(path.join(buildDirectory, name), 'utf8');
    await rm(path.join(buildDirectory, name));
    await writeFile(
      path.join(buildDirectory, renameScripts(name)),
      renameScripts(text).replaceAll('revision:"', `$&${RELEASE_PREFIX}`),
    );
  }
}

async function openControlledApp(openApp, client) {
  const page = await openApp(client, { serviceWorkers: 'allow' });
  await expect(getButton(page, 'New order')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  return page;
}

const getEntryUrl = page =>
  page.locator('script[type="module"]').getAttribute('src');

test('after one visit the app opens with no network, from a cache that holds only the build', async ({
  community: { manager },
  openApp,
}) => {
  const order = await postOrder(manager, { title: 'Gate stuck' });
  const firstPage = await openControlledApp(openApp, manager);
  await expect(getText(firstPage, 'A new version')).toBeHidden();
  const context = firstPage.context();
  await context.setOffline(true);
  await firstPage.reload();
  await expect(getButton(firstPage, 'New order')).toBeVisible();
  await firstPage.close();

  const page = await context.newPage();
  const response = await page.goto(`orders/${order.id}`);
  expect(response.fromServiceWorker()).toBe(true);
  expect(response.headers()['content-security-policy']).toContain(
    "default-src 'none'",
  );
  await expect(getText(page, 'Gate stuck')).toBeVisible();
  await expect(getText(page, 'Offline')).toBeVisible();

  const cachedPaths = await page.evaluate(async () => {
    const { caches } = window;
    const requests = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(
    cachedPaths.filter(name => !name.startsWith('/app/assets/')).sort(),
  ).toEqual(['/app/icon.svg', '/app/index.html']);
});

test('a release waits for the last tab to reload, and open tabs keep their input and files', async ({
  server,
  community: { manager },
  openApp,
}) => {
  const formPage = await openControlledApp(openApp, manager);
  const previousEntryUrl = await getEntryUrl(formPage);
  await getButton(formPage, /^New order/i).click();
  const titleField = formPage.getByRole('textbox', { name: /^Title/ });
  await titleField.fill('Half typed');

  await deployRelease(server.buildDirectory);
  await formPage.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  await expect(getText(formPage, 'A new version is ready')).toBeVisible();
  const otherPage = await formPage.context().newPage();
  await otherPage.goto('');
  await openTab(otherPage, 'Orders');
  await expect(otherPage.getByRole('searchbox')).toBeVisible();
  expect(await getEntryUrl(otherPage)).toBe(previousEntryUrl);
  expect((await fetch(server.url + previousEntryUrl)).ok).toBe(false);
  await expect(titleField).toHaveValue('Half typed');

  await otherPage.close();
  await formPage.reload();
  await expect(titleField).toHaveValue('Half typed');
  expect(await getEntryUrl(formPage)).toContain(RELEASE_PREFIX);
});
