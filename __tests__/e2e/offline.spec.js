import { createJpeg } from '../support/apiClient.js';
import {
  chooseFiles,
  expect,
  getButton,
  getText,
  openTab,
  setOffline,
  test,
} from './support/fixtures.js';

test('acceptance check 11: an order created in airplane mode gets its number', async ({
  community,
  openApp,
}) => {
  const page = await openApp(community.clerk);
  await openTab(page, 'Orders');
  await setOffline(page, true);
  await getButton(page, 'New order').click();
  await page.getByLabel('Title').fill('Leak in the lobby');
  await chooseFiles(getButton(page, 'Add photos'), [await createJpeg()]);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, '1 unsynced item')).toBeVisible();
  await expect(getText(page, 'Draft-1')).toBeVisible();

  await setOffline(page, false);
  await expect(getText(page, /^RG\d{8}0001$/)).toBeVisible();
  await expect(getText(page, 'unsynced')).toBeHidden();
});
