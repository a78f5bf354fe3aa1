import { after, before, beforeEach, describe } from 'node:test';
import { BACKENDS, startTestServer } from './server.js';

/** Declares the tests of `defineTests(server)` once for each backend. `server` is started before the first. */
export function describeBackends(title, defineTests) {
  for (const backend of BACKENDS) {
    describe(`${title} (${backend})`, () => {
      const server = {};
      before(async () => {
        Object.assign(server, await startTestServer({ backend }));
      });
      after(() => server.close());
      defineTests(server);
    });
  }
}

/**
 * Declares the tests of `defineTests(fixture)` once for each backend. Each test finds a new
 * community's clients on `fixture`, and `fixture.server` with its clock frozen at `now`.
 */
export function describeContract(title, { now }, defineTests) {
  describeBackends(title, server => {
    const fixture = { server };
    beforeEach(async () => {
      server.clock.setNow(now, { isFrozen: true });
      Object.assign(fixture, await server.createCommunity());
    });
    defineTests(fixture);
  });
}
