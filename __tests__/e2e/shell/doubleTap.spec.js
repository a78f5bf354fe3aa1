import { commands } from '@estatecrew/domain/registry.js';
import { expect, test, waitForScreens } from '../support/fixtures.js';
import { getTouchPoint, touchPoints } from '../support/touches.js';
import { DOUBLE_TAP_CASES } from './doubleTapCases.js';

const DOUBLE_TAP_INTERVAL_MS = 200;
const ID_PATTERN = /[0-9a-f-]{36}/;
const TRACKER_PATH_PATTERN = /\/(track-points|steps)$/;

/** Lists the text of each control that receives a click from now on. */
const recordClicks = page =>
  page.evaluateHandle(() => {
    const texts = [];
    const recordClick = ({ target }) => {
      const control = target.closest('button, input, textarea, [role=radio]');
      texts.push(...(control ? [control.textContent] : []));
    };
    window.addEventListener('click', recordClick, true);
    return texts;
  });

/** The name of the command that `request` sends, or the kind of its order event. */
function getActionName(request) {
  const route = new URL(request.url()).pathname.replace(ID_PATTERN, ':id');
  const name = Object.values(commands).find(
    ({ method, path }) =>
      path === route && method === request.method().toLowerCase(),
  )?.name;
  return name === 'addOrderEvent' ? request.postDataJSON().kind : name;
}

/** Returns the `doubleTap` of doubleTapCases.js, which asserts that one control was pressed, and what it sent. */
function createDoubleTap(page) {
  const requestsByKey = new Map();
  page.on('request', request => {
    const key = request.headers()['idempotency-key'];
    if (key && !TRACKER_PATH_PATTERN.test(request.url())) {
      requestsByKey.set(key, request);
    }
  });
  return async (locator, actionName, requestCount = 1) => {
    const point = await getTouchPoint(locator);
    const clicks = await recordClicks(page);
    requestsByKey.clear();
    await touchPoints(page, [point, point], DOUBLE_TAP_INTERVAL_MS);
    await expect
      .poll(() => requestsByKey.size, `${locator}`)
      .toBe(requestCount);
    for (const request of requestsByKey.values()) {
      expect(getActionName(request), `${locator}`).toBe(actionName);
      expect((await request.response()).ok(), `${locator}`).toBe(true);
    }
    expect(await clicks.jsonValue(), `${locator}`).toHaveLength(1);
    expect(requestsByKey.size, `${locator}`).toBe(requestCount);
  };
}

for (const [title, runCase] of Object.entries(DOUBLE_TAP_CASES)) {
  test(`a double tap acts once: ${title}`, async ({
    server,
    community,
    openApp,
  }) => {
    async function openTouchApp(client, path, options) {
      const page = await openApp(client, { hasTouch: true, path, ...options });
      await waitForScreens(page);
      return { page, doubleTap: createDoubleTap(page) };
    }
    await runCase({ ...community, server }, openTouchApp);
  });
}

test('answers to a checklist 50 ms apart all count', async ({
  community: { manager, technician },
  openApp,
}) => {
  const { id: templateId } = await manager.post('/templates', {
    kind: 'equipment-inspection',
    name: 'Doors',
    items: ['North', 'South'].map(label => ({ label, answer: 'passfail' })),
  });
  const { id } = await manager.post('/check-tasks', { templateId });
  const page = await openApp(technician, {
    hasTouch: true,
    path: `checks/${id}`,
  });
  const passOptions = page.getByRole('radio', { name: 'Pass' });
  const points = [
    await getTouchPoint(passOptions.first()),
    await getTouchPoint(passOptions.last()),
  ];
  const clicks = await recordClicks(page);
  await touchPoints(page, [points[0], ...points], 50);
  await expect(
    page.getByRole('radio', { name: 'Pass', checked: true }),
  ).toHaveCount(2);
  expect(await clicks.jsonValue()).toHaveLength(3);
});
