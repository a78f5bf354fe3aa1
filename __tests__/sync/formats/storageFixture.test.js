import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { deriveId } from '@estatecrew/domain/core/ids.js';
import { expect } from 'expect';
import {
  selectNotSentCount,
  selectUnsyncedCount,
} from '../../../src/store/selectors.js';
import { createJpeg } from '../../support/apiClient.js';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import {
  LEAK,
  resolveFirstGroup,
  setUpOfflineSuite,
} from '../../support/offline.js';
import { CHECKPOINTS, createTestRoute } from '../../support/modules/patrols.js';
import { createTestPhone } from '../../support/phone.js';

// A manager's phone in storage format 1. It is never regenerated: each later format must migrate it.
const FIXTURE_TEXT = readFileSync(
  new URL('../../fixtures/phoneStorage1.json', import.meta.url),
  'utf8',
);

/** Creates the server's records that the fixture's queue refers to. */
async function createRecords(community) {
  const { manager } = community;
  await manager.post('/orders', {
    ...LEAK,
    id: deriveId('order'),
    assigneeId: manager.id,
  });
  await createTestRoute(community, {
    id: deriveId('route'),
    checkpoints: [{ ...CHECKPOINTS[0], id: deriveId('checkpoint') }],
  });
  await manager.post('/templates', {
    id: deriveId('template'),
    kind: 'quality',
    name: 'Lobby',
    items: [
      { id: deriveId('item'), label: 'Floor is clean', answer: 'passfail' },
    ],
  });
  await createTestUnit(manager, { id: deriveId('unit'), room: '1204' });
  await createTestBill(manager, {
    id: deriveId('bill'),
    unitId: deriveId('unit'),
  });
}

describe('a phone in storage format 1', () => {
  const suite = setUpOfflineSuite();

  async function openFixture() {
    const { server, project, manager } = suite;
    const { values, photoKeys } = JSON.parse(
      FIXTURE_TEXT.replaceAll('SERVER_URL', server.url)
        .replaceAll('PROJECT_ID', project.id)
        .replaceAll('USER_ID', manager.id),
    );
    const phone = createTestPhone(server);
    Object.entries(values).forEach(entry => phone.storedValues.set(...entry));
    const photo = new Blob([await createJpeg()]);
    photoKeys.forEach(key => phone.photos.set(key, photo));
    await phone.platform.tokenStore.write(await suite.issueSession(manager));
    await phone.restart();
    return phone;
  }

  it('shows its queued work and drafts without the server', async () => {
    const phone = await openFixture();
    const state = phone.getState();
    expect([selectUnsyncedCount(state), selectNotSentCount(state)]).toEqual([
      11, 1,
    ]);
    expect(state.workspace.drafts.get('newOrder').title).toBe('Half typed');
    expect(phone.listRecords('orders')).toHaveLength(3);
    expect(phone.listRecords('patrolRuns')).toMatchObject([
      { coveragePct: 100 },
    ]);
    expect(phone.listRecords('checkTasks')).toMatchObject([{ status: 'done' }]);
    expect(phone.listRecords('bills')).toMatchObject([{ paidCents: 20000 }]);
  });

  it('sends its work of every module', async () => {
    await createRecords(suite);
    const phone = await openFixture();
    await phone.synchronize();
    await resolveFirstGroup(phone, 'resend');
    expect(phone.getState().queueItems).toEqual([]);

    const photoKeys = [expect.any(String)];
    for (const [path, expected] of Object.entries({
      '/orders?type=repair': { status: 'Completed', resultNote: 'Fixed' },
      '/orders?type=complaint': { title: '电梯异响', photoKeys },
      '/orders?type=quality-rectify': { status: 'New' },
      '/patrol-runs': { status: 'done', coveragePct: 100, steps: 900 },
      '/track-batches': { points: [{ accuracyM: 5 }] },
      '/check-tasks': { answers: [{ pass: false, photoKeys }] },
      '/payments': { amountCents: 20000, receiptNo: 'R000001' },
      '/visits': { outcome: 'not-home' },
      '/areas': { name: 'Tower 9' },
    })) {
      expect(await suite.manager.get(path)).toMatchObject([expected]);
    }
  });
});
