// The writes that only managers make.
import { createPhone } from '../modules/accounts.js';
import { getSheetCallers, MANAGER } from './callers.js';
import { createName } from './fixture.js';
import { defineCase } from './requests.js';

// By path: optional fields to send besides those of the fixture's body.
const FIELD_BUILDERS = {
  '/devices': async ({ create, technician }) => ({
    maintTemplateId: (await create('/templates', { kind: 'maintenance' })).id,
    maintAssigneeId: technician.id,
  }),
  '/check-schedules': async ({ create, technician }) => ({
    areaId: (await create('/areas')).id,
    assigneeId: technician.id,
  }),
  '/routes': () => ({ times: ['8:00'] }),
};
const EDITABLE_PATHS = ['/areas', '/templates', ...Object.keys(FIELD_BUILDERS)];

const CSV_BUILDERS = {
  units: () => `building,room\nWest,${createName()}x`,
  bills: async ({ create }) =>
    `building,room,period,item,amount\nEast,${(await create('/units')).room},2027-03,Fee,10.00`,
  devices: () => `code,name\nP${createName()},Pump`,
  members: () => `name,phone,roles\nLi Na,${createPhone()},security`,
};

const buildBody = async (fixture, path) =>
  fixture.buildBody(path, await FIELD_BUILDERS[path]?.(fixture));

const defineManagerCase = (title, prepare, options) =>
  defineCase(title, MANAGER, prepare, options);

export const MANAGER_CASES = [
  ...[...EDITABLE_PATHS, '/members', '/site-plans'].map(path =>
    defineManagerCase(`POST ${path}`, async fixture => ({
      body: await buildBody(fixture, path),
    })),
  ),
  ...EDITABLE_PATHS.map(path =>
    defineManagerCase(`PATCH ${path}/:id`, async fixture => ({
      target: await fixture.create(path),
      body: await buildBody(fixture, path),
    })),
  ),
  defineManagerCase('POST /routes/:id/labels', async ({ create }) => {
    const target = await create('/routes');
    return { target, body: { checkpointId: target.checkpoints[1].id } };
  }),
  defineManagerCase(
    'POST /patrol-runs/:id/review',
    async ({ startRun, guard }) => ({
      target: await guard.post(`/patrol-runs/${(await startRun()).id}/finish`),
      body: { note: 'Gate was locked' },
    }),
  ),
  defineManagerCase('POST /site-plans/:id/remove', async ({ create }) => ({
    target: await create('/site-plans'),
  })),
  ...Object.entries(CSV_BUILDERS).flatMap(([entity, buildCsv]) =>
    ['', '/preview'].map(suffix =>
      defineCase(
        `POST /imports/${entity}${suffix}`,
        getSheetCallers(entity),
        async fixture => ({
          file: await buildCsv(fixture),
        }),
      ),
    ),
  ),
];
