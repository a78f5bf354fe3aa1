import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Modal, NativeModules } from 'react-native';
import { hasGmsSync } from 'react-native-device-info';
import NativeMap, { Marker } from 'react-native-maps';
import DateTimePicker from '@react-native-community/datetimepicker';
import PlanView from '../../src/components/maps/PlanView.js';
import Sheet from '../../src/components/sheets/Sheet.js';
import '../../src/utils/i18n.js';
import { createPhonePlatform } from '../../src/platform/index.js';
import { MapsKeyContext } from '../../src/platform/views/MapView.js';
import { getAppStore } from '../../src/store/appStore.js';
import { PlatformContext } from '../../src/store/context.js';
import { isAndroid } from './support/device.js';

const platform = createPhonePlatform();
const { DateInput, MapView, QrScanner } = platform;
// Tiananmen, in both datums.
const WGS84 = { lat: 39.90734, lng: 116.39126 };
const GCJ02 = { latitude: 39.90874, longitude: 116.3975 };
const CHECKPOINTS = [
  { id: 'gate', label: '1', radiusM: 30, tone: 'green', ...WGS84 },
];

const createCloseToMatcher = values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      expect.closeTo(value, 4),
    ]),
  );

function renderView(
  view,
  { hasMapsKey = true, hasPlayServices = true, usesGcj02 = false } = {},
) {
  hasGmsSync.mockReturnValue(hasPlayServices);
  getAppStore(platform).setState({
    projectId: 'project',
    records: { projects: new Map([['project', { usesGcj02 }]]) },
  });
  render(
    <PlatformContext value={platform}>
      <MapsKeyContext value={hasMapsKey}>{view}</MapsKeyContext>
    </PlatformContext>,
  );
}

describe('MapView', () => {
  test.each([
    [true, GCJ02],
    [false, { latitude: WGS84.lat, longitude: WGS84.lng }],
  ])(
    'with usesGcj02 %s, draws in the datum of the map and picks in WGS-84',
    (usesGcj02, coordinate) => {
      const onPick = jest.fn();
      renderView(
        <MapView
          checkpoints={CHECKPOINTS}
          trackSegments={[[WGS84, WGS84]]}
          onPick={onPick}
        />,
        { usesGcj02 },
      );
      const map = screen.UNSAFE_getByType(NativeMap);
      fireEvent(
        map.findByProps({ onMapReady: map.instance._onMapReady }),
        'mapReady',
      );
      expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(
        createCloseToMatcher(coordinate),
      );
      fireEvent(map, 'press', {
        nativeEvent: { coordinate, action: 'marker-press' },
      });
      fireEvent(map, 'press', { nativeEvent: { coordinate } });
      expect(onPick.mock.calls).toEqual([[createCloseToMatcher(WGS84)]]);
    },
  );

  test.each([{ hasMapsKey: false }, { hasPlayServices: false }])(
    'with %j is the plan view on Android',
    build => {
      renderView(<MapView checkpoints={CHECKPOINTS} />, build);
      expect(screen.UNSAFE_queryAllByType(PlanView)).toHaveLength(
        isAndroid ? 1 : 0,
      );
      expect(screen.UNSAFE_queryAllByType(NativeMap)).toHaveLength(
        isAndroid ? 0 : 1,
      );
    },
  );
});

test('QrScanner reports a code, and a camera that fails', () => {
  const [onScan, onError] = [jest.fn(), jest.fn()];
  renderView(<QrScanner onScan={onScan} onError={onError} />);
  expect(screen.root.props).toMatchObject({ scanBarcode: true, zoom: -1 });
  fireEvent(screen.root, 'readCode', {
    nativeEvent: { codeStringValue: 'label', codeFormat: 'qr' },
  });
  fireEvent(screen.root, 'error', {
    nativeEvent: { errorMessage: 'Camera in use' },
  });
  expect(onScan).toHaveBeenCalledWith('label');
  expect(onError.mock.lastCall[0].code).toBe('camera_unavailable');
});

describe('DateInput', () => {
  const timestamp = new Date(2026, 2, 31, 23, 59).getTime();

  test.each([
    ['2026-03-31', 'dateSetAction', 'Done'],
    [null, 'neutralButtonAction', 'Clear'],
  ])('calls onChange with %s', async (expected, androidAction, iosButton) => {
    const onChange = jest.fn();
    NativeModules.RNCDatePicker.open.mockResolvedValue({
      action: androidAction,
      timestamp,
      utcOffset: 0,
    });
    renderView(
      <DateInput label="Due" value="2026-03-01" onChange={onChange} />,
    );
    fireEvent.press(screen.getByText('1 Mar 2026'));
    if (!isAndroid) {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker).children[0], 'change', {
        nativeEvent: { timestamp, utcOffset: 0 },
      });
      fireEvent.press(screen.getByText(iosButton));
    }
    await waitFor(() => expect(onChange.mock.calls).toEqual([[expected]]));
  });
});

test('on iOS a nested sheet has no Modal of its own, and hides while the camera is open', async () => {
  renderView(
    <Sheet title="Outer">
      <Sheet title="Inner" />
    </Sheet>,
  );
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(isAndroid ? 2 : 1);
  const countHiddenOverlays = () =>
    screen.UNSAFE_queryAllByProps({
      unstable_accessibilityContainerViewIsModal: false,
    }).length;
  await act(async () => {
    platform.photoPicker.pickPhotos({ source: 'camera', limit: 1 });
  });
  expect(countHiddenOverlays()).toBe(isAndroid ? 0 : 1);
  const [, respond] = NativeModules.ImagePicker.launchCamera.mock.lastCall;
  await act(async () => respond({ didCancel: true }));
  expect(screen.getByText('Inner')).toBeVisible();
});
