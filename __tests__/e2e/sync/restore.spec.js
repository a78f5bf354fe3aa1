import { recordRestore } from '@estatecrew/domain/restores/staffCheck.js';
import { createTestBill } from '../../support/modules/fees.js';
import { buildReceiptCopy } from '../../support/modules/restores.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  getText,
  test,
} from '../support/fixtures.js';
import { expectFinishedScreen } from '../support/screenAudit.js';

test('after a restore the manager checks the staff, dismisses one payment and accepts the others', async ({
  server,
  community: { project, manager, clerk },
  openApp,
}) => {
  const bill = await createTestBill(manager);
  const copies = [1, 2, 3].map(number =>
    buildReceiptCopy(bill, {
      receiptNo: `R00000${number}`,
      amountCents: 1000 * number,
    }),
  );
  const [{ amountCents, method, collectedAt: createdAt }] = copies;
  copies[0].corrections = [
    {
      id: crypto.randomUUID(),
      kind: 'reversal',
      reason: 'Wrong flat',
      amountCents,
      method,
      createdAt,
    },
  ];
  copies[2].handover = { id: crypto.randomUUID(), createdAt };
  await clerk.post('/recovered-receipts', { copies });
  await server.services.transactions.runOperation(
    { projectId: project.id },
    context => recordRestore(context, '2027-01-05T03:00:00.000Z'),
  );

  const page = await openApp(manager);
  await expect(getText(page, /The backup ends at .*03:00/)).toBeVisible();
  await expectFinishedScreen(page, 'Home after a restore');
  await getButton(page, 'Staff list is right').click();
  await expect(getText(page, /The backup ends/)).toBeHidden();
  await getButton(page, /^All \d/).click();
  await getButton(page, 'Review all').click();
  await getButton(page, /R000001/)
    .last()
    .click();
  await expect(getText(page, /Wrong flat/)).toBeVisible();
  await expectFinishedScreen(page, 'RecoveredReceipt');

  const desk = await openApp(manager, {
    path: 'recovered-receipts',
    viewport: DESK_VIEWPORT,
  });
  await getText(desk, 'R000002').click();
  await expect(getButton(desk, 'Dismiss')).toBeVisible();
  await expectFinishedScreen(desk, 'RecoveredReceipts');
  await getButton(desk, 'Dismiss').click();
  await desk.getByLabel('Reason').fill('Entered by hand');
  await getButton(desk.getByRole('dialog'), 'Dismiss').click();

  await page.goBack();
  await expect(getText(page, /R000003/)).toBeVisible();
  await expect(getText(page, /R000002/)).toBeHidden();
  await expectFinishedScreen(page, 'RecoveredReceipts');
  await getButton(page, 'Accept all').click();
  await expect(getText(page, /changes by \$30\.00/)).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Accept').dblclick();
  await expect(getText(page, 'No payments here')).toBeVisible();
  expect(await manager.get(`/bills/${bill.id}`)).toMatchObject({
    paidCents: 3000,
  });
});
