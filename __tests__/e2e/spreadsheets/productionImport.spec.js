import { startProductionServer } from '../../support/productionServer.js';
import {
  createCsv,
  createUnitRows,
  createWorkbook,
  encodeText,
} from '../../support/modules/spreadsheets.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  openDeskPage,
  test as appTest,
} from '../support/fixtures.js';
import { chooseSpreadsheet, getOutcomeTab } from '../support/imports.js';

const EMAIL = 'chen.jing@example.com';

const test = appTest.extend({
  server: [
    async ({}, use) => {
      const server = await startProductionServer();
      await use({ ...server, clock: { ...server.clock, reset() {} } });
      await server.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

/** 2,000 units under a title, with id numbers, help text, an empty row and a repeated header. */
function createUnitWorkbook() {
  const [header, ...rows] = createUnitRows(2000).map((row, index) => [
    index || '序号',
    ...row,
    index ? '11010519491231002X' : '身份证号',
  ]);
  const helpRow = [...Array(9).fill(null), '请勿修改表头'];
  return createWorkbook({
    填写说明: [['每行一套房屋']],
    业主名册: [
      ['枫林苑业主名册'],
      [],
      header,
      ...rows.slice(0, 700),
      helpRow,
      [],
      header,
      ...rows.slice(700),
      helpRow,
    ],
  });
}

/** 300 devices in Windows-1252, with semicolons, stray spaces and `N/A` dates. */
function createDeviceCsv() {
  const rows = Array.from({ length: 300 }, (_row, index) => [
    ` P-${index} `,
    `Pompe à eau ${index}`,
    'Sous-sol',
    index % 2 ? 'N/A' : `${(index % 28) + 1}.06.2020`,
    '1.234,50 €',
  ]);
  const header = [
    'ASSET TAG ',
    'item name',
    'Location',
    'Last service',
    'Cost',
  ];
  return encodeText(
    createCsv([['Équipements, Maple Court'], header, ...rows], {
      delimiter: ';',
    }),
    'cp1252',
  );
}

test('on the production server, a manager imports a community, bills a month and sees the totals', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null, {
    viewport: DESK_VIEWPORT,
    timezoneId: 'Asia/Shanghai',
  });
  const fillField = (name, text) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  await fillField('E-mail or phone', EMAIL);
  await getButton(page, 'Send passcode').click();
  await expect(page.getByRole('textbox', { name: 'Passcode' })).toBeFocused();
  await fillField('Passcode', server.mailbox.readPasscode(EMAIL));
  await getButton(page, 'Sign in').click();
  await fillField('Name', 'Chen Jing');
  await getButton(page, 'Continue').click();
  await fillField('Community name', 'Maple Court');
  await fillField('Address', '2 Maple Road');
  await getButton(page, 'Create project').click();

  await openDeskPage(page, 'Settings', 'Import');
  await chooseSpreadsheet(page, '业主名册.xlsx', await createUnitWorkbook());
  await expect(getOutcomeTab(page, 'Refused', 0)).toBeVisible();
  await expect(
    getText(page, 'Left out, and not stored: 序号, 身份证号'),
  ).toBeVisible();
  await getButton(page, 'Import 2,000 rows').click();
  await getButton(page, 'Import more').click();

  await page.getByRole('tab', { name: 'Devices' }).click();
  await chooseSpreadsheet(page, 'assets.csv', createDeviceCsv());
  await getButton(page, 'Import 300 rows').click();
  await getButton(page, 'See devices').click();
  await expect(getText(page, /^Pompe à eau 0$/)).toBeVisible();

  await openDeskPage(page, 'Fees', 'Bills');
  await getButton(page, 'Add bills').click();
  await getButton(page.getByRole('dialog'), /^Generate bills/).click();
  await fillField('Period', '2026-01');
  await page.getByRole('radio', { name: 'By floor area' }).click();
  await page.getByRole('textbox', { name: /^Rate per m²/ }).fill('2.40');
  await getButton(page, 'Preview').click();
  await getButton(page, /^Create 2,?000 bills$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  // Each area from 60 to 84.5 m² occurs 40 times: 2,000 × 72.25 m² × 2.40 = 346,800.00.
  await page.goto('reports?section=fees&from=2026-01-01&to=2026-01-31');
  await expect(getButton(page, /^Billed \D*346,800\.00/i)).toBeVisible();
  await expect(getButton(page, /^Collected \D*0\.00/i)).toBeVisible();
  await expect(getButton(page, /^Outstanding \D*346,800\.00/i)).toBeVisible();
});
