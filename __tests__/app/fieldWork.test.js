import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getLabelText } from '@estatecrew/domain/checks/labels.js';
import {
  act,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { DeviceEventEmitter, Modal, NativeModules } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { photoStore } from '../../src/platform/photoStore.js';
import {
  navigationRef,
  openRecord,
  openScreen,
} from '../../src/utils/navigate.js';
import { createTestMeter } from '../support/modules/charges.js';
import { PUMP } from '../support/modules/checks.js';
import { createTestBill } from '../support/modules/fees.js';
import { postOrder } from '../support/modules/orders.js';
import {
  pressButton,
  scanLabel,
  setUpApp,
  signOut,
  typeText,
  waitUntilAbsent,
} from './support/app.js';
import {
  createPickedAsset,
  getSharedUrl,
  isAndroid,
  listScheduledIds,
  listShownNotifications,
  NativeDocumentPicker,
  setPermissionResults,
  setPickerResponse,
  tapNotification,
} from './support/device.js';
import { SANDBOX_DIRECTORY } from './support/nativeFileSystem.js';
import { setAppState } from './support/prepareRuntime.js';

const { HtmlToPdf, Networking, NotifeeApiModule } = NativeModules;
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
  await screen.findByText('Discard what you entered?');
  // iOS cannot dismiss two Modals in one commit.
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(isAndroid ? 2 : 1);
  await pressButton('Discard');
  await waitUntilAbsent('Address');
});

test('an order photographed offline survives a kill and reaches the server', async () => {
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
  await screen.findAllByText(/Draft-1/);
  expect(await photoStore.listKeys()).toHaveLength(1);

  await app.kill();
  app.launch();
  await pressButton('Orders');
  await screen.findByText(/Draft-1/);

  Networking.isOnline = true;
  setAppState('active');
  await screen.findByRole('button', { name: /RG\d{8}0001/ });
  await waitUntilAbsent(/Draft-1/);
  const orders = await community.manager.get('/orders');
  expect(orders).toMatchObject([
    { title: '大堂漏水', photoKeys: [expect.any(String)] },
  ]);
  await waitFor(async () => expect(await photoStore.listKeys()).toEqual([]));
  const { serverUrl, headers } = app.store.getState().workspace.api;
  const response = await fetch(`${serverUrl}/media/${orders[0].photoKeys[0]}`, {
    headers,
  });
  expect((await response.blob()).type).toBe('image/jpeg');
});

test('a closed app announces an assignment once, and a tap starts it on the order', async () => {
  await assignOrder('Assigned before sign-in');
  await signInAs('technician');
  await waitFor(async () => expect(await listScheduledIds()).toHaveLength(2));
  await app.runBackgroundFetch();
  await app.kill();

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
  await screen.findByRole('heading', { name: order.title });

  await signOut(app);
  await waitFor(async () => expect(await listScheduledIds()).toEqual([]));
});

test('Home has a Meters tile only once the community has a meter', async () => {
  await signInAs('technician');
  expect(screen.queryByText('Meters')).toBeNull();
  await createTestMeter(community.manager);
  await screen.findByText('Meters');
});

test('going back from a changed form asks first', async () => {
  await signInAs('manager');
  await pressButton('All pages');
  await pressButton('Community');
  await typeText('Community name', 'Riverside Court');
  await goBack();
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Riverside Court')).toBeTruthy();
  await goBack();
  await pressButton('Discard');
  await screen.findByText('Audit log');
});

test.each([
  ['granted', 1],
  ['blocked', 0],
])(
  'notifications are offered once on Home, and if %s show %d assignment',
  async (result, expectedCount) => {
    await app.store.getState().saveSettings({ offeredPermissions: [] });
    setPermissionResults({ notifications: 'denied' });
    await signInAs('technician');
    await screen.findByText('Turn on notifications');
    setPermissionResults({ notifications: result });
    await pressButton('Continue');
    await waitUntilAbsent('Turn on notifications');
    expect(requestNotifications).toHaveBeenCalledTimes(1);
    await app.runBackgroundFetch();
    await assignOrder('Lift door sticks');
    await app.runBackgroundFetch();
    expect(listShownNotifications()).toHaveLength(expectedCount);
  },
);

test('a scanned label opens its device, once the blocked camera is allowed', async () => {
  const device = await community.manager.post('/devices', PUMP);
  await signInAs('technician');
  setPermissionResults({ CAMERA: 'denied' });
  await pressButton('Scan');
  await pressButton(t('scan.startCamera'));
  await screen.findByText('Allow the camera');
  setPermissionResults({ CAMERA: 'blocked' });
  await pressButton('Continue');
  await pressButton('Open Settings');
  setPermissionResults();
  setAppState('active');
  await scanLabel(getLabelText(device));
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DeviceDetail',
      params: { id: device.id },
    }),
  );
});

test('a receipt is shared as a PDF', async () => {
  const bill = await createTestBill(community.manager);
  const payment = await community.clerk.post(`/bills/${bill.id}/payments`, {
    amountCents: 20000,
    method: 'cash',
  });
  HtmlToPdf.convert.mockImplementationOnce(async ({ fileName, html }) => {
    const filePath = `${SANDBOX_DIRECTORY}/${fileName}.pdf`;
    writeFileSync(filePath, html);
    return { filePath };
  });
  await signInAs('clerk');
  const [receipt] = await community.clerk.get('/receipts');
  await act(async () => openRecord('receipts', receipt.id));
  await pressButton('Share or print');
  const url = await waitFor(getSharedUrl);
  expect(url).toMatch(/\.pdf$/);
  const html = readFileSync(fileURLToPath(url), 'utf8');
  expect(html).toContain(payment.receiptNo);
  expect(html).toContain('200.00');
});

test('an import is logged under its file name, and its rows are exported to the share sheet', async () => {
  const name = '3号楼 业主 100%25.csv';
  const path = `${SANDBOX_DIRECTORY}/picked.csv`;
  writeFileSync(path, 'Building,Room,Owner\n3,101,张伟\n');
  NativeDocumentPicker.pick.mockResolvedValueOnce([
    { uri: `file://${path}`, name, type: 'text/csv', size: 40 },
  ]);
  await signInAs('manager');
  await act(async () => openScreen('Import', { entity: 'units' }));
  await pressButton(/^Choose/);
  await pressButton(/^Import 1/);
  await waitFor(async () =>
    expect(await community.manager.get('/audit-log')).toContainEqual(
      expect.objectContaining({
        details: expect.objectContaining({ fileName: name }),
      }),
    ),
  );

  await act(async () => openScreen('Units'));
  await pressButton(/^Export/);
  await pressButton(/^CSV/);
  expect(
    readFileSync(fileURLToPath(await waitFor(getSharedUrl)), 'utf8'),
  ).toContain('张伟');
});
