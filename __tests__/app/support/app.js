import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { AppRegistry } from 'react-native';
import App from '../../../App.js';
import { AREAS } from '../../../src/navigation/areas.js';
import { getAppStore } from '../../../src/store/appStore.js';
import { startServer } from './server.js';

configure({ asyncUtilTimeout: 30_000 });

/**
 * Loads the entry point with `loadEntry()` against a server of its own, and fails a test
 * that logs an error or a warning. `launch` renders what the entry registered, as the system does.
 */
export function setUpApp(loadEntry) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const loggers = ['error', 'warn'].map(level => jest.spyOn(console, level));
  let Root;
  const app = {
    launch() {
      render(<Root hasMapsKey={false} />, {
        unstable_validateStringsRenderedWithinText: true,
      });
      app.store = getAppStore(screen.UNSAFE_getByType(App).props.platform);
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
    Root = registerComponent.mock.lastCall[1]();
    const runHeadlessTask = Object.fromEntries(
      registerHeadlessTask.mock.calls,
    ).BackgroundFetch();
    app.runBackgroundFetch = () =>
      runHeadlessTask({ taskId: 'fetch', timeout: false });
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
