import { createJpeg } from '../../support/apiClient.js';
import { postOrder } from '../../support/modules/orders.js';
import { expect, getButton, getText, test } from '../support/fixtures.js';
import { startTapCounter } from '../support/tapCounter.js';

test('a complaint is logged and assigned in 6 taps, and accepted in 2', async ({
  community: { manager, clerk },
  openApp,
}) => {
  const page = await openApp(manager);
  const getTapCount = await startTapCounter(page);
  await getButton(page, 'New order').click();
  await page.getByLabel('Type').selectOption('Complaint');
  await page.getByRole('textbox', { name: 'Title' }).fill('Noise at night');
  await getButton(page, /^Assign to/).click();
  await page.getByRole('radio', { name: 'Amina Yusuf' }).click();
  await getButton(page, 'Save').click();
  expect(await getTapCount()).toBe(6);

  const clerkPage = await openApp(clerk);
  const getClerkTapCount = await startTapCounter(clerkPage);
  await getButton(clerkPage, /My open orders/).click();
  await getButton(clerkPage, 'Accept').click();
  await expect
    .poll(() => clerk.get('/orders'))
    .toMatchObject([{ type: 'complaint', status: 'Accepted' }]);
  expect(await getClerkTapCount()).toBe(2);
});

test('New Order shows open orders at its location, and keeps its draft until it is discarded', async ({
  community: { clerk },
  openApp,
}) => {
  await postOrder(clerk, {
    title: 'Ceiling leak',
    locationText: 'Tower 3, room 1204',
  });
  const page = await openApp(clerk, { path: 'orders/new' });
  const location = page.getByRole('textbox', { name: 'Location' });
  await location.fill('3-1204');
  await expect(getButton(page, /Ceiling leak/)).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'This is required.')).toBeVisible();

  await page.reload();
  await expect(location).toHaveValue('3-1204');
  await getButton(page, 'Discard draft').click();
  await expect(location).toHaveValue('');
  await getButton(page, 'Back').click();
  await getButton(page, 'New order').click();
  await expect(location).toHaveValue('');
  await expect(getButton(page, 'Discard draft')).toBeHidden();
});

test('Save waits for photos that are still being added', async ({
  community: { clerk },
  openApp,
}) => {
  const page = await openApp(clerk, { path: 'orders/new' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Leak');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add photos').click(),
  ]);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
  await getButton(page, 'Save').click();
  await expect
    .poll(() => clerk.get('/orders'))
    .toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

test('a form that was only opened leaves no draft', async ({
  community: { clerk },
  openApp,
}) => {
  const page = await openApp(clerk);
  await getButton(page, 'New order').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'New order').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(getButton(page, 'Discard draft')).toBeHidden();
});
