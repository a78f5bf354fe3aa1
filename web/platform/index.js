import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { io } from 'socket.io-client';
import { createTabCoordinator } from './coordinator.js';
import DateInput from './DateInput.js';
import Gradient from './Gradient.js';
import { network } from './network.js';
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
  DateInput,
  Gradient,
});
