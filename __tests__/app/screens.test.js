import { act, screen, waitFor } from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { Linking } from 'react-native';
import { DEMO_STAFF } from '../../dev/demo/staff.js';
import { AREAS } from '../../src/navigation/areas.js';
import { navigationRef, openScreen } from '../../src/utils/navigate.js';
import { SCREEN_VISITS } from '../support/screenVisits.js';
import { pressButton, setUpApp, signOut, typeText } from './support/app.js';

const SCREENS = AREAS.flatMap(area => area.screens ?? []);
const app = setUpApp(() => import('../../index.js'));

const getPathRoot = screenName =>
  SCREENS.find(({ name }) => name === screenName).path.split('/')[0];

/** For a path with an `:id`, one record in each status. Other parameters get a value that no screen recognizes. */
function listParameters({ name, path }) {
  const [, parameterName] = path.match(/:(\w+)/) ?? [];
  const entity = SCREENS.find(
    other => other.detailOf && getPathRoot(other.name) === getPathRoot(name),
  )?.detailOf;
  const records =
    parameterName === 'id' && entity
      ? [...app.store.getState().records[entity].values()]
      : [];
  const ids = [
    ...new Map(records.map(({ status, id }) => [status, id])).values(),
  ];
  return ids.length > 0
    ? ids.map(id => ({ id }))
    : [parameterName && { [parameterName]: 'unknown' }];
}

beforeAll(async () => {
  await app.server.call('seedDemoCommunity');
  app.launch();
  await app.signIn(DEMO_STAFF.manager.email);
});

test('the browser tour visits every registered screen', () => {
  expect(Object.keys(SCREEN_VISITS).sort()).toEqual(
    SCREENS.map(({ name }) => name).sort(),
  );
});

test.each(SCREENS)('$name renders', async entry => {
  await entry.Component.preload?.();
  for (const parameters of listParameters(entry)) {
    await act(async () => openScreen('Home'));
    await act(async () => openScreen(entry.name, parameters));
    expect(navigationRef.getCurrentRoute().name).toBe(entry.name);
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading').length).toBe(0),
    );
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByText(t('states.crashed')).length).toBe(0);
  }
});

test("Health Connect's link opens the privacy notice", async () => {
  screen.unmount();
  Linking.getInitialURL.mockResolvedValueOnce('estatecrew://app/privacy');
  app.launch();
  expect(
    await screen.findByRole('heading', { name: t('screens.Privacy') }),
  ).toBeTruthy();
});

test('a count of one is worded in Chinese', async () => {
  await act(() => app.store.getState().saveSettings({ language: 'zh' }));
  await waitFor(() =>
    expect(t('banner.unsynced', { count: 1 })).toBe('1 项未同步'),
  );
  await act(() => app.store.getState().saveSettings({ language: 'en' }));
});

test('a new user gives a name, and waits for approval to join', async () => {
  const { records, projectId } = app.store.getState();
  await signOut(app);
  await app.enterPasscode('newcomer@example.com');
  await typeText(t('profile.name'), 'Noor Haddad');
  await pressButton('Continue');
  await pressButton('I have an invite code');
  await typeText('Invite code', records.projects.get(projectId).inviteCode);
  await pressButton('Join project');
  expect(await screen.findByText('Waiting for approval')).toBeTruthy();
});
