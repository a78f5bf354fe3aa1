import { describe, it } from 'node:test';
import { decodeColumns } from '@estatecrew/domain/core/columns.js';
import { expect } from 'expect';
import { dropRequest } from '../../support/networkFaults.js';
import { LEAK, setUpOfflineSuite } from '../../support/offline.js';
import { createTestPhone } from '../../support/phone.js';

describe('first sync', () => {
  const suite = setUpOfflineSuite();

  it('gives each member the same page in columns as in lists', async () => {
    const owner = { ownerName: 'Mei Chen', ownerPhone: '+8613800138000' };
    const address = { building: '1', entrance: '2', room: '301' };
    await suite.manager.post('/units', { ...address, ...owner });
    await suite.clerk.post('/orders', { ...LEAK, residentName: 'Mei Chen' });
    for (const [client, seesResident] of [
      [suite.manager, true],
      [suite.technician, false],
    ]) {
      const { columns, ...fields } = await client.get('/sync?encoding=columns');
      expect({ ...fields, changes: decodeColumns(columns) }).toEqual(
        await client.get('/sync'),
      );
      expect(JSON.stringify(columns).includes('Mei Chen')).toBe(seesResident);
    }
  });

  it('stores a page when the request for the next fails, and resumes after it', async () => {
    const phone = createTestPhone(suite.server);
    let firstPage;
    phone.intercept = async ({ url, params }, send) => {
      if (url !== '/sync' || params.cursor) {
        return params?.cursor ? dropRequest() : send();
      }
      const response = await send();
      firstPage = { ...JSON.parse(response.data), hasMore: true };
      return { ...response, data: JSON.stringify(firstPage) };
    };
    await phone.signIn(suite.clerk);
    await phone.restart();
    expect(phone.getState().hasWorkingSet).toBe(false);

    const cursors = [];
    phone.intercept = ({ params }, send) => {
      cursors.push(params?.cursor);
      return send();
    };
    await phone.synchronize();
    expect(cursors[0]).toBe(firstPage.cursor);
    expect(phone.getState().hasWorkingSet).toBe(true);
    expect(phone.listRecords('projects')).toHaveLength(1);
  });
});
