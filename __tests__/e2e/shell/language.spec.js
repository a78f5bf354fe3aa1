import { createEmail } from '../../support/modules/accounts.js';
import { createTestBill } from '../../support/modules/fees.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  test,
} from '../support/fixtures.js';

/** Reloads `page`, and returns a function that reads all the text and labels rendered since. */
async function recordRenderedText(page) {
  await page.addInitScript(() => {
    window.renderedHtml = '';
    new MutationObserver(() => {
      window.renderedHtml += document.getElementById('root')?.innerHTML ?? '';
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  return () => page.evaluate(() => window.renderedHtml);
}

test('a Chinese device gets Chinese from the first frame, until the user chooses English', async ({
  community: { manager, clerk },
  openApp,
}) => {
  const signInPage = await openApp(null, { locale: 'zh-CN' });
  const getSignInText = await recordRenderedText(signInPage);
  await signInPage.getByLabel('邮箱或手机号').fill(createEmail());
  const [request] = await Promise.all([
    signInPage.waitForRequest(candidate => candidate.method() === 'POST'),
    getButton(signInPage, '获取验证码').click(),
  ]);
  expect(request.postDataJSON().language).toBe('zh');
  expect(await getSignInText()).not.toMatch(/Loading|Sign in/);

  const bill = await createTestBill(manager);
  await manager.post('/orders', {
    type: 'complaint',
    title: '楼上噪音',
    priority: 'normal',
    assigneeId: clerk.id,
  });
  const page = await openApp(clerk, {
    locale: 'zh-CN',
    path: `bills/${bill.id}`,
  });
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh');
  await getButton(page, '登记收款').click();
  await getButton(page, '确认收款 US$500.00').click();
  await expect(getText(page, /^R000001$/)).toBeVisible();
  await getButton(page, '分享或打印').click();
  const receipt = page.frameLocator('iframe').locator('body');
  await expect(receipt).toContainText('签字（盖章）');
  await expect(receipt).toContainText(/\d{4}年\d+月\d+日/);

  await page.goto('reminders');
  await expect(getText(page, /^有工单派给/)).toBeVisible();
  await openTab(page, '我的');
  await getButton(page, /^语言/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getButton(page, /^Language/)).toBeVisible();
  const getProfileText = await recordRenderedText(page);
  await expect(getButton(page, /^Language/)).toBeVisible();
  expect(await getProfileText()).not.toMatch(/\p{Script=Han}/u);
});

test("a date field shows its date in the app's language", async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.manager, {
    locale: 'zh-CN',
    path: 'checks/new',
  });
  const input = page.getByLabel('截止日期');
  await input.fill('2099-03-01');
  await expect(page.getByText('2099年3月1日')).toBeVisible();
  await expect(input).toHaveCSS('opacity', '0');
  await input.press('ArrowRight');
  await expect(input).toHaveCSS('opacity', '1');
});
