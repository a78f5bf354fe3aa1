import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import {
  deleteExpiredData,
  deleteOrphanedMedia,
  runProjectJobs,
} from '../../../backend/cron/tasks.js';
import { getFileName } from '../../../backend/services/media/media.js';
import { postOrder } from '../../support/modules/orders.js';
import { createTestRoute } from '../../support/modules/patrols.js';
import { listMediaFiles } from '../../support/operations.js';
import { startTestServer } from '../../support/server.js';

it('cron deletes passcodes, tokens and lockout counts once each has expired', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const { manager } = await server.createCommunity();
  await manager.post('/auth/code', { email: 'ana@example.com' });
  const listRows = table => server.models.find(table, {});
  const tokenCount = (await listRows('tokens')).length;

  async function countRowsAfter(elapsedMs) {
    server.clock.advance(elapsedMs);
    await manager.get('/me');
    await deleteExpiredData(server.services);
    const tables = await Promise.all(
      ['passcodes', 'attemptCounts', 'tokens'].map(listRows),
    );
    return tables.map(rows => rows.length);
  }

  expect(await countRowsAfter(5 * MINUTE_MS)).toEqual([1, 1, tokenCount]);
  expect(await countRowsAfter(6 * MINUTE_MS)).toEqual([0, 1, tokenCount]);
  expect(await countRowsAfter(29 * DAY_MS)).toEqual([0, 1, tokenCount]);
  expect(await countRowsAfter(2 * DAY_MS)).toEqual([0, 0, 1]);
});

it('cron deletes orphaned files, emptied track rows and old reminders', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const community = await server.createCommunity({ trackRetentionDays: 40 });
  const { project, manager, technician, guard } = community;
  await postOrder(manager, {
    assigneeId: technician.id,
    photoKeys: [await manager.uploadPhoto()],
  });
  await server.mediaStore.writeFile(
    getFileName({ projectId: project.id, fileId: randomUUID() }, 'full'),
    'orphan',
  );
  const { id } = await guard.post('/patrol-runs', {
    routeId: (await createTestRoute(community)).id,
  });
  await guard.post(`/patrol-runs/${id}/start`);
  await guard.post(`/patrol-runs/${id}/track-points`, {
    points: [
      { at: server.clock.getNow(), lat: 31.2, lng: 121.5, accuracyM: 5 },
    ],
  });
  await guard.post(`/patrol-runs/${id}/finish`);

  async function countAfter(dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    for (const task of [
      runProjectJobs,
      deleteExpiredData,
      deleteOrphanedMedia,
    ]) {
      await task(server.services);
    }
    return [
      await listMediaFiles(server, project),
      await server.models.find('trackBatches', {}),
      await server.models.find('reminders', { filter: { kind: 'assign' } }),
    ].map(({ length }) => length);
  }

  expect(await countAfter(29)).toEqual([3, 1, 1]);
  expect(await countAfter(2)).toEqual([2, 1, 1]);
  expect(await countAfter(10)).toEqual([2, 0, 1]);
  expect(await countAfter(140)).toEqual([2, 0, 0]);
});
