import { chooseFiles, getButton } from './fixtures.js';

export const chooseSpreadsheet = (page, name, content) =>
  chooseFiles(
    getButton(page, /^Choose (a|another) file$/),
    [Buffer.from(content)],
    { name, mimeType: 'application/octet-stream' },
  );

export const getOutcomeTab = (page, label, count) =>
  page.getByRole('tab', { name: new RegExp(`^${label} ${count}$`, 'i') });
