import {
  createOrderInStatus,
  patchOrder,
} from '../../../support/modules/orders.js';
import {
  getButton,
  openTab,
  setServerReachable,
} from '../../support/fixtures.js';
import { addPhotos } from '../../support/orders.js';
import { fillField, getSheetButton, openMenuAction } from './controls.js';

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
    await doubleTap(getButton(page, 'Accept'));
    await openMenuAction(page, /^Book visit/);
    await doubleTap(getButton(page, 'Book this window'));
    await doubleTap(getButton(page, 'Start'));
    await openMenuAction(page, /^Put on hold/);
    await page.getByRole('radio', { name: 'A part' }).click();
    await doubleTap(getButton(page, 'Start waiting'));
    await doubleTap(getButton(page, 'End hold').first());

    await createOrders(community, 'New');
    await createOrderInStatus(community, 'Assigned');
    await page.goto('orders');
    await doubleTap(getButton(page, 'Claim').first());
    await doubleTap(getButton(page, 'Accept').first());
    await openTab(page, 'Reminders');
    await doubleTap(getButton(page, 'Mark all as read'));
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
    await doubleTap(getButton(page, 'Complete order'));
    await getButton(page, 'Reject').click();
    await fillSheetText(page, 'Still drips');
    await doubleTap(getButton(page, 'Reject work'));
    for (const [action, label] of [
      [/^Add note/, 'Post note'],
      [/^Add supervision note/, 'Send note'],
    ]) {
      await openMenuAction(page, action);
      await fillSheetText(page, 'Call first');
      await doubleTap(getButton(page, label));
    }
    await openMenuAction(page, /^Reassign/);
    await doubleTap(page.getByRole('radio', { name: 'Marco Silva' }));
    await openMenuAction(page, /^Edit/);
    await fillField(page, 'Title', 'Flood');
    await doubleTap(getButton(page, 'Save'));

    await setServerReachable(page, false);
    await openMenuAction(page, /^Reassign/);
    await page.getByRole('radio', { name: 'Wei Zhang' }).click();
    await patchOrder(clerk, await clerk.get(`/orders/${id}`), {
      title: 'Leak',
    });
    await setServerReachable(page, true);
    await doubleTap(getButton(page, 'Reapply'));
    await openMenuAction(page, /^Cancel order/);
    await fillSheetText(page, 'Duplicate');
    await doubleTap(getSheetButton(page, 'Cancel order'));
  },

  async 'visits, holds, callers, merges and call-backs'(community, openApp) {
    const caller = { residentName: 'Mrs Adams' };
    const [order] = await createOrders(community, 'Assigned');
    const { page, doubleTap } = await openApp(
      community.clerk,
      `orders/${order.id}`,
    );
    await getButton(page, 'Book visit').click();
    await doubleTap(getButton(page, 'Book this window'));
    await doubleTap(getButton(page, 'Nobody home'));
    await getButton(page, 'Close').click();
    await getButton(page, 'Put on hold').click();
    await page.getByRole('radio', { name: 'A part' }).click();
    await doubleTap(getButton(page, 'Start waiting'));
    await doubleTap(getButton(page, 'End hold'));
    await openMenuAction(page, /^Add caller/);
    await fillField(page, 'Resident name', caller.residentName);
    await doubleTap(getButton(page, 'Save'));
    await openMenuAction(page, /^Merge into/);
    await getButton(page, /^Order to keep/).click();
    await page.getByRole('radio', { name: 'Leak' }).click();
    await doubleTap(getButton(page, 'Merge'));

    await createOrderInStatus(community, 'Completed', caller);
    await page.goto('orders/call-backs');
    await getButton(page, 'Call back').click();
    await page.getByRole('radio', { name: '4 ★' }).click();
    await doubleTap(getButton(page, 'Save'));
  },

  async "a manager's order list"(community, openApp) {
    await createOrders(community, 'Completed');
    const { page, doubleTap } = await openApp(
      community.manager,
      'orders?tab=done',
    );
    await doubleTap(getButton(page, 'Verify').first());
    await getButton(page, 'New order').click();
    await fillField(page, 'Title', 'Broken lamp');
    await doubleTap(getButton(page, 'Save'));
  },
};
