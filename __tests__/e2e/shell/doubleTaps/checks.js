import {
  createDevices,
  createSchedule,
  createTask,
} from '../../../support/modules/checks.js';
import { createDocument } from '../../../support/modules/documents.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton, openMenuAction } from './controls.js';

export const CHECK_CASES = {
  async 'documents and contractors'({ manager }, openApp) {
    const [{ id: deviceId }] = await createDevices(manager, 1);
    const contractor = await manager.post('/contractors', {
      name: 'Summit Lifts',
      deviceIds: [deviceId],
    });
    const order = await manager.post('/orders', {
      type: 'equipment-repair',
      title: 'Stopped',
      priority: 'low',
      deviceId,
    });
    const { page, doubleTap } = await openApp(manager, `orders/${order.id}`);
    await getButton(page, 'Call the contractor').click();
    await doubleTap(getButton(page, 'Called, put on hold'));
    await getButton(page, 'Arrived').click();
    await doubleTap(getButton(page, 'Save'));
    await page.goto(`contractors/${contractor.id}`);
    await getButton(page, 'Archive').click();
    await doubleTap(getSheetButton(page, 'Archive'));
    await page.goto(`documents/${(await createDocument(manager)).id}`);
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'));
  },

  async "a technician's checks"({ manager, technician }, openApp) {
    const task = await createTask(manager);
    await createDevices(manager, 3);
    await createSchedule(manager);
    const [round] = await manager.get('/check-rounds');
    const { page, doubleTap } = await openApp(technician, `checks/${task.id}`);
    await doubleTap(getButton(page, 'Claim'));
    await page.getByRole('radio', { name: 'Pass' }).click();
    await fillField(page, /^Pressure/, '0.4');
    await doubleTap(getButton(page, 'Submit inspection'));

    await page.goto(`rounds/${round.id}`);
    await getButton(page, /PUMP-1/).click();
    await fillField(page, /^Pressure/, '0.4');
    await doubleTap(getButton(page, 'All OK'));
    await getButton(page, 'Missing').click();
    await doubleTap(getButton(page, 'Tell the manager'));
  },

  async "a manager's checks and devices"({ manager }, openApp) {
    const task = await createTask(manager);
    const [device] = await createDevices(manager, 1);
    await createSchedule(manager);
    const { page, doubleTap } = await openApp(manager, `checks/${task.id}`);
    await getButton(page, 'Assign').click();
    await doubleTap(page.getByRole('radio', { name: 'Marco Silva' }));
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'));

    await page.goto('checklists');
    await doubleTap(getButton(page, 'Archive').first());
    await getButton(page, 'Duplicate').first().click();
    await doubleTap(getButton(page, 'Save'));
    await page.goto('schedules');
    await doubleTap(getButton(page, 'Pause'));

    await page.goto(`devices/${device.id}`);
    await openMenuAction(page, /^Retire/);
    await doubleTap(getSheetButton(page, 'Retire'));
    await getButton(page, 'More actions').click();
    await doubleTap(getSheetButton(page, /^Return to service/));
    await getButton(page, 'Inspect').click();
    await doubleTap(getSheetButton(page, /Water pump inspection/).first());
    await page.goto('devices/edit');
    await fillField(page, 'Code', 'LIFT-1');
    await fillField(page, 'Name', 'Lift');
    await doubleTap(getButton(page, 'Save'));
  },
};
