import { it } from 'node:test';
import { createBill } from '@estatecrew/domain/billing/bills.js';
import { expect } from 'expect';
import { sendMemberChange } from '../../support/modules/accounts.js';
import { createTestBill } from '../../support/modules/fees.js';
import { buildErrorResponse } from '../../support/networkFaults.js';
import {
  listGroupStatuses,
  queueEvent,
  queueOrder,
  resolveFirstGroup,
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

/** Queues a bill that the server rejects for a role that then returns. `sendCopy` delivers a delayed copy of its request. */
async function queueRejectedBill() {
  const { manager, accountant } = suite;
  const { unitId } = await createTestBill(manager);
  const payload = { unitId, period: '2027-03', item: 'Key', amountCents: 500 };
  const phone = await suite.openPhone(accountant);
  await phone.dispatch(createBill, { payload });
  await sendMemberChange(manager, accountant, { roles: ['service'] });
  let sendCopy;
  await synchronizeWith(phone, /^\/bills/, send => {
    sendCopy = send;
    return send();
  });
  expect(listGroupStatuses(phone)).toEqual(['refused']);
  await sendMemberChange(manager, accountant, { roles: ['finance'] });
  await phone.synchronize();
  return { phone, payload, sendCopy };
}

const listKeyAmounts = async () =>
  (await suite.manager.get('/bills'))
    .filter(({ item }) => item === 'Key')
    .map(({ amountCents }) => amountCents);

it('counts once what the user discards and enters again while a copy is delayed', async () => {
  const { phone, payload, sendCopy } = await queueRejectedBill();
  await resolveFirstGroup(phone, 'discard');
  await sendCopy();
  expect(await listKeyAmounts()).toEqual([]);
  await phone.dispatch(createBill, { payload });
  await phone.synchronize();
  expect(await listKeyAmounts()).toEqual([500]);
  expect(phone.getState().queueItems).toEqual([]);
});

it('stores the edited item, not the delayed copy of its first version, also if the response is lost', async () => {
  const { phone, payload, sendCopy } = await queueRejectedBill();
  await sendCopy();
  phone.intercept = async (_config, send) => {
    const response = await send();
    return response.status === 201
      ? buildErrorResponse(503, 'unavailable')
      : response;
  };
  await resolveFirstGroup(phone, 'resend', { ...payload, amountCents: 600 });
  await phone.restart();
  phone.intercept = (_config, send) => send();
  await phone.synchronize();
  await sendCopy();
  expect(await listKeyAmounts()).toEqual([600]);
  expect(phone.getState().queueItems).toEqual([]);
});
