import { setImmediate } from 'node:timers/promises';
import { DeviceEventEmitter, Platform } from 'react-native';

const POSITION_UNAVAILABLE = 2;
const REGISTRATION_TICK_COUNT = 5;

/** The receiver is on while it has `registrations`. Unless `isSilent`, each one starts with a transient error. */
export const receiver = { registrations: new Set(), isSilent: false };
let latestRegistration = null;
let pendingStart = null;

const emitEvent = (name, event) =>
  receiver.registrations.forEach(() => DeviceEventEmitter.emit(name, event));

export const emitLocationError = code =>
  emitEvent('geolocationError', { code, message: 'Location not available.' });

export const emitPosition = ({
  lat,
  lng,
  accuracyM = 5,
  timestamp = Date.now(),
  mocked = false,
}) =>
  emitEvent('geolocationDidChange', {
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
    timestamp,
    mocked,
  });

async function startReceiver(registration) {
  if (Platform.OS === 'android') {
    for (let tick = 0; tick < REGISTRATION_TICK_COUNT; tick++) {
      await setImmediate();
    }
  }
  receiver.registrations.add(registration);
  await setImmediate();
  if (!receiver.isSilent) {
    emitLocationError(POSITION_UNAVAILABLE);
  }
}

/** Resolves once every requested watch is registered and has emitted its first event. */
export async function waitForRegistration() {
  await setImmediate();
  while (pendingStart) {
    const start = pendingStart;
    pendingStart = null;
    await start;
    await setImmediate();
  }
}

/** The native half of geolocation. As with Play services, `stopObserving` does not cancel a pending registration. */
export const RNCGeolocation = {
  startObserving() {
    latestRegistration = {};
    pendingStart = startReceiver(latestRegistration);
  },
  stopObserving: () => receiver.registrations.delete(latestRegistration),
};
