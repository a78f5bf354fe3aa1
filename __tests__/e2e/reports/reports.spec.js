import AxeBuilder from '@axe-core/playwright';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import {
  createOrderInStatus,
  postOrder,
} from '../../support/modules/orders.js';
import {
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';

async function expectNoAxeViolations(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('a manager reads last month, opens the records behind a figure, and prints the report', async ({
  server,
  openApp,
}) => {
  server.clock.setNow('2026-04-10T09:00:00.000Z');
  const community = await server.createCommunity();
  const { manager, clerk } = community;
  const occurredAt = '2026-03-12T09:00:00.000Z';
  const area = await manager.post('/areas', { name: 'Gate <b>East</b>' });
  await createOrderInStatus(community, 'Verified', { occurredAt });
  await postOrder(clerk, { title: 'Gate jams', areaId: area.id, occurredAt });
  const bill = await createTestBill(manager, { period: '2026-03' });
  await sendPayment(clerk, bill, 20000, { occurredAt });

  const page = await openApp(manager);
  await getButton(page, 'Reports').click();
  await expect(getText(page, 'No orders in this period')).toBeVisible();
  await getButton(page, 'Period: This month').click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page).toHaveURL(/from=2026-03-01&to=2026-03-31/);
  await expect(getButton(page, /^On-time rate 50%$/i)).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, /^Late 1$/i).click();
  await expect(getText(page, 'Gate jams')).toBeVisible();
  await expect(getText(page, 'Leak')).toHaveCount(0);
  await expectNoAxeViolations(page);
  await getText(page, 'Gate jams').click();
  await expect(getText(page, 'Timeline')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/reports\/orders\/late/);
  await page.goBack();

  await page.getByRole('tab', { name: 'Fees' }).click();
  await expect(page).toHaveURL(/section=fees/);
  await page.reload();
  await expect(getButton(page, /^Collection rate 40%$/i)).toBeVisible();
  await getButton(page, 'Tower 3, Collected: $200.00').click();
  await expect(getButton(page, /Property fee.*\$200\.00/)).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Print monthly report').click();
  await getButton(page, 'Print').click();
  const report = page.frameLocator('iframe').locator('body');
  await expect(report).toContainText('Monthly report, March 2026');
  await expect(report).toContainText(area.name);
  await expect(report).toContainText('Outstanding $300.00');

  await setOffline(page, true);
  await expect(getText(page, /Newer ones need a connection/)).toBeVisible();
  await getButton(page, 'Period: Last month').click();
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await page.getByLabel('First day').fill('2026-04-01');
  await getButton(page, 'Show report').click();
  await expect(
    getText(page, /cannot be before the first day/).first(),
  ).toBeVisible();
  await page.getByLabel('First day').fill('2026-03-13');
  await getButton(page, 'Show report').click();
  await expect(getText(page, 'You are offline')).toBeVisible();
  await setOffline(page, false);
  await expect(getButton(page, /^Received \$0\.00$/i)).toBeVisible();
});
