import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createProcessCoordinator } from '../../src/services/processCoordinator.js';
import { createAppStore } from '../../src/store/appStore.js';
import { createJpeg } from './apiClient.js';

const sendRequest = axios.getAdapter('http');

/** The AsyncStorage interface over the Map `values`. */
export const createMemoryStorage = values => ({
  getAllKeys: async () => [...values.keys()],
  getItem: async key => values.get(key) ?? null,
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
  removeMany: async keys => keys.forEach(key => values.delete(key)),
});

/**
 * The app's real store, queue and sync engine without screens. It has no socket or
 * timers, so it syncs only on `synchronize`. `intercept(config, send)` may replace a request.
 */
export function createTestPhone(server) {
  let session = null;
  const phone = {
    isOnline: true,
    clockErrorMs: 0,
    /** How long the monotonic clock has stood still. */
    sleepMs: 0,
    intercept: (_config, send) => send(),
    storedValues: new Map(),
    photos: new Map(),
    getState: () => phone.store.getState(),
    listRecords: entity => [...phone.getState().records[entity].values()],
    dispatch: (command, options) =>
      phone.getState().workspace.dispatch(command, options),
    synchronize: () => phone.getState().synchronize(),
    /** Starts the app from its storage, as after being killed. */
    async restart() {
      phone.store?.getState().workspace?.close();
      phone.store = createAppStore({
        ...phone.platform,
        coordinator: createProcessCoordinator(),
      });
      await phone.getState().start();
    },
    async signIn({ accessToken, user }) {
      await phone.restart();
      await phone.getState().signIn({ accessToken, user });
      await phone.synchronize();
      return phone;
    },
    async takePhoto() {
      const key = randomUUID();
      phone.photos.set(key, new Blob([await createJpeg()]));
      return key;
    },
  };
  phone.platform = {
    serverUrl: server.url,
    storage: createMemoryStorage(phone.storedValues),
    getDeviceTime: () => Date.parse(server.clock.getNow()) + phone.clockErrorMs,
    getMonotonicTime: () => Date.parse(server.clock.getNow()) - phone.sleepMs,
    httpAdapter: config =>
      phone.isOnline
        ? phone.intercept(config, () => sendRequest(config))
        : Promise.reject(new Error('Network Error')),
    tokenStore: {
      read: async () => session,
      async write(value) {
        session = value;
      },
      async clear() {
        session = null;
      },
    },
    photoStore: {
      getUploadFile: async key => phone.photos.get(key) ?? null,
      listKeys: async () => [...phone.photos.keys()],
      remove: async key => phone.photos.delete(key),
    },
  };
  return phone;
}
