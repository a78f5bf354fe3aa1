import { GUARDS, INSPECTORS, MANAGER, TECHNICIANS } from './callers.js';
import { NOW, POSITION } from './fixture.js';
import { defineCase } from './requests.js';

/** A request on a task with the fields of `buildTask(fixture)`. */
const defineTaskCase = (title, allowedCallers, buildTask, buildBody) =>
  defineCase(
    `POST /check-tasks/:id/${title}`,
    allowedCallers,
    async fixture => {
      const target = await fixture.create(
        '/check-tasks',
        await buildTask?.(fixture),
      );
      return { target, body: await buildBody?.(target, fixture) };
    },
  );

const buildAnswers = ({ items }) => ({
  answers: [{ itemId: items[0].id, value: '9', note: 'High' }],
});

const buildCheckIn = ({ checkpoints }) => ({
  checkpointId: checkpoints[0].id,
  ...POSITION,
});

// By the last segment of the path: the body of a write to the started run of `client`.
const RUN_BODY_BUILDERS = {
  'check-ins': async (run, client) => ({
    ...buildCheckIn(run),
    photoKey: await client.uploadPhoto(),
    issueOrderId: (
      await client.post('/orders', {
        type: 'public-area',
        title: 'Gate',
        priority: 'low',
      })
    ).id,
  }),
  async 'check-in-photos'(run, client) {
    await client.post(`/patrol-runs/${run.id}/check-ins`, buildCheckIn(run));
    return {
      checkpointId: run.checkpoints[0].id,
      photoKey: await client.uploadPhoto(),
    };
  },
  'track-points': () => ({ points: [{ at: NOW, ...POSITION }] }),
  finish: () => ({ steps: 900 }),
  steps: () => ({ steps: 900 }),
};

export const FIELD_WORK_CASES = [
  ...Object.entries({
    'equipment-inspection': TECHNICIANS,
    maintenance: TECHNICIANS,
    quality: INSPECTORS,
  }).flatMap(([kind, allowedCallers]) => {
    const buildTask = async ({ create }) => ({
      kind,
      deviceId: (await create('/devices')).id,
      areaId: (await create('/areas')).id,
    });
    return [
      defineCase(
        `POST /check-tasks of kind ${kind}`,
        allowedCallers,
        async fixture => ({
          body: await fixture.buildBody(
            '/check-tasks',
            await buildTask(fixture),
          ),
        }),
      ),
      defineTaskCase(
        `complete of kind ${kind}`,
        allowedCallers,
        buildTask,
        buildAnswers,
      ),
    ];
  }),
  defineCase(
    'POST /check-tasks for a colleague',
    MANAGER,
    async ({ buildBody, secondTechnician }) => ({
      body: await buildBody('/check-tasks', {
        assigneeId: secondTechnician.id,
      }),
    }),
  ),
  defineTaskCase(
    "complete of the guard's task",
    GUARDS,
    ({ guard }) => ({ assigneeId: guard.id }),
    buildAnswers,
  ),
  defineTaskCase(
    "complete of a colleague's task",
    MANAGER,
    ({ secondTechnician }) => ({ assigneeId: secondTechnician.id }),
    async ({ items }, { manager }) => ({
      answers: [
        {
          itemId: items[0].id,
          value: '9',
          photoKeys: [await manager.uploadPhoto()],
        },
      ],
    }),
  ),
  defineTaskCase(
    'assign to the technician',
    TECHNICIANS,
    undefined,
    (_task, { technician }) => ({ assigneeId: technician.id }),
  ),
  defineTaskCase(
    'assign to the guard',
    MANAGER,
    undefined,
    (_task, { guard }) => ({ assigneeId: guard.id }),
  ),
  defineTaskCase('withdraw', MANAGER, ({ technician }) => ({
    assigneeId: technician.id,
  })),

  ...Object.entries({ guard: GUARDS, secondGuard: MANAGER }).flatMap(
    ([owner, allowedCallers]) => [
      defineCase(
        `POST /patrol-runs on the route of ${owner}`,
        allowedCallers,
        async fixture => ({
          body: {
            routeId: (
              await fixture.create('/routes', { guardIds: [fixture[owner].id] })
            ).id,
          },
        }),
      ),
      defineCase(
        `POST /patrol-runs/:id/start on the route of ${owner}`,
        allowedCallers,
        async fixture => ({
          target: await fixture.create('/patrol-runs', {
            guardIds: [fixture[owner].id],
          }),
        }),
      ),
    ],
  ),
  // A run is the record of one person's walk, so not even a manager writes to it.
  ...Object.entries({ guard: ['security'], secondGuard: [] }).flatMap(
    ([owner, allowedCallers]) =>
      Object.entries(RUN_BODY_BUILDERS).map(([segment, buildBody]) =>
        defineCase(
          `POST /patrol-runs/:id/${segment} on the run of ${owner}`,
          allowedCallers,
          async fixture => {
            const target = await fixture.startRun(fixture[owner]);
            return { target, body: await buildBody(target, fixture[owner]) };
          },
        ),
      ),
  ),
];
