import { expect, getButton } from './fixtures.js';

/** The rendered rows of the table, without its heading. */
export const getRows = page =>
  page.getByRole('row').filter({ hasNot: page.getByRole('columnheader') });

export const getRow = (page, text) => getRows(page).filter({ hasText: text });

export const getRowCheckbox = (page, name) =>
  page.getByRole('checkbox', { name: `Select ${name}`, exact: true });

export const sortByColumn = (page, name) =>
  getButton(page.getByRole('columnheader'), name).click();

/** Expects exactly one row for each of `texts`, in that order. */
export const expectRows = (page, texts) =>
  expect(getRows(page)).toHaveText(texts.map(text => new RegExp(text)));

export const getFilterChip = (page, label) =>
  getButton(
    page.getByRole('group', { name: 'Filters' }),
    new RegExp(`^${label}:`),
  );

export async function chooseFilter(page, label, option) {
  await getFilterChip(page, label).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
