import { createTestUnit } from '../../../support/modules/fees.js';
import { createTestReport } from '../../../support/modules/inbox.js';
import { postOrder } from '../../../support/modules/orders.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

export const INBOX_CASES = {
  async "a manager's posters, inbox, notices and mail"({ manager }, openApp) {
    const location = { locationText: 'Clubhouse' };
    await postOrder(manager, location);
    await createTestUnit(manager, { ownerEmail: 'ana@example.com' });
    const joined = await createTestReport(manager, location);
    const declined = await createTestReport(manager);
    const { page, doubleTap } = await openApp(manager, 'posters');
    await getButton(page, 'New poster').click();
    await doubleTap(getSheetButton(page, 'Create poster'));
    await getButton(page, 'Revoke').click();
    await doubleTap(getSheetButton(page, 'Revoke'));

    await page.goto(`inbox/${joined.id}`);
    await getButton(page, 'Join an order').click();
    await doubleTap(getSheetButton(page, 'Add this caller'));
    await page.goto(`inbox/${declined.id}`);
    await getButton(page, 'Decline').click();
    await fillField(page, 'Reason for the resident', 'Ask the city');
    await doubleTap(getSheetButton(page, 'Decline'));

    await page.goto('notices');
    await getButton(page, 'New notice').click();
    await fillField(page, 'Title', 'No water');
    await fillField(page, 'Text', 'Until noon');
    await doubleTap(getButton(page, 'Post notice'));
    await getButton(page, /No water/).click();
    await getButton(page, 'Mail notice').click();
    await doubleTap(getSheetButton(page, 'Send 1 message'));
    await page.goBack();
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'));
  },
};
