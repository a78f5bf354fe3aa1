import { test as baseTest, expect } from '@playwright/test';
import { Router } from 'express';
import { createWebConsole } from '../../../backend/routes/webConsole.js';
import { createDevRouter } from '../../../dev/routes.js';
import { startTestServer } from '../../support/server.js';
import { BUILDS } from './buildApp.js';

export { expect };
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESK_VIEWPORT = { width: 1280, height: 800 };

// Chromium itself logs each rejected or failed request, which tests provoke on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;
const isApiUrl = ({ pathname }) => !pathname.startsWith('/app');

// Every test downloads the whole app, whose compression takes as long as the test's requests.
function skipCompression(request, _response, next) {
  if (request.path.startsWith('/app/')) {
    delete request.headers['accept-encoding'];
  }
  next();
}

/** Runs in each document, and signs the profile in once. `storageState` would open a further page for that. */
function storeSession({ origin, session }) {
  if (window.origin === origin && !localStorage.getItem('test.hasStarted')) {
    localStorage.setItem('test.hasStarted', 'true');
    localStorage.setItem('estatecrew.session', JSON.stringify(session));
  }
}

export const test = baseTest.extend({
  /** A key of BUILDS: `test.use({ entry: 'dev' })`. */
  entry: ['production', { scope: 'worker', option: true }],

  server: [
    async ({ entry }, use) => {
      const webHandler = Router();
      const server = await startTestServer({ webHandler });
      webHandler.use(
        skipCompression,
        createDevRouter(server.passcodeConsole),
        createWebConsole(BUILDS[entry].outputDirectory),
      );
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  community: async ({ server }, use) => use(await server.createCommunity()),

  /** Opens the app in a new browser profile, signed in as `client` if given. A console error fails the test. */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const errors = [];
    await use(async (client, { path = '', ...contextOptions } = {}) => {
      const session = client && {
        accessToken: client.accessToken,
        user: client.user,
        signedInAt: server.clock.getNow(),
      };
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        viewport: PHONE_VIEWPORT,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      contexts.push(context);
      if (session) {
        await context.addInitScript(storeSession, {
          origin: server.url,
          session,
        });
      }
      context.on('weberror', webError => errors.push(webError.error().stack));
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    server.clock.reset();
    expect(errors).toEqual([]);
  },
});

/** Waits until the app has loaded the code of every screen. */
export const waitForScreens = page =>
  page.locator('body[data-screens-loaded]').waitFor();

/** Airplane mode. It first lets the app finish loading its screens. */
export async function setOffline(page, isOffline) {
  if (isOffline) {
    await waitForScreens(page);
  }
  await page.context().setOffline(isOffline);
}

/** Cuts or restores the API alone, so that the page itself can be reloaded. */
export async function setServerReachable(page, isReachable) {
  await (isReachable
    ? page.context().unroute(isApiUrl)
    : page.context().route(isApiUrl, route => route.abort()));
  await page.evaluate(
    name => window.dispatchEvent(new Event(name)),
    isReachable ? 'online' : 'offline',
  );
}

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens below the top one stay in the page, so text is matched among visible elements. */
export const getText = (scope, text) =>
  scope
    .getByText(text)
    .and(scope.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('button', { name }).first().click();

export const getPageTabs = page => page.getByRole('tablist', { name: 'Pages' });

/** At a desk, opens the tab `tabName` of the sidebar entry `groupName`. */
export async function openDeskPage(page, groupName, tabName) {
  await openTab(page, groupName);
  await getPageTabs(page).getByRole('tab', { name: tabName }).click();
}

/** Clicks `button` and selects `buffers` in its file dialog. */
export async function chooseFiles(
  button,
  buffers,
  { name = 'photo.jpg', mimeType = 'image/jpeg' } = {},
) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles(buffers.map(buffer => ({ name, mimeType, buffer })));
}
