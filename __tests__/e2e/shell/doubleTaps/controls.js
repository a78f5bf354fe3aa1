import { createJpeg } from '../../../support/apiClient.js';
import { getButton } from '../../support/fixtures.js';

export const getSheetButton = (page, name) =>
  getButton(page.getByRole('dialog').last(), name);

/** The last button of the open sheet, which submits it. */
export const getSubmitButton = page =>
  page.getByRole('dialog').getByRole('button').last();

export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

/** Gives each later file dialog of `page` one photo. */
export async function handleFileDialogs(page) {
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  };
  page.on('filechooser', chooser => chooser.setFiles(file));
}

export async function openMenuAction(page, name) {
  await getButton(page, 'More actions').first().click();
  await getSheetButton(page, name).click();
}
