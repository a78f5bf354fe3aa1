import {
  CHECKPOINTS,
  createTestRoute,
  createTestRun,
} from '../../../support/modules/patrols.js';
import { getButton } from '../../support/fixtures.js';
import { handleFileDialogs, fillField, getSheetButton } from './controls.js';

const [GATE, SHED] = CHECKPOINTS;

export const PATROL_CASES = {
  async "a guard's patrol"(community, openApp) {
    const { run } = await createTestRun(community, { checkpoints: [GATE] });
    const { page, doubleTap } = await openApp(
      community.guard,
      `patrols/${run.id}`,
      {
        permissions: ['geolocation'],
        geolocation: { latitude: GATE.lat, longitude: GATE.lng, accuracy: 8 },
      },
    );
    await doubleTap(getButton(page, 'Start patrol'), 'startPatrolRun');
    await page.getByText('in range').waitFor();
    await doubleTap(getButton(page, 'Check in'), 'addCheckIn');
    await handleFileDialogs(page);
    await doubleTap(getButton(page, 'Add photo'), 'addCheckInPhoto');
    await doubleTap(getButton(page, 'Finish'), 'finishPatrolRun');
  },

  async "a manager's routes and reviews"(community, openApp) {
    const { manager, guard } = community;
    const { route, run, path } = await createTestRun(community, {
      checkpoints: [GATE, { ...SHED, isIndoor: true }],
    });
    await guard.post(`${path}/start`);
    await guard.post(`${path}/finish`);
    const { page, doubleTap } = await openApp(manager, `patrols/${run.id}`);
    await getButton(page, 'Mark as reviewed').click();
    await doubleTap(getButton(page, 'Save'), 'reviewPatrolRun');

    await page.goto(`route-editor/${route.id}`);
    await getButton(page, /^Replace the label/).click();
    await doubleTap(getSheetButton(page, 'Replace'), 'replaceCheckpointLabel');
    await getButton(page, 'Archive route').click();
    await doubleTap(getSheetButton(page, 'Archive'), 'editRoute');
    await doubleTap(getButton(page, 'Restore route'), 'editRoute');
    await fillField(page, 'Route name', 'East round');
    await doubleTap(getButton(page, 'Save'), 'editRoute');
  },

  async 'a site plan, a new route and an extra patrol'(community, openApp) {
    await createTestRoute(community);
    const { page, doubleTap } = await openApp(community.manager, 'routes');
    await handleFileDialogs(page);
    await getButton(page, /Site plan/).click();
    await getButton(page, 'Choose a picture').click();
    const picture = page.getByRole('img', { name: 'Site plan picture' });
    await picture.click({ position: { x: 20, y: 20 } });
    await picture.click({ position: { x: 300, y: 220 } });
    await page.getByLabel('Latitude').first().fill('31.2304, 121.4737');
    await page.getByLabel('Latitude').last().fill('31.2286, 121.4767');
    await doubleTap(getButton(page, 'Save'), 'createSitePlan');
    await getButton(page, /Site plan/).click();
    await getButton(page, 'Remove site plan').click();
    await doubleTap(getSheetButton(page, 'Remove'), 'removeSitePlan');

    await getButton(page, 'New route').click();
    await fillField(page, 'Route name', 'West round');
    await getButton(page, 'Add checkpoint').click();
    await page.getByLabel('Checkpoint name').fill('Main gate');
    await page.getByLabel('Latitude').fill('31.2304, 121.4737');
    await getButton(page, 'Done').click();
    await doubleTap(getButton(page, 'Save'), 'createRoute');
    await page.goto('patrols');
    await getButton(page, 'Extra patrol').click();
    await doubleTap(getButton(page, 'Send to guards'), 'createPatrolRun');
  },
};
