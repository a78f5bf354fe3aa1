import { createJpeg } from '../../support/apiClient.js';
import { chooseFiles, expect, getButton } from './fixtures.js';

export const getOrderCard = (page, title) =>
  page.getByRole('group', { name: title, exact: true });

export const getTimelineEvents = page =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

/** Adds `photoCount` photos to the empty photo field in `scope`. */
export async function addPhotos(scope, photoCount) {
  await chooseFiles(
    getButton(scope, 'Add photos'),
    Array(photoCount).fill(await createJpeg()),
  );
  await expect(getButton(scope, `Remove photo ${photoCount}`)).toBeVisible();
}
