import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { PROBE_ROW_COUNT } from '../../../backend/models/searches.js';
import { describeContract } from '../../support/contractSuite.js';
import {
  createTestBill,
  createTestUnit,
  sendPayment,
} from '../../support/modules/fees.js';
import { postOrder } from '../../support/modules/orders.js';

/** Resolves to the ids on every page of the search. */
async function searchIds(client, path, search, cursor = '') {
  const query = new URLSearchParams({ search, cursor, limit: 2 });
  const { data, nextCursor } = (await client.request('GET', `${path}?${query}`))
    .body;
  return [
    ...data.map(({ id }) => id),
    ...(nextCursor ? await searchIds(client, path, search, nextCursor) : []),
  ];
}

describeContract('searches', { now: '2027-03-01T02:00:00.000Z' }, fixture => {
  async function expectMatches(path, idsByTerm) {
    for (const [term, ids] of Object.entries(idsByTerm)) {
      expect([term, await searchIds(fixture.manager, path, term)]).toEqual([
        term,
        ids,
      ]);
    }
  }

  /** Fills the first rows of the list with newer copies of `record`, and resolves to their ids, oldest first. */
  const insertCopies = (entity, record, getFields) =>
    fixture.server.services.transactions.runOperation(
      { projectId: fixture.project.id },
      function* insertRecords({ records }) {
        return Array.from({ length: PROBE_ROW_COUNT }, (_value, index) => {
          const fields = getFields(
            index,
            addMilliseconds(record.createdAt, index + 1),
          );
          return records.insert(entity, {
            ...record,
            id: randomUUID(),
            ...fields,
          }).id;
        });
      },
    );

  it("find orders on both sides of the list's first rows, also by one character", async () => {
    const { manager, technician } = fixture;
    const order = await postOrder(manager, {
      title: 'Quay gate 漏水',
      locationText: '东区X座',
      residentName: 'Zoe',
      residentPhone: '138 0013 8000',
    });
    const ids = await insertCopies('orders', order, (index, createdAt) => ({
      createdAt,
      number: `N${index}`,
      title: index % 600 === 0 ? 'Gate' : 'Tap',
      locationText: null,
      residentName: null,
      residentPhone: null,
      residentPhoneDigits: null,
      callerText: null,
      labelWords: index % 600 === 0 ? ' gate ' : ' tap ',
      events: [],
    }));
    await expectMatches('/orders', {
      GATE: [...[2400, 1800, 1200, 600, 0].map(index => ids[index]), order.id],
      q: [order.id],
      x: [order.id],
      Z: [order.id],
      水: [order.id],
      '0013-8000': [order.id],
      'gate quay': [order.id],
      'gate tap': [],
      '\\': [],
    });
    expect(await searchIds(technician, '/orders', 'quay')).toEqual([order.id]);
    expect(await searchIds(technician, '/orders', 'zoe')).toEqual([]);
  });

  it("find a payment beyond the list's first rows", async () => {
    const { manager } = fixture;
    const { body } = await sendPayment(
      manager,
      await createTestBill(manager),
      100,
      {
        reference: 'Bank Z',
        temporaryReceiptNo: 'T-4F',
      },
    );
    const { id, receiptNo } = body.data;
    await insertCopies('payments', body.data, (index, at) => ({
      at,
      receiptNo: `N${index}`,
      temporaryReceiptNo: null,
      reference: null,
    }));
    await expectMatches('/payments', {
      [receiptNo]: [id],
      't-4f': [id],
      z: [id],
      q: [],
    });
  });

  it("find a bill after only the spacing of its unit's label has changed", async () => {
    const { manager } = fixture;
    const unit = await createTestUnit(manager, { entrance: 'East Gate' });
    const bill = await createTestBill(manager, { unitId: unit.id });
    await manager.patch(`/units/${unit.id}`, {
      version: 1,
      entrance: 'EastGate',
    });
    await expectMatches('/bills', { eastgate: [bill.id] });
  });

  it("find bills by their unit's label or by any item", async () => {
    const { manager } = fixture;
    const ids = [];
    for (const [room, item] of [
      ['101', 'Water'],
      ['102', 'Parking 101'],
      ['203', 'Hot water'],
    ]) {
      const unit = await createTestUnit(manager, { room });
      ids.push((await createTestBill(manager, { unitId: unit.id, item })).id);
    }
    await expectMatches('/bills', {
      101: [ids[0], ids[1]],
      '3-20': [ids[2]],
      WATER: [ids[0], ids[2]],
      gas: [],
    });
  });
});
