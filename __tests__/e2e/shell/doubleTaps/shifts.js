import { createTestRun } from '../../../support/modules/patrols.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

export const SHIFT_CASES = {
  async "a manager's rota"(community, openApp) {
    const { run } = await createTestRun(community);
    const { page, doubleTap } = await openApp(community.manager, 'shifts');
    await getButton(page, 'New shift').click();
    await fillField(page, 'Shift name', 'Day');
    await fillField(page, 'Starts', '7:00');
    await fillField(page, 'Ends', '19:00');
    await doubleTap(getButton(page, 'Save'), 'createShift');
    await getButton(page, /^Day/).click();
    await fillField(page, 'Ends', '18:00');
    await doubleTap(getButton(page, 'Save'), 'editShift');

    await page.goto('rota');
    await getButton(page, 'Cycle of Marco Silva').click();
    await doubleTap(getButton(page, 'Save'), 'createRota');
    await getButton(page, /^Marco Silva, Sun/).click();
    await page.getByRole('radio', { name: 'Sick' }).click();
    await doubleTap(getButton(page, 'Save'), 'createRotaOverride');
    await getButton(page, /^Marco Silva, Sun/).click();
    await doubleTap(getButton(page, 'Undo'), 'removeRotaOverride');
    await getButton(page, 'Cycle of Marco Silva').click();
    await getButton(page, 'Take off the rota').click();
    await doubleTap(getSheetButton(page, 'Take off the rota'), 'endRota');

    await page.goto(`patrols/${run.id}`);
    await getButton(page, 'Give to a guard').click();
    await doubleTap(
      page.getByRole('radio', { name: 'Tomas Novak' }),
      'assignPatrolRun',
    );
  },
};
