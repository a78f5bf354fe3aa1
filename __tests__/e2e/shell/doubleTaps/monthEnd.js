import { createTestMeter } from '../../../support/modules/charges.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

export const MONTH_END_CASES = {
  async "a manager's month-end"({ manager }, openApp) {
    const meter = await createTestMeter(manager);
    const { page, doubleTap } = await openApp(manager, `meters/${meter.id}`);
    await getButton(page, 'Record reading').click();
    await fillField(page, 'Reading', '105');
    await doubleTap(getButton(page, 'Save'));
    await getButton(page, 'Replace meter').click();
    await fillField(page, "Old meter's last value", '106');
    await fillField(page, "New meter's serial no.", 'N-1');
    await doubleTap(getSheetButton(page, 'Save'));

    await page.goto('month-end?step=billing&billing=2027-01');
    await doubleTap(getButton(page, 'Create 1 bill · $21.00'));
    await getButton(page, 'Undo run').click();
    await fillField(page, 'Reason', 'Wrong rate');
    await doubleTap(getSheetButton(page, 'Undo run'));
    await page.getByRole('tab', { name: /^Close/ }).click();
    await getButton(page, 'Close the books').click();
    await doubleTap(getSheetButton(page, 'Close the books'));
  },
};
