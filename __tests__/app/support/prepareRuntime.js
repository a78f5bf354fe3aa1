import { rmSync } from 'node:fs';
import { AppState } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { SANDBOX_DIRECTORY } from './nativeFileSystem.js';

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

// Requests go through React Native's own JavaScript, as on a phone.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
global.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
global.navigator = { product: 'ReactNative' };

// Node.js has these and Hermes does not, so a library that needs one fails here too.
delete Array.prototype.toSorted;
delete Intl.NumberFormat.prototype.formatToParts;
for (const name of ['crypto', 'structuredClone', 'TextDecoder']) {
  delete global[name];
}
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}

isLocationEnabled.mockResolvedValue(true);

export const appStateListeners = new Set();
AppState.currentState = 'active';
AppState.addEventListener.mockImplementation((name, listener) => {
  if (name === 'change') {
    appStateListeners.add(listener);
  }
  return { remove: () => appStateListeners.delete(listener) };
});

export function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

const getRealTime = Date.now;
let clockOffsetMs = 0;
Date.now = () => getRealTime() + clockOffsetMs;

/** Moves `Date.now` until the end of the test, without running timers. */
export function advanceDeviceClock(durationMs) {
  clockOffsetMs += durationMs;
}

afterEach(() => {
  clockOffsetMs = 0;
});
afterAll(() => rmSync(SANDBOX_DIRECTORY, { recursive: true, force: true }));
