import { createTestUnit } from '../../../support/modules/fees.js';
import { createTestReport } from '../../../support/modules/inbox.js';
import { postOrder } from '../../../support/modules/orders.js';
import { getButton, getText } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

export const INBOX_CASES = {
  async "a manager's posters, inbox, notices and mail"(
    { server, manager },
    openApp,
  ) {
    const location = { locationText: 'Clubhouse' };
    const order = await postOrder(manager, {
      ...location,
      residentName: 'Mrs Adams',
    });
    await createTestUnit(manager, { ownerEmail: 'ana@example.com' });
    const joined = await createTestReport(manager, location);
    const declined = await createTestReport(manager);
    const { page, doubleTap } = await openApp(manager, 'posters');
    await getButton(page, 'New poster').click();
    await doubleTap(getSheetButton(page, 'Create poster'), 'createReportLink');
    await getButton(page, 'Revoke').click();
    await doubleTap(getSheetButton(page, 'Revoke'), 'revokeReportLink');
    await page.goto('posters');
    await getButton(page, 'Phone and mail').first().click();
    await page.getByRole('dialog').getByRole('textbox').fill('202 555 0101');
    await doubleTap(getSheetButton(page, 'Save'), 'setResidentSettings');
    await page.goto(`orders/${order.id}`);
    await getText(page, 'Keep the caller informed').click();
    await doubleTap(
      getSheetButton(page, /^Tracking link/),
      'shareTrackingLink',
    );

    await page.goto(`inbox/${joined.id}`);
    await getButton(page, 'Join an order').click();
    await doubleTap(getSheetButton(page, 'Add this caller'), 'joinReport');
    await page.goto(`inbox/${declined.id}`);
    await getButton(page, 'Decline').click();
    await fillField(page, 'Reason for the resident', 'Ask the city');
    await doubleTap(getSheetButton(page, 'Decline'), 'declineReport');

    await page.goto('notices');
    await getButton(page, 'New notice').click();
    await fillField(page, 'Title', 'No water');
    await fillField(page, 'Text', 'Until noon');
    await doubleTap(getButton(page, 'Post notice'), 'createNotice');
    await getButton(page, /No water/).click();
    await getButton(page, 'Mail notice').click();
    // A mailing can be stopped only while a message is pending.
    const { sendQueuedMail } = server.mailer;
    server.mailer.sendQueuedMail = () =>
      Promise.reject(new Error('SMTP is unavailable'));
    try {
      await doubleTap(getSheetButton(page, 'Send 1 message'), 'createMailing');
      await doubleTap(getButton(page, 'Stop sending'), 'stopMailing');
    } finally {
      server.mailer.sendQueuedMail = sendQueuedMail;
    }
    const [notice] = await manager.get('/notices');
    await page.goto(`notices/edit?id=${notice.id}`);
    await fillField(page, 'Text', 'Until 14:00');
    await doubleTap(getButton(page, 'Save'), 'editNotice');
    await page.goto(`notices/${notice.id}`);
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'), 'withdrawNotice');
  },
};
