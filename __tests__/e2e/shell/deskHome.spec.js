import { HOUR_MS, toLocalDate } from '@estatecrew/domain/core/time.js';
import { createApplicant } from '../../support/modules/accounts.js';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import { createOrderInStatus } from '../../support/modules/orders.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getPageTabs,
  getText,
  openTab,
  test,
} from '../support/fixtures.js';
import { getDialogButton } from '../support/locators.js';
import { expectFinishedScreen } from '../support/screenAudit.js';
import {
  chooseFilter,
  expectRows,
  getRow,
  getRowCheckbox,
  sortByColumn,
} from '../support/tables.js';

const getGroup = (page, name) => page.getByRole('group', { name, exact: true });

test('a manager acts on named jobs from Home, and on several from the Supervision table', async ({
  server,
  community,
  openApp,
}) => {
  const { manager, technician, project } = community;
  for (const title of ['Pump leaks', 'Gate sticks']) {
    await createOrderInStatus(community, 'InProgress', { title });
  }
  const { id } = await createOrderInStatus(community, 'Completed', {
    title: 'Lamp flickers',
  });
  server.clock.advance(31 * HOUR_MS);
  await createApplicant(server, project);
  const page = await openApp(manager, { viewport: DESK_VIEWPORT });
  await expect(getGroup(page, 'Pump leaks')).toContainText(
    'Overdue 7 h · Marco Silva',
  );
  await expect(getText(page, 'Work areas')).toBeHidden();
  await getButton(
    getGroup(page, 'Noor Haddad asks to join'),
    'Approve',
  ).click();
  await page.getByRole('checkbox', { name: 'Finance' }).click();
  await getDialogButton(page, 'Approve').click();

  await getButton(getGroup(page, 'Needs you now'), 'All 3').click();
  await sortByColumn(page, 'What');
  await expectRows(page, ['Gate', 'Lamp', 'Pump']);
  const pane = page.getByRole('region', { name: 'Order', exact: true });
  await getButton(getRow(page, 'Lamp'), 'Review').click();
  await expect(pane).toContainText('Lamp flickers');
  await expectFinishedScreen(page, 'Supervision');
  await page.goBack();
  await expect(pane).toBeHidden();
  await expect(page).toHaveURL('supervision?sort=title');
  await page.goForward();
  await getButton(pane, 'Close').click();

  await getRowCheckbox(page, 'all').click();
  await getButton(page, 'Remind').last().click();
  await page.getByRole('dialog').getByRole('textbox').fill('Today, please');
  await getButton(page, 'Send note').click();
  await expect(getText(page, '1 of 3 was left out')).toBeVisible();
  await getButton(page, 'Verify').click();
  await getDialogButton(page, 'Verify').click();
  await expect
    .poll(() => manager.get(`/orders/${id}`))
    .toMatchObject({ status: 'Verified' });
  await expect
    .poll(async () =>
      (await technician.get('/reminders')).filter(
        ({ text }) => text === 'Today, please',
      ),
    )
    .toHaveLength(2);
  await chooseFilter(page, 'Reason', 'Overdue orders');
  await expectRows(page, ['Gate', 'Pump']);
  await page.goBack();
  await expect(page).toHaveTitle(/^Home/);

  await getButton(getGroup(page, 'Pump leaks'), /^Pump leaks/).click();
  await expect(pane).toContainText('Pump leaks');
  await expect(getRow(page, 'Pump leaks')).toHaveAttribute(
    'aria-current',
    'true',
  );
  await page.goBack();
  await expect(page).toHaveTitle(/^Home/);
});

test('a member with no jobs sees no card, and a clerk takes a payment from Home and sees the largest promises', async ({
  server,
  community: { project, manager, clerk, inspector },
  openApp,
}) => {
  const idlePage = await openApp(inspector, { viewport: DESK_VIEWPORT });
  await expect(getText(idlePage, 'Nothing needs you now')).toBeVisible();
  await manager.post('/orders', {
    type: 'repair',
    title: 'Leak',
    priority: 'low',
    assigneeId: inspector.id,
  });
  await expect(getButton(idlePage, 'Accept')).toBeVisible();
  await expect(getText(idlePage, 'Nothing needs you now')).toBeHidden();

  const unit = await createTestUnit(manager, { room: '1204' });
  const bill = await createTestBill(manager, {
    unitId: unit.id,
    period: '2020-01',
  });
  const page = await openApp(clerk, { viewport: DESK_VIEWPORT });
  await getButton(page, 'Take payment').click();
  await page.getByRole('radio', { name: /1204/ }).click();
  await getButton(page, 'Record $500.00').click();
  await expect
    .poll(() => manager.get(`/bills/${bill.id}`))
    .toMatchObject({ status: 'paid' });

  await openTab(page, 'Home');
  for (const amountCents of [200, 400, 100, 300]) {
    const { unitId } = await createTestBill(manager, { amountCents });
    await clerk.post('/visits', {
      unitId,
      outcome: 'promised',
      promisedOn: toLocalDate(server.clock.getNow(), project.timeZone),
    });
  }
  await expect(getGroup(page, 'Promised for today')).toHaveText(
    /All 4.*\$4\.00.*\$3\.00.*\$2\.00[^$]*$/,
  );
});

test("at 900 px each entry's tabs fit one row, and staff are changed together", async ({
  community: { manager, technician, guard },
  openApp,
}) => {
  const page = await openApp(manager, {
    viewport: { width: 900, height: 900 },
  });
  for (const name of ['Equipment', 'Fees', 'Settings']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    // The tabs are mounted again once the screen's code has loaded.
    await expect
      .poll(
        async () => (await getPageTabs(page).boundingBox())?.height ?? Infinity,
      )
      .toBeLessThan(60);
  }
  const listMembers = async () =>
    (await manager.get('/members')).filter(({ id }) =>
      [technician.id, guard.id].includes(id),
    );
  async function selectMembers(...clients) {
    for (const { user } of clients) {
      await getRowCheckbox(page, user.name).click();
    }
  }

  await selectMembers(technician, guard);
  await getButton(page, 'Add roles').click();
  await page.getByRole('checkbox', { name: 'Grounds staff' }).click();
  await getDialogButton(page, 'Add roles').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await listMembers()).map(({ roles }) => roles).sort()).toEqual([
    ['repair', 'grounds'],
    ['security', 'grounds'],
  ]);

  await selectMembers(manager, guard);
  await getButton(page, 'Remove').click();
  await getDialogButton(page, 'Remove').click();
  await expect(getText(page, '1 of 2 was left out')).toBeVisible();
  await page.getByRole('tab', { name: /^Removed/ }).click();
  await getRow(page, guard.user.name).click();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('staff?tab=removed');
});
