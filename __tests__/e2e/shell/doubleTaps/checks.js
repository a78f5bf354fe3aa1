import { createJpeg } from '../../../support/apiClient.js';
import {
  createDevices,
  createSchedule,
  createTask,
  PUMP,
  requestCompletion,
} from '../../../support/modules/checks.js';
import { chooseFiles, getButton, getText } from '../../support/fixtures.js';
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
    await doubleTap(getButton(page, 'Called, put on hold'), 'callContractor');
    await getButton(page, 'Arrived').click();
    await doubleTap(getButton(page, 'Save'), 'recordContractorStep');
    await page.goto(`contractors/${contractor.id}`);
    await getButton(page, 'Archive').click();
    await doubleTap(getSheetButton(page, 'Archive'), 'editContractor');
    await page.goto('contractors/edit');
    await fillField(page, 'Name', 'Aqua Pumps');
    await doubleTap(getButton(page, 'Save'), 'createContractor');

    await page.goto('documents');
    await getButton(page, /^(New|Add) document/).click();
    await fillField(page, 'Title', 'Permit');
    await chooseFiles(getButton(page, 'Add photos'), [await createJpeg()]);
    await getButton(page, /^Photo 1/).waitFor();
    await doubleTap(getButton(page, 'Save'), 'createDocument');
    await getText(page, 'Permit').click();
    await getButton(page, 'Edit').click();
    await fillField(page, 'Title', 'Pool permit');
    await doubleTap(getButton(page, 'Save'), 'editDocument');
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'), 'withdrawDocument');
  },

  async "a technician's checks"({ manager, technician }, openApp) {
    const task = await createTask(manager);
    await createDevices(manager, 3);
    await createSchedule(manager);
    const [round] = await manager.get('/check-rounds');
    const { page, doubleTap } = await openApp(technician, `checks/${task.id}`);
    await doubleTap(getButton(page, 'Claim'), 'assignCheckTask');
    await page.getByRole('radio', { name: 'Pass' }).click();
    await fillField(page, /^Pressure/, '0.4');
    await doubleTap(getButton(page, 'Submit inspection'), 'completeCheckTask');

    await page.goto(`rounds/${round.id}`);
    await getButton(page, /PUMP-1/).click();
    await fillField(page, /^Pressure/, '0.4');
    await doubleTap(getButton(page, 'All OK'), 'completeCheckTask');
    await getButton(page, 'Missing').click();
    await doubleTap(getButton(page, 'Tell the manager'), 'recordCheckAttempt');
  },

  async "a manager's checks and devices"({ manager }, openApp) {
    const task = await createTask(manager);
    const [device] = await createDevices(manager, 1);
    await createSchedule(manager);
    const { page, doubleTap } = await openApp(manager, `checks/${task.id}`);
    await getButton(page, 'Assign').click();
    await doubleTap(
      page.getByRole('radio', { name: 'Marco Silva' }),
      'assignCheckTask',
    );
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'), 'withdrawCheckTask');

    await page.goto('checklists');
    await doubleTap(getButton(page, 'Archive').first(), 'editTemplate');
    await getButton(page, 'Duplicate').first().click();
    await doubleTap(getButton(page, 'Save'), 'createTemplate');
    await page.goto('schedules');
    await doubleTap(getButton(page, 'Pause'), 'editCheckSchedule');

    await page.goto(`devices/${device.id}`);
    await openMenuAction(page, /^Retire/);
    await doubleTap(getSheetButton(page, 'Retire'), 'editDevice');
    await getButton(page, 'More actions').click();
    await doubleTap(getSheetButton(page, /^Return to service/), 'editDevice');
    await getButton(page, 'Inspect').click();
    await doubleTap(
      getSheetButton(page, /Water pump inspection/).first(),
      'createCheckTask',
    );
    await page.goto('devices/edit');
    await fillField(page, 'Code', 'LIFT-1');
    await fillField(page, 'Name', 'Lift');
    await doubleTap(getButton(page, 'Save'), 'createDevice');
  },

  async "a manager's rounds and maintenance review"({ manager }, openApp) {
    const [{ id: deviceId }] = await createDevices(manager, 2);
    await requestCompletion(
      manager,
      await createTask(manager, { kind: 'maintenance', deviceId }),
      { 0: { value: 'fail', note: 'Seized' } },
    );
    const { page, doubleTap } = await openApp(manager, 'supervision');
    await doubleTap(getButton(page, 'Mark reviewed'), 'reviewMaintenance');

    await page.goto('schedules/edit');
    await getButton(page, /^Checklist:/).click();
    for (const name of [/Water pump/, 'Daily', 'Category']) {
      await page.getByRole('radio', { name }).click();
    }
    await getButton(page, /^Category:/).click();
    await page.getByRole('radio', { name: PUMP.category }).click();
    await doubleTap(getButton(page, 'Save'), 'createCheckSchedule');
    const [round] = await manager.get('/check-rounds');
    await page.goto(`rounds/${round.id}`);
    await getButton(page, 'Assign').click();
    await doubleTap(
      page.getByRole('radio', { name: 'Marco Silva' }),
      'assignCheckRound',
    );
    await getButton(page, 'Withdraw').click();
    await doubleTap(getSheetButton(page, 'Withdraw'), 'withdrawCheckRound');
  },
};
