import {
  act,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { DeviceEventEmitter, Modal, NativeModules } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { photoStore } from '../../src/platform/photoStore.js';
import { CHECKPOINTS, createTestRun } from '../support/modules/patrols.js';
import { postOrder } from '../support/modules/orders.js';
import {
  pressButton,
  setUpApp,
  signOut,
  typeText,
  waitUntilAbsent,
} from './support/app.js';
import {
  createPickedAsset,
  emitPosition,
  isAndroid,
  listScheduledIds,
  listShownNotifications,
  setPermissionResults,
  setPickerResponse,
  setStepSamples,
  tapNotification,
} from './support/device.js';
import { setAppState } from './support/prepareRuntime.js';

const { Networking, NotifeeApiModule, RNCGeolocation } = NativeModules;
const app = setUpApp(() => import('../../index.js'));
let community;

const signInAs = staffKey => app.signIn(community[staffKey].user.email);

const assignOrder = title =>
  postOrder(community.manager, { title, assigneeId: community.technician.id });

const goBack = () =>
  isAndroid
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : pressButton('Back');

beforeAll(() => app.launch());

beforeEach(async () => {
  Networking.isOnline = true;
  setPermissionResults();
  await signOut(app);
  community = await app.server.createCommunity();
});

test('a server address without HTTPS is rejected', async () => {
  await pressButton('Server address');
  await typeText('Address', `${app.server.url}/app`);
  await pressButton('Save');
  expect(await screen.findByText(/https:\/\//)).toBeTruthy();

  // This is how Android's back button reaches an open sheet.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pressButton('Discard');
  await waitUntilAbsent('Address');
});

test('a clerk signs in, and an order photographed offline reaches the server', async () => {
  await signInAs('clerk');
  Networking.isOnline = false;
  await pressButton('Orders');
  await pressButton('New order');
  await typeText('Title', '大堂漏水');

  setPermissionResults({ CAMERA: 'blocked' });
  setPickerResponse({ assets: [createPickedAsset()] });
  await pressButton('Take photo');
  await pressButton('Open Settings');
  setPermissionResults();
  setAppState('active');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Save');
  await screen.findByText('Draft-1');
  expect(await photoStore.listKeys()).toHaveLength(1);

  Networking.isOnline = true;
  setAppState('active');
  await app.runBackgroundFetch();
  await screen.findByText(/^RG\d{8}0001$/);
  const orders = await community.manager.get('/orders');
  expect(orders).toMatchObject([
    { title: '大堂漏水', photoKeys: [expect.any(String)] },
  ]);
  await waitFor(async () => expect(await photoStore.listKeys()).toEqual([]));
});

test('a guard allows location and the camera, and walks a patrol', async () => {
  const { path } = await createTestRun(community, {
    checkpoints: CHECKPOINTS.slice(0, 1),
  });
  await signInAs('guard');
  setPermissionResults({
    ACCESS_FINE_LOCATION: 'denied',
    ACCESS_COARSE_LOCATION: 'denied',
    LOCATION_WHEN_IN_USE: 'denied',
  });
  await pressButton(/Today's patrols/);
  await pressButton('Start patrol');
  await screen.findByText(/^EstateCrew needs your location/);
  setPermissionResults();
  await pressButton('Continue');
  await screen.findByText('Coverage');
  await waitFor(() => expect(RNCGeolocation.startObserving).toHaveBeenCalled());

  emitPosition(CHECKPOINTS[0]);
  await pressButton(/^Check in/);
  await screen.findByText('100%');

  setPermissionResults({ CAMERA: 'denied' });
  setPickerResponse({ assets: [createPickedAsset()] });
  await pressButton('Add photo');
  await screen.findByText('Allow the camera');
  setPermissionResults();
  await pressButton('Continue');
  await screen.findByLabelText('Photo 1 of 1');

  setStepSamples(
    [{ from: Date.now() - 60_000, to: Date.now() + 600_000, count: 420 }],
    420,
  );
  await pressButton(/^Finish/);
  await waitFor(async () =>
    expect(await community.manager.get(path)).toMatchObject({
      status: 'done',
      coveragePct: 100,
      steps: 420,
      checkIns: [{ photoKey: expect.any(String) }],
    }),
  );
  expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalledTimes(
    isAndroid ? 1 : 0,
  );
});

test('a closed app announces an assignment once, and a tap starts it on the order', async () => {
  await assignOrder('Assigned before sign-in');
  await signInAs('technician');
  await waitFor(async () => expect(await listScheduledIds()).toHaveLength(2));
  screen.unmount();

  const order = await assignOrder('Lift door sticks');
  await app.runBackgroundFetch();
  await app.runBackgroundFetch();
  expect(listShownNotifications()).toMatchObject([{ body: order.title }]);
  expect(await listScheduledIds()).toEqual(
    expect.arrayContaining([`near-due:${order.id}`, `overdue:${order.id}`]),
  );

  const [notification] = listShownNotifications();
  if (isAndroid) {
    NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({
      notification,
    });
  } else {
    tapNotification(notification);
  }
  app.launch();
  await screen.findByRole('heading', { name: order.number });

  await signOut(app);
  await waitFor(async () => expect(await listScheduledIds()).toEqual([]));
});

test('going back from a changed form asks first', async () => {
  await signInAs('manager');
  await pressButton('Settings');
  await typeText('Community name', 'Riverside Court');
  await goBack();
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Riverside Court')).toBeTruthy();
  await goBack();
  await pressButton('Discard');
  await screen.findByText('Work areas');
});

test('notifications are offered on Home until the user answers', async () => {
  setPermissionResults({ notifications: 'denied' });
  await signInAs('technician');
  await screen.findByText('Turn on notifications');
  await pressButton('Continue');
  await waitUntilAbsent('Turn on notifications');
  expect(requestNotifications).toHaveBeenCalledTimes(1);
});
