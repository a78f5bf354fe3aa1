import {
  CHECKPOINTS,
  createTestRun,
} from '../../../support/modules/patrols.js';
import { getButton } from '../../support/fixtures.js';
import { fillField, getSheetButton } from './controls.js';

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
    await doubleTap(getButton(page, 'Start patrol'));
    await page.getByText('in range').waitFor();
    await doubleTap(getButton(page, 'Check in'));
    await doubleTap(getButton(page, 'Finish'));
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
    await doubleTap(getButton(page, 'Save'));

    await page.goto(`route-editor/${route.id}`);
    await getButton(page, /^Replace the label/).click();
    await doubleTap(getSheetButton(page, 'Replace'));
    await getButton(page, 'Archive route').click();
    await doubleTap(getSheetButton(page, 'Archive'));
    await doubleTap(getButton(page, 'Restore route'));
    await fillField(page, 'Route name', 'East round');
    await doubleTap(getButton(page, 'Save'));
  },
};
