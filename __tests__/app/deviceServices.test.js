import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { backgroundTasks } from '../../src/platform/backgroundTasks.js';
import { createTokenStore } from '../../src/platform/tokenStore.js';
import { flushPromises } from './support/device.js';

const { RNBackgroundFetch, RNKeychainManager } = NativeModules;

describe('tokenStore', () => {
  const session = { accessToken: 'token', user: { name: '张伟' } };
  const storage = createAsyncStorage('test');
  const tokenStore = createTokenStore(storage);
  beforeEach(() => tokenStore.write(session));

  test('keeps the session on this device only, until it is cleared', async () => {
    expect(
      RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]
        .accessible,
    ).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    expect(await tokenStore.read()).toEqual(session);
    await tokenStore.clear();
    expect(await tokenStore.read()).toBeNull();
  });

  test('deletes a session that remains in the keychain after a reinstall', async () => {
    await storage.clear();
    expect(await tokenStore.read()).toBeNull();
    expect(RNKeychainManager.resetGenericPasswordForOptions).toHaveBeenCalled();
  });

  test('signs out for an entry that cannot be decrypted, but not for a locked keychain', async () => {
    RNKeychainManager.getGenericPasswordForOptions
      .mockRejectedValueOnce({ code: 'E_AUTH_INVALIDATED' })
      .mockRejectedValueOnce({ code: 'E_AUTH_INTERACTION_NOT_ALLOWED' });
    expect(await tokenStore.read()).toBeNull();
    await expect(tokenStore.read()).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });
});

test('network probes no host, and reports only a changed connection', async () => {
  const { network } = await import('../../src/platform/network.js');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  emitState({ type: 'wifi', isConnected: true, details: { strength: 60 } });
  expect(listener).not.toHaveBeenCalled();
  emitState({ type: 'none', isConnected: false });
  emitState({ type: 'cellular', isConnected: true });
  expect(listener).toHaveBeenCalledTimes(2);
});

describe('backgroundTasks', () => {
  test('finishes every task: after its work, on a timeout, and after a failure', async () => {
    const registerHeadlessTask = jest
      .spyOn(AppRegistry, 'registerHeadlessTask')
      .mockImplementation(() => {});
    const task = jest
      .fn()
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('failed'));
    await backgroundTasks.register(task);
    DeviceEventEmitter.emit('fetch', { taskId: 'running', timeout: false });
    await flushPromises();
    DeviceEventEmitter.emit('fetch', { taskId: 'slow', timeout: true });
    const runHeadless = registerHeadlessTask.mock.lastCall[1]();
    await expect(
      runHeadless({ taskId: 'headless', timeout: false }),
    ).rejects.toThrow('failed');
    await runHeadless({ taskId: 'slowHeadless', timeout: true });
    expect(task).toHaveBeenCalledTimes(2);
    expect(RNBackgroundFetch.finish.mock.calls.flat()).toEqual([
      'running',
      'slow',
      'headless',
      'slowHeadless',
    ]);
  });

  test('accepts that Background App Refresh is off', async () => {
    RNBackgroundFetch.configure.mockRejectedValueOnce({
      code: 'configure',
      message: '1',
    });
    await expect(backgroundTasks.register(jest.fn())).resolves.toBeUndefined();
  });
});
