import { describe, it } from 'node:test';
import { recordVisit } from '@estatecrew/domain/payments/visits.js';
import { expect } from 'expect';
import { editTestMember } from '../../support/modules/accounts.js';
import { createTestBill } from '../../support/modules/fees.js';
import { setUpOfflineSuite } from '../../support/offline.js';

describe('offline visits', () => {
  const suite = setUpOfflineSuite();

  it('stores the queued visit of a former clerk, and rejects a new one', async () => {
    const { manager, clerk } = suite;
    const { unitId } = await createTestBill(manager);
    const payload = { unitId, outcome: 'disputed', note: 'Paid in May' };
    const phone = await suite.openPhone(clerk);
    await phone.dispatch(recordVisit, { payload });
    await editTestMember(manager, clerk, { roles: ['security'] });
    await phone.synchronize();
    expect(await manager.get('/visits')).toMatchObject([
      { ...payload, collectorId: clerk.id },
    ]);
    expect(phone.getState().queueItems).toEqual([]);
    expect(phone.listRecords('visits')).toEqual([]);
    await expect(clerk.post('/visits', payload)).rejects.toThrow('forbidden');
  });
});
