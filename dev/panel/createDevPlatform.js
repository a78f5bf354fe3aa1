import axios from 'axios';
import {
  createJSONStorage,
  persist,
  subscribeWithSelector,
} from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { MAIN_GATE } from '../demo/site.js';
import { createLabelScanner } from '../sensors/LabelScanner.js';
import { createSimulator } from '../sensors/simulator.js';

const INITIAL_STATE = {
  isOnline: true,
  isSimulated: true,
  position: MAIN_GATE,
  accuracyM: 5,
  isMocked: false,
  pace: 1,
  stepRecords: [],
  permissions: { location: 'granted', steps: 'granted', camera: 'granted' },
};

function createNetworkSwitch({ httpAdapter, connectSocket, network }, store) {
  const sendRequest = axios.getAdapter(httpAdapter ?? axios.defaults.adapter);
  const subscribeToSwitch = listener =>
    store.subscribe(state => state.isOnline, listener);
  return {
    httpAdapter: config =>
      store.getState().isOnline || config.url.startsWith('/dev/')
        ? sendRequest(config)
        : Promise.reject(new Error('the dev panel switched the network off')),
    connectSocket(url, options) {
      const socket = connectSocket(url, {
        ...options,
        autoConnect: store.getState().isOnline,
      });
      const disconnect = socket.disconnect.bind(socket);
      const unsubscribe = subscribeToSwitch(isOnline =>
        isOnline ? socket.connect() : disconnect(),
      );
      return Object.assign(socket, {
        disconnect() {
          unsubscribe();
          return disconnect();
        },
      });
    },
    network: {
      ...network,
      subscribe(listener, ...options) {
        const unsubscribers = [
          network.subscribe(listener, ...options),
          subscribeToSwitch(listener),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    },
  };
}

function createSensorSwitch(platform, store, simulator) {
  const { devicePermissions } = platform;
  const getSensors = () =>
    store.getState().isSimulated ? simulator : platform;
  function getSimulatedStatus(name) {
    const { isSimulated, permissions } = store.getState();
    return isSimulated ? permissions[name] : undefined;
  }

  return {
    locationProvider: {
      watchPosition(options) {
        const startWatch = () =>
          getSensors().locationProvider.watchPosition(options);
        let stopWatch = startWatch();
        const unsubscribe = store.subscribe(
          state => state.isSimulated,
          () => {
            stopWatch();
            stopWatch = startWatch();
          },
        );
        return () => {
          unsubscribe();
          stopWatch();
        };
      },
    },
    stepCounter: {
      readSteps: period => getSensors().stepCounter.readSteps(period),
    },
    devicePermissions: {
      ...devicePermissions,
      check: async name =>
        getSimulatedStatus(name) ?? devicePermissions.check(name),
      async request(name) {
        if (getSimulatedStatus(name) === 'undetermined') {
          store.setState(({ permissions }) => ({
            permissions: { ...permissions, [name]: 'granted' },
          }));
        }
        return getSimulatedStatus(name) ?? devicePermissions.request(name);
      },
    },
    QrScanner: createLabelScanner(platform.QrScanner),
  };
}

/** Wraps `platform` with the stand-ins that DevPanel controls. Their settings survive a restart. */
export function createDevPlatform(platform) {
  const store = createStore(
    subscribeWithSelector(
      persist(() => INITIAL_STATE, {
        name: 'devPanel',
        storage: createJSONStorage(() => platform.storage),
        partialize: ({ isMoving, ...state }) => state,
      }),
    ),
  );
  const simulator = createSimulator(store);
  return {
    ...platform,
    ...createNetworkSwitch(platform, store),
    ...createSensorSwitch(platform, store, simulator),
    devControls: { store, simulator },
  };
}
