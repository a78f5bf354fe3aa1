import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { rethrowAs } from './adapterError.js';

const ENTRY = { service: 'com.estatecrew.app.session' };
const MARKER_KEY = 'hasKeychainSession';
const rethrow = rethrowAs('storage_failed', 'keychain access');

/** An uninstall clears `storage` but not the iOS keychain, so an entry is valid only with MARKER_KEY. */
export function createTokenStore(storage) {
  async function clearSession() {
    await storage.removeItem(MARKER_KEY);
    await resetGenericPassword(ENTRY);
  }

  async function readSession() {
    if (!(await storage.getItem(MARKER_KEY))) {
      await resetGenericPassword(ENTRY);
      return null;
    }
    const credentials = await getGenericPassword(ENTRY).catch(error => {
      // The entry cannot be decrypted, and signing in again replaces it.
      if (['E_AUTH_INVALIDATED', 'E_INTERNAL_ERROR'].includes(error.code)) {
        return false;
      }
      throw error;
    });
    return credentials ? JSON.parse(credentials.password) : null;
  }

  async function writeSession(session) {
    await setGenericPassword('session', JSON.stringify(session), {
      ...ENTRY,
      // Readable by a background sync on a locked phone, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(MARKER_KEY, 'true');
  }

  return {
    read: () => readSession().catch(rethrow),
    write: session => writeSession(session).catch(rethrow),
    clear: () => clearSession().catch(rethrow),
  };
}
