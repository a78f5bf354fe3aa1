import { test } from 'node:test';
import { DAY_MS, HOUR_MS, toLocalDate } from '@estatecrew/domain/core/time.js';
import { getStartState } from '@estatecrew/domain/patrol/rules.js';
import { expect } from 'expect';
import { seedDemoCommunity } from '../../../dev/demo/index.js';
import { startTestServer } from '../../support/server.js';

test('the demo has a month of patrols, and current work when it is opened weeks later', async context => {
  const server = await startTestServer();
  context.after(() => server.close());
  const { services, clock } = server;
  clock.setNow('2027-03-31T12:00:00.000Z');
  await seedDemoCommunity(services);
  const [{ id: projectId }] = await services.models.find('projects', {
    sort: ['createdAt'],
  });
  const findRows = (table, filter) =>
    services.models.find(table, { filter: { ...filter, projectId } });
  expect(
    await findRows('patrolRuns', {
      status: { in: ['done', 'missed'] },
      scheduledAt: {
        gte: '2027-02-01T00:00:00.000Z',
        lt: '2027-03-01T00:00:00.000Z',
      },
    }),
  ).toHaveLength(28 * 5);

  clock.advance(20 * DAY_MS + 15 * HOUR_MS);
  await seedDemoCommunity(services);
  await seedDemoCommunity(services);
  const now = clock.getNow();
  const runs = await findRows('patrolRuns', { status: 'scheduled' });
  expect(runs.filter(run => getStartState(run, now) === 'open')).toHaveLength(
    1,
  );
  const orders = await findRows('orders', { dueAt: { gte: now } });
  expect(orders.map(({ status }) => status).sort()).toEqual([
    ...Array(3).fill('Accepted'),
    'Assigned',
    'Assigned',
    'New',
    'New',
  ]);
  expect(
    await findRows('bills', { period: toLocalDate(now, 'UTC').slice(0, 7) }),
  ).toHaveLength(36);
});
