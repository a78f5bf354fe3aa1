import { MANAGER, MEMBERS } from './callers.js';
import { createName, NOW, TODAY } from './fixture.js';
import { defineCase } from './requests.js';

// By path: a valid body. The second clerk's rota affects no other case.
const BODY_BUILDERS = {
  '/shifts': () => ({
    name: createName(),
    startTime: '07:00',
    endTime: '19:00',
  }),
  '/rotas': async fixture => ({
    memberId: fixture.secondClerk.id,
    startDate: TODAY,
    shiftIds: [(await createRecord(fixture, '/shifts')).id, null],
  }),
  '/rota-overrides': async fixture => ({
    memberId: fixture.secondClerk.id,
    date: TODAY,
    shiftId: (await createRecord(fixture, '/shifts')).id,
    isAdditional: true,
  }),
};

const createRecord = async (fixture, path) =>
  fixture.manager.post(path, await BODY_BUILDERS[path](fixture));

const prepareTarget = (path, request) => async fixture => ({
  target: await createRecord(fixture, path),
  ...request,
});

export const SHIFT_CASES = [
  ...Object.entries(BODY_BUILDERS).flatMap(([path, buildBody]) => [
    defineCase(`POST ${path}`, MANAGER, async fixture => ({
      body: await buildBody(fixture),
    })),
    defineCase(`GET ${path}/:id`, MEMBERS, prepareTarget(path)),
    ...[path, `/sync with a record of ${path}`].map(title =>
      defineCase(
        `GET ${title}`,
        MEMBERS,
        prepareTarget(path, { query: { limit: 200 } }),
        { isListing: true },
      ),
    ),
  ]),
  defineCase('GET /duty', MEMBERS, () => ({ query: { at: NOW } })),
  defineCase(
    'PATCH /shifts/:id',
    MANAGER,
    prepareTarget('/shifts', { body: { endTime: '18:00' } }),
  ),
  defineCase(
    'POST /rotas/:id/end',
    MANAGER,
    prepareTarget('/rotas', { body: { endDate: '2027-12-01' } }),
  ),
  defineCase(
    'POST /rota-overrides/:id/remove',
    MANAGER,
    prepareTarget('/rota-overrides'),
  ),
  defineCase(
    'POST /patrol-runs/:id/assign',
    MANAGER,
    async ({ create, secondGuard }) => ({
      target: await create('/patrol-runs'),
      body: { guardId: secondGuard.id },
    }),
  ),
];
