import AxeBuilder from '@axe-core/playwright';
import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import {
  createOrderInStatus,
  postOrder,
} from '../../support/modules/orders.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  PHONE_VIEWPORT,
  setOffline,
  test,
} from '../support/fixtures.js';
import {
  expectRows,
  getFilterChip,
  getRow,
  getRowCheckbox,
  getRows,
  sortByColumn,
} from '../support/tables.js';

const ORDER_LIST = { path: 'orders', viewport: DESK_VIEWPORT };
const getDetail = page =>
  page.getByRole('region', { name: 'Order', exact: true });

test('an order opens beside its list, and the URL, reload and Back keep both', async ({
  community: { manager },
  openApp,
}) => {
  await postOrder(manager, { title: 'Leak 10' });
  const order = await postOrder(manager, { title: 'Leak 9' });
  await postOrder(manager, { title: 'Leak noise', type: 'complaint' });
  await postOrder(manager, { title: 'Door jammed' });
  const page = await openApp(manager, ORDER_LIST);

  await page.getByRole('tab', { name: 'All', exact: true }).press('Space');
  await page.getByRole('searchbox').pressSequentially('lk');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('ea');
  await getFilterChip(page, 'Type').press('Enter');
  await page.getByRole('radio', { name: 'Repair', exact: true }).press('Space');
  await expect(getFilterChip(page, 'Type')).toBeFocused();
  await sortByColumn(page, 'Title');
  await expectRows(page, ['Leak 9', 'Leak 10']);
  await sortByColumn(page, 'Title');
  const query = '?tab=all&search=leak&type=repair&sort=-title';
  await expect(page).toHaveURL(`orders${query}`);

  await getRow(page, 'Leak 10').click();
  await getRow(page, 'Leak 9').click();
  await expect(page).toHaveURL(`orders/${order.id}${query}`);
  await expect(getDetail(page)).toContainText('Leak 9');
  await getRowCheckbox(page, 'Leak 10').click();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.goBack();
  await expect(getDetail(page)).toBeHidden();
  await expect(page).toHaveURL(`orders${query}`);
  await expect(getRowCheckbox(page, 'Leak 10')).toBeChecked();

  await page.goForward();
  await expect(getDetail(page)).toContainText('Leak 9');
  await page.reload();
  await expect(getDetail(page)).toContainText('Leak 9');
  await expectRows(page, ['Leak 10', 'Leak 9']);

  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(page.getByRole('grid')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('leak');

  await page.goto('orders?tab=unknown&type=unknown&areaId=1&sort=unknown');
  await expect(page.getByRole('tab', { selected: true }).last()).toHaveText(
    'Pending 4',
  );
});

test('bulk actions take the orders that allow them, and name the rest', async ({
  community,
  openApp,
}) => {
  const { manager, technician } = community;
  const statuses = {
    'Job A': 'New',
    'Job B': 'Accepted',
    'Job C': 'Completed',
    'Job D': 'Completed',
    'Job E': 'New',
  };
  for (const [title, status] of Object.entries(statuses)) {
    await createOrderInStatus(community, status, { title });
  }
  const page = await openApp(manager, {
    ...ORDER_LIST,
    path: 'orders?tab=all&sort=title',
  });
  await getRowCheckbox(page, 'Job A').click();
  await getRowCheckbox(page, 'Job D').click({ modifiers: ['Shift'] });
  await expect(getText(page, '4 of 5 selected')).toBeVisible();

  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: technician.user.name }).click();
  await expect(
    getText(page, '2 of 4 were left out and stay selected'),
  ).toBeVisible();
  await getButton(page, 'Verify').click();
  await getButton(
    page.getByRole('dialog', { name: 'Verify 2 orders?' }),
    'Verify',
  ).click();
  await expect(getText(page, '5 rows')).toBeVisible();
  await expect
    .poll(async () =>
      Object.fromEntries(
        (await manager.get('/orders')).map(({ title, status }) => [
          title,
          status,
        ]),
      ),
    )
    .toEqual({
      ...statuses,
      'Job A': 'Assigned',
      'Job C': 'Verified',
      'Job D': 'Verified',
    });
});

const padNumber = number => String(number).padStart(3, '0');

test('the server sorts a long table, and the table works by keyboard', async ({
  server,
  community,
  openApp,
}) => {
  for (let number = 1; number <= 130; number++) {
    await createOrderInStatus(community, 'Cancelled', {
      title: `Job ${padNumber(number)}.`,
    });
  }
  // Each request renews the token before it would expire.
  for (let step = 0; step < 2; step++) {
    server.clock.setNow(addMilliseconds(server.clock.getNow(), 25 * DAY_MS));
    await community.manager.get('/members');
  }
  const page = await openApp(community.manager, {
    ...ORDER_LIST,
    path: 'orders?tab=done',
  });
  await expect(getText(page, 'Older records are not yet loaded')).toBeVisible();
  await expect(getText(page, '100 rows')).toBeVisible();
  await sortByColumn(page, 'Title');
  await expect(getText(page, 'Sorted across all records')).toBeVisible();
  await expect(getRows(page).first()).toContainText('Job 001.');
  await expect(getText(page, '100 rows')).toBeVisible();
  await page.getByRole('rowgroup').evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
  await expect(getText(page, '130 rows')).toBeVisible();
  await expect(getText(page, 'Sorted across all records')).toBeHidden();
  expect(await getRows(page).count()).toBeLessThan(40);

  const pressKeys = async (...keys) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
  await getButton(page, 'Due').press('Tab');
  await expect(getRow(page, 'Job 001.')).toBeFocused();
  await expect(getRow(page, 'Job 001.')).not.toHaveCSS('outline-style', 'none');
  await pressKeys('Space', 'ArrowDown', 'ArrowDown', 'Shift+ArrowDown');
  await expect(page.getByRole('row', { selected: true })).toContainText([
    'Job 001.',
    'Job 003.',
    'Job 004.',
  ]);
  await expect(getText(page, '3 of 130 selected')).toBeVisible();
  await pressKeys('ControlOrMeta+a');
  await expect(getRowCheckbox(page, 'all')).toBeChecked();
  await pressKeys('Escape', 'End', 'ArrowUp', 'Enter');
  await expect(getDetail(page)).toContainText('Job 129.');
  await pressKeys('Escape');
  await expect(getDetail(page)).toBeHidden();
  await expect(getRow(page, 'Job 129.')).toBeFocused();
  await expect(getRow(page, 'Job 129.')).toBeInViewport({ ratio: 1 });

  // Scrolling reuses the other rows' elements, and leaves them in reading order.
  const reusedRow = await getRow(page, 'Job 128.').elementHandle();
  await page.getByRole('rowgroup').evaluate(element => {
    element.scrollTop = element.scrollHeight / 2;
  });
  await expect(getRows(page)).toContainText(
    [66, 67, 68, 69, 70, 71, 72, 73, 129].map(
      number => `Job ${padNumber(number)}.`,
    ),
  );
  await expect(getRow(page, 'Job 066.')).toBeInViewport({ ratio: 1 });
  expect(await reusedRow.evaluate(({ isConnected }) => isConnected)).toBe(true);
  await expect(getRow(page, 'Job 129.')).toBeFocused();
  await getRowCheckbox(page, 'Job 070.').click();
  await expect(page.getByRole('row', { selected: true })).toContainText(
    'Job 070.',
  );

  await setOffline(page, true);
  await sortByColumn(page, 'Title');
  await expect(getText(page, 'cover only these rows')).toBeVisible();
  await expect(getRows(page).first()).toContainText('Job 130.');
});
