import { expect } from '@playwright/test';
import { findRecords } from '../../../backend/services/sync/reads.js';
import { seedDemoCommunity } from '../../../dev/demo/index.js';
import { DEMO_STAFF } from '../../../dev/demo/staff.js';
import { signInUser } from '../../support/modules/accounts.js';

/** Seeds the demo community. Returns its signed-in `manager`, and `resolvePath` for an entry of SCREEN_VISITS. */
export async function openDemoCommunity(server) {
  await seedDemoCommunity(server);
  const { email } = DEMO_STAFF.manager;
  const [user] = await server.models.find('users', { filter: { email } });
  const [project] = await server.models.find('projects', {
    filter: { createdBy: user.id },
  });
  const manager = await signInUser(server, { email }, project.id);
  // The first request runs the project's jobs, which create today's checks.
  await manager.get('/orders');
  return {
    manager,
    async resolvePath({ path, entity, filter }) {
      if (!entity) {
        return path;
      }
      const [record] = await findRecords(server.models, project.id, entity, {
        filter,
      });
      expect(record, `demo record for ${path}`).toBeDefined();
      return path.replace(':id', record.id);
    },
  };
}

/** Follows `path` as the browser's Back button does, which is quicker than loading the page. */
export const navigateInPage = (page, path) =>
  page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
