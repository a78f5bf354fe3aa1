import { insertUnit } from '@estatecrew/domain/units/units.js';
import { expect, getButton, getText, test } from '../support/fixtures.js';

const UNIT_COUNT = 1000;

test('a long list stays virtualized while another screen covers it', async ({
  server,
  community: { project, manager },
  openApp,
}) => {
  await server.services.transactions.runOperation(
    { projectId: project.id },
    function* insertUnits(context) {
      for (let room = 1; room <= UNIT_COUNT; room++) {
        insertUnit(context, context.createId(), {
          building: 'Tower',
          room: String(room),
        });
      }
    },
  );
  await manager.post('/bills/generate', {
    period: '2027-01',
    item: 'Fee',
    amountCents: 100,
  });
  const page = await openApp(manager, { path: 'collection' });
  await getButton(page, 'Collect').first().click();
  await getButton(page, 'Record $1.00').click();
  await expect(getText(page, 'R000001')).toBeVisible();
  expect(await page.getByText(/^Tower · /).count()).toBeLessThan(100);

  await getButton(page, 'Done').click();
  await expect(getText(page, /^Tower · 3$/)).toBeInViewport();
  await getText(page, /^Tower · 3$/).hover();
  await page.mouse.wheel(0, 40_000);
  await expect(getText(page, /^Tower · \d{3}$/).first()).toBeVisible();
  expect(await page.getByText(/^Tower · /).count()).toBeLessThan(100);
});
