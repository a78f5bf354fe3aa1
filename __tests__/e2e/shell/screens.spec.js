import { getTranslator } from '@estatecrew/domain/locales/translators.js';
import {
  createApplicant,
  createEmail,
  readLastPasscode,
  sendMemberChange,
} from '../../support/modules/accounts.js';
import { SCREEN_VISITS } from '../../support/screenVisits.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  test,
} from '../support/fixtures.js';
import { expectFinishedScreen } from '../support/screenAudit.js';
import { navigateInPage, openDemoCommunity } from '../support/tour.js';

// A browser enlarges text by zooming, which divides the viewport: this is 320 by 700 px at 130%.
const VIEWPORTS = [{ width: 246, height: 538 }, DESK_VIEWPORT];
const SCREENS_PER_TEST = 14;
const SCREEN_NAMES = Object.keys(SCREEN_VISITS);
// At a desk these buttons are in a list's pane, or are replaced by chips.
const PHONE_SHEET_KEYS = [
  'common.filters',
  'fees.collection.collect',
  'fees.collection.visit',
];
const t = getTranslator('en');
let demo;

test.beforeAll(async ({ server }) => {
  demo = await openDemoCommunity(server);
});

/** The page titles of the screen `name`, and of the list beside which its URL may open at a desk. */
const listTitles = (name, { path }) =>
  SCREEN_NAMES.filter(
    other => other === name || `${SCREEN_VISITS[other][0].path}/:id` === path,
  ).map(other => `${t(`screens.${other}`)} · EstateCrew`);

async function auditVisit(page, name, visit) {
  await navigateInPage(page, await demo.resolvePath(visit));
  await expect
    .poll(async () => listTitles(name, visit).includes(await page.title()), {
      message: `title of ${name}`,
    })
    .toBe(true);
  const isDesk = page.viewportSize().width === DESK_VIEWPORT.width;
  const sheetKeys = visit.sheetKeys.filter(
    key => !(isDesk && PHONE_SHEET_KEYS.includes(key)),
  );
  await expectFinishedScreen(page, name);
  for (const key of sheetKeys) {
    await getButton(page.getByRole('main'), new RegExp(`^${t(key)}\\b`))
      .first()
      .click();
    const sheet = page.getByRole('dialog');
    await expect(sheet).toBeVisible();
    await expectFinishedScreen(page, `${name}, sheet of ${key}`);
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
  }
}

/** The number of lines that the text of `locator` takes. */
const countLines = locator =>
  locator.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  });

test('the Chinese subtitle of Bills fits on one line at 320 px', async ({
  openApp,
}) => {
  const page = await openApp(demo.manager, {
    path: 'bills',
    locale: 'zh-CN',
    viewport: { width: 320, height: 700 },
  });
  expect(await countLines(getText(page, /^欠费 /))).toBe(1);
});

for (const viewport of VIEWPORTS) {
  for (let index = 0; index < SCREEN_NAMES.length; index += SCREENS_PER_TEST) {
    const names = SCREEN_NAMES.slice(index, index + SCREENS_PER_TEST);
    test(`screens ${names[0]} to ${names.at(-1)} pass the audit at ${viewport.width} px`, async ({
      openApp,
    }) => {
      test.slow();
      const page = await openApp(demo.manager, { viewport });
      await expect(page).toHaveTitle(/^Home/);
      for (const name of names) {
        for (const visit of SCREEN_VISITS[name]) {
          await auditVisit(page, name, visit);
        }
      }
    });
  }

  test(`the stages outside a project pass the audit at ${viewport.width} px`, async ({
    server,
    community,
    openApp,
  }) => {
    const auditStage = async (page, text) => {
      await expect(getText(page, text).first()).toBeVisible();
      await expectFinishedScreen(page, text);
    };
    const page = await openApp(null, { viewport });
    await auditStage(page, 'Send passcode');
    await page.getByRole('textbox').fill(createEmail());
    await getButton(page, 'Send passcode').click();
    await auditStage(page, 'Send a new passcode');
    await page
      .getByRole('textbox', { name: 'Passcode' })
      .fill(readLastPasscode(server));
    await getButton(page, 'Sign in').click();
    await auditStage(page, 'What is your name?');
    await page.getByRole('textbox', { name: 'Name' }).fill('Chen Jing');
    await getButton(page, 'Continue').click();
    await auditStage(page, 'Create project');

    const applicant = await createApplicant(server, community.project);
    await auditStage(
      await openApp(applicant, { viewport }),
      'Waiting for approval',
    );

    const guardPage = await openApp(community.guard, { viewport });
    await expect(guardPage).toHaveTitle(/^Home/);
    await sendMemberChange(community.manager, community.guard, {
      status: 'removed',
    });
    await auditStage(guardPage, 'You no longer have access to this project');
  });
}
