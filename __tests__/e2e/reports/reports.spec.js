import AxeBuilder from '@axe-core/playwright';
import { createTestClient } from '../../support/apiClient.js';
import { createTestBill, sendPayment } from '../../support/modules/fees.js';
import {
  createOrderInStatus,
  postOrder,
} from '../../support/modules/orders.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  openDeskPage,
  PHONE_VIEWPORT,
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
  await createOrderInStatus(community, 'Verified', {
    occurredAt: '2026-02-12T09:00:00.000Z',
  });
  await postOrder(clerk, { title: 'Gate jams', areaId: area.id, occurredAt });
  const bill = await createTestBill(manager, { period: '2026-03' });
  await sendPayment(clerk, bill, 20000, { occurredAt });

  const page = await openApp(manager);
  await getButton(page, 'Reports').click();
  await expect(getText(page, 'No orders in this period')).toBeVisible();
  await getButton(page, 'Period: This month').click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page).toHaveURL(/from=2026-03-01&to=2026-03-31/);
  await expect(
    getButton(page, /^On-time rate 50% Previous: 100%$/i),
  ).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, /^Late 1 Previous: 0$/i).click();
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
  await expect(
    getButton(page, /^Collection rate 40% Previous: —$/i),
  ).toBeVisible();
  await getButton(page, 'Tower 3, Collected: $200.00').click();
  await expect(getButton(page, /Property fee.*\$200\.00/)).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Print monthly report').click();
  const comment = 'The <b>gate</b> is on order.';
  await page.getByLabel("Manager's comment").fill(comment);
  await getButton(page, 'Print').click();
  const report = page.frameLocator('iframe').locator('body');
  await expect(report).toContainText('Monthly report, March 2026');
  await expect(report).toContainText(area.name);
  await expect(report).toContainText('Outstanding $300.00');
  await expect(report).toContainText('Compared with February 2026');
  await expect(report).toContainText('On-time rate 50% Previous: 100%');
  await expect(report).toContainText(comment);
  await expect(report).not.toContainText(/Marco|Amina|Grace/);
  await getButton(page, 'Print monthly report').click();
  await page.getByRole('checkbox', { name: /^Name employees/ }).click();
  await getButton(page, 'Print').click();
  await expect(report).toContainText(/The <b>gate.*Marco Silva.*Amina Yusuf/s);
  await expect(getButton(page, 'Compare communities')).toHaveCount(0);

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
  await expect(
    getButton(page, /^Received \$0\.00 Previous: \$200\.00$/i),
  ).toBeVisible();
});

test('a manager of several communities compares them, with a total for each currency', async ({
  community: { manager },
  openApp,
}) => {
  await createTestBill(manager, { period: '2026-01' });
  await postOrder(manager, { occurredAt: '2026-01-01T00:00:00.000Z' });
  for (const [name, currency] of [
    ['Hill Court', 'JPY'],
    ['Oak House', 'USD'],
  ]) {
    const { id } = await manager.post('/projects', {
      name,
      addressText: name,
      currency,
    });
    await createTestBill(createTestClient({ ...manager, projectId: id }), {
      period: '2026-01',
      amountCents: 7000,
    });
  }
  const page = await openApp(manager, { viewport: DESK_VIEWPORT });
  await openDeskPage(page, 'Reports', 'Communities');
  await expect(page.getByRole('row').last()).toHaveText(
    /^All communities3 units133\.3 per 100.*\$570\.00\s¥7,000/,
  );
  await getButton(page, 'Arrears').click();
  await expect(page.getByRole('rowheader')).toHaveText([
    /Hill/,
    /Oak/,
    /Riverside/,
    /All/,
  ]);
  await expectNoAxeViolations(page);

  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(page.getByRole('group', { name: 'Hill Court' })).toContainText(
    'Arrears¥7,000',
  );
  await expectNoAxeViolations(page);
  await getButton(page, /^Hill Court/).click();
  await expect(page.getByRole('heading', { name: 'Hill Court' })).toBeVisible();
});
