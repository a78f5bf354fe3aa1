import { describe, it } from 'node:test';
import {
  callContractor,
  recordContractorStep,
} from '@estatecrew/domain/contractors/calls.js';
import { addMilliseconds, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { expect } from 'expect';
import { createDevices, editRecord } from '../../support/modules/checks.js';
import { setUpOfflineSuite } from '../../support/offline.js';

describe('contractors', () => {
  const suite = setUpOfflineSuite();
  const advanceHours = hourCount =>
    suite.server.clock.advance(hourCount * HOUR_MS);
  const buildCall = ({ id }) => ({
    contractorId: id,
    holdUntil: addMilliseconds(suite.server.clock.getNow(), 8 * HOUR_MS),
  });
  const reportFault = (device, fields) =>
    suite.manager.post('/orders', {
      type: 'equipment-repair',
      title: 'Stopped',
      priority: 'normal',
      deviceId: device.id,
      ...fields,
    });
  const readReport = (name, date) =>
    suite.manager.get(`/reports/${name}?from=${date}&to=${date}`);

  it('keeps the devices that each one looks after, until it is archived', async () => {
    const { manager, guard } = suite;
    const [first, second] = await createDevices(manager, 2);
    let contractor = await manager.post('/contractors', {
      name: 'Summit Lifts',
      deviceIds: [first.id],
    });
    const listDevices = () =>
      guard.get(`/devices?contractorId=${contractor.id}`);
    contractor = await editRecord(manager, '/contractors', contractor, {
      deviceIds: [second.id],
    });
    contractor = await editRecord(manager, '/contractors', contractor, {
      phone: '202 555 0171',
    });
    expect(await listDevices()).toMatchObject([{ id: second.id }]);
    await editRecord(manager, '/contractors', contractor, { isArchived: true });
    expect(await listDevices()).toEqual([]);
    expect(await guard.get('/contractors')).toEqual([]);
  });

  it('holds an order from an offline call until service is restored, and reports its times', async () => {
    const { manager, technician } = suite;
    const [device] = await createDevices(manager, 1);
    const contractor = await manager.post('/contractors', {
      name: 'Summit Lifts',
      deviceIds: [device.id],
    });
    const order = await reportFault(device);
    const phone = await suite.openPhone(technician);
    const dispatch = (command, payload) =>
      phone.dispatch(command, { recordId: order.id, payload });
    phone.isOnline = false;
    advanceHours(1);
    expect(await dispatch(callContractor, buildCall(contractor))).toMatchObject(
      { holdReason: 'contractor', assigneeId: technician.id },
    );
    advanceHours(1);
    await dispatch(callContractor, buildCall(contractor));
    advanceHours(2);
    await dispatch(recordContractorStep, {
      step: 'arrived',
      happenedAt: '2027-03-10T11:00:00Z',
    });
    await dispatch(recordContractorStep, { step: 'restored' });
    advanceHours(1);
    phone.isOnline = true;
    await phone.synchronize();
    expect(
      await manager.post(`/orders/${order.id}/contractor-steps`, {
        step: 'restored',
      }),
    ).toMatchObject({
      assigneeId: technician.id,
      contractorCalledAt: '2027-03-10T09:00:00.000Z',
      contractorArrivedAt: '2027-03-10T11:00:00.000Z',
      serviceRestoredAt: '2027-03-10T12:00:00.000Z',
      holdUntil: null,
      dueAt: addMilliseconds(order.dueAt, 3 * HOUR_MS),
    });
    expect(
      (await readReport('contractors', '2027-03-10')).groups.contractor,
    ).toMatchObject([
      {
        key: contractor.id,
        calls: 1,
        meanArrivalMs: 2 * HOUR_MS,
        meanRestoreMs: 3 * HOUR_MS,
      },
    ]);
    expect((await readReport('downtime', '2027-03-10')).groups.device).toEqual([
      { key: device.id, faults: 1, downtimeMs: 4 * HOUR_MS },
    ]);
  });

  it('counts overlapping faults of a device once, and only within the period', async () => {
    const [device] = await createDevices(suite.manager, 1);
    await reportFault(device);
    advanceHours(2);
    await reportFault(device);
    await reportFault(device, { type: 'complaint' });
    advanceHours(20);
    expect((await readReport('downtime', '2027-03-10')).total).toEqual({
      faults: 2,
      downtimeMs: 16 * HOUR_MS,
    });
    expect((await readReport('downtime', '2027-03-11')).total.downtimeMs).toBe(
      6 * HOUR_MS,
    );
  });

  it('counts one call for two orders that were merged', async () => {
    const { manager } = suite;
    const [device] = await createDevices(manager, 1);
    const contractor = await manager.post('/contractors', {
      name: 'Summit Lifts',
    });
    const callForFault = async () =>
      manager.post(
        `/orders/${(await reportFault(device)).id}/contractor-calls`,
        buildCall(contractor),
      );
    const { id: targetOrderId } = await callForFault();
    const { id, version } = await callForFault();
    await manager.post(`/orders/${id}/merge`, { version, targetOrderId });
    expect((await readReport('contractors', '2027-03-10')).total.calls).toBe(1);
  });

  it("rejects a step before the call, and a call on a colleague's order", async () => {
    const { manager, technician, secondTechnician } = suite;
    const [device] = await createDevices(manager, 1);
    const contractor = await manager.post('/contractors', {
      name: 'Summit Lifts',
    });
    const { id } = await reportFault(device, { assigneeId: technician.id });
    await expect(
      technician.post(`/orders/${id}/contractor-steps`, { step: 'arrived' }),
    ).rejects.toThrow('contractor_not_called');
    await expect(
      secondTechnician.post(
        `/orders/${id}/contractor-calls`,
        buildCall(contractor),
      ),
    ).rejects.toThrow('forbidden');
  });
});
