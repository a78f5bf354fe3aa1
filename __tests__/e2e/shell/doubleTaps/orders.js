import { createTestUnit } from '../../../support/modules/fees.js';
import {
  completeOrder,
  createOrderInStatus,
  patchOrder,
  postEvent,
} from '../../../support/modules/orders.js';
import {
  DESK_VIEWPORT,
  expect,
  getButton,
  openTab,
  setServerReachable,
} from '../../support/fixtures.js';
import { addPhotos } from '../../support/orders.js';
import { getRowCheckbox } from '../../support/tables.js';
import {
  fillField,
  getSheetButton,
  getSubmitButton,
  openMenuAction,
} from './controls.js';

const createOrders = (community, status) =>
  Promise.all([1, 2].map(() => createOrderInStatus(community, status)));

const fillSheetText = (page, text) =>
  page.getByRole('dialog').getByRole('textbox').first().fill(text);

export const ORDER_CASES = {
  async "a technician's steps on orders"(community, openApp) {
    const [order] = await createOrders(community, 'Assigned');
    const { page, doubleTap } = await openApp(
      community.technician,
      `orders/${order.id}`,
    );
    await doubleTap(getButton(page, 'Accept'), 'accept');
    await doubleTap(getButton(page, 'Start'), 'start');

    await createOrders(community, 'New');
    await createOrderInStatus(community, 'Assigned');
    await page.goto('orders');
    await doubleTap(getButton(page, 'Claim').first(), 'assign');
    await doubleTap(getButton(page, 'Accept').first(), 'accept');
    await openTab(page, 'Reminders');
    await doubleTap(getButton(page, 'Mark all as read'), 'markRemindersRead');
  },

  async "a manager's steps on an order of their own"(community, openApp) {
    const { manager, clerk } = community;
    const { id } = await createOrderInStatus(
      { ...community, technician: manager },
      'InProgress',
    );
    const { page, doubleTap } = await openApp(manager, `orders/${id}`);
    await getButton(page, 'Complete').click();
    await fillSheetText(page, 'Fixed');
    await addPhotos(page, 1);
    await doubleTap(getButton(page, 'Complete order'), 'complete');
    await getButton(page, 'Reject').click();
    await fillSheetText(page, 'Still drips');
    await doubleTap(getButton(page, 'Reject work'), 'reject');
    await openMenuAction(page, /^Add note/);
    await fillSheetText(page, 'Call first');
    await doubleTap(getButton(page, 'Post note'), 'note');
    await openMenuAction(page, /^Add supervision note/);
    await fillSheetText(page, 'Finish today');
    await doubleTap(getButton(page, 'Send note'), 'supervise');
    await openMenuAction(page, /^Reassign/);
    await doubleTap(page.getByRole('radio', { name: 'Marco Silva' }), 'assign');
    await openMenuAction(page, /^Edit/);
    await fillField(page, 'Title', 'Flood');
    await doubleTap(getButton(page, 'Save'), 'editOrder');

    await setServerReachable(page, false);
    await openMenuAction(page, /^Reassign/);
    await page.getByRole('radio', { name: 'Wei Zhang' }).click();
    await patchOrder(clerk, await clerk.get(`/orders/${id}`), {
      title: 'Leak',
    });
    await setServerReachable(page, true);
    await doubleTap(getButton(page, 'Reapply'), 'assign');
    await openMenuAction(page, /^Cancel order/);
    await fillSheetText(page, 'Duplicate');
    await doubleTap(getSheetButton(page, 'Cancel order'), 'cancel');
  },

  async 'visits, holds, callers, merges and call-backs'(community, openApp) {
    const caller = { residentName: 'Mrs Adams' };
    const [order] = await createOrders(community, 'Assigned');
    const { page, doubleTap } = await openApp(
      community.clerk,
      `orders/${order.id}`,
    );
    await getButton(page, 'Book visit').click();
    await doubleTap(getButton(page, 'Book this window'), 'schedule');
    await doubleTap(getButton(page, 'Nobody home'), 'nobody-home');
    await getButton(page, 'Close').click();
    await getButton(page, 'Put on hold').click();
    await page.getByRole('radio', { name: 'A part' }).click();
    await doubleTap(getButton(page, 'Start waiting'), 'hold');
    await doubleTap(getButton(page, 'End hold'), 'resume');
    await openMenuAction(page, /^Add caller/);
    await fillField(page, 'Resident name', caller.residentName);
    await doubleTap(getButton(page, 'Save'), 'add-caller');
    await openMenuAction(page, /^Merge into/);
    await getButton(page, /^Order to keep/).click();
    await page.getByRole('radio', { name: 'Leak' }).click();
    await doubleTap(getButton(page, 'Merge'), 'mergeOrder');

    await createOrderInStatus(community, 'Completed', caller);
    await page.goto('orders/call-backs');
    await getButton(page, 'Call back').click();
    await page.getByRole('radio', { name: '4 ★' }).click();
    await doubleTap(getButton(page, 'Save'), 'rate');
  },

  async "a manager's order list"(community, openApp) {
    await createOrders(community, 'Completed');
    const { page, doubleTap } = await openApp(
      community.manager,
      'orders?tab=done',
    );
    await doubleTap(getButton(page, 'Verify').first(), 'verify');
    await getButton(page, 'New order').click();
    await fillField(page, 'Title', 'Broken lamp');
    await doubleTap(getButton(page, 'Save'), 'createOrder');
  },

  async 'charges and bulk actions at a desk'(community, openApp) {
    const { manager, technician } = community;
    const { id: unitId } = await createTestUnit(manager);
    const tenant = await manager.post('/residents', {
      unitId,
      role: 'tenant',
      name: 'Mei Wong',
    });
    async function createUnbilledOrder() {
      const order = await completeOrder(
        technician,
        await createOrderInStatus(
          { ...community, clerk: technician },
          'InProgress',
          { unitId },
        ),
        {
          isChargeable: true,
          costLines: [{ label: 'Valve', amountCents: 1999 }],
        },
      );
      return postEvent(technician, order, 'verify');
    }
    const billed = await createUnbilledOrder();
    const waived = await createUnbilledOrder();
    await createOrders(community, 'New');
    await createOrders(community, 'Completed');
    const { page, doubleTap } = await openApp(manager, 'orders?tab=all', {
      viewport: DESK_VIEWPORT,
    });
    await getRowCheckbox(page, 'all').click();
    await getButton(page, 'Assign').click();
    await doubleTap(
      page.getByRole('radio', { name: 'Marco Silva' }),
      'assign',
      2,
    );
    await getButton(page, 'Verify').click();
    await doubleTap(getSheetButton(page, 'Verify'), 'verify', 2);

    await page.goto(`orders/${billed.id}`);
    await getButton(page, 'Confirm charge').click();
    await page.getByRole('radio', { name: 'Mei Wong' }).click();
    await doubleTap(getSubmitButton(page), 'confirm-charge');
    await page.goto(`orders/${waived.id}`);
    await openMenuAction(page, /^Waive charge/);
    await fillSheetText(page, 'Our own fault');
    await doubleTap(getSubmitButton(page), 'waive-charge');
    expect(await manager.get('/bills')).toMatchObject([
      { orderId: billed.id, residentId: tenant.id, amountCents: 1999 },
    ]);
  },
};
