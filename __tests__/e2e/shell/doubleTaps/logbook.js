import { createEntry } from '../../../support/modules/logbook.js';
import { getButton } from '../../support/fixtures.js';
import { fillField } from './controls.js';

export const LOGBOOK_CASES = {
  async "a guard's logbook"({ guard, clerk }, openApp) {
    await createEntry(clerk, 'parcel', 'Box');
    await createEntry(clerk, 'visitor', 'Piano tuner');
    const { page, doubleTap } = await openApp(guard, '');
    await doubleTap(getButton(page, 'I have read this'), 'acknowledgeLog');
    await getButton(page, 'Visitor').click();
    await fillField(page, 'Visitor or contractor', 'Elena Petrova');
    await doubleTap(getButton(page, 'Save'), 'createLogEntry');

    await getButton(page, /Open in log/).click();
    await doubleTap(getButton(page, 'Has left').first(), 'closeLogEntry');
    await getButton(page, 'Hand out').click();
    await fillField(page, 'Collected by', 'Mr Kim');
    await doubleTap(getButton(page, 'Save'), 'closeLogEntry');
    await getButton(page, /Piano tuner/).click();
    await getButton(page, 'Add a correction').click();
    await fillField(page, 'Correction', 'Organ tuner');
    await doubleTap(getButton(page, 'Save'), 'correctLogEntry');
  },
};
