import { after, before, beforeEach } from 'node:test';
import { fromLocalTime, getElapsedMs } from '@estatecrew/domain/core/time.js';
import { getBaseFigure, REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { expect } from 'expect';
import { startTestServer } from '../server.js';

// Its offset changes during MARCH, which starts at 05:00 UTC and ends at 04:00 UTC.
const TIME_ZONE = 'America/New_York';
const REPORT_TIME = '04-01 12:00';
const PAGE_SIZE = 2;

export const MARCH = { from: '2026-03-01', to: '2026-03-31' };

// A record's share of each figure that is neither a count nor money.
const RECORD_SHARES = {
  rejections: order => order.rejectionCount,
  totalAcceptMs: order => getElapsedMs(order.createdAt, order.acceptedAt),
  totalCompleteMs: order => getElapsedMs(order.createdAt, order.completedAt),
  scoreCount: order => order.scoreCount,
  scoreTotal: order => order.scoreTotal,
  repeats: order => order.repeatCount,
  passedItems: task => task.passCount,
  gradedItems: task => task.passCount + task.failCount,
};

/** Each group's values of `figures`, by the group's key. */
export const tabulateGroups = (groups, ...figures) =>
  Object.fromEntries(
    groups.map(group => [group.key, figures.map(figure => group[figure])]),
  );

/** Resolves to all pages of the records behind a figure. */
export async function listFigureRecords(client, report, query) {
  const search = new URLSearchParams(
    Object.entries({ ...query, limit: PAGE_SIZE }).filter(([, value]) => value),
  );
  const { status, body } = await client.request(
    'GET',
    `/reports/${report}/records?${search}`,
  );
  expect(status).toBe(200);
  const { data, nextCursor: cursor } = body;
  return cursor
    ? [
        ...data,
        ...(await listFigureRecords(client, report, { ...query, cursor })),
      ]
    : data;
}

async function assertRecordsMatchRow(
  client,
  report,
  query,
  { labels, key, ...row },
) {
  for (const figure of Object.keys(row)) {
    const selection = { ...query, key, figure };
    const records = await listFigureRecords(client, report, selection);
    const baseFigure = getBaseFigure(report, figure);
    const getShare =
      REPORTS[report].figures[baseFigure].getCents ??
      RECORD_SHARES[baseFigure] ??
      (() => 1);
    expect({
      ...selection,
      sum: records.reduce((sum, record) => sum + getShare(record), 0),
      distinctCount: new Set(records.filter(getShare).map(({ id }) => id)).size,
    }).toEqual({
      ...selection,
      sum: row[baseFigure],
      distinctCount: records.length,
    });
  }
}

/** Returns a fixture on which each test finds `server` and a new community's clients. */
export function createReportFixture() {
  const fixture = {
    /** Sets the clock to `localTime` (MM-DD HH:mm) of 2026 in the project's zone. */
    setTime(localTime) {
      const [date, time] = localTime.split(' ');
      fixture.server.clock.setNow(
        fromLocalTime(`2026-${date}`, time, TIME_ZONE),
        { isFrozen: true },
      );
    },

    /** Reads a report at REPORT_TIME, and asserts that each figure's records add up to it. */
    async readReport(report, period = MARCH) {
      const { manager } = fixture;
      fixture.setTime(REPORT_TIME);
      const summary = await manager.get(
        `/reports/${report}?${new URLSearchParams(period)}`,
      );
      await assertRecordsMatchRow(manager, report, period, summary.total);
      for (const [dimension, rows] of Object.entries(summary.groups)) {
        await Promise.all(
          rows.map(row =>
            assertRecordsMatchRow(
              manager,
              report,
              { ...period, dimension },
              row,
            ),
          ),
        );
      }
      return summary;
    },
  };
  before(async () => {
    fixture.server = await startTestServer();
  });
  beforeEach(async () => {
    fixture.setTime(REPORT_TIME);
    Object.assign(
      fixture,
      await fixture.server.createCommunity({ timeZone: TIME_ZONE }),
    );
  });
  after(() => fixture.server.close());
  return fixture;
}
