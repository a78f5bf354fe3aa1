import AxeBuilder from '@axe-core/playwright';
import { addDays } from '@estatecrew/domain/core/time.js';
import { getTranslator } from '@estatecrew/domain/locales/translators.js';
import { createJpeg } from '../../support/apiClient.js';
import { completeOrder, postEvent } from '../../support/modules/orders.js';
import { expect, getButton, getText, test } from '../support/fixtures.js';

const VIEWPORT = { width: 320, height: 640 };
const DESCRIPTION = 'Kitchen <b>tap</b> keeps dripping';

const createPhotoFile = async (width, height) => ({
  name: 'tap.jpg',
  mimeType: 'image/jpeg',
  buffer: await createJpeg('steelblue', width, height),
});

/** Checks accessibility and overflow in a copy of `page`, since axe needs JavaScript. */
async function expectAccessible(page, auditPage) {
  await auditPage.setContent(
    (await page.content()).replace(/<script>.*<\/script>/s, ''),
  );
  const { violations } = await new AxeBuilder({ page: auditPage })
    .setLegacyMode()
    .analyze();
  expect(violations).toEqual([]);
  expect(
    await auditPage.evaluate(() => document.documentElement.scrollWidth),
  ).toBe(VIEWPORT.width);
}

for (const locale of ['en-US', 'zh-CN']) {
  for (const javaScriptEnabled of [true, false]) {
    test(`a report with a photo becomes an order that its reporter follows and scores (${locale}, JavaScript ${javaScriptEnabled})`, async ({
      community: { manager, clerk, technician, project },
      server,
      openApp,
    }) => {
      const t = getTranslator(locale.slice(0, 2));
      await manager.post(`/projects/${project.id}/resident-settings`, {
        version: 1,
        officePhone: '555 0100',
      });
      await manager.post('/notices', {
        title: 'No water in Tower 2',
        text: 'Until noon',
      });
      const { token } = await manager.post('/report-links');
      const page = await openApp(null, {
        path: `/r/${token}`,
        viewport: VIEWPORT,
        locale,
        javaScriptEnabled,
      });
      const auditPage = await openApp(null, {
        path: 'about:blank',
        viewport: VIEWPORT,
      });
      const getField = name =>
        page.getByLabel(t(`publicPages.form.${name}`, { max: 3 }));
      await expect(page.getByRole('main')).toContainText(
        /555 0100.*No water in Tower 2/s,
      );
      await expectAccessible(page, auditPage);

      await getField('description').fill(DESCRIPTION);
      await getField('location').fill('x'.repeat(121));
      await getField('name').fill('Ana Ruiz');
      await getButton(page, t('publicPages.form.send')).click();
      await expect(getField('location')).toHaveAccessibleDescription(
        t('errors.too_long', { max: 120 }),
      );
      await expect(getField('description')).toHaveValue(DESCRIPTION);
      await expectAccessible(page, auditPage);

      await getField('location').fill('Tower 2, flat 203');
      await getField('photos').setInputFiles(await createPhotoFile(400, 300));
      await getButton(page, t('publicPages.form.send')).click();
      await expect(page).toHaveURL(/\/t\//);
      await expect(page.getByText(DESCRIPTION)).toBeVisible();

      const app = await openApp(clerk, { viewport: VIEWPORT, locale });
      await getButton(app, new RegExp(t('inbox.counter'), 'i')).click();
      await getButton(app, t('inbox.accept')).click();
      await expect(getText(app, /^No water in Tower 2/)).toBeVisible();
      await getButton(app, t('common.save')).click();
      await expect(getText(app, t('inbox.empty.new'))).toBeVisible();
      await expect
        .poll(() => clerk.get('/orders'))
        .toMatchObject([
          {
            title: DESCRIPTION,
            locationText: 'Tower 2, flat 203',
            residentName: 'Ana Ruiz',
            photoKeys: [expect.any(String)],
          },
        ]);
      await app.close();

      let [order] = await clerk.get('/orders');
      order = await postEvent(clerk, order, 'assign', {
        assigneeId: technician.id,
      });
      const date = addDays(server.clock.getNow().slice(0, 10), 1);
      await postEvent(clerk, order, 'schedule', {
        visitFrom: `${date}T10:00Z`,
        visitTo: `${date}T12:00Z`,
      });
      await page.reload();
      await expect(page.getByRole('banner')).toContainText(order.number);
      await expect(page.getByRole('main')).toContainText(/10:00.*12:00/);
      for (const kind of ['accept', 'start']) {
        order = await postEvent(technician, order, kind);
      }
      await completeOrder(technician, order);
      await page.reload();
      await expectAccessible(page, auditPage);
      await page.getByRole('radio', { name: '4' }).check();
      await page.getByLabel(t('orders.fields.comment')).fill('Quick');
      await getButton(page, t('publicPages.score.send')).click();
      await expect(
        page.getByText(t('publicPages.score.thanks', { score: 4 })),
      ).toBeVisible();
      await expectAccessible(page, auditPage);
      expect((await clerk.get(`/orders/${order.id}`)).callers).toMatchObject([
        { score: 4, comment: 'Quick' },
      ]);
    });
  }
}

test('the form shrinks and collects up to three photos, and Back then Send makes no second report', async ({
  community: { manager },
  openApp,
}) => {
  const { token } = await manager.post('/report-links');
  const page = await openApp(null, { path: `/r/${token}` });
  const input = page.getByLabel('Up to 3 photos');
  const small = await createPhotoFile(40, 30);
  await input.setInputFiles(await createPhotoFile(3200, 2400));
  await expect(getButton(page, /^Remove/)).toHaveCount(1);
  await input.setInputFiles([small, small, small]);
  await expect(input).toHaveAccessibleDescription('Add at most 3 photos.');
  await getButton(page, 'Remove 3').click();
  expect(
    await input.evaluate(({ files }) =>
      Promise.all(
        [...files].map(async file => (await createImageBitmap(file)).width),
      ),
    ),
  ).toEqual([1600, 40]);

  const urls = [];
  for (let count = 0; count < 2; count++) {
    await page.getByLabel('What is wrong?').fill('No light');
    await getButton(page, 'Send report').click();
    await expect(page.getByRole('link', { name: /^Photo/ })).toHaveCount(2);
    urls.push(page.url());
    await page.goBack();
  }
  expect(urls[1]).toBe(urls[0]);
  expect(await manager.get('/resident-reports')).toHaveLength(1);
});
