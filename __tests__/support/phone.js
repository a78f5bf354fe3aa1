import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import axios from 'axios';
import { createProcessCoordinator } from '../../src/services/storage/processCoordinator.js';
import { createAppStore } from '../../src/store/appStore.js';
import { createJpeg } from './apiClient.js';

const sendRequest = axios.getAdapter('http');

/** Makes each method of `adapter` call `guard` first, which may reject it. */
const guardMethods = (adapter, guard) =>
  Object.fromEntries(
    Object.keys(adapter).map(name => [
      name,
      async (...methodArguments) => {
        guard();
        return adapter[name](...methodArguments);
      },
    ]),
  );

/** The AsyncStorage interface over the phone's `storedValues`. */
function createStorage(phone) {
  const values = phone.storedValues;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      if (phone.isStorageFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, text]) => values.set(key, text));
      phone.onWrite(entries);
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
      phone.onWrite({});
    },
  };
}

/** Returns a function that creates the coordinator of one more browser tab. */
function createTabGroup() {
  const { runExclusive } = createProcessCoordinator();
  const channel = new EventEmitter();
  return () => {
    const tab = {
      runExclusive,
      notifyOthers: topic => channel.emit(topic, tab),
      subscribe(topic, listener) {
        const handleMessage = sender => sender !== tab && listener();
        channel.on(topic, handleMessage);
        return () => channel.off(topic, handleMessage);
      },
    };
    return tab;
  };
}

/**
 * The app's real store, queue and sync engine without screens. It has no socket or
 * timers, so it syncs only on `synchronize`. `intercept(config, send)` may replace a request.
 */
export function createTestPhone(server) {
  let session = null;
  let appProcess = null;
  const phone = {
    isOnline: true,
    clockErrorMs: 0,
    /** How long the monotonic clock has stood still. */
    sleepMs: 0,
    intercept: (_config, send) => send(),
    isStorageFull: false,
    onWrite() {},
    storedValues: new Map(),
    photos: new Map(),
    getState: () => phone.store.getState(),
    listRecords: entity => [...phone.getState().records[entity].values()],
    dispatch: (command, options) =>
      phone.getState().workspace.dispatch(command, options),
    synchronize: () => phone.getState().synchronize(),
    isRunning: () => appProcess !== null,
    /** Cuts the running app off from the device and the network. */
    kill() {
      appProcess = null;
      phone.store?.getState().workspace?.close();
    },
    /** Starts the app from its storage, as after being killed. */
    async restart() {
      phone.kill();
      appProcess = { createCoordinator: createTabGroup() };
      phone.store = await phone.openTab();
    },
    /** Starts another store on the same storage. */
    async openTab() {
      const owner = appProcess;
      const { storage, tokenStore, photoStore, httpAdapter } = phone.platform;
      function assertRunning() {
        if (appProcess !== owner) {
          throw new Error('The app process was killed');
        }
      }
      const store = createAppStore({
        ...phone.platform,
        ...guardMethods({ httpAdapter }, assertRunning),
        storage: guardMethods(storage, assertRunning),
        tokenStore: guardMethods(tokenStore, assertRunning),
        photoStore: guardMethods(photoStore, assertRunning),
        coordinator: owner.createCoordinator(),
      });
      await store.getState().start();
      return store;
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
    storage: createStorage(phone),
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
