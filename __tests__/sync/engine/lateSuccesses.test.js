import { it } from 'node:test';
import { expect } from 'expect';
import { buildErrorResponse } from '../../support/networkFaults.js';
import {
  listGroupStatuses,
  queueEvent,
  queueOrder,
  setUpOfflineSuite,
  synchronizeWith,
} from '../../support/offline.js';

const suite = setUpOfflineSuite();

/** Rejects the phone's queued command, and returns a function that delivers a copy of its request. */
async function rejectCommand(phone) {
  let sendCopy;
  await synchronizeWith(phone, /^\/orders/, send => {
    sendCopy = send;
    return buildErrorResponse(403, 'forbidden');
  });
  await phone.synchronize();
  expect(listGroupStatuses(phone)).toEqual(['refused']);
  return sendCopy;
}

it('clears a rejected order and a rejected note once their delayed copies succeed', async () => {
  const phone = await suite.openPhone(suite.clerk);
  const order = await queueOrder(phone);
  const sendOrderCopy = await rejectCommand(phone);
  await sendOrderCopy();
  await phone.synchronize();
  expect(phone.getState().queueItems).toEqual([]);

  await queueEvent(phone, order, 'note', { text: 'Key is at the gate' });
  const sendNoteCopy = await rejectCommand(phone);
  await sendNoteCopy();
  await phone.synchronize();
  expect(phone.getState().queueItems).toEqual([]);

  expect(await suite.manager.get('/orders')).toHaveLength(1);
  const { events } = await suite.manager.get(`/orders/${order.id}`);
  expect(events.filter(({ kind }) => kind === 'note')).toHaveLength(1);
});

it('resends such an item only once if it is rejected again', async () => {
  const phone = await suite.openPhone(suite.clerk);
  await queueOrder(phone);
  const sendCopy = await rejectCommand(phone);
  await sendCopy();
  let requestCount = 0;
  function rejectRequest() {
    requestCount++;
    return buildErrorResponse(403, 'forbidden');
  }
  await synchronizeWith(phone, /^\/orders/, rejectRequest);
  await synchronizeWith(phone, /^\/orders/, rejectRequest);
  expect(requestCount).toBe(1);
  expect(listGroupStatuses(phone)).toEqual(['refused']);
});
