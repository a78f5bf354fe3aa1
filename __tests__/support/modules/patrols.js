import { createPlane } from '@estatecrew/domain/patrol/plane.js';

const plane = createPlane({ lat: 31.2304, lng: 121.4737 });

/** The coordinates `x` meters east and `y` meters south of the main gate. */
export const getLocation = (x, y = 0) => plane.toCoordinates({ x, y });

export const CHECKPOINTS = [
  { name: 'Main gate', ...getLocation(0, 0), radiusM: 30 },
  { name: 'Bicycle shed', ...getLocation(300, 0), radiusM: 30 },
  { name: 'Waste room', ...getLocation(300, 200), radiusM: 30 },
  { name: 'Car park ramp', ...getLocation(0, 200), radiusM: 30 },
];

/** Once around the block of CHECKPOINTS: 1,000 m. */
export const BLOCK = [...CHECKPOINTS, CHECKPOINTS[0]];

export const createTestRoute = ({ manager, guard, secondGuard }, fields) =>
  manager.post('/routes', {
    name: 'Night round',
    checkpoints: CHECKPOINTS,
    times: [],
    guardIds: [guard.id, secondGuard.id],
    ...fields,
  });

/** Creates a route and a run of it that is due now. */
export async function createTestRun(community, routeFields) {
  const route = await createTestRoute(community, routeFields);
  const run = await community.manager.post('/patrol-runs', {
    routeId: route.id,
  });
  return { route, run, path: `/patrol-runs/${run.id}` };
}

/** The runs that `client` reads, earliest first. */
export const listRuns = async (client, query = '') =>
  (await client.get(`/patrol-runs?limit=200&${query}`)).reverse();

/** Freezes the clock at `now`, and creates a community with a `route` at `times` and its `editRoute(fields)`. */
export async function createTestSchedule(
  server,
  times,
  now = '2027-01-07T21:40:00Z',
  timeZone = 'UTC',
) {
  server.clock.setNow(now, { isFrozen: true });
  const community = await server.createCommunity({ timeZone });
  const route = await createTestRoute(community, { times });
  const editRoute = fields => editTestRoute(community, route, fields);
  return { ...community, route, editRoute };
}

export async function editTestRoute({ manager }, { id }, fields) {
  const { version } = await manager.get(`/routes/${id}`);
  return manager.patch(`/routes/${id}`, { version, ...fields });
}
