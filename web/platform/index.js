import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';
import { createLazyComponent } from '../../src/navigation/createLazyComponent.js';
import { createTabCoordinator } from './coordinator.js';
import DateInput from './DateInput.js';
import { devicePermissions } from './devicePermissions.js';
import { documentPrinter } from './documentPrinter.js';
import { filePicker } from './filePicker.js';
import Gradient from './Gradient.js';
import { keyboardShortcuts } from './keyboardShortcuts.js';
import { locationProvider } from './locationProvider.js';
import { network } from './network.js';
import { createNotifier } from './notifier.js';
import { photoPicker } from './photoPicker.js';
import { photoStore } from './photoStore.js';
import { tokenStore } from './tokenStore.js';

export const createBrowserPlatform = () => ({
  serverUrl: window.location.origin,
  storage: createAsyncStorage('estatecrew'),
  coordinator: createTabCoordinator(),
  connectSocket: io,
  network,
  tokenStore,
  photoPicker,
  photoStore,
  devicePermissions,
  locationProvider,
  // A browser has no step counter, and runs nothing once its page is closed.
  stepCounter: { readSteps: async () => ({ steps: null, isComplete: true }) },
  backgroundTasks: { register: async () => {} },
  notifier: createNotifier(),
  filePicker,
  documentPrinter,
  keyboardShortcuts,
  copyText: text => navigator.clipboard.writeText(text),
  onScreensLoaded: () => document.body.setAttribute('data-screens-loaded', ''),
  MapView: createLazyComponent(
    () => import('../../src/components/maps/PlanView.js'),
  ),
  QrScanner: createLazyComponent(() => import('./QrScanner.js')),
  DateInput,
  Gradient,
});
