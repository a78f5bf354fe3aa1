import { createPhone } from '../../../support/modules/accounts.js';
import { expect, getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

export const ADMINISTRATION_CASES = {
  async 'staff, areas and settings'({ manager }, openApp) {
    const { page, doubleTap } = await openApp(manager, 'staff');
    await getButton(page, 'Add phone-only staff').click();
    await fillField(page, 'Name', 'Li Qiang');
    await fillField(page, /^Phone/, createPhone());
    await page.getByRole('checkbox', { name: 'Security guard' }).click();
    await doubleTap(getButton(page, 'Save'));
    await getButton(page, 'Change roles').click();
    await page.getByRole('checkbox', { name: 'Repair technician' }).click();
    await doubleTap(getSheetButton(page, /Save|Change roles/), 'updateMember');
    await getButton(page, 'Remove from project').click();
    await doubleTap(
      getSheetButton(page, 'Remove from project'),
      'updateMember',
    );

    await page.goto('areas');
    await getButton(page, 'New area').click();
    await fillField(page, 'Area name', 'Garden');
    await doubleTap(getButton(page, 'Save'), 'createArea');
    await doubleTap(getButton(page, 'Archive Garden'), 'updateArea');

    await page.goto('settings');
    await fillField(page, 'Community name', 'Riverside Park');
    await fillField(page, 'Normal (hours)', '48');
    await doubleTap(getButton(page, 'Save'));
    expect(await manager.get('/projects')).toMatchObject([
      { dueHours: { urgent: 2, normal: 48, low: 72 } },
    ]);
  },
};
