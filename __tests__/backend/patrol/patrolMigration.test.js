import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { expect } from 'expect';
import { createTestClient } from '../../support/apiClient.js';
import { getFixturePath, readFixture } from '../../support/storedFormats.js';
import { listRuns } from '../../support/modules/patrols.js';
import { startTestServer } from '../../support/server.js';

const { projectId, staff, savedAt } = readFixture('format1', 'responses');

// What release 1.0.0 stored when a manager removed the first checkpoint, and left only `guardId` on the routes.
const buildEditSql = guardId => `
  UPDATE patrol_runs SET rostered_guard_ids = array_remove(guard_ids, '${guardId}') WHERE status = 'missed';
  UPDATE patrol_runs SET guard_ids = '{${guardId}}', audience = '{manager,security:${guardId}}' WHERE guard_id IS NULL;
  UPDATE patrol_runs SET route_version = 2, rostered_guard_ids = guard_ids, checkpoints = checkpoints - 0,
    former_checkpoints = jsonb_build_array(jsonb_build_object('routeVersion', 1, 'checkpoints', checkpoints))
  WHERE status = 'scheduled';
  UPDATE routes SET version = 2, updated_at = '${savedAt}', checkpoints = checkpoints - 0,
    guard_ids = '{${guardId}}', audience = '{manager,security:${guardId}}'`;

test('a route edit stored in format 1 moves no missed run and voids no queued one, and an unreviewed run is open', async context => {
  const server = await startTestServer({
    fillDatabase(databaseUrl) {
      const database = `--dbname=${databaseUrl}`;
      execFileSync('pg_restore', [
        '--no-owner',
        '--no-privileges',
        database,
        getFixturePath('format1', 'database.dump'),
      ]);
      execFileSync('psql', [
        database,
        `--command=${buildEditSql(staff.secondGuard.user.id)}`,
      ]);
    },
  });
  context.after(() => server.close());
  server.clock.setNow(savedAt, { isFrozen: true });
  const [manager, guard, secondGuard] = ['manager', 'guard', 'secondGuard'].map(
    key => createTestClient({ url: server.url, projectId, ...staff[key] }),
  );
  expect(await listRuns(secondGuard, 'status=missed')).toEqual([]);
  const missedRuns = await listRuns(guard, 'status=missed');
  expect(missedRuns.some(({ review }) => !review)).toBe(true);
  for (const { review, closedAt } of missedRuns) {
    expect(Boolean(closedAt)).toBe(Boolean(review));
  }

  const { id, routeId, scheduledAt, checkpoints } = (
    await listRuns(manager, 'status=scheduled')
  ).find(run => !run.isExtra);
  expect(checkpoints).toHaveLength(4);
  server.clock.setNow(scheduledAt, { isFrozen: true });
  for (const path of ['/patrol-runs', `/patrol-runs/${id}/start`]) {
    const run = await guard.post(path, { routeId, routeVersion: 1 });
    expect(run.checkpoints).toHaveLength(5);
    expect(JSON.stringify(run)).not.toContain('"qrToken"');
  }
});
