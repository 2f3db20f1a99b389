import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'br.com.podeir.app.session';

// The iOS keychain survives an uninstall and AsyncStorage does not, so a token
// without this key belongs to an earlier installation.
const INSTALLATION_KEY = 'tokenStore.hasStoredToken';

export const tokenStore = {
  async getToken() {
    try {
      if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
        await resetGenericPassword({service});
        return null;
      }
      const credentials = await getGenericPassword({service});
      return credentials ? credentials.password : null;
    } catch {
      // An entry whose key Android has lost is unreadable; signing in replaces it.
      return null;
    }
  },

  async setToken(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
