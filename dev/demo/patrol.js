import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { addCheckIn } from '@estatecrew/domain/patrol/checkIns.js';
import { schedulePatrolRuns } from '@estatecrew/domain/patrol/jobs.js';
import { assignPatrolRun } from '@estatecrew/domain/patrol/managerCommands.js';
import { createRoute } from '@estatecrew/domain/patrol/routeCommands.js';
import {
  getDistanceM,
  getExpectedSteps,
  getStartState,
  START_WINDOW_MS,
} from '@estatecrew/domain/patrol/rules.js';
import {
  addTrackPoints,
  createPatrolRun,
  finishPatrolRun,
  startPatrolRun,
} from '@estatecrew/domain/patrol/runCommands.js';
import { createSitePlan } from '@estatecrew/domain/patrol/sitePlans.js';
import {
  DRIVING_SPEED,
  followPath,
  recordTrack,
  WALKING_SPEED,
} from '../sensors/tracks.js';
import { fillPatrolHistory } from './patrolHistory.js';
import { drawPicture } from './pictures.js';
import { getSiteLocation } from './site.js';
import { drawSitePlan, SITE_PLAN_FIELDS } from './sitePlan.js';

const TRACKED_DAY_COUNT = 2;
const GUARD_KEYS = ['guard', 'secondGuard'];
const NO_SIGNAL_RADIUS_M = 60;

const createCheckpoint = (name, x, y, isIndoor = false) => ({
  name,
  ...getSiteLocation(x, y),
  radiusM: 30,
  isIndoor,
});

const ROUTES = [
  {
    name: 'Perimeter round',
    times: ['06:00', '14:00', '22:00'],
    checkpoints: [
      createCheckpoint('Main gate', 50, 240),
      createCheckpoint('Bicycle shed', 50, 50),
      createCheckpoint('Riverside gate', 205, 50),
      createCheckpoint('Waste room', 360, 50),
      createCheckpoint('Car park ramp', 360, 240),
    ],
  },
  {
    name: 'Towers and basement',
    times: ['10:30', '19:00'],
    checkpoints: [
      createCheckpoint('Main gate', 50, 240),
      createCheckpoint('Playground', 50, 148),
      createCheckpoint('Tower 2 pump room, B2', 205, 148, true),
      createCheckpoint('East garden', 360, 148),
      createCheckpoint('Car park ramp', 360, 240),
    ],
  },
];

// What happened on the latest runs, by their count from the end.
const VARIANTS = { 2: 'issue', 3: 'driven', 5: 'incomplete', 7: 'missed' };

async function reportIssue(demo, staffKey, at, run, { id, name }) {
  const photoKey = await demo.uploadPhoto(staffKey, await drawPicture('lamp'));
  await demo.runCommand(staffKey, at, createOrder, {
    type: 'public-area',
    title: 'Security light is out',
    priority: 'low',
    locationText: name,
    photoKeys: [photoKey],
    sourceRunId: run.id,
    sourceCheckpointId: id,
  });
}

async function walkRun(demo, run, { checkpoints }, seed, variant) {
  const staffKey = GUARD_KEYS[seed % GUARD_KEYS.length];
  const startedAt = addMilliseconds(run.scheduledAt, (seed % 7) * MINUTE_MS);
  const getInstant = seconds => addMilliseconds(startedAt, seconds * 1000);
  const runAt = (seconds, command, body) =>
    demo.runCommand(staffKey, getInstant(seconds), command, body, run);
  const visited = checkpoints.slice(
    0,
    variant === 'incomplete' ? -1 : undefined,
  );
  const speed = variant === 'driven' ? DRIVING_SPEED : WALKING_SPEED;
  const positions = followPath(
    variant === 'incomplete' ? visited : [...visited, visited[0]],
    speed,
  );
  const hasSignal = point =>
    !visited.some(
      checkpoint =>
        checkpoint.isIndoor &&
        getDistanceM(checkpoint, point) < NO_SIGNAL_RADIUS_M,
    );
  const points = recordTrack(positions, { startedAt, seed, errorM: 3 });

  await runAt(0, startPatrolRun);
  for (const checkpoint of visited) {
    const seconds = positions.findIndex(
      position => getDistanceM(position, checkpoint) < 1,
    );
    await runAt(seconds, addCheckIn, {
      checkpointId: checkpoint.id,
      ...(checkpoint.isIndoor
        ? { qrToken: checkpoint.qrToken }
        : points[seconds]),
    });
    if (variant === 'issue' && checkpoint === visited[1]) {
      await reportIssue(demo, staffKey, getInstant(seconds), run, checkpoint);
    }
  }
  await runAt(positions.length, addTrackPoints, {
    points: points.filter(
      (point, index) => index % 5 === 0 && hasSignal(point),
    ),
  });
  await runAt(positions.length, finishPatrolRun, {
    steps:
      variant === 'driven'
        ? 200
        : getExpectedSteps(positions.length * speed) + (seed % 5) * 23,
  });
}

export async function seedPatrols(demo) {
  const { services, clock, now, project, users, runCommand } = demo;
  const createdAt = addMilliseconds(now, -TRACKED_DAY_COUNT * DAY_MS);
  const guardIds = GUARD_KEYS.map(key => users[key].id);
  const routes = [];
  for (const route of ROUTES) {
    routes.push(
      await runCommand('manager', createdAt, createRoute, {
        ...route,
        guardIds,
      }),
    );
  }
  await runCommand('manager', createdAt, createSitePlan, {
    ...SITE_PLAN_FIELDS,
    photoKey: await demo.uploadPhoto('manager', await drawSitePlan()),
  });
  await fillPatrolHistory(
    demo,
    routes,
    addMilliseconds(createdAt, -START_WINDOW_MS),
  );
  for (let at = createdAt; at <= now; at = addMilliseconds(at, DAY_MS)) {
    clock.setNow(at);
    await services.transactions.runOperation(
      { projectId: project.id },
      schedulePatrolRuns.run,
    );
  }

  const pastRuns = await demo.listRecords('patrolRuns', {
    filter: {
      status: 'scheduled',
      scheduledAt: { lt: addMilliseconds(now, -START_WINDOW_MS) },
    },
    sort: ['scheduledAt'],
  });
  for (const [index, run] of pastRuns.entries()) {
    const variant = VARIANTS[pastRuns.length - index];
    if (variant !== 'missed') {
      await walkRun(
        demo,
        run,
        routes.find(({ id }) => id === run.routeId),
        index,
        variant,
      );
    }
  }
}

/** Ends the runs that passed while the server was stopped, and leaves one that can be started now. */
export async function refreshPatrols(demo) {
  const { now, clock, listRecords, runCommand } = demo;
  const routes = await listRecords('routes', {
    filter: { archivedAt: null },
    sort: ['name'],
  });
  clock.setNow(now);
  await fillPatrolHistory(demo, routes, addMilliseconds(now, -START_WINDOW_MS));
  const runs = await listRecords('patrolRuns', {
    filter: { status: 'scheduled' },
  });
  if (
    routes.length > 0 &&
    !runs.some(run => getStartState(run, now) === 'open')
  ) {
    const run = await runCommand('manager', now, createPatrolRun, {
      routeId: routes[0].id,
    });
    await runCommand(
      'manager',
      now,
      assignPatrolRun,
      { guardId: demo.users.guard.id },
      run,
    );
  }
}
