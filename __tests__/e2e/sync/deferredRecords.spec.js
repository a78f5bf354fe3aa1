import { createBilledUnits } from '../../support/modules/largeCommunity.js';
import { postOrder } from '../../support/modules/orders.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  openTab,
  setServerReachable,
  test,
  waitForScreens,
} from '../support/fixtures.js';

/** Runs in the page. It delays the result of each storage read that holds bills until `window.releaseBills()`. */
function delayBillReads() {
  const release = new Promise(resolve => {
    window.releaseBills = resolve;
  });
  const { prototype } = window.IDBObjectStore;
  const { get } = prototype;
  prototype.get = function getWithDelay(key) {
    const request = get.call(this, key);
    request.addEventListener('success', event => {
      if (event.isTrusted && /^{"entity":"bills"/.test(request.result)) {
        event.stopImmediatePropagation();
        release.then(() => request.dispatchEvent(new Event('success')));
      }
    });
    return request;
  };
}

test('Home and orders open while cached bills are loading, and a fee screen waits for them', async ({
  community: { manager },
  openApp,
}) => {
  await createBilledUnits(manager, 1100);
  await postOrder(manager);
  const page = await openApp(manager, { viewport: DESK_VIEWPORT });
  await waitForScreens(page);
  await setServerReachable(page, false);
  await page.addInitScript(delayBillReads);
  await page.reload();

  await expect(getButton(page, 'New order').first()).toBeVisible();
  await openTab(page, /orders/i);
  await expect(getText(page, 'Leak')).toBeVisible();
  await openTab(page, /Fees/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.evaluate(() => window.releaseBills());
  await expect(getText(page, /^1,?100 rows/)).toBeVisible();
});
