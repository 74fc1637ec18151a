import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../types';

/** The library keeps it out of iCloud, and the manifest out of Android's backups. */
export const storage: KeyValueStorage = createAsyncStorage('guaya');

const service = 'co.guaya.app.signIn';

export const secureStorage: SecureStorage = {
  async read() {
    // Android can lose the key to an entry. Signing in again replaces both.
    const entry = await getGenericPassword({ service }).catch(() => null);
    return entry ? entry.password : null;
  },

  async write(secret) {
    await setGenericPassword('guaya', secret, {
      service,
      // The background check reads it on a locked phone; no other phone may.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
