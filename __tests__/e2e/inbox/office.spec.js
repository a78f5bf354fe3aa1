import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import decodeQr from 'qr/decode.js';
import sharp from 'sharp';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import { createTestReport, readPage } from '../../support/modules/inbox.js';
import { postOrder } from '../../support/modules/orders.js';
import { fillField, getSheetButton } from '../shell/doubleTaps/controls.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  test,
} from '../support/fixtures.js';
import { getPrintedPage } from '../support/locators.js';

test.use({ entry: 'dev' });

test("a manager prints and revokes a poster, declines a report that waited, and shares a caller's link", async ({
  community: { manager },
  server,
  openApp,
}) => {
  server.clock.advance(-3 * HOUR_MS);
  const { trackingPath } = await createTestReport(manager, {
    description: 'Street light',
  });
  server.clock.reset();
  await createTestReport(manager, { description: 'Recent report' });
  const order = await postOrder(manager, { residentName: 'Mr Wu' });
  const page = await openApp(manager, { path: 'posters' });
  await getButton(page, "Office's phone").click();
  await fillField(page, "Office's phone", '555 0100');
  await getSheetButton(page, 'Save').click();
  await getButton(page, 'New poster').click();
  await getSheetButton(page, 'Create poster').click();
  await getButton(page, 'Print poster').click();
  await expect(getPrintedPage(page)).toContainText('555 0100');
  const svg = await getPrintedPage(page)
    .locator('svg')
    .evaluate(({ outerHTML }) => outerHTML);
  const { data, info } = await sharp(Buffer.from(svg), { density: 600 })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const url = decodeQr({ ...info, data });
  expect((await fetch(url)).status).toBe(200);
  await getButton(page, 'Revoke').click();
  await getSheetButton(page, 'Revoke').click();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);

  await page.goto('supervision');
  await expect(getText(page, /Waiting 3 h/)).toBeVisible();
  await expect(getText(page, 'Recent report')).toHaveCount(0);
  await getText(page, 'Street light').click();
  await getButton(page, 'Decline').click();
  await fillField(page, 'Reason for the resident', 'It belongs to the city');
  await getSheetButton(page, 'Decline').click();
  await expect
    .poll(() => readPage(server, trackingPath))
    .toContain('It belongs to the city');

  await page.goto(`orders/${order.id}`);
  await getButton(page, 'Keep the caller informed').click();
  await getSheetButton(page, /^Tracking link/).click();
  const trackingUrl = await getText(page, /\/t\//).textContent();
  expect(await (await fetch(trackingUrl)).text()).toContain(order.number);
});

test('finance sees the count, mails demand notices and prints the rest, and the dev panel shows the mail', async ({
  community: { manager, accountant },
  openApp,
}) => {
  for (const fields of [
    { ownerName: 'Ana Ruiz', ownerEmail: 'ana@example.com' },
    { ownerName: 'Ben Ito' },
  ]) {
    const unit = await createTestUnit(manager, fields);
    await createTestBill(manager, { unitId: unit.id, period: '2020-01' });
  }
  const page = await openApp(accountant, {
    path: 'collection',
    viewport: DESK_VIEWPORT,
  });
  await getButton(page, 'Send notices').click();
  await expect(page.getByRole('dialog')).toContainText(
    /1 resident will be mailed.\s+1 has no e-mail address/,
  );
  await getSheetButton(page, 'Send 1 message').click();
  await expect(getText(page, '1 of 2 mailed')).toBeVisible();
  await expect(getText(page, /^(Mailed|No address)$/)).toHaveCount(2);
  await getButton(page, 'Print the 1 not mailed').click();
  await expect(getPrintedPage(page)).toContainText('Ben Ito');
  await expect(getPrintedPage(page)).not.toContainText('Ana');

  await getButton(page, 'Dev panel').click();
  const popup = page.context().waitForEvent('page');
  await getSheetButton(page, /Demand notice.*ana@example.com/).click();
  await expect((await popup).locator('body')).toContainText(
    /Ana Ruiz.*\$500.00/s,
  );
});
