// Driven by LIST_SORTS and the demo community, so it covers each new order.
import { after, before, describe, it } from 'node:test';
import { canRead, redactRecord } from '@estatecrew/domain/core/entity.js';
import { runOrderedQuery } from '@estatecrew/domain/core/sortKeys.js';
import { findListSort, LIST_SORTS } from '@estatecrew/domain/lists/sorts.js';
import { entities } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import { seedDemoCommunity } from '../../../dev/demo/index.js';
import { DEMO_STAFF } from '../../../dev/demo/staff.js';
import { createTestClient } from '../../support/apiClient.js';
import { startTestServer } from '../../support/server.js';

const PAGE_COUNT = 3;

describe('the parameter sort of a list', () => {
  let server, project, now;
  const clients = {};
  const findAll = name =>
    server.models.find(name, { filter: { projectId: project.id } });

  before(async () => {
    server = await startTestServer();
    now = server.clock.getNow();
    server.clock.setNow(now, { isFrozen: true });
    await seedDemoCommunity(server);
    [project] = await server.models.find('projects', { sort: ['createdAt'] });
    const members = await findAll('members');
    for (const role of ['manager', 'technician']) {
      const member = members.find(({ name }) => name === DEMO_STAFF[role].name);
      clients[role] = createTestClient({
        url: server.url,
        projectId: project.id,
        user: member,
        accessToken: await server.services.tokens.issueToken(member.id),
      });
    }
    // A read runs the due jobs.
    await clients.manager.get('/orders');
  });
  after(() => server.close());

  async function readPages(client, path, parameters, limit) {
    const records = [];
    let cursor = '';
    for (let index = 0; index < PAGE_COUNT && cursor !== null; index++) {
      const query = new URLSearchParams({ ...parameters, limit, cursor });
      const { body } = await client.request('GET', `${path}?${query}`);
      records.push(...body.data);
      cursor = body.nextCursor;
    }
    return records;
  }

  /** Expects each order of `entity` to page as the app sorts the records that `client` may read. */
  async function expectAppOrder(client, entity, parameters = {}) {
    const member = client.user;
    const listQuery = entity.buildListQuery(parameters, {
      member,
      project,
      now,
    });
    const records = (await findAll(entity.name))
      .filter(record => canRead(entity, record, member))
      .map(record => redactRecord(entity, record, member));
    const sorts = Object.keys(LIST_SORTS[entity.name]).flatMap(name => [
      name,
      `-${name}`,
    ]);
    for (const sort of sorts) {
      const { lookupEntity, createOrderBy } = findListSort(entity.name, sort);
      const orderBy = createOrderBy(
        lookupEntity && (await findAll(lookupEntity)),
      );
      const expected = runOrderedQuery(records, { ...listQuery, orderBy });
      const limit = Math.min(Math.ceil(expected.length / PAGE_COUNT), 20);
      const actual = await readPages(
        client,
        entity.path,
        { ...parameters, sort },
        limit,
      );
      expect(actual).not.toEqual([]);
      expect({ sort, ids: actual.map(({ id }) => id) }).toEqual({
        sort,
        ids: expected.slice(0, limit * PAGE_COUNT).map(({ id }) => id),
      });
    }
  }

  for (const name of Object.keys(LIST_SORTS)) {
    it(`pages ${name} in the app's order`, () =>
      expectAppOrder(clients.manager, entities[name]));
  }

  it('orders only what a member may read, by no redacted field', () =>
    expectAppOrder(clients.technician, entities.orders));

  it('orders the matches of a search', async () => {
    await expectAppOrder(clients.manager, entities.orders, { search: 'tower' });
    await expectAppOrder(clients.manager, entities.bills, { search: 'fee' });
  });

  it('finds the largest balance and the first name among all records', async () => {
    const [bill] = await clients.manager.get('/bills?sort=-balance&limit=1');
    const balances = (await findAll('bills'))
      .filter(({ closedAt }) => !closedAt)
      .map(({ amountCents, paidCents }) => amountCents - paidCents);
    expect(bill.amountCents - bill.paidCents).toBe(Math.max(...balances));

    const [order] = await clients.manager.get('/orders?sort=assignee&limit=1');
    const assigneeIds = (await findAll('orders')).map(
      ({ assigneeId }) => assigneeId,
    );
    const [firstAssignee] = (await findAll('members'))
      .filter(({ id }) => assigneeIds.includes(id))
      .sort((first, second) => first.name.localeCompare(second.name));
    expect(order.assigneeId).toBe(firstAssignee.id);
  });

  it('rejects a field that is not a listed order, and the cursor of another order', async () => {
    const { request } = clients.technician;
    const { body } = await request('GET', '/orders?sort=title&limit=1');
    for (const [query, code] of [
      ['sort=residentName', 'validation_failed'],
      ['sort=costCents', 'validation_failed'],
      [`cursor=${body.nextCursor}`, 'malformed_request'],
      [`sort=priority&cursor=${body.nextCursor}`, 'malformed_request'],
    ]) {
      const response = await request('GET', `/orders?${query}`);
      expect(response.body.error.code).toBe(code);
    }
  });
});
