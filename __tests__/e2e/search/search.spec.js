import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import {
  createTestBill,
  createTestReceipt,
  createTestUnit,
} from '../../support/modules/fees.js';
import {
  createOrderInStatus,
  postOrder,
} from '../../support/modules/orders.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  setOffline,
  test,
} from '../support/fixtures.js';
import { expectFinishedScreen } from '../support/screenAudit.js';

const getGroup = (page, name) =>
  page.getByRole('listbox').getByRole('group', { name });

/** Searches for `text`, and expects the results of the group `groupName` to match `patterns` in order. */
async function expectResults(page, text, groupName, patterns) {
  await page.getByRole('combobox').fill(text);
  await expect(getGroup(page, groupName).getByRole('option')).toHaveText(
    patterns,
  );
}

/** Creates a community whose receipt and "Cracked basin" order are too old for a cache. */
async function createSearchedCommunity(server) {
  const community = await server.createCommunity();
  const { manager, clerk } = community;
  server.clock.setNow(addMilliseconds(server.clock.getNow(), -90 * DAY_MS));
  await createTestUnit(manager, { building: 'Tower 1', room: '12041' });
  const unit = await createTestUnit(manager, {
    room: '1204',
    ownerName: 'Lucas Rossi',
    ownerPhone: '(202) 555-0188',
  });
  const caller = {
    residentName: unit.ownerName,
    residentPhone: unit.ownerPhone,
  };
  await createTestBill(manager, { unitId: unit.id });
  await createTestReceipt(clerk, unit.id, 20000, {
    temporaryReceiptNo: 'T-0A1B-2C3D-4E5F',
  });
  const oldOrder = await createOrderInStatus(community, 'Verified', {
    title: 'Cracked basin',
  });
  server.clock.reset();
  await manager.post('/residents', {
    unitId: unit.id,
    role: 'tenant',
    name: 'Mei Wong',
    phone: '+86 139 0013 8000',
  });
  await postOrder(clerk, { title: 'Ceiling leak', unitId: unit.id, ...caller });
  await postOrder(clerk, {
    type: 'complaint',
    title: 'Noise',
    unitId: unit.id,
  });
  for (let number = 1; number <= 6; number++) {
    await manager.post('/devices', {
      code: `PUMP-00${number}`,
      name: `Booster pump ${number}`,
      category: 'Pump',
    });
  }
  return { ...community, unit, oldOrder };
}

test('a clerk finds each kind of record by keyboard, older ones from the server, and cached ones offline', async ({
  server,
  openApp,
}) => {
  const { clerk, unit, oldOrder } = await createSearchedCommunity(server);
  const page = await openApp(clerk, { viewport: DESK_VIEWPORT });
  const dialog = page.getByRole('dialog', { name: 'Search' });
  await getButton(page.getByRole('navigation'), /^Search/).click();
  await expect(page.getByRole('combobox')).toBeFocused();
  await expectResults(page, '3-1204', 'Units', [/Tower 3 · 1204/]);
  await expectResults(page, 'mei', 'Residents', [/Mei Wong.*1204 · Tenant/]);
  await expectResults(page, '１３９００１３８０００', 'Residents', [
    /Mei Wong/,
  ]);
  for (const phone of ['+1 202 555 0188', '202.555.0188', '5550188']) {
    await expectResults(page, phone, 'Residents', [/Lucas Rossi/]);
    await expectResults(page, phone, 'Orders', [/Ceiling leak/]);
  }
  await expectResults(page, oldOrder.number.toLowerCase(), 'Orders', [
    /Cracked basin/,
  ]);
  for (const number of ['t0a1b2c3d4e5f', 'T-0A1B', 'r1']) {
    await expectResults(page, number, 'Receipts', [/R000001 · \$200\.00/]);
    await expect(page.getByRole('option').first()).toContainText('R000001');
  }
  await expectResults(page, '1204', 'Units', [
    /Tower 3 · 1204/,
    /Tower 1 · 12041/,
  ]);
  await expectFinishedScreen(page, 'search dialog');

  for (const [key, expected] of [
    ['ArrowDown', /12041/],
    ['ArrowUp', /Lucas Rossi/],
    ['ArrowUp', /R000001/],
    ['ArrowDown', /555-0188/],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('option', { selected: true })).toHaveText(
      expected,
    );
  }
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(new RegExp(`units/${unit.id}`));
  await expect(dialog).toBeHidden();
  await expect(
    page.getByRole('row').and(page.locator('[aria-current]')),
  ).toContainText('Tower 3 · 1204');

  await setOffline(page, true);
  await page.keyboard.press('Meta+k');
  await expect(dialog).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await page.keyboard.press('Control+k');
  await page.keyboard.type('pump');
  await expect(getGroup(page, 'Devices').getByRole('option')).toHaveCount(6);
  await expect(getText(dialog, /connection/)).toBeVisible();
  await page.getByRole('option', { name: 'More in Devices' }).click();
  await expect(page).toHaveURL(/devices\?search=pump/);
});

test('a technician finds no resident, receipt or complaint, and a unit leads to its orders', async ({
  server,
  openApp,
}) => {
  const { technician } = await createSearchedCommunity(server);
  const page = await openApp(technician);
  await getButton(page, 'Search').click();
  for (const text of ['Rossi', '202 555 0188', 'T-0A1B-2C3D-4E5F', 'Noise']) {
    await page.getByRole('combobox').fill(text);
    await expect(getText(page, 'Check the spelling')).toBeVisible();
  }
  await expectResults(page, '3-1204', 'Orders', [/Ceiling leak/]);
  await expect(page.getByRole('listbox')).not.toContainText(/Rossi|0188/);
  await expectFinishedScreen(page, 'search screen');
  await getGroup(page, 'Orders').getByRole('option').click();
  await getButton(page, 'Back').click();
  await getGroup(page, 'Units').getByRole('option').click();
  await expect(page).toHaveURL(/orders\?search=/);
  await expect(getText(page, 'Ceiling leak')).toBeVisible();
});
