import { after, before, beforeEach } from 'node:test';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { groupByAction } from '../../src/store/selectors.js';
import { createTestPhone } from './phone.js';
import { startTestServer } from './server.js';

export const LEAK = { type: 'repair', title: 'Leak', priority: 'urgent' };

/**
 * Gives each test of the enclosing suite a new community on a frozen clock. Returns
 * an object that then holds `server`, the community's clients and `openPhone(client)`.
 */
export function setUpOfflineSuite(options) {
  const suite = {
    openPhone: client => createTestPhone(suite.server).signIn(client),
    issueSession: async ({ user }) => ({
      user,
      accessToken: await suite.server.services.tokens.issueToken(user.id),
    }),
  };
  before(async () => {
    suite.server = await startTestServer(options);
  });
  beforeEach(async () => {
    suite.server.clock.setNow('2027-03-10T08:00:00Z', { isFrozen: true });
    Object.assign(suite, await suite.server.createCommunity());
  });
  after(() => suite.server.close());
  return suite;
}

export const queueOrder = (phone, fields) =>
  phone.dispatch(createOrder, { payload: { ...LEAK, ...fields } });

export const queueEvent = (phone, order, kind, fields) =>
  phone.dispatch(addOrderEvent, {
    recordId: order.id,
    payload: { kind, ...fields },
  });

/** Accepts, starts and completes `order` with a new photo. Returns the photo's key. */
export async function queueRepair(phone, order) {
  const photoKey = await phone.takePhoto();
  await queueEvent(phone, order, 'accept');
  await queueEvent(phone, order, 'start');
  await queueEvent(phone, order, 'complete', {
    text: 'Fixed',
    photoKeys: [photoKey],
  });
  return photoKey;
}

/** The cards of the phone's unsynced list. */
export const listGroups = phone => groupByAction(phone.getState().queueItems);

export const listGroupStatuses = phone =>
  listGroups(phone).map(({ status }) => status);

/** Calls the workspace's `method` for the first card of the unsynced list, and syncs. */
export async function resolveFirstGroup(phone, method, payload) {
  const [{ localId }] = listGroups(phone)[0].causes;
  await phone.getState().workspace[method](localId, payload);
  await phone.synchronize();
}

/** Syncs once, with `intercept` in place of the requests whose URL matches `urlPattern`. */
export async function synchronizeWith(phone, urlPattern, intercept) {
  phone.intercept = (config, send) =>
    urlPattern.test(config.url) ? intercept(send, config) : send();
  await phone.synchronize();
  phone.intercept = (_config, send) => send();
}
