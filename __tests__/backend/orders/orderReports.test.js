import { describe, test } from 'node:test';
import { expect } from 'expect';
import { PUMP } from '../../support/modules/checks.js';
import { createTestUnit } from '../../support/modules/fees.js';
import {
  completeOrder,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import {
  createReportFixture,
  tabulateGroups,
} from '../../support/modules/reports.js';

describe('reports of visits, callers and costs', () => {
  const fixture = createReportFixture();
  const { setTime, readReport } = fixture;

  async function startOrder(fields) {
    const { clerk, technician } = fixture;
    setTime('03-02 08:00');
    const order = await postOrder(clerk, {
      ...fields,
      assigneeId: technician.id,
    });
    setTime('03-02 09:00');
    return postEvent(
      technician,
      await postEvent(technician, order, 'accept'),
      'start',
    );
  }

  test('both deadlines, one fault for merged orders, scores, repeats and costs', async () => {
    const { manager, clerk, technician } = fixture;
    const { id: areaId } = await manager.post('/areas', { name: 'Garden' });
    const { id: deviceId } = await manager.post('/devices', PUMP);
    const { id: unitId } = await createTestUnit(manager);
    const pump = await startOrder({
      deviceId,
      areaId,
      residentName: 'Mrs Adams',
    });
    const leak = await startOrder({ unitId, residentName: 'Ms Cole' });
    const duplicate = await postOrder(clerk, {
      deviceId,
      residentName: 'Mr Baker',
    });
    await clerk.post(`/orders/${duplicate.id}/merge`, {
      version: 1,
      targetOrderId: pump.id,
    });
    await postEvent(technician, leak, 'hold', {
      holdReason: 'part',
      holdUntil: '2026-03-09T00:00:00Z',
    });
    await completeOrder(technician, pump, {
      costLines: [
        { label: 'Seal', amountCents: 700 },
        { label: 'Labour', amountCents: 300 },
      ],
    });
    setTime('03-06 09:00');
    await completeOrder(technician, leak, {
      costLines: [{ label: 'Valve', amountCents: 4550 }],
      isChargeable: true,
    });
    for (const [order, score] of [
      [pump, 5],
      [pump, 4],
      [leak, 3],
    ]) {
      await postEvent(clerk, order, 'rate', { score });
    }
    setTime('04-01 11:00');
    await postOrder(clerk, { repeatOfId: leak.id });

    expect((await readReport('orders')).total).toMatchObject({
      created: 2,
      faults: 2,
      cancelled: 0,
      postponed: 1,
      onTimeRate: 1,
      originalOnTimeRate: 1 / 2,
    });
    const { groups } = await readReport('satisfaction');
    expect(
      tabulateGroups(groups.assignee, 'meanScore', 'scoreCount', 'repeats'),
    ).toEqual({ [technician.id]: [4, 3, 1] });
    const { area, device } = (await readReport('costs')).groups;
    expect(tabulateGroups(area, 'costCents', 'chargedCents')).toEqual({
      [areaId]: [1000, 0],
      null: [4550, 4550],
    });
    expect(tabulateGroups(device, 'costCents')).toEqual({
      [deviceId]: [1000],
      null: [4550],
    });
  });
});
