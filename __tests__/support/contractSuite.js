import { after, before, beforeEach, describe } from 'node:test';
import { BACKENDS, startTestServer } from './server.js';

/**
 * Declares the tests of `defineTests(fixture)` once for each backend. Each test finds a new
 * community's clients on `fixture`, and `fixture.server` with its clock frozen at `now`.
 */
export function describeContract(title, { now }, defineTests) {
  for (const backend of BACKENDS) {
    describe(`${title} (${backend})`, () => {
      const fixture = {};
      before(async () => {
        fixture.server = await startTestServer({ backend });
      });
      beforeEach(async () => {
        fixture.server.clock.setNow(now, { isFrozen: true });
        Object.assign(fixture, await fixture.server.createCommunity());
      });
      after(() => fixture.server.close());
      defineTests(fixture);
    });
  }
}
