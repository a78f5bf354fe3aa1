import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import { commands, entities } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import fc from 'fast-check';
import { parseRequestInput } from '../../../backend/services/commands/inputs.js';
import { createRecordCache } from '../../../backend/services/recordCache.js';
import { createSignalQueue } from '../../../backend/services/sync/signalQueue.js';
import { buildChangeSet } from '../../../backend/services/commands/transactions.js';
import { postEvent, postOrder } from '../../support/modules/orders.js';
import { startTestServer } from '../../support/server.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

describe('the record cache', () => {
  it('serves each write, and an edit made in SQL', async () => {
    const { manager } = await server.createCommunity();
    const order = await postOrder(manager, { title: '漏水 😀' });
    expect(await manager.get('/orders')).toEqual([order]);
    const noted = await postEvent(manager, order, 'note', { text: 'Seen' });
    expect(await manager.get('/orders')).toEqual([noted]);
    await server.models.update('orders', { id: order.id }, { title: 'Tap' });
    expect(await manager.get('/orders')).toEqual([{ ...noted, title: 'Tap' }]);
  });

  it('redacts a shared record for each reader', async () => {
    const { manager, technician } = await server.createCommunity();
    await postOrder(manager, { residentName: 'Ana' });
    const names = [];
    for (const client of [manager, technician, manager, technician]) {
      names.push((await client.get('/orders'))[0].residentName);
    }
    expect(names).toEqual(['Ana', null, 'Ana', null]);
  });

  it('gives each reader the same later page before and after it admits that page', async t => {
    const { manager, technician } = await server.createCommunity();
    const fields = { title: '漏水 "é\\" 😀', residentName: '王芳' };
    await Promise.all([1, 2, 3, 4, 5].map(() => postOrder(manager, fields)));
    const { mock } = t.mock.method(server.models, 'findJson');
    for (const [client, limit] of [
      [manager, 1],
      [technician, 2],
    ]) {
      const getPage = async (cursor = '') =>
        (await client.request('GET', `/orders?limit=${limit}&cursor=${cursor}`))
          .body;
      const { nextCursor } = await getPage();
      const page = await getPage(nextCursor);
      expect(page.data).toEqual(
        (await client.get('/orders')).slice(limit, 2 * limit),
      );
      expect(await getPage(nextCursor)).toEqual(page);
    }
    expect(mock.callCount()).toBe(2);
  });

  it('omits a record that is hidden between its two statements', async () => {
    const { project, manager, technician } = await server.createCommunity();
    const { id, version } = await postOrder(manager);
    const models = {
      ...server.models,
      async findVersions(name, query) {
        const versions = await server.models.findVersions(name, query);
        expect(versions).toHaveLength(1);
        await manager.patch(`/orders/${id}`, { version, type: 'complaint' });
        return versions;
      },
    };
    const rows = await createRecordCache({ models }).findPresented(
      await models.readAccess({ projectId: project.id, userId: technician.id }),
      entities.orders,
      { filter: { audience: { overlaps: ['repair'] } } },
    );
    expect(rows).toEqual([]);
  });
});

describe('batched statements', () => {
  it('give each lookup its own rows, and fail only the malformed one', async () => {
    const { project, manager } = await server.createCommunity();
    const orders = [await postOrder(manager), await postOrder(manager)];
    const findOrders = ids =>
      Promise.all(
        ids.map(id =>
          server.models
            .find('orders', { filter: { projectId: project.id, id } })
            .catch(({ code }) => code),
        ),
      );
    const ids = [orders[1].id, randomUUID(), orders[0].id];
    const expected = [[orders[1]], [], [orders[0]]];
    expect(await findOrders(ids)).toEqual(expected);
    expect(await findOrders([...ids, 'x'])).toEqual([
      ...expected,
      'malformed_request',
    ]);
  });

  /** The change set that adds an area to a new project, or to `project`. */
  async function buildAreaCommit(project) {
    const { id: projectId } =
      project ?? (await server.createCommunity()).project;
    const access = await server.models.readAccess({ projectId });
    const { changes } = await server.services.transactions.computeOperation(
      server.models,
      projectId,
      access,
      function* insertArea({ records }) {
        records.insert('areas', {
          id: randomUUID(),
          name: 'Gate',
          archivedAt: null,
        });
      },
    );
    return buildChangeSet(projectId, access.sequence, changes);
  }

  /** Resolves to each commit's result or error code, with the count of its stored rows. */
  const commitTogether = changeSets =>
    Promise.all(
      changeSets.map(async changeSet => {
        const outcome = await server.models
          .commit(changeSet)
          .catch(({ code }) => code);
        const filter = { id: changeSet.writes[0].row.id };
        return [
          outcome,
          (await server.models.find('areas', { filter })).length,
        ];
      }),
    );

  it('store no stale, rejected or conflicting commit, and every other one', async () => {
    const stale = { ...(await buildAreaCommit()), expectedChangeSeq: 1 };
    expect(await commitTogether([stale, await buildAreaCommit()])).toEqual([
      [false, 0],
      [true, 1],
    ]);

    const malformed = await buildAreaCommit();
    malformed.writes[0].row.archivedAt = 'x';
    expect(await commitTogether([malformed, await buildAreaCommit()])).toEqual([
      ['malformed_request', 0],
      [true, 1],
    ]);

    const conflictingCommit = await buildAreaCommit({
      id: stale.sequence.projectId,
    });
    expect(await commitTogether([stale, conflictingCommit])).toEqual([
      [false, 0],
      [true, 1],
    ]);
  });

  it('commit other projects while one is locked', async () => {
    const changeSets = [await buildAreaCommit(), await buildAreaCommit()];
    const outcomes = await server.models.withProjectLock(
      changeSets[0].sequence.projectId,
      () => commitTogether(changeSets),
    );
    expect(outcomes).toEqual([
      [false, 0],
      [true, 1],
    ]);
  });
});

it('parseRequestInput answers as parseInput does for every schema', () => {
  const schemas = [
    ...Object.values(commands).map(({ schema }) => schema),
    ...Object.values(entities).map(({ listSchema }) => listSchema),
  ];
  const getOutcome = (parse, schema, input) => {
    try {
      return parse(schema, input);
    } catch ({ code, fields }) {
      return { code, fields };
    }
  };
  for (const schema of schemas) {
    const arbitraries = Object.entries(schema.describe().fields).map(
      ([key, { oneOf }]) => [
        key,
        fc.constantFrom(
          ...oneOf,
          null,
          '',
          ' a ',
          5,
          [],
          '2027-01-01',
          randomUUID(),
        ),
      ],
    );
    const inputs = fc.record(Object.fromEntries(arbitraries), {
      requiredKeys: [],
      noNullPrototype: true,
    });
    for (const input of fc.sample(inputs, { seed: 1, numRuns: 15 })) {
      expect(getOutcome(parseRequestInput, schema, input)).toEqual(
        getOutcome(parseInput, schema, input),
      );
    }
  }
});

it("the signal queue signals each socket once, without delaying another project's, and slower while the process is busy", async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const usage = {};
  t.mock.method(performance, 'eventLoopUtilization', () => usage);
  const signalledIndexes = [];
  const sockets = Array.from({ length: 10 }, (_value, index) => ({
    data: { projectId: index < 9 ? 'first' : 'second' },
    emit: () => signalledIndexes.push(index),
  }));
  [...sockets, ...sockets].forEach(createSignalQueue());
  await setImmediate();
  expect(signalledIndexes.splice(0)).toEqual([0, 1, 2, 9]);
  const intervals = [0.9, 0.1, 0.1, 0.1].map(utilization => {
    usage.utilization = utilization;
    t.mock.timers.tick(25);
    return signalledIndexes.splice(0);
  });
  expect(intervals).toEqual([[3, 4], [5, 6, 7], [8], []]);
});
