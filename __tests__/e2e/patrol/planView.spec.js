import { createTestRoute } from '../../support/modules/patrols.js';
import { expect, getButton, test } from '../support/fixtures.js';

test('the map pans by a drag, zooms by a pinch and picks a point by a tap', async ({
  community,
  openApp,
}) => {
  const route = await createTestRoute(community);
  const page = await openApp(community.manager, {
    path: `route-editor/${route.id}`,
    hasTouch: true,
  });
  const map = page.getByRole('img', { name: 'Map of the route' });
  await map.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await map.boundingBox();
  const center = { x: x + width / 2, y: y + height / 2 };
  const getMarkerX = async label =>
    (await map.getByText(label, { exact: true }).boundingBox()).x;
  const getMarkerDistance = async () =>
    (await getMarkerX('2')) - (await getMarkerX('1'));
  const session = await page.context().newCDPSession(page);

  /** Each step lists the fingers' horizontal offsets from the map's center. */
  async function dispatchTouches(steps) {
    for (const [index, offsets] of steps.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: offsets.map(offset => ({
          ...center,
          x: center.x + offset,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  const initialX = await getMarkerX('1');
  const initialDistance = await getMarkerDistance();
  await dispatchTouches([[0], [20], [40], [60], [80]]);
  await expect.poll(() => getMarkerX('1')).toBeGreaterThan(initialX + 30);
  expect(await getMarkerDistance()).toBeCloseTo(initialDistance, 0);

  await dispatchTouches([20, 40, 60, 80, 100].map(offset => [-offset, offset]));
  await expect.poll(getMarkerDistance).toBeGreaterThan(initialDistance * 1.2);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.touchscreen.tap(center.x, center.y);
  await page.getByLabel('Checkpoint name').fill('Pump room');
  await getButton(page, 'Done').click();
  await expect
    .poll(async () => Math.abs((await getMarkerX('5')) - center.x))
    .toBeLessThan(15);
});
