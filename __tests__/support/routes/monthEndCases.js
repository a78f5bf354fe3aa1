import {
  createTestCharge,
  createTestMeter,
  postReading,
  postRun,
} from '../modules/charges.js';
import { COLLECTORS, FINANCE, MANAGER } from './callers.js';
import { createName, TODAY } from './fixture.js';
import { defineRecord } from './readCases.js';
import { defineCase } from './requests.js';

const METER_READERS = [...COLLECTORS, 'repair'];
const PERIOD = '2027-03';

async function createCharge({ manager, create, secrets }, fields) {
  return createTestCharge(manager, {
    name: createName(),
    rateCents: secrets.amountCents,
    unitIds: [(await create('/units')).id],
    ...fields,
  });
}

async function buildOverrideBody(fixture) {
  const { id, unitIds } = await createCharge(fixture);
  return { chargeId: id, unitId: unitIds[0], reason: 'Two bays', quantity: 2 };
}

const createOverride = async fixture =>
  fixture.manager.post('/charge-overrides', await buildOverrideBody(fixture));

async function buildMeterBody(fixture) {
  const { id, unitIds } = await createCharge(fixture, { basis: 'meter' });
  return {
    chargeId: id,
    unitId: unitIds[0],
    serialNo: createName(),
    initialValue: 100,
  };
}

const createMeter = async fixture =>
  createTestMeter(fixture.manager, await buildMeterBody(fixture));

const createReading = async fixture =>
  postReading(fixture.manager, await createMeter(fixture), 101);

async function createRun(fixture) {
  await createCharge(fixture);
  return postRun(fixture.manager, PERIOD);
}

async function createEntry({ create, manager }) {
  const { residentId } = await create('/bills');
  return (await manager.get(`/ledger-entries?residentId=${residentId}`))[0];
}

async function setClosedPeriod({ manager, project }, closedThroughPeriod) {
  const { version } = (await manager.get('/projects')).find(
    ({ id }) => id === project.id,
  );
  return manager.patch(`/projects/${project.id}`, {
    version,
    closedThroughPeriod,
  });
}

const defineTargetCase = (title, callers, createTarget, body, options) =>
  defineCase(
    title,
    callers,
    async fixture => ({ target: await createTarget(fixture), body }),
    options,
  );

const defineCreation = (path, buildBody) =>
  defineCase(`POST ${path}`, FINANCE, async fixture => ({
    body: await buildBody(fixture),
  }));

const FILE_BUILDERS = {
  async meters(fixture) {
    const { name } = await createCharge(fixture, { basis: 'meter' });
    const { building, room } = await fixture.create('/units');
    return `Building,Room,Charge,Meter no,Initial reading\n${building},${room},${name},W1,5`;
  },
  'meter-readings': async fixture =>
    `Meter no,Reading\n${(await createMeter(fixture)).serialNo},101`,
};

export const MONTH_END_CASES = [
  defineRecord('/charges', 'a charge', COLLECTORS, createCharge),
  defineRecord('/charge-overrides', 'an override', COLLECTORS, createOverride),
  defineRecord('/billing-runs', 'a run', FINANCE, createRun),
  defineRecord('/meters', 'a meter', METER_READERS, createMeter),
  defineRecord('/meter-readings', 'a reading', METER_READERS, createReading),
  defineCase('GET /ledger-entries', FINANCE),
  defineTargetCase('GET /ledger-entries/:id', FINANCE, createEntry),
  defineCase('GET /billing-preview', FINANCE, () => ({
    query: { period: PERIOD },
  })),
  ['ledger-entries', 'meters', 'meter-readings'].map(name =>
    defineCase(`GET /exports/${name}`, FINANCE),
  ),
  ['', '/records', '/export'].map(suffix =>
    defineCase(`GET /reports/:report${suffix} of balances`, FINANCE, () => ({
      params: { report: 'balances' },
      query: { from: `${PERIOD}-01`, to: TODAY, figure: 'billedCents' },
    })),
  ),
  Object.entries(FILE_BUILDERS).map(([name, buildFile]) => [
    defineCase(`GET /imports/${name}/template`, FINANCE),
    ['', '/preview'].map(suffix =>
      defineCase(`POST /imports/${name}${suffix}`, FINANCE, async fixture => ({
        file: await buildFile(fixture),
      })),
    ),
  ]),

  defineCreation('/charges', async ({ create }) => ({
    name: createName(),
    basis: 'area',
    rates: [{ fromPeriod: PERIOD, rateCents: 280.5 }],
    dueDay: 15,
    unitIds: [(await create('/units')).id],
    lateFee: { graceDays: 10, percent: 1.5, capPercent: 10 },
  })),
  defineCreation('/charge-overrides', buildOverrideBody),
  defineCreation('/meters', buildMeterBody),
  defineCreation('/billing-runs', () => ({ period: PERIOD })),
  defineTargetCase('PATCH /charges/:id', FINANCE, createCharge, { dueDay: 20 }),
  defineTargetCase('PATCH /charge-overrides/:id', FINANCE, createOverride, {
    discountPercent: 30,
  }),
  defineTargetCase('POST /billing-runs/:id/undo', FINANCE, createRun, {
    reason: 'Wrong rate',
  }),
  defineTargetCase('PATCH /meters/:id', FINANCE, createMeter, {
    initialValue: 90,
  }),
  defineTargetCase('POST /meters/:id/readings', METER_READERS, createMeter, {
    value: 101.5,
  }),
  defineTargetCase(
    'POST /meters/:id/replacements',
    METER_READERS,
    createMeter,
    {
      finalValue: 101,
      serialNo: 'W-2',
      initialValue: 0,
    },
  ),
  defineTargetCase('PATCH /meter-readings/:id', METER_READERS, createReading, {
    value: 102,
  }),
  defineTargetCase(
    'POST /meter-readings/:id/discard',
    METER_READERS,
    createReading,
  ),
  [
    ['closing', FINANCE, null],
    ['reopening', MANAGER, '2027-02'],
  ].map(([action, callers, storedPeriod]) =>
    defineTargetCase(
      `PATCH /projects/:id ${action} a month`,
      callers,
      fixture => setClosedPeriod(fixture, storedPeriod),
      { closedThroughPeriod: '2027-01' },
      { isIsolated: true },
    ),
  ),
].flat(Infinity);
