import { createTestMeter } from '../../../support/modules/charges.js';
import { createTestUnit } from '../../../support/modules/fees.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

export const MONTH_END_CASES = {
  async "a manager's month-end"({ server, manager }, openApp) {
    const meter = await createTestMeter(manager);
    const { page, doubleTap } = await openApp(manager, `meters/${meter.id}`);
    await getButton(page, 'Record reading').click();
    await fillField(page, 'Reading', '105');
    await doubleTap(getButton(page, 'Save'), 'recordReading');
    await getButton(page, /^Correct reading/).click();
    await fillField(page, 'Reading', '104');
    await doubleTap(getSheetButton(page, 'Save'), 'correctReading');
    await getButton(page, /^Correct reading/).click();
    await getSheetButton(page, 'Discard reading').click();
    await doubleTap(getSheetButton(page, 'Discard reading'), 'discardReading');
    await getButton(page, 'Replace meter').click();
    await fillField(page, "Old meter's last value", '106');
    await fillField(page, "New meter's serial no.", 'N-1');
    await doubleTap(getSheetButton(page, 'Save'), 'replaceMeter');

    await page.goto(
      `month-end?step=billing&billing=${server.clock.getNow().slice(0, 7)}`,
    );
    await doubleTap(getButton(page, 'Create 1 bill · $21.00'), 'runBilling');
    await getButton(page, 'Undo run').click();
    await fillField(page, 'Reason', 'Wrong rate');
    await doubleTap(getSheetButton(page, 'Undo run'), 'undoBillingRun');
    await page.getByRole('tab', { name: /^Close/ }).click();
    await getButton(page, 'Close the books').click();
    await doubleTap(getSheetButton(page, 'Close the books'));
  },

  async 'charges, discounts and meters'({ manager }, openApp) {
    const meter = await createTestMeter(manager);
    const { page, doubleTap } = await openApp(manager, 'charges');
    await getButton(page, 'New charge').click();
    await fillField(page, 'Name', 'Parking');
    await fillField(page, 'Amount', '120');
    await doubleTap(getButton(page, 'Save'), 'createCharge');
    await page.goto(`charges/edit?id=${meter.chargeId}`);
    await fillField(page, 'Due day', '20');
    await doubleTap(getButton(page, 'Save'), 'editCharge');

    await page.goto(
      `charges/override?chargeId=${meter.chargeId}&unitId=${meter.unitId}`,
    );
    await fillField(page, /^Discount/, '30');
    await fillField(page, 'Reason', 'Vacant');
    await doubleTap(getButton(page, 'Save'), 'createChargeOverride');
    const [override] = await manager.get('/charge-overrides');
    await page.goto(`charges/override?id=${override.id}`);
    await fillField(page, /^Discount/, '50');
    await doubleTap(getButton(page, 'Save'), 'editChargeOverride');

    await page.goto(`meters/edit?id=${meter.id}`);
    await fillField(page, 'Serial no.', 'W-1');
    await doubleTap(getButton(page, 'Save'), 'editMeter');
    await createTestUnit(manager, { building: 'Annex' });
    await page.goto('meters/edit');
    await getButton(page, /^Unit:/).click();
    await page.getByRole('radio', { name: 'Annex' }).click();
    await fillField(page, 'Serial no.', 'W-2');
    await fillField(page, 'First value', '0');
    await doubleTap(getButton(page, 'Save'), 'createMeter');
  },
};
