import { once } from 'node:events';
import { describe, it } from 'node:test';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { expect } from 'expect';
import { getIn, setIn } from 'formik';
import { sendMemberChange } from '../../support/modules/accounts.js';
import { connectSocket } from '../../support/operations.js';
import {
  CLERKS,
  COLLECTORS,
  EVERYONE,
  MANAGER,
  MEMBERS,
} from '../../support/routes/callers.js';
import { ROUTE_CASES, setUpRouteSuite } from '../../support/routes/index.js';
import { listRoutes } from '../../support/routes/listRoutes.js';
import {
  listFieldPaths,
  prepareRequest,
  runDueJobs,
  sendRequest,
} from '../../support/routes/requests.js';

const OUTSIDER_REJECTIONS = {
  nobody: '401 unauthenticated',
  foreignManager: '403 forbidden',
  pending: '403 member_pending',
  removed: '403 member_removed',
};
const MEMBER_REJECTION = expect.stringMatching(
  /^(403 forbidden|404 not_found|422 (reference|media)_not_found|unlisted)$/,
);

/** Lists `[name, spellings, readers]` for each value that only `readers` may receive. */
const listSecrets = ({
  secrets,
  project,
  labelTokens,
  callers,
  secondClerk,
}) => [
  ...Object.entries({
    residentName: CLERKS,
    residentPhone: CLERKS,
    ownerName: COLLECTORS,
    ownerPhone: COLLECTORS,
  }).map(([name, readers]) => [name, [secrets[name]], readers]),
  [
    'amount',
    [`${secrets.amountCents}`, (secrets.amountCents / 100).toFixed(2)],
    COLLECTORS,
  ],
  ['invite code', [project.inviteCode], MANAGER],
  ['label token', labelTokens, MANAGER],
  ['address', [secrets.addressText], MEMBERS],
  ["a colleague's phone", [secondClerk.user.phone], MEMBERS],
  [
    "the pending member's name",
    [callers.pending.user.name],
    ['manager', 'pending'],
  ],
  ...[...MEMBERS, 'pending', 'removed'].map(name => [
    `e-mail address of ${name}`,
    [callers[name].user.email],
    ['manager', name],
  ]),
];

const getText = ({ body }) =>
  Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);

function findSecrets(fixture, response) {
  const text = getText(response);
  return listSecrets(fixture).filter(([, spellings]) =>
    spellings.some(spelling => text.includes(spelling)),
  );
}

function getOutcome({ isListing }, { target }, response) {
  if (response.status >= 300) {
    return `${response.status} ${response.body.error.code}`;
  }
  return isListing && !getText(response).includes(`"id":"${target.id}"`)
    ? 'unlisted'
    : 'allowed';
}

/** As `sendRequest`, but the body of a sync holds its later pages too. */
async function fetchWholeResponse(client, request) {
  const response = await sendRequest(client, request);
  const { hasMore, cursor } = response.body.data ?? response.body;
  if (request.path === '/sync' && hasMore) {
    const query = { ...request.query, cursor };
    response.body.nextPage = (
      await fetchWholeResponse(client, { ...request, query })
    ).body;
  }
  return response;
}

/** Sends `request` as `callerName`, asserts that the response leaks no secret, and returns its outcome. */
async function callRoute(
  fixture,
  routeCase,
  request,
  callerName,
  client = fixture.callers[callerName],
) {
  const response = await fetchWholeResponse(client, request);
  const leaks = findSecrets(fixture, response)
    .filter(([, , readers]) => !readers.includes(callerName))
    .map(([name]) => `${name} sent to ${callerName}`);
  expect(leaks).toEqual([]);
  return getOutcome(routeCase, request, response);
}

describe('access', () => {
  const suite = setUpRouteSuite();

  async function expectNoWrite(fixture, sendRequests) {
    await Promise.all([fixture, fixture.foreign].map(runDueJobs));
    const fingerprints = await suite.readFingerprints();
    await sendRequests();
    expect(await suite.readFingerprints()).toEqual(fingerprints);
  }

  async function expectRejections(fixture, routeCase, request) {
    for (const name of EVERYONE.filter(
      caller => !routeCase.allowedCallers.includes(caller),
    )) {
      expect([
        name,
        await callRoute(fixture, routeCase, request, name),
      ]).toEqual([name, OUTSIDER_REJECTIONS[name] ?? MEMBER_REJECTION]);
    }
  }

  /** Calls as the other project's manager, with their own project in X-Project-Id. */
  async function expectProjectsSeparate(fixture, routeCase, request) {
    if (request.target || request.method === 'GET') {
      const outcome = await callRoute(
        fixture,
        routeCase,
        request,
        'foreignManager',
        fixture.foreign.manager,
      );
      expect(outcome).toMatch(
        request.target ? /^(404 not_found|unlisted)$/ : 'allowed',
      );
    }
  }

  /** Replaces each id in the body, in turn, with its counterpart in the other project. */
  async function expectForeignIdsRejected(fixture, routeCase, request) {
    const client = fixture.callers[routeCase.allowedCallers[0]];
    const idPaths = listFieldPaths(request.body).filter(path =>
      isUuid(getIn(request.body, path)),
    );
    if (!client || idPaths.length === 0) {
      return;
    }
    const foreignBody = (await prepareRequest(routeCase, fixture.foreign)).body;
    for (const path of idPaths) {
      const foreignId = getIn(foreignBody, path);
      const sendForeignId = valid =>
        sendRequest(client, {
          ...valid,
          body: setIn(valid.body, path, foreignId),
        });
      if (routeCase.ignoredIdFields?.includes(path.split('.')[0])) {
        const response = await sendForeignId(
          await prepareRequest(routeCase, fixture),
        );
        expect(response.status).toBeLessThan(300);
        expect(getText(response)).not.toMatch(
          new RegExp(`${foreignId}|Count":[1-9]`),
        );
      } else {
        await expectNoWrite(fixture, async () => {
          const { status } = await sendForeignId(request);
          expect(`${path} ${status}`).toMatch(/ (404|422)$/);
        });
      }
    }
  }

  it('has a case for exactly the routes of the router', () => {
    expect([...new Set(ROUTE_CASES.map(({ route }) => route))].sort()).toEqual(
      listRoutes(),
    );
  });

  for (const routeCase of ROUTE_CASES) {
    const { title, method, allowedCallers } = routeCase;
    it(`${title} is for [${allowedCallers}] only`, async () => {
      const fixture = await suite.getFixture(routeCase);
      let request = await prepareRequest(routeCase, fixture);
      await expectNoWrite(fixture, () =>
        expectRejections(fixture, routeCase, request),
      );
      await expectProjectsSeparate(fixture, routeCase, request);
      await expectForeignIdsRejected(fixture, routeCase, request);
      for (const [index, name] of allowedCallers.entries()) {
        if (index > 0 && method !== 'GET') {
          request = await prepareRequest(routeCase, fixture);
        }
        expect([
          name,
          await callRoute(fixture, routeCase, request, name),
        ]).toEqual([name, 'allowed']);
      }
    });
  }

  it("finds every planted secret in the manager's sync", async () => {
    const fixture = await suite.getFixture({ isIsolated: true });
    await Promise.all(
      ['/orders', '/bills', '/routes'].map(path => fixture.create(path)),
    );
    const response = await fixture.manager.request('GET', '/sync');
    expect(findSecrets(fixture, response)).toEqual(listSecrets(fixture));
  });

  it("takes a former guard's own runs away with the role", async () => {
    const { manager, guard, startRun } = await suite.getFixture({
      isIsolated: true,
    });
    const { id } = await startRun();
    await sendMemberChange(manager, guard, { roles: ['repair'] });
    expect((await guard.get('/sync')).changes.patrolRuns).toBeUndefined();
    expect((await guard.request('GET', `/patrol-runs/${id}`)).status).toBe(404);
  });

  it("does not give a user the response to another user's Idempotency-Key", async () => {
    const { manager, guard, buildBody } = suite.fixture;
    const headers = { 'Idempotency-Key': 'shared' };
    const body = await buildBody('/bills');
    await manager.post('/bills', body, headers);
    expect((await guard.request('POST', '/bills', body, headers)).status).toBe(
      403,
    );
  });

  it("leaves another project's record alone when a create names its id", async () => {
    const { create, foreign } = suite.fixture;
    const unit = await foreign.create('/units');
    await create('/units', { id: unit.id });
    expect(await foreign.manager.get(`/units/${unit.id}`)).toEqual(unit);
  });

  it('admits only active and pending members to the socket', async testContext => {
    const connections = await Promise.allSettled(
      EVERYONE.map(name =>
        connectSocket(testContext, suite.fixture.callers[name]),
      ),
    );
    expect(
      EVERYONE.filter(
        (_name, index) => connections[index].status === 'fulfilled',
      ),
    ).toEqual([...MEMBERS, 'pending']);
  });

  it('signals a change only to its readers, without data, and disconnects a removed member', async testContext => {
    const { callers, manager, create, secondGuard, secondClerk } =
      await suite.getFixture({ isIsolated: true });
    const { id: billId, version } = await create('/bills');
    // A removal's disconnection follows every signal that was due before it.
    async function removeMember(client, socket) {
      await Promise.all([
        once(socket, 'disconnect'),
        sendMemberChange(manager, client, { status: 'removed' }),
      ]);
    }
    await removeMember(
      secondGuard,
      await connectSocket(testContext, secondGuard),
    );

    const sockets = {};
    const signals = {};
    for (const name of ['repair', 'pending']) {
      signals[name] = [];
      sockets[name] = await connectSocket(testContext, callers[name]);
      sockets[name].onAny((...signal) => signals[name].push(signal));
    }
    const [clerkSignal] = await Promise.all([
      once(await connectSocket(testContext, secondClerk), 'pull'),
      manager.patch(`/bills/${billId}`, { version, item: 'Water' }),
    ]);
    await removeMember(callers.pending, sockets.pending);
    await removeMember(callers.repair, sockets.repair);

    expect(clerkSignal).toEqual([]);
    // Each has heard only of their own removal.
    expect(signals).toEqual({ repair: [['pull']], pending: [['pull']] });
  });
});
