import { rmSync } from 'node:fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { AppRegistry, NativeModules } from 'react-native';
import App from '../../../App.js';
import { AREAS } from '../../../src/navigation/areas.js';
import { createPhonePlatform } from '../../../src/platform/index.js';
import { registerApp } from '../../../src/platform/registerApp.js';
import { getAppStore } from '../../../src/store/appStore.js';
import { SANDBOX_DIRECTORY } from './nativeFileSystem.js';
import { waitForRegistration } from './nativeGeolocation.js';
import { captureStoredState } from './nativeStorage.js';
import { appStateListeners } from './prepareRuntime.js';
import { startServer } from './server.js';

configure({ asyncUtilTimeout: 30_000 });

/**
 * Loads the entry point with `loadEntry()` against a server of its own, and fails a test
 * that logs an error or a warning. `launch` renders what the entry registered, as the system does.
 */
export function setUpApp(loadEntry) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  const loggers = ['error', 'warn'].map(level => jest.spyOn(console, level));
  let Root;
  const app = {
    launch() {
      render(<Root hasMapsKey={false} />, {
        unstable_validateStringsRenderedWithinText: true,
      });
      app.store = getAppStore(screen.UNSAFE_getByType(App).props.platform);
    },
    /** Replaces the process with one that has only the stored state, and no caches directory. It renders nothing until `launch`. */
    async kill() {
      const { Networking } = NativeModules;
      const { isOnline } = Networking;
      const restoreStoredState = captureStoredState();
      // An offline sign-out stops the old store's timers and sockets, and its writes are then undone.
      Networking.isOnline = false;
      await signOut(app);
      screen.unmount();
      await waitForRegistration();
      appStateListeners.clear();
      restoreStoredState();
      rmSync(`${SANDBOX_DIRECTORY}/caches`, { recursive: true, force: true });
      Networking.isOnline = isOnline;
      const platform = createPhonePlatform();
      app.store = getAppStore(platform);
      registerApp(platform);
      readRegistrations();
    },
    async enterPasscode(email) {
      await typeText('E-mail or phone', email);
      await pressButton('Send passcode');
      await screen.findByLabelText('Passcode');
      await typeText('Passcode', await app.server.call('readPasscode', email));
      await pressButton('Sign in');
    },
    async signIn(email) {
      await app.enterPasscode(email);
      await screen.findByText('Work areas');
    },
  };

  function readRegistrations() {
    Root = registerComponent.mock.lastCall[1]();
    const runHeadlessTask = Object.fromEntries(
      registerHeadlessTask.mock.calls,
    ).BackgroundFetch();
    app.runBackgroundFetch = () =>
      runHeadlessTask({ taskId: 'fetch', timeout: false });
  }

  beforeAll(async () => {
    app.server = await startServer();
    // Sign-in accepts only HTTPS addresses, so the test server's is stored as if saved earlier.
    await createAsyncStorage('estatecrew').setItem(
      'settings',
      JSON.stringify({ serverUrl: app.server.url, language: 'en' }),
    );
    await loadEntry();
    // Jest transforms a module when it is first imported, which must not count against a query's timeout.
    await Promise.all(
      AREAS.flatMap(area => Object.values(area).flat()).map(({ load }) =>
        load?.(),
      ),
    );
    readRegistrations();
    // The server's responses update the screens at any time, not only inside `act`.
    global.IS_REACT_ACT_ENVIRONMENT = false;
  });
  afterEach(() =>
    expect(loggers.flatMap(({ mock }) => mock.calls)).toEqual([]),
  );
  afterAll(async () => {
    await signOut(app);
    screen.unmount();
    await app.server.close();
    NativeModules.Networking.isClosed = true;
  });
  return app;
}

export const signOut = ({ store }) =>
  act(async () => store.getState().session && store.getState().signOut());

export async function pressButton(name) {
  fireEvent.press(
    (
      await screen.findAllByRole(/^(button|tab)$/, { name, disabled: false })
    ).at(-1),
  );
}

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const waitUntilAbsent = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function scanLabel(text) {
  const camera = await waitFor(() =>
    screen.UNSAFE_getByProps({ scanBarcode: true }),
  );
  fireEvent(camera, 'readCode', {
    nativeEvent: { codeStringValue: text, codeFormat: 'qr' },
  });
}
