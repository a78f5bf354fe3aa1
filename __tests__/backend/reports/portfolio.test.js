import { describe, test } from 'node:test';
import { getPreviousPeriod } from '@estatecrew/domain/reports/periods.js';
import { PORTFOLIO_FIGURES } from '@estatecrew/domain/reports/portfolio.js';
import { expect } from 'expect';
import { seedDemoCommunity } from '../../../dev/demo/index.js';
import { DEMO_STAFF } from '../../../dev/demo/staff.js';
import { createTestClient } from '../../support/apiClient.js';
import {
  sendMemberChange,
  signInUser,
} from '../../support/modules/accounts.js';
import { createDocument } from '../../support/modules/documents.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import {
  createOrderInStatus,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import { createReportFixture, MARCH } from '../../support/modules/reports.js';
import { getOutcome } from '../../support/responses.js';

const switchProject = (client, projectId) =>
  createTestClient({ ...client, projectId });

const readPortfolio = (client, period = MARCH) =>
  switchProject(client).get(`/portfolio?${new URLSearchParams(period)}`);

const readSummary = (client, report, query) =>
  client.get(`/reports/${report}?${new URLSearchParams(query)}`);

describe('the portfolio', () => {
  const fixture = createReportFixture();
  const { setTime } = fixture;

  test('has a row for each managed project, in its own currency and time zone', async () => {
    const { manager, clerk, project } = fixture;
    setTime('02-10 09:00');
    const tokyo = await manager.post('/projects', {
      name: 'Hill Court',
      addressText: '2 Hill Road',
      currency: 'JPY',
      timeZone: 'Asia/Tokyo',
    });
    const tokyoManager = switchProject(manager, tokyo.id);
    await postOrder(manager);
    setTime('03-10 09:00');
    await postOrder(manager);
    const order = await createOrderInStatus(fixture, 'Verified', {
      residentName: 'Mei Wong',
    });
    await postEvent(clerk, order, 'rate', { score: 4 });
    await sendPayment(
      clerk,
      await createTestBill(manager, { period: '2026-03' }),
      20000,
    );
    const [{ id, version }] = await Promise.all(
      [1, 2, 3, 4].map(() => createTestUnit(manager)),
    );
    await manager.patch(`/units/${id}`, { version, isArchived: true });
    await createDocument(manager, { expiresOn: '2026-03-31' });
    for (const client of [manager, tokyoManager, tokyoManager]) {
      await createDocument(client, { expiresOn: '2026-04-01' });
    }

    // In Tokyo it is 2 April.
    setTime('04-01 12:00');
    await postOrder(manager);
    expect(await readPortfolio(manager)).toMatchObject([
      {
        projectId: project.id,
        name: project.name,
        currency: 'USD',
        unitCount: 4,
        overdueOrders: 2,
        orderOnTimeRate: 0.5,
        collectionRate: 0.4,
        arrearsCents: 30000,
        meanScore: 4,
        expiredDocuments: 1,
        per100Units: { overdueOrders: 50, expiredDocuments: 25, lateChecks: 0 },
      },
      {
        projectId: tokyo.id,
        currency: 'JPY',
        unitCount: 0,
        overdueOrders: 0,
        orderOnTimeRate: null,
        arrearsCents: 0,
        expiredDocuments: 2,
        per100Units: { expiredDocuments: null },
      },
    ]);
  });

  test('omits a project in which the caller is pending, not a manager or removed, or that is suspended', async () => {
    const { server, manager, project, accountant, clerk } = fixture;
    const other = await server.createCommunity();
    const listIds = async () =>
      (await readPortfolio(manager)).map(({ projectId }) => projectId).sort();
    await manager.post('/projects/join', {
      inviteCode: other.project.inviteCode,
    });
    expect(await listIds()).toEqual([project.id]);
    for (const [changes, expectedIds] of [
      [{ status: 'active', roles: ['finance'] }, [project.id]],
      [{ roles: ['manager'] }, [project.id, other.project.id].sort()],
      [{ status: 'removed' }, [project.id]],
    ]) {
      expect(
        (await sendMemberChange(other.manager, manager, changes)).status,
      ).toBe(200);
      expect(await listIds()).toEqual(expectedIds);
    }
    expect(await readPortfolio(accountant)).toEqual([]);
    expect(await readPortfolio(clerk)).toEqual([]);
    await server.models.update(
      'projects',
      { id: project.id },
      { suspendedAt: server.clock.getNow() },
    );
    expect(await listIds()).toEqual([]);
  });

  test('rejects a missing or reversed period', async () => {
    const requestOutcome = async query =>
      getOutcome(await fixture.manager.request('GET', `/portfolio${query}`));
    expect(await requestOutcome('')).toBe('422 validation_failed');
    expect(await requestOutcome('?from=2026-03-02&to=2026-03-01')).toBe(
      '422 period_reversed',
    );
  });

  test('an unfinished month is compared with what had been paid by the same day', async () => {
    const { manager, clerk } = fixture;
    setTime('03-10 23:30');
    const bill = await createTestBill(manager, { period: '2026-03' });
    await sendPayment(clerk, bill, 20000);
    setTime('03-11 00:30');
    await sendPayment(clerk, bill, 30000);
    const readPrevious = async report =>
      (
        await readSummary(manager, report, {
          from: '2026-04-01',
          to: '2026-04-30',
          include: 'previous',
        })
      ).previous;

    setTime('04-10 23:30');
    expect(await readPrevious('bills')).toEqual({
      from: '2026-03-01',
      to: '2026-03-10',
      isPartial: true,
      total: {
        billedCents: 50000,
        collectedCents: 20000,
        outstandingCents: 30000,
        collectionRate: 0.4,
      },
    });
    expect((await readPrevious('payments')).total.receivedCents).toBe(20000);

    setTime('05-01 00:30');
    expect((await readPrevious('bills')).total.collectedCents).toBe(50000);
    expect(await readPrevious('payments')).toEqual({
      ...MARCH,
      total: { receivedCents: 50000 },
    });
  });

  test("the demo's rows and previous totals equal its reports", async () => {
    const { server } = fixture;
    await seedDemoCommunity(server);
    const manager = await signInUser(server, {
      email: DEMO_STAFF.manager.email,
    });
    const rows = await readPortfolio(manager);
    expect(rows.map(({ name }) => name)).toEqual([
      'Riverside Gardens',
      'Maple Court',
    ]);
    expect(rows[0].missedPatrols).toBeGreaterThan(0);
    const reportFigures = Object.entries(PORTFOLIO_FIGURES).filter(
      ([, { report }]) => report,
    );
    for (const row of rows) {
      const client = switchProject(manager, row.projectId);
      for (const [name, { report, figure }] of reportFigures) {
        const { total } = await readSummary(client, report, MARCH);
        const april = await readSummary(client, report, {
          from: '2026-04-01',
          to: '2026-04-30',
          include: 'previous',
        });
        expect([name, row[name]]).toEqual([name, total[figure]]);
        const firstDay = { from: MARCH.from, to: MARCH.from };
        expect(april.previous).toEqual({
          ...firstDay,
          isPartial: true,
          total:
            report === 'bills'
              ? expect.objectContaining({ billedCents: total.billedCents })
              : (await readSummary(client, report, firstDay)).total,
        });
      }
    }
  });
});

test('the previous period has as many whole months, or else as many days', () => {
  for (const [from, to, expected] of [
    ['2028-03-01', '2028-03-31', '2028-02-01 2028-02-29'],
    ['2027-01-01', '2027-03-31', '2026-10-01 2026-12-31'],
    ['2029-01-01', '2029-12-31', '2028-01-01 2028-12-31'],
    ['2027-03-01', '2027-03-10', '2027-02-19 2027-02-28'],
    ['2027-03-31', '2027-03-31', '2027-03-30 2027-03-30'],
  ]) {
    expect(
      Object.values(getPreviousPeriod({ from, to }, '2030-01-01')).join(' '),
    ).toBe(expected);
  }
});

test('the previous period of an unfinished one ends on the corresponding day', () => {
  for (const [from, to, today, expected] of [
    ['2027-03-01', '2027-03-31', '2027-03-01', '2027-02-01'],
    ['2027-03-01', '2027-03-31', '2027-03-30', '2027-02-28'],
    ['2027-04-01', '2027-04-30', '2027-04-30', '2027-03-31'],
    ['2027-01-01', '2027-03-31', '2027-02-10', '2026-11-10'],
    ['2028-01-01', '2028-12-31', '2028-02-29', '2027-02-28'],
    ['2027-03-11', '2027-03-20', '2027-03-13', '2027-03-03'],
  ]) {
    expect(getPreviousPeriod({ from, to }, today).to).toBe(expected);
  }
});
