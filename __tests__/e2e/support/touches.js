import { setTimeout } from 'node:timers/promises';

/** Waits until `locator` receives input, and returns its center. */
export async function getTouchPoint(locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches each of `points`, `intervalMs` apart, without waiting for the page. The context needs `hasTouch`. */
export async function touchPoints(page, points, intervalMs) {
  const taps = [];
  for (const { x, y } of points) {
    await setTimeout(taps.length > 0 ? intervalMs : 0);
    taps.push(page.touchscreen.tap(x, y));
  }
  await Promise.all(taps);
}
