import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, it } from 'node:test';
import { MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { jobs } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import pg from 'pg';
import { getDaysAgo, PUMP } from '../../support/modules/checks.js';
import { postOrder } from '../../support/modules/orders.js';
import { requestImport } from '../../support/modules/spreadsheets.js';
import { repeatInParallel } from '../../support/operations.js';
import { startTestServer } from '../../support/server.js';
import { waitUntil } from '../../support/waitUntil.js';

// More than the pool's connections.
const REQUEST_COUNT = 12;

let server;
let project;
let manager;
before(async () => {
  server = await startTestServer();
  server.clock.setNow('2027-01-07T02:00:00Z', { isFrozen: true });
});
beforeEach(async () => {
  ({ project, manager } = await server.createCommunity());
});
after(() => server.close());

const runOperation = (run, options) =>
  server.services.transactions.runOperation(
    { projectId: project.id, ...options },
    run,
  );

const insertArea = ({ records }, name) =>
  records.insert('areas', { id: randomUUID(), name, archivedAt: null });

const listAreaNames = async () =>
  (await manager.get('/areas')).map(({ name }) => name);

/** Registers a job for `project` until the test ends. */
function addJob(t, run) {
  jobs.push({
    name: randomUUID(),
    *run(context) {
      return context.project.id === project.id && (yield* run(context));
    },
  });
  t.after(() => jobs.pop());
}

const createDueDevice = () =>
  manager.post('/devices', {
    ...PUMP,
    maintIntervalDays: 30,
    lastMaintAt: getDaysAgo(server, 31),
  });

it('visits each record once in bounded batches, and reads its own flushed writes', async () => {
  const result = await runOperation(function* renameAreas(context) {
    const { records } = context;
    const [first] = [...'abcde'].map(name => insertArea(context, name));
    records.update('areas', first, { name: 'z' });
    yield* records.flush();
    const { name } = records.update('areas', first, {});
    yield* records.flush();
    const changeCounts = [];
    yield* records.forEachBatch(
      'areas',
      { limit: 2 },
      function* renameBatch(areas) {
        areas.forEach(area =>
          records.revise('areas', area, { name: `${area.name}!` }),
        );
        changeCounts.push(records.listChanges().length);
      },
    );
    return { name, changeCounts };
  });
  expect(result).toEqual({ name: 'z', changeCounts: [2, 2, 1] });
  expect(await listAreaNames()).toEqual(['b!', 'c!', 'd!', 'e!', 'z!']);
});

it('commits or rolls back batches, plain rows and further statements together', async () => {
  const key = randomUUID();
  function* insertBoth(context) {
    insertArea(context, 'Pond');
    context.records.insertRow('processedCommands', { userId: manager.id, key });
    yield* context.records.flush();
  }
  const findRows = () =>
    server.models.find('processedCommands', { filter: { key } });
  await expect(
    runOperation(insertBoth, {
      beforeCommit: models => models.execute({ text: 'SELECT 1 / 0' }),
    }),
  ).rejects.toThrow('22012');
  expect([await listAreaNames(), await findRows()]).toEqual([[], []]);
  await runOperation(insertBoth, {
    beforeCommit: models =>
      models.update('processedCommands', { key }, { status: 200 }),
  });
  expect([await listAreaNames(), await findRows()]).toMatchObject([
    ['Pond'],
    [{ status: 200 }],
  ]);
});

it('stores independent batches all or none, whichever step fails', async () => {
  const insertAreas = finishOperation =>
    runOperation(function* insertBatches(context) {
      for (const name of 'abc') {
        insertArea(context, name);
        yield* context.records.flush({ isIndependent: true });
      }
      return yield* finishOperation(context);
    });
  await expect(
    insertAreas(function* throwError() {
      throw new RangeError('after the last flush');
    }),
  ).rejects.toThrow('after the last flush');
  await expect(
    insertAreas(function* insertInvalidBatch(context) {
      insertArea(context, null);
      yield* context.records.flush({ isIndependent: true });
      insertArea(context, 'd');
    }),
  ).rejects.toThrow('null value');
  expect(await listAreaNames()).toEqual([]);
  const areaCount = await insertAreas(function* countAreas(context) {
    insertArea(context, 'd');
    yield* context.records.flush();
    return (yield* context.records.find('areas')).length;
  });
  expect([areaCount, await listAreaNames()]).toEqual([4, [...'abcd']]);
});

it("serves reads and other projects while another process holds projects' locks", async () => {
  const others = await repeatInParallel(REQUEST_COUNT, () =>
    server.createCommunity(),
  );
  await createDueDevice();
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  let writes;
  try {
    await client.query('BEGIN; SELECT FROM project_sequences FOR UPDATE');
    writes = Promise.all(others.map(({ clerk }) => postOrder(clerk)));
    expect(await listAreaNames()).toEqual([]);
    const { clerk } = await server.createCommunity();
    expect(await postOrder(clerk)).toMatchObject({ status: 'New' });
  } finally {
    await client.end();
  }
  expect(await writes).toHaveLength(REQUEST_COUNT);
  await waitUntil(async () => (await manager.get('/check-tasks')).length === 1);
});

it('serves reads and other projects while imports wait for a long write', async t => {
  const { clerk } = await server.createCommunity();
  await createDueDevice();
  let finishWrite;
  const longWrite = runOperation(function* changeNothing() {}, {
    beforeCommit: () =>
      new Promise(resolve => {
        finishWrite = resolve;
      }),
  });
  await waitUntil(() => finishWrite);
  const { mock } = t.mock.method(server.services.transactions, 'runWrite');
  const imports = repeatInParallel(REQUEST_COUNT, index =>
    requestImport(manager, 'units', `Building,Room\nA,${101 + index}`),
  );
  await waitUntil(() => mock.callCount() === REQUEST_COUNT);
  expect(await manager.get('/units')).toEqual([]);
  expect(await clerk.get('/health')).toEqual({ status: 'ok' });
  expect(await postOrder(clerk)).toMatchObject({ status: 'New' });
  finishWrite();
  await Promise.all([longWrite, imports]);
  expect(await manager.get('/units')).toHaveLength(REQUEST_COUNT);
});

it('computes an ungrouped write once, and beside no other', async () => {
  const events = [];
  await repeatInParallel(3, index =>
    runOperation(
      function* addArea(context) {
        events.push(`start ${index}`);
        yield* context.records.find('areas');
        insertArea(context, `${index}`);
        events.push(`end ${index}`);
      },
      { isUngrouped: index === 1 },
    ),
  );
  expect(events).toEqual(
    [0, 1, 2].flatMap(index => [`start ${index}`, `end ${index}`]),
  );
});

it('runs a job again while it has more to do', async t => {
  addJob(t, function* addOneArea(context) {
    const { length } = yield* context.records.find('areas');
    return { hasMore: length < 3 && Boolean(insertArea(context, `${length}`)) };
  });
  expect(await listAreaNames()).toEqual(['0', '1', '2']);
});

it("logs a failing job, retries it with backoff, and runs the project's others", async t => {
  const { mock } = t.mock.method(server.logger, 'error', () => {});
  addJob(t, function* failAlways() {
    throw new Error('failed');
  });
  await createDueDevice();
  const failureCounts = [];
  for (const minuteCount of [0, 0, 0, 1, 1, 1]) {
    server.clock.advance(minuteCount * MINUTE_MS);
    expect(await manager.get('/check-tasks')).toHaveLength(1);
    failureCounts.push(mock.callCount());
  }
  expect(failureCounts.slice(1)).toEqual([2, 2, 3, 3, 4]);
  expect(mock.calls[0].arguments).toMatchObject([
    { projectId: project.id },
    'job failed',
  ]);
});
