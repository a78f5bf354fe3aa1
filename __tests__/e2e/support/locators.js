import { getButton } from './fixtures.js';

/** The text input whose name is exactly `name`. */
export const getField = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

/** The text input whose name contains `name`. */
export const getTextbox = (scope, name) => scope.getByRole('textbox', { name });

export const getGroup = (scope, name) => scope.getByRole('group', { name });

export const getDialogButton = (page, name) =>
  getButton(page.getByRole('dialog'), name);

export const chooseOption = (scope, name) =>
  scope.getByRole('radio', { name }).click();

/** The body of the document that was printed last. */
export const getPrintedPage = page =>
  page.locator('iframe').last().contentFrame().locator('body');
