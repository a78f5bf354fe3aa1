import { SERVER_URL } from '@env';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { createProcessCoordinator } from '../services/storage/processCoordinator.js';
import { backgroundTasks } from './backgroundTasks.js';
import DateInput from './views/DateInput.js';
import { devicePermissions } from './devicePermissions.js';
import { createDeviceStorage } from './deviceStorage.js';
import { documentPrinter } from './documentPrinter.js';
import { filePicker } from './filePicker.js';
import Gradient from './views/Gradient.js';
import {
  createLocationProvider,
  isAppVisible,
} from './location/locationProvider.js';
import MapView from './views/MapView.js';
import NestableModal from './views/NestableModal.js';
import { network } from './network.js';
import { createNotifier } from './notifier.js';
import { photoPicker } from './photoPicker.js';
import { photoStore } from './photoStore.js';
import QrScanner from './views/QrScanner.js';
import { stepCounter } from './steps/stepCounter.js';
import { createTokenStore } from './tokenStore.js';

export function createPhonePlatform() {
  const storage = createDeviceStorage('estatecrew');
  return {
    serverUrl: (SERVER_URL ?? '').replace(/\/+$/, ''),
    canChangeServer: true,
    storage,
    tokenStore: createTokenStore(storage),
    coordinator: createProcessCoordinator(),
    connectSocket: io,
    network,
    isAppVisible,
    photoPicker,
    photoStore,
    devicePermissions,
    locationProvider: createLocationProvider(),
    stepCounter,
    notifier: createNotifier(),
    backgroundTasks,
    filePicker,
    documentPrinter,
    MapView,
    QrScanner,
    DateInput,
    Gradient,
    Modal: Platform.select({ ios: NestableModal }),
  };
}
